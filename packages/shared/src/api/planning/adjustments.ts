// What a plan's remedies change for one day, and those changes in words.
import { z } from 'zod';
import { formatTime } from '../../i18n/dates';
import { t } from '../../i18n/translate';
import { formatAmount, formatDuration } from '../../units';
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

/** What the driver or task then has, such as "working hours until 14:05". It is worded to follow "with". */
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
      return t('their day off cancelled', { context: 'in a list of changes' });
    case 'reloads':
      return t('reloads of {duration}', {
        duration: formatDuration(adjustment.minutes * 60),
        context: 'in a list of changes',
      });
    case 'longest_day':
      return t('a longest day of {duration}', {
        duration: formatDuration(adjustment.minutes * 60),
        context: 'in a list of changes',
      });
    case 'hours':
      return t('working hours until {time}', {
        time: formatTime(adjustment.at, timezone),
        context: 'in a list of changes',
      });
    case 'capacity':
      return t('a capacity of {amount}', {
        amount: formatAmount(adjustment.amount, loadUnit),
        context: 'in a list of changes',
      });
    case 'weight':
      return t('a weight limit of {weight}', {
        weight: formatAmount(adjustment.amount, weightUnit),
        context: 'in a list of changes',
      });
    case 'skills':
      return t(
        '{count, plural, one {the skill {skills}} other {the skills {skills}}}',
        {
          count: adjustment.skills.length,
          skills: adjustment.skills.join(', '),
          context: 'in a list of changes',
        }
      );
    case 'window':
      return t('a window until {time}', {
        time: formatTime(adjustment.at, timezone),
        context: 'in a list of changes',
      });
    case 'outside_hours':
      return t('a visit outside opening hours', {
        context: 'in a list of changes',
      });
    case 'ready':
      return t('goods ready by {time}', {
        time: formatTime(adjustment.at, timezone),
        context: 'in a list of changes',
      });
  }
}
