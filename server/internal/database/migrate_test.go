package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zonebell/server/internal/database"
	"zonebell/server/internal/database/databasetest"
)

func TestMigrateIsRepeatable(t *testing.T) {
	db := databasetest.New(t)

	assert.NoError(t, database.Migrate(t.Context(), db))
}

func TestCheckMigrationsAcceptsMigratedDatabase(t *testing.T) {
	db := databasetest.New(t)

	assert.NoError(t, database.CheckMigrations(t.Context(), db))
}

func TestCheckMigrationsRejectsEmptyDatabase(t *testing.T) {
	db := databasetest.Open(t, databasetest.CreateEmpty(t))

	assert.ErrorIs(t, database.CheckMigrations(t.Context(), db), database.ErrPendingMigrations)
}
