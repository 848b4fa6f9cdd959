// The trips between every two places.
import type { Hierarchy } from '../indexFiles';
import { emptyTable } from '../tables';
import type { TravelTable } from '../types';
import { HubChooser } from './HubChooser';
import { Hub, sharedAncestors, type Place } from './labels';
import type { Pacer } from './Pacer';
import { inTreeOrder } from './spots';
import { bestTrip, toSeconds } from './trips';

/** Each place has its labels laid out, its hubs chosen and its row filled. */
export const STEPS_PER_PLACE = 3;

/** Neighbours mostly use the same hub, so their figures are laid out hub by hub, to be read in straight runs. */
class LabelsByHub {
  readonly up: Int32Array;
  readonly down: Int32Array;
  readonly timesDown: Int32Array;
  readonly metresDown: Int32Array;
  private readonly count: number;

  constructor(places: Place[]) {
    const height = places.reduce(
      (most, { ancestors }) => Math.max(most, ancestors.length),
      0
    );
    this.count = places.length;
    this.up = new Int32Array(height * this.count);
    this.down = new Int32Array(height * this.count);
    this.timesDown = new Int32Array(height * this.count);
    this.metresDown = new Int32Array(height * this.count);
  }

  add({ leaving, reaching }: Place, index: number) {
    const { up, down, timesDown, metresDown, count } = this;
    for (
      let hub = 0, at = index;
      hub < leaving.length;
      hub += Hub.size, at += count
    ) {
      up[at] = leaving[hub + Hub.cost]!;
      down[at] = reaching[hub + Hub.cost]!;
      timesDown[at] = reaching[hub + Hub.time]!;
      metresDown[at] = reaching[hub + Hub.metres]!;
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

function fillRow(hierarchy: Hierarchy, sheet: Sheet, source: number) {
  const { chosen, places, rows } = sheet;
  const { size, seconds, metres } = sheet.table;
  const { timesDown, metresDown } = sheet.labels;
  const { leaving } = places[source]!;
  const count = rows.length;
  const [firstChosen, firstCell] = [source * count, rows[source]! * size];
  for (let target = 0; target < count; target++) {
    const depth = chosen[firstChosen + target]! - 1;
    if (depth < 0) continue;
    const cell = firstCell + rows[target]!;
    const hub = depth * Hub.size;
    if (leaving[hub + Hub.cost]! >= 0) {
      const down = depth * count + target;
      seconds[cell] = toSeconds(leaving[hub + Hub.time]! + timesDown[down]!);
      metres[cell] = leaving[hub + Hub.metres]! + metresDown[down]!;
      continue;
    }
    // The hub is the source's own lane, in which the target may lie behind it.
    const trip = bestTrip(hierarchy, places[source]!, places[target]!);
    if (!trip) continue;
    seconds[cell] = toSeconds(trip.time);
    metres[cell] = trip.metres;
  }
  seconds[firstCell + rows[source]!] = metres[firstCell + rows[source]!] = 0;
}

export async function tableAmong(
  hierarchy: Hierarchy,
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
  await pacer.map(places, (_, source) => fillRow(hierarchy, sheet, source));
  return table;
}
