// The index against plain Dijkstra on the same graph: in a made-up town, and on real extracts when PUBLIC_DATA_DIR names them.
import { mkdtempSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import polyline from '@mapbox/polyline';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { publicExtracts } from '../../../../../test/support/addresses/accuracy';
import { metresBetween } from '../../addresses/plane';
import { buildRoadGraph } from '../graph/buildRoadGraph';
import { readGraph, type RoadGraph } from '../graph/readGraph';
import { listTiles } from '../graph/tiles';
import { NO_WAY, readIndexPart } from '../indexFiles';
import { buildRoadIndex } from '../indexing/buildRoadIndex';
import { buildTurnGraph } from '../indexing/turnGraph';
import { joinLines } from '../lines';
import { intAt, metresOf, timeOf } from '../packing';
import { HubChooser } from '../search/HubChooser';
import { placeAt, type Place } from '../search/labels';
import { Pacer } from '../search/Pacer';
import { RoadIndex } from '../search/RoadIndex';
import { SpotFinder } from '../search/spots';
import { bestTrip, toSeconds, verticesOf } from '../search/trips';
import { NO_ROAD, type RoadLeg } from '../types';
import { drive, searchFrom } from './dijkstra';
import { inFormat1 } from './format1';
import { drawTangledTown } from './tangledTown';

const VEHICLES = ['car', 'truck', 'bicycle'] as const;
const SIDES = [
  ['Baltimore', -76.6, 39.3, 'right'],
  ['Paris', 2.35, 48.85, 'right'],
  ['Gibraltar', -5.35, 36.14, 'right'],
  ['Leeds', -1.55, 53.8, 'left'],
  ['Hong Kong', 114.17, 22.32, 'left'],
  ['Maputo', 32.58, -25.96, 'left'],
] as const;

const scratch = mkdtempSync(join(tmpdir(), 'vanward-'));
const town = join(scratch, 'town.osm.pbf');
const folderOf = (extract: string) =>
  join(scratch, basename(extract, '.osm.pbf'));

beforeAll(async () => {
  const sketch = drawTangledTown(7);
  for (const [, lng, lat] of SIDES)
    sketch.way(
      [
        [lng, lat],
        [lng, lat + 0.001],
      ],
      { highway: 'residential' }
    );
  await sketch.write(town);
  for (const extract of [town, ...publicExtracts()]) {
    await buildRoadGraph(extract, folderOf(extract));
    await buildRoadIndex(folderOf(extract), folderOf(extract));
  }
});
afterAll(() => rm(scratch, { recursive: true }));

/** Twos and threes beside the same road, so that trips within one lane come up often. */
const doorsOn = ({ coordinates }: RoadGraph, roads: number) =>
  fc
    .array(
      fc.tuple(
        fc.noBias(fc.nat(coordinates.length / 2 - 1)),
        fc.array(fc.tuple(fc.nat(400), fc.nat(400)), {
          minLength: 2,
          maxLength: 3,
        })
      ),
      { minLength: roads, maxLength: roads }
    )
    .map(huddles =>
      huddles.flatMap(([corner, offsets]) =>
        offsets.map(([north, east]) => ({
          lat: (coordinates[2 * corner] + north - 200) / 1e6,
          lng: (coordinates[2 * corner + 1] + east - 200) / 1e6,
        }))
      )
    );

function drawnMetres({ line }: RoadLeg) {
  const corners = polyline
    .decode(joinLines([line]))
    .map(([lat, lng]) => ({ lat, lng }));
  return corners
    .slice(1)
    .reduce((sum, to, at) => sum + metresBetween(corners[at], to), 0);
}

describe.each([town, ...publicExtracts()].map(file => [basename(file), file]))(
  '%s',
  (_name, extract) => {
    const folder = folderOf(extract);
    const index = new RoadIndex(folder);

    test.each(VEHICLES)(
      'by %s, each trip costs the least possible, and can be driven as measured',
      async vehicle => {
        const graph = await readGraph(folder);
        const plain = buildTurnGraph(
          graph,
          vehicle,
          graph.roadMetres.map((_, road) => road)
        );
        const shapes = await readIndexPart(folder, 'shapes');
        const roads = await readIndexPart(folder, vehicle);
        const spots = new SpotFinder(shapes, roads);
        const laneOf = (vertex: number) => roads.lanes[vertex];
        const standsOf = ({ spot: { vertices, road, alongM } }: Place) =>
          vertices.map(laneOf).map(lane => ({
            lane,
            metres: lane & 1 ? graph.roadMetres[road] - alongM : alongM,
          }));

        const property = fc.asyncProperty(doorsOn(graph, 3), async doors => {
          const points = doors.filter(door => spots.find(door));
          const places = points.map(point =>
            placeAt(shapes, roads, spots.find(point))
          );
          const trips = places.flatMap(from => {
            const leastCostTo = searchFrom(plain, standsOf(from));
            return places.map(to => {
              const trip = bestTrip(roads, from, to);
              expect(trip?.cost ?? Infinity).toBe(leastCostTo(standsOf(to)));
              if (!trip) return [NO_ROAD, NO_ROAD];
              const lanes = verticesOf(roads, from, to, trip).map(laneOf);
              expect(trip).toMatchObject(
                drive(plain, lanes, standsOf(from), standsOf(to))
              );
              return [toSeconds(trip.time), trip.metres];
            });
          });
          const { seconds, metres } = await index.table(points, vehicle);
          expect(
            Array.from(seconds, (time, cell) => [time, metres[cell]])
          ).toEqual(trips);
        });
        await fc.assert(property, {
          seed: 1,
          numRuns: extract === town ? 60 : 1,
          endOnFailure: true,
        });
      }
    );

    test.each(VEHICLES)(
      'by %s, a large table holds exactly the legs, whose lines are that long',
      async vehicle => {
        const [points] = fc.sample(doorsOn(await readGraph(folder), 120), {
          seed: 2,
          numRuns: 1,
        });
        const { size, seconds, metres } = await index.table(points, vehicle);
        const visits = [
          ...points.keys(),
          ...fc.sample(fc.noBias(fc.nat(size - 1)), {
            seed: 3,
            numRuns: extract === town ? 3000 : 200,
          }),
        ];
        const legs = await index.legs(
          visits.map(row => points[row]),
          vehicle
        );
        const cells = legs.map((_, at) => visits[at] * size + visits[at + 1]);
        expect(legs.map(leg => leg?.durationS ?? NO_ROAD)).toEqual(
          cells.map(cell => seconds[cell])
        );
        expect(legs.map(leg => leg?.distanceM ?? NO_ROAD)).toEqual(
          cells.map(cell => metres[cell])
        );
        const driven = legs.filter(Boolean);
        expect(driven.length).toBeGreaterThan(legs.length / 3);
        expect(
          driven.filter(
            leg =>
              Math.abs(drawnMetres(leg) - leg.distanceM) >
              5 + leg.distanceM * 0.02
          )
        ).toEqual([]);
      }
    );
  }
);

test('a head start on its own lane gives a stop no way to one that is cut off', async () => {
  const [up, down] = [Int32Array.of(-5, 40), Int32Array.of(5, NO_WAY)];
  const chosen = await new HubChooser([1, 1], up, down).choose(new Pacer(2));
  expect([chosen[1], chosen[2]]).toEqual([0, 1]);
});

test('an index of format 1 gives the same legs', async () => {
  const folder = join(scratch, 'format 1');
  await cp(folderOf(town), folder, { recursive: true });
  const {
    arcFigures,
    packedMiddles,
    packedLaneCosts,
    packedLaneTimes,
    ...car
  } = await readIndexPart(folder, 'car');
  const parts = {
    shapes: await readIndexPart(folder, 'shapes'),
    car: {
      ...car,
      laneCosts: car.lanes.map((_, at) => intAt(packedLaneCosts, at)),
      laneTimes: car.lanes.map((_, at) => intAt(packedLaneTimes, at)),
      arcTimes: car.arcCosts.map((_, at) => timeOf(arcFigures, at)),
      arcMetres: car.arcCosts.map((_, at) => metresOf(arcFigures, at)),
      arcMiddles: car.arcCosts.map((_, at) => intAt(packedMiddles, at)),
    },
  };
  for (const [part, arrays] of Object.entries(parts))
    await writeFile(join(folder, `${part}.index`), inFormat1(arrays));

  const [doors] = fc.sample(doorsOn(await readGraph(folder), 20), {
    seed: 4,
    numRuns: 1,
  });
  const legs = await new RoadIndex(folder).legs(doors, 'car');
  expect(legs.filter(Boolean).length).toBeGreaterThan(20);
  expect(legs).toEqual(await new RoadIndex(folderOf(town)).legs(doors, 'car'));
});

const baltimore = publicExtracts().find(file => file.includes('baltimore'));

test.runIf(baltimore)(
  'a car wash under a ramp is left by the street',
  async () => {
    const [leg] = await new RoadIndex(folderOf(baltimore)).legs(
      [
        { lat: 39.280372, lng: -76.554036 },
        { lat: 39.284655, lng: -76.588875 },
      ],
      'car'
    );
    expect(leg.distanceM).toBeCloseTo(3700, -2.7);
  }
);

test('without any border in the extract, each place drives on its own side', async () => {
  const graph = await readGraph(folderOf(town));
  const sides = SIDES.map(([name, lng, lat]) => {
    const road = graph.shapeStarts.findIndex(
      at => Math.abs(graph.coordinates[at + 1] / 1e6 - lng) < 0.01
    );
    const { drivesOnRight } = graph.junction(
      graph.edgeEnds[graph.laneEdges[2 * road]]
    );
    return [name, lng, lat, drivesOnRight ? 'right' : 'left'];
  });
  expect(sides).toEqual(SIDES);
});

test.each([
  ['from another release', (tile: Buffer) => tile.fill('4', 16, 17)],
  ['that is cut short', (tile: Buffer) => tile.subarray(0, -8)],
])('a tile %s is refused', async (kind, spoil) => {
  const folder = join(scratch, kind);
  await cp(folderOf(town), folder, { recursive: true });
  const [{ file }] = await listTiles(folder);
  await writeFile(file, spoil(await readFile(file)));
  await expect(buildRoadIndex(folder, folder)).rejects.toThrow(
    'unknown layout'
  );
});
