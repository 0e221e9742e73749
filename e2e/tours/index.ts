import { CALENDAR_TOURS } from './calendarTours';
import { GOAL_TOURS } from './goalTours';
import { MATCH_TOURS } from './matchTours';
import { MORE_TOURS } from './moreTours';
import { PLAYER_TOURS } from './playerTours';
import { PRACTICE_TOURS } from './practiceTours';
import { STATS_TOURS } from './statsTours';
import { SYNC_TOURS } from './syncTours';
import type { Tour } from './tour';
import { TOURNAMENT_TOURS } from './tournamentTours';

export const TOURS: Tour[] = [
  ...MATCH_TOURS,
  ...PRACTICE_TOURS,
  ...CALENDAR_TOURS,
  ...TOURNAMENT_TOURS,
  ...PLAYER_TOURS,
  ...STATS_TOURS,
  ...GOAL_TOURS,
  ...MORE_TOURS,
  ...SYNC_TOURS,
];
