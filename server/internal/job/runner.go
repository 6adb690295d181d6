package job

import (
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"

	"gorm.io/gorm"
)

// takeJobSQL deletes job $1 and returns its payload, unless another transaction has locked it.
const takeJobSQL = `
DELETE FROM jobs WHERE id = (SELECT id FROM jobs WHERE id = $1 FOR UPDATE SKIP LOCKED) RETURNING payload`

// Handler does the work of one kind of job. It must be idempotent, because a job runs again if the
// process ends between the work and the deletion of the row.
type Handler func(ctx context.Context, encodedPayload []byte) error

// NewHandler returns a Handler that decodes the payload for handle.
func NewHandler[Payload any](handle func(context.Context, Payload) error) Handler {
	return func(ctx context.Context, encodedPayload []byte) error {
		var payload Payload
		if err := json.Unmarshal(encodedPayload, &payload); err != nil {
			return fmt.Errorf("decode payload: %w", err)
		}
		return handle(ctx, payload)
	}
}

// Runner runs the jobs that a queue delivers.
type Runner struct {
	DB       *gorm.DB
	Handlers map[Kind]Handler
}

// RunJob calls the handler of job in the transaction that deletes its row, so a failure keeps the
// row. It does nothing if job is finished, canceled or running elsewhere.
func (r Runner) RunJob(ctx context.Context, job Job) error {
	handle, ok := r.Handlers[job.Kind]
	if !ok {
		return fmt.Errorf("no handler is configured for job kind %s", job.Kind)
	}
	return r.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var encodedPayload []byte
		err := tx.Raw(takeJobSQL, job.ID).Row().Scan(&encodedPayload)
		if errors.Is(err, sql.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("take job: %w", err)
		}
		return handle(ctx, encodedPayload)
	})
}
