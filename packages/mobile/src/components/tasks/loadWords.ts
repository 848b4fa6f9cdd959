// A van's load against its limits, in words.
import {
  formatAmount,
  t,
  type Load,
  type LoadUnits,
  type Member,
} from '@vanward/shared';

/** "30 of 40 crates", or "30 crates" where there is no limit. */
export const againstLimit = (
  amount: number,
  limit: number | null,
  unit: string
) =>
  limit
    ? t('{amount, number} of {limit}', {
        amount,
        limit: formatAmount(limit, unit),
      })
    : formatAmount(amount, unit);

/** "Load 30 of 40 crates, 120 kg". */
export function describeLoad(
  { load, weight }: Load,
  { capacity, maxWeight }: Pick<Member, 'capacity' | 'maxWeight'>,
  { loadUnit, weightUnit }: LoadUnits
) {
  const amounts = [
    load > 0 && againstLimit(load, capacity, loadUnit),
    weight > 0 && againstLimit(weight, maxWeight, weightUnit),
  ]
    .filter(Boolean)
    .join(', ');
  const isOver =
    load > (capacity ?? Infinity) || weight > (maxWeight ?? Infinity);
  if (!amounts) return undefined;
  return isOver
    ? t('Overloaded: {load}', { load: amounts })
    : t('Load {load}', { load: amounts, context: 'noun' });
}

/** "Load 4", where a bare number would say nothing. */
export const describeGoods = (goods: Load, units: LoadUnits) =>
  describeLoad(goods, { capacity: null, maxWeight: null }, units);
