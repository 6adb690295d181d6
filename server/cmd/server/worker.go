package main

import (
	"context"

	"zonebell/server/internal/backup"
	"zonebell/server/internal/config"
	"zonebell/server/internal/database"
	"zonebell/server/internal/feedback"
	"zonebell/server/internal/job"
	"zonebell/server/internal/worker"
)

func runWorker(ctx context.Context, environment map[string]string) error {
	settings, err := config.LoadWorker(environment)
	if err != nil {
		return err
	}
	handlers, err := newJobHandlers(settings.Services)
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx, environment)
	if err != nil {
		return err
	}
	defer database.Close(db)

	return worker.Run(ctx, worker.Options{
		RedisURL: settings.RedisURL,
		Runner:   job.Runner{DB: db, Handlers: handlers},
		Logger:   newLogger(settings.LogLevel),
	})
}

// newJobHandlers returns the handlers of the configured features.
func newJobHandlers(services config.Services) (map[job.Kind]job.Handler, error) {
	handlers := map[job.Kind]job.Handler{}
	if services.S3.IsConfigured() {
		handlers[backup.DeletionJobKind] = backup.NewDeletionHandler(backup.NewS3Store(services.S3))
	}
	if services.Mail.IsConfigured() {
		mailer, err := feedback.NewSMTPMailer(services.Mail)
		if err != nil {
			return nil, err
		}
		handlers[feedback.DeliveryJobKind] = feedback.NewDeliveryHandler(mailer)
	}
	return handlers, nil
}
