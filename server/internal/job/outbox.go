// Package job is a transactional outbox. A request adds a job in the transaction of the change that
// causes it, and the job's row remains until its handler succeeds.
package job

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ErrAlreadyDue means that a job cannot be canceled, because its handler may have run.
var ErrAlreadyDue = errors.New("the job is already due")

// Kind selects the Handler of a job. It is stored, so its values must not change.
type Kind string

// Job identifies a row of the outbox.
type Job struct {
	ID   uuid.UUID
	Kind Kind
}

const insertJobSQL = `
INSERT INTO jobs (id, kind, payload, due_at, dispatch_at)
VALUES ($1, $2, $3, now() + $4::interval, now() + $4::interval)`

// Add stores a job that is due when tx commits. It encodes payload as JSON.
func Add(tx *gorm.DB, kind Kind, payload any) error {
	_, err := AddDelayed(tx, kind, payload, 0)
	return err
}

// AddDelayed stores a job that is due after delay, and returns the id that cancels it.
func AddDelayed(tx *gorm.DB, kind Kind, payload any, delay time.Duration) (uuid.UUID, error) {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return uuid.Nil, fmt.Errorf("encode payload of %s job: %w", kind, err)
	}
	jobID := uuid.New()
	if err := tx.Exec(insertJobSQL, jobID, string(kind), string(encodedPayload), delay).Error; err != nil {
		return uuid.Nil, fmt.Errorf("add %s job: %w", kind, err)
	}
	return jobID, nil
}

// Cancel deletes a delayed job, or returns ErrAlreadyDue if its delay has elapsed.
func Cancel(tx *gorm.DB, jobID uuid.UUID) error {
	result := tx.Where("id = ? AND due_at > clock_timestamp()", jobID).Delete(&Job{})
	if result.Error != nil {
		return fmt.Errorf("cancel job: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrAlreadyDue
	}
	return nil
}

// MeasureLagSeconds returns how long the oldest unfinished job has been due, or 0 if none is due.
func MeasureLagSeconds(ctx context.Context, db *gorm.DB) (float64, error) {
	var lagSeconds float64
	err := db.WithContext(ctx).Raw("SELECT greatest(0, extract(epoch FROM now() - min(due_at))) FROM jobs").Scan(&lagSeconds).Error
	if err != nil {
		return 0, fmt.Errorf("measure job lag: %w", err)
	}
	return lagSeconds, nil
}
