import {
  createRoundIndexes,
  getDefaultMatchDate,
  sortByDayAndRound,
} from '@/domain/tournaments/tournamentMatches';

import { buildMatch, buildTournament } from '../../support/records';

const ROUND_INDEXES = createRoundIndexes([
  ['Group stage', 'Semi-final', 'Final'],
  ['Gruppenphase', 'Halbfinale', 'Finale'],
]);

describe('sortByDayAndRound', () => {
  function sortRounds(newestFirstRounds: string[]): (string | undefined)[] {
    const matches = newestFirstRounds.map((round) => buildMatch({ round }));
    return sortByDayAndRound(matches, ROUND_INDEXES).map(({ round }) => round);
  }

  test('puts the last round first, in any language and letter case', () => {
    expect(sortRounds(['Group stage', 'final', 'Halbfinale'])).toEqual([
      'final',
      'Halbfinale',
      'Group stage',
    ]);
  });

  test('keeps an unknown round beside the match entered before it', () => {
    expect(sortRounds(['Play-off', 'Group stage', 'Final'])).toEqual([
      'Final',
      'Play-off',
      'Group stage',
    ]);
  });

  test('orders by day before round', () => {
    const matches = [
      buildMatch({ date: '2027-01-10', round: 'Group stage' }),
      buildMatch({ date: '2027-01-09', round: 'Final' }),
    ];

    expect(sortByDayAndRound(matches, ROUND_INDEXES).map(({ date }) => date)).toEqual([
      '2027-01-10',
      '2027-01-09',
    ]);
  });
});

test.each([
  ['2027-01-01', '2027-01-09'],
  ['2027-01-10', '2027-01-10'],
  ['2027-01-21', '2027-01-11'],
])('on %s, a match of a tournament from 9 to 11 January is dated %s', (today, expectedDate) => {
  const tournament = buildTournament({ startDate: '2027-01-09', endDate: '2027-01-11' });

  expect(getDefaultMatchDate(tournament, today)).toBe(expectedDate);
});
