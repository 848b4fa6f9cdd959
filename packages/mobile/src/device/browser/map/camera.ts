// Makes the OpenLayers map, and moves its view.
import { boundingExtent, type Extent } from 'ol/extent';
import { defaults as defaultInteractions } from 'ol/interaction/defaults';
import OlMap from 'ol/Map';
import View from 'ol/View';
import { MARK_SIZE } from '../../common/mapMarks';
import type { MapPoint } from '../../types';
import { toCoordinate } from './coordinates';

const STREET_ZOOM = 16;
const FOCUS_ZOOM = 15;
/** Top, right, bottom, left: room for a pin, which stands above its point. */
const FRAME_MARGINS = [56, 36, 32, 36];

export const INHABITED_WORLD = boundingExtent([
  toCoordinate({ lat: -45, lng: -130 }),
  toCoordinate({ lat: 65, lng: 155 }),
]);

const glideMs = () =>
  matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : 250;

/** It shows nothing, and so fetches nothing, until it is first framed. */
export const makeMap = () =>
  new OlMap({
    controls: [],
    interactions: defaultInteractions({ onFocusOnly: false }),
    moveTolerance: 4,
    view: new View({ maxZoom: 19, enableRotation: false }),
  });

/** A screen that is covered by another measures as nothing. */
export const isShowing = (map: OlMap) => !!map.getSize()?.every(Boolean);

export const isFramed = (map: OlMap) => map.getView().getZoom() !== undefined;

export function frameExtent(map: OlMap, extent: Extent) {
  map.getView().fit(extent, { padding: FRAME_MARGINS, maxZoom: STREET_ZOOM });
}

export const extentOf = (points: readonly MapPoint[]) =>
  boundingExtent(points.map(toCoordinate));

export function centreOn(map: OlMap, point: MapPoint, onArrival: () => void) {
  const view = map.getView();
  if (!isFramed(map)) frameExtent(map, extentOf([point]));
  view.animate(
    {
      center: toCoordinate(point),
      zoom: Math.max(view.getZoom() ?? 0, FOCUS_ZOOM),
      duration: glideMs(),
    },
    arrived => arrived && onArrival()
  );
}

/** Slides the map the shorter way, if the point's pin lies above and left of that corner. */
export function uncover(
  map: OlMap,
  point: MapPoint,
  corner: { x: number; y: number }
) {
  const view = map.getView();
  const [centreX = 0, centreY = 0] = view.getCenter() ?? [];
  const [x = 0, y = 0] = map.getPixelFromCoordinate(toCoordinate(point));
  const [width = 0] = map.getSize() ?? [];
  const resolution = view.getResolution() ?? 0;
  const right = (corner.x + MARK_SIZE - x) * resolution;
  const down = (corner.y + MARK_SIZE - y) * resolution;
  if (right <= 0 || down <= 0) return;
  view.animate({
    center:
      right < down && corner.x + 2 * MARK_SIZE < width
        ? [centreX - right, centreY]
        : [centreX, centreY + down],
    duration: glideMs(),
  });
}

export function zoomBy(map: OlMap, steps: number) {
  const view = map.getView();
  view.animate({
    zoom: Math.round((view.getZoom() ?? 0) + steps),
    duration: glideMs(),
  });
}
