// Package backup keeps an account's export files in object storage and their metadata in PostgreSQL.
package backup

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zonebell/server/internal/account"
	"zonebell/server/internal/job"
)

const (
	// TransferTimeout is the longest deadline that a caller may give an upload or a download.
	TransferTimeout = 10 * time.Minute
	// orphanDeletionDelay also covers a write that the object store completes after the deadline.
	orphanDeletionDelay = 6 * TransferTimeout

	retainedBackupCount = 10
)

var (
	// ErrNotFound means that the account has no backup with the given id.
	ErrNotFound = errors.New("the backup does not exist")
	// ErrStorageUnavailable wraps a failure of the ObjectStore.
	ErrStorageUnavailable = errors.New("object storage is unavailable")
)

// Backup is a row of the backups table.
type Backup struct {
	AccountID uuid.UUID
	ID        uuid.UUID
	// CreatedAt is set by PostgreSQL, so that the order of backups does not depend on an instance's clock.
	CreatedAt time.Time `gorm:"->"`
	ByteCount int64
	RecordCounts
}

// Store reads and writes backups. Every statement is scoped by account, and no database connection
// is held during a call to the ObjectStore, whose outage must not affect sync.
type Store struct {
	db      *gorm.DB
	objects ObjectStore
}

// NewStore returns a Store on db and objects.
func NewStore(db *gorm.DB, objects ObjectStore) *Store {
	return &Store{db: db, objects: objects}
}

// Create stores the export in file as the account's newest backup, and deletes the backups beyond
// retainedBackupCount.
func (s *Store) Create(ctx context.Context, accountID uuid.UUID, file io.ReaderAt, byteCount int64) (Backup, error) {
	counts, err := CountRecords(io.NewSectionReader(file, 0, byteCount))
	if err != nil {
		return Backup{}, err
	}
	backup := Backup{AccountID: accountID, ID: uuid.New(), ByteCount: byteCount, RecordCounts: counts}
	key := buildObjectKey(backup)

	// This job deletes the object after any failure, unless the transaction below commits.
	orphanJobID, err := job.AddDelayed(s.db.WithContext(ctx), DeletionJobKind, deletionPayload{Key: key}, orphanDeletionDelay)
	if err != nil {
		return Backup{}, err
	}
	if err := s.objects.PutObject(ctx, key, io.NewSectionReader(file, 0, byteCount)); err != nil {
		return Backup{}, fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockActive(tx, accountID); err != nil {
			return err
		}
		if err := job.Cancel(tx, orphanJobID); err != nil {
			return err
		}
		if err := tx.Clauses(clause.Returning{}).Create(&backup).Error; err != nil {
			return fmt.Errorf("create backup: %w", err)
		}
		return deleteExcessBackups(tx, accountID)
	})
	return backup, err
}

// List returns the account's backups, newest first.
func (s *Store) List(ctx context.Context, accountID uuid.UUID) ([]Backup, error) {
	var backups []Backup
	if err := queryNewestFirst(s.db.WithContext(ctx), accountID).Find(&backups).Error; err != nil {
		return nil, fmt.Errorf("list backups: %w", err)
	}
	return backups, nil
}

// Open returns the file of a backup, which the caller closes, and its size.
func (s *Store) Open(ctx context.Context, accountID, backupID uuid.UUID) (file io.ReadCloser, byteCount int64, err error) {
	var backup Backup
	err = s.db.WithContext(ctx).Where("account_id = ? AND id = ?", accountID, backupID).Take(&backup).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, 0, ErrNotFound
	}
	if err != nil {
		return nil, 0, fmt.Errorf("find backup: %w", err)
	}

	file, err = s.objects.GetObject(ctx, buildObjectKey(backup))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, 0, ErrNotFound // It was deleted after the query, or the database was restored.
	}
	if err != nil {
		return nil, 0, fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
	}
	return file, backup.ByteCount, nil
}

// Delete removes a backup. A job deletes its object.
func (s *Store) Delete(ctx context.Context, accountID, backupID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletedCount, err := deleteBackups(tx, "account_id = ? AND id = ?", accountID, backupID)
		if err == nil && deletedCount == 0 {
			return ErrNotFound
		}
		return err
	})
}

// EraseBackups is the account.EraseFunc for backups.
func EraseBackups(tx *gorm.DB, accountID uuid.UUID) error {
	_, err := deleteBackups(tx, "account_id = ?", accountID)
	return err
}

func deleteExcessBackups(tx *gorm.DB, accountID uuid.UUID) error {
	excessIDs := queryNewestFirst(tx, accountID).Select("id").Offset(retainedBackupCount)
	_, err := deleteBackups(tx, "account_id = ? AND id IN (?)", accountID, excessIDs)
	return err
}

// deleteBackups deletes the rows that match condition and adds the jobs that delete their objects.
func deleteBackups(tx *gorm.DB, condition string, arguments ...any) (deletedCount int, err error) {
	var backups []Backup
	if err := tx.Clauses(clause.Returning{}).Where(condition, arguments...).Delete(&backups).Error; err != nil {
		return 0, fmt.Errorf("delete backups: %w", err)
	}
	return len(backups), addDeletionJobs(tx, backups)
}

func queryNewestFirst(db *gorm.DB, accountID uuid.UUID) *gorm.DB {
	return db.Model(&Backup{}).Where("account_id = ?", accountID).Order("created_at DESC")
}
