package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/database"
	"zonebell/server/internal/database/databasetest"
)

func TestMigrateIsRepeatable(t *testing.T) {
	db := databasetest.New(t)

	assert.NoError(t, database.Migrate(t.Context(), db))
}

func TestMigrateRejectsEncodingOtherThanUTF8(t *testing.T) {
	databaseURL := databasetest.CreateEmpty(t)
	config, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	otherDB := databasetest.Open(t, databasetest.CreateEmpty(t))
	require.NoError(t, otherDB.Exec("DROP DATABASE "+config.Database).Error)
	require.NoError(t, otherDB.Exec("CREATE DATABASE "+config.Database+" TEMPLATE template0 ENCODING 'SQL_ASCII' LOCALE 'C'").Error)

	err = database.Migrate(t.Context(), databasetest.Open(t, databaseURL))

	assert.EqualError(t, err, "server_encoding is SQL_ASCII, expected UTF8")
}

func TestCheckMigrationsAcceptsMigratedDatabase(t *testing.T) {
	db := databasetest.New(t)

	assert.NoError(t, database.CheckMigrations(t.Context(), db))
}

func TestCheckMigrationsRejectsEmptyDatabase(t *testing.T) {
	db := databasetest.Open(t, databasetest.CreateEmpty(t))

	assert.ErrorIs(t, database.CheckMigrations(t.Context(), db), database.ErrPendingMigrations)
}
