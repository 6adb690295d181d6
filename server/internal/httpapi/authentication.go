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

// getAccountID returns the authenticated account. It panics in an operation without requireToken.
func getAccountID(ctx context.Context) uuid.UUID {
	return ctx.Value(accountIDKey{}).(uuid.UUID)
}
