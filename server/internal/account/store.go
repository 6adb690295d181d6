// Package account maps sync keys to accounts and issues their bearer tokens.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var (
	// ErrNotFound means that no account has the given sync key or id.
	ErrNotFound = errors.New("the account does not exist")
	// ErrDeleted means that the account's data is erased and its sync key is revoked.
	ErrDeleted = errors.New("the account is deleted")
)

// EraseFunc erases one kind of an account's data in the transaction that deletes the account.
type EraseFunc func(tx *gorm.DB, accountID uuid.UUID) error

type account struct {
	ID        uuid.UUID
	KeyHash   []byte
	DeletedAt *time.Time
}

// Store reads and writes the accounts table.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// FindOrCreate returns the id of the account of syncKey, which it creates if it is absent.
func (s *Store) FindOrCreate(ctx context.Context, syncKey string) (uuid.UUID, error) {
	keyHash, err := hashSyncKey(syncKey)
	if err != nil {
		return uuid.Nil, err
	}
	err = s.db.WithContext(ctx).
		Clauses(clause.OnConflict{DoNothing: true}).
		Create(&account{ID: uuid.New(), KeyHash: keyHash}).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("create account: %w", err)
	}
	return s.Find(ctx, syncKey)
}

// Find returns the id of the account of syncKey.
func (s *Store) Find(ctx context.Context, syncKey string) (uuid.UUID, error) {
	keyHash, err := hashSyncKey(syncKey)
	if err != nil {
		return uuid.Nil, err
	}
	return findActiveID(s.db.WithContext(ctx).Where("key_hash = ?", keyHash))
}

// CheckActive returns ErrNotFound or ErrDeleted unless the account is usable.
func (s *Store) CheckActive(ctx context.Context, accountID uuid.UUID) error {
	_, err := findActiveID(s.db.WithContext(ctx).Where("id = ?", accountID))
	return err
}

// Delete revokes the account and runs eraseFuncs in the same transaction.
func (s *Store) Delete(ctx context.Context, accountID uuid.UUID, eraseFuncs ...EraseFunc) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := LockActive(tx, accountID); err != nil {
			return err
		}
		if err := tx.Model(&account{ID: accountID}).Update("deleted_at", gorm.Expr("now()")).Error; err != nil {
			return fmt.Errorf("revoke account: %w", err)
		}
		for _, erase := range eraseFuncs {
			if err := erase(tx, accountID); err != nil {
				return err
			}
		}
		return nil
	})
}

// LockActive is like CheckActive and also locks the account's row until tx ends, so that the
// account cannot be deleted in the meantime.
func LockActive(tx *gorm.DB, accountID uuid.UUID) error {
	_, err := findActiveID(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", accountID))
	return err
}

func findActiveID(query *gorm.DB) (uuid.UUID, error) {
	var found account
	err := query.Take(&found).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return uuid.Nil, ErrNotFound
	case err != nil:
		return uuid.Nil, fmt.Errorf("find account: %w", err)
	case found.DeletedAt != nil:
		return uuid.Nil, ErrDeleted
	}
	return found.ID, nil
}
