package account

import (
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// ErrInvalidToken means that a token is missing, malformed, wrongly signed or expired.
var ErrInvalidToken = errors.New("the token is missing, invalid or expired")

var signingMethod = jwt.SigningMethodHS256

// Claims is the content of a token.
type Claims struct {
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// TokenSigner issues and verifies bearer tokens.
type TokenSigner struct {
	key      []byte
	lifetime time.Duration
	parser   *jwt.Parser
}

// NewTokenSigner returns a TokenSigner whose tokens expire after lifetime.
func NewTokenSigner(key string, lifetime time.Duration) *TokenSigner {
	return &TokenSigner{
		key:      []byte(key),
		lifetime: lifetime,
		parser:   jwt.NewParser(jwt.WithValidMethods([]string{signingMethod.Alg()}), jwt.WithExpirationRequired()),
	}
}

// Issue returns a new token for accountID and its claims.
func (s *TokenSigner) Issue(accountID uuid.UUID) (string, Claims, error) {
	expiresAt := jwt.NewNumericDate(time.Now().Add(s.lifetime))
	unsignedToken := jwt.NewWithClaims(signingMethod, jwt.RegisteredClaims{
		Subject:   accountID.String(),
		ExpiresAt: expiresAt,
	})
	token, err := unsignedToken.SignedString(s.key)
	if err != nil {
		return "", Claims{}, fmt.Errorf("sign token: %w", err)
	}
	return token, Claims{AccountID: accountID, ExpiresAt: expiresAt.Time}, nil
}

// Verify returns the claims of token, or ErrInvalidToken. It does not check that the account exists.
func (s *TokenSigner) Verify(token string) (Claims, error) {
	var claims jwt.RegisteredClaims
	_, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.key, nil })
	if err != nil {
		return Claims{}, ErrInvalidToken
	}
	accountID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Claims{}, ErrInvalidToken
	}
	return Claims{AccountID: accountID, ExpiresAt: claims.ExpiresAt.Time}, nil
}
