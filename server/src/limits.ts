export const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_PUSH_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_AUTH_BODY_BYTES = 4 * 1024;
export const MAX_RECORD_BYTES = 64 * 1024;
export const MAX_RECORD_DEPTH = 10;
export const PULL_PAGE_SIZE = 500;

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_SUB_MATCH_COUNT = 30;
export const MAX_DURATION_MIN = 24 * 60;
