// Frames the map as its props ask, and keeps that frame through changes of size until the view is moved.
import type { Extent } from 'ol/extent';
import type OlMap from 'ol/Map';
import { unByKey } from 'ol/Observable';
import { useEffect, useRef } from 'react';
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

/** `home` is shown while there is nothing to frame. */
export function useCamera(
  map: OlMap,
  sized: boolean,
  home: Extent | undefined,
  { fit, focus, pins, selectedIds, cardCorner, insets = {} }: MapViewProps
) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const framed = useRef<Extent>(null);

  useEffect(() => {
    const view = map.getView();
    const reframe = () =>
      framed.current && isShowing(map) && frameExtent(map, framed.current);
    view.padding = [top, right, bottom, left];
    reframe();
    const keys = [
      // The view learns of the new size just after this event.
      map.on('change:size', () => queueMicrotask(reframe)),
      view.on('propertychange', () => {
        if (view.getInteracting() || view.getAnimating()) framed.current = null;
      }),
    ];
    return () => unByKey(keys);
  }, [map, top, right, bottom, left]);

  useFraming({
    ready: sized,
    fit,
    focus,
    onFrame: points => frameExtent(map, (framed.current = extentOf(points))),
    onCentre(point) {
      framed.current = null;
      centreOn(map, point);
    },
  });

  useEffect(() => {
    if (sized && home && !isFramed(map))
      frameExtent(map, (framed.current = home));
  }, [map, sized, home]);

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
