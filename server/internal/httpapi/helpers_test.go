package httpapi_test

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
	"zonebell/server/internal/backup"
	"zonebell/server/internal/config"
	"zonebell/server/internal/database/databasetest"
	"zonebell/server/internal/httpapi"
)

// testServer is a server in this process, on a loopback port. Its embedded client has no token.
type testServer struct {
	testClient
	db             *gorm.DB
	databaseURL    string
	metricsAddress string
	logPath        string
	shutDown       func() error
}

// startServer marks the test as parallel and starts a server on a new database. Each of overrides
// is an environment variable in the form NAME=value.
func startServer(t *testing.T, overrides ...string) *testServer {
	t.Helper()
	t.Parallel()
	db, databaseURL := databasetest.NewWithURL(t)
	return startInstance(t, db, databaseURL, overrides...)
}

func startInstance(t *testing.T, db *gorm.DB, databaseURL string, overrides ...string) *testServer {
	t.Helper()
	settings, err := config.Load(env.ToMap(apitest.NewEnvironment(databaseURL, overrides...)))
	require.NoError(t, err)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	listening := make(chan httpapi.Addresses, 1)
	exited := make(chan error, 1)
	go func() {
		defer logFile.Close()
		exited <- httpapi.Run(ctx, httpapi.Options{
			Config:            settings,
			DB:                db,
			Logger:            slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug})),
			BackupObjects:     backup.NewS3Store(settings.S3),
			IsFeedbackEnabled: settings.Mail.IsConfigured(),
			OnListening:       func(addresses httpapi.Addresses) { listening <- addresses },
		})
	}()
	shutDown := sync.OnceValue(func() error {
		cancel()
		return <-exited
	})

	var addresses httpapi.Addresses
	select {
	case addresses = <-listening:
		t.Cleanup(func() { assert.NoError(t, shutDown()) })
	case err := <-exited:
		t.Fatalf("the server exited before listening: %v", err)
	}
	return &testServer{
		testClient:     testClient{t: t, Client: apitest.Client{HTTP: newValidatingClient(t), Address: addresses.API}},
		db:             db,
		databaseURL:    databaseURL,
		metricsAddress: addresses.Metrics,
		logPath:        logFile.Name(),
		shutDown:       shutDown,
	}
}

// newDevice returns a client for a new account.
func (s *testServer) newDevice() testClient {
	s.t.Helper()
	return s.linkDevice(apitest.NewSyncKey())
}

// linkDevice returns a client for the account of syncKey.
func (s *testServer) linkDevice(syncKey string) testClient {
	s.t.Helper()
	client, err := s.CreateAccount(syncKey)
	require.NoError(s.t, err)
	return testClient{t: s.t, Client: client}
}

func (s *testServer) countRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.db.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func (s *testServer) executeSQL(statement string) {
	s.t.Helper()
	require.NoError(s.t, s.db.Exec(statement).Error)
}

// testClient fails the test on any error of apitest.Client.
type testClient struct {
	apitest.Client
	t *testing.T
}

func (c testClient) withToken(token string) testClient {
	c.Token = token
	return c
}

func (c testClient) send(method, path string, body any) apitest.Response {
	c.t.Helper()
	response, err := c.SendRequest(method, path, body)
	require.NoError(c.t, err)
	return response
}

func (c testClient) push(batch apitest.Batch) []api.RejectedRecord {
	c.t.Helper()
	rejections, err := c.PushRecords(batch)
	require.NoError(c.t, err)
	return rejections
}

func (c testClient) pushReminders(reminders ...apitest.Record) []api.RejectedRecord {
	c.t.Helper()
	return c.push(apitest.Batch{Reminders: reminders})
}

func (c testClient) pull(since string) apitest.Page {
	c.t.Helper()
	page, err := c.PullPage(since)
	require.NoError(c.t, err)
	return page
}

func decodeBody[T any](t *testing.T, response apitest.Response) T {
	t.Helper()
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}

func assertErrorResponse(t *testing.T, response apitest.Response, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
	assert.Equal(t, expectedCode, decodeBody[api.Error](t, response).Code)
}

// newValidatingClient returns a client that fails a request whose response violates openapi.yaml.
func newValidatingClient(t *testing.T) *http.Client {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	router, err := gorillamux.NewRouter(document)
	require.NoError(t, err)
	transport := &http.Transport{ExpectContinueTimeout: apitest.WaitTimeout}
	t.Cleanup(transport.CloseIdleConnections)
	return &http.Client{Transport: validatingTransport{next: transport, router: router}}
}

type validatingTransport struct {
	next   http.RoundTripper
	router routers.Router
}

func (v validatingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := v.next.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	route, _, err := v.router.FindRoute(request)
	if err != nil {
		return response, nil // The document describes no response for an unknown route.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   response.Body,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	if err := openapi3filter.ValidateResponse(request.Context(), input); err != nil {
		return nil, fmt.Errorf("the response violates openapi.yaml: %w", err)
	}
	response.Body = input.Body // The validation replaces the body that it has read.
	return response, nil
}
