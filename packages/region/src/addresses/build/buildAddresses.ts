// Map features and listed addresses in, the rows of the address index out.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { distinct } from '../lists';
import { postcodeStem } from '../text/postcodes';
import { stateNamed } from '../text/regions';
import type { AddressFeature, AddressRows, AreaProfile } from '../types';
import { Localities } from './Localities';
import { pointOf, recordsOf } from './records';
import { RowMaker } from './RowMaker';
import { Spool } from './Spool';
import { Neighbours, TownFinder } from './TownFinder';

export type FeatureBatches =
  AsyncIterable<AddressFeature[]> | Iterable<AddressFeature[]>;

/** Boundaries come last in an extract, so no town can be filled in until all is read. */
async function gather(features: FeatureBatches, spool: Spool) {
  const localities = new Localities();
  const neighbours = new Neighbours();
  const states = new Map<string, string | undefined>();
  for await (const batch of features) {
    for (const feature of batch) {
      const { tags, geometry } = feature;
      const point = pointOf(geometry);
      localities.addFeature(feature, point);
      const state =
        tags['addr:state'] ?? tags['addr:province'] ?? tags['is_in:state'];
      if (state && !states.get(state))
        states.set(state, stateNamed(state, point));
      for (const record of recordsOf(feature, point)) {
        localities.addRecord(record);
        neighbours.add(record);
        await spool.add(record);
      }
    }
  }
  return { localities, neighbours, states: distinct(states.values()) };
}

/** Hands `save` the rows a batch at a time, with the share made so far. */
export async function buildAddresses(
  features: FeatureBatches,
  save: (rows: AddressRows, share: number) => Promise<void>,
  scratchDir = tmpdir()
): Promise<AreaProfile> {
  const folder = await mkdtemp(join(scratchDir, 'vanward-addresses-'));
  try {
    const spool = new Spool(folder);
    const { localities, neighbours, states } = await gather(features, spool);
    const maker = new RowMaker(new TownFinder(localities, neighbours));
    await save(maker.fromLocalities(localities.all()), 0);
    let done = 0;
    for await (const records of spool.batches()) {
      done += records.length;
      await save(maker.fromRecords(records), done / spool.size);
    }
    const postcodes = localities
      .all()
      .filter(({ kind }) => kind === 'postcode');
    return {
      states,
      postcodeStems: distinct(
        postcodes.map(({ names }) => postcodeStem(names[0]!))
      ),
    };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
