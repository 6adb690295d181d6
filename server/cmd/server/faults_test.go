package main

import (
	"errors"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/database/databasetest"
)

const (
	faultCount      = 3
	writerCount     = 4
	recordsPerBatch = 25
)

var executable string

func TestMain(m *testing.M) {
	apitest.RunTestsWithExecutable(m, "zonebell/server/cmd/server", &executable)
}

// deployment is a server process with its database and a client of one account.
type deployment struct {
	t           *testing.T
	db          *gorm.DB
	databaseURL string
	process     *apitest.Process
	client      apitest.Client
}

func startDeployment(t *testing.T) *deployment {
	t.Helper()
	db, databaseURL := databasetest.NewWithURL(t)
	d := &deployment{t: t, db: db, databaseURL: databaseURL, client: apitest.Client{HTTP: &http.Client{}}}
	d.startProcess()
	client, err := d.client.CreateAccount(apitest.NewSyncKey())
	require.NoError(t, err)
	d.client = client
	return d
}

func (d *deployment) startProcess() {
	d.t.Helper()
	process, err := apitest.StartServer(executable, apitest.NewEnvironment(d.databaseURL, "PGAPPNAME=server-under-test"))
	require.NoError(d.t, err)
	d.t.Cleanup(process.Kill)
	d.process = process
	d.client.Address = process.Address
}

func (d *deployment) killAndRestartProcess() {
	d.process.Kill()
	d.startProcess()
}

func (d *deployment) stopAndRestartProcess() {
	require.NoError(d.t, d.process.Stop())
	d.startProcess()
}

func (d *deployment) terminateDatabaseConnections() {
	result := d.db.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'server-under-test'`)
	require.NoError(d.t, result.Error)
	require.Positive(d.t, result.RowsAffected)
}

// pushAttempt is one push of new occurrences and its outcome.
type pushAttempt struct {
	occurrences []apitest.Record
	err         error
}

// pushDuringFault keeps writerCount pushes in progress, calls injectFault once several have been
// acknowledged, and returns every attempt.
func (d *deployment) pushDuringFault(injectFault func(*deployment)) []pushAttempt {
	client := d.client
	results := make(chan pushAttempt, writerCount)
	pushBatch := func() {
		occurrences := apitest.BuildRecords(recordsPerBatch, apitest.NewOccurrence)
		_, err := client.PushRecords(apitest.Batch{Occurrences: occurrences})
		results <- pushAttempt{occurrences: occurrences, err: err}
	}

	for range writerCount {
		go pushBatch()
	}
	var attempts []pushAttempt
	deadline := time.Now().Add(apitest.WaitTimeout)
	for acknowledgedCount := 0; acknowledgedCount < 2*writerCount; {
		require.True(d.t, time.Now().Before(deadline), "the server acknowledges no pushes")
		attempt := <-results
		go pushBatch()
		attempts = append(attempts, attempt)
		if attempt.err == nil {
			acknowledgedCount++
		}
	}
	injectFault(d)
	for range writerCount {
		attempts = append(attempts, <-results)
	}
	return attempts
}

// retryUntilSuccess repeats a request as a device would, and returns its result.
func retryUntilSuccess[Argument, Result any](t *testing.T, sendRequest func(Argument) (Result, error), argument Argument) Result {
	t.Helper()
	var result Result
	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		var err error
		result, err = sendRequest(argument)
		assert.NoError(t, err)
	}, apitest.WaitTimeout, apitest.PollInterval)
	return result
}

func countStoredRecords(occurrences []apitest.Record, storedByID map[string]apitest.Record) int {
	storedCount := 0
	for id := range apitest.IndexByID(occurrences) {
		if storedByID[id] != nil {
			storedCount++
		}
	}
	return storedCount
}

var faults = map[string]func(*deployment){
	"SIGKILL":                         (*deployment).killAndRestartProcess,
	"SIGTERM":                         (*deployment).stopAndRestartProcess,
	"terminated database connections": (*deployment).terminateDatabaseConnections,
}

func TestPushDuringFault(t *testing.T) {
	for name, injectFault := range faults {
		t.Run(name, func(t *testing.T) {
			deployment := startDeployment(t)
			var attempts []pushAttempt
			for range faultCount {
				attempts = append(attempts, deployment.pushDuringFault(injectFault)...)
			}
			storedByID := apitest.IndexByID(retryUntilSuccess(t, deployment.client.PullAllPages, "").Occurrences)

			t.Run("is durable if acknowledged", func(t *testing.T) {
				for _, attempt := range attempts {
					if attempt.err == nil {
						assert.Equal(t, recordsPerBatch, countStoredRecords(attempt.occurrences, storedByID))
					}
				}
			})
			t.Run("is atomic", func(t *testing.T) {
				for _, attempt := range attempts {
					assert.Contains(t, []int{0, recordsPerBatch}, countStoredRecords(attempt.occurrences, storedByID))
				}
			})
		})
	}
}

func TestReaderReceivesEachRecordOnceWhenPushesAreRetriedAfterFault(t *testing.T) {
	for name, injectFault := range faults {
		t.Run(name, func(t *testing.T) {
			deployment := startDeployment(t)

			attempts := deployment.pushDuringFault(injectFault)
			beforeRetries := retryUntilSuccess(t, deployment.client.PullAllPages, "")
			var pushed []apitest.Record
			for _, attempt := range attempts {
				pushed = append(pushed, attempt.occurrences...)
				if attempt.err != nil {
					retryUntilSuccess(t, deployment.client.PushRecords, apitest.Batch{Occurrences: attempt.occurrences})
				}
			}
			afterRetries := retryUntilSuccess(t, deployment.client.PullAllPages, beforeRetries.NextSince)

			pulled := slices.Concat(beforeRetries.Occurrences, afterRetries.Occurrences)
			require.Equal(t, len(pushed), len(pulled))
			assert.Equal(t, apitest.IndexByID(pushed), apitest.IndexByID(pulled))
		})
	}
}

func waitForEvent(t *testing.T, connection *websocket.Conn, description string) {
	t.Helper()
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(apitest.WaitTimeout)))
	_, _, err := connection.ReadMessage()
	require.NoError(t, err, "expected an event %s", description)
}

func TestLiveUpdatesResumeAfterDatabaseConnectionsAreTerminated(t *testing.T) {
	deployment := startDeployment(t)
	connection, err := deployment.client.DialEvents()
	require.NoError(t, err)
	defer connection.Close()
	waitForEvent(t, connection, "after authentication")

	deployment.terminateDatabaseConnections()
	waitForEvent(t, connection, "after the listener reconnects")

	retryUntilSuccess(t, deployment.client.PushRecords, apitest.Batch{Reminders: []apitest.Record{apitest.NewReminder()}})
	waitForEvent(t, connection, "after a push")
}

// lossyTransport discards half of the responses after the server has handled their requests.
type lossyTransport struct {
	random *rand.Rand
}

func (l lossyTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := http.DefaultTransport.RoundTrip(request)
	if err == nil && l.random.IntN(2) == 0 {
		return nil, errors.Join(errors.New("the response was lost"), response.Body.Close())
	}
	return response, err
}

// replica is a device's copy of the reminders, built from pulls alone.
type replica struct {
	client        apitest.Client
	cursor        string
	pulledRecords []apitest.Record
}

func (r *replica) pullChanges(t *testing.T) {
	page := retryUntilSuccess(t, r.client.PullAllPages, r.cursor)
	r.cursor = page.NextSince
	r.pulledRecords = append(r.pulledRecords, page.Reminders...)
}

func TestDevicesConvergeWhenResponsesAreLost(t *testing.T) {
	const deviceCount, versionCount = 3, 60
	deployment := startDeployment(t)
	reminders := apitest.BuildRecords(5, apitest.NewReminder)
	edits := make([]apitest.Record, versionCount)
	for version := range edits {
		edits[version] = reminders[version%len(reminders)].WithVersion(version)
	}

	devices := make([]*replica, deviceCount)
	var editors sync.WaitGroup
	for deviceIndex := range devices {
		device := &replica{client: deployment.client}
		device.client.HTTP = &http.Client{Transport: lossyTransport{rand.New(rand.NewPCG(1, uint64(deviceIndex)))}}
		devices[deviceIndex] = device
		editors.Go(func() {
			for version := deviceIndex; version < versionCount; version += deviceCount {
				retryUntilSuccess(t, device.client.PushRecords, apitest.Batch{Reminders: []apitest.Record{edits[version]}})
				device.pullChanges(t)
			}
		})
	}
	editors.Wait()

	for _, device := range devices {
		device.pullChanges(t)
		assert.Equal(t, apitest.IndexByID(edits), apitest.IndexByID(device.pulledRecords))
	}
}
