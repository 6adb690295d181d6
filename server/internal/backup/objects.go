package backup

import (
	"context"
	"fmt"
	"io"

	"gorm.io/gorm"

	"zonebell/server/internal/job"
)

// DeletionJobKind deletes the object of a backup that no longer has a row.
const DeletionJobKind job.Kind = "backup:delete-object"

// ObjectStore holds the files of the backups.
type ObjectStore interface {
	PutObject(ctx context.Context, key string, content io.ReadSeeker) error
	// GetObject returns an error that matches fs.ErrNotExist if key is absent.
	GetObject(ctx context.Context, key string) (io.ReadCloser, error)
	// DeleteObject succeeds if key is absent.
	DeleteObject(ctx context.Context, key string) error
}

type deletionPayload struct {
	Key string `json:"key"`
}

// NewDeletionHandler returns the handler for DeletionJobKind.
func NewDeletionHandler(objects ObjectStore) job.Handler {
	return job.NewHandler(func(ctx context.Context, payload deletionPayload) error {
		return objects.DeleteObject(ctx, payload.Key)
	})
}

func addDeletionJobs(tx *gorm.DB, backups []Backup) error {
	for _, backup := range backups {
		if err := job.Add(tx, DeletionJobKind, deletionPayload{Key: buildObjectKey(backup)}); err != nil {
			return err
		}
	}
	return nil
}

func buildObjectKey(backup Backup) string {
	return fmt.Sprintf("backups/%s/%s.json", backup.AccountID, backup.ID)
}
