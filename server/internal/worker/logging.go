package worker

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/hibiken/asynq"
)

// logFailures logs each failed attempt, which asynq itself does not.
func logFailures(logger *slog.Logger) asynq.ErrorHandlerFunc {
	return func(ctx context.Context, task *asynq.Task, err error) {
		retryCount, _ := asynq.GetRetryCount(ctx)
		logger.Error("job failed", "kind", task.Type(), "job_id", string(task.Payload()), "retry_count", retryCount, "error", err)
	}
}

// asynqLogger implements asynq.Logger on slog.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l asynqLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l asynqLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l asynqLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }

func (l asynqLogger) Fatal(values ...any) {
	l.Error(values...)
	os.Exit(1)
}
