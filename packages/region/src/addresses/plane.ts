// Geometry at the scale of a town, where the ground can be taken as flat.
import polyline from '@mapbox/polyline';
import type { Position } from '../osm/types';
import { least } from './lists';
import type { LatLng } from './types';

const METRES_PER_DEGREE = 111_195;

const narrowing = (lat: number) => Math.cos((lat * Math.PI) / 180);

export const toLatLng = ([lng, lat]: Position): LatLng => ({ lat, lng });

export function metresBetween(from: LatLng, to: LatLng): number {
  const north = to.lat - from.lat;
  const east = (to.lng - from.lng) * narrowing(from.lat);
  return Math.sqrt(north * north + east * east) * METRES_PER_DEGREE;
}

export const nearestTo = <Item extends LatLng>(
  point: LatLng,
  items: Iterable<Item>
) => least(items, item => metresBetween(point, item));

export const partWay = (from: LatLng, to: LatLng, share: number): LatLng => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

/** The south-west and north-east corners. */
export function cornersOf(points: Iterable<LatLng>): [LatLng, LatLng] {
  const low = { lat: Infinity, lng: Infinity };
  const high = { lat: -Infinity, lng: -Infinity };
  for (const { lat, lng } of points) {
    low.lat = Math.min(low.lat, lat);
    low.lng = Math.min(low.lng, lng);
    high.lat = Math.max(high.lat, lat);
    high.lng = Math.max(high.lng, lng);
  }
  return [low, high];
}

export function cornersAround(
  { lat, lng }: LatLng,
  metres: number
): [LatLng, LatLng] {
  const north = metres / METRES_PER_DEGREE;
  const east = north / Math.max(narrowing(lat), 0.05);
  return [
    { lat: lat - north, lng: lng - east },
    { lat: lat + north, lng: lng + east },
  ];
}

export const boxText = (corners: LatLng[]) =>
  corners.map(({ lat, lng }) => `${lng},${lat}`).join();

export const centreOf = (points: Iterable<LatLng>) =>
  partWay(...cornersOf(points), 0.5);

function nearestOnSegment(point: LatLng, from: LatLng, to: LatLng): LatLng {
  const scale = narrowing(point.lat) ** 2;
  const [north, east] = [to.lat - from.lat, to.lng - from.lng];
  const along =
    (point.lat - from.lat) * north + (point.lng - from.lng) * east * scale;
  const share = along / (north * north + east * east * scale) || 0;
  return partWay(from, to, Math.min(1, Math.max(0, share)));
}

export function nearestOnLines(
  point: LatLng,
  lines: readonly LatLng[][]
): LatLng | undefined {
  const nearest = lines.flatMap(line =>
    line.slice(1).map((to, index) => nearestOnSegment(point, line[index]!, to))
  );
  return nearestTo(point, nearest);
}

/** Numbers the squares of a grid, so that a Map can hold what lies in each. */
export function grid(degrees: number) {
  const columns = Math.ceil(720 / degrees);
  const step = (value: number) => Math.floor(value / degrees);
  const cellOf = ({ lat, lng }: LatLng) => step(lat) * columns + step(lng);
  return {
    cellOf,
    /** The cell itself, then those beside it, then those at its corners. */
    around: (cell: number) =>
      [
        0,
        1,
        -1,
        columns,
        -columns,
        columns + 1,
        columns - 1,
        1 - columns,
        -1 - columns,
      ].map(offset => cell + offset),
    /** The middles of the four cells between which the point lies. */
    middlesAround({ lat, lng }: LatLng): LatLng[] {
      const sides = (value: number) =>
        [-0.5, 0.5].map(half => (Math.round(value / degrees) + half) * degrees);
      return sides(lat).flatMap(north =>
        sides(lng).map(east => ({ lat: north, lng: east }))
      );
    },
    *covering([low, high]: [LatLng, LatLng]) {
      for (let row = step(low.lat); row <= step(high.lat); row++) {
        for (let column = step(low.lng); column <= step(high.lng); column++)
          yield row * columns + column;
      }
    },
  };
}

export const encodeLine = (line: LatLng[]) =>
  polyline.encode(line.map(({ lat, lng }) => [lat, lng]));

export const decodeLine = (line: string): LatLng[] =>
  polyline.decode(line).map(([lat, lng]) => ({ lat, lng }));
