-- +goose Up
CREATE TABLE training_modules (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    title text NOT NULL,
    cards jsonb NOT NULL DEFAULT '[]',
    quiz jsonb NOT NULL DEFAULT '[]',
    -- Counts changes of the quiz, so that answers are graded only against the questions that were shown.
    quiz_version integer NOT NULL DEFAULT 1,
    -- A starter module's content by locale, until a manager edits it.
    translations jsonb,
    archived boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX training_modules_fleet_id_idx ON training_modules (fleet_id);

CREATE TABLE training_assignments (
    id uuid PRIMARY KEY,
    module_id uuid NOT NULL REFERENCES training_modules,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    assigned_at timestamptz NOT NULL DEFAULT now(),
    -- The latest time at which the driver finished the cards.
    viewed_at timestamptz,
    attempt_count integer NOT NULL DEFAULT 0,
    -- The best score of any attempt.
    score_pct integer,
    -- The first pass. A retake never changes it.
    passed_at timestamptz,
    UNIQUE (module_id, driver_id)
);
CREATE INDEX training_assignments_driver_id_idx ON training_assignments (driver_id);

-- +goose Down
DROP TABLE training_assignments, training_modules;
