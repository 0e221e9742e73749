/** Distinguishes an export from any other JSON file. */
export const BACKUP_FORMAT = 'rallybook-journal';

/** Increase only for a change that older apps would misread. They keep unknown fields. */
export const BACKUP_VERSION = 1;
