// Between the app's points and OpenLayers' Web Mercator coordinates.
import type { Coordinate } from 'ol/coordinate';
import { containsXY, getWidth, type Extent } from 'ol/extent';
import { fromLonLat, toLonLat } from 'ol/proj';
import type { MapPoint } from '../../types';

export const toCoordinate = ({ lat, lng }: MapPoint) => fromLonLat([lng, lat]);

/** The point's place at the scale of a view that is `width` pixels across, if it lies in that view. */
export function pixelIn(view: Extent, width: number, point: MapPoint) {
  const [x = 0, y = 0] = toCoordinate(point);
  const scale = width / getWidth(view);
  return containsXY(view, x, y) ? { x: x * scale, y: y * scale } : undefined;
}

export function toMapPoint(coordinate: Coordinate): MapPoint {
  const [lng = 0, lat = 0] = toLonLat(coordinate);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}
