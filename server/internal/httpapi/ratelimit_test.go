package httpapi_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
)

// createAccountForwardedFor returns the status of POST /accounts with the given X-Forwarded-For.
func (c testClient) createAccountForwardedFor(addresses string) int {
	c.t.Helper()
	request, err := c.NewRequest(http.MethodPost, "/accounts", api.Credentials{SyncKey: syncKey})
	require.NoError(c.t, err)
	request.Header.Set("X-Forwarded-For", addresses)
	response, err := c.Do(request)
	require.NoError(c.t, err)
	return response.Status
}

func TestAuthRateLimitAnswers429WithRetryAfter(t *testing.T) {
	server := startServer(t, "AUTH_REQUESTS_PER_MINUTE=1")
	startTime := time.Now()
	server.sendKey("/accounts", syncKey)

	response := server.sendKey("/tokens", syncKey)

	assertErrorResponse(t, response, http.StatusTooManyRequests, "rate_limited")
	retryAfterSeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 60, retryAfterSeconds, time.Since(startTime).Seconds()+1)
}

func TestEachGetRouteIsRateLimited(t *testing.T) {
	server := startServer(t, "AUTH_REQUESTS_PER_MINUTE=1", "SYNC_REQUESTS_PER_MINUTE=1", "SEARCH_REQUESTS_PER_MINUTE=1")
	device := server.newDevice()

	for _, path := range []string{"/sync/pull", "/sync/events", "/places/search?q=tokyo"} {
		assert.NotEqual(t, http.StatusTooManyRequests, device.send(http.MethodGet, path, nil).Status, path)
		assert.Equal(t, http.StatusTooManyRequests, device.send(http.MethodGet, path, nil).Status, path)
	}
}

func TestPushAndPullShareRateLimit(t *testing.T) {
	device := startServer(t, "SYNC_REQUESTS_PER_MINUTE=1").newDevice()
	device.pull("")

	assert.Equal(t, http.StatusTooManyRequests, device.send(http.MethodPost, "/sync/push", nil).Status)
}

func TestSyncRateLimitIsPerAccount(t *testing.T) {
	server := startServer(t, "SYNC_REQUESTS_PER_MINUTE=1")
	server.newDevice().pull("")

	assert.Equal(t, http.StatusOK, server.newDevice().send(http.MethodGet, "/sync/pull", nil).Status)
}

func TestRateLimitIdentifiesClientByAddress(t *testing.T) {
	tests := []struct {
		name, trustedProxies, firstHeader, secondHeader string
		expectedSecondStatus                            int
	}{
		{"ignores header without trusted proxies", "", "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		{"ignores header from untrusted peer", "198.51.100.0/24", "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		{"separates clients of trusted proxy", "127.0.0.0/8", "192.0.2.1", "192.0.2.2", http.StatusOK},
		{"ignores addresses that client prepends", "127.0.0.0/8", "192.0.2.1", "192.0.2.2, 192.0.2.1", http.StatusTooManyRequests},
		{"groups one IPv6 prefix", "127.0.0.0/8", "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		{"separates IPv6 prefixes", "127.0.0.0/8", "2001:db8:0:1::1", "2001:db8:0:2::1", http.StatusOK},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			server := startServer(t, "AUTH_REQUESTS_PER_MINUTE=1", "TRUSTED_PROXIES="+test.trustedProxies)
			require.Equal(t, http.StatusOK, server.createAccountForwardedFor(test.firstHeader))

			assert.Equal(t, test.expectedSecondStatus, server.createAccountForwardedFor(test.secondHeader))
		})
	}
}
