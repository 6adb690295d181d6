package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
)

// buildInvalidTokens returns, by description, tokens that differ in one respect from a valid token
// for an existing account.
func buildInvalidTokens(t *testing.T, server *testServer) map[string]string {
	t.Helper()
	accountID := server.requestSession("/accounts", apitest.NewSyncKey()).AccountID
	future, past := time.Now().Add(time.Hour).Unix(), time.Now().Add(-time.Minute).Unix()
	validClaims := jwt.MapClaims{"sub": accountID, "exp": future}
	validKey := []byte(apitest.SigningKey)
	signToken := func(method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	server.withToken(signToken(jwt.SigningMethodHS256, validClaims, validKey)).pull("")

	return map[string]string{
		"malformed":       "not-a-token",
		"expired":         signToken(jwt.SigningMethodHS256, jwt.MapClaims{"sub": accountID, "exp": past}, validKey),
		"without expiry":  signToken(jwt.SigningMethodHS256, jwt.MapClaims{"sub": accountID}, validKey),
		"without subject": signToken(jwt.SigningMethodHS256, jwt.MapClaims{"exp": future}, validKey),
		"unknown account": signToken(jwt.SigningMethodHS256, jwt.MapClaims{"sub": uuid.New(), "exp": future}, validKey),
		"unsigned":        signToken(jwt.SigningMethodNone, validClaims, jwt.UnsafeAllowNoneSignatureType),
		"wrong key":       signToken(jwt.SigningMethodHS256, validClaims, []byte("another-signing-key-of-32-bytes!")),
		"wrong algorithm": signToken(jwt.SigningMethodHS512, validClaims, validKey),
	}
}

func TestInvalidTokenAnswers401(t *testing.T) {
	server := startServer(t)

	for name, token := range buildInvalidTokens(t, server) {
		client := server.withToken(token)

		assert.Equal(t, http.StatusUnauthorized, client.send(http.MethodGet, "/sync/pull", nil).Status, name)
		assert.Equal(t, http.StatusUnauthorized, client.send(http.MethodPost, "/sync/push", apitest.Batch{}).Status, name)
		assert.Equal(t, http.StatusUnauthorized, client.send(http.MethodDelete, "/account", nil).Status, name)
	}
}

func TestEverySecuredOperationRequiresToken(t *testing.T) {
	server := startServer(t)
	document, err := api.LoadDocument()
	require.NoError(t, err)

	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
				assert.Equal(t, http.StatusUnauthorized, server.send(method, path, nil).Status, operation.OperationID)
			}
		}
	}
}
