// The price of a move, in words.
import {
  describeLimit,
  formatDuration,
  t,
  type BrokenLimit,
  type MovePrice,
  type Organisation,
} from '@vanward/shared';

export function formatAddedTime(seconds: number) {
  const minutes = Math.round(seconds / 60);
  return `${minutes < 0 ? '−' : '+'}${formatDuration(Math.abs(minutes) * 60)}`;
}

/** "+9 min, makes stop 14 late", with stops numbered as the list shows them. */
export function describePrice(
  price: MovePrice,
  order: readonly string[],
  movedIds: readonly string[]
) {
  const addedTime = formatAddedTime(price.addedS);
  const [lateId] = price.lateTaskIds;
  if (!lateId) return addedTime;
  const count = price.lateTaskIds.length;
  if (count === 1 && movedIds.includes(lateId))
    return t('{addedTime}, arrives late', { addedTime });
  return t(
    '{count, plural, =1 {{addedTime}, makes stop {number} late} other {{addedTime}, makes # stops late}}',
    { count, addedTime, number: order.indexOf(lateId) + 1 }
  );
}

/** One sentence for each limit apart from lateness, which is counted by itself. */
export const describeBrokenLimits = (
  limits: readonly BrokenLimit[],
  firm: Organisation
) => [
  ...new Set(
    limits
      .filter(({ code }) => code !== 'late')
      .map(limit => describeLimit(limit, firm))
  ),
];
