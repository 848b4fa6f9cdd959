// Turns the town's plan into OpenStreetMap objects.
import type { Position, Tags } from '@vanward/region';
import type { Building } from './buildings';
import {
  gap,
  measure,
  middleOf,
  offset,
  onEarth,
  rectangleOnEarth,
  type Spot,
} from './ground';
import type { MapSketch } from './MapSketch';
import { RIVER_NAME, TOWN_NAME } from './names';
import { cornersOf, type Block, type District, type Street } from './streets';

const CURVE_STEP_M = 35;
const RIVER_END_M = 3100;

const LAND_TAGS: Record<Block['use'], Tags> = {
  homes: { landuse: 'residential' },
  works: { landuse: 'industrial' },
  park: { leisure: 'park' },
  wood: { natural: 'wood' },
  field: { landuse: 'farmland' },
};

/** Adds points between the spots, so that the line bends with the ground. */
function curve(spots: readonly Spot[]): Position[] {
  return spots.flatMap((spot, index) => {
    const next = spots[index + 1] ?? spot;
    const length = gap(spot, next);
    const steps = Math.ceil(length / CURVE_STEP_M);
    const between = Array.from({ length: steps - 1 }, (_, step) =>
      offset(spot, next, (length * (step + 1)) / steps)
    );
    return [spot, ...between].map(onEarth);
  });
}

const outline = (corners: readonly Spot[]) => curve([...corners, corners[0]!]);

export function drawStreets(sketch: MapSketch, streets: Street[]): void {
  const ends = streets.flatMap(street => [street.from, street.to]);
  const wayIds = streets.map(({ from, to, name, tags }) => {
    const length = gap(from, to);
    const sideTurnings = ends
      .filter(end => {
        const { along, left } = measure(from, to, end);
        return Math.abs(left) < 0.001 && along > 0.01 && along < length - 0.01;
      })
      .sort((a, b) => gap(from, a) - gap(from, b));
    return sketch.way(curve([from, ...sideTurnings, to]), { ...tags, name });
  });

  // No right turn from the first stretch of High Street into Market Street.
  const from = streets.findIndex(street => street.name === 'High Street');
  const via = streets[from]!.to;
  const to = streets.findIndex(
    street => street.name === 'Market Street' && gap(street.to, via) < 1
  );
  sketch.banTurn('no_right_turn', wayIds[from]!, onEarth(via), wayIds[to]!);
}

export function drawRiver(sketch: MapSketch): void {
  const course = Array.from(
    { length: RIVER_END_M / 25 + 1 },
    (_, step) => step * 50 - RIVER_END_M
  );
  const shore = (side: number) =>
    course.map((x): Spot => [x, side * (44 + 11 * Math.sin(x / 260 + side))]);
  const meadow: Spot[] = [
    [-RIVER_END_M, -80],
    [RIVER_END_M, -80],
    [RIVER_END_M, 80],
    [-RIVER_END_M, 80],
  ];
  sketch.way(outline(meadow), { landuse: 'grass' });
  sketch.way(outline([...shore(-1), ...shore(1).reverse()]), {
    natural: 'water',
    water: 'river',
  });
  sketch.way(curve(course.map(x => [x, 0])), {
    waterway: 'river',
    name: RIVER_NAME,
  });
}

export function drawLand(sketch: MapSketch, blocks: Block[]): void {
  const parkNames = new Set<string>();
  for (const { district, use, sides } of blocks) {
    const parkName = `${district.name} Park`;
    const name =
      use === 'park' && !parkNames.has(parkName) ? parkName : undefined;
    if (name) parkNames.add(name);
    sketch.way(outline(cornersOf(sides)), { ...LAND_TAGS[use], name });
  }
}

export function drawPlaces(sketch: MapSketch, districts: District[]): void {
  sketch.node(onEarth([40, 260]), { place: 'town', name: TOWN_NAME });
  for (const { ring, name, sides } of districts) {
    if (ring !== 1 && ring !== 2) continue;
    sketch.node(onEarth(middleOf(cornersOf(sides))), { place: 'suburb', name });
  }
}

export function drawBuilding(
  sketch: MapSketch,
  building: Building,
  business?: Tags
): void {
  sketch.way(rectangleOnEarth(building.corners), {
    building: building.block.use === 'works' ? 'warehouse' : 'yes',
    'addr:housenumber': String(building.number),
    'addr:street': building.street.name,
    'addr:postcode': building.postcode,
    'addr:city': TOWN_NAME,
    ...business,
  });
}
