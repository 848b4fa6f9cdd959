// The trips between every two places.
import type { VehicleIndex } from '../indexFiles';
import { emptyTable } from '../tables';
import { NO_ROAD, type TravelTable } from '../types';
import { HubChooser } from './HubChooser';
import { listOf, sharedAncestors, Way, type Place } from './labels';
import type { Pacer } from './Pacer';
import { inTreeOrder } from './spots';
import { bestTrip, toSeconds } from './trips';

/** Each place has its labels laid out, its hubs chosen and its row filled. */
export const STEPS_PER_PLACE = 3;

/** Neighbours mostly use the same hub, so their figures are laid out hub by hub, to be read in straight runs. */
class LabelsByHub {
  readonly up: Int32Array;
  readonly down: Int32Array;
  /** The time and the metres of each way down. */
  readonly waysDown: Int32Array;
  private readonly count: number;

  constructor(joints: number[]) {
    const height = joints.reduce((most, shared) => Math.max(most, shared), 0);
    this.count = joints.length;
    this.up = new Int32Array(height * this.count);
    this.down = new Int32Array(height * this.count);
    this.waysDown = new Int32Array(2 * height * this.count);
  }

  /** No trip of the table leads over more of the place's ancestors than the first `hubs`. */
  add({ leaving, reaching }: Place, index: number, hubs: number) {
    const { up, down, waysDown, count } = this;
    const times = listOf(reaching, Way.time);
    const metres = listOf(reaching, Way.metres);
    for (let hub = 0, at = index; hub < hubs; hub++, at += count) {
      up[at] = leaving[hub]!;
      down[at] = reaching[hub]!;
      waysDown[at << 1] = reaching[times + hub]!;
      waysDown[(at << 1) | 1] = reaching[metres + hub]!;
    }
  }
}

/** A class, because V8 discards compiled code the second time that it builds an object literal. */
class Sheet {
  private readonly size: number;
  private readonly seconds: Float32Array;
  private readonly metres: Float32Array;

  constructor(
    table: TravelTable,
    private readonly places: Place[],
    /** Where each place belongs in the table. */
    private readonly rows: Int32Array
  ) {
    this.size = table.size;
    this.seconds = table.seconds;
    this.metres = table.metres;
  }

  fillRow(source: number, chosen: Uint16Array, waysDown: Int32Array) {
    const { size, seconds, metres, places, rows } = this;
    const { leaving } = places[source]!;
    const timesUp = listOf(leaving, Way.time);
    const metresUp = listOf(leaving, Way.metres);
    const count = rows.length | 0;
    const firstChosen = Math.imul(source, count);
    const firstCell = Math.imul(rows[source]!, size);
    for (let target = 0; target < count; target++) {
      const hub = chosen[(firstChosen + target) | 0]! - 1;
      if (hub < 0) continue;
      const down = (Math.imul(hub, count) + target) << 1;
      const cell = (firstCell + rows[target]!) | 0;
      seconds[cell] = toSeconds(
        (leaving[timesUp + hub]! + waysDown[down]!) | 0
      );
      metres[cell] = (leaving[metresUp + hub]! + waysDown[down | 1]!) | 0;
    }
  }

  /** A target on the source's own road may lie behind it, which no hub allows for. In the tree's order such places stand together. */
  mendOwnRoad(source: number, roads: VehicleIndex) {
    const { size, seconds, metres, places, rows } = this;
    const from = places[source]!;
    const firstCell = rows[source]! * size;
    for (const step of [-1, 1]) {
      for (
        let target = source + step;
        target >= 0 && target < places.length;
        target += step
      ) {
        const to = places[target]!;
        if (to.spot.road !== from.spot.road) break;
        const trip = bestTrip(roads, from, to);
        const cell = firstCell + rows[target]!;
        seconds[cell] = trip ? toSeconds(trip.time) : NO_ROAD;
        metres[cell] = trip?.metres ?? NO_ROAD;
      }
    }
    const own = firstCell + rows[source]!;
    seconds[own] = metres[own] = 0;
  }
}

export async function tableAmong(
  roads: VehicleIndex,
  found: (Place | undefined)[],
  pacer: Pacer
): Promise<TravelTable> {
  const rows = inTreeOrder(found.map(place => place?.spot));
  const places = rows.map(row => found[row]!);
  const joints = places.map((place, index) =>
    index > 0 ? sharedAncestors(place, places[index - 1]!) : 0
  );
  const labels = new LabelsByHub(joints);
  await pacer.map(places, (place, index) =>
    labels.add(place, index, Math.max(joints[index]!, joints[index + 1] ?? 0))
  );
  const chosen = await new HubChooser(joints, labels.up, labels.down).choose(
    pacer
  );

  const table = emptyTable(found.length);
  const sheet = new Sheet(table, places, Int32Array.from(rows));
  await pacer.map(places, (_, source) => {
    sheet.fillRow(source, chosen, labels.waysDown);
    sheet.mendOwnRoad(source, roads);
  });
  return table;
}
