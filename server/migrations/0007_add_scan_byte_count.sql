-- The size that counts towards SCAN_QUOTA_MB.
ALTER TABLE scans ADD COLUMN byte_count BIGINT UNSIGNED NOT NULL DEFAULT 0;
