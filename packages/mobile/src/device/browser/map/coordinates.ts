// Between the app's points and OpenLayers' Web Mercator coordinates.
import type { Coordinate } from 'ol/coordinate';
import { getTopLeft, getWidth, type Extent } from 'ol/extent';
import { getTransform, toLonLat } from 'ol/proj';
import type { MapPoint } from '../../types';

// `fromLonLat` would look this up again for each of a day's thousands of points.
const project = getTransform('EPSG:4326', 'EPSG:3857')!;

export const toCoordinate = ({ lat, lng }: MapPoint) => project([lng, lat]);

/** From the top left of a view that is `width` pixels across. */
export function pixelIn(view: Extent, width: number, point: MapPoint) {
  const [x = 0, y = 0] = toCoordinate(point);
  const scale = width / getWidth(view);
  const [left = 0, top = 0] = getTopLeft(view);
  return { x: (x - left) * scale, y: (top - y) * scale };
}

export function toMapPoint(coordinate: Coordinate): MapPoint {
  const [lng = 0, lat = 0] = toLonLat(coordinate);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}
