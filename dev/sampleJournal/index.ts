import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@/domain/dates';
import type { Edit, JournalEntry } from '@/domain/records';
import { toChange } from '@/domain/versions';

import { generateGoals, generatePlans } from './plans';
import { generatePlayers, OWN_PLAYER } from './players';
import { createRandom } from './random';
import { generateWeek } from './weeks';

const MONDAY = 1;
const RECORDS_PER_PLAYER = 25;
const MIN_PLAYER_COUNT = 12;
const LEAGUE_WEEK_COUNT = 18;
/** Ten years. A larger journal plays each of these weeks several times over. */
const MAX_WEEK_COUNT = 520;

/** About one season. */
export const SEASON_RECORD_COUNT = 300;

export interface SampleJournalOptions {
  recordCount: number;
  today: LocalDate;
  seed?: number;
}

/** A club player's journal of exactly `recordCount` records, dated back from `today`. */
export function generateSampleJournal({
  recordCount,
  today,
  seed = 1,
}: SampleJournalOptions): JournalEntry[] {
  const random = createRandom(seed);
  const players = generatePlayers(
    random,
    Math.max(MIN_PLAYER_COUNT, Math.round(recordCount / RECORDS_PER_PLAYER)),
  );
  const context = { random, partner: players[0]!, opponents: players.slice(1) };
  const currentMonday = getWeekStart(today, MONDAY);
  const league = {
    id: random.createId(),
    name: 'County League',
    startDate: addDays(currentMonday, -LEAGUE_WEEK_COUNT * DAYS_PER_WEEK),
    endDate: addDays(currentMonday, 90),
    level: 'Local',
  };
  const edits: Edit[] = [
    ...[OWN_PLAYER, ...players].map((record): Edit => ({ type: 'Player', record })),
    { type: 'Tournament', record: league },
    ...generatePlans(random, today),
    ...generateGoals(random, today),
  ];

  for (let weekCount = 0; edits.length < recordCount; weekCount += 1) {
    const weekIndex = weekCount % MAX_WEEK_COUNT;
    const monday = addDays(currentMonday, -weekIndex * DAYS_PER_WEEK);
    const leagueId = weekIndex <= LEAGUE_WEEK_COUNT ? league.id : undefined;
    edits.push(...generateWeek(context, { monday, weekIndex, today, leagueId }));
  }
  const updatedAt = `${addDays(today, -1)}T00:00:00.000Z`;
  return edits.slice(0, recordCount).map((edit) => toChange(edit, updatedAt) as JournalEntry);
}
