package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5/pgconn"

	"zonebell/server/internal/database/databaseadmin"
)

// createDatabase returns the URL of a new temporary database, or of the development database, which
// it creates if it is absent.
func createDatabase(ctx context.Context, isTemporary bool) (string, error) {
	if isTemporary {
		databaseURL, err := databaseadmin.CreateTemporary(ctx)
		return databaseURL, explainConnectError(err)
	}
	databaseURL := databaseadmin.GetDevelopmentURL()
	return databaseURL, explainConnectError(databaseadmin.CreateIfAbsent(ctx, databaseURL))
}

// explainConnectError replaces the driver's list of failed attempts with one line of advice.
func explainConnectError(err error) error {
	connectError, ok := errors.AsType[*pgconn.ConnectError](err)
	if !ok {
		return err
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL refused the connection (%s); set DATABASE_URL to a role that may create databases",
			postgresError.Message)
	}
	return fmt.Errorf("PostgreSQL is not reachable at %s:%d; start it, or set DATABASE_URL",
		connectError.Config.Host, connectError.Config.Port)
}

func dropDatabase(databaseURL string, logger *slog.Logger) {
	if err := databaseadmin.Drop(context.Background(), databaseURL); err != nil {
		logger.Error("the temporary database remains", "error", err)
	}
}
