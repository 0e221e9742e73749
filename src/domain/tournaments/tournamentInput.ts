import Joi from 'joi';

import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../dates';
import type { Tournament, Unsaved } from '../records';
import { createEndDateSchema, optionalNameSchema, requiredNameSchema } from '../validation';

export type TournamentFields = Omit<Unsaved<Tournament>, 'id'>;
export type TournamentInput = Required<TournamentFields>;

export const tournamentSchema = Joi.object<TournamentFields>({
  name: requiredNameSchema,
  startDate: Joi.string(),
  endDate: createEndDateSchema('startDate'),
  location: optionalNameSchema,
  level: optionalNameSchema,
});

export function createTournamentInput(
  tournament: Tournament | undefined,
  today: LocalDate,
): TournamentInput {
  return {
    name: tournament?.name ?? '',
    startDate: tournament?.startDate ?? today,
    endDate: tournament?.endDate ?? today,
    location: tournament?.location ?? '',
    level: tournament?.level ?? '',
  };
}

/** The end moves with the start for a one-day `range`, and when `newStart` would pass the end. */
export function getEndForNewStart(range: DateRange, newStart: LocalDate): LocalDate {
  const dayCount = Math.max(0, countDaysBetween(range.start, range.end));
  return range.start === range.end || newStart > range.end
    ? addDays(newStart, dayCount)
    : range.end;
}
