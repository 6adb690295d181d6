package job

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"
)

const (
	pollInterval  = time.Second
	batchJobCount = 100
)

// claimJobsSQL returns up to $1 jobs to dispatch and postpones their next dispatch by $2. It skips
// running jobs, whose rows are locked.
const claimJobsSQL = `
WITH claimed AS (
    SELECT id FROM jobs WHERE dispatch_at <= now() ORDER BY dispatch_at LIMIT $1 FOR UPDATE SKIP LOCKED
)
UPDATE jobs SET dispatch_at = now() + $2::interval
FROM claimed
WHERE jobs.id = claimed.id
RETURNING jobs.id, kind`

// Relay passes due jobs from the outbox to a queue. Several relays can share one database.
type Relay struct {
	DB *gorm.DB
	// Enqueue can receive one job many times, and the queue may lose it.
	Enqueue func(context.Context, Job) error
	// RedispatchDelay is the interval at which an unfinished job is passed to Enqueue again.
	RedispatchDelay time.Duration
}

// Run dispatches jobs as they become due, until ctx ends. It logs a failure and continues.
func (r Relay) Run(ctx context.Context, logger *slog.Logger) {
	for {
		if err := r.DispatchDueJobs(ctx); err != nil && ctx.Err() == nil {
			logger.Error("job dispatch failed", "error", err)
		}
		select {
		case <-time.After(pollInterval):
		case <-ctx.Done():
			return
		}
	}
}

// DispatchDueJobs enqueues every due job that was not dispatched within RedispatchDelay.
func (r Relay) DispatchDueJobs(ctx context.Context) error {
	for {
		var jobs []Job
		if err := r.DB.WithContext(ctx).Raw(claimJobsSQL, batchJobCount, r.RedispatchDelay).Scan(&jobs).Error; err != nil {
			return fmt.Errorf("claim due jobs: %w", err)
		}
		for _, job := range jobs {
			if err := r.Enqueue(ctx, job); err != nil {
				return fmt.Errorf("enqueue job %s: %w", job.ID, err)
			}
		}
		if len(jobs) < batchJobCount {
			return nil
		}
	}
}
