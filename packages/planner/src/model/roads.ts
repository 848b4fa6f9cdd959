// The search's own copy of the matrices: finite, and with a place for open route ends.
import type { Matrix, Profile } from '../types';

export interface Roads {
  durations: Float64Array;
  costs: Float64Array;
}

/** Later than any real time, yet small enough for sums with it to stay exact. */
export const END_OF_TIME = 2 ** 36;

/** So long that a route with such a leg always overruns. */
export const NO_ROAD = 4 * END_OF_TIME;

/** Copies the rows and columns of `places`, then adds a last place at no distance from any. */
function copyMatrix(matrix: Matrix, places: Int32Array) {
  const width = Math.sqrt(matrix.length) | 0;
  const size = places.length + 1;
  const copy = new Float64Array(size * size);
  for (let from = 0; from < places.length; from++) {
    const row = places[from]! * width;
    for (let to = 0; to < places.length; to++) {
      const value = matrix[row + places[to]!]!;
      copy[from * size + to] = value < NO_ROAD ? value : NO_ROAD;
    }
  }
  return copy;
}

export function copyRoads(profile: Profile, places: Int32Array): Roads {
  const durations = copyMatrix(profile.durations, places);
  const costs = profile.costs ? copyMatrix(profile.costs, places) : durations;
  return { durations, costs };
}
