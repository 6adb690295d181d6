package recordsync

import "zonebell/server/internal/changefeed"

// The statements use PostgreSQL's own placeholders, because GORM expands a slice that is bound to
// `?` into one parameter per element. The exported ones are also the benchmark's pgbench baseline.

// LockAccountSQL serializes the pushes of account $1.
const LockAccountSQL = `
SELECT deleted_at IS NOT NULL, live_record_count, total_record_count
FROM accounts WHERE id = $1 FOR NO KEY UPDATE`

// UpsertRecordsSQL stores, for account $1, each record of the column arrays $2 to $6 that is later
// than its stored version. If it stored any, it updates the account and notifies the listeners.
//
// It must follow LockAccountSQL as a separate statement, so that its snapshot includes the push that
// held the lock before. That makes the order of synced_at the order of the commits.
//
// The subqueries around the arrays hide their lengths from the planner, which would otherwise plan
// every small push anew, at a higher cost than executing it.
const UpsertRecordsSQL = `
WITH clock AS (
    SELECT greatest(last_synced_at, statement_timestamp()) AS started_at FROM accounts WHERE id = $1
), stored AS (
    INSERT INTO records (account_id, kind, id, updated_at, deleted, payload, synced_at)
    SELECT $1, kind::record_kind, id, updated_at, deleted, payload,
        (SELECT started_at FROM clock) + ordinality * interval '1 microsecond'
    FROM unnest(
        (SELECT $2::text[]), (SELECT $3::uuid[]), (SELECT $4::timestamptz[]),
        (SELECT $5::boolean[]), (SELECT $6::json[])
    ) WITH ORDINALITY AS pushed (kind, id, updated_at, deleted, payload, ordinality)
    ON CONFLICT (account_id, id, kind) DO UPDATE
    SET updated_at = excluded.updated_at, deleted = excluded.deleted, payload = excluded.payload,
        synced_at = excluded.synced_at, was_live = NOT records.deleted
    WHERE excluded.updated_at > records.updated_at
    RETURNING synced_at, NOT deleted AS is_live, was_live
), totals AS (
    SELECT max(synced_at) AS last_synced_at,
        count(*) FILTER (WHERE is_live) - count(*) FILTER (WHERE was_live) AS live_count_change,
        count(*) FILTER (WHERE was_live IS NULL) AS inserted_count
    FROM stored
    HAVING count(*) > 0
)
UPDATE accounts
SET last_synced_at = totals.last_synced_at,
    live_record_count = live_record_count + totals.live_count_change,
    total_record_count = total_record_count + totals.inserted_count
FROM totals
WHERE id = $1
RETURNING pg_notify('` + changefeed.Channel + `', id::text)`

// PullRecordsSQL lists up to $3 records of account $1 that were stored after $2. An account without
// such records yields one row whose record columns are null; an unknown account yields no row.
const PullRecordsSQL = `
SELECT accounts.deleted_at IS NOT NULL, page.kind, page.payload, page.synced_at
FROM accounts
LEFT JOIN (
    SELECT kind, payload, synced_at FROM records
    WHERE account_id = $1 AND synced_at > $2
    ORDER BY synced_at
    LIMIT $3
) AS page ON true
WHERE accounts.id = $1
ORDER BY page.synced_at`

// eraseRecordsSQL deletes the records of account $1. The notification makes connected devices pull.
const eraseRecordsSQL = `
WITH erased AS (DELETE FROM records WHERE account_id = $1)
UPDATE accounts SET live_record_count = 0, total_record_count = 0 WHERE id = $1
RETURNING pg_notify('` + changefeed.Channel + `', id::text)`
