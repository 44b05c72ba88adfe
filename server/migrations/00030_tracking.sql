-- +goose Up
-- Each row is one phone's running total. A day's distance is the sum over device_id.
CREATE TABLE daily_distances (
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date date NOT NULL,
    device_id text NOT NULL,
    distance_km double precision NOT NULL,
    PRIMARY KEY (driver_id, date, device_id)
);

-- One row for each driver, so that no track is stored.
CREATE TABLE driver_positions (
    driver_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    occurred_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE driver_positions, daily_distances;
