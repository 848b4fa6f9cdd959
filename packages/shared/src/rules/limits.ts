// The limits that a route can break, by code and in words.
import { z } from 'zod';
import { idSchema } from '../api/fields';
import { t } from '../i18n/translate';
import { formatAmount, formatDuration, type LoadUnits } from '../units';

export const LIMIT_CODES = [
  'day_off',
  'no_reloads',
  'over_capacity',
  'over_weight',
  'overtime',
  'day_too_long',
  'skills_missing',
  'not_ready',
  'client_closed',
  'late',
] as const satisfies BrokenLimit['code'][];

/** `amount` is how far past the limit, in the firm's units or in seconds. */
export const brokenLimitSchema = z.discriminatedUnion('code', [
  z.object({ code: z.enum(['day_off', 'no_reloads']) }),
  z.object({
    code: z.enum(['over_capacity', 'over_weight', 'overtime', 'day_too_long']),
    amount: z.number(),
  }),
  z.object({
    code: z.literal('skills_missing'),
    taskId: idSchema,
    skills: z.array(z.string()),
  }),
  z.object({ code: z.enum(['not_ready', 'client_closed']), taskId: idSchema }),
  z.object({ code: z.literal('late'), taskId: idSchema, amount: z.number() }),
]);
export type BrokenLimit = z.infer<typeof brokenLimitSchema>;

const inMinutes = (seconds: number) =>
  formatDuration(Math.ceil(seconds / 60) * 60);

export function describeLimit(
  limit: BrokenLimit,
  { loadUnit, weightUnit }: LoadUnits
) {
  switch (limit.code) {
    case 'day_off':
      return t('The driver has this day off');
    case 'no_reloads':
      return t('The driver is not set up to reload');
    case 'over_capacity':
      return t('{amount} over capacity', {
        amount: formatAmount(limit.amount, loadUnit),
      });
    case 'over_weight':
      return t('{weight} over the weight limit', {
        weight: formatAmount(limit.amount, weightUnit),
      });
    case 'overtime':
      return t('Ends {duration} past working hours', {
        duration: inMinutes(limit.amount),
      });
    case 'day_too_long':
      return t('{duration} over the longest day', {
        duration: inMinutes(limit.amount),
      });
    case 'skills_missing':
      return t(
        '{count, plural, one {The driver lacks the skill {skills}} other {The driver lacks the skills {skills}}}',
        { count: limit.skills.length, skills: limit.skills.join(', ') }
      );
    case 'not_ready':
      return t('The van left before the goods were ready');
    case 'client_closed':
      return t('The client is closed then');
    case 'late':
      return t('{duration} late', { duration: inMinutes(limit.amount) });
  }
}
