// Makes the OpenLayers map, and moves its view.
import { boundingExtent, type Extent } from 'ol/extent';
import { defaults as defaultInteractions } from 'ol/interaction/defaults';
import OlMap from 'ol/Map';
import View from 'ol/View';
import type { MapInsets, MapPoint } from '../../types';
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

export const isFramed = (map: OlMap) => map.getView().getZoom() !== undefined;

export function keepClearOf(
  map: OlMap,
  { top = 0, right = 0, bottom = 0, left = 0 }: MapInsets
) {
  map.getView().padding = [top, right, bottom, left];
}

export function frameExtent(map: OlMap, extent: Extent) {
  map.getView().fit(extent, { padding: FRAME_MARGINS, maxZoom: STREET_ZOOM });
}

export const framePoints = (map: OlMap, points: readonly MapPoint[]) =>
  frameExtent(map, boundingExtent(points.map(toCoordinate)));

export function centreOn(map: OlMap, point: MapPoint) {
  const view = map.getView();
  if (!isFramed(map)) return framePoints(map, [point]);
  view.animate({
    center: toCoordinate(point),
    zoom: Math.max(view.getZoom() ?? 0, FOCUS_ZOOM),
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
