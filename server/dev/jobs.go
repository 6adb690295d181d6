package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"time"

	"gorm.io/gorm"

	"zonebell/server/internal/backup"
	"zonebell/server/internal/feedback"
	"zonebell/server/internal/job"
)

const jobRetryDelay = 10 * time.Second

// loggingMailer is a feedback.Mailer that prints each mail on standard error.
type loggingMailer struct{}

func (loggingMailer) SendMail(_ context.Context, mail feedback.Mail) error {
	_, err := fmt.Fprintf(os.Stderr, "Feedback mail: %q\n", mail.Body)
	return err
}

// runJobsInline runs the jobs of the outbox in this process, without Redis, until ctx ends.
func runJobsInline(ctx context.Context, db *gorm.DB, objects backup.ObjectStore, logger *slog.Logger) {
	runner := job.Runner{DB: db, Handlers: map[job.Kind]job.Handler{
		backup.DeletionJobKind:   backup.NewDeletionHandler(objects),
		feedback.DeliveryJobKind: feedback.NewDeliveryHandler(loggingMailer{}),
	}}
	job.Relay{DB: db, Enqueue: runner.RunJob, RedispatchDelay: jobRetryDelay}.Run(ctx, logger)
}
