// The Web Mercator arithmetic behind the phone's maps.
import { clamp } from '../../../helpers/clamp';
import type { MapInsets, MapPoint, Pixel } from '../../types';

export interface Size {
  width: number;
  height: number;
}

/** The whole world is `scale` points wide, with its corner at `x`, `y` on screen. */
export interface Camera extends Pixel {
  scale: number;
}

export const STREET_ZOOM = 15;

/** Room for a pin at the very edge of what is framed. */
export const FRAME_MARGIN = 48;

const scaleAt = (zoom: number) => 256 * 2 ** zoom;
const RADIANS = Math.PI / 180;

export const WHOLE_WORLD: Camera = { x: 0, y: 0, scale: scaleAt(1) };

const project = ({ lat, lng }: MapPoint): Pixel => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(clamp(lat, -85, 85) * RADIANS)) / (2 * Math.PI),
});

export function toPixel(camera: Camera, point: MapPoint): Pixel {
  const { x, y } = project(point);
  return { x: camera.x + x * camera.scale, y: camera.y + y * camera.scale };
}

export function toPoint(camera: Camera, pixel: Pixel): MapPoint {
  const x = clamp((pixel.x - camera.x) / camera.scale, 0, 1);
  const y = (pixel.y - camera.y) / camera.scale;
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
    lng: (x - 0.5) * 360,
  };
}

/** Zooms while `anchor` stays under the fingers. */
export function zoomed(camera: Camera, factor: number, anchor: Pixel): Camera {
  const scale = clamp(camera.scale * factor, scaleAt(0), scaleAt(19));
  const growth = scale / camera.scale;
  return {
    scale,
    x: anchor.x - (anchor.x - camera.x) * growth,
    y: anchor.y - (anchor.y - camera.y) * growth,
  };
}

/** The part of the map that nothing covers. */
export function clearArea(
  size: Size,
  { top = 0, right = 0, bottom = 0, left = 0 }: MapInsets = {}
) {
  const width = size.width - left - right;
  const height = size.height - top - bottom;
  return {
    width,
    height,
    centre: { x: left + width / 2, y: top + height / 2 },
  };
}

type Area = ReturnType<typeof clearArea>;

const centredOn = (world: Pixel, scale: number, { centre }: Area): Camera => ({
  scale,
  x: centre.x - world.x * scale,
  y: centre.y - world.y * scale,
});

export const focused = (camera: Camera, point: MapPoint, area: Area) =>
  centredOn(
    project(point),
    Math.max(camera.scale, scaleAt(STREET_ZOOM - 2)),
    area
  );

/** The camera of a map whose clear area shows that much around its middle. */
export function showing(middle: MapPoint, degrees: MapPoint, area: Area) {
  const [north, south] = [1, -1].map(side =>
    project({ ...middle, lat: middle.lat + (side * degrees.lat) / 2 })
  );
  const scale = (area.width * 360) / ((degrees.lng + 360) % 360 || 360);
  return centredOn({ x: north!.x, y: (north!.y + south!.y) / 2 }, scale, area);
}

function extent(values: number[]) {
  const min = values.reduce((least, value) => Math.min(least, value));
  const max = values.reduce((most, value) => Math.max(most, value));
  return { middle: (min + max) / 2, span: max - min };
}

export function framing(points: readonly MapPoint[], area: Area) {
  const projected = points.map(project);
  const across = extent(projected.map(({ x }) => x));
  const down = extent(projected.map(({ y }) => y));
  const room = (length: number) =>
    Math.max(FRAME_MARGIN, length - 2 * FRAME_MARGIN);
  const scale = Math.min(
    room(area.width) / across.span,
    room(area.height) / down.span,
    scaleAt(STREET_ZOOM + 1)
  );
  return centredOn({ x: across.middle, y: down.middle }, scale, area);
}
