-- Each body is a JSON document that is always read whole. Ids are ASCII slugs.

CREATE TABLE catalogs (
    id TINYINT UNSIGNED NOT NULL PRIMARY KEY,
    body JSON NOT NULL,
    imported_at DATETIME NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE outlines (
    book_id VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
    body JSON NOT NULL,
    imported_at DATETIME NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE passages (
    id VARCHAR(1000) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
    book_id VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    segment_count INT UNSIGNED NOT NULL,
    body JSON NOT NULL,
    imported_at DATETIME NOT NULL,
    INDEX passages_by_book (book_id, imported_at, segment_count)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE passage_links (
    passage_id VARCHAR(1000) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    kind VARCHAR(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    body JSON NOT NULL,
    imported_at DATETIME NOT NULL,
    PRIMARY KEY (passage_id, kind)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A worker claims a job by moving available_at past its lease, so a crashed worker's job returns.
CREATE TABLE import_jobs (
    id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    kind VARCHAR(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    book_id VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    priority TINYINT UNSIGNED NOT NULL,
    next_step INT UNSIGNED NOT NULL DEFAULT 0,
    failure_count INT UNSIGNED NOT NULL DEFAULT 0,
    available_at DATETIME NOT NULL,
    UNIQUE INDEX import_jobs_by_target (kind, book_id),
    INDEX import_jobs_by_priority (priority, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
