const BYTES_PER_MEGABYTE = 1024 * 1024;

// Text lengths count code points, after trimming.
export const TITLE_LENGTH = { min: 3, max: 120 };
export const DESCRIPTION_LENGTH = { min: 10, max: 4000 };
export const MESSAGE_LENGTH = { min: 1, max: 4000 };
export const NAME_LENGTH = { min: 1, max: 120 };
export const PASSWORD_LENGTH = { min: 10, max: 200 };

export const MAX_PHOTO_COUNT = 5;
export const MAX_FILE_COUNT = 5;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_DOCUMENT_BYTES = 20 * BYTES_PER_MEGABYTE;

// A thread that has needed a reply for this long is overdue.
export const OVERDUE_REPLY_HOURS = 48;

export const DEFAULT_PAGE_SIZE = 25;
export const MAX_PAGE_SIZE = 100;
