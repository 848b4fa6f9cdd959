// Pins that lie away from where drivers keep completing their tasks.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema, placeSchema, pointSchema } from '../fields';

/** An address with the pin that it has. */
const answerSchema = placeSchema.extend({
  /** Where the pin should be. Null keeps it, and it is not suggested again. */
  better: pointSchema.nullable(),
});

const betterPinSchema = placeSchema.extend({
  better: pointSchema,
  clientName: z.string().nullable(),
  /** How many of the latest visits, each on a day of its own, ended there. */
  visits: z.int(),
});
export type BetterPin = z.infer<typeof betterPinSchema>;

export const betterPinApi = {
  list: endpoint({
    method: 'get',
    path: '/better-pins',
    summary:
      'List the pins that lie away from where tasks keep being completed',
    access: 'dispatcher',
    query: z.object({ clientId: idSchema.optional() }),
    response: z.object({ pins: z.array(betterPinSchema) }),
  }),
  answer: endpoint({
    method: 'post',
    path: '/better-pins',
    summary:
      "Move an address's pin, for its clients, its unstarted tasks and later searches, or keep it",
    access: 'dispatcher',
    body: answerSchema,
  }),
};
