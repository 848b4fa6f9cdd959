// The points of an encoded route or trail.
import polyline from '@mapbox/polyline';
import type { Point } from '@vanward/shared';

export const pathPoints = (path: string): Point[] =>
  polyline.decode(path).map(([lat, lng]) => ({ lat, lng }));
