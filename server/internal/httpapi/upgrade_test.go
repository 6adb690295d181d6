package httpapi_test

import (
	_ "embed"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/backup"
	"zonebell/server/internal/database"
	"zonebell/server/internal/database/databasetest"
)

const (
	fixtureRevokedSyncKey  = "ZYXWVTSRQPNMKJHGFEDCBA9876"
	fixtureAccountID       = "f03b9d1f-423a-4d75-afcf-028efc3f44a2"
	fixtureBackupID        = "ed1a70fe-9b30-40ab-a1b8-caa41940855d"
	fixtureDeletedBackupID = "5867c199-3353-4cdb-b52f-8ea9ca0b4300"
)

var (
	//go:embed testdata/schema_version_3.sql
	fixtureDump string
	//go:embed testdata/schema_version_3_export.json
	fixtureExport string
)

// startServerOnFixture restores and migrates the database of the first release, and its bucket.
func startServerOnFixture(t *testing.T) serverWithServices {
	t.Helper()
	t.Parallel()
	databaseURL := databasetest.CreateEmpty(t)
	// The dump has its own pool, because it clears the search_path of its connection.
	require.NoError(t, databasetest.Open(t, databaseURL).Exec(fixtureDump).Error)
	db := databasetest.Open(t, databaseURL)
	require.NoError(t, database.Migrate(t.Context(), db))

	server := startInstanceWithServices(t, db, databaseURL)
	for _, backupID := range []string{fixtureBackupID, fixtureDeletedBackupID} {
		key := "backups/" + fixtureAccountID + "/" + backupID + ".json"
		require.NoError(t, backup.NewS3Store(server.s3.Settings).PutObject(t.Context(), key, strings.NewReader(fixtureExport)))
	}
	return server
}

func TestUpgradeKeepsRecords(t *testing.T) {
	var expected apitest.Batch
	require.NoError(t, json.Unmarshal([]byte(fixtureExport), &expected))

	page := startServerOnFixture(t).linkDevice(syncKey).pull("")

	assert.Equal(t, expected, page.Batch)
}

func TestUpgradeKeepsSyncKeyRevoked(t *testing.T) {
	response := startServerOnFixture(t).sendKey("/accounts", fixtureRevokedSyncKey)

	assertErrorResponse(t, response, http.StatusGone, "account_deleted")
}

func TestUpgradeKeepsPlacesSearchable(t *testing.T) {
	assert.Len(t, startServerOnFixture(t).searchPlaces("q=valencia"), 2)
}

func TestUpgradeKeepsBackupDownloadable(t *testing.T) {
	device := startServerOnFixture(t).linkDevice(syncKey)

	backups := device.listBackups()

	require.Len(t, backups, 1)
	assert.Equal(t, fixtureExport, string(device.downloadBackup(backups[0].ID).Body))
}

func TestUpgradeKeepsPendingFeedbackDeliverable(t *testing.T) {
	mail := startServerOnFixture(t).receiveOnlyMail()

	assert.Regexp(t, `(?s)Sample feedback.*user@example\.com.*Version 1\.0\.0`, mail.Body)
}

func TestUpgradeKeepsPendingObjectDeletion(t *testing.T) {
	server := startServerOnFixture(t)

	require.NoError(t, server.runAllJobs())

	require.Len(t, server.s3.ListKeys(), 1)
	assert.Contains(t, server.s3.ListKeys()[0], fixtureBackupID)
}
