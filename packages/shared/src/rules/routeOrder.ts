// How a move changes a route's order. The server and the board both apply it.

/** Puts the ids, in their order, in front of `beforeId`, or last if the route lacks it. */
export function placeBefore(
  order: readonly string[],
  ids: readonly string[],
  beforeId?: string | null
) {
  const placed = new Set(ids);
  const others = order.filter(id => !placed.has(id));
  const found = beforeId ? others.indexOf(beforeId) : -1;
  others.splice(found < 0 ? others.length : found, 0, ...placed);
  return others;
}
