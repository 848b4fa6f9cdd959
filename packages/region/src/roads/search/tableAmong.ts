// The trips between every two places.
import { NO_WAY, type Hierarchy } from '../indexFiles';
import { emptyTable } from '../tables';
import type { TravelTable } from '../types';
import { Buckets } from './Buckets';
import type { Place } from './labels';
import type { Pacer } from './Pacer';
import { bestTrip, toSeconds } from './trips';

export async function tableAmong(
  hierarchy: Hierarchy,
  places: (Place | undefined)[],
  pacer: Pacer
): Promise<TravelTable> {
  const lowestVertex = (index: number) => places[index]!.spot.vertices[0]!;
  const order = [...places.keys()]
    .filter(index => places[index])
    .sort((a, b) => lowestVertex(a) - lowestVertex(b));
  const columns = Int32Array.from(order);
  const targets = order.map(index => places[index]!.reaching);
  const buckets = new Buckets(hierarchy, targets);
  const table = emptyTable(places.length);

  function fillRow(index: number) {
    const { seconds, metres, size } = table;
    const { leaving } = places[index]!;
    buckets.searchFrom(leaving);
    for (let target = 0; target < columns.length; target++) {
      const cell = index * size + columns[target]!;
      const cost = buckets.bestCosts[target]!;
      if (cost < 0) {
        // It lies further back in the same lane, which the buckets take for a trip in reverse.
        const trip = bestTrip(hierarchy, leaving, targets[target]!);
        if (!trip) continue;
        seconds[cell] = toSeconds(trip.time);
        metres[cell] = trip.metres;
      } else if (cost !== NO_WAY) {
        seconds[cell] = toSeconds(buckets.timeTo(target));
        metres[cell] = buckets.metresTo(target);
      }
    }
  }

  await pacer.map(order, fillRow);
  return table;
}
