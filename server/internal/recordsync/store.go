package recordsync

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Store reads and writes the records table. Every statement is scoped by account.
type Store struct {
	db    *gorm.DB
	quota recordCounts
}

// NewStore returns a Store that allows each account up to liveQuota live records.
func NewStore(db *gorm.DB, liveQuota int) *Store {
	return &Store{db: db, quota: recordCounts{live: liveQuota, total: totalQuotaFactor * liveQuota}}
}

// EraseRecords is the account.EraseFunc for records and tombstones.
func EraseRecords(tx *gorm.DB, accountID uuid.UUID) error {
	if err := tx.Exec(eraseRecordsSQL, accountID).Error; err != nil {
		return fmt.Errorf("erase records: %w", err)
	}
	return nil
}
