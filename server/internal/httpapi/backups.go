package httpapi

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/labstack/echo/v5"

	"zonebell/server/api"
	"zonebell/server/internal/backup"
)

func (h *handlers) ListBackups(ctx context.Context, _ api.ListBackupsRequestObject) (api.ListBackupsResponseObject, error) {
	backups, err := h.backups.List(ctx, getAccountID(ctx))
	if err != nil {
		return nil, err
	}
	response := make(api.ListBackups200JSONResponse, len(backups))
	for index, stored := range backups {
		response[index] = convertBackup(stored)
	}
	return response, nil
}

func (h *handlers) UploadBackup(ctx context.Context, request api.UploadBackupRequestObject) (api.UploadBackupResponseObject, error) {
	// The upload is read twice, to validate and to store it, and is too large for memory.
	file, err := os.CreateTemp("", "zonebell-upload-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	// Without a name, the file does not outlive a killed process.
	if err := os.Remove(file.Name()); err != nil {
		defer os.Remove(file.Name()) // Windows cannot remove an open file.
	}
	defer file.Close()

	byteCount, err := copyFormPart(file, request.Body, "file", backup.MaxByteCount)
	if err != nil {
		return nil, err
	}
	created, err := h.backups.Create(ctx, getAccountID(ctx), file, byteCount)
	if err != nil {
		return nil, convertStorageError(err)
	}
	return api.UploadBackup201JSONResponse(convertBackup(created)), nil
}

func (h *handlers) DownloadBackup(ctx context.Context, request api.DownloadBackupRequestObject) (api.DownloadBackupResponseObject, error) {
	file, byteCount, err := h.backups.Open(ctx, getAccountID(ctx), request.BackupID)
	if err != nil {
		return nil, convertStorageError(err)
	}
	// The response closes file. Content-Length lets the client detect an interrupted download.
	return api.DownloadBackup200ApplicationOctetStreamResponse{Body: file, ContentLength: byteCount}, nil
}

func (h *handlers) DeleteBackup(ctx context.Context, request api.DeleteBackupRequestObject) (api.DeleteBackupResponseObject, error) {
	if err := h.backups.Delete(ctx, getAccountID(ctx), request.BackupID); err != nil {
		return nil, err
	}
	return api.DeleteBackup204Response{}, nil
}

func convertBackup(stored backup.Backup) api.Backup {
	return api.Backup{
		ID:              stored.ID,
		CreatedAt:       api.Instant(stored.CreatedAt),
		ByteCount:       stored.ByteCount,
		ReminderCount:   stored.ReminderCount,
		OccurrenceCount: stored.OccurrenceCount,
		PlaceCount:      stored.PlaceCount,
	}
}

// convertStorageError makes an outage a 503 whose cause, which names the endpoint, is only logged.
func convertStorageError(err error) error {
	if errors.Is(err, backup.ErrStorageUnavailable) {
		return echo.ErrServiceUnavailable.Wrap(err)
	}
	return err
}
