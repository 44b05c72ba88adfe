-- +goose Up
CREATE TABLE safety_events (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL,
    severity integer NOT NULL CHECK (severity BETWEEN 1 AND 3),
    occurred_at timestamptz NOT NULL,
    lat double precision,
    lon double precision,
    location_name text,
    media_file_id uuid,
    media_kind text CHECK (media_kind IN ('image', 'video')),
    acknowledged_at timestamptz,
    driver_comment text,
    commented_at timestamptz,
    voided_at timestamptz,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX safety_events_fleet_idx ON safety_events (fleet_id, occurred_at, id);
CREATE INDEX safety_events_driver_idx ON safety_events (driver_id, occurred_at);
CREATE INDEX safety_events_unacknowledged_idx ON safety_events (driver_id) WHERE acknowledged_at IS NULL AND voided_at IS NULL;

CREATE TABLE coaching_tasks (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    event_id uuid REFERENCES safety_events ON DELETE SET NULL,
    module_id uuid REFERENCES training_modules ON DELETE SET NULL,
    note text NOT NULL,
    due_date date NOT NULL,
    completed_at timestamptz,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX coaching_tasks_fleet_idx ON coaching_tasks (fleet_id, created_at, id);
CREATE INDEX coaching_tasks_driver_idx ON coaching_tasks (driver_id, completed_at);

CREATE TABLE kudos (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX kudos_fleet_idx ON kudos (fleet_id, created_at, id);
CREATE INDEX kudos_driver_idx ON kudos (driver_id, created_at, id);

CREATE TABLE awards (
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    badge_code text NOT NULL,
    awarded_at timestamptz NOT NULL,
    PRIMARY KEY (driver_id, badge_code)
);

-- Derived rows, one for each log day with driving or distance. streak and total_distance_km are running values.
CREATE TABLE daily_stats (
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date date NOT NULL,
    distance_km double precision NOT NULL,
    drive_seconds integer NOT NULL,
    safe_day boolean NOT NULL,
    streak integer NOT NULL,
    total_distance_km double precision NOT NULL,
    PRIMARY KEY (driver_id, date)
);
CREATE INDEX daily_stats_safe_day_idx ON daily_stats (driver_id, date) WHERE safe_day;

-- How far each driver's daily_stats have been calculated.
CREATE TABLE stat_states (
    driver_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    version bigint NOT NULL,
    refresh_from timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    streak integer NOT NULL,
    best_streak integer NOT NULL,
    total_distance_km double precision NOT NULL
);

-- +goose Down
DROP TABLE stat_states, daily_stats, awards, kudos, coaching_tasks, safety_events;
