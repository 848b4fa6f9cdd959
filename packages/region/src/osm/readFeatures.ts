// Streams an OpenStreetMap extract as tagged points, lines and areas.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { readBlocks, type OsmElement } from './blocks';
import { CoordinateStore } from './CoordinateStore';
import { ExtractError } from './ExtractError';
import { assemblePolygons, isClosed } from './rings';
import type { OsmFeature, OsmGeometry, Position, Tags } from './types';

export interface ReadOptions {
  /** Only features whose tags pass are built. */
  wanted?: (tags: Tags) => boolean;
  /** The share of the file read, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** Where coordinates are parked meanwhile. They take several times the room of the extract. */
  scratchDir?: string;
}

type Relation = Extract<OsmElement, { type: 'relation' }>;
type NodeOrWay = Exclude<OsmElement, Relation>;

interface Stores {
  nodes: CoordinateStore;
  ways: CoordinateStore;
}

const UNITS_PER_DEGREE = 1e7;
const RELATIONS_PER_BATCH = 200;

/** Whether a closed way is a surface rather than a loop, such as a roundabout. */
function isSurface(tags: Tags): boolean {
  if (tags.area) return tags.area !== 'no';
  if (tags.waterway) return ['riverbank', 'dock'].includes(tags.waterway);
  if (tags.building) return true;
  return !tags.highway && !tags.railway && tags.natural !== 'coastline';
}

function toPositions(units: ArrayLike<number> = []): Position[] {
  const positions: Position[] = [];
  for (let index = 0; index < units.length; index += 2) {
    positions.push([
      units[index]! / UNITS_PER_DEGREE,
      units[index + 1]! / UNITS_PER_DEGREE,
    ]);
  }
  return positions;
}

/** Keeps an element's coordinates for the ways and relations that follow. */
function remember(element: NodeOrWay, { nodes, ways }: Stores): number[] {
  const units: number[] = [];
  if (element.type === 'node') {
    units.push(
      Math.round(element.lon * UNITS_PER_DEGREE),
      Math.round(element.lat * UNITS_PER_DEGREE)
    );
    nodes.add(element.id, units);
  } else {
    for (const ref of element.refs) {
      // A way that leaves the extract lacks its outer nodes.
      const node = nodes.get(ref);
      if (node) units.push(node[0]!, node[1]!);
    }
    ways.add(element.id, units);
  }
  return units;
}

function wayGeometry(units: number[], tags: Tags): OsmGeometry | undefined {
  const positions = toPositions(units);
  if (positions.length < 2) return undefined;
  return isClosed(positions) && isSurface(tags)
    ? { kind: 'area', polygons: [[positions]] }
    : { kind: 'line', positions };
}

function relationFeature(
  { id, members, tags = {} }: Relation,
  ways: CoordinateStore
): OsmFeature[] {
  const lines = (...roles: string[]) =>
    members
      .filter(member => member.type === 'way' && roles.includes(member.role))
      .map(member => toPositions(ways.get(member.ref)))
      .filter(line => line.length > 1);
  const polygons = assemblePolygons(lines('outer', ''), lines('inner'));
  if (polygons.length === 0) return [];
  return [{ type: 'relation', id, tags, geometry: { kind: 'area', polygons } }];
}

function isAreaRelation(tags: Tags): boolean {
  return tags.type === 'multipolygon' || tags.type === 'boundary';
}

function checkOrder(file: string, element: NodeOrWay, previous = element) {
  const inOrder =
    element.type === previous.type
      ? element.id >= previous.id
      : element.type === 'way';
  if (inOrder) return;
  throw new ExtractError(
    `${basename(file)} is not sorted by type and id. Run it through "osmium sort" first.`
  );
}

async function* resolveElements(
  file: string,
  stores: Stores,
  { wanted = () => true, onProgress }: ReadOptions
): AsyncGenerator<OsmFeature[]> {
  // Some extracts list relations ahead of the ways that they are made of.
  const relations: Relation[] = [];
  let previous: NodeOrWay | undefined;

  for await (const { elements, share } of readBlocks(file)) {
    const features: OsmFeature[] = [];
    for (const element of elements) {
      const { type, id, tags } = element;
      if (type === 'relation') {
        if (tags && isAreaRelation(tags) && wanted(tags))
          relations.push(element);
        continue;
      }
      checkOrder(file, element, previous);
      previous = element;
      const units = remember(element, stores);
      if (!tags || !wanted(tags)) continue;
      const geometry: OsmGeometry | undefined =
        type === 'node'
          ? { kind: 'point', position: [element.lon, element.lat] }
          : wayGeometry(units, tags);
      if (geometry) features.push({ type, id, tags, geometry });
    }
    if (features.length > 0) yield features;
    onProgress?.(share);
  }

  while (relations.length > 0) {
    yield relations
      .splice(0, RELATIONS_PER_BATCH)
      .flatMap(relation => relationFeature(relation, stores.ways));
  }
}

/**
 * Gives features in batches of a few thousand: nodes, then ways, then relations.
 * Throws an `ExtractError` for a file that is missing, cut short or not an extract.
 */
export async function* readFeatures(
  file: string,
  options: ReadOptions = {}
): AsyncGenerator<OsmFeature[]> {
  const { scratchDir = tmpdir() } = options;
  const scratch = await mkdtemp(join(scratchDir, 'vanward-extract-'));
  const stores = {
    nodes: new CoordinateStore(join(scratch, 'nodes')),
    ways: new CoordinateStore(join(scratch, 'ways')),
  };
  try {
    yield* resolveElements(file, stores, options);
  } finally {
    stores.nodes.close();
    stores.ways.close();
    await rm(scratch, { recursive: true, force: true });
  }
}
