// Points and boxes in the window, and how fast a box scrolls when the pointer nears its edge.
import type { LayoutRectangle, View } from 'react-native';

export interface Spot {
  x: number;
  y: number;
}

const EDGE = 48;
/** In points a millisecond. */
const TOP_SPEED = 1.1;

export const offsetFrom = (origin: Spot, { x, y }: Spot): Spot => ({
  x: x - origin.x,
  y: y - origin.y,
});

export function contains(box: LayoutRectangle, spot: Spot) {
  const { x, y } = offsetFrom(box, spot);
  return x >= 0 && y >= 0 && x < box.width && y < box.height;
}

/** Negative near the start, positive near the end, and nothing in between. */
export function edgeSpeed(position: number, length: number, reach = EDGE) {
  const edge = Math.min(reach, length / 6);
  const depth =
    (Math.min(0, position - edge) + Math.max(0, position - length + edge)) /
    reach;
  return depth * Math.abs(depth) * TOP_SPEED;
}

export const measure = (view: View) =>
  new Promise<LayoutRectangle>(resolve =>
    view.measureInWindow((x, y, width, height) =>
      resolve({ x, y, width, height })
    )
  );
