package recordsync

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Store reads and writes the records table. Every statement is scoped by account.
type Store struct {
	db    *gorm.DB
	quota int
}

// NewStore returns a Store that allows each account up to quota live records.
func NewStore(db *gorm.DB, quota int) *Store {
	return &Store{db: db, quota: quota}
}

// EraseRecords is the account.EraseFunc for records and tombstones.
func EraseRecords(tx *gorm.DB, accountID uuid.UUID) error {
	if err := tx.Exec(eraseRecordsSQL, accountID).Error; err != nil {
		return fmt.Errorf("erase records: %w", err)
	}
	return nil
}
