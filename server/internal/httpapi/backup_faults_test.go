package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
)

func (s serverWithServices) waitForS3Requests(expectedCount int64) {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return s.s3.RequestCount.Load() >= expectedCount }, apitest.WaitTimeout, apitest.PollInterval)
}

// startS3Outage returns a device and the backup that it uploaded before S3 became unavailable.
func (s serverWithServices) startS3Outage() (testClient, api.Backup) {
	s.t.Helper()
	device := s.newDevice()
	created := device.createBackup(apitest.NewExport())
	s.s3.IsUnavailable.Store(true)
	return device, created
}

func TestTransferDuringS3OutageAnswers503WithoutCause(t *testing.T) {
	device, created := startServerWithServices(t).startS3Outage()

	for _, response := range []apitest.Response{device.sendUpload(apitest.NewExport()), device.downloadBackup(created.ID)} {
		assert.Equal(t, http.StatusServiceUnavailable, response.Status)
		assert.JSONEq(t, `{"code":"unavailable","message":"Service Unavailable"}`, string(response.Body))
	}
}

func TestUploadDuringS3OutageKeepsEarlierBackups(t *testing.T) {
	device, earlier := startServerWithServices(t).startS3Outage()

	device.sendUpload(apitest.NewExport())

	assert.Equal(t, []api.Backup{earlier}, device.listBackups())
}

func TestLogContainsCauseOfS3Failure(t *testing.T) {
	server := startServerWithServices(t)
	device, created := server.startS3Outage()

	device.downloadBackup(created.ID)

	assert.Contains(t, server.readCompleteLog(), "GetObject")
}

func TestObjectsOfAccountDeletedDuringS3OutageAreErasedAfterIt(t *testing.T) {
	server := startServerWithServices(t)
	device, _ := server.startS3Outage()
	device.deleteAccount()
	require.Error(t, server.runAllJobs())

	server.s3.IsUnavailable.Store(false)
	require.NoError(t, server.runAllJobs())

	assert.Empty(t, server.s3.ListKeys())
}

func TestAccountDeletionDuringUploadLeavesNoObject(t *testing.T) {
	server := startServerWithServices(t)
	device := server.newDevice()
	resumeS3 := server.s3.PauseRequests()
	responses := device.startUploads(1)
	server.waitForS3Requests(1)

	device.deleteAccount()
	resumeS3()

	assertErrorResponse(t, <-responses, http.StatusGone, "account_deleted")
	require.Len(t, server.s3.ListKeys(), 1)
	require.NoError(t, server.runAllJobs())
	assert.Empty(t, server.s3.ListKeys())
}

func TestUploadWhoseRowCannotBeStoredLeavesNoObject(t *testing.T) {
	server := startServerWithServices(t)
	server.executeSQL("DROP TABLE backups")

	require.Equal(t, http.StatusInternalServerError, server.newDevice().sendUpload(apitest.NewExport()).Status)
	require.NoError(t, server.runAllJobs())

	assert.Empty(t, server.s3.ListKeys())
}

func TestSyncWorksWhileUploadsWaitForUnresponsiveS3(t *testing.T) {
	const uploadCount = 20 // More than the connections of the database pool.
	server := startServerWithServices(t)
	device := server.newDevice()
	reminder := apitest.NewReminder()
	resumeS3 := server.s3.PauseRequests()
	responses := device.startUploads(uploadCount)
	server.waitForS3Requests(uploadCount)

	device.pushReminders(reminder)

	assert.Equal(t, []apitest.Record{reminder}, device.pull("").Reminders)
	assert.Empty(t, responses, "the uploads must still be waiting")
	resumeS3()
	for range uploadCount {
		<-responses
	}
}
