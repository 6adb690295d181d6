// Command server is the production entry point of the Zonebell API.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const usage = `Usage: server COMMAND

Commands:
  serve               Serve the API
  worker              Deliver feedback mail and delete backup files
  migrate             Apply the pending database migrations
  import-places FILE  Load a GeoNames dump for place search

Settings are environment variables; see docs/deployment.md.
`

var errUsage = errors.New("invalid arguments")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // A second signal ends the process at once.

	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	if errors.Is(err, errUsage) {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string) error {
	if len(arguments) == 0 {
		return errUsage
	}
	switch command, operands := arguments[0], arguments[1:]; {
	case command == "serve" && len(operands) == 0:
		return serveAPI(ctx, environment)
	case command == "worker" && len(operands) == 0:
		return runWorker(ctx, environment)
	case command == "migrate" && len(operands) == 0:
		return migrateDatabase(ctx, environment)
	case command == "import-places" && len(operands) == 1:
		return importPlaces(ctx, environment, operands[0])
	case command == "help" || command == "-h" || command == "--help":
		fmt.Print(usage)
		return nil
	default:
		return errUsage
	}
}

func newLogger(level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: level}))
}
