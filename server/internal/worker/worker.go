// Package worker runs the jobs of the outbox on asynq, which provides concurrency and retries.
// Redis receives only job ids and kinds, and may lose them.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"zonebell/server/internal/job"
)

const (
	// Each running job holds one connection of the database pool.
	concurrentJobCount = 8
	jobTimeout         = 2 * time.Minute
	shutdownTimeout    = 20 * time.Second
	maxRetryDelay      = 15 * time.Minute
	// A job that Redis has lost is enqueued again after redispatchDelay.
	redispatchDelay = time.Minute
	// asynq archives a task after its last retry, and the archived id blocks the job's next dispatch.
	maxRetryCount = math.MaxInt32
)

// Options contains what an entry point passes to Run.
type Options struct {
	RedisURL string
	Runner   job.Runner
	Logger   *slog.Logger
}

// Run processes jobs until ctx ends, then waits for the running ones. Redis must be reachable at
// the start; a later outage only delays the jobs.
func Run(ctx context.Context, options Options) error {
	redisOptions, err := redis.ParseURL(options.RedisURL)
	if err != nil {
		// err can quote the password.
		return errors.New("REDIS_URL must have the form redis[s]://[user:password@]host[:port][/database]")
	}
	redisClient := redis.NewClient(redisOptions)
	defer redisClient.Close()
	if err := redisClient.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("ping Redis: %w", err)
	}

	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:     concurrentJobCount,
		ShutdownTimeout: shutdownTimeout,
		RetryDelayFunc:  computeRetryDelay,
		ErrorHandler:    logFailures(options.Logger),
		Logger:          asynqLogger{options.Logger},
	})
	if err := server.Start(newTaskHandler(options.Runner)); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	queue := taskQueue{client: asynq.NewClientFromRedisClient(redisClient)}
	relay := job.Relay{DB: options.Runner.DB, Enqueue: queue.enqueueJob, RedispatchDelay: redispatchDelay}
	relay.Run(ctx, options.Logger)
	return nil
}

type taskQueue struct {
	client *asynq.Client
}

// enqueueJob adds a task for dueJob, unless Redis still has the one of an earlier dispatch.
func (q taskQueue) enqueueJob(ctx context.Context, dueJob job.Job) error {
	task := asynq.NewTask(string(dueJob.Kind), []byte(dueJob.ID.String()))
	_, err := q.client.EnqueueContext(ctx, task,
		asynq.TaskID(dueJob.ID.String()), asynq.MaxRetry(maxRetryCount), asynq.Timeout(jobTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

func newTaskHandler(runner job.Runner) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		dueJob := job.Job{Kind: job.Kind(task.Type())}
		if err := dueJob.ID.UnmarshalText(task.Payload()); err != nil {
			return fmt.Errorf("decode job id: %w", err)
		}
		return runner.RunJob(ctx, dueJob)
	}
}

// computeRetryDelay doubles from one second up to maxRetryDelay.
func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	delaySeconds := min(math.Exp2(float64(retryCount)), maxRetryDelay.Seconds())
	return time.Duration(delaySeconds) * time.Second
}
