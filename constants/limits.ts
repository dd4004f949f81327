export const MAX_NAME_LENGTH = 200;
export const MAX_LAYER_COUNT = 30;
export const MIN_TEXT_SCALE = 1;
export const MAX_TEXT_SCALE = 4;
export const MAX_CACHE_BYTES = 100_000_000;

export const MAX_IMAGE_MEGAPIXELS = 110;
export const MAX_PDF_MEGABYTES = 500;
export const MAX_SCAN_PAGE_COUNT = 2000;
export const MAX_SCAN_UPLOAD_MEGABYTES = 500;

export const MAX_VISIT_COUNT = 100;
export const MAX_BACKUP_MEGABYTES = 500;
