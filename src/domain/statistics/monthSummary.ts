import { sliceByDateRange } from '../datedRecords';
import { getMonthRange, type LocalDate } from '../dates';
import type { Journal } from '../journal';
import { filterByKind, type KindFilter } from '../matches/matchFilter';
import type { Practice } from '../records';
import { summarizeResults, type ResultSummary } from './winLossRecord';

export interface MonthSummary {
  results: ResultSummary;
  practiceMinutes: number;
  practiceCount: number;
}

export function sumPracticeMinutes(practices: readonly Practice[]): number {
  return practices.reduce((total, practice) => total + practice.durationMin, 0);
}

export function summarizeMonth(
  journal: Pick<Journal, 'matches' | 'practices'>,
  date: LocalDate,
  kind: KindFilter,
): MonthSummary {
  const range = getMonthRange(date);
  const practices = sliceByDateRange(journal.practices, range);
  return {
    results: summarizeResults(filterByKind(sliceByDateRange(journal.matches, range), kind)),
    practiceMinutes: sumPracticeMinutes(practices),
    practiceCount: practices.length,
  };
}
