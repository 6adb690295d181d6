// Command dev serves the API for development and end-to-end tests. It prepares its own database,
// signs tokens with a fixed key, accepts requests from the browser preview, and needs no S3, SMTP
// or Redis server.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"sync"
	"syscall"

	"github.com/jackc/pgx/v5"
	"github.com/labstack/echo/v5"

	"zonebell/server/internal/database"
	"zonebell/server/internal/httpapi"
)

type flags struct {
	isDatabaseTemporary bool
	areServicesDisabled bool
	placesPath          string
}

func main() {
	var flags flags
	flag.BoolVar(&flags.isDatabaseTemporary, "temporary-database", false, "create a uniquely named database and drop it on exit")
	flag.BoolVar(&flags.areServicesDisabled, "without-services", false, "answer 501 for backups and feedback, like a server without S3 and SMTP")
	flag.StringVar(&flags.placesPath, "places", "", "import this GeoNames `file` once, in the background")
	flag.Parse()

	// A parent process that exits first closes the output pipes, which must not prevent the cleanup.
	signal.Ignore(syscall.SIGPIPE)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer stop()

	if err := runServer(ctx, flags); err != nil && ctx.Err() == nil {
		fmt.Fprintln(os.Stderr, "The API server cannot run:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, flags flags) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))

	settings.DatabaseURL, err = createDatabase(ctx, flags.isDatabaseTemporary)
	if err != nil {
		return err
	}
	connectionConfig, err := pgx.ParseConfig(settings.DatabaseURL)
	if err != nil {
		return err
	}
	objects := newDirectoryStore(connectionConfig.Database)
	if flags.isDatabaseTemporary {
		fmt.Println("Temporary database", connectionConfig.Database)
		defer dropDatabase(settings.DatabaseURL, logger)
		defer os.RemoveAll(objects.directory)
	}
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	var backgroundTasks sync.WaitGroup
	defer backgroundTasks.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	if flags.placesPath != "" {
		backgroundTasks.Go(func() {
			if err := seedPlaces(ctx, db, flags.placesPath); err != nil && ctx.Err() == nil {
				logger.Error("place search has no data", "error", err)
			}
		})
	}

	options := httpapi.Options{
		Config:      settings,
		DB:          db,
		Logger:      logger,
		Middlewares: []echo.MiddlewareFunc{allowLoopbackOrigins()},
		OnListening: func(addresses httpapi.Addresses) {
			fmt.Printf("API listening on http://%s\n", addresses.API)
		},
	}
	if !flags.areServicesDisabled {
		options.BackupObjects = objects
		options.IsFeedbackEnabled = true
		backgroundTasks.Go(func() { runJobsInline(ctx, db, objects, logger) })
	}
	return httpapi.Run(ctx, options)
}
