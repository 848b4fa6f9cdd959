// What the reader gives out: tagged map objects whose coordinates are resolved.

export type Tags = Readonly<Record<string, string | undefined>>;

/** Longitude first, as in GeoJSON. */
export type Position = [lng: number, lat: number];

/** An outline followed by its holes. Each ring ends where it starts. */
export type Polygon = Position[][];

export type OsmGeometry =
  | { kind: 'point'; position: Position }
  | { kind: 'line'; positions: Position[] }
  | { kind: 'area'; polygons: Polygon[] };

export interface OsmFeature {
  type: 'node' | 'way' | 'relation';
  id: number;
  tags: Tags;
  geometry: OsmGeometry;
}
