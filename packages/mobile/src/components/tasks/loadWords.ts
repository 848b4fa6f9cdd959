// A van's load against its limits, in words.
import {
  formatAmount,
  formatCount,
  type Load,
  type LoadUnits,
  type Member,
} from '@vanward/shared';

const against = (amount: number, limit: number | null, unit: string) =>
  amount > 0 &&
  (limit
    ? `${formatCount(amount)} of ${formatAmount(limit, unit)}`
    : formatAmount(amount, unit));

/** "Load 30 of 40 crates, 120 kg". */
export function describeLoad(
  { load, weight }: Load,
  { capacity, maxWeight }: Pick<Member, 'capacity' | 'maxWeight'>,
  { loadUnit, weightUnit }: LoadUnits
) {
  const amounts = [
    against(load, capacity, loadUnit),
    against(weight, maxWeight, weightUnit),
  ]
    .filter(Boolean)
    .join(', ');
  const isOver =
    load > (capacity ?? Infinity) || weight > (maxWeight ?? Infinity);
  if (!amounts) return undefined;
  return isOver ? `Overloaded: ${amounts}` : `Load ${amounts}`;
}
