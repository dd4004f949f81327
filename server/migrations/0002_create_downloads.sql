-- The current file of each book and of each commentary on it. commentator_id is empty for the book's own text.
-- A commentary addresses paragraphs by index, so it fits only the text file named in text_sha256.
CREATE TABLE download_files (
    book_id VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    commentator_id VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    sha256 CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    text_sha256 CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    byte_count INT UNSIGNED NOT NULL,
    built_at DATETIME NOT NULL,
    PRIMARY KEY (book_id, commentator_id),
    INDEX download_files_by_sha256 (sha256)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- id is the SHA-256 of request. A row with a failure is not claimed; it waits to be reported to a client.
CREATE TABLE download_jobs (
    id CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
    request JSON NOT NULL,
    failure VARCHAR(32) CHARACTER SET ascii COLLATE ascii_bin,
    available_at DATETIME(3) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
