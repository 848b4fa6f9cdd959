// Presses and hovers on the map's canvas. Pins and drivers are buttons, and hear their own.
import type { MapBrowserEvent } from 'ol';
import type BaseLayer from 'ol/layer/Base';
import type OlMap from 'ol/Map';
import { unByKey } from 'ol/Observable';
import { useEffect, useEffectEvent, useState } from 'react';
import type { MapPoint } from '../../types';
import { toMapPoint } from './coordinates';

const REACH_PX = { mouse: 3, finger: 16 };

interface PointerHandlers {
  onDotPress: (id: string) => void;
  onGroundPress: (point: MapPoint) => void;
}

const isOnMark = ({ originalEvent: { target } }: MapBrowserEvent) =>
  target instanceof HTMLButtonElement;

/** A pan that began on a pin ends with a click on it, which must not count. */
function ignoreClicksAfterPans(map: OlMap, signal: AbortSignal) {
  let panned = false;
  const viewport = map.getViewport()!;
  const options = { capture: true, signal };
  viewport.addEventListener('pointerdown', () => (panned = false), options);
  viewport.addEventListener(
    'click',
    event => panned && event.detail > 0 && event.stopPropagation(),
    options
  );
  return map.on('pointerdrag', () => (panned = true));
}

/** Gives the id of the dot under the mouse. */
export function usePointer(
  map: OlMap,
  dots: BaseLayer,
  handlers: PointerHandlers
) {
  const [hoveredDot, setHoveredDot] = useState<string>();
  const pressDot = useEffectEvent(handlers.onDotPress);
  const pressGround = useEffectEvent(handlers.onGroundPress);

  useEffect(() => {
    const dotAt = ({ pixel }: MapBrowserEvent, hitTolerance: number) =>
      map.forEachFeatureAtPixel(pixel, dot => String(dot.getId()), {
        layerFilter: layer => layer === dots,
        hitTolerance,
      });
    const listening = new AbortController();
    const keys = [
      ignoreClicksAfterPans(map, listening.signal),
      map.on('pointermove', event => {
        if (!event.dragging && !isOnMark(event))
          setHoveredDot(dotAt(event, REACH_PX.mouse));
      }),
      map.on('singleclick', event => {
        if (isOnMark(event)) return;
        const id = dotAt(event, REACH_PX.finger);
        if (id) pressDot(id);
        else pressGround(toMapPoint(event.coordinate));
      }),
    ];
    return () => {
      listening.abort();
      unByKey(keys);
    };
  }, [map, dots]);

  return hoveredDot;
}
