-- +goose Up
CREATE TABLE forms (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    name text NOT NULL,
    tiles jsonb NOT NULL
);
CREATE INDEX forms_fleet_idx ON forms (fleet_id);

CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    form_id uuid REFERENCES forms ON DELETE SET NULL,
    title text NOT NULL,
    -- A copy of the form's tiles at the time of assignment.
    tiles jsonb NOT NULL DEFAULT '[]',
    answers jsonb NOT NULL DEFAULT '[]',
    completed_tile_count integer NOT NULL DEFAULT 0,
    due_at timestamptz,
    created_at timestamptz NOT NULL,
    completed_at timestamptz,
    cancelled_at timestamptz
);
CREATE INDEX tasks_form_idx ON tasks (form_id);
CREATE INDEX tasks_driver_idx ON tasks (driver_id, completed_at, id);
CREATE INDEX tasks_open_idx ON tasks (fleet_id, created_at, id) WHERE completed_at IS NULL AND cancelled_at IS NULL;
CREATE INDEX tasks_done_idx ON tasks (fleet_id, completed_at, id) WHERE completed_at IS NOT NULL;

-- +goose Down
DROP TABLE tasks, forms;
