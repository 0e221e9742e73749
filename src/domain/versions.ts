import type { Change, Edit } from './records';

/** Later than `previousUpdatedAt` even on a slow clock, so that last write wins keeps the edit. */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, nowMs: number): string {
  const earliestMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

export function getEditedId(edit: Edit): string {
  return 'record' in edit ? edit.record.id : edit.deletedId;
}

export function toChange(edit: Edit, updatedAt: string): Change {
  const record =
    'record' in edit
      ? { ...edit.record, updatedAt, deleted: false }
      : { id: edit.deletedId, updatedAt, deleted: true };
  return { type: edit.type, record } as Change;
}
