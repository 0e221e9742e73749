import type { components } from '@/generated/api';

type Schemas = components['schemas'];

export type Practice = Schemas['Practice'];
export type PracticeItem = Schemas['PracticeItem'];
export type Category = Schemas['Category'];
export type Match = Schemas['Match'];
export type Game = Schemas['Game'];
export type GameTotals = Schemas['GameTotals'];
export type Termination = Schemas['Termination'];
export type TeamMatch = Schemas['TeamMatch'];
export type SubMatch = Schemas['SubMatch'];
export type Player = Schemas['Player'];
export type Tournament = Schemas['Tournament'];
export type PlannedEvent = Schemas['PlannedEvent'];
export type Goal = Schemas['Goal'];
export type Tombstone = Schemas['Tombstone'];

/** A stored version of a record, or its tombstone, with the record's type. */
export type Change = Schemas['Change'];
export type RecordType = Change['type'];
export type RecordOf<Type extends RecordType> = Exclude<
  Extract<Change, { type: Type }>['record'],
  Tombstone
>;

/** A live record with its type: a `Change` that is not a tombstone. */
export type JournalEntry = {
  [Type in RecordType]: { type: Type; record: RecordOf<Type> };
}[RecordType];

export type MatchRecord = Match | TeamMatch;
export type MatchFormat = Match['format'];
export type OwnFormat = SubMatch['format'];
export type MatchKind = Match['kind'];
export type MatchResult = Match['result'];
export type TeamResult = TeamMatch['result'];

/** A record as a form builds it. The repository adds `updatedAt` and `deleted`. */
export type Unsaved<StoredRecord> = Omit<StoredRecord, 'updatedAt' | 'deleted'>;

/** A write that the user made on this phone. */
export type Edit =
  | { [Type in RecordType]: { type: Type; record: Unsaved<RecordOf<Type>> } }[RecordType]
  | { type: RecordType; deletedId: string };

export const RECORD_TYPES = [
  'Player',
  'Tournament',
  'Category',
  'Match',
  'TeamMatch',
  'Practice',
  'PlannedEvent',
  'Goal',
] as const satisfies readonly RecordType[];

/** Records of two types can have the same id. */
export function getRecordKey(type: RecordType, id: string): string {
  return `${type}:${id}`;
}

export function isTeamMatch(match: MatchRecord): match is TeamMatch {
  return 'rubbers' in match;
}

export function getMatchRecordType(match: MatchRecord): 'Match' | 'TeamMatch' {
  return isTeamMatch(match) ? 'TeamMatch' : 'Match';
}
