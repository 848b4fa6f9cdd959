// Gathers towns, districts, regions and postcodes, as mapped and as addresses mention them.
import type { Polygon, Tags } from '../../osm/types';
import { addTo, distinct } from '../lists';
import { cornersOf, metresBetween, partWay, toLatLng } from '../plane';
import { nameKey } from '../text/phrases';
import { postcodeKey } from '../text/postcodes';
import type { AddressFeature, LatLng, LocalityKind } from '../types';
import { namesOf, tidy, type AddressRecord } from './records';

export interface Locality extends LatLng {
  kind: LocalityKind;
  names: string[];
  reachM: number;
}

export interface Municipality extends Locality {
  polygons: Polygon[];
}

/** How far a place that is mapped as a mere point is taken to stretch. */
const PLACES = new Map<string | undefined, [LocalityKind, number]>([
  ['state', ['region', 400_000]],
  ['province', ['region', 200_000]],
  ['county', ['region', 60_000]],
  ['city', ['town', 18_000]],
  ['town', ['town', 5_000]],
  ['village', ['town', 2_500]],
  ['hamlet', ['town', 1_000]],
  ['borough', ['district', 8_000]],
  ['suburb', ['district', 3_500]],
  ['quarter', ['district', 2_000]],
  ['neighbourhood', ['district', 1_500]],
]);

const MENTIONS: [tag: string, kind: LocalityKind][] = [
  ['addr:suburb', 'district'],
  ['addr:district', 'district'],
  ['addr:hamlet', 'district'],
  ['addr:province', 'region'],
  ['addr:county', 'region'],
  ['is_in:city', 'region'],
  ['is_in', 'region'],
  ['tiger:county', 'region'],
];

/** Addresses show only part of a locality, so it is taken to go on this far beyond them. */
const MARGIN_M = {
  town: 1_500,
  district: 1_000,
  postcode: 3_000,
  region: 20_000,
};
/** Mentions further apart than this are of two places with one name. */
const NAMESAKE_M = 15_000;
const MIN_MENTIONS = 10;

function boundaryKind(tags: Tags): LocalityKind | undefined {
  const level = Number(tags.admin_level);
  if (tags.boundary !== 'administrative' || !(level > 2)) return undefined;
  if (level === 8) return 'town';
  return level < 8 ? 'region' : 'district';
}

export class Localities {
  readonly mapped: Locality[] = [];
  readonly municipalities: Municipality[] = [];
  /** Cities, towns, villages and hamlets that are mapped as points. */
  readonly settlements: Locality[] = [];
  private readonly settlementNames = new Set<string>();
  private readonly mentioned = new Map<
    string,
    (Locality & { count: number })[]
  >();

  addFeature(feature: AddressFeature, point: LatLng): void {
    for (const [tag, kind] of MENTIONS) {
      const names = feature.tags[tag]?.split(/[,;:]/);
      if (names)
        for (const name of distinct(names.map(tidy)))
          this.mention(kind, name, point);
    }
    this.addMapped(feature, point);
  }

  addRecord(record: AddressRecord): void {
    if (record.town) this.mention('town', record.town, record);
    if (record.postcode)
      this.mention('postcode', postcodeKey(record.postcode), record);
  }

  isPostalTown(name: string): boolean {
    return this.mentioned.has(`town ${nameKey(name)}`);
  }

  /** Towns that enough addresses name for it not to be a slip. */
  postalTowns(): Locality[] {
    return [...this.mentioned.values()]
      .flat()
      .filter(({ kind, count }) => kind === 'town' && count >= MIN_MENTIONS);
  }

  all(): Locality[] {
    return [...this.mapped, ...[...this.mentioned.values()].flat()];
  }

  private addMapped({ tags, geometry }: AddressFeature, point: LatLng): void {
    const [placeKind, reachM = 0] = PLACES.get(tags.place) ?? [];
    const kind = placeKind ?? boundaryKind(tags);
    const names = kind && tags.name ? namesOf(tags) : [];
    if (!kind || !names[0]) return;
    const locality = { kind, names, reachM, ...point };

    if (geometry.kind === 'area') {
      locality.reachM =
        metresBetween(...cornersOf(geometry.polygons.flat(2).map(toLatLng))) /
        2;
      this.mapped.push(locality);
      // A large city is often a county or a state of its own. Points come first in an extract.
      const isCity =
        kind === 'region' &&
        locality.reachM < 35_000 &&
        this.settlementNames.has(names[0]);
      if (kind === 'town' || isCity)
        this.municipalities.push({ ...locality, polygons: geometry.polygons });
    } else if (placeKind) {
      this.mapped.push(locality);
      if (kind !== 'town') return;
      this.settlements.push(locality);
      this.settlementNames.add(names[0]);
    }
  }

  /** Widens the locality's circle just enough to take the point in. */
  private mention(
    kind: LocalityKind,
    name: string,
    { lat, lng }: LatLng
  ): void {
    if (!name) return;
    const key = `${kind} ${nameKey(name)}`;
    const beyond = (known: Locality) =>
      metresBetween(known, { lat, lng }) + MARGIN_M[kind] - known.reachM;
    const known = this.mentioned
      .get(key)
      ?.find(locality => beyond(locality) < NAMESAKE_M);
    if (!known)
      return addTo(this.mentioned, key, {
        kind,
        names: [name],
        lat,
        lng,
        reachM: MARGIN_M[kind],
        count: 1,
      });

    known.count++;

    const growthM = beyond(known) / 2;
    if (growthM <= 0) return;
    const share = growthM / metresBetween(known, { lat, lng });
    Object.assign(known, partWay(known, { lat, lng }, share), {
      reachM: known.reachM + growthM,
    });
  }
}
