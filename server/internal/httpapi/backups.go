package httpapi

import (
	"context"
	"net/http"

	"github.com/labstack/echo/v5"

	"zonebell/server/api"
)

var errNotConfigured = echo.NewHTTPError(http.StatusNotImplemented, "this feature is not configured on the server")

func (h *handlers) ListBackups(context.Context, api.ListBackupsRequestObject) (api.ListBackupsResponseObject, error) {
	return nil, errNotConfigured
}

func (h *handlers) UploadBackup(context.Context, api.UploadBackupRequestObject) (api.UploadBackupResponseObject, error) {
	return nil, errNotConfigured
}

func (h *handlers) DownloadBackup(context.Context, api.DownloadBackupRequestObject) (api.DownloadBackupResponseObject, error) {
	return nil, errNotConfigured
}

func (h *handlers) DeleteBackup(context.Context, api.DeleteBackupRequestObject) (api.DeleteBackupResponseObject, error) {
	return nil, errNotConfigured
}

func (h *handlers) SendFeedback(context.Context, api.SendFeedbackRequestObject) (api.SendFeedbackResponseObject, error) {
	return nil, errNotConfigured
}
