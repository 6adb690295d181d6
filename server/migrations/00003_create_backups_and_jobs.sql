-- +goose Up
-- The file of a backup is in object storage, under the key backups/<account_id>/<id>.json.
CREATE TABLE backups (
    -- No cascade: deleting a row must also add the job that deletes its object.
    account_id uuid NOT NULL REFERENCES accounts (id),
    id uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    byte_count bigint NOT NULL,
    reminder_count integer NOT NULL,
    occurrence_count integer NOT NULL,
    place_count integer NOT NULL,
    PRIMARY KEY (account_id, id)
);

-- The transactional outbox. A row exists until its job has succeeded.
CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    due_at timestamptz NOT NULL,
    -- When the job is next passed to the queue: at due_at, then at intervals in case the queue lost it.
    dispatch_at timestamptz NOT NULL,
    kind text NOT NULL,
    -- Unlike jsonb, json accepts an escaped NUL in user text.
    payload json NOT NULL
);

CREATE INDEX jobs_dispatch_at_index ON jobs (dispatch_at);

-- +goose Down
DROP TABLE jobs;
DROP TABLE backups;
