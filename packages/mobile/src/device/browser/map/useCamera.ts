// Frames the map as its props ask, and keeps that frame through changes of size until the view is moved.
import type { Extent } from 'ol/extent';
import type OlMap from 'ol/Map';
import { unByKey } from 'ol/Observable';
import { useEffect, useRef } from 'react';
import { useStableHandler } from '../../../hooks/useStableHandler';
import { useFraming } from '../../common/useFraming';
import type { MapViewProps } from '../../types';
import {
  centreOn,
  extentOf,
  frameExtent,
  isFramed,
  isShowing,
  uncover,
} from './camera';
import { toCoordinate } from './coordinates';

/** `home` is shown while there is nothing to frame. */
export function useCamera(
  map: OlMap,
  sized: boolean,
  home: Extent | undefined,
  { fit, focus, pins, selectedIds, cardCorner, insets = {} }: MapViewProps
) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  /** Brings back what was last asked for. Null once the view has been moved from it. */
  const restore = useRef<() => void>(null);

  useEffect(() => {
    const view = map.getView();
    const reframe = () => isShowing(map) && restore.current?.();
    view.padding = [top, right, bottom, left];
    reframe();
    const keys = [
      // The view learns of the new size just after this event.
      map.on('change:size', () => queueMicrotask(reframe)),
      view.on('propertychange', () => {
        if (view.getInteracting() || view.getAnimating())
          restore.current = null;
      }),
    ];
    return () => unByKey(keys);
  }, [map, top, right, bottom, left]);

  const frame = useStableHandler((extent: Extent) => {
    restore.current = () => frameExtent(map, extent);
    restore.current();
  });
  useFraming({
    ready: sized,
    fit,
    focus,
    onFrame: points => frame(extentOf(points)),
    onCentre(point) {
      restore.current = null;
      centreOn(map, point, () => {
        restore.current ??= () => map.getView().setCenter(toCoordinate(point));
      });
    },
  });

  useEffect(() => {
    if (sized && home && !isFramed(map)) frame(home);
  }, [frame, map, sized, home]);

  const lone = selectedIds?.length === 1;
  const { lat, lng } =
    (lone && pins?.find(({ id }) => id === selectedIds[0])) || {};
  useEffect(() => {
    if (!cardCorner || lat === undefined || lng === undefined) return;
    // The pin may still be on its way to the centre.
    const key = map.on('postrender', () => {
      if (map.getView().getAnimating() || !isShowing(map)) return;
      unByKey(key);
      uncover(map, { lat, lng }, cardCorner);
    });
    map.render();
    return () => unByKey(key);
  }, [map, lat, lng, cardCorner]);
}
