// Package recordsync validates, stores and lists the records that an account's devices share.
package recordsync

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// Kind is a value of the record_kind enum in the database.
type Kind string

// The kinds of record.
const (
	KindReminder   Kind = "reminder"
	KindOccurrence Kind = "occurrence"
	KindPlace      Kind = "place"
)

// Key identifies a record within an account.
type Key struct {
	Kind Kind
	ID   uuid.UUID
}

// Record is one version of a validated record.
type Record struct {
	Key
	UpdatedAt time.Time
	Deleted   bool
	// Payload is the whole record, as a pull returns it.
	Payload json.RawMessage
}
