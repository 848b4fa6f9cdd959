// Decides what the street map shows of each OpenStreetMap object, and from which zoom.
import type { OsmFeature, OsmGeometry, Position, Tags } from '../osm/types';

/** Zooms of 512-pixel tiles. Closer views enlarge the last. */
export const MIN_TILE_ZOOM = 5;
export const MAX_TILE_ZOOM = 14;

export interface Drawing {
  /** The browser map styles by this. */
  kind: string;
  minZoom: number;
  /** Set on labels only. */
  text?: string;
  geometry: OsmGeometry;
}

type Rule = [kind: string, minZoom: number, key: string, values: string];

function matcher(rules: Rule[]) {
  const compiled = rules.map(([kind, minZoom, key, values]) => ({
    found: { kind, minZoom },
    key,
    values: new Set(values.split(' ')),
  }));
  return (tags: Tags) =>
    compiled.find(({ key, values }) => {
      const value = tags[key];
      return value && value !== 'no' && (values.has('*') || values.has(value));
    })?.found;
}

const matchLine = matcher([
  ['motorway', 5, 'highway', 'motorway trunk'],
  ['main', 7, 'highway', 'primary'],
  ['main', 9, 'highway', 'secondary'],
  ['slip', 11, 'highway', 'motorway_link trunk_link'],
  [
    'through',
    10,
    'highway',
    'tertiary primary_link secondary_link tertiary_link',
  ],
  ['street', 11, 'highway', 'residential unclassified living_street road'],
  ['lane', 13, 'highway', 'service pedestrian busway'],
  ['path', 14, 'highway', 'track footway cycleway path steps bridleway'],
  ['rail', 10, 'railway', 'rail light_rail narrow_gauge'],
  ['river', 8, 'waterway', 'river'],
  ['stream', 11, 'waterway', 'canal'],
  ['stream', 13, 'waterway', 'stream'],
]);

const matchArea = matcher([
  ['building', 14, 'building', '*'],
  ['water', 5, 'natural', 'water'],
  ['water', 5, 'waterway', 'riverbank dock'],
  ['water', 5, 'landuse', 'reservoir basin'],
  ['wood', 8, 'natural', 'wood scrub'],
  ['wood', 8, 'landuse', 'forest'],
  ['park', 10, 'leisure', 'park garden pitch golf_course playground common'],
  [
    'park',
    11,
    'landuse',
    'grass cemetery recreation_ground village_green allotments',
  ],
  ['works', 10, 'landuse', 'industrial commercial retail railway port'],
  ['works', 10, 'aeroway', 'aerodrome'],
  ['works', 12, 'amenity', 'hospital school university'],
  ['pier', 13, 'man_made', 'pier'],
  ['homes', 9, 'landuse', 'residential'],
]);

const matchPlace = matcher([
  ['city-name', 5, 'place', 'city'],
  ['town-name', 7, 'place', 'town'],
  ['village-name', 9, 'place', 'village'],
  ['district-name', 11, 'place', 'suburb borough quarter'],
  ['district-name', 13, 'place', 'neighbourhood hamlet'],
]);

const matchLandmark = matcher([
  ['park-name', 14, 'leisure', 'park golf_course'],
  ['water-name', 13, 'natural', 'water bay'],
  ['landmark-name', 14, 'amenity', 'hospital university school townhall'],
  ['landmark-name', 14, 'railway', 'station'],
  ...['amenity', 'shop', 'office'].map((key): Rule => [
    'business-name',
    14,
    key,
    '*',
  ]),
  ['business-name', 14, 'tourism', 'hotel museum attraction'],
]);

const LINE_LABELS: Record<string, Pick<Drawing, 'kind' | 'minZoom'>> = {
  motorway: { kind: 'road-name', minZoom: 12 },
  main: { kind: 'road-name', minZoom: 12 },
  through: { kind: 'road-name', minZoom: 13 },
  street: { kind: 'street-name', minZoom: 14 },
  lane: { kind: 'street-name', minZoom: 14 },
  river: { kind: 'river-name', minZoom: 11 },
};

/** The middle of a shape's bounding box. */
export function labelSpot(geometry: OsmGeometry): Position {
  if (geometry.kind === 'point') return geometry.position;
  const outline =
    geometry.kind === 'line' ? geometry.positions : geometry.polygons[0]![0]!;
  const middle = (axis: 0 | 1) => {
    const values = Float64Array.from(
      outline,
      position => position[axis]
    ).sort();
    return (values[0]! + values.at(-1)!) / 2;
  };
  return [middle(0), middle(1)];
}

function lineDrawings({ tags, geometry }: OsmFeature): Drawing[] {
  const line = matchLine(tags);
  const buried = !tags.highway && tags.tunnel && tags.tunnel !== 'no';
  const clutter = tags.footway || (tags.railway && tags.service);
  if (!line || buried || clutter) return [];

  const drawings: Drawing[] = [{ ...line, geometry }];
  const label = LINE_LABELS[line.kind];
  const text = tags.name ?? tags.ref;
  if (label && text) drawings.push({ ...label, text, geometry });
  if (label && tags.oneway === 'yes') {
    drawings.push({ kind: 'one-way', minZoom: MAX_TILE_ZOOM, geometry });
  }
  return drawings;
}

function pointLabels({ tags, geometry }: OsmFeature): Drawing[] {
  // A settlement is often mapped as both a point and an area.
  const place = geometry.kind === 'point' ? matchPlace(tags) : undefined;
  const named = tags.name ? (place ?? matchLandmark(tags)) : undefined;
  const text = named ? tags.name : tags['addr:housenumber'];
  if (!text || tags.water === 'river') return [];
  return [
    {
      ...(named ?? { kind: 'house-number', minZoom: MAX_TILE_ZOOM }),
      text,
      geometry: { kind: 'point', position: labelSpot(geometry) },
    },
  ];
}

export function drawingsOf(feature: OsmFeature): Drawing[] {
  const { tags, geometry } = feature;
  if (geometry.kind === 'line') return lineDrawings(feature);
  const area = geometry.kind === 'area' && matchArea(tags);
  return [...(area ? [{ ...area, geometry }] : []), ...pointLabels(feature)];
}
