import { randomUUID } from 'node:crypto';

import Joi from 'joi';

import { applyChanges, type Journal } from '@/domain/journal';
import { createEventInput, type EventInput } from '@/domain/plannedEvents/eventInput';
import { createEventSchema, type EventValues } from '@/domain/plannedEvents/eventValidation';
import type { Edit, PlannedEvent } from '@/domain/records';
import { toChange } from '@/domain/versions';

import { buildPlannedEvent, TODAY } from './records';

export function buildSeries(dates: string[], fields: Partial<PlannedEvent> = {}): PlannedEvent[] {
  const seriesId = randomUUID();
  return dates.map((date) => buildPlannedEvent({ date, seriesId, ...fields }));
}

/** Throws if `fields` are invalid. */
export function buildEventValues(fields: Partial<EventInput>): EventValues {
  const input = { ...createEventInput(fields.date ?? TODAY, null), ...fields };
  return Joi.attempt(input, createEventSchema('Training'));
}

export function applyEdits(journal: Journal, edits: readonly Edit[]): Journal {
  return applyChanges(
    journal,
    edits.map((edit) => toChange(edit, `${TODAY}T12:00:00.000Z`)),
  );
}

/** One field of every plan, earliest plan first. */
export function listPlanValues<Name extends keyof PlannedEvent>(
  journal: Journal,
  name: Name,
): PlannedEvent[Name][] {
  return journal.plannedEvents.map((plan) => plan[name]).reverse();
}
