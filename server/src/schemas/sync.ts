import { z } from 'zod';
import { MAX_PUSH_CHANGE_COUNT } from '../limits.js';
import { countSchema, idSchema, timestampSchema } from './fields.js';
import { liveRecordSchemas, tombstoneSchema, type RecordType } from './records.js';

function createChangeSchema<Type extends RecordType>(type: Type) {
  return z.object({
    type: z.literal(type),
    record: z.discriminatedUnion('deleted', [liveRecordSchemas[type], tombstoneSchema]),
  });
}

export const changeSchema = z
  .discriminatedUnion('type', [
    createChangeSchema('Practice'),
    createChangeSchema('Match'),
    createChangeSchema('TeamMatch'),
    createChangeSchema('Player'),
    createChangeSchema('Tournament'),
    createChangeSchema('PlannedEvent'),
    createChangeSchema('Goal'),
    createChangeSchema('Category'),
  ])
  .meta({ id: 'Change' });

function createPushSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ changes: z.array(itemSchema).max(MAX_PUSH_CHANGE_COUNT) });
}

export const pushRequestSchema = createPushSchema(changeSchema).meta({ id: 'PushRequest' });

/** Leaves the changes to be validated one by one, so an invalid one never blocks the rest. */
export const pushEnvelopeSchema = createPushSchema(z.unknown());

export const pushResponseSchema = z
  .object({
    accepted: z.array(idSchema),
    rejected: z.array(
      z.object({ index: countSchema, reason: z.string() }).meta({ id: 'Rejection' }),
    ),
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: timestampSchema
    .optional()
    .meta({ description: 'The nextSince of the previous page. Omit it to get every record.' }),
});

export const pullResponseSchema = z
  .object({ changes: z.array(changeSchema), nextSince: timestampSchema, hasMore: z.boolean() })
  .meta({ id: 'PullResponse' });

export type Change = z.infer<typeof changeSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
