import { validateEntry } from '@/domain/backup/entryValidation';
import type { RecordType } from '@/domain/records';

import { ONE_RECORD_OF_EACH_TYPE } from '../../support/backupFiles';
import {
  buildGames,
  buildOwnSubMatch,
  buildTeammateSubMatch,
  LOST_GAMES,
} from '../../support/records';

function buildEntry(type: RecordType, fields: object): object {
  return { type, record: { ...ONE_RECORD_OF_EACH_TYPE[type]![0], ...fields } };
}

test.each<[string, RecordType, object]>([
  ['a field of a newer version', 'Player', { rating: { points: 1450 } }],
  ['29 February of a leap year', 'Practice', { date: '2024-02-29' }],
  ['a timestamp with a UTC offset', 'Goal', { updatedAt: '2027-01-01T09:00:00+09:00' }],
  ['a target with decimals', 'Goal', { metric: 'practiceHours', target: 7.5 }],
  ['a team match without team names', 'TeamMatch', { myTeam: '', theirTeam: '' }],
  ['a game count without points', 'Match', { games: [], gameTotals: { my: 3, their: 0 } }],
  [
    'an unfinished game before a retirement',
    'Match',
    { games: buildGames('7-9'), termination: { reason: 'retired', result: 'win' }, gamesWon: 0 },
  ],
])('keeps %s', (_description, type, fields) => {
  const entry = buildEntry(type, fields);

  expect(validateEntry(entry)).toEqual({ entry });
});

test.each<[RecordType, string, unknown]>([
  ['Practice', 'date', '2027-02-29'],
  ['Practice', 'date', '2027-13-01'],
  ['Practice', 'date', '21/01/2027'],
  ['Practice', 'startTime', '24:00'],
  ['Practice', 'durationMin', '60'],
  ['Practice', 'notes', null],
  ['Player', 'id', '{00000000-0000-4000-8000-000000000001}'],
  ['Player', 'updatedAt', '2027-01-01T09:00:00'],
  ['Player', 'updatedAt', '2027-04-31T09:00:00Z'],
  ['Player', 'updatedAt', '1969-12-31T23:59:59Z'],
  ['Player', 'deleted', true],
  ['Player', 'style', 'blocker'],
  ['Tournament', 'endDate', '2027-01-20'],
  ['Goal', 'end', '2026-12-31'],
  ['Match', 'bestOf', 4],
  ['Match', 'opponentIds', []],
])('rejects a %s whose %s is %j', (type, field, value) => {
  expect(validateEntry(buildEntry(type, { [field]: value }))).toEqual({
    error: { code: 'invalidField', field },
  });
});

test.each([
  [null, { code: 'invalidField', field: 'record' }],
  [{ type: 'Match' }, { code: 'missingField', field: 'record' }],
  [
    { type: 'Racket', record: {} },
    { code: 'invalidField', field: 'type' },
  ],
])('rejects the entry %j', (entry, error) => {
  expect(validateEntry(entry)).toEqual({ error });
});

test('requires the result of a teammate, which cannot be computed', () => {
  const rubbers = [{ order: 1, format: 'singles', played: false }];

  expect(validateEntry(buildEntry('TeamMatch', { rubbers }))).toEqual({
    error: { code: 'missingField', field: 'rubbers[0].result' },
  });
});

test.each<[string, unknown, string, number]>([
  ['location', 'a'.repeat(101), 'textTooLong', 100],
  ['notes', 'a'.repeat(5001), 'textTooLong', 5000],
  ['durationMin', 1441, 'aboveLimit', 1440],
])('reports the limit that %s exceeds', (field, value, code, limit) => {
  expect(validateEntry(buildEntry('Practice', { [field]: value }))).toEqual({
    error: { code, field, limit },
  });
});

test.each([
  ['larger than 64 KB in UTF-8', '球'.repeat(22_000)],
  ['nested more than 10 levels deep', JSON.parse('['.repeat(10) + ']'.repeat(10))],
])('rejects a record that is %s, as sync would', (_description, unknownField) => {
  expect(validateEntry(buildEntry('Player', { unknownField }))).toEqual({
    error: { code: 'recordTooLarge' },
  });
});

test('locates an impossible game within a team match', () => {
  const rubbers = [
    buildTeammateSubMatch('win'),
    buildOwnSubMatch({ games: buildGames('11-5 11-6 11-10') }),
  ];

  expect(validateEntry(buildEntry('TeamMatch', { rubbers }))).toEqual({
    error: { code: 'invalidGame', subMatchIndex: 1, gameIndex: 2, gameErrorCode: 'marginTooSmall' },
  });
});

test('rejects a game count of 4-0 in a best of 5', () => {
  expect(
    validateEntry(buildEntry('Match', { games: [], gameTotals: { my: 4, their: 0 } })),
  ).toEqual({
    error: { code: 'gameTotalsInvalid' },
  });
});

test('rejects a team match with more results than scheduled sub-matches', () => {
  const entry = buildEntry('TeamMatch', { scheduledSubMatchCount: 5, unlistedWinCount: 4 });

  expect(validateEntry(entry)).toEqual({ error: { code: 'moreResultsThanScheduled' } });
});

test('replaces a result that contradicts the games', () => {
  expect(validateEntry(buildEntry('Match', { games: LOST_GAMES, result: 'win' }))).toMatchObject({
    entry: { record: { result: 'loss', gamesWon: 0, gamesLost: 3 } },
  });
});

test('computes the results that a team match lacks', () => {
  const rubbers = Array(3).fill({ ...buildOwnSubMatch(), result: undefined });
  const entry = buildEntry('TeamMatch', { rubbers, result: undefined, won: undefined });

  expect(validateEntry(entry)).toMatchObject({
    entry: { record: { result: 'win', won: 3, lost: 0 } },
  });
});
