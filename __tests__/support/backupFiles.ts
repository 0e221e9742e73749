import type { PickedFile } from '@/services/types';

import {
  buildCategory,
  buildGoal,
  buildMatch,
  buildOwnSubMatch,
  buildPlannedEvent,
  buildPlayer,
  buildPractice,
  buildTeamMatch,
  buildTeammateSubMatch,
  buildTournament,
  toChanges,
  type RecordsByType,
} from './records';

export const ONE_RECORD_OF_EACH_TYPE: RecordsByType = {
  Player: [buildPlayer({ name: '佐藤 "Yui" O\'Neill', notes: "Long pips\r\n\\ 🏓 '); --" })],
  Tournament: [buildTournament()],
  Category: [buildCategory()],
  Match: [buildMatch()],
  TeamMatch: [
    buildTeamMatch({
      date: '2027-01-20',
      rubbers: [buildOwnSubMatch(), buildTeammateSubMatch('loss')],
    }),
  ],
  Practice: [buildPractice()],
  PlannedEvent: [buildPlannedEvent()],
  Goal: [buildGoal()],
};

/** An export file of version 1. `fields` replace its top-level fields. */
export function buildBackupJson(records: RecordsByType, fields: object = {}): string {
  const content = {
    format: 'rallybook-journal',
    version: 1,
    exportedAt: '2027-01-02T12:00:00.000Z',
    records: toChanges(records),
    ...fields,
  };
  return JSON.stringify(content, null, 2);
}

export function buildPickedFile(text: string): PickedFile {
  return { name: 'export.json', sizeBytes: Buffer.byteLength(text), readText: async () => text };
}
