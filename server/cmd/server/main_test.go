package main

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/database"
	"zonebell/server/internal/database/databasetest"
	"zonebell/server/internal/place"
)

func TestProductionBinaryImportsNoDevelopmentPackage(t *testing.T) {
	output, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "zonebell/server/internal/httpapi")
	assert.NotRegexp(t, `(?m)^zonebell/server/(dev|bench|.*test$|.*databaseadmin$)`, string(output))
}

func TestInvalidArgumentsAreUsageError(t *testing.T) {
	for _, arguments := range [][]string{{}, {"start"}, {"serve", "now"}, {"import-places"}} {
		assert.ErrorIs(t, runCommand(t.Context(), arguments, map[string]string{}), errUsage, arguments)
	}
}

func TestServeNamesMissingSettings(t *testing.T) {
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{})

	assert.ErrorContains(t, err, "DATABASE_URL")
	assert.ErrorContains(t, err, "TOKEN_SIGNING_KEY")
}

func TestServeRefusesDatabaseWithPendingMigrations(t *testing.T) {
	environment := env.ToMap(apitest.NewEnvironment(databasetest.CreateEmpty(t)))

	err := runCommand(t.Context(), []string{"serve"}, environment)

	assert.ErrorIs(t, err, database.ErrPendingMigrations)
}

func TestMigrateAppliesEveryMigration(t *testing.T) {
	databaseURL := databasetest.CreateEmpty(t)

	err := runCommand(t.Context(), []string{"migrate"}, map[string]string{"DATABASE_URL": databaseURL})

	require.NoError(t, err)
	assert.NoError(t, database.CheckMigrations(t.Context(), databasetest.Open(t, databaseURL)))
}

func TestImportPlacesMakesPlacesSearchable(t *testing.T) {
	db, databaseURL := databasetest.NewWithURL(t)
	path := filepath.Join(t.TempDir(), "places.txt")
	require.NoError(t, os.WriteFile(path, []byte(apitest.GeoNamesDump), 0o600))

	err := runCommand(t.Context(), []string{"import-places", path}, map[string]string{"DATABASE_URL": databaseURL})

	require.NoError(t, err)
	places, err := place.NewStore(db).Search(t.Context(), place.Query{Text: "valencia"})
	require.NoError(t, err)
	assert.Len(t, places, 2)
}
