package main

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
)

// uploadBackup returns a client of a new account and the API path of its backup of export.
func uploadBackup(t *testing.T, client apitest.Client, export string) (apitest.Client, string) {
	t.Helper()
	client, err := client.CreateAccount(apitest.NewSyncKey())
	require.NoError(t, err)
	response, err := client.UploadBackup(export)
	require.NoError(t, err)
	var created api.Backup
	require.NoError(t, json.Unmarshal(response.Body, &created))
	return client, "/backups/" + created.ID.String()
}

func TestServesBackupWithoutS3(t *testing.T) {
	export := apitest.NewExport()
	client, backupPath := uploadBackup(t, startCommand(t, newCommand(t, nil, "-temporary-database")), export)

	response, err := client.SendRequest(http.MethodGet, backupPath, nil)

	require.NoError(t, err)
	assert.Equal(t, export, string(response.Body))
}

func TestDeletesBackupFileWithoutRedis(t *testing.T) {
	command := newCommand(t, nil, "-temporary-database")
	client, backupPath := uploadBackup(t, startCommand(t, command), apitest.NewExport())
	filePaths, err := filepath.Glob(filepath.Join(command.Dir, "build/objects/*/backups/*/*.json"))
	require.NoError(t, err)
	require.Len(t, filePaths, 1)

	_, err = client.SendRequest(http.MethodDelete, backupPath, nil)

	require.NoError(t, err)
	assert.EventuallyWithT(t, func(t *assert.CollectT) { assert.NoFileExists(t, filePaths[0]) }, apitest.WaitTimeout, apitest.PollInterval)
}

func TestPrintsFeedbackInsteadOfMailingIt(t *testing.T) {
	command := newCommand(t, nil, "-temporary-database")
	logFile, err := os.Create(filepath.Join(command.Dir, "stderr.log"))
	require.NoError(t, err)
	defer logFile.Close()
	command.Stderr = logFile

	_, err = startCommand(t, command).SendRequest(http.MethodPost, "/feedback", api.Feedback{Message: "Hello"})

	require.NoError(t, err)
	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		log, err := os.ReadFile(logFile.Name())
		require.NoError(t, err)
		assert.Contains(t, string(log), `Feedback mail: "Hello\n"`)
	}, apitest.WaitTimeout, apitest.PollInterval)
}

func TestWithoutServicesFlagDisablesFeedback(t *testing.T) {
	client := startCommand(t, newCommand(t, nil, "-temporary-database", "-without-services"))

	response, err := client.SendRequest(http.MethodPost, "/feedback", api.Feedback{Message: "Hello"})

	require.NoError(t, err)
	assert.Equal(t, http.StatusNotImplemented, response.Status)
}
