// The price of a move, in words.
import { countOf, formatDuration, type MovePrice } from '@vanward/shared';

function formatAddedTime(seconds: number) {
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
  const [lateId, ...others] = price.lateTaskIds;
  if (!lateId) return added;
  if (others.length > 0)
    return `${added}, makes ${countOf(others.length + 1, 'stop')} late`;
  if (movedIds.includes(lateId)) return `${added}, arrives late`;
  return `${added}, makes stop ${order.indexOf(lateId) + 1} late`;
}
