import type { DateRange, LocalDate } from '../dates';
import type { MatchRecord, Tournament } from '../records';
import { addKeyedResult, getCountedResult, type WinLossRecord } from '../statistics/winLossRecord';

export type TournamentStatus = 'running' | 'upcoming' | 'past';

export function getTournamentRange({ startDate, endDate }: Tournament): DateRange {
  return { start: startDate, end: endDate };
}

export function getTournamentStatus(tournament: Tournament, today: LocalDate): TournamentStatus {
  if (today < tournament.startDate) {
    return 'upcoming';
  }
  return today > tournament.endDate ? 'past' : 'running';
}

/** Equal dates are ordered by id, so that every device lists the same sequence. */
function sortByDate(tournaments: Tournament[], field: 'startDate' | 'endDate'): Tournament[] {
  return tournaments.sort((first, second) => {
    const key = first[field] === second[field] ? 'id' : field;
    return first[key] < second[key] ? -1 : 1;
  });
}

/** Running, then upcoming, then past tournaments; in each group the nearest to `today` is first. */
export function listTournaments(
  tournaments: ReadonlyMap<string, Tournament>,
  today: LocalDate,
): Tournament[] {
  const groups: Record<TournamentStatus, Tournament[]> = { running: [], upcoming: [], past: [] };
  for (const tournament of tournaments.values()) {
    groups[getTournamentStatus(tournament, today)].push(tournament);
  }
  return [
    ...sortByDate(groups.running, 'startDate').reverse(),
    ...sortByDate(groups.upcoming, 'startDate'),
    ...sortByDate(groups.past, 'endDate').reverse(),
  ];
}

/** The first tournament that starts on `today` or later. */
export function findNextTournament(
  tournaments: ReadonlyMap<string, Tournament>,
  today: LocalDate,
): Tournament | undefined {
  const candidates = [...tournaments.values()].filter(({ startDate }) => startDate >= today);
  return sortByDate(candidates, 'startDate')[0];
}

/** Keyed by tournament id. A tournament without a counted result has no entry. */
export function countResultsByTournament(
  matches: readonly MatchRecord[],
): ReadonlyMap<string, WinLossRecord> {
  const records = new Map<string, WinLossRecord>();
  for (const match of matches) {
    const result = getCountedResult(match);
    if (match.tournamentId && result) {
      addKeyedResult(records, match.tournamentId, result);
    }
  }
  return records;
}
