-- +goose Up
CREATE TABLE files (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    -- A file that loses its uploader stays only while a record refers to it.
    uploaded_by uuid REFERENCES users ON DELETE SET NULL,
    storage_key text NOT NULL,
    mime_type text NOT NULL,
    size_bytes bigint NOT NULL,
    -- The time at which the cleanup job next checks whether any record refers to the file.
    cleanup_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX files_uploaded_by_idx ON files (uploaded_by);
CREATE INDEX files_cleanup_at_idx ON files (cleanup_at) WHERE cleanup_at IS NOT NULL;

-- file_id has no foreign key, because a record arrives before its files.
CREATE TABLE file_attachments (
    file_id uuid NOT NULL,
    fleet_id uuid NOT NULL REFERENCES fleets,
    attached_by uuid REFERENCES users ON DELETE SET NULL,
    -- False when a driver made the record, who can share only their own uploads.
    is_by_manager boolean NOT NULL,
    driver_id uuid REFERENCES users ON DELETE CASCADE,
    is_fleet_wide boolean NOT NULL,
    is_legal_record boolean NOT NULL
);
CREATE UNIQUE INDEX file_attachments_file_id_idx ON file_attachments (
    file_id, attached_by, coalesce(driver_id, fleet_id), is_fleet_wide, is_legal_record
);
CREATE INDEX file_attachments_attached_by_idx ON file_attachments (attached_by);
CREATE INDEX file_attachments_driver_id_idx ON file_attachments (driver_id);

CREATE TABLE documents (
    id uuid PRIMARY KEY,
    fleet_id uuid NOT NULL REFERENCES fleets,
    driver_id uuid REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX documents_fleet_id_idx ON documents (fleet_id, created_at DESC, id DESC);
CREATE INDEX documents_driver_id_idx ON documents (driver_id);
CREATE UNIQUE INDEX documents_file_id_idx ON documents (file_id);

-- +goose Down
DROP TABLE documents, file_attachments, files;
