// The held poll by which every screen stays live.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema, instantSchema, text } from '../fields';
import { documentSchema, proofSchema } from './files';
import { positionSchema } from '../driving/locations';
import { organisationSchema } from '../people/organisations';
import { paymentSchema } from '../reports/payments';
import { routeSchema } from './routes';
import { taskSchema } from './tasks';
import { memberSchema } from '../people/team';
import { visitTimesSchema } from './visits';

export const POLL_HOLD_MS = 5000;
export const MAX_POLL_DAYS = 400;
export const MAX_POLL_TASKS = 25_000;

const changesSchema = z.object({
  /** Opaque. Send it with the next poll. */
  cursor: z.string(),
  serverTime: instantSchema,
  /**
   * The lists are whole and replace what the client has: at first, for other
   * dates, after a restore, and whenever anything of a driver's changes.
   * Otherwise they hold only what changed.
   */
  full: z.boolean(),
  tasks: z.array(taskSchema),
  /** Tasks that have moved out of a dispatcher's dates. */
  removedTaskIds: z.array(idSchema),
  routes: z.array(routeSchema),
  /** A driver gets only themselves. */
  members: z.array(memberSchema),
  organisation: organisationSchema.nullable(),
  /** For a driver: the files of `tasks`. */
  documents: z.array(documentSchema),
  proofs: z.array(proofSchema),
  /** For a driver: what they have collected. */
  payments: z.array(paymentSchema),
  /** For a dispatcher: the visits of `tasks`. */
  visits: z.array(visitTimesSchema),
  /** For a dispatcher: every driver's last position, in every answer. */
  positions: z.array(positionSchema),
});
export type Changes = z.infer<typeof changesSchema>;

export const changesApi = {
  poll: endpoint({
    method: 'get',
    path: '/changes',
    summary: 'Read what changed since a cursor, waiting up to 5 s for news',
    access: 'member',
    query: z.object({
      cursor: text(200).optional(),
      /** A dispatcher's first and last day, with up to `MAX_POLL_DAYS` and `MAX_POLL_TASKS` in all; today by default. */
      from: dateSchema.optional(),
      to: dateSchema.optional(),
      /** `false` answers at once even with nothing new. */
      hold: z.stringbool().default(true),
    }),
    response: changesSchema,
  }),
};
