package httpapi

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
	"zonebell/server/internal/recordsync"
)

// FuzzDecodePush checks that any body ends in a client error, or in explained rejections and
// canonical records.
func FuzzDecodePush(f *testing.F) {
	document, err := api.LoadDocument()
	require.NoError(f, err)
	decoder := recordsync.NewDecoder(document)
	router := echo.New()
	addPushSeeds(f)

	f.Fuzz(func(t *testing.T, body []byte) {
		c := router.NewContext(httptest.NewRequest(http.MethodPost, "/sync/push", bytes.NewReader(body)), httptest.NewRecorder())
		var request api.PushRequest
		if err := (strictJSONBinder{}).Bind(c, &request); err != nil {
			status, _ := describeError(err)
			require.Contains(t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge}, status)
			return
		}

		records, rejections, err := decoder.Decode(request)
		if err != nil {
			require.ErrorIs(t, err, recordsync.ErrTooManyRecords)
		}
		for _, rejection := range rejections {
			require.NotEmpty(t, rejection.Message)
		}
		for _, record := range records {
			requireCanonicalRecord(t, decoder, record)
		}
	})
}

func addPushSeeds(f *testing.F) {
	reminder := apitest.NewReminder()
	for _, batch := range []apitest.Batch{
		{Reminders: []apitest.Record{reminder}},
		{Reminders: []apitest.Record{reminder, reminder.WithVersion(1).With("deleted", true)}},
		{Reminders: []apitest.Record{reminder.With("title", json.RawMessage(`"東京 🔔 \ud83d"`))}},
		{Reminders: []apitest.Record{reminder.With("notes", "\x00")}},
		{Occurrences: []apitest.Record{apitest.NewOccurrence().With("dueUtc", "9999-12-31T23:00:00.1234+09:00")}},
		{Places: []apitest.Record{apitest.NewPlace()}},
	} {
		body, err := json.Marshal(batch)
		require.NoError(f, err)
		f.Add(body)
	}
	f.Add([]byte(`{"places":[null,[],{"id":1,"id":2},{"lat":1e999,"deleted":true}]}`))
	f.Add([]byte(`{"reminders":[{`))
	f.Add([]byte(`{"places":[` + strings.Repeat("0,", recordsync.MaxPushRecordCount) + `0]}`))
}

// requireCanonicalRecord checks that a pull can return record and that pushing it back changes nothing.
func requireCanonicalRecord(t *testing.T, decoder *recordsync.Decoder, record recordsync.Record) {
	require.True(t, jsontext.Value(record.Payload).IsValid())

	payloads := map[recordsync.Kind][]json.RawMessage{record.Kind: {record.Payload}}
	decodedAgain, _, err := decoder.Decode(api.PushRequest{
		Reminders:   payloads[recordsync.KindReminder],
		Occurrences: payloads[recordsync.KindOccurrence],
		Places:      payloads[recordsync.KindPlace],
	})
	require.NoError(t, err)
	require.Equal(t, []recordsync.Record{record}, decodedAgain)
}
