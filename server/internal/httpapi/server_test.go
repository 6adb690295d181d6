package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/database/databaseadmin"
)

func (s *testServer) dropDatabase() {
	s.t.Helper()
	require.NoError(s.t, databaseadmin.Drop(s.t.Context(), s.databaseURL))
}

func TestReadinessAnswers200WithDatabase(t *testing.T) {
	assert.Equal(t, http.StatusOK, startServer(t).send(http.MethodGet, "/readyz", nil).Status)
}

func TestReadinessAnswers503WithoutDatabase(t *testing.T) {
	server := startServer(t)
	server.dropDatabase()

	assertErrorResponse(t, server.send(http.MethodGet, "/readyz", nil), http.StatusServiceUnavailable, "unavailable")
}

func TestLivenessAnswers200WithoutDatabase(t *testing.T) {
	server := startServer(t)
	server.dropDatabase()

	assert.Equal(t, http.StatusOK, server.send(http.MethodGet, "/healthz", nil).Status)
}

func TestInternalErrorHidesCause(t *testing.T) {
	server := startServer(t)
	server.dropDatabase()

	response := server.sendKey("/accounts", syncKey)

	assert.Equal(t, http.StatusInternalServerError, response.Status)
	assert.JSONEq(t, `{"code":"internal_error","message":"Internal Server Error"}`, string(response.Body))
}

func TestUnknownRouteAnswers404(t *testing.T) {
	response := startServer(t).send(http.MethodGet, "/unknown", nil)

	assertErrorResponse(t, response, http.StatusNotFound, "not_found")
}

func TestWrongMethodAnswers405(t *testing.T) {
	response := startServer(t).send(http.MethodGet, "/sync/push", nil)

	assertErrorResponse(t, response, http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestResponseHasNoCORSHeader(t *testing.T) {
	server := startServer(t)
	request, err := server.NewRequest(http.MethodGet, "/healthz", nil)
	require.NoError(t, err)
	request.Header.Set("Origin", "http://localhost:8081")

	response, err := server.Do(request)

	require.NoError(t, err)
	assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestShutdownFinishesPushInProgress(t *testing.T) {
	server := startServer(t)
	tx, pushResult := startBlockedPush(t, server)

	go server.shutDown()
	require.Eventually(t, func() bool {
		_, err := server.SendRequest(http.MethodGet, "/healthz", nil)
		return err != nil
	}, apitest.WaitTimeout, apitest.PollInterval)
	require.NoError(t, tx.Commit().Error)

	assert.NoError(t, <-pushResult)
	assert.Equal(t, 1, server.countRows("records"))
}
