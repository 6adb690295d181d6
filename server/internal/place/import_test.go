package place

import (
	"context"
	"errors"
	"io"
	"strings"
	"sync"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"zonebell/server/internal/database/databasetest"
)

func countFeatures(t *testing.T, store *Store) int64 {
	t.Helper()
	var featureCount int64
	require.NoError(t, store.db.Model(&feature{}).Count(&featureCount).Error)
	return featureCount
}

func TestImportCountsImportedIgnoredAndSkippedRows(t *testing.T) {
	stream := buildLine(columnValues{columnID: "1", columnFeatureClass: "H", columnFeatureCode: "STM"})
	dump := "truncated\tline\n" + buildLine(nil) + stream + buildLine(columnValues{columnName: ""})

	assert.Equal(t, ImportSummary{
		ImportedCount:   1,
		IgnoredCount:    1,
		SkippedCount:    2,
		FirstSkipReason: "line 1: invalid row: 2 tab-separated columns, expected 19",
	}, importDump(t, newEmptyStore(t), dump))
}

func TestImportReportsProgressAfterEachBatch(t *testing.T) {
	var importedCounts []int

	_, err := newEmptyStore(t).Import(t.Context(), strings.NewReader(buildTownLines(2001)),
		func(summary ImportSummary) { importedCounts = append(importedCounts, summary.ImportedCount) })

	require.NoError(t, err)
	assert.Equal(t, []int{1000, 2000, 2001}, importedCounts)
}

func TestRepeatedImportKeepsResults(t *testing.T) {
	store := newStoreWithDump(t, readFixture(t))
	expected := searchPlaces(t, store, Query{Text: "tokyo"})

	importDump(t, store, readFixture(t))

	assert.Equal(t, expected, searchPlaces(t, store, Query{Text: "tokyo"}))
}

func TestImportReplacesPlaceWithSameID(t *testing.T) {
	store := newStoreWithDump(t, buildLine(nil))

	importDump(t, store, buildLine(columnValues{columnName: "New Paris"}))

	assert.Equal(t, []string{"New Paris: United States"}, searchLabels(t, store, Query{Text: "paris"}))
}

func TestImportKeepsLastRowOfDuplicateID(t *testing.T) {
	store := newStoreWithDump(t, buildLine(nil)+buildLine(columnValues{columnName: "New Paris"}))

	assert.Equal(t, []string{"New Paris: United States"}, searchLabels(t, store, Query{Text: "paris"}))
}

func TestImportAddsRegionToPlacesOfEarlierImport(t *testing.T) {
	store := newStoreWithDump(t, buildLine(nil))

	importDump(t, store, buildLine(columnValues{
		columnID: "4736286", columnName: "Texas", columnFeatureClass: "A", columnFeatureCode: "ADM1",
	}))

	assert.Equal(t, []string{"Paris: Texas, United States"}, searchLabels(t, store, Query{Text: "paris"}))
}

func TestImportStoresUnusualNames(t *testing.T) {
	store := newEmptyStore(t)

	for description, name := range map[string]string{
		"tsvector syntax":               `"O'Neil" \ a:1`,
		"no letters":                    "???",
		"text that normalization grows": strings.Repeat("㌖", maxNameLength),
	} {
		t.Run(description, func(t *testing.T) {
			summary := importDump(t, store, buildLine(columnValues{columnName: name}))

			assert.Equal(t, ImportSummary{ImportedCount: 1}, summary)
		})
	}
}

func TestImportRejectsFileWithoutPlaces(t *testing.T) {
	store := newEmptyStore(t)

	for name, dump := range map[string]string{
		"empty file":      "",
		"comma-separated": strings.ReplaceAll(buildLine(nil), "\t", ","),
		"zip archive":     "PK\x03\x04\x14\x00\x08\x00",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := store.Import(t.Context(), strings.NewReader(dump), nil)

			assert.ErrorIs(t, err, ErrNoPlaces)
		})
	}
}

func TestCanceledImportStoresNothing(t *testing.T) {
	store := newEmptyStore(t)
	ctx, cancel := context.WithCancel(t.Context())

	_, err := store.Import(ctx, strings.NewReader(buildTownLines(importBatchSize+1)), func(ImportSummary) { cancel() })

	require.Error(t, err)
	assert.Zero(t, countFeatures(t, store))
}

func TestImportStoresNothingAfterReadError(t *testing.T) {
	store := newEmptyStore(t)
	readErr := errors.New("input/output error")
	dump := io.MultiReader(strings.NewReader(buildTownLines(importBatchSize+1)), iotest.ErrReader(readErr))

	_, err := store.Import(t.Context(), dump, nil)

	require.ErrorIs(t, err, readErr)
	assert.Zero(t, countFeatures(t, store))
}

func TestImportReturnsErrorOfLastBatch(t *testing.T) {
	store := newEmptyStore(t)
	require.NoError(t, store.db.Exec("ALTER TABLE features ADD CHECK (false)").Error)

	_, err := store.Import(t.Context(), strings.NewReader(buildLine(nil)), nil)

	assert.ErrorContains(t, err, "store features")
}

func TestSearchThatWaitsForRebuildReadsNewTables(t *testing.T) {
	store := newStoreWithDump(t, buildLine(nil))
	tx := store.db.Begin()
	defer tx.Rollback()
	// This search leaves a prepared statement that refers to the previous table.
	expected := searchPlaces(t, store, Query{Text: "paris"})
	require.NoError(t, tx.Exec("CALL rebuild_places()").Error)
	var places []Place
	var search errgroup.Group
	search.Go(func() (err error) {
		places, err = store.Search(t.Context(), Query{Text: "paris"})
		return err
	})
	databasetest.WaitForBlockedStatement(t, store.db)

	require.NoError(t, tx.Commit().Error)

	require.NoError(t, search.Wait())
	assert.Equal(t, expected, places)
}

func TestConcurrentImportsOfSameRowsSucceed(t *testing.T) {
	store := newEmptyStore(t)
	dump := buildTownLines(importBatchSize)
	errs := make([]error, 2)

	var imports sync.WaitGroup
	for index := range errs {
		imports.Go(func() { _, errs[index] = store.Import(t.Context(), strings.NewReader(dump), nil) })
	}
	imports.Wait()

	assert.NoError(t, errors.Join(errs...))
}
