import { exceedsByteLength } from '@/domain/backup/sizes';

/** Distinguishes an export from any other JSON file. */
export const BACKUP_FORMAT = 'rallybook-journal';

/** Increase it for any change but a new optional field, which older apps keep without reading. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
export const MAX_BACKUP_RECORD_COUNT = 100_000;

export function exceedsRestoreLimits(json: string, recordCount: number): boolean {
  return recordCount > MAX_BACKUP_RECORD_COUNT || exceedsByteLength(json, MAX_BACKUP_BYTES);
}
