import type { LocalDate } from '../dates';
import type { MatchRecord, Tournament } from '../records';
import { normalizeSearchText } from '../text';

/** Maps the normalized name of a round to its index in the order of play. */
type RoundIndexes = ReadonlyMap<string, number>;

/** Each list of `roundNameLists` names the same rounds in order of play, in one language. */
export function createRoundIndexes(roundNameLists: readonly (readonly string[])[]): RoundIndexes {
  return new Map(
    roundNameLists.flatMap((names) =>
      names.map((name, index) => [normalizeSearchText(name), index] as const),
    ),
  );
}

/** Includes linked matches that are dated outside the tournament's range. */
export function listTournamentMatches(
  matches: readonly MatchRecord[],
  tournamentId: string,
): MatchRecord[] {
  return matches.filter((match) => match.tournamentId === tournamentId);
}

/**
 * Orders each day of `matches`, which is sorted newest first, from its last round to its first.
 * A match whose round is not in `roundIndexes` stays beside the match entered before it.
 */
export function sortByDayAndRound(
  matches: readonly MatchRecord[],
  roundIndexes: RoundIndexes,
): MatchRecord[] {
  const entriesByDate = new Map<LocalDate, { match: MatchRecord; roundIndex: number }[]>();
  for (const match of [...matches].reverse()) {
    const entries = entriesByDate.get(match.date) ?? [];
    const knownIndex = roundIndexes.get(normalizeSearchText(match.round ?? ''));
    entries.push({ match, roundIndex: knownIndex ?? entries.at(-1)?.roundIndex ?? 0 });
    entriesByDate.set(match.date, entries);
  }
  return [...entriesByDate.values()]
    .flatMap((entries) => entries.sort((first, second) => first.roundIndex - second.roundIndex))
    .map(({ match }) => match)
    .reverse();
}

/** `today`, clamped to the tournament's range. */
export function getDefaultMatchDate(
  { startDate, endDate }: Tournament,
  today: LocalDate,
): LocalDate {
  if (today < startDate) {
    return startDate;
  }
  return today > endDate ? endDate : today;
}
