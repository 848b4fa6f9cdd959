// Travel tables: a blank one, and the stops that a full one does not join to the rest.
import {
  NO_ROAD,
  type TravelTable,
  type TripList,
  type WantedTrips,
} from './types';

/** A larger table would be slow to copy between threads. Shared memory is freed later, so a small one has none. */
const MOST_POINTS_COPIED = 500;

export function emptyTable(size: number): TravelTable {
  const Memory = size > MOST_POINTS_COPIED ? SharedArrayBuffer : ArrayBuffer;
  const bytes = size * size * Float32Array.BYTES_PER_ELEMENT;
  const cells = () => new Float32Array(new Memory(bytes)).fill(NO_ROAD);
  return { size, seconds: cells(), metres: cells() };
}

export function emptyTrips({ ends }: WantedTrips): TripList {
  const cells = () => new Float32Array(ends.length / 2).fill(NO_ROAD);
  return { seconds: cells(), metres: cells() };
}

/** The points outside the largest group that can all be driven to and back from. */
export function findStranded({ size, seconds }: TravelTable): number[] {
  const joined = (a: number, b: number) =>
    seconds[a * size + b] !== NO_ROAD && seconds[b * size + a] !== NO_ROAD;
  const all = Array.from({ length: size }, (_, index) => index);

  const ungrouped = new Set(all);
  let largest = new Set<number>();
  for (const hub of ungrouped) {
    const group = all.filter(other => joined(hub, other));
    for (const member of group) ungrouped.delete(member);
    if (group.length > largest.size) largest = new Set(group);
  }
  return all.filter(index => !largest.has(index));
}
