// The limits that a route can break, by code and in words.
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
export type BrokenLimit =
  | { code: 'day_off' | 'no_reloads' }
  | {
      code: 'over_capacity' | 'over_weight' | 'overtime' | 'day_too_long';
      amount: number;
    }
  | { code: 'skills_missing'; taskId: string; skills: string[] }
  | { code: 'not_ready' | 'client_closed'; taskId: string }
  | { code: 'late'; taskId: string; amount: number };

const inMinutes = (seconds: number) =>
  formatDuration(Math.ceil(seconds / 60) * 60);

export function describeLimit(
  limit: BrokenLimit,
  { loadUnit, weightUnit }: LoadUnits
) {
  switch (limit.code) {
    case 'day_off':
      return 'The driver has this day off';
    case 'no_reloads':
      return 'The driver is not set up to reload';
    case 'over_capacity':
      return `${formatAmount(limit.amount, loadUnit)} over capacity`;
    case 'over_weight':
      return `${formatAmount(limit.amount, weightUnit)} over the weight limit`;
    case 'overtime':
      return `Ends ${inMinutes(limit.amount)} past working hours`;
    case 'day_too_long':
      return `${inMinutes(limit.amount)} over the longest day`;
    case 'skills_missing':
      return limit.skills.length === 1
        ? `The driver lacks the skill ${limit.skills[0]}`
        : `The driver lacks the skills ${limit.skills.join(', ')}`;
    case 'not_ready':
      return 'The van left before the goods were ready';
    case 'client_closed':
      return 'The client is closed then';
    case 'late':
      return `${inMinutes(limit.amount)} late`;
  }
}
