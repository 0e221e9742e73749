import type { Journal } from '../journal';
import type { Edit, PlannedEvent, Tournament, Unsaved } from '../records';
import { hasSameName } from '../text';
import type { EventValues } from './eventValidation';
import { listTournamentPlans } from '../tournaments/tournamentPlans';

/** A tournament without a plan whose name and first day the user typed instead of picking it. */
function findRetypedTournament(journal: Journal, values: EventValues): Tournament | undefined {
  return [...journal.tournaments.values()].find(
    ({ id, name, startDate }) =>
      startDate === values.date &&
      hasSameName(name, values.title) &&
      listTournamentPlans(journal.plannedEvents, id).length === 0,
  );
}

function buildTournament(
  journal: Journal,
  values: EventValues,
  createId: () => string,
): Unsaved<Tournament> {
  const { title: name, date: startDate, endDate, location } = values;
  const linked = journal.tournaments.get(values.tournamentId);
  const retyped = linked ? undefined : findRetypedTournament(journal, values);
  if (retyped) {
    // The form never showed this tournament's fields, so its defaults must not replace them.
    return {
      ...retyped,
      endDate: endDate === startDate ? retyped.endDate : endDate,
      location: location ?? retyped.location,
    };
  }
  return { ...linked, id: linked?.id ?? createId(), name, startDate, endDate, location };
}

/** Creates or updates the Tournament and its plan. The location is stored only in the former. */
export function buildTournamentPlanEdits(
  journal: Journal,
  plan: PlannedEvent | undefined,
  values: EventValues,
  createId: () => string,
): Edit[] {
  const tournament = buildTournament(journal, values, createId);
  const record: Unsaved<PlannedEvent> = {
    ...plan,
    id: plan?.id ?? createId(),
    type: 'tournament',
    tournamentId: tournament.id,
    title: tournament.name,
    date: tournament.startDate,
    location: undefined,
    time: values.time,
    reminderOffsetMin: values.reminderOffsetMin,
    notes: values.notes,
  };
  return [
    { type: 'Tournament', record: tournament },
    { type: 'PlannedEvent', record },
  ];
}
