-- +goose Up
CREATE TABLE fleets (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    timezone text NOT NULL,
    cycle_rule text NOT NULL CHECK (cycle_rule IN ('US70_8', 'US60_7')),
    office_address text NOT NULL,
    usdot_number text NOT NULL,
    invite_code text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    role text NOT NULL CHECK (role IN ('driver', 'manager')),
    display_name text NOT NULL,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    licence_no text NOT NULL,
    locale text NOT NULL,
    token_version integer NOT NULL,
    deactivated_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX users_fleet_id_idx ON users (fleet_id);

CREATE TABLE reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE outgoing_emails (
    id uuid PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    unit_no text NOT NULL,
    plate text NOT NULL,
    out_of_service boolean NOT NULL,
    retired boolean NOT NULL
);
CREATE UNIQUE INDEX vehicles_unit_no_idx ON vehicles (fleet_id, lower(unit_no));

-- +goose Down
DROP TABLE vehicles, outgoing_emails, reset_codes, users, fleets;
