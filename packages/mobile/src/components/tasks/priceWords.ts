// The price of a move, in words.
import {
  describeLimit,
  formatDuration,
  plural,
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
  const added = formatAddedTime(price.addedS);
  const [lateId] = price.lateTaskIds;
  if (!lateId) return added;
  const stopNumber = order.indexOf(lateId) + 1;
  return plural(price.lateTaskIds.length, {
    one: movedIds.includes(lateId)
      ? `${added}, arrives late`
      : `${added}, makes stop ${stopNumber} late`,
    other: count => `${added}, makes ${count} stops late`,
  });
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
