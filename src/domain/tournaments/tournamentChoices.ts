import { countDaysBetween, type LocalDate } from '../dates';
import type { Tournament } from '../records';
import { createSearchTextCache, searchByName } from '../text';

const getTournamentSearchText = createSearchTextCache((tournament: Tournament) => [
  tournament.name,
  tournament.location,
]);

/** Searches names and locations. */
export function searchTournaments(
  tournaments: readonly Tournament[],
  query: string,
): readonly Tournament[] {
  return searchByName(tournaments, query, getTournamentSearchText);
}

/** The tournaments that run on `date` come first, then the others by their distance in days. */
export function listTournamentsNearDate(
  tournaments: ReadonlyMap<string, Tournament>,
  date: LocalDate,
): Tournament[] {
  return [...tournaments.values()]
    .map((tournament) => ({
      tournament,
      dayCount: Math.max(
        0,
        countDaysBetween(date, tournament.startDate),
        countDaysBetween(tournament.endDate, date),
      ),
    }))
    .sort((first, second) => first.dayCount - second.dayCount)
    .map(({ tournament }) => tournament);
}
