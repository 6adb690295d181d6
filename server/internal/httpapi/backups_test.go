package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
)

func buildBackupPath(backupID uuid.UUID) string {
	return "/backups/" + backupID.String()
}

func (c testClient) sendUpload(export string) apitest.Response {
	c.t.Helper()
	response, err := c.UploadBackup(export)
	require.NoError(c.t, err)
	return response
}

// startUploads sends uploadCount concurrent uploads and returns the channel of their responses.
func (c testClient) startUploads(uploadCount int) <-chan apitest.Response {
	responses := make(chan apitest.Response, uploadCount)
	for range uploadCount {
		go func() {
			response, err := c.UploadBackup(apitest.NewExport())
			assert.NoError(c.t, err)
			responses <- response
		}()
	}
	return responses
}

func (c testClient) createBackup(export string) api.Backup {
	c.t.Helper()
	response := c.sendUpload(export)
	require.Equal(c.t, http.StatusCreated, response.Status, "body: %s", response.Body)
	return decodeBody[api.Backup](c.t, response)
}

func (c testClient) listBackups() []api.Backup {
	c.t.Helper()
	return decodeBody[[]api.Backup](c.t, c.send(http.MethodGet, "/backups", nil))
}

func (c testClient) downloadBackup(backupID uuid.UUID) apitest.Response {
	c.t.Helper()
	return c.send(http.MethodGet, buildBackupPath(backupID), nil)
}

func (c testClient) deleteBackup(backupID uuid.UUID) apitest.Response {
	c.t.Helper()
	return c.send(http.MethodDelete, buildBackupPath(backupID), nil)
}

func TestUploadReportsDateSizeAndRecordCounts(t *testing.T) {
	device := startServerWithServices(t).newDevice()
	export := apitest.EncodeExport(apitest.Batch{
		Reminders:   apitest.BuildRecords(2, apitest.NewReminder),
		Occurrences: apitest.BuildRecords(3, apitest.NewOccurrence),
		Places:      apitest.BuildRecords(1, apitest.NewPlace),
	})

	created := device.createBackup(export)

	assert.WithinDuration(t, time.Now(), time.Time(created.CreatedAt), time.Minute)
	assert.Equal(t, api.Backup{
		ID:              created.ID,
		CreatedAt:       created.CreatedAt,
		ByteCount:       int64(len(export)),
		ReminderCount:   2,
		OccurrenceCount: 3,
		PlaceCount:      1,
	}, created)
}

func TestDownloadReturnsUploadedBytes(t *testing.T) {
	device := startServerWithServices(t).newDevice()
	reminder := apitest.NewReminder().With("title", "東京との定例 🔔")
	export := "\uFEFF" + apitest.EncodeExport(apitest.Batch{Reminders: []apitest.Record{reminder}}) + "\r\n"

	response := device.downloadBackup(device.createBackup(export).ID)

	assert.Equal(t, export, string(response.Body))
}

func TestListOfNewAccountIsEmptyArray(t *testing.T) {
	response := startServerWithServices(t).newDevice().send(http.MethodGet, "/backups", nil)

	assert.JSONEq(t, "[]", string(response.Body))
}

func TestListContainsLatestTenBackupsNewestFirst(t *testing.T) {
	device := startServerWithServices(t).newDevice()
	var newestFirst []api.Backup

	for range 12 {
		newestFirst = slices.Insert(newestFirst, 0, device.createBackup(apitest.NewExport()))
	}

	assert.Equal(t, newestFirst[:10], device.listBackups())
}

func TestConcurrentUploadsLeaveTenBackupsWithTheirObjects(t *testing.T) {
	const uploadCount = 15
	server := startServerWithServices(t)
	device := server.newDevice()

	responses := device.startUploads(uploadCount)
	for range uploadCount {
		assert.Equal(t, http.StatusCreated, (<-responses).Status)
	}
	require.NoError(t, server.runAllJobs())

	assert.Len(t, server.s3.ListKeys(), 10)
	assert.Len(t, device.listBackups(), 10)
	for _, retained := range device.listBackups() {
		assert.Equal(t, http.StatusOK, device.downloadBackup(retained.ID).Status)
	}
}

func TestDeleteRemovesOnlyThatBackupFromList(t *testing.T) {
	device := startServerWithServices(t).newDevice()
	deleted, retained := device.createBackup(apitest.NewExport()), device.createBackup(apitest.NewExport())

	require.Equal(t, http.StatusNoContent, device.deleteBackup(deleted.ID).Status)

	assert.Equal(t, []api.Backup{retained}, device.listBackups())
}

func TestDeleteErasesOnlyObjectOfThatBackup(t *testing.T) {
	server := startServerWithServices(t)
	device := server.newDevice()
	deleted, retained := device.createBackup(apitest.NewExport()), device.createBackup(apitest.NewExport())

	device.deleteBackup(deleted.ID)
	require.NoError(t, server.runAllJobs())

	require.Len(t, server.s3.ListKeys(), 1)
	assert.Contains(t, server.s3.ListKeys()[0], retained.ID.String())
}

func TestDownloadOfBackupWithoutObjectAnswers404(t *testing.T) {
	server := startServerWithServices(t)
	device := server.newDevice()
	created := device.createBackup(apitest.NewExport())
	server.s3.DeleteAllObjects()

	assertErrorResponse(t, device.downloadBackup(created.ID), http.StatusNotFound, "not_found")
}

func TestMalformedBackupIDAnswers400(t *testing.T) {
	response := startServerWithServices(t).newDevice().send(http.MethodGet, "/backups/latest", nil)

	assertErrorResponse(t, response, http.StatusBadRequest, "invalid_request")
}

func TestListOmitsBackupOfAnotherAccount(t *testing.T) {
	server := startServerWithServices(t)
	server.newDevice().createBackup(apitest.NewExport())

	assert.Empty(t, server.newDevice().listBackups())
}

func TestBackupOfAnotherAccountAnswers404(t *testing.T) {
	server := startServerWithServices(t)
	created := server.newDevice().createBackup(apitest.NewExport())
	other := server.newDevice()

	for _, method := range []string{http.MethodGet, http.MethodDelete} {
		assertErrorResponse(t, other.send(method, buildBackupPath(created.ID), nil), http.StatusNotFound, "not_found")
	}
}

func TestBackupSurvivesActionOfAnotherAccount(t *testing.T) {
	for name, runAction := range map[string]func(other testClient, backupID uuid.UUID){
		"backup deletion":  func(other testClient, backupID uuid.UUID) { other.deleteBackup(backupID) },
		"account deletion": func(other testClient, _ uuid.UUID) { other.deleteAccount() },
		"eleven uploads": func(other testClient, _ uuid.UUID) {
			for range 11 {
				other.createBackup(apitest.NewExport())
			}
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := startServerWithServices(t)
			owner := server.newDevice()
			created := owner.createBackup(apitest.NewExport())

			runAction(server.newDevice(), created.ID)
			require.NoError(t, server.runAllJobs())

			assert.Equal(t, http.StatusOK, owner.downloadBackup(created.ID).Status)
		})
	}
}

func TestAccountDeletionErasesBackupsAndObjects(t *testing.T) {
	server := startServerWithServices(t)
	device := server.newDevice()
	device.createBackup(apitest.NewExport())
	device.createBackup(apitest.NewExport())

	device.deleteAccount()
	require.NoError(t, server.runAllJobs())

	assert.Zero(t, server.countRows("backups"))
	assert.Empty(t, server.s3.ListKeys())
}

func TestBackupOperationsOfDeletedAccountAnswer410(t *testing.T) {
	device := startServerWithServices(t).newDevice()
	device.deleteAccount()

	for _, operation := range backupOperations {
		assertErrorResponse(t, device.send(operation.method, operation.path, nil), http.StatusGone, "account_deleted")
	}
}

func TestUploadAndDownloadShareRateLimitOfAddress(t *testing.T) {
	server := startServerWithServices(t, "BACKUP_TRANSFERS_PER_HOUR=1")
	server.newDevice().createBackup(apitest.NewExport())

	response := server.newDevice().downloadBackup(uuid.New())

	assertErrorResponse(t, response, http.StatusTooManyRequests, "rate_limited")
}
