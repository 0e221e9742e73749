import Joi from 'joi';

import { MAX_SUB_MATCH_COUNT } from '../limits';
import type { RecordOf, RecordType, SubMatch } from '../records';
import {
  countSchema,
  dateSchema,
  durationSchema,
  idSchema,
  longTextSchema,
  shortTextSchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas';
import { BEST_OF_OPTIONS } from '../scoring/games';
import { createEndDateSchema } from '../validation';

/** `Shape` is generated from the server's API, so a field without a schema here fails `tsc`. */
function defineObject<Shape>(fields: Record<keyof Shape, Joi.Schema>): Joi.ObjectSchema {
  return Joi.object(fields);
}

const liveRecordFields = { id: idSchema, updatedAt: timestampSchema, deleted: Joi.valid(false) };
/** A restore replaces this value with one that it computes from the scores. */
const computedSchema = Joi.any().optional();
const bestOfSchema = Joi.valid(...BEST_OF_OPTIONS);
const opponentIdsSchema = Joi.array().items(idSchema).max(2).unique();
const gamesSchema = Joi.array().items({ index: countSchema, my: countSchema, their: countSchema });
const rubberTypeSchema = Joi.valid('inverted', 'shortPips', 'longPips', 'antiSpin');

const matchRecordFields = {
  ...liveRecordFields,
  date: dateSchema,
  kind: Joi.valid('official', 'practice'),
  result: computedSchema,
  tournamentId: idSchema.optional(),
  round: shortTextSchema.optional(),
  notes: longTextSchema.optional(),
  createdAt: timestampSchema.optional(),
};

const ownMatchFields = {
  partnerId: idSchema.optional(),
  gameTotals: Joi.object({ my: countSchema, their: countSchema }).optional(),
  termination: Joi.object({
    reason: Joi.valid('retired', 'walkover'),
    result: Joi.valid('win', 'loss'),
  }).optional(),
};

const subMatchSchema = defineObject<SubMatch>({
  ...ownMatchFields,
  order: countSchema,
  format: Joi.valid('singles', 'doubles'),
  played: Joi.boolean(),
  opponentIds: opponentIdsSchema.optional(),
  bestOf: bestOfSchema.optional(),
  games: gamesSchema.optional(),
  result: Joi.when('played', {
    is: true,
    then: computedSchema,
    otherwise: Joi.valid('win', 'loss', 'incomplete'),
  }),
});

/** The shapes that the sync server accepts. Validate them with `presence: 'required'`. */
export const RECORD_SCHEMAS: Record<RecordType, Joi.ObjectSchema> = {
  Match: defineObject<RecordOf<'Match'>>({
    ...matchRecordFields,
    ...ownMatchFields,
    format: Joi.valid('singles', 'doubles', 'team'),
    bestOf: bestOfSchema,
    opponentIds: opponentIdsSchema.min(1),
    games: gamesSchema,
    gamesWon: computedSchema,
    gamesLost: computedSchema,
  }),
  TeamMatch: defineObject<RecordOf<'TeamMatch'>>({
    ...matchRecordFields,
    myTeam: shortTextSchema,
    theirTeam: shortTextSchema,
    rubbers: Joi.array().items(subMatchSchema).max(MAX_SUB_MATCH_COUNT),
    won: computedSchema,
    lost: computedSchema,
    scheduledSubMatchCount: countSchema.max(MAX_SUB_MATCH_COUNT).optional(),
    unlistedWinCount: countSchema.max(MAX_SUB_MATCH_COUNT).optional(),
    unlistedLossCount: countSchema.max(MAX_SUB_MATCH_COUNT).optional(),
  }),
  Practice: defineObject<RecordOf<'Practice'>>({
    ...liveRecordFields,
    date: dateSchema,
    startTime: timeSchema.optional(),
    endTime: timeSchema.optional(),
    durationMin: durationSchema,
    location: shortTextSchema.optional(),
    items: Joi.array().items({ categoryKey: shortTextSchema, minutes: durationSchema.optional() }),
    notes: longTextSchema.optional(),
    plannedEventId: idSchema.optional(),
    createdAt: timestampSchema.optional(),
  }),
  Player: defineObject<RecordOf<'Player'>>({
    ...liveRecordFields,
    name: shortTextSchema,
    club: shortTextSchema.optional(),
    hand: Joi.valid('right', 'left', 'unknown'),
    style: Joi.valid('attacker', 'all-round', 'defender', 'pips-hitter', 'unknown'),
    grip: Joi.valid('shakehand', 'penhold', 'unknown'),
    fhRubber: shortTextSchema.optional(),
    bhRubber: shortTextSchema.optional(),
    fhRubberType: rubberTypeSchema.optional(),
    bhRubberType: rubberTypeSchema.optional(),
    notes: longTextSchema.optional(),
    isMe: Joi.boolean(),
  }),
  Tournament: defineObject<RecordOf<'Tournament'>>({
    ...liveRecordFields,
    name: shortTextSchema,
    startDate: dateSchema,
    endDate: dateSchema.concat(createEndDateSchema('startDate')),
    location: shortTextSchema.optional(),
    level: shortTextSchema.optional(),
  }),
  PlannedEvent: defineObject<RecordOf<'PlannedEvent'>>({
    ...liveRecordFields,
    type: Joi.valid('training', 'tournament'),
    title: shortTextSchema,
    date: dateSchema,
    time: timeSchema.optional(),
    durationMin: durationSchema.optional(),
    location: shortTextSchema.optional(),
    notes: longTextSchema.optional(),
    tournamentId: idSchema.optional(),
    seriesId: idSchema.optional(),
    reminderOffsetMin: countSchema.optional(),
  }),
  Goal: defineObject<RecordOf<'Goal'>>({
    ...liveRecordFields,
    metric: Joi.valid('matches', 'wins', 'officialMatches', 'practiceSessions', 'practiceHours'),
    target: Joi.number().min(0),
    period: Joi.valid('week', 'month', 'year', 'custom'),
    start: dateSchema,
    end: dateSchema.concat(createEndDateSchema('start')),
    status: Joi.valid('active', 'achieved', 'missed'),
  }),
  Category: defineObject<RecordOf<'Category'>>({
    ...liveRecordFields,
    key: shortTextSchema,
    labelKey: shortTextSchema,
    custom: Joi.boolean(),
    name: shortTextSchema.optional(),
    archived: Joi.boolean().optional(),
  }),
};
