package recordsync_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
	"zonebell/server/internal/recordsync"
)

func newDecoder(t testing.TB) *recordsync.Decoder {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	return recordsync.NewDecoder(document)
}

func encodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func buildRequest(t testing.TB, batch apitest.Batch) api.PushRequest {
	t.Helper()
	var request api.PushRequest
	require.NoError(t, json.Unmarshal(encodeJSON(t, batch), &request))
	return request
}

func wrapReminders(records ...apitest.Record) apitest.Batch {
	return apitest.Batch{Reminders: records}
}

func wrapOccurrences(records ...apitest.Record) apitest.Batch {
	return apitest.Batch{Occurrences: records}
}

func wrapPlaces(records ...apitest.Record) apitest.Batch {
	return apitest.Batch{Places: records}
}

// decodePayload returns the payload of the only record that batch yields.
func decodePayload(t *testing.T, decoder *recordsync.Decoder, batch apitest.Batch) apitest.Record {
	t.Helper()
	records, rejections, err := decoder.Decode(buildRequest(t, batch))
	require.NoError(t, err)
	require.Empty(t, rejections)
	require.Len(t, records, 1)
	var payload apitest.Record
	require.NoError(t, json.Unmarshal(records[0].Payload, &payload))
	return payload
}

func TestDecodeKeepsValidReminderUnchanged(t *testing.T) {
	decoder := newDecoder(t)
	reminder := apitest.NewReminder()
	tests := map[string]apitest.Record{
		"every field":                    reminder,
		"without optional fields":        reminder.Without("floating").Without("nextWallDate").Without("skipCount"),
		"finished one-off":               reminder.With("recurrence", nil).With("nextDueUtc", nil).With("nextWallDate", nil),
		"title of 120 CJK characters":    reminder.With("title", strings.Repeat("会", 120)),
		"title of 120 emoji":             reminder.With("title", strings.Repeat("🔔", 120)),
		"notes of 2000 characters":       reminder.With("notes", strings.Repeat("é", 2000)),
		"markup, quotes and backslashes": reminder.With("notes", `<b>"a"</b> & 'b' \u0000 $1 ? @name`),
		"updatedAt at the Unix epoch":    reminder.With("updatedAt", "1970-01-01T00:00:00.000Z"),
		"zone that does not exist":       reminder.With("tz", "Mars/Olympus_Mons"),
		"zone with three segments":       reminder.With("tz", "America/Argentina/Buenos_Aires"),
		"zone that is an offset":         reminder.With("tz", "GMT+05:30"),
	}
	for name, record := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, record, decodePayload(t, decoder, wrapReminders(record)))
		})
	}
}

func TestDecodeNormalizesValue(t *testing.T) {
	decoder := newDecoder(t)
	tests := []struct {
		name, field     string
		value, expected any
	}{
		{"upper-case id", "id", "AAAAAAAA-BBBB-4CCC-8DDD-EEEEEEEEEEEE", "aaaaaaaa-bbbb-4ccc-8ddd-eeeeeeeeeeee"},
		{"upper-case reference", "placeId", "AAAAAAAA-BBBB-4CCC-8DDD-EEEEEEEEEEEE", "aaaaaaaa-bbbb-4ccc-8ddd-eeeeeeeeeeee"},
		{"instant with an offset", "nextDueUtc", "2027-01-11T09:00:00+09:00", "2027-01-11T00:00:00.000Z"},
		{"instant with microseconds", "updatedAt", "2027-01-11T00:00:00.123999Z", "2027-01-11T00:00:00.123Z"},
		{"instant with a decimal comma", "updatedAt", "2027-01-11T00:00:00,123Z", "2027-01-11T00:00:00.123Z"},
		{"lone surrogate", "title", json.RawMessage(`"a\ud83d"`), "a\uFFFD"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			payload := decodePayload(t, decoder, wrapReminders(apitest.NewReminder().With(test.field, test.value)))

			assert.Equal(t, test.expected, payload[test.field])
		})
	}
}

func TestPayloadSizeDoesNotDependOnEncoding(t *testing.T) {
	decoder := newDecoder(t)
	minimal := string(encodeJSON(t, apitest.NewPlace().With("lat", 1).With("name", "a")))
	for name, padded := range map[string]string{
		"whitespace":     strings.ReplaceAll(minimal, `":`, "\" : \n"),
		"trailing zeros": strings.Replace(minimal, `"lat":1`, `"lat":1.000000`, 1),
		"escape":         strings.Replace(minimal, `"name":"a"`, `"name":"\u0061"`, 1),
	} {
		t.Run(name, func(t *testing.T) {
			records, _, err := decoder.Decode(api.PushRequest{Places: []json.RawMessage{json.RawMessage(padded)}})

			require.NoError(t, err)
			require.Len(t, records, 1)
			assert.Equal(t, minimal, string(records[0].Payload))
		})
	}
}

func TestDecodeEmptiesTombstoneText(t *testing.T) {
	decoder := newDecoder(t)
	reminder := apitest.NewReminder().With("deleted", true)
	emptyReminder := reminder.With("title", "").With("notes", "")
	occurrence := apitest.NewOccurrence().With("deleted", true)
	place := apitest.NewPlace().With("deleted", true)
	tests := []struct {
		name     string
		batch    apitest.Batch
		expected apitest.Record
	}{
		{"reminder", wrapReminders(reminder), emptyReminder},
		{"reminder with empty text", wrapReminders(emptyReminder), emptyReminder},
		{"reminder with invalid text", wrapReminders(reminder.With("title", "a\x00")), emptyReminder},
		{"occurrence", wrapOccurrences(occurrence), occurrence.With("titleSnapshot", "")},
		{"place", wrapPlaces(place), place.With("name", "").With("address", "")},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, decodePayload(t, decoder, test.batch))
		})
	}
}

func TestDecodeRejectsInvalidRecordAndNamesField(t *testing.T) {
	decoder := newDecoder(t)
	reminder, occurrence, place := apitest.NewReminder(), apitest.NewOccurrence(), apitest.NewPlace()
	tests := []struct {
		name          string
		batch         apitest.Batch
		expectedField string
	}{
		{"missing field", wrapReminders(reminder.Without("updatedAt")), "updatedAt"},
		{"unknown field", wrapReminders(reminder.With("color", "red")), "color"},
		{"field in another letter case", wrapReminders(reminder.With("Title", "a")), "Title"},
		{"wrong type", wrapReminders(reminder.With("paused", "yes")), "paused"},
		{"array for a boolean", wrapReminders(reminder.With("deleted", []any{})), "deleted"},
		{"null array", wrapReminders(reminder.With("earlyOffsetsMin", nil)), "earlyOffsetsMin"},
		{"malformed id", wrapReminders(reminder.With("id", "1234")), "id"},
		{"unhyphenated id", wrapReminders(reminder.With("id", strings.Repeat("a", 32))), "id"},
		{"empty title", wrapReminders(reminder.With("title", "")), "title"},
		{"blank title", wrapReminders(reminder.With("title", " \n")), "title"},
		{"NUL in title", wrapReminders(reminder.With("title", "a\x00b")), "title"},
		{"title of 121 characters", wrapReminders(reminder.With("title", strings.Repeat("会", 121))), "title"},
		{"notes of 2001 characters", wrapReminders(reminder.With("notes", strings.Repeat("a", 2001))), "notes"},
		{"zone with a space", wrapReminders(reminder.With("tz", "New York")), "tz"},
		{"zone of 65 characters", wrapReminders(reminder.With("tz", strings.Repeat("a", 65))), "tz"},
		{"30 February", wrapReminders(reminder.With("wallDate", "2027-02-30")), "wallDate"},
		{"hour 24", wrapReminders(reminder.With("wallTime", "24:00")), "wallTime"},
		{"instant without an offset", wrapReminders(reminder.With("updatedAt", "2027-01-10T12:00:00")), "updatedAt"},
		{"instant in UTC year 10000", wrapReminders(reminder.With("updatedAt", "9999-12-31T23:00:00-09:00")), "updatedAt"},
		{"early offset of 4 minutes", wrapReminders(reminder.With("earlyOffsetsMin", []int{4})), "earlyOffsetsMin"},
		{"early offset over a week", wrapReminders(reminder.With("earlyOffsetsMin", []int{10081})), "earlyOffsetsMin"},
		{"duplicate early offset", wrapReminders(reminder.With("earlyOffsetsMin", []int{5, 5})), "earlyOffsetsMin"},
		{"seven early offsets", wrapReminders(reminder.With("earlyOffsetsMin", []int{5, 6, 7, 8, 9, 10, 11})), "earlyOffsetsMin"},
		{"unknown frequency", wrapReminders(reminder.With("recurrence", apitest.Record{"freq": "hourly", "interval": 1})), "recurrence.freq"},
		{"interval of 100", wrapReminders(reminder.With("recurrence", apitest.Record{"freq": "daily", "interval": 100})), "recurrence.interval"},
		{"unknown status", wrapOccurrences(occurrence.With("status", "late")), "status"},
		{"snapshot of 121 characters", wrapOccurrences(occurrence.With("titleSnapshot", strings.Repeat("a", 121))), "titleSnapshot"},
		{"empty name", wrapPlaces(place.With("name", "")), "name"},
		{"name of 201 characters", wrapPlaces(place.With("name", strings.Repeat("a", 201))), "name"},
		{"address of 501 characters", wrapPlaces(place.With("address", strings.Repeat("a", 501))), "address"},
		{"provider id of 201 characters", wrapPlaces(place.With("providerId", strings.Repeat("a", 201))), "providerId"},
		{"latitude over 90", wrapPlaces(place.With("lat", 90.1)), "lat"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			records, rejections, err := decoder.Decode(buildRequest(t, test.batch))

			require.NoError(t, err)
			assert.Empty(t, records)
			require.Len(t, rejections, 1)
			assert.Equal(t, api.RejectedRecordCodeInvalidRecord, rejections[0].Code)
			assert.Contains(t, rejections[0].Message, test.expectedField)
		})
	}
}

func TestDecodeRejectsValueThatIsNotRecord(t *testing.T) {
	decoder := newDecoder(t)
	for _, value := range []string{`null`, `7`, `"text"`, `[]`, `{"id":7}`, `{"lat":1e999}`} {
		t.Run(value, func(t *testing.T) {
			_, rejections, err := decoder.Decode(api.PushRequest{Places: []json.RawMessage{json.RawMessage(value)}})

			require.NoError(t, err)
			require.Len(t, rejections, 1)
			assert.Empty(t, rejections[0].ID)
		})
	}
}

func TestRejectionDoesNotQuoteValue(t *testing.T) {
	decoder := newDecoder(t)
	for _, field := range []string{"title", "tz", "wallDate", "updatedAt", "placeId", "paused"} {
		t.Run(field, func(t *testing.T) {
			reminder := apitest.NewReminder().With(field, strings.Repeat("private ", 20))

			_, rejections, err := decoder.Decode(buildRequest(t, wrapReminders(reminder)))

			require.NoError(t, err)
			require.Len(t, rejections, 1)
			assert.NotContains(t, rejections[0].Message, "private")
		})
	}
}

func TestDecodeKeepsLatestOfDuplicates(t *testing.T) {
	reminder := apitest.NewReminder()
	batch := wrapReminders(reminder.WithVersion(1), reminder.WithVersion(3), reminder.WithVersion(2))

	assert.Equal(t, reminder.WithVersion(3), decodePayload(t, newDecoder(t), batch))
}

func BenchmarkDecode500Occurrences(b *testing.B) {
	decoder := newDecoder(b)
	request := buildRequest(b, wrapOccurrences(apitest.BuildRecords(500, apitest.NewOccurrence)...))
	b.ReportAllocs()
	for b.Loop() {
		if _, _, err := decoder.Decode(request); err != nil {
			b.Fatal(err)
		}
	}
}
