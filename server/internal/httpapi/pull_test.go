package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
)

func (c testClient) pushNewOccurrences(count int) []apitest.Record {
	c.t.Helper()
	occurrences := apitest.BuildRecords(count, apitest.NewOccurrence)
	for chunk := range slices.Chunk(occurrences, 500) {
		require.Empty(c.t, c.push(apitest.Batch{Occurrences: chunk}))
	}
	return occurrences
}

func TestPullOfEmptyAccountReturnsEmptyArrays(t *testing.T) {
	device := startServer(t).newDevice()

	response := device.send(http.MethodGet, "/sync/pull", nil)

	assert.JSONEq(t, `{
		"reminders": [], "occurrences": [], "places": [],
		"nextSince": "1970-01-01T00:00:00.000000Z", "hasMore": false, "syncEpoch": "1"
	}`, string(response.Body))
}

func TestPullReturnsConfiguredSyncEpoch(t *testing.T) {
	device := startServer(t, "SYNC_EPOCH=after-restore").newDevice()

	assert.Equal(t, "after-restore", device.pull("").SyncEpoch)
}

func TestPullWithoutChangesKeepsCursor(t *testing.T) {
	device := startServer(t).newDevice()
	device.pushReminders(apitest.NewReminder())
	cursor := device.pull("").NextSince

	page := device.pull(cursor)

	assert.Empty(t, page.Reminders)
	assert.Equal(t, cursor, page.NextSince)
}

func TestPullOmitsRecordsOfAnotherAccount(t *testing.T) {
	server := startServer(t)
	server.newDevice().pushReminders(apitest.NewReminder())

	assert.Empty(t, server.newDevice().pull("").Reminders)
}

func TestPullReturnsOfflineEditThatIsOlderThanCursor(t *testing.T) {
	device := startServer(t).newDevice()
	device.pushReminders(apitest.NewReminder())
	cursor := device.pull("").NextSince
	offlineEdit := apitest.NewReminder().With("updatedAt", "2001-01-01T00:00:00.000Z")

	device.pushReminders(offlineEdit)

	assert.Equal(t, []apitest.Record{offlineEdit}, device.pull(cursor).Reminders)
}

func TestPullReturnsRecordStoredAfterServerClockMovedBack(t *testing.T) {
	server := startServer(t)
	device := server.newDevice()
	device.pushReminders(apitest.NewReminder())
	server.executeSQL("UPDATE records SET synced_at = synced_at + interval '1 hour'")
	server.executeSQL("UPDATE accounts SET last_synced_at = last_synced_at + interval '1 hour'")
	cursor := device.pull("").NextSince
	reminder := apitest.NewReminder()

	device.pushReminders(reminder)

	assert.Equal(t, []apitest.Record{reminder}, device.pull(cursor).Reminders)
}

func TestPullOf1000RecordsHasOnePage(t *testing.T) {
	device := startServer(t).newDevice()
	device.pushNewOccurrences(1000)

	page := device.pull("")

	assert.Len(t, page.Occurrences, 1000)
	assert.False(t, page.HasMore)
}

func TestPullSplitsOnePushAcrossPages(t *testing.T) {
	device := startServer(t).newDevice()
	occurrences := slices.Concat(device.pushNewOccurrences(998), device.pushNewOccurrences(4))

	firstPage := device.pull("")
	secondPage := device.pull(firstPage.NextSince)

	assert.Equal(t, occurrences[:1000], firstPage.Occurrences)
	assert.True(t, firstPage.HasMore)
	assert.Equal(t, occurrences[1000:], secondPage.Occurrences)
	assert.False(t, secondPage.HasMore)
}

func TestPullRejectsMalformedCursor(t *testing.T) {
	device := startServer(t).newDevice()

	response := device.send(http.MethodGet, "/sync/pull?since=yesterday", nil)

	assertErrorResponse(t, response, http.StatusBadRequest, "invalid_request")
}
