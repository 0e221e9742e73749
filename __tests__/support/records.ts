import { randomUUID } from 'node:crypto';

import { applyChanges, EMPTY_JOURNAL, type Journal } from '@/domain/journal';
import {
  RECORD_TYPES,
  type Category,
  type Change,
  type Game,
  type Goal,
  type Match,
  type PlannedEvent,
  type Player,
  type Practice,
  type RecordOf,
  type RecordType,
  type SubMatch,
  type TeamMatch,
  type Tournament,
} from '@/domain/records';
import { recomputeMatch, recomputeTeamMatch } from '@/domain/scoring/computedFields';

/** A Thursday. Screen tests start at noon on this date. */
export const TODAY = '2027-01-21';

export type RecordsByType = { [Type in RecordType]?: readonly RecordOf<Type>[] };

export function toChanges(records: RecordsByType): Change[] {
  return RECORD_TYPES.flatMap((type) =>
    (records[type] ?? []).map((record) => ({ type, record }) as Change),
  );
}

export function buildJournal(records: RecordsByType): Journal {
  return applyChanges(EMPTY_JOURNAL, toChanges(records));
}

function buildStoredFields() {
  return {
    id: randomUUID() as string,
    updatedAt: '2027-01-01T00:00:00.000Z',
    deleted: false as const,
  };
}

/** `scores` is written as `11-8 9-11`. */
export function buildGames(scores: string): Game[] {
  return [...scores.matchAll(/(\d+)-(\d+)/g)].map(([, my, their], index) => ({
    index,
    my: Number(my),
    their: Number(their),
  }));
}

export const WON_GAMES = buildGames('11-5 11-6 11-7');
export const LOST_GAMES = buildGames('5-11 6-11 7-11');

export function buildPlayer(fields: Partial<Player> = {}): Player {
  return {
    ...buildStoredFields(),
    name: 'Jonas Weber',
    hand: 'unknown',
    style: 'unknown',
    grip: 'unknown',
    isMe: false,
    ...fields,
  };
}

/** An official singles won 3-0 today. The result follows from `fields`. */
export function buildMatch(
  fields: Partial<Omit<Match, 'result' | 'gamesWon' | 'gamesLost'>> = {},
): Match {
  const match = {
    ...buildStoredFields(),
    date: TODAY,
    format: 'singles',
    kind: 'official',
    bestOf: 5,
    opponentIds: [randomUUID()],
    games: WON_GAMES,
    ...fields,
  };
  return recomputeMatch(match as Match);
}

/** A singles that the user won 3-0. `buildTeamMatch` sets its order and result. */
export function buildOwnSubMatch(fields: Partial<Omit<SubMatch, 'result'>> = {}): SubMatch {
  return {
    order: 0,
    format: 'singles',
    played: true,
    bestOf: 5,
    opponentIds: [randomUUID()],
    games: WON_GAMES,
    result: 'incomplete',
    ...fields,
  };
}

export function buildTeammateSubMatch(result: SubMatch['result']): SubMatch {
  return { order: 0, format: 'singles', played: false, result };
}

export function buildTeamMatch(
  fields: Partial<Omit<TeamMatch, 'result' | 'won' | 'lost'>> = {},
): TeamMatch {
  const rubbers = (fields.rubbers ?? []).map((subMatch, index) => ({
    ...subMatch,
    order: index + 1,
  }));
  const teamMatch = {
    ...buildStoredFields(),
    date: TODAY,
    kind: 'official',
    myTeam: 'Northside II',
    theirTeam: 'Riverside TTC',
    ...fields,
    rubbers,
  };
  return recomputeTeamMatch(teamMatch as TeamMatch);
}

export function buildPractice(fields: Partial<Practice> = {}): Practice {
  return { ...buildStoredFields(), date: TODAY, durationMin: 60, items: [], ...fields };
}

export function buildTournament(fields: Partial<Tournament> = {}): Tournament {
  return {
    ...buildStoredFields(),
    name: 'Winter Open',
    startDate: TODAY,
    endDate: fields.startDate ?? TODAY,
    ...fields,
  };
}

export function buildPlannedEvent(fields: Partial<PlannedEvent> = {}): PlannedEvent {
  return {
    ...buildStoredFields(),
    type: 'training',
    title: 'Club training',
    date: TODAY,
    ...fields,
  };
}

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  return {
    ...buildStoredFields(),
    metric: 'matches',
    target: 5,
    period: 'month',
    start: '2027-01-01',
    end: '2027-01-31',
    status: 'active',
    ...fields,
  };
}

export function buildCategory(fields: Partial<Category> = {}): Category {
  const category = {
    ...buildStoredFields(),
    labelKey: '',
    custom: true,
    name: 'Falkenberg',
    ...fields,
  };
  return { ...category, key: category.id };
}
