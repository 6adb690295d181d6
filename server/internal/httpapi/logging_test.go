package httpapi_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
)

// readCompleteLog shuts the server down, so that every request has been logged, and returns the log.
func (s *testServer) readCompleteLog() string {
	s.t.Helper()
	require.NoError(s.t, s.shutDown())
	log, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(log)
}

func TestRequestLogNamesRouteStatusAndRequestID(t *testing.T) {
	server := startServer(t)

	response := server.send(http.MethodGet, "/sync/pull", nil)

	var entry map[string]any
	require.NoError(t, json.Unmarshal([]byte(server.readCompleteLog()), &entry))
	assert.Subset(t, entry, map[string]any{
		"method":     "GET",
		"route":      "/sync/pull",
		"status":     401.0,
		"request_id": response.Header.Get("X-Request-Id"),
	})
}

func TestRequestLogContainsCauseOfInternalError(t *testing.T) {
	server := startServer(t)
	server.executeSQL("DROP TABLE records")

	server.newDevice().send(http.MethodGet, "/sync/pull", nil)

	assert.Contains(t, server.readCompleteLog(), `relation \"records\" does not exist`)
}

func TestLogContainsNoCredentialOrUserText(t *testing.T) {
	server := startServer(t)
	device := server.linkDevice(syncKey)
	reminder := apitest.NewReminder().With("title", "private title")
	sendRequests := func() {
		device.send(http.MethodPost, "/sync/push", apitest.Batch{Reminders: []apitest.Record{reminder}})
		device.send(http.MethodPost, "/sync/push", map[string]any{"private field": reminder})
		device.send(http.MethodGet, "/sync/pull?since=private", nil)
		server.send(http.MethodGet, "/places/search?q=private", nil)
		server.send(http.MethodGet, "/places/search?q=private&lat=private", nil)
		server.send(http.MethodGet, "/private", nil)
		server.sendKey("/tokens", "private key")
		device.subscribe().Close()
	}

	sendRequests()
	server.executeSQL("DROP TABLE records, places")
	sendRequests()

	log := server.readCompleteLog()
	require.Contains(t, log, `"status":500`)
	for _, secret := range []string{"private", syncKey, device.Token} {
		assert.NotContains(t, log, secret)
	}
}
