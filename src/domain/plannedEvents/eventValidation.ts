import Joi from 'joi';

import { addMonths, type LocalDate } from '../dates';
import type { EventInput } from './eventInput';
import { listOccurrenceDates, type RepeatRule } from './series';
import { findDurationError, parseMinutes } from '../practice/practiceTimes';
import type { PlannedEvent } from '../records';
import {
  createEndDateSchema,
  notesSchema,
  optionalNameSchema,
  requiredNameSchema,
  type ValidationCode,
} from '../validation';

const MAX_REPEAT_MONTH_COUNT = 12;

/** The fields that the occurrences of a series have in common. */
export type EventDetails = Pick<
  PlannedEvent,
  'title' | 'time' | 'durationMin' | 'location' | 'reminderOffsetMin' | 'notes'
>;

export type EventValues = EventDetails & Omit<EventInput, keyof EventDetails>;

export function findRepeatError(rule: RepeatRule): ValidationCode | undefined {
  if (rule.weekdays.length === 0) {
    return 'weekdayRequired';
  }
  if (rule.repeatEndDate < rule.date) {
    return 'endDateBeforeStart';
  }
  if (rule.repeatEndDate > addMonths(rule.date, MAX_REPEAT_MONTH_COUNT)) {
    return 'repeatTooLong';
  }
  return listOccurrenceDates(rule).length === 0 ? 'repeatHasNoOccurrence' : undefined;
}

const repeatEndDateSchema = Joi.string().custom((repeatEndDate: LocalDate, helpers) => {
  const input: EventInput = helpers.state.ancestors[0];
  const code = input.repeat === 'weekly' && findRepeatError(input);
  return code ? helpers.message({ custom: code }) : repeatEndDate;
});

const durationSchema = Joi.string()
  .trim()
  .empty('')
  .custom((text: string, helpers) => {
    const code = findDurationError(text);
    return code ? helpers.message({ custom: code }) : parseMinutes(text);
  });

function selectByType(schemas: Record<PlannedEvent['type'], Joi.Schema>): Joi.Schema {
  return Joi.when('type', {
    is: 'training',
    then: schemas.training,
    otherwise: schemas.tournament,
  });
}

/** A training with a blank title gets `defaultTitle`. Fields of the other type are not checked. */
export function createEventSchema(defaultTitle: string): Joi.ObjectSchema<EventValues> {
  return Joi.object<EventValues>({
    type: Joi.string(),
    tournamentId: Joi.any(),
    title: selectByType({
      training: optionalNameSchema.default(defaultTitle),
      tournament: requiredNameSchema,
    }),
    date: Joi.string(),
    endDate: selectByType({ training: Joi.any(), tournament: createEndDateSchema('date') }),
    time: Joi.string().empty(''),
    durationMin: selectByType({ training: durationSchema, tournament: Joi.any().strip() }),
    repeat: Joi.string(),
    weekdays: Joi.array(),
    repeatEndDate: selectByType({ training: repeatEndDateSchema, tournament: Joi.any() }),
    location: optionalNameSchema,
    reminderOffsetMin: Joi.number().empty(null),
    notes: notesSchema,
  });
}
