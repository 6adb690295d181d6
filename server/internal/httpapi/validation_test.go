package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zonebell/server/api"
)

func TestInvalidParameterMessageNamesOnlyParameterAndRule(t *testing.T) {
	response := startServer(t).send(http.MethodGet, "/places/search?q=tokyo&lat=99&lon=0", nil)

	assert.Equal(t, "lat: violates the schema rule maximum", decodeBody[api.Error](t, response).Message)
}

func TestInvalidBodyMessageNamesOnlyFieldAndRule(t *testing.T) {
	response := startServer(t).send(http.MethodPost, "/accounts", map[string]any{"syncKey": []string{syncKey}})

	assert.Equal(t, "body.syncKey: violates the schema rule type", decodeBody[api.Error](t, response).Message)
}
