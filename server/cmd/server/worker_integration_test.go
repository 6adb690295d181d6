//go:build integration

package main

import (
	"net/http"
	"slices"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
	"zonebell/server/internal/backup/s3test"
	"zonebell/server/internal/config"
	"zonebell/server/internal/database/databasetest"
	"zonebell/server/internal/feedback/smtptest"
)

// workerDeployment is `serve` and `worker` with their own database, Redis, S3 and SMTP servers,
// and a client of one account.
type workerDeployment struct {
	t           *testing.T
	db          *gorm.DB
	redis       *redisProcess
	s3          *s3test.Server
	smtp        *smtptest.Server
	environment []string
	client      apitest.Client
}

func startWorkerDeployment(t *testing.T) *workerDeployment {
	t.Helper()
	t.Parallel()
	db, databaseURL := databasetest.NewWithURL(t)
	d := &workerDeployment{t: t, db: db, redis: startRedis(t), s3: s3test.StartServer(t), smtp: smtptest.StartServer(t, config.TLSModeNone)}
	d.environment = slices.Concat(
		apitest.NewEnvironment(databaseURL, "REDIS_URL=redis://127.0.0.1:"+d.redis.port),
		d.s3.BuildEnvironment(),
		d.smtp.BuildEnvironment(),
	)
	process, err := apitest.StartServer(executable, d.environment)
	require.NoError(t, err)
	t.Cleanup(process.Kill)
	d.client, err = apitest.Client{HTTP: &http.Client{}, Address: process.Address}.CreateAccount(apitest.NewSyncKey())
	require.NoError(t, err)
	d.startWorker()
	return d
}

func (d *workerDeployment) startWorker() {
	exited := make(chan error, 1)
	go func() { exited <- runCommand(d.t.Context(), []string{"worker"}, env.ToMap(d.environment)) }()
	d.t.Cleanup(func() { assert.NoError(d.t, <-exited) })
}

func (d *workerDeployment) sendRequest(method, path string, body any, expectedStatus int) {
	d.t.Helper()
	response, err := d.client.SendRequest(method, path, body)
	require.NoError(d.t, err)
	require.Equal(d.t, expectedStatus, response.Status)
}

func (d *workerDeployment) submitFeedback(message string) {
	d.t.Helper()
	d.sendRequest(http.MethodPost, "/feedback", api.Feedback{Message: message}, http.StatusAccepted)
}

func (d *workerDeployment) uploadBackups(backupCount int) {
	d.t.Helper()
	for range backupCount {
		response, err := d.client.UploadBackup(apitest.NewExport())
		require.NoError(d.t, err)
		require.Equal(d.t, http.StatusCreated, response.Status)
	}
}

// submitFeedbackDuringSMTPOutage returns after the first failed attempt, with the task in Redis.
func (d *workerDeployment) submitFeedbackDuringSMTPOutage(message string) {
	d.t.Helper()
	d.smtp.IsUnavailable.Store(true)
	d.submitFeedback(message)
	require.Eventually(d.t, func() bool { return d.smtp.RefusalCount.Load() > 0 }, apitest.WaitTimeout, apitest.PollInterval)
}

// waitForEmptyOutbox skips the minute that passes before a lost job is enqueued again.
func (d *workerDeployment) waitForEmptyOutbox() {
	d.t.Helper()
	require.EventuallyWithT(d.t, func(t *assert.CollectT) {
		require.NoError(t, d.db.Exec("UPDATE jobs SET dispatch_at = due_at").Error)
		var jobCount int64
		require.NoError(t, d.db.Table("jobs").Count(&jobCount).Error)
		assert.Zero(t, jobCount)
	}, apitest.WaitTimeout, apitest.PollInterval)
}

// waitForMailBodies returns the bodies of the delivered mails once no job remains.
func (d *workerDeployment) waitForMailBodies() []string {
	d.t.Helper()
	d.waitForEmptyOutbox()
	var bodies []string
	for _, message := range d.smtp.ListMessages() {
		bodies = append(bodies, message.Body)
	}
	return bodies
}

func TestWorkersDeliverEachFeedbackOnce(t *testing.T) {
	deployment := startWorkerDeployment(t)
	deployment.startWorker()

	deployment.submitFeedback("First")
	deployment.submitFeedback("Second")

	assert.ElementsMatch(t, []string{"First\n", "Second\n"}, deployment.waitForMailBodies())
}

func TestWorkerRetriesMailAfterSMTPOutage(t *testing.T) {
	deployment := startWorkerDeployment(t)
	deployment.submitFeedbackDuringSMTPOutage("Hello")

	deployment.smtp.IsUnavailable.Store(false)

	assert.Equal(t, []string{"Hello\n"}, deployment.waitForMailBodies())
}

func TestWorkerDeletesObjectsBeyondLatestTenBackups(t *testing.T) {
	deployment := startWorkerDeployment(t)

	deployment.uploadBackups(12)

	deployment.waitForEmptyOutbox()
	assert.Len(t, deployment.s3.ListKeys(), 10)
}

func TestWorkerDeletesObjectsOfDeletedAccount(t *testing.T) {
	deployment := startWorkerDeployment(t)
	deployment.uploadBackups(2)

	deployment.sendRequest(http.MethodDelete, "/account", nil, http.StatusNoContent)

	deployment.waitForEmptyOutbox()
	assert.Empty(t, deployment.s3.ListKeys())
}

func TestWorkerDeliversMailWhoseTaskWasLostByKilledRedis(t *testing.T) {
	deployment := startWorkerDeployment(t)
	deployment.submitFeedbackDuringSMTPOutage("Hello")

	deployment.redis.kill()
	deployment.redis.start()
	deployment.smtp.IsUnavailable.Store(false)

	assert.Equal(t, []string{"Hello\n"}, deployment.waitForMailBodies())
}

// killRedisAfterWorkerStart first runs a job, because a worker exits if Redis is down at its start.
func (d *workerDeployment) killRedisAfterWorkerStart() {
	d.t.Helper()
	d.submitFeedback("Before")
	d.waitForEmptyOutbox()
	d.redis.kill()
}

func TestSyncWorksWhileRedisOfWorkerIsDown(t *testing.T) {
	deployment := startWorkerDeployment(t)
	deployment.killRedisAfterWorkerStart()

	deployment.sendRequest(http.MethodPost, "/sync/push", apitest.Batch{Places: []apitest.Record{apitest.NewPlace()}}, http.StatusOK)
	deployment.sendRequest(http.MethodGet, "/sync/pull", nil, http.StatusOK)
}

func TestWorkerDeliversFeedbackThatWasAcceptedWhileRedisWasDown(t *testing.T) {
	deployment := startWorkerDeployment(t)
	deployment.killRedisAfterWorkerStart()

	deployment.submitFeedback("During")
	deployment.redis.start()

	assert.Contains(t, deployment.waitForMailBodies(), "During\n")
}

func TestWorkerDeletesObjectThatWasReplacedWhileRedisWasDown(t *testing.T) {
	deployment := startWorkerDeployment(t)
	deployment.killRedisAfterWorkerStart()

	deployment.uploadBackups(11)
	deployment.redis.start()

	deployment.waitForEmptyOutbox()
	assert.Len(t, deployment.s3.ListKeys(), 10)
}
