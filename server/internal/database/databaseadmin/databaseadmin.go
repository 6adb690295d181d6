// Package databaseadmin creates and drops databases for development, tests and benchmarks.
package databaseadmin

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL          = "postgres:///zonebell_dev"
	maintenanceDatabase = "postgres"

	sqlStateUnknownDatabase   = "3D000"
	sqlStateDuplicateDatabase = "42P04"
	sqlStateUniqueViolation   = "23505"
)

// GetDevelopmentURL returns DATABASE_URL, or the development database on the local socket.
func GetDevelopmentURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfAbsent creates the database that databaseURL names, unless it exists.
func CreateIfAbsent(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if !hasSQLState(err, sqlStateUnknownDatabase) {
		return err
	}
	err = createDatabase(ctx, databaseURL)
	if hasSQLState(err, sqlStateDuplicateDatabase) || hasSQLState(err, sqlStateUniqueViolation) {
		return nil // Another process created it in the meantime.
	}
	return err
}

// CreateTemporary creates an empty, uniquely named database beside the development database and
// returns its URL.
func CreateTemporary(ctx context.Context) (string, error) {
	databaseURL, err := replaceName(GetDevelopmentURL(), "zonebell_tmp_"+strings.ToLower(rand.Text()))
	if err != nil {
		return "", err
	}
	return databaseURL, createDatabase(ctx, databaseURL)
}

// Drop terminates the connections to the database that databaseURL names and drops it.
func Drop(ctx context.Context, databaseURL string) error {
	if err := executeStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database: %w", err)
	}
	return nil
}

func createDatabase(ctx context.Context, databaseURL string) error {
	if err := executeStatement(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return fmt.Errorf("create database: %w", err)
	}
	return nil
}

// executeStatement runs statementFormat in the maintenance database, with the quoted database name
// of databaseURL as its argument.
func executeStatement(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func replaceName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme == "" || parsed.Query().Has("dbname") {
		return "", errors.New("DATABASE_URL must have the form postgres://[user@host]/database")
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

func hasSQLState(err error, sqlState string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == sqlState
}
