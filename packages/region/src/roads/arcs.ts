// Looking up the arcs of a hierarchy.
import type { Hierarchy } from './indexFiles';

export const LEAVING = 0;
export const REACHING = 1;
export type Direction = typeof LEAVING | typeof REACHING;

/** The arc between a vertex and its ancestor at that depth, or -1. Its own depth names its loop. */
export function findArc(
  { firstArcs, arcDepths }: Pick<Hierarchy, 'firstArcs' | 'arcDepths'>,
  vertex: number,
  direction: Direction,
  depth: number
): number {
  const list = 2 * vertex + direction;
  for (let arc = firstArcs[list]!; arc < firstArcs[list + 1]!; arc++)
    if (arcDepths[arc] === depth) return arc;
  return -1;
}
