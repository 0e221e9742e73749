import type { Edit, PlannedEvent } from '../records';

/** Usually at most one; two phones that each planned the tournament offline leave two. */
export function listTournamentPlans(
  plannedEvents: readonly PlannedEvent[],
  tournamentId: string,
): PlannedEvent[] {
  return plannedEvents.filter(
    (event) => event.type === 'tournament' && event.tournamentId === tournamentId,
  );
}

/** Deletes the tournament and its plans. Its matches are not rewritten. */
export function buildTournamentDeletion(
  plannedEvents: readonly PlannedEvent[],
  tournamentId: string,
): Edit[] {
  return [
    { type: 'Tournament', deletedId: tournamentId },
    ...listTournamentPlans(plannedEvents, tournamentId).map(({ id }): Edit => ({
      type: 'PlannedEvent',
      deletedId: id,
    })),
  ];
}
