import { randomUUID } from 'node:crypto';
import type { RecordType } from '../../src/schemas/records.js';

const OPPONENT_ID = '7b0f3c1e-5a44-4d0b-9a53-0c2f6f1d8e21';
const GAMES = [
  { index: 0, my: 11, their: 8 },
  { index: 1, my: 9, their: 11 },
  { index: 2, my: 11, their: 5 },
  { index: 3, my: 12, their: 10 },
];
const SINGLES_WIN = {
  format: 'singles',
  bestOf: 5,
  opponentIds: [OPPONENT_ID],
  games: GAMES,
  result: 'win',
};

const REQUIRED_FIELDS: Record<RecordType, object> = {
  Practice: { date: '2026-03-14', durationMin: 90, items: [{ categoryKey: 'forehandDrive' }] },
  Match: { date: '2026-03-14', kind: 'official', ...SINGLES_WIN, gamesWon: 3, gamesLost: 1 },
  TeamMatch: {
    date: '2026-03-14',
    kind: 'official',
    myTeam: 'TTC Nord',
    theirTeam: 'AS Pongiste',
    rubbers: [
      { order: 1, played: true, ...SINGLES_WIN },
      { order: 2, played: false, format: 'doubles', result: 'loss' },
      { order: 3, played: true, ...SINGLES_WIN },
    ],
    result: 'win',
    won: 2,
    lost: 1,
  },
  Player: { name: 'Mika', hand: 'left', style: 'all-round', grip: 'penhold', isMe: false },
  Tournament: { name: 'Spring Open', startDate: '2026-03-14', endDate: '2026-03-15' },
  PlannedEvent: { type: 'training', title: 'Club night', date: '2026-03-20' },
  Goal: {
    metric: 'practiceHours',
    target: 7.5,
    period: 'month',
    start: '2026-03-01',
    end: '2026-03-31',
    status: 'active',
  },
  Category: { key: '0d6f5c0a-3a0e-4f5e-8c57-1f0b6f4c2a90', labelKey: '', custom: true },
};

export interface TestChange {
  type: RecordType;
  record: { id: string; updatedAt: string; deleted: boolean };
}

export function createChange(type: RecordType, fields: object = {}): TestChange {
  return {
    type,
    record: {
      id: randomUUID(),
      updatedAt: '2026-03-14T10:00:00.000Z',
      deleted: false,
      ...REQUIRED_FIELDS[type],
      ...fields,
    },
  };
}

export function createChanges(type: RecordType, changeCount: number): TestChange[] {
  return Array.from({ length: changeCount }, () => createChange(type));
}

export function editChange({ type, record }: TestChange, fields: object): TestChange {
  return { type, record: { ...record, ...fields } };
}
