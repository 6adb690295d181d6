package httpapi_test

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
)

func TestPushedRecordsReachLinkedDeviceUnchanged(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.linkDevice(syncKey), server.linkDevice(syncKey)
	batch := apitest.Batch{
		Reminders: []apitest.Record{
			apitest.NewReminder().With("title", strings.Repeat("会", 120)),
			apitest.NewReminder().With("title", strings.Repeat("🔔", 120)),
			apitest.NewReminder().With("notes", `'); -- "a" \ {b} $1 ? @name <i>`),
		},
		Occurrences: []apitest.Record{apitest.NewOccurrence().With("updatedAt", "1970-01-01T00:00:00.000Z")},
		Places: []apitest.Record{
			apitest.NewPlace(),
			apitest.NewPlace().With("lat", nil).With("lon", nil).With("tz", nil),
			apitest.NewPlace().Without("tz").Without("updatedAt").Without("deleted"),
		},
	}

	rejections := phone.push(batch)

	assert.Empty(t, rejections)
	assert.Equal(t, batch, tablet.pull("").Batch)
}

func TestPushReplacesRecordWithLaterVersion(t *testing.T) {
	device := startServer(t).newDevice()
	reminder := apitest.NewReminder()
	device.pushReminders(reminder)
	later := reminder.WithVersion(1).With("title", "Later")

	device.pushReminders(later)

	assert.Equal(t, []apitest.Record{later}, device.pull("").Reminders)
}

func TestPushIgnoresVersionThatIsNotLater(t *testing.T) {
	device := startServer(t).newDevice()
	stored := apitest.NewReminder().With("updatedAt", "2027-01-10T12:00:00.500Z")
	device.pushReminders(stored)
	expectedPage := device.pull("")

	for _, updatedAt := range []string{
		"2027-01-10T12:00:00.499Z",
		"2027-01-10T12:00:00.500Z",
		"2027-01-10T12:00:00.500999Z",
		"2027-01-10T21:00:00.500+09:00",
	} {
		rejections := device.pushReminders(stored.With("title", "Stale").With("updatedAt", updatedAt))

		assert.Empty(t, rejections, updatedAt)
		assert.Equal(t, expectedPage, device.pull(""), updatedAt)
	}
}

func TestPushAcceptsEarliestAndLatestInstant(t *testing.T) {
	device := startServer(t).newDevice()
	reminders := []apitest.Record{
		apitest.NewReminder().With("updatedAt", "0000-01-01T00:00:00.000Z"),
		apitest.NewReminder().With("updatedAt", "9999-12-31T23:59:59.999Z"),
	}

	device.pushReminders(reminders...)

	assert.Equal(t, reminders, device.pull("").Reminders)
}

func TestTombstoneSurvivesPushOfOlderVersion(t *testing.T) {
	device := startServer(t).newDevice()
	reminder := apitest.NewReminder()
	tombstone := reminder.WithVersion(2).With("deleted", true)
	device.pushReminders(tombstone)

	device.pushReminders(reminder.WithVersion(1))

	assert.Equal(t, []apitest.Record{tombstone.With("title", "").With("notes", "")}, device.pull("").Reminders)
}

func TestInvalidRecordDoesNotBlockOthers(t *testing.T) {
	device := startServer(t).newDevice()
	invalid, valid := apitest.NewReminder().With("title", "a\x00b"), apitest.NewReminder()

	rejections := device.pushReminders(invalid, valid)

	assert.Equal(t, []api.RejectedRecord{
		{ID: invalid["id"].(string), Code: "invalid_record", Message: "title: must not contain NUL"},
	}, rejections)
	assert.Equal(t, []apitest.Record{valid}, device.pull("").Reminders)
}

func TestPushStoresLoneSurrogateAsReplacementCharacter(t *testing.T) {
	device := startServer(t).newDevice()
	reminder := apitest.NewReminder()

	device.pushReminders(reminder.With("title", json.RawMessage(`"Call \ud83d"`)))

	assert.Equal(t, []apitest.Record{reminder.With("title", "Call \uFFFD")}, device.pull("").Reminders)
}

func TestEmptyPushReturnsEmptyRejectionArray(t *testing.T) {
	device := startServer(t).newDevice()

	response := device.send(http.MethodPost, "/sync/push", apitest.Batch{})

	assert.JSONEq(t, `{"rejectedRecords":[]}`, string(response.Body))
}

func TestKindsMayShareID(t *testing.T) {
	device := startServer(t).newDevice()
	reminder := apitest.NewReminder()
	batch := apitest.Batch{
		Reminders:   []apitest.Record{reminder},
		Occurrences: []apitest.Record{apitest.NewOccurrence().With("id", reminder["id"])},
		Places:      []apitest.Record{apitest.NewPlace().With("id", reminder["id"])},
	}

	device.push(batch)

	assert.Equal(t, batch, device.pull("").Batch)
}

func TestPushDoesNotChangeSameIDInAnotherAccount(t *testing.T) {
	server := startServer(t)
	device, otherDevice := server.newDevice(), server.newDevice()
	reminder := apitest.NewReminder()
	otherReminder := reminder.WithVersion(1).With("title", "Other")
	device.pushReminders(reminder)

	otherDevice.pushReminders(otherReminder)

	assert.Equal(t, []apitest.Record{reminder}, device.pull("").Reminders)
	assert.Equal(t, []apitest.Record{otherReminder}, otherDevice.pull("").Reminders)
}

func TestPushRejectsMalformedEnvelope(t *testing.T) {
	device := startServer(t).newDevice()

	for _, body := range []string{``, `{`, `[]`, `{}{}`, `reminders=1`, `{"reminders":{}}`, `{"labels":[]}`} {
		response := device.send(http.MethodPost, "/sync/push", strings.NewReader(body))

		assertErrorResponse(t, response, http.StatusBadRequest, "invalid_request")
	}
}

func TestPushAccepts500RecordsOfMaximumSize(t *testing.T) {
	device := startServer(t).newDevice()
	// A control character takes six bytes in JSON.
	reminders := apitest.BuildRecords(500, func() apitest.Record {
		return apitest.NewReminder().With("title", strings.Repeat("\x01", 120)).With("notes", strings.Repeat("\x01", 2000))
	})

	assert.Empty(t, device.pushReminders(reminders...))
}

func TestPushOf501RecordsStoresNothing(t *testing.T) {
	server := startServer(t)

	response := server.newDevice().send(http.MethodPost, "/sync/push", apitest.Batch{
		Reminders:   apitest.BuildRecords(1, apitest.NewReminder),
		Occurrences: apitest.BuildRecords(499, apitest.NewOccurrence),
		Places:      apitest.BuildRecords(1, apitest.NewPlace),
	})

	assertErrorResponse(t, response, http.StatusRequestEntityTooLarge, "payload_too_large")
	assert.Zero(t, server.countRows("records"))
}

func TestPushStopsDecodingAtFirstRecordOverLimit(t *testing.T) {
	device := startServer(t).newDevice()
	body := `{"places":[` + strings.Repeat("0,", 501) + `malformed`

	response := device.send(http.MethodPost, "/sync/push", strings.NewReader(body))

	assertErrorResponse(t, response, http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestPushRejectsBodyOver8MB(t *testing.T) {
	device := startServer(t).newDevice()
	body := `{"reminders":[` + strings.Repeat(" ", 8<<20) + `]}`
	bodyWithLength := strings.NewReader(body)
	chunkedBody := io.MultiReader(strings.NewReader(body))

	for _, reader := range []io.Reader{bodyWithLength, chunkedBody} {
		request, err := device.NewRequest(http.MethodPost, "/sync/push", reader)
		require.NoError(t, err)
		// Without this, the client's write can fail before it reads the early response.
		request.Header.Set("Expect", "100-continue")

		response, err := device.Do(request)

		require.NoError(t, err)
		assertErrorResponse(t, response, http.StatusRequestEntityTooLarge, "payload_too_large")
	}
}
