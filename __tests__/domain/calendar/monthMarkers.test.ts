import { buildMonthMarkers, type DayMarkers } from '@/domain/calendar/monthMarkers';

import {
  buildJournal,
  buildMatch,
  buildPlannedEvent,
  buildPractice,
  buildTeamMatch,
  buildTournament,
  TODAY,
  type RecordsByType,
} from '../../support/records';

const MONDAY = 1;

function buildJanuary(records: RecordsByType): Map<string, DayMarkers> {
  return buildMonthMarkers(buildJournal(records), '2027-01-01', MONDAY, 'all');
}

function listBandCells(startDate: string, endDate: string): object[] {
  return [...buildJanuary({ Tournament: [buildTournament({ startDate, endDate })] })]
    .filter(([, { counts }]) => counts.tournament > 0)
    .map(([date, { continuesBefore, continuesAfter }]) => ({
      date,
      continuesBefore,
      continuesAfter,
    }));
}

test('counts each type of marker on a day', () => {
  const markers = buildJanuary({
    Practice: [buildPractice()],
    Match: [buildMatch()],
    TeamMatch: [buildTeamMatch()],
    PlannedEvent: [buildPlannedEvent()],
    Tournament: [buildTournament()],
  });

  expect(markers.get(TODAY)?.counts).toEqual({ practice: 1, match: 2, training: 1, tournament: 1 });
});

test('runs a band across the days of a tournament, into the adjacent month', () => {
  expect(listBandCells('2027-01-30', '2027-02-01')).toEqual([
    { date: '2027-01-30', continuesBefore: false, continuesAfter: true },
    { date: '2027-01-31', continuesBefore: true, continuesAfter: true },
    { date: '2027-02-01', continuesBefore: true, continuesAfter: false },
  ]);
});

test('continues the band of a tournament that starts before the grid', () => {
  expect(listBandCells('2026-12-26', '2026-12-28')).toEqual([
    { date: '2026-12-28', continuesBefore: true, continuesAfter: false },
  ]);
});

test('marks only the first day of a league season', () => {
  expect(listBandCells('2027-01-09', '2027-05-30')).toEqual([
    { date: '2027-01-09', continuesBefore: false, continuesAfter: false },
  ]);
});
