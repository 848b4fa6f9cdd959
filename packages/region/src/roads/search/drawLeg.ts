// The line of a leg, from the lanes that it drives.
import type { ShapeArrays } from '../indexFiles';
import { lineThrough, type RoadLine } from '../lines';
import type { Spot } from './spots';

export function drawLeg(
  { shapeStarts, coordinates }: ShapeArrays,
  lanes: number[],
  from: Spot,
  to: Spot
): RoadLine {
  const corners: [number, number][] = [[from.lat / 1e6, from.lng / 1e6]];
  lanes.forEach((lane, index) => {
    // Each lane leaves out its first corner, which the one before has drawn.
    const [first, last] = [
      shapeStarts[lane >> 1]!,
      shapeStarts[(lane >> 1) + 1]! - 2,
    ];
    const step = lane & 1 ? -2 : 2;
    const back = Math.min(0, step);
    let at = (lane & 1 ? last : first) + step;
    let end = (lane & 1 ? first : last) + step;
    if (index === 0) at = from.nextCorner + back;
    if (index === lanes.length - 1) end = to.nextCorner + back;
    for (; (end - at) * step > 0; at += step)
      corners.push([coordinates[at]! / 1e6, coordinates[at + 1]! / 1e6]);
  });
  corners.push([to.lat / 1e6, to.lng / 1e6]);
  return lineThrough(corners);
}
