-- The app chooses revision numbers, so the first one that arrives can have any value.
ALTER TABLE scans ADD COLUMN is_update BOOLEAN NOT NULL DEFAULT FALSE;
