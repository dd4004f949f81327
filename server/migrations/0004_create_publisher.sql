CREATE TABLE publisher_accounts (
    email VARCHAR(254) NOT NULL PRIMARY KEY,
    password_hash VARCHAR(255) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A token is valid only while its row exists.
CREATE TABLE publisher_sessions (
    id CHAR(32) NOT NULL PRIMARY KEY,
    email VARCHAR(254) NOT NULL,
    expires_at DATETIME NOT NULL,
    FOREIGN KEY (email) REFERENCES publisher_accounts (email) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- One row. Every write to scans, categories or books increments it first, and every instance polls it.
CREATE TABLE change_counters (
    id TINYINT UNSIGNED NOT NULL PRIMARY KEY,
    scans BIGINT UNSIGNED NOT NULL,
    library BIGINT UNSIGNED NOT NULL
);

INSERT INTO change_counters VALUES (1, 0, 0);

CREATE TABLE publisher_categories (
    id VARCHAR(64) NOT NULL PRIMARY KEY,
    title_en VARCHAR(200) NOT NULL,
    title_he VARCHAR(200) NOT NULL,
    position INT UNSIGNED NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- content_id and replacement_id name directories under DATA_DIRECTORY/content.
-- A book is published while it has a download file.
CREATE TABLE publisher_books (
    id VARCHAR(64) NOT NULL PRIMARY KEY,
    category_id VARCHAR(64) NOT NULL,
    title_en VARCHAR(200) NOT NULL,
    title_he VARCHAR(200) NOT NULL,
    position INT UNSIGNED NOT NULL,
    content_id CHAR(32) NOT NULL,
    replacement_id CHAR(32),
    download_sha256 CHAR(64),
    download_byte_count INT UNSIGNED NOT NULL,
    version INT UNSIGNED NOT NULL,
    FOREIGN KEY (category_id) REFERENCES publisher_categories (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE scans (
    id VARCHAR(64) NOT NULL PRIMARY KEY,
    revision INT UNSIGNED NOT NULL,
    title VARCHAR(200) NOT NULL,
    language VARCHAR(8) NOT NULL,
    page_count INT UNSIGNED NOT NULL,
    content_id CHAR(32) NOT NULL,
    state VARCHAR(16) NOT NULL,
    received_at DATETIME(3) NOT NULL,
    published_book_id VARCHAR(64),
    INDEX scans_by_state (state, received_at),
    FOREIGN KEY (published_book_id) REFERENCES publisher_books (id) ON DELETE SET NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE mail_jobs (
    scan_id VARCHAR(64) NOT NULL,
    revision INT UNSIGNED NOT NULL,
    failure_count INT UNSIGNED NOT NULL,
    available_at DATETIME(3) NOT NULL,
    PRIMARY KEY (scan_id, revision),
    FOREIGN KEY (scan_id) REFERENCES scans (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
