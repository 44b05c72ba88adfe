-- +goose Up
CREATE TABLE dvirs (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    vehicle_id uuid NOT NULL REFERENCES vehicles,
    -- The driver's sync version at which the report arrived.
    version bigint NOT NULL DEFAULT 0,
    type text NOT NULL CHECK (type IN ('pre', 'post')),
    odometer_km integer NOT NULL CHECK (odometer_km BETWEEN 0 AND 3000000),
    unsafe boolean NOT NULL,
    signature_file_id uuid NOT NULL,
    acknowledged_defect_ids jsonb NOT NULL,
    signed_at timestamptz NOT NULL
);
CREATE INDEX dvirs_driver_idx ON dvirs (driver_id, signed_at, id);
CREATE INDEX dvirs_version_idx ON dvirs (driver_id, version);
CREATE INDEX dvirs_vehicle_idx ON dvirs (vehicle_id, signed_at, id);
CREATE INDEX dvirs_fleet_idx ON dvirs (fleet_id, signed_at, id);

-- An open defect outlives its report and its driver.
CREATE TABLE defects (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    vehicle_id uuid NOT NULL REFERENCES vehicles,
    dvir_id uuid REFERENCES dvirs ON DELETE SET NULL,
    reported_by uuid REFERENCES users ON DELETE SET NULL,
    reported_at timestamptz NOT NULL,
    code text NOT NULL,
    note text NOT NULL,
    photo_file_ids jsonb NOT NULL,
    unsafe boolean NOT NULL,
    outcome text CHECK (outcome IN ('repaired', 'noRepairNeeded')),
    resolution_note text,
    resolved_by uuid REFERENCES users ON DELETE SET NULL,
    resolved_at timestamptz,
    -- When a driver signed a pre-trip report that showed the resolution (49 CFR 396.13(c)).
    reviewed_at timestamptz,
    CHECK ((outcome IS NULL) = (resolved_at IS NULL))
);
CREATE INDEX defects_dvir_idx ON defects (dvir_id);
CREATE INDEX defects_reporter_idx ON defects (reported_by, reported_at);
CREATE INDEX defects_open_idx ON defects (fleet_id, reported_at, id) WHERE resolved_at IS NULL;
CREATE INDEX defects_resolved_idx ON defects (fleet_id, resolved_at, id) WHERE resolved_at IS NOT NULL;
CREATE INDEX defects_unreviewed_idx ON defects (fleet_id) WHERE reviewed_at IS NULL;
CREATE INDEX defects_blocking_idx ON defects (vehicle_id) WHERE unsafe AND resolved_at IS NULL;

-- +goose Down
DROP TABLE defects, dvirs;
