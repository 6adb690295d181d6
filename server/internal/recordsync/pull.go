package recordsync

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"zonebell/server/internal/account"
)

// PageSize is the largest number of records in one pull.
const PageSize = 1000

// Page is the result of one pull.
type Page struct {
	// Payloads has a non-nil slice for every kind, in the order in which the records were stored.
	Payloads  map[Kind][]json.RawMessage
	NextSince time.Time
	HasMore   bool
}

// Pull returns the first PageSize records that were stored after since, from one snapshot.
func (s *Store) Pull(ctx context.Context, accountID uuid.UUID, since time.Time) (Page, error) {
	// The additional row tells whether there is another page.
	rows, err := s.db.WithContext(ctx).Raw(PullRecordsSQL, accountID, since, PageSize+1).Rows()
	if err != nil {
		return Page{}, fmt.Errorf("pull records: %w", err)
	}
	defer rows.Close()
	page, err := scanPage(rows, since)
	if err != nil {
		return Page{}, fmt.Errorf("read pulled records: %w", err)
	}
	return page, nil
}

func scanPage(rows *sql.Rows, since time.Time) (Page, error) {
	page := Page{
		Payloads:  map[Kind][]json.RawMessage{KindReminder: {}, KindOccurrence: {}, KindPlace: {}},
		NextSince: since,
	}
	var (
		rowCount         int
		isAccountDeleted bool
		kind             sql.Null[Kind]
		payload          []byte
		syncedAt         sql.NullTime
	)
	for rows.Next() {
		if err := rows.Scan(&isAccountDeleted, &kind, &payload, &syncedAt); err != nil {
			return Page{}, err
		}
		rowCount++
		if rowCount > PageSize {
			page.HasMore = true
		} else if kind.Valid {
			page.Payloads[kind.V] = append(page.Payloads[kind.V], payload)
			page.NextSince = syncedAt.Time
		}
	}

	switch {
	case rows.Err() != nil:
		return Page{}, rows.Err()
	case rowCount == 0:
		return Page{}, account.ErrNotFound
	case isAccountDeleted:
		return Page{}, account.ErrDeleted
	}
	return page, nil
}
