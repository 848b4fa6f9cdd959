// The trips between every two places.
import type { VehicleIndex } from '../indexFiles';
import { emptyTable } from '../tables';
import { NO_ROAD, type TravelTable } from '../types';
import { HubChooser } from './HubChooser';
import { sharedAncestors, Way, type Place } from './labels';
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

  constructor(places: Place[]) {
    const height = places.reduce(
      (most, { ancestors }) => Math.max(most, ancestors.length),
      0
    );
    this.count = places.length;
    this.up = new Int32Array(height * this.count);
    this.down = new Int32Array(height * this.count);
    this.waysDown = new Int32Array(2 * height * this.count);
  }

  add({ leaving, reaching }: Place, index: number) {
    const { up, down, waysDown, count } = this;
    const end = leaving.length | 0;
    for (let way = 0, at = index; way < end; way += Way.size, at += count) {
      up[at] = leaving[way + Way.cost]!;
      down[at] = reaching[way + Way.cost]!;
      waysDown[at << 1] = reaching[way + Way.time]!;
      waysDown[(at << 1) | 1] = reaching[way + Way.metres]!;
    }
  }
}

interface Sheet {
  table: TravelTable;
  chosen: Uint16Array;
  labels: LabelsByHub;
  places: Place[];
  /** Where each place belongs in the table. */
  rows: Int32Array;
}

function fillRow(
  {
    table: { size, seconds, metres },
    labels: { waysDown },
    chosen,
    places,
    rows,
  }: Sheet,
  source: number
) {
  const waysUp = places[source]!.leaving;
  const count = rows.length | 0;
  const firstChosen = Math.imul(source, count);
  const firstCell = Math.imul(rows[source]!, size);
  for (let target = 0; target < count; target++) {
    const hub = chosen[(firstChosen + target) | 0]! - 1;
    if (hub < 0) continue;
    const way = hub * Way.size;
    const down = (Math.imul(hub, count) + target) << 1;
    const cell = (firstCell + rows[target]!) | 0;
    seconds[cell] = toSeconds((waysUp[way + Way.time]! + waysDown[down]!) | 0);
    metres[cell] = (waysUp[way + Way.metres]! + waysDown[down | 1]!) | 0;
  }
}

/** A target on the source's own road may lie behind it, which no hub allows for. In the tree's order such places stand together. */
function mendOwnRoad(
  roads: VehicleIndex,
  { table, places, rows }: Sheet,
  source: number
) {
  const from = places[source]!;
  const firstCell = rows[source]! * table.size;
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
      table.seconds[cell] = trip ? toSeconds(trip.time) : NO_ROAD;
      table.metres[cell] = trip?.metres ?? NO_ROAD;
    }
  }
  const own = firstCell + rows[source]!;
  table.seconds[own] = table.metres[own] = 0;
}

export async function tableAmong(
  roads: VehicleIndex,
  found: (Place | undefined)[],
  pacer: Pacer
): Promise<TravelTable> {
  const rows = inTreeOrder(found.map(place => place?.spot));
  const places = rows.map(row => found[row]!);
  const labels = new LabelsByHub(places);
  const joints = await pacer.map(places, (place, index) => {
    labels.add(place, index);
    return sharedAncestors(place, places.at(index - 1)!);
  });
  const chosen = await new HubChooser(joints, labels.up, labels.down).choose(
    pacer
  );

  const table = emptyTable(found.length);
  const sheet = { table, chosen, labels, places, rows: Int32Array.from(rows) };
  await pacer.map(places, (_, source) => {
    fillRow(sheet, source);
    mendOwnRoad(roads, sheet, source);
  });
  return table;
}
