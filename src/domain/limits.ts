/** Applies to names, titles and locations. */
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTES_LENGTH = 5000;
export const MIN_SCHEDULED_SUB_MATCH_COUNT = 2;
export const MAX_SUB_MATCH_COUNT = 30;
export const MAX_DURATION_MIN = 24 * 60;
export const MAX_GOAL_TARGET = 10_000;
