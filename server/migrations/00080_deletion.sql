-- +goose Up
-- A deletion request frees the email address at once, while the row stays with the legal records.
ALTER TABLE users
    ALTER COLUMN email DROP NOT NULL,
    ADD COLUMN deletion_requested_at timestamptz;
CREATE INDEX users_deletion_requested_idx ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- +goose Down
UPDATE users SET email = id::text WHERE email IS NULL;
ALTER TABLE users
    ALTER COLUMN email SET NOT NULL,
    DROP COLUMN deletion_requested_at;
