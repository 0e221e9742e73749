import { mergeNewestFirst, type DatedRecord } from './datedRecords';
import type {
  Category,
  Change,
  Goal,
  MatchRecord,
  PlannedEvent,
  Player,
  Practice,
  RecordOf,
  RecordType,
  Tombstone,
  Tournament,
} from './records';

/** Every live record. The three lists are sorted newest first, for `sliceByDateRange`. */
export interface Journal {
  matches: readonly MatchRecord[];
  practices: readonly Practice[];
  plannedEvents: readonly PlannedEvent[];
  players: ReadonlyMap<string, Player>;
  tournaments: ReadonlyMap<string, Tournament>;
  goals: ReadonlyMap<string, Goal>;
  categories: ReadonlyMap<string, Category>;
}

export const EMPTY_JOURNAL: Journal = {
  matches: [],
  practices: [],
  plannedEvents: [],
  players: new Map(),
  tournaments: new Map(),
  goals: new Map(),
  categories: new Map(),
};

interface LiveRecord {
  id: string;
  deleted: false;
}

/** A collection that `changes` does not touch keeps its identity, so its readers do not re-render. */
export function applyChanges(journal: Journal, changes: readonly Change[]): Journal {
  return {
    matches: updateList(journal.matches, selectRecords(changes, ['Match', 'TeamMatch'])),
    practices: updateList(journal.practices, selectRecords(changes, ['Practice'])),
    plannedEvents: updateList(journal.plannedEvents, selectRecords(changes, ['PlannedEvent'])),
    players: updateMap(journal.players, selectRecords(changes, ['Player'])),
    tournaments: updateMap(journal.tournaments, selectRecords(changes, ['Tournament'])),
    goals: updateMap(journal.goals, selectRecords(changes, ['Goal'])),
    categories: updateMap(journal.categories, selectRecords(changes, ['Category'])),
  };
}

export function countRecords(journal: Journal): number {
  const { matches, practices, plannedEvents, players, tournaments, goals, categories } = journal;
  const listedCount = matches.length + practices.length + plannedEvents.length;
  return listedCount + players.size + tournaments.size + goals.size + categories.size;
}

export function findById<Item extends { id: string }>(
  records: readonly Item[],
  id: string | undefined,
): Item | undefined {
  return id === undefined ? undefined : records.find((record) => record.id === id);
}

function selectRecords<Type extends RecordType>(
  changes: readonly Change[],
  types: readonly Type[],
): (RecordOf<Type> | Tombstone)[] {
  return changes
    .filter((change) => types.includes(change.type as Type))
    .map((change) => change.record as RecordOf<Type> | Tombstone);
}

function updateList<Item extends LiveRecord & DatedRecord>(
  records: readonly Item[],
  updates: readonly (Item | Tombstone)[],
): readonly Item[] {
  if (updates.length === 0) {
    return records;
  }
  const updatesById = new Map(updates.map((update) => [update.id, update]));
  return mergeNewestFirst(
    records.filter((record) => !updatesById.has(record.id)),
    [...updatesById.values()].filter((update): update is Item => !update.deleted),
  );
}

function updateMap<Item extends LiveRecord>(
  records: ReadonlyMap<string, Item>,
  updates: readonly (Item | Tombstone)[],
): ReadonlyMap<string, Item> {
  if (updates.length === 0) {
    return records;
  }
  const updatedRecords = new Map(records);
  for (const update of updates) {
    if (update.deleted) {
      updatedRecords.delete(update.id);
    } else {
      updatedRecords.set(update.id, update);
    }
  }
  return updatedRecords;
}
