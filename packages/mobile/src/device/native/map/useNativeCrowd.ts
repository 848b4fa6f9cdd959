// The crowd as the phone's maps draw it, and what a press on their ground means.
import { useMemo } from 'react';
import { useCrowd } from '../../common/useCrowd';
import type { MapPin, MapPoint, MapViewProps, Pixel } from '../../types';
import { toPixel, type Camera, type Size } from './camera';

/** Each dot is a native shape, so of those within one such square only the first is drawn. */
const DOT_SQUARE = 10;
const FINGER_REACH = 22;

function dotsInView(pins: readonly MapPin[], camera: Camera, size: Size) {
  const squares = new Map<string, MapPin & Pixel>();
  for (const pin of pins) {
    const { x, y } = toPixel(camera, pin);
    if (Math.min(x, y, size.width - x, size.height - y) < 0) continue;
    const square = [x, y].map(at => Math.floor(at / DOT_SQUARE)).join();
    if (!squares.has(square)) squares.set(square, { ...pin, x, y });
  }
  return [...squares.values()];
}

/** There is no camera until the map has said what it shows. */
export function useNativeCrowd(
  props: MapViewProps,
  camera: Camera | undefined,
  size: Size
) {
  const scene = {
    width: size.width,
    height: size.height,
    pixelOf: (point: MapPoint) => camera && toPixel(camera, point),
  };
  const crowd = useCrowd(props, scene);
  const dots = useMemo(
    () => (camera ? dotsInView(crowd.dots, camera, size) : []),
    [crowd.dots, camera, size]
  );

  function pressGround(point: MapPoint) {
    const { x = NaN, y = NaN } = scene.pixelOf(point) ?? {};
    const gapTo = (dot: Pixel) => Math.hypot(dot.x - x, dot.y - y);
    const [nearest] = dots
      .filter(dot => gapTo(dot) <= FINGER_REACH)
      .sort((a, b) => gapTo(a) - gapTo(b));
    if (nearest) return crowd.press(nearest.id);
    crowd.closeStack();
    props.onMapPress?.(point);
  }
  return { ...crowd, dots, scene, pressGround };
}

export type NativeCrowd = ReturnType<typeof useNativeCrowd>;
