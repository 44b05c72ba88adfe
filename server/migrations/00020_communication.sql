-- +goose Up
CREATE TABLE sos_flags (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    vehicle_id uuid REFERENCES vehicles,
    lat double precision,
    lon double precision,
    location_name text,
    status text NOT NULL CHECK (status IN ('sent', 'cancelled', 'acknowledged')),
    occurred_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    acknowledged_by uuid REFERENCES users ON DELETE SET NULL,
    acknowledged_at timestamptz,
    next_email_at timestamptz
);
CREATE INDEX sos_flags_fleet_idx ON sos_flags (fleet_id, occurred_at, id);
CREATE INDEX sos_flags_driver_idx ON sos_flags (driver_id, occurred_at, id);
CREATE INDEX sos_flags_open_idx ON sos_flags (fleet_id) WHERE status = 'sent';
CREATE INDEX sos_flags_email_idx ON sos_flags (next_email_at) WHERE next_email_at IS NOT NULL;

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    is_from_driver boolean NOT NULL,
    text text NOT NULL,
    photo_id uuid,
    occurred_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);
CREATE INDEX messages_conversation_idx ON messages (driver_id, created_at, id);
CREATE INDEX messages_unread_idx ON messages (fleet_id, driver_id) WHERE read_at IS NULL;
CREATE INDEX messages_sender_idx ON messages (sender_id);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The driver whose name or words the entry shows, so that it is deleted with their data.
    subject_id uuid REFERENCES users ON DELETE CASCADE,
    group_key text,
    category text NOT NULL,
    title jsonb NOT NULL,
    body jsonb NOT NULL,
    screen text NOT NULL,
    params jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);
CREATE INDEX notifications_user_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (user_id, created_at) WHERE read_at IS NULL;
CREATE INDEX notifications_subject_idx ON notifications (subject_id) WHERE subject_id IS NOT NULL;
CREATE INDEX notifications_created_at_idx ON notifications (created_at);
CREATE INDEX notifications_group_idx ON notifications (group_key) WHERE read_at IS NULL;

CREATE TABLE notification_preferences (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    muted_categories jsonb NOT NULL
);

-- +goose Down
DROP TABLE notification_preferences, notifications, messages, sos_flags;
