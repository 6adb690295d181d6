package main

import (
	"bufio"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/database/databaseadmin"
	"zonebell/server/internal/database/databasetest"
)

var executable string

func TestMain(m *testing.M) {
	apitest.RunTestsWithExecutable(m, "zonebell/server/dev", &executable)
}

func newCommand(t *testing.T, environment []string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), executable, arguments...)
	command.Cancel = func() error { return command.Process.Signal(syscall.SIGTERM) }
	command.Env = append(append(os.Environ(), "HTTP_ADDRESS=127.0.0.1:0"), environment...)
	command.Dir = t.TempDir()
	return command
}

// startCommand returns a client for the development server once it has printed its address.
func startCommand(t *testing.T, command *exec.Cmd) apitest.Client {
	t.Helper()
	stdout, err := command.StdoutPipe()
	require.NoError(t, err)
	if command.Stderr == nil {
		command.Stderr = t.Output()
	}
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	for lines := bufio.NewScanner(stdout); ; {
		require.True(t, lines.Scan(), "the server exited before listening")
		if address, isListening := strings.CutPrefix(lines.Text(), "API listening on http://"); isListening {
			return apitest.Client{HTTP: &http.Client{}, Address: address}
		}
	}
}

func TestCreatesAndMigratesAbsentDatabase(t *testing.T) {
	databaseURL := databasetest.CreateEmpty(t)
	require.NoError(t, databaseadmin.Drop(t.Context(), databaseURL))

	client := startCommand(t, newCommand(t, []string{"DATABASE_URL=" + databaseURL}))

	_, err := client.CreateAccount(apitest.NewSyncKey())
	assert.NoError(t, err)
}

func TestDropsTemporaryDatabaseOnSIGTERM(t *testing.T) {
	db := databasetest.Open(t, databasetest.CreateEmpty(t))
	applicationName := uuid.NewString()
	command := newCommand(t, []string{"PGAPPNAME=" + applicationName}, "-temporary-database")
	startCommand(t, command)
	var databaseName string
	require.NoError(t, db.Raw("SELECT datname FROM pg_stat_activity WHERE application_name = ? AND datname <> 'postgres'", applicationName).
		Row().Scan(&databaseName))

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))
	require.NoError(t, command.Wait())

	var databaseCount int64
	require.NoError(t, db.Table("pg_database").Where("datname = ?", databaseName).Count(&databaseCount).Error)
	assert.Zero(t, databaseCount)
}

func TestExplainsMissingPostgreSQLInOneLine(t *testing.T) {
	emptySocketDirectory := t.TempDir()

	output, err := newCommand(t, []string{"DATABASE_URL=postgres:///zonebell_dev?host=" + emptySocketDirectory}).CombinedOutput()

	require.Error(t, err)
	assert.Regexp(t, `^[^\n]*PostgreSQL is not reachable[^\n]*DATABASE_URL\n$`, string(output))
}

func TestImportsPlacesInBackground(t *testing.T) {
	path := writeSeed(t, apitest.GeoNamesDump)

	client := startCommand(t, newCommand(t, nil, "-temporary-database", "-places", path))

	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		response, err := client.SendRequest(http.MethodGet, "/places/search?q=valencia", nil)
		require.NoError(t, err)
		assert.Contains(t, string(response.Body), "Valencia")
	}, apitest.WaitTimeout, apitest.PollInterval)
}

func TestPreflightAllowsOnlyLoopbackOrigins(t *testing.T) {
	client := startCommand(t, newCommand(t, nil, "-temporary-database"))

	for origin, expectedHeader := range map[string]string{
		"http://localhost:8081": "http://localhost:8081",
		"http://127.0.0.1:8123": "http://127.0.0.1:8123",
		"https://example.com":   "",
	} {
		request, err := client.NewRequest(http.MethodOptions, "/sync/push", nil)
		require.NoError(t, err)
		request.Header.Set("Origin", origin)
		request.Header.Set("Access-Control-Request-Method", http.MethodPost)

		response, err := client.Do(request)

		require.NoError(t, err)
		assert.Equal(t, expectedHeader, response.Header.Get("Access-Control-Allow-Origin"))
	}
}
