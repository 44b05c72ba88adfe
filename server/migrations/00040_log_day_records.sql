-- +goose Up
-- A record about a log day can be made long after that day, so it is found by its date.
CREATE INDEX logbook_records_date_idx ON logbook_records (driver_id, (payload ->> 'date'));

-- +goose Down
DROP INDEX logbook_records_date_idx;
