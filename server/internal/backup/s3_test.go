package backup_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/backup"
	"zonebell/server/internal/backup/s3test"
)

func TestS3StoreIgnoresAWSEnvironmentVariables(t *testing.T) {
	configuredServer, otherServer := s3test.StartServer(t), s3test.StartServer(t)
	t.Setenv("AWS_ENDPOINT_URL_S3", otherServer.Settings.Endpoint)
	t.Setenv("AWS_ACCESS_KEY_ID", "other-access-key")
	t.Setenv("AWS_SECRET_ACCESS_KEY", "other-secret-key")

	err := backup.NewS3Store(configuredServer.Settings).PutObject(t.Context(), "backups/file.json", strings.NewReader("{}"))

	require.NoError(t, err)
	assert.Equal(t, []string{"backups/file.json"}, configuredServer.ListKeys())
	assert.Zero(t, otherServer.RequestCount.Load())
}

func TestS3StoreDeletesAbsentObjectWithoutError(t *testing.T) {
	store := backup.NewS3Store(s3test.StartServer(t).Settings)

	assert.NoError(t, store.DeleteObject(t.Context(), "backups/absent.json"))
}
