package httpapi

import (
	"net"
	"net/netip"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

// ipv6SubscriberPrefixLength groups the addresses that one IPv6 subscriber can choose from.
const ipv6SubscriberPrefixLength = 64

// limitRate allows each client a burst of requestCount requests, which refills over period.
func limitRate(requestCount int, period time.Duration, identifyClient middleware.Extractor) echo.MiddlewareFunc {
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Store: middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
			Rate:      float64(requestCount) / period.Seconds(),
			Burst:     requestCount,
			ExpiresIn: period,
		}),
		IdentifierExtractor: identifyClient,
		DenyHandler: func(c *echo.Context, _ string, _ error) error {
			// The store omits Retry-After when the limit refills just after the denial.
			if header := c.Response().Header(); header.Get(echo.HeaderRetryAfter) == "" {
				header.Set(echo.HeaderRetryAfter, "1")
			}
			return middleware.ErrRateLimitExceeded
		},
	})
}

func identifyByAccount(c *echo.Context) (string, error) {
	return getAccountID(c.Request().Context()).String(), nil
}

func identifyByAddress(c *echo.Context) (string, error) {
	address, err := netip.ParseAddr(c.RealIP())
	if err != nil {
		return "", err
	}
	if address = address.Unmap(); address.Is4() {
		return address.String(), nil
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixLength).Masked().String(), nil
}

// newIPExtractor trusts X-Forwarded-For only from trustedProxies. By default, Echo also trusts
// loopback, link-local and private addresses.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
