package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/job"
)

// waitForMetric returns the metrics once they contain expectedSample. A request is counted just
// after its response is written.
func (s *testServer) waitForMetric(expectedSample string) string {
	s.t.Helper()
	var metrics string
	require.EventuallyWithT(s.t, func(t *assert.CollectT) {
		response, err := apitest.Client{HTTP: s.HTTP, Address: s.metricsAddress}.SendRequest(http.MethodGet, "/metrics", nil)
		require.NoError(t, err)
		metrics = string(response.Body)
		assert.Contains(t, metrics, expectedSample)
	}, apitest.WaitTimeout, apitest.PollInterval)
	return metrics
}

func TestMetricsCountRequestsByRouteAndStatus(t *testing.T) {
	server := startServer(t)

	server.sendKey("/tokens", syncKey)

	server.waitForMetric(`zonebell_http_requests_total{code="401",host="",method="POST",url="/tokens"} 1`)
}

func TestMetricsCountRejectedRecords(t *testing.T) {
	server := startServer(t)

	server.newDevice().pushReminders(apitest.NewReminder().Without("tz"))

	server.waitForMetric(`zonebell_rejected_records_total{code="invalid_record"} 1`)
}

func TestMetricsTrackOpenWebSockets(t *testing.T) {
	server := startServer(t)

	connection := server.newDevice().subscribe()
	server.waitForMetric("zonebell_websocket_connections 1")

	require.NoError(t, connection.Close())
	server.waitForMetric("zonebell_websocket_connections 0")
}

func TestMetricLabelsContainNoClientValue(t *testing.T) {
	server := startServer(t)
	request, err := server.NewRequest("unbounded", "/unbounded", nil)
	require.NoError(t, err)
	request.Host = "unbounded.example"

	_, err = server.Do(request)

	require.NoError(t, err)
	assert.NotContains(t, server.waitForMetric(`zonebell_http_requests_total{code="404"`), "unbounded")
}

func TestAPIListenerDoesNotServeMetrics(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, startServer(t).send(http.MethodGet, "/metrics", nil).Status)
}

func TestMetricsReportNoLagWithoutJobs(t *testing.T) {
	startServer(t).waitForMetric("zonebell_job_lag_seconds 0\n")
}

func TestMetricsReportLagOfOldestDueJob(t *testing.T) {
	server := startServer(t)

	for _, delay := range []time.Duration{0, -50_000 * time.Second} {
		_, err := job.AddDelayed(server.db, "test", nil, delay)
		require.NoError(t, err)
	}

	assert.Regexp(t, `zonebell_job_lag_seconds 50\d{3}\b`, server.waitForMetric("zonebell_job_lag_seconds 50"))
}
