// Between the app's points and OpenLayers' Web Mercator coordinates.
import type { Coordinate } from 'ol/coordinate';
import { fromLonLat, toLonLat } from 'ol/proj';
import type { MapPoint } from '../../types';

export const toCoordinate = ({ lat, lng }: MapPoint) => fromLonLat([lng, lat]);

export function toMapPoint(coordinate: Coordinate): MapPoint {
  const [lng = 0, lat = 0] = toLonLat(coordinate);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}
