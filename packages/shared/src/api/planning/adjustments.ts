// What a plan's remedies change for one day, and those changes in words.
import { z } from 'zod';
import { clockTimeIn } from '../../time';
import { formatAmount, formatDuration, plural } from '../../units';
import { idSchema, instantSchema } from '../fields';
import type { Organisation } from '../people/organisations';

const ofDriver = z.object({ driverId: idSchema });

/** Each gives the new value, except that `skills` are added. `call_in` takes back a day off. */
export const adjustmentSchema = z.discriminatedUnion('kind', [
  ofDriver.extend({ kind: z.literal('call_in') }),
  ofDriver.extend({
    kind: z.enum(['reloads', 'longest_day']),
    minutes: z.int(),
  }),
  ofDriver.extend({ kind: z.literal('hours'), at: instantSchema }),
  ofDriver.extend({ kind: z.enum(['capacity', 'weight']), amount: z.number() }),
  ofDriver.extend({ kind: z.literal('skills'), skills: z.array(z.string()) }),
  z.object({
    kind: z.enum(['window', 'ready']),
    taskId: idSchema,
    at: instantSchema,
  }),
  z.object({ kind: z.literal('outside_hours'), taskId: idSchema }),
]);
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** The id of the driver or task that it changes. */
export const subjectOf = (adjustment: Adjustment) =>
  'taskId' in adjustment ? adjustment.taskId : adjustment.driverId;

/** What the driver or task then has, such as "working hours until 14:05". */
export function describeAdjustment(
  adjustment: Adjustment,
  {
    timezone,
    loadUnit,
    weightUnit,
  }: Pick<Organisation, 'timezone' | 'loadUnit' | 'weightUnit'>
) {
  switch (adjustment.kind) {
    case 'call_in':
      return 'their day off cancelled';
    case 'reloads':
      return `reloads of ${formatDuration(adjustment.minutes * 60)}`;
    case 'longest_day':
      return `a longest day of ${formatDuration(adjustment.minutes * 60)}`;
    case 'hours':
      return `working hours until ${clockTimeIn(adjustment.at, timezone)}`;
    case 'capacity':
      return `a capacity of ${formatAmount(adjustment.amount, loadUnit)}`;
    case 'weight':
      return `a weight limit of ${formatAmount(adjustment.amount, weightUnit)}`;
    case 'skills': {
      const skills = adjustment.skills.join(', ');
      return plural(adjustment.skills.length, {
        one: `the skill ${skills}`,
        other: () => `the skills ${skills}`,
      });
    }
    case 'window':
      return `a window until ${clockTimeIn(adjustment.at, timezone)}`;
    case 'outside_hours':
      return 'a visit outside opening hours';
    case 'ready':
      return `goods ready by ${clockTimeIn(adjustment.at, timezone)}`;
  }
}
