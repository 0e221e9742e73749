import { toMatchInput } from '@/domain/matchEntry/initialInput';
import {
  hasErrors,
  validateMatchInput,
  type MatchErrors,
} from '@/domain/matchEntry/matchValidation';
import type { MatchRecord } from '@/domain/records';

import { buildMatch, buildOwnSubMatch, buildTeamMatch } from '../../support/records';

const WALKOVER = {
  opponentIds: [],
  games: [],
  termination: { reason: 'walkover', result: 'win' } as const,
};

function validateRecord(match: MatchRecord): MatchErrors {
  return validateMatchInput(toMatchInput(match));
}

test('a singles needs an opponent, also for a walkover', () => {
  expect(validateRecord(buildMatch(WALKOVER)).ownMatch.opponents).toBe('opponentRequired');
});

test('a walkover inside a team match needs no opponent', () => {
  expect(hasErrors(validateRecord(buildTeamMatch({ rubbers: [buildOwnSubMatch(WALKOVER)] })))).toBe(
    false,
  );
});

test('a doubles needs a partner', () => {
  expect(
    validateRecord(buildMatch({ format: 'doubles', opponentIds: ['a', 'b'] })).ownMatch.partner,
  ).toBe('partnerRequired');
});

test.each([
  ['a', 'a', 'b'],
  ['a', 'b', 'b'],
])('rejects the partner %s with the opponents %s and %s', (partnerId, ...opponentIds) => {
  expect(
    validateRecord(buildMatch({ format: 'doubles', partnerId, opponentIds })).ownMatch.opponents,
  ).toBe('duplicatePlayer');
});

test('rejects more results than scheduled sub-matches', () => {
  const teamMatch = buildTeamMatch({
    scheduledSubMatchCount: 10,
    unlistedWinCount: 6,
    unlistedLossCount: 5,
  });

  expect(validateRecord(teamMatch).team.resultCount).toBe('moreResultsThanScheduled');
});

test('rejects more than 30 sub-matches', () => {
  expect(validateRecord(buildTeamMatch({ unlistedWinCount: 31 })).team.resultCount).toBe(
    'tooManySubMatches',
  );
});

test.each([1, 31])('rejects %d scheduled sub-matches', (scheduledSubMatchCount) => {
  expect(validateRecord(buildTeamMatch({ scheduledSubMatchCount })).team.scheduledCount).toBe(
    'scheduledCountInvalid',
  );
});

test('rejects notes of 5,001 characters', () => {
  expect(validateRecord(buildMatch({ notes: 'a'.repeat(5001) })).notes).toBe('notesTooLong');
});
