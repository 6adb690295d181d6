-- +goose Up
CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    key_hash bytea NOT NULL UNIQUE,
    -- The number of the account's records with and without tombstones, for the quota check.
    total_record_count integer NOT NULL DEFAULT 0,
    live_record_count integer NOT NULL DEFAULT 0 CHECK (live_record_count >= 0),
    -- At least the greatest synced_at of the account's records, even if the clock moves back.
    last_synced_at timestamptz NOT NULL DEFAULT 'epoch',
    created_at timestamptz NOT NULL DEFAULT now(),
    -- A deleted account keeps its row, so that its key stays revoked.
    deleted_at timestamptz
);

CREATE TYPE record_kind AS ENUM ('reminder', 'occurrence', 'place');

CREATE TABLE records (
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    -- The client's clock: decides which version of a record wins.
    updated_at timestamptz NOT NULL,
    -- The server's clock: the pull cursor, strictly increasing within an account.
    synced_at timestamptz NOT NULL,
    kind record_kind NOT NULL,
    deleted boolean NOT NULL,
    -- Whether the replaced version was live; null for the first version. An upsert's RETURNING
    -- cannot read the old row.
    was_live boolean,
    payload json NOT NULL,
    PRIMARY KEY (account_id, id, kind),
    UNIQUE (account_id, synced_at)
);

-- +goose Down
DROP TABLE records;
DROP TYPE record_kind;
DROP TABLE accounts;
