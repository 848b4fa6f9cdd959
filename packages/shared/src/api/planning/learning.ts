// The times that a firm has learnt from its own visits, and what they rest on.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { endpoint } from '../endpoint';
import { clockTimeSchema, idSchema } from '../fields';
import { VEHICLES } from '../people/team';
import { TASK_TYPES } from '../work/tasks';

/** Nothing is learnt from fewer visits, or drives. */
export const VISITS_TO_LEARN = 5;

export const PACE_RANGE = { min: 0.5, max: 4 };
const OUT_OF_RANGE = withError(
  'Enter {min, number} to {max, number} times the map’s time',
  { min: PACE_RANGE.min, max: PACE_RANGE.max }
);

/** A drive takes this many times as long as the map says. */
export const paceSchema = z
  .number(OUT_OF_RANGE)
  .min(PACE_RANGE.min, OUT_OF_RANGE)
  .max(PACE_RANGE.max, OUT_OF_RANGE);

/** What a task gets if nobody types its duration. */
const usualDurationSchema = z.object({
  durationMin: z.int(),
  /** `typed` is the client's usual duration. `client` and `type` are learnt. */
  source: z.enum(['typed', 'client', 'type', 'default']),
  /** Those that it was learnt from, or that there are so far. */
  visits: z.int(),
});
export type UsualDuration = z.infer<typeof usualDurationSchema>;

const learntPaceSchema = z.object({ pace: z.number(), drives: z.int() });

const vehiclePaceSchema = learntPaceSchema.extend({
  vehicle: z.enum(VEHICLES),
  partsOfDay: z.array(
    learntPaceSchema.extend({ from: clockTimeSchema, until: clockTimeSchema })
  ),
});
export type VehiclePace = z.infer<typeof vehiclePaceSchema>;

export const learningApi = {
  durations: endpoint({
    method: 'get',
    path: '/learnt/durations',
    summary:
      'Read the duration that a task of each type gets if it is given none, at any client or at one',
    access: 'dispatcher',
    query: z.object({ clientId: idSchema.optional() }),
    response: z.record(z.enum(TASK_TYPES), usualDurationSchema),
  }),
  paces: endpoint({
    method: 'get',
    path: '/learnt/paces',
    summary:
      "Read each kind of vehicle's pace, and the number of drives that it rests on",
    access: 'dispatcher',
    response: z.object({ vehicles: z.array(vehiclePaceSchema) }),
  }),
};
