package main

import (
	"context"
	"fmt"
	"os"

	"gorm.io/gorm"

	"zonebell/server/internal/config"
	"zonebell/server/internal/database"
	"zonebell/server/internal/place"
)

func migrateDatabase(ctx context.Context, environment map[string]string) error {
	db, err := openDatabase(ctx, environment)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	fmt.Println("The database schema is up to date.")
	return nil
}

func importPlaces(ctx context.Context, environment map[string]string, path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	db, err := openMigratedDatabase(ctx, environment)
	if err != nil {
		return err
	}
	defer database.Close(db)

	summary, err := place.NewStore(db).Import(ctx, file, func(progress place.ImportSummary) {
		fmt.Fprintf(os.Stderr, "Read %d places...\n", progress.ImportedCount)
	})
	if err != nil {
		return err
	}
	fmt.Printf("Imported %d places, ignored %d rows of other feature types, skipped %d invalid rows.\n",
		summary.ImportedCount, summary.IgnoredCount, summary.SkippedCount)
	if summary.SkippedCount > 0 {
		fmt.Println("First skipped row:", summary.FirstSkipReason)
	}
	return nil
}

func openDatabase(ctx context.Context, environment map[string]string) (*gorm.DB, error) {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings.DatabaseURL)
}

func openMigratedDatabase(ctx context.Context, environment map[string]string) (*gorm.DB, error) {
	db, err := openDatabase(ctx, environment)
	if err != nil {
		return nil, err
	}
	if err := database.CheckMigrations(ctx, db); err != nil {
		database.Close(db)
		return nil, err
	}
	return db, nil
}
