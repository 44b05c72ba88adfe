-- +goose Up
CREATE TABLE routes (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets ON DELETE CASCADE,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    starts_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('assigned', 'active', 'done')),
    -- A cancelled route is kept, because a phone may still upload arrivals for it.
    cancelled_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX routes_fleet_idx ON routes (fleet_id, (status = 'done'), starts_at, id);
CREATE INDEX routes_fleet_start_idx ON routes (fleet_id, starts_at, id);
CREATE INDEX routes_driver_idx ON routes (driver_id, starts_at, id);
CREATE INDEX routes_driver_open_idx ON routes (driver_id) WHERE status <> 'done' AND cancelled_at IS NULL;

CREATE TABLE route_stops (
    route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
    sequence integer NOT NULL,
    name text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    dwell_minutes integer NOT NULL,
    arrived_at timestamptz,
    -- The time and ID of the latest stopArrival item, so that an older one cannot overwrite it.
    item_occurred_at timestamptz,
    item_id uuid,
    PRIMARY KEY (route_id, sequence)
);

CREATE TABLE saved_stops (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets ON DELETE CASCADE,
    name text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    dwell_minutes integer NOT NULL
);
CREATE UNIQUE INDEX saved_stops_name_idx ON saved_stops (fleet_id, lower(name));

-- +goose Down
DROP TABLE saved_stops, route_stops, routes;
