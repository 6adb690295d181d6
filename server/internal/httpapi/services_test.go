package httpapi_test

import (
	"net/http"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zonebell/server/api"
	"zonebell/server/internal/backup"
	"zonebell/server/internal/backup/s3test"
	"zonebell/server/internal/config"
	"zonebell/server/internal/database/databasetest"
	"zonebell/server/internal/feedback"
	"zonebell/server/internal/feedback/smtptest"
	"zonebell/server/internal/job"
)

// serverWithServices is a testServer with its own S3 and SMTP servers. Its Redis is unreachable.
type serverWithServices struct {
	*testServer
	s3   *s3test.Server
	smtp *smtptest.Server
}

func startServerWithServices(t *testing.T, overrides ...string) serverWithServices {
	t.Helper()
	t.Parallel()
	db, databaseURL := databasetest.NewWithURL(t)
	return startInstanceWithServices(t, db, databaseURL, overrides...)
}

func startInstanceWithServices(t *testing.T, db *gorm.DB, databaseURL string, overrides ...string) serverWithServices {
	t.Helper()
	s3Server := s3test.StartServer(t)
	smtpServer := smtptest.StartServer(t, config.TLSModeNone)
	environment := slices.Concat(s3Server.BuildEnvironment(), smtpServer.BuildEnvironment(), overrides)
	environment = append(environment, "REDIS_URL=unix://"+filepath.Join(t.TempDir(), "absent.sock"))
	return serverWithServices{testServer: startInstance(t, db, databaseURL, environment...), s3: s3Server, smtp: smtpServer}
}

// runAllJobs does the work of a worker, without waiting for the delay of any job.
func (s serverWithServices) runAllJobs() error {
	s.t.Helper()
	mailer, err := feedback.NewSMTPMailer(s.smtp.Settings)
	require.NoError(s.t, err)
	runner := job.Runner{DB: s.db, Handlers: map[job.Kind]job.Handler{
		backup.DeletionJobKind:   backup.NewDeletionHandler(backup.NewS3Store(s.s3.Settings)),
		feedback.DeliveryJobKind: feedback.NewDeliveryHandler(mailer),
	}}
	s.executeSQL("UPDATE jobs SET due_at = now(), dispatch_at = now()")
	return job.Relay{DB: s.db, Enqueue: runner.RunJob, RedispatchDelay: time.Hour}.DispatchDueJobs(s.t.Context())
}

// backupOperations lists the method and path of each backup operation.
var backupOperations = []struct{ method, path string }{
	{http.MethodGet, "/backups"},
	{http.MethodPost, "/backups"},
	{http.MethodGet, buildBackupPath(uuid.New())},
	{http.MethodDelete, buildBackupPath(uuid.New())},
}

func TestBackupOperationsAnswer501WithoutSettings(t *testing.T) {
	device := startServer(t).newDevice()

	for _, operation := range backupOperations {
		assertErrorResponse(t, device.send(operation.method, operation.path, nil), http.StatusNotImplemented, "not_configured")
	}
}

func TestFeedbackAnswers501WithoutSettings(t *testing.T) {
	response := startServer(t).send(http.MethodPost, "/feedback", api.Feedback{Message: "Hello"})

	assertErrorResponse(t, response, http.StatusNotImplemented, "not_configured")
}
