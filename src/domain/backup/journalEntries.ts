import type { Journal } from '../journal';
import { isTeamMatch, type JournalEntry, type RecordOf, type RecordType } from '../records';

const ENTRY_GROUPS = [
  'Match',
  'Practice',
  'Player',
  'Tournament',
  'PlannedEvent',
  'Goal',
  'Category',
  'OwnProfile',
] as const;

/** A record type as users count it: a team match is a match, and they are not one of the players. */
type EntryGroup = (typeof ENTRY_GROUPS)[number];

function toEntries<Type extends RecordType>(
  type: Type,
  records: Iterable<RecordOf<Type>>,
): { type: Type; record: RecordOf<Type> }[] {
  return Array.from(records, (record) => ({ type, record }));
}

export function listJournalEntries(journal: Journal): JournalEntry[] {
  return [
    ...toEntries('Player', journal.players.values()),
    ...toEntries('Tournament', journal.tournaments.values()),
    ...toEntries('Category', journal.categories.values()),
    ...journal.matches.map((record): JournalEntry =>
      isTeamMatch(record) ? { type: 'TeamMatch', record } : { type: 'Match', record },
    ),
    ...toEntries('Practice', journal.practices),
    ...toEntries('PlannedEvent', journal.plannedEvents),
    ...toEntries('Goal', journal.goals.values()),
  ];
}

function getEntryGroup({ type, record }: JournalEntry): EntryGroup {
  if (type === 'Player' && record.isMe) {
    return 'OwnProfile';
  }
  return type === 'TeamMatch' ? 'Match' : type;
}

/** In display order, without the empty groups. */
export function countEntriesByGroup(
  entries: readonly JournalEntry[],
): { group: EntryGroup; count: number }[] {
  const counts = new Map<EntryGroup, number>();
  for (const group of entries.map(getEntryGroup)) {
    counts.set(group, (counts.get(group) ?? 0) + 1);
  }
  return ENTRY_GROUPS.map((group) => ({ group, count: counts.get(group) ?? 0 })).filter(
    ({ count }) => count > 0,
  );
}
