// Measures address search against the addresses that an extract itself holds.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readFeatures, type OsmFeature } from '@vanward/region';
import { haversineM, type GeocodeResult, type Point } from '@vanward/shared';
import type { Person } from '../firm';
import { WAYS_OF_TYPING, type KnownAddress } from './typing';

export const CLOSE_ENOUGH_M = 100;

export function publicExtracts(): string[] {
  const { PUBLIC_DATA_DIR } = process.env;
  if (!PUBLIC_DATA_DIR) return [];
  const folder = join(PUBLIC_DATA_DIR, 'regions');
  return readdirSync(folder)
    .filter(name => name.endsWith('.osm.pbf'))
    .map(name => join(folder, name));
}

function middleOf({ geometry }: OsmFeature): Point {
  const positions =
    geometry.kind === 'area'
      ? geometry.polygons[0]![0]!
      : geometry.kind === 'line'
        ? geometry.positions
        : [geometry.position];
  const mean = (axis: 0 | 1) =>
    positions.reduce((sum, position) => sum + position[axis], 0) /
    positions.length;
  return { lat: mean(1), lng: mean(0) };
}

/** Leaves out an address whose words fit two houses far apart, since no search could choose. */
export async function addressesIn(extract: string) {
  const twins = new Map<string, KnownAddress[]>();
  for await (const features of readFeatures(extract, {
    wanted: tags => 'addr:housenumber' in tags,
  })) {
    for (const feature of features) {
      const {
        'addr:housenumber': number,
        'addr:street': street,
        'addr:city': town,
        'addr:postcode': postcode,
      } = feature.tags;
      const key = `${number} ${street}`;
      if (number && street)
        twins.set(key, [
          ...(twins.get(key) ?? []),
          { number, street, town, postcode, ...middleOf(feature) },
        ]);
    }
  }
  const rivals = (address: KnownAddress, other: KnownAddress) =>
    (!address.town || address.town === other.town) &&
    haversineM(address, other) > CLOSE_ENOUGH_M;
  const groups = [...twins.values()];
  return {
    total: groups.flat().length,
    addresses: groups.flatMap(group =>
      group.filter(address => !group.some(other => rivals(address, other)))
    ),
  };
}

export const evenlyChosen = <Item>(items: Item[], count: number) =>
  items.length <= count
    ? items
    : Array.from(
        { length: count },
        (_, index) => items[Math.floor((index * items.length) / count)]!
      );

export const suggest = async (person: Person, query: string) =>
  (
    (await person.post('/geocode', { query }).expect(200)).body as {
      results: GeocodeResult[];
    }
  ).results;

const FAR_AWAY = [
  { town: 'Wolverhampton', postcode: undefined },
  { town: 'Lyon', postcode: '69002' },
  { town: undefined, postcode: 'EH1 2NG' },
  { town: 'Graz', postcode: '8010' },
];

/** A local street and number, in a town or postcode that is not. */
export const movedAway = (address: KnownAddress, index: number) =>
  WAYS_OF_TYPING.clean({ ...address, ...FAR_AWAY[index % FAR_AWAY.length] });

/** The queries whose first result is not at the address. */
export async function missesAmong(
  person: Person,
  addresses: KnownAddress[],
  type: (address: KnownAddress) => string
) {
  const misses: { query: string; found?: GeocodeResult }[] = [];
  for (const address of addresses) {
    const [found] = await suggest(person, type(address));
    if (!found || haversineM(found, address) > CLOSE_ENOUGH_M)
      misses.push({ query: type(address), found });
  }
  return misses;
}
