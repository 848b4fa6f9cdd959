// Where on its street an unmapped house number probably is.
import { least } from '../lists';
import { decodeLine, metresBetween, nearestOnLines, partWay } from '../plane';
import type { House, LatLng } from '../types';

/** Further than this from any mapped piece of the road, the neighbours are the better guide. */
const MAX_SNAP_M = 200;

export function estimatePosition(
  value: number,
  houses: House[],
  lines: string[]
): LatLng | undefined {
  const sameSide = houses.filter(house => house.value % 2 === value % 2);
  const guides = sameSide.length > 0 ? sameSide : houses;
  const gap = (house: House) => Math.abs(house.value - value);
  const below = least(
    guides.filter(house => house.value <= value),
    gap
  );
  const above = least(
    guides.filter(house => house.value > value),
    gap
  );
  const guess =
    below && above
      ? partWay(below, above, gap(below) / (above.value - below.value))
      : (below ?? above);
  if (!guess) return undefined;
  const onRoad = nearestOnLines(guess, lines.map(decodeLine));
  return onRoad && metresBetween(guess, onRoad) <= MAX_SNAP_M ? onRoad : guess;
}
