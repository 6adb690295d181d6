package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
)

// createFullAccount returns a device whose account has used its quota of two, and one of its records.
func createFullAccount(t *testing.T) (testClient, apitest.Record) {
	t.Helper()
	device := startServer(t, "RECORD_QUOTA=2").newDevice()
	stored := apitest.NewReminder()
	require.Empty(t, device.pushReminders(stored, apitest.NewReminder()))
	return device, stored
}

func TestQuotaRejectsOnlyRecordsBeyondIt(t *testing.T) {
	device := startServer(t, "RECORD_QUOTA=2").newDevice()
	reminders := apitest.BuildRecords(3, apitest.NewReminder)

	rejections := device.pushReminders(reminders...)

	assert.Equal(t, []api.RejectedRecord{
		{ID: reminders[2]["id"].(string), Code: "quota_exceeded", Message: "an account may contain at most 2 live records"},
	}, rejections)
	assert.Equal(t, reminders[:2], device.pull("").Reminders)
}

func TestQuotaIsPerAccount(t *testing.T) {
	server := startServer(t, "RECORD_QUOTA=1")
	server.newDevice().pushReminders(apitest.NewReminder())

	assert.Empty(t, server.newDevice().pushReminders(apitest.NewReminder()))
}

func TestFullAccountStoresUpdate(t *testing.T) {
	device, stored := createFullAccount(t)

	rejections := device.pushReminders(stored.WithVersion(1))

	assert.Empty(t, rejections)
	assert.Contains(t, device.pull("").Reminders, stored.WithVersion(1))
}

func TestFullAccountAcceptsRepeatedPush(t *testing.T) {
	device, stored := createFullAccount(t)

	assert.Empty(t, device.pushReminders(stored))
}

func TestFullAccountAcceptsTombstoneOfUnknownRecord(t *testing.T) {
	device, _ := createFullAccount(t)

	assert.Empty(t, device.pushReminders(newTombstone()))
}

func TestDeletionFreesQuotaWithinSamePush(t *testing.T) {
	device, stored := createFullAccount(t)

	assert.Empty(t, device.pushReminders(apitest.NewReminder(), stored.WithVersion(1).With("deleted", true)))
}

func TestRepeatedDeletionFreesQuotaOnce(t *testing.T) {
	device, stored := createFullAccount(t)
	device.pushReminders(stored.WithVersion(1).With("deleted", true))
	device.pushReminders(stored.WithVersion(2).With("deleted", true))

	assert.Len(t, device.pushReminders(apitest.NewReminder(), apitest.NewReminder()), 1)
}

func TestStaleDeletionFreesNoQuota(t *testing.T) {
	device, stored := createFullAccount(t)

	assert.Len(t, device.pushReminders(stored.WithVersion(-1).With("deleted", true), apitest.NewReminder()), 1)
}

func TestRestoredRecordCountsAgainstQuota(t *testing.T) {
	device, stored := createFullAccount(t)
	device.pushReminders(stored.WithVersion(1).With("deleted", true), apitest.NewReminder())

	assert.Len(t, device.pushReminders(stored.WithVersion(2)), 1)
}

func TestUpdateUsesNoQuota(t *testing.T) {
	device := startServer(t, "RECORD_QUOTA=2").newDevice()
	reminder := apitest.NewReminder()
	device.pushReminders(reminder)
	device.pushReminders(reminder.WithVersion(1))

	assert.Empty(t, device.pushReminders(apitest.NewReminder()))
}

func newTombstone() apitest.Record {
	return apitest.NewReminder().With("deleted", true)
}

// createAccountAtTotalQuota returns a device whose account has used its quota of 20 records
// including tombstones, and its only live record.
func createAccountAtTotalQuota(t *testing.T) (testClient, apitest.Record) {
	t.Helper()
	device := startServer(t, "RECORD_QUOTA=2").newDevice()
	stored := apitest.NewReminder()
	require.Empty(t, device.pushReminders(append(apitest.BuildRecords(19, newTombstone), stored)...))
	return device, stored
}

func TestTotalQuotaRejectsOnlyTombstonesBeyondIt(t *testing.T) {
	device := startServer(t, "RECORD_QUOTA=2").newDevice()
	tombstones := apitest.BuildRecords(21, newTombstone)

	rejections := device.pushReminders(tombstones...)

	assert.Equal(t, []api.RejectedRecord{{
		ID:      tombstones[20]["id"].(string),
		Code:    "quota_exceeded",
		Message: "an account may contain at most 20 records including tombstones",
	}}, rejections)
}

func TestAccountAtTotalQuotaRejectsNewRecord(t *testing.T) {
	device, _ := createAccountAtTotalQuota(t)

	assert.Len(t, device.pushReminders(apitest.NewReminder()), 1)
}

func TestAccountAtTotalQuotaAcceptsDeletion(t *testing.T) {
	device, stored := createAccountAtTotalQuota(t)

	assert.Empty(t, device.pushReminders(stored.WithVersion(1).With("deleted", true)))
}

func TestUpdatedTombstoneUsesNoTotalQuota(t *testing.T) {
	device := startServer(t, "RECORD_QUOTA=2").newDevice()
	tombstones := apitest.BuildRecords(19, newTombstone)
	device.pushReminders(tombstones...)
	device.pushReminders(tombstones[0].WithVersion(1))

	assert.Empty(t, device.pushReminders(newTombstone()))
}
