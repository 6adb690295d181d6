package recordsync

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"zonebell/server/api"
	"zonebell/server/internal/account"
)

// Push stores, in one transaction, each of records that is later than its stored version, and
// returns the rejections for those beyond the quota. The keys of records must be unique.
func (s *Store) Push(ctx context.Context, accountID uuid.UUID, records []Record) ([]api.RejectedRecord, error) {
	var rejections []api.RejectedRecord
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		usage, err := lockAccount(tx, accountID)
		if err != nil {
			return err
		}
		free := recordCounts{live: s.quota.live - usage.live, total: s.quota.total - usage.total}
		if len(records) > min(free.live, free.total) {
			storedVersions, err := selectVersions(tx, accountID, records)
			if err != nil {
				return err
			}
			records, rejections = s.applyQuota(records, storedVersions, free)
		}
		return upsertRecords(tx, accountID, records)
	})
	if err != nil {
		return nil, fmt.Errorf("push records: %w", err)
	}
	return rejections, nil
}

// lockAccount locks the account's row until tx ends and returns its record counts.
func lockAccount(tx *gorm.DB, accountID uuid.UUID) (recordCounts, error) {
	var isDeleted bool
	var usage recordCounts
	err := tx.Raw(LockAccountSQL, accountID).Row().Scan(&isDeleted, &usage.live, &usage.total)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return recordCounts{}, account.ErrNotFound
	case err != nil:
		return recordCounts{}, fmt.Errorf("lock account: %w", err)
	case isDeleted:
		return recordCounts{}, account.ErrDeleted
	}
	return usage, nil
}

func upsertRecords(tx *gorm.DB, accountID uuid.UUID, records []Record) error {
	kinds := make([]string, len(records))
	ids := make([]pgtype.UUID, len(records))
	updateTimes := make([]time.Time, len(records))
	deletedFlags := make([]bool, len(records))
	payloads := make([][]byte, len(records))
	for index, record := range records {
		kinds[index] = string(record.Kind)
		ids[index] = pgtype.UUID{Bytes: record.ID, Valid: true}
		updateTimes[index] = record.UpdatedAt
		deletedFlags[index] = record.Deleted
		payloads[index] = record.Payload
	}
	if err := tx.Exec(UpsertRecordsSQL, accountID, kinds, ids, updateTimes, deletedFlags, payloads).Error; err != nil {
		return fmt.Errorf("upsert records: %w", err)
	}
	return nil
}
