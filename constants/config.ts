const DAY_MS = 24 * 60 * 60 * 1000;

export const DATABASE_NAME = 'nekudot.db';

/** Long enough for the server to import a book from the provider on first use. */
export const API_TIMEOUT_MS = 30_000;

export const POSITION_DEBOUNCE_MS = 500;

/** A cached document older than this is still shown at once, and is refreshed in the background. */
export const CATALOG_MAX_AGE_MS = DAY_MS;
export const TEXT_MAX_AGE_MS = 7 * DAY_MS;

/** A portion that comes round again after this long starts from its beginning. Daily Psalms returns within a month. */
export const PORTION_POSITION_MAX_AGE_MS = 21 * DAY_MS;

export const DOWNLOADS_DIRECTORY_NAME = 'downloads';
export const VOICES_DIRECTORY_NAME = 'voices';
export const SCANS_DIRECTORY_NAME = 'scans';
