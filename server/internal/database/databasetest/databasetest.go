// Package databasetest gives each test its own database on the PostgreSQL server of DATABASE_URL.
package databasetest

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zonebell/server/internal/database"
	"zonebell/server/internal/database/databaseadmin"
)

// databaseSemaphore limits the tests of a package that hold a pool at once. With one parallel test
// per core, a large machine would exceed PostgreSQL's default of 100 connections.
var databaseSemaphore = make(chan struct{}, 4)

// New returns a connection pool for a new, migrated database that is dropped when the test ends.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	db, _ := NewWithURL(t)
	return db
}

// NewWithURL is like New and also returns the URL of the database.
func NewWithURL(t testing.TB) (*gorm.DB, string) {
	t.Helper()
	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })
	databaseURL := CreateEmpty(t)
	db := Open(t, databaseURL)
	require.NoError(t, database.Migrate(t.Context(), db))
	return db, databaseURL
}

// CreateEmpty returns the URL of a new database without tables that is dropped when the test ends.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	databaseURL, err := databaseadmin.CreateTemporary(t.Context())
	require.NoError(t, err, "the tests need PostgreSQL on the local socket or at DATABASE_URL")
	t.Cleanup(func() {
		require.NoError(t, databaseadmin.Drop(context.Background(), databaseURL))
	})
	return databaseURL
}

// Open returns a connection pool for databaseURL that is closed when the test ends.
func Open(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db
}

// WaitForBlockedStatement returns when a statement in the database of db waits for a lock.
func WaitForBlockedStatement(t testing.TB, db *gorm.DB) {
	t.Helper()
	require.Eventually(t, func() bool {
		var blockedCount int64
		db.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount)
		return blockedCount > 0
	}, time.Minute, 10*time.Millisecond)
}
