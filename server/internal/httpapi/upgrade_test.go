package httpapi_test

import (
	_ "embed"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/database"
	"zonebell/server/internal/database/databasetest"
)

var (
	//go:embed testdata/schema_version_1.sql
	version1Dump string
	//go:embed testdata/schema_version_1_records.json
	version1Records []byte
)

func TestDatabaseOfFirstSchemaVersionServesItsRecordsAfterMigration(t *testing.T) {
	t.Parallel()
	var expected apitest.Batch
	require.NoError(t, json.Unmarshal(version1Records, &expected))
	databaseURL := databasetest.CreateEmpty(t)
	db := databasetest.Open(t, databaseURL)
	require.NoError(t, db.Exec(version1Dump).Error)

	require.NoError(t, database.Migrate(t.Context(), db))

	device := startInstance(t, db, databaseURL).linkDevice(syncKey)
	assert.Equal(t, expected, device.pull("").Batch)
}
