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
	require.Eventually(s.t, func() bool { return s.s3.RequestCount.Load() >= expectedCount }, waitTimeout, pollInterval)
}

func TestUploadDuringS3OutageAnswers503AndKeepsEarlierBackups(t *testing.T) {
	server := startServerWithServices(t)
	device := server.newDevice()
	earlier := device.createBackup(apitest.NewExport())
	server.s3.IsUnavailable.Store(true)

	response := device.sendUpload(apitest.NewExport())

	assertErrorResponse(t, response, http.StatusServiceUnavailable, "unavailable")
	assert.Equal(t, []api.Backup{earlier}, device.listBackups())
}

func TestDownloadDuringS3OutageAnswers503AndOnlyLogsCause(t *testing.T) {
	server := startServerWithServices(t)
	device := server.newDevice()
	created := device.createBackup(apitest.NewExport())
	server.s3.IsUnavailable.Store(true)

	response := device.downloadBackup(created.ID)

	assertErrorResponse(t, response, http.StatusServiceUnavailable, "unavailable")
	assert.NotContains(t, string(response.Body), "GetObject")
	assert.Contains(t, server.readCompleteLog(), "GetObject")
}

func TestObjectsOfAccountDeletedDuringS3OutageAreErasedAfterIt(t *testing.T) {
	server := startServerWithServices(t)
	device := server.newDevice()
	device.createBackup(apitest.NewExport())
	server.s3.IsUnavailable.Store(true)
	device.deleteResource("/account")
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

	device.deleteResource("/account")
	resumeS3()

	assertErrorResponse(t, <-responses, http.StatusGone, "account_deleted")
	require.Len(t, server.s3.ListKeys(), 1)
	require.NoError(t, server.runAllJobs())
	assert.Empty(t, server.s3.ListKeys())
}

func TestUploadWhoseRowCannotBeStoredAnswers500AndLeavesNoObject(t *testing.T) {
	server := startServerWithServices(t)
	require.NoError(t, server.db.Exec("DROP TABLE backups").Error)

	response := server.newDevice().sendUpload(apitest.NewExport())

	assertErrorResponse(t, response, http.StatusInternalServerError, "internal_error")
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
