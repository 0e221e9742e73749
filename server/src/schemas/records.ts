import { z } from 'zod';
import { MAX_SUB_MATCH_COUNT } from '../limits.js';
import {
  countSchema,
  dateSchema,
  durationSchema,
  idSchema,
  nameSchema,
  notesSchema,
  timeSchema,
  timestampSchema,
} from './fields.js';

// These schemas check shapes and limits. Table tennis rules exist once, in the app.

const liveRecordFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.literal(false) };
const matchKindSchema = z.enum(['official', 'practice']);
const matchResultSchema = z.enum(['win', 'loss', 'incomplete']);
const rubberTypeSchema = z.enum(['inverted', 'shortPips', 'longPips', 'antiSpin']);

export const tombstoneSchema = z
  .object({ id: idSchema, updatedAt: timestampSchema, deleted: z.literal(true) })
  .meta({ id: 'Tombstone', description: 'A deleted record. Any other field is discarded.' });

const practiceItemSchema = z
  .object({ categoryKey: nameSchema, minutes: durationSchema.optional() })
  .meta({ id: 'PracticeItem' });

const practiceSchema = z
  .object({
    ...liveRecordFields,
    date: dateSchema,
    startTime: timeSchema.optional(),
    endTime: timeSchema.optional(),
    durationMin: durationSchema,
    location: nameSchema.optional(),
    items: z.array(practiceItemSchema),
    notes: notesSchema.optional(),
    plannedEventId: idSchema.optional(),
    createdAt: timestampSchema.optional(),
  })
  .meta({ id: 'Practice' });

const gameSchema = z
  .object({ index: countSchema, my: countSchema, their: countSchema })
  .meta({ id: 'Game' });

const gameTotalsSchema = z
  .object({ my: countSchema, their: countSchema })
  .meta({ id: 'GameTotals', description: 'Games won by each side, when the points are unknown.' });

const terminationSchema = z
  .object({ reason: z.enum(['retired', 'walkover']), result: z.enum(['win', 'loss']) })
  .meta({ id: 'Termination' });

const matchSchema = z
  .object({
    ...liveRecordFields,
    date: dateSchema,
    format: z.enum(['singles', 'doubles', 'team']),
    kind: matchKindSchema,
    bestOf: countSchema,
    partnerId: idSchema.optional(),
    opponentIds: z.array(idSchema).min(1).max(2),
    games: z.array(gameSchema),
    gameTotals: gameTotalsSchema.optional(),
    termination: terminationSchema.optional(),
    result: matchResultSchema,
    gamesWon: countSchema,
    gamesLost: countSchema,
    tournamentId: idSchema.optional(),
    round: nameSchema.optional(),
    notes: notesSchema.optional(),
    createdAt: timestampSchema.optional(),
  })
  .meta({ id: 'Match' });

const subMatchSchema = z
  .object({
    order: countSchema,
    format: z.enum(['singles', 'doubles']),
    played: z.boolean(),
    partnerId: idSchema.optional(),
    opponentIds: z.array(idSchema).max(2).optional(),
    bestOf: countSchema.optional(),
    games: z.array(gameSchema).optional(),
    gameTotals: gameTotalsSchema.optional(),
    termination: terminationSchema.optional(),
    result: matchResultSchema,
  })
  .meta({ id: 'SubMatch' });

const teamMatchSchema = z
  .object({
    ...liveRecordFields,
    date: dateSchema,
    kind: matchKindSchema,
    tournamentId: idSchema.optional(),
    myTeam: nameSchema,
    theirTeam: nameSchema,
    rubbers: z.array(subMatchSchema).max(MAX_SUB_MATCH_COUNT),
    result: z.enum(['win', 'loss', 'draw', 'incomplete']),
    won: countSchema,
    lost: countSchema,
    scheduledSubMatchCount: countSchema.max(MAX_SUB_MATCH_COUNT).optional(),
    unlistedWinCount: countSchema.optional(),
    unlistedLossCount: countSchema.optional(),
    round: nameSchema.optional(),
    notes: notesSchema.optional(),
    createdAt: timestampSchema.optional(),
  })
  .meta({ id: 'TeamMatch' });

const playerSchema = z
  .object({
    ...liveRecordFields,
    name: nameSchema,
    club: nameSchema.optional(),
    hand: z.enum(['right', 'left', 'unknown']),
    style: z.enum(['attacker', 'all-round', 'defender', 'pips-hitter', 'unknown']),
    grip: z.enum(['shakehand', 'penhold', 'unknown']),
    fhRubber: nameSchema.optional(),
    bhRubber: nameSchema.optional(),
    fhRubberType: rubberTypeSchema.optional(),
    bhRubberType: rubberTypeSchema.optional(),
    notes: notesSchema.optional(),
    isMe: z.boolean(),
  })
  .meta({ id: 'Player' });

const tournamentSchema = z
  .object({
    ...liveRecordFields,
    name: nameSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    location: nameSchema.optional(),
    level: nameSchema.optional(),
  })
  .meta({ id: 'Tournament' });

const plannedEventSchema = z
  .object({
    ...liveRecordFields,
    type: z.enum(['training', 'tournament']),
    title: nameSchema,
    date: dateSchema,
    time: timeSchema.optional(),
    durationMin: durationSchema.optional(),
    location: nameSchema.optional(),
    notes: notesSchema.optional(),
    tournamentId: idSchema.optional(),
    seriesId: idSchema.optional(),
    reminderOffsetMin: countSchema
      .optional()
      .meta({ description: 'Minutes before the event. Absent means no reminder.' }),
  })
  .meta({ id: 'PlannedEvent' });

const goalSchema = z
  .object({
    ...liveRecordFields,
    metric: z.enum(['matches', 'wins', 'officialMatches', 'practiceSessions', 'practiceHours']),
    target: z.number().min(0),
    period: z.enum(['week', 'month', 'year', 'custom']),
    start: dateSchema,
    end: dateSchema,
    status: z.enum(['active', 'achieved', 'missed']),
  })
  .meta({ id: 'Goal' });

const categorySchema = z
  .object({
    ...liveRecordFields,
    key: nameSchema,
    labelKey: nameSchema,
    custom: z.boolean(),
    name: nameSchema.optional(),
    archived: z.boolean().optional(),
  })
  .meta({ id: 'Category' });

export const liveRecordSchemas = {
  Practice: practiceSchema,
  Match: matchSchema,
  TeamMatch: teamMatchSchema,
  Player: playerSchema,
  Tournament: tournamentSchema,
  PlannedEvent: plannedEventSchema,
  Goal: goalSchema,
  Category: categorySchema,
};

export const recordTypeSchema = z.object(liveRecordSchemas).keyof().meta({ id: 'RecordType' });

export type RecordType = z.infer<typeof recordTypeSchema>;
