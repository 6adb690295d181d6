package job_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zonebell/server/internal/database/databasetest"
	"zonebell/server/internal/job"
)

const testKind job.Kind = "test"

type testOutbox struct {
	t  *testing.T
	db *gorm.DB
}

func newOutbox(t *testing.T) testOutbox {
	t.Helper()
	t.Parallel()
	return testOutbox{t: t, db: databasetest.New(t)}
}

func (o testOutbox) addJob(delay time.Duration) job.Job {
	o.t.Helper()
	jobID, err := job.AddDelayed(o.db, testKind, "payload", delay)
	require.NoError(o.t, err)
	return job.Job{ID: jobID, Kind: testKind}
}

// dispatchJobs returns the jobs that a relay enqueues.
func (o testOutbox) dispatchJobs(redispatchDelay time.Duration) []job.Job {
	o.t.Helper()
	var enqueued []job.Job
	relay := job.Relay{DB: o.db, RedispatchDelay: redispatchDelay, Enqueue: func(_ context.Context, dueJob job.Job) error {
		enqueued = append(enqueued, dueJob)
		return nil
	}}
	require.NoError(o.t, relay.DispatchDueJobs(o.t.Context()))
	return enqueued
}

func (o testOutbox) runJob(dueJob job.Job, handle func(context.Context, string) error) error {
	runner := job.Runner{DB: o.db, Handlers: map[job.Kind]job.Handler{testKind: job.NewHandler(handle)}}
	return runner.RunJob(o.t.Context(), dueJob)
}

// collectPayloads runs dueJob and returns the payloads that its handler received.
func (o testOutbox) collectPayloads(dueJob job.Job) []string {
	o.t.Helper()
	var payloads []string
	require.NoError(o.t, o.runJob(dueJob, func(_ context.Context, payload string) error {
		payloads = append(payloads, payload)
		return nil
	}))
	return payloads
}

func TestJobOfRolledBackTransactionIsNotDispatched(t *testing.T) {
	outbox := newOutbox(t)
	tx := outbox.db.Begin()
	require.NoError(t, job.Add(tx, testKind, "payload"))

	require.NoError(t, tx.Rollback().Error)

	assert.Empty(t, outbox.dispatchJobs(time.Hour))
}

func TestRelayDispatchesOnlyDueJobs(t *testing.T) {
	outbox := newOutbox(t)
	outbox.addJob(time.Hour)
	dueJob := outbox.addJob(0)

	assert.Equal(t, []job.Job{dueJob}, outbox.dispatchJobs(time.Hour))
}

func TestRelayDispatchesBacklogOfSeveralBatches(t *testing.T) {
	const jobCount = 250
	outbox := newOutbox(t)
	for range jobCount {
		outbox.addJob(0)
	}

	assert.Len(t, outbox.dispatchJobs(time.Hour), jobCount)
}

func TestRelayDoesNotRepeatJobWithinRedispatchDelay(t *testing.T) {
	outbox := newOutbox(t)
	outbox.addJob(0)
	outbox.dispatchJobs(time.Hour)

	assert.Empty(t, outbox.dispatchJobs(time.Hour))
}

func TestRelayRepeatsUnfinishedJobAfterRedispatchDelay(t *testing.T) {
	outbox := newOutbox(t)
	dueJob := outbox.addJob(0)
	outbox.dispatchJobs(0)

	assert.Equal(t, []job.Job{dueJob}, outbox.dispatchJobs(0))
}

func TestFinishedJobDoesNotRunAgain(t *testing.T) {
	outbox := newOutbox(t)
	dueJob := outbox.addJob(0)
	require.Equal(t, []string{"payload"}, outbox.collectPayloads(dueJob))

	assert.Empty(t, outbox.collectPayloads(dueJob))
}

func TestFailedJobRunsAgain(t *testing.T) {
	outbox := newOutbox(t)
	dueJob := outbox.addJob(0)

	err := outbox.runJob(dueJob, func(context.Context, string) error { return assert.AnError })

	require.ErrorIs(t, err, assert.AnError)
	assert.Equal(t, []string{"payload"}, outbox.collectPayloads(dueJob))
}

func TestRunningJobDoesNotRunConcurrently(t *testing.T) {
	outbox := newOutbox(t)
	dueJob := outbox.addJob(0)
	runCount := 0

	require.NoError(t, outbox.runJob(dueJob, func(context.Context, string) error {
		runCount = 1 + len(outbox.collectPayloads(dueJob))
		return nil
	}))

	assert.Equal(t, 1, runCount)
}

func TestJobWithoutHandlerRemains(t *testing.T) {
	outbox := newOutbox(t)
	dueJob := outbox.addJob(0)

	err := job.Runner{DB: outbox.db}.RunJob(t.Context(), dueJob)

	assert.EqualError(t, err, "no handler is configured for job kind test")
	assert.Equal(t, []job.Job{dueJob}, outbox.dispatchJobs(time.Hour))
}

func TestCanceledJobDoesNotRun(t *testing.T) {
	outbox := newOutbox(t)
	delayedJob := outbox.addJob(time.Hour)

	require.NoError(t, job.Cancel(outbox.db, delayedJob.ID))

	assert.Empty(t, outbox.collectPayloads(delayedJob))
}

func TestDueJobCannotBeCanceled(t *testing.T) {
	outbox := newOutbox(t)

	assert.ErrorIs(t, job.Cancel(outbox.db, outbox.addJob(0).ID), job.ErrAlreadyDue)
}
