-- The current model of each file format, so that instances of two releases can run side by side.
-- Its file is vowelizer/{sha256} in the data directory.
CREATE TABLE vowelizer_models (
    format_version INT UNSIGNED NOT NULL PRIMARY KEY,
    sha256 CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    source_segment_count BIGINT UNSIGNED NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The vowelled texts of one layer of a section. commentator_id is empty for the book's own text.
-- A row is valid only for the source text and the model that it names.
CREATE TABLE vowelized_layers (
    section_id VARCHAR(1000) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    commentator_id VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    book_id VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    source_sha256 CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    model_sha256 CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    body JSON NOT NULL,
    PRIMARY KEY (section_id, commentator_id),
    INDEX vowelized_layers_by_book (book_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
