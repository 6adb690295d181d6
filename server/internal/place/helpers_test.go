package place

import (
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"zonebell/server/internal/database/databasetest"
)

// columnValues maps the column indexes of a GeoNames line to their text.
type columnValues map[int]string

// buildLine returns the GeoNames line of Paris, Texas, with the columns of overrides replaced.
func buildLine(overrides columnValues) string {
	columns := [columnCount]string{
		columnID:           "4717560",
		columnName:         "Paris",
		columnLatitude:     "33.66094",
		columnLongitude:    "-95.55551",
		columnFeatureClass: "P",
		columnFeatureCode:  "PPLA2",
		columnCountryCode:  "US",
		columnRegionCode:   "TX",
		columnPopulation:   "24782",
		columnTimeZone:     "America/Chicago",
	}
	for index, value := range overrides {
		columns[index] = value
	}
	return strings.Join(columns[:], "\t") + "\n"
}

// buildTownLines returns count lines with the names "Town 1", "Town 2" and so on.
func buildTownLines(count int) string {
	var lines strings.Builder
	for index := range count {
		id := strconv.Itoa(index + 1)
		lines.WriteString(buildLine(columnValues{columnID: id, columnName: "Town " + id}))
	}
	return lines.String()
}

func readFixture(t testing.TB) string {
	t.Helper()
	content, err := os.ReadFile("testdata/places.txt")
	require.NoError(t, err)
	return string(content)
}

func newEmptyStore(t *testing.T) *Store {
	t.Helper()
	return NewStore(databasetest.New(t))
}

func newStoreWithDump(t *testing.T, dump string) *Store {
	t.Helper()
	store := newEmptyStore(t)
	importDump(t, store, dump)
	return store
}

func importDump(t *testing.T, store *Store, dump string) ImportSummary {
	t.Helper()
	summary, err := store.Import(t.Context(), strings.NewReader(dump), nil)
	require.NoError(t, err)
	return summary
}

func searchPlaces(t *testing.T, store *Store, query Query) []Place {
	t.Helper()
	places, err := store.Search(t.Context(), query)
	require.NoError(t, err)
	return places
}

// searchLabels returns each result of query as "name: address".
func searchLabels(t *testing.T, store *Store, query Query) []string {
	t.Helper()
	var labels []string
	for _, place := range searchPlaces(t, store, query) {
		labels = append(labels, place.Name+": "+place.Address)
	}
	return labels
}

func searchFirstLabel(t *testing.T, store *Store, query Query) string {
	t.Helper()
	labels := searchLabels(t, store, query)
	require.NotEmpty(t, labels)
	return labels[0]
}
