// What one map feature contributes: a house, a piece of road, a named place.
import type { OsmGeometry, Tags } from '../../osm/types';
import { distinct } from '../lists';
import { centreOf, encodeLine, toLatLng } from '../plane';
import type { AddressFeature, LatLng } from '../types';

export interface AddressRecord extends LatLng {
  kind: 'house' | 'road' | 'place';
  /** Of a house, its street's. */
  names: string[];
  number?: string;
  town?: string;
  postcode?: string;
  /** Where a place stands. */
  street?: string;
  /** A road's course, as a polyline. */
  line?: string;
}

const NAME_TAG =
  /^(?:(?:alt|official|short|loc|int)_name|name:(?:[a-z]{2}|left|right))$/;
const MAX_NAME_LENGTH = 150;

const PLACE_TAGS = [
  'amenity',
  'shop',
  'office',
  'craft',
  'tourism',
  'leisure',
  'healthcare',
  'historic',
  'building',
  'aeroway',
  'man_made',
  'landuse',
  'addr:housenumber',
];
const SMALL_PLACES = ['farm', 'isolated_dwelling', 'locality'];
const NOT_ROADS = [
  'bus_stop',
  'platform',
  'proposed',
  'motorway',
  'motorway_link',
  'services',
  'rest_area',
];

export const tidy = (text: string | undefined) =>
  text
    ?.normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/\p{Cs}/gu, '')
    .trim() || undefined;

/** Bilingual towns put both names in one. */
const withHalves = (name: string) =>
  distinct([name, ...name.split(/ [-/] |;/)]);

export function namesOf(tags: Tags): string[] {
  const others = Object.keys(tags).flatMap(key =>
    NAME_TAG.test(key) ? tags[key]!.split(';') : []
  );
  return distinct([...withHalves(tags.name ?? ''), ...others].map(tidy));
}

export function pointOf(geometry: OsmGeometry): LatLng {
  if (geometry.kind === 'point') return toLatLng(geometry.position);
  if (geometry.kind === 'line')
    return toLatLng(geometry.positions[geometry.positions.length >> 1]!);
  return centreOf(
    geometry.polygons.flatMap(([outline = []]) => outline.map(toLatLng))
  );
}

const isRoad = (tags: Tags) =>
  tags.highway ? !NOT_ROADS.includes(tags.highway) : tags.place === 'square';

const isPlace = (tags: Tags) =>
  tags.highway !== 'bus_stop' &&
  tags.tourism !== 'information' &&
  (PLACE_TAGS.some(key => tags[key]) ||
    tags.railway === 'station' ||
    SMALL_PLACES.includes(tags.place ?? ''));

export const isAddressFeature = (tags: Tags) =>
  Boolean(
    tags['addr:housenumber'] ??
    tags['addr:housename'] ??
    (tags.name &&
      (isRoad(tags) ||
        isPlace(tags) ||
        tags.place ||
        tags.boundary === 'administrative'))
  );

function courseOf(geometry: OsmGeometry): string | undefined {
  if (geometry.kind === 'point') return undefined;
  return encodeLine(
    (geometry.kind === 'line'
      ? geometry.positions
      : geometry.polygons[0]![0]!
    ).map(toLatLng)
  );
}

export function recordsOf(
  { tags, geometry }: AddressFeature,
  point: LatLng
): AddressRecord[] {
  const street = tidy(tags['addr:street'] ?? tags['addr:place']);
  const number = tidy(tags['addr:housenumber']);
  const postcode =
    tags['addr:postcode'] ?? tags.postal_code ?? tags['tiger:zip_left'];
  const where = {
    ...point,
    town: tidy(tags['addr:city']),
    postcode: tidy(postcode?.split(/[;,:]/)[0]),
  };
  const names = tags.name
    ? namesOf(tags)
    : distinct([tidy(tags['addr:housename'])]);

  const records: AddressRecord[] = [];
  if (street && number) {
    // Czech and Slovak houses have a street number beside their full one.
    for (const each of distinct([number, tidy(tags['addr:streetnumber'])])) {
      records.push({
        kind: 'house',
        names: withHalves(street),
        number: each,
        ...where,
      });
    }
  }
  if (names.length === 0) return records;
  if (isRoad(tags)) {
    const line = courseOf(geometry);
    if (line ?? tags.place)
      records.push({ kind: 'road', names, line, ...where });
  } else if (isPlace(tags) || !tags.name) {
    records.push({ kind: 'place', names, street, number, ...where });
  }
  return records;
}
