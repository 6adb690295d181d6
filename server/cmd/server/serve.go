package main

import (
	"context"
	"log/slog"
	"os"

	"zonebell/server/internal/config"
	"zonebell/server/internal/database"
	"zonebell/server/internal/httpapi"
)

func serveAPI(ctx context.Context, environment map[string]string) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.CheckMigrations(ctx, db); err != nil {
		return err
	}

	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	return httpapi.Run(ctx, httpapi.Options{
		Config: settings,
		DB:     db,
		Logger: logger,
		OnListening: func(addresses httpapi.Addresses) {
			logger.Info("listening", "address", addresses.API, "metrics_address", addresses.Metrics)
		},
	})
}
