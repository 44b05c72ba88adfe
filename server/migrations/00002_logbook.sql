-- +goose Up
CREATE TABLE sync_states (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    version bigint NOT NULL,
    last_contact_at timestamptz NOT NULL
);

CREATE TABLE duty_events (
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id text NOT NULL,
    occurred_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('OFF', 'SB', 'D', 'ON')),
    start_at timestamptz NOT NULL,
    end_at timestamptz,
    origin text NOT NULL CHECK (origin IN ('driver', 'auto', 'edit')),
    special_category text,
    vehicle_id uuid REFERENCES vehicles,
    lat double precision,
    lon double precision,
    location_name text,
    note text,
    edit_reason text,
    PRIMARY KEY (driver_id, id)
);
CREATE INDEX duty_events_start_idx ON duty_events (driver_id, start_at);
CREATE INDEX duty_events_version_idx ON duty_events (driver_id, version);
CREATE INDEX duty_events_edit_idx ON duty_events (driver_id, end_at) WHERE end_at IS NOT NULL;

-- Append-only logbook records other than duty events, stored as the payloads of their sync items.
CREATE TABLE logbook_records (
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id text NOT NULL,
    occurred_at timestamptz NOT NULL,
    kind text NOT NULL,
    payload jsonb NOT NULL,
    PRIMARY KEY (driver_id, id)
);
CREATE INDEX logbook_records_kind_idx ON logbook_records (driver_id, kind, occurred_at);
CREATE INDEX logbook_records_version_idx ON logbook_records (driver_id, version);

CREATE TABLE log_days (
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date date NOT NULL,
    violations jsonb NOT NULL,
    PRIMARY KEY (driver_id, date)
);

-- When to recalculate a driver whose last known status is Driving, if no sync arrives first.
CREATE TABLE violation_checks (
    driver_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    due_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE violation_checks, log_days, logbook_records, duty_events, sync_states;
