package httpapi

import (
	"context"

	"github.com/google/uuid"
	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"

	"zonebell/server/internal/account"
)

type accountIDKey struct{}

// requireToken verifies the bearer token and adds its account id to the request context. The
// handler checks that the account is still active, usually in the statement that reads its data.
func requireToken(tokens *account.TokenSigner) echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		ParseTokenFunc: func(c *echo.Context, token string) (any, error) {
			claims, err := tokens.Verify(token)
			if err != nil {
				return nil, err
			}
			ctx := context.WithValue(c.Request().Context(), accountIDKey{}, claims.AccountID)
			c.SetRequest(c.Request().WithContext(ctx))
			return claims, nil
		},
		ErrorHandler: func(*echo.Context, error) error { return account.ErrInvalidToken },
	})
}

// requireActiveAccount follows requireToken in the operations whose statements do not check the account.
func requireActiveAccount(accounts *account.Store) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			ctx := c.Request().Context()
			if err := accounts.CheckActive(ctx, getAccountID(ctx)); err != nil {
				return err
			}
			return next(c)
		}
	}
}

// getAccountID returns the authenticated account. It panics in an operation without requireToken.
func getAccountID(ctx context.Context) uuid.UUID {
	return ctx.Value(accountIDKey{}).(uuid.UUID)
}
