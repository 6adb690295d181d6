package backup_test

import (
	"encoding/json"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/backup"
)

const cleanExport = `{
"format": "reminders-export",
"version": 1,
"reminders": [{"title": "Call"}, {"deleted": false}, {"deleted": true}],
"occurrences": [{}, {}, {}, {"deleted": true}],
"places": [{}]
}`

func editExport(oldText, newText string) string {
	return strings.Replace(cleanExport, oldText, newText, 1)
}

var validExports = map[string]string{
	"clean file":           cleanExport,
	"byte order mark":      "\uFEFF" + cleanExport,
	"CRLF line ends":       strings.ReplaceAll(cleanExport+"\n", "\n", "\r\n"),
	"unknown member":       editExport(`"version"`, `"other": {"reminders": [{}]}, "version"`),
	"nested deleted field": editExport(`"Call"`, `{"deleted": true}`),
	"unpaired surrogate":   editExport("Call", `\ud83d`),
	"repeated array":       editExport(`"version"`, `"places": [{}, {}], "version"`),
	"format after records": `{"places":[{}],"occurrences":[{},{},{}],"reminders":[{},{}],"version":1,"format":"reminders-export"}`,
}

func TestCountRecordsCountsLiveRecords(t *testing.T) {
	for name, export := range validExports {
		t.Run(name, func(t *testing.T) {
			counts, err := backup.CountRecords(strings.NewReader(export))

			require.NoError(t, err)
			assert.Equal(t, backup.RecordCounts{ReminderCount: 2, OccurrenceCount: 3, PlaceCount: 1}, counts)
		})
	}
}

func TestCountRecordsRejectsInvalidExport(t *testing.T) {
	tests := []struct{ name, export, expectedMessage string }{
		{"empty file", "", "EOF"},
		{"plain text", "Shopping list", "invalid character"},
		{"top-level array", "[]", "found [ before offset 1, expected {"},
		{"other format", editExport("reminders-export", "contacts"), `format is not "reminders-export"`},
		{"later version", editExport(`"version": 1`, `"version": 2`), "version is 2, expected 1"},
		{"missing array", editExport(`"places"`, `"other"`), "places is missing"},
		{"null array", editExport(`"places": [{}]`, `"places": null`), "found null"},
		{"null record", editExport(`"places": [{}]`, `"places": [null]`), "places contains null"},
		{"number as record", editExport(`"places": [{}]`, `"places": [1]`), "/places/0"},
		{"second value", cleanExport + "{}", "unexpected data"},
		{"text after long padding", cleanExport + strings.Repeat(" ", 3<<20) + "x", "unexpected data"},
		{"oversized value", editExport("Call", strings.Repeat("x", 3<<20)), "a value has more than 1048576 bytes"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := backup.CountRecords(strings.NewReader(test.export))

			assert.ErrorIs(t, err, backup.ErrInvalidExport)
			assert.ErrorContains(t, err, test.expectedMessage)
		})
	}
}

func TestCountRecordsRejectsEveryTruncation(t *testing.T) {
	for byteCount := range len(cleanExport) {
		_, err := backup.CountRecords(strings.NewReader(cleanExport[:byteCount]))

		assert.ErrorIs(t, err, backup.ErrInvalidExport, "byteCount %d", byteCount)
	}
}

func TestCountRecordsAllocatesSmallFractionOfFileSize(t *testing.T) {
	record := `{"notes": "` + strings.Repeat("x", 2000) + `"}, `
	export := editExport(`"reminders": [`, `"reminders": [`+strings.Repeat(record, 5000))
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	_, err := backup.CountRecords(strings.NewReader(export))
	runtime.ReadMemStats(&after)

	require.NoError(t, err)
	assert.Less(t, int(after.TotalAlloc-before.TotalAlloc), len(export)/10)
}

func FuzzCountRecordsAcceptsOnlyJSON(f *testing.F) {
	for _, export := range validExports {
		f.Add(export)
	}
	f.Fuzz(func(t *testing.T, export string) {
		if _, err := backup.CountRecords(strings.NewReader(export)); err != nil {
			assert.ErrorIs(t, err, backup.ErrInvalidExport)
			return
		}
		assert.True(t, json.Valid([]byte(strings.TrimPrefix(export, "\uFEFF"))))
	})
}
