// Moving along a line of corners.
import polyline from '@mapbox/polyline';
import { haversineM, type Point } from '@vanward/shared';

export const cornersOf = (encoded: string): Point[] =>
  polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));

/** Gives the place that many metres on, and takes the corners that it passed off `way`. */
export function driveAlong(way: Point[], from: Point, metres: number): Point {
  const [next] = way;
  if (!next) return from;
  const gap = haversineM(from, next);
  if (gap <= metres) {
    way.shift();
    return driveAlong(way, next, metres - gap);
  }
  const share = metres / gap;
  return {
    lat: from.lat + (next.lat - from.lat) * share,
    lng: from.lng + (next.lng - from.lng) * share,
  };
}
