package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/database/databasetest"
	"zonebell/server/internal/place"
)

func writeSeed(t *testing.T, dump string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "places.txt")
	require.NoError(t, os.WriteFile(path, []byte(dump), 0o600))
	return path
}

func TestSeedingResumesAfterInterruptedSecondImport(t *testing.T) {
	db := databasetest.New(t)
	firstCity, secondCity, _ := strings.Cut(apitest.GeoNamesDump, "\n")
	firstChunk := strings.Repeat(firstCity+"\n", firstImportLineCount)
	require.NoError(t, seedPlaces(t.Context(), db, writeSeed(t, firstChunk)))

	require.NoError(t, seedPlaces(t.Context(), db, writeSeed(t, firstChunk+secondCity)))

	places, err := place.NewStore(db).Search(t.Context(), place.Query{Text: "valencia"})
	require.NoError(t, err)
	assert.Len(t, places, 2)
}
