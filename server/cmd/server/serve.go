package main

import (
	"context"

	"zonebell/server/internal/backup"
	"zonebell/server/internal/config"
	"zonebell/server/internal/database"
	"zonebell/server/internal/httpapi"
)

func serveAPI(ctx context.Context, environment map[string]string) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx, environment)
	if err != nil {
		return err
	}
	defer database.Close(db)

	logger := newLogger(settings.LogLevel)
	return httpapi.Run(ctx, httpapi.Options{
		Config:            settings,
		DB:                db,
		Logger:            logger,
		BackupObjects:     backup.NewS3Store(settings.S3),
		IsFeedbackEnabled: settings.Mail.IsConfigured(),
		OnListening: func(addresses httpapi.Addresses) {
			logger.Info("listening", "address", addresses.API, "metrics_address", addresses.Metrics)
		},
	})
}
