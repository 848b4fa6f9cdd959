// Presses and hovers on the map's canvas. Pins and drivers are buttons, and hear their own.
import type { MapBrowserEvent } from 'ol';
import type BaseLayer from 'ol/layer/Base';
import type OlMap from 'ol/Map';
import { unByKey } from 'ol/Observable';
import { useEffect, useEffectEvent } from 'react';
import type { MapPoint } from '../../types';
import { toMapPoint } from './coordinates';
import { HEAD_SIZE } from './marks/MarkButton';

const REACH_PX = { mouse: 3, finger: 17 };

interface PointerHandlers {
  onDotHover: (id?: string) => void;
  onDotPress: (id: string) => void;
  onGroundPress: (point: MapPoint) => void;
}

const isOnMark = ({ originalEvent: { target } }: MapBrowserEvent) =>
  target instanceof HTMLButtonElement;

/** The targets of close marks overlap. A finger means the top mark that it is on, or else the nearest. */
function markMeant({ clientX, clientY }: MouseEvent) {
  function gapTo(mark: Element) {
    const { x, y, width, height } = mark.getBoundingClientRect();
    const distance = Math.hypot(
      x + width / 2 - clientX,
      y + height / 2 - clientY
    );
    return Math.max(0, distance - HEAD_SIZE / 2);
  }
  return document
    .elementsFromPoint(clientX, clientY)
    .filter(element => element instanceof HTMLButtonElement)
    .sort((a, b) => gapTo(a) - gapTo(b))[0];
}

/** Gives each click to the mark that was meant. A pan that began on a mark also ends in a click, which means none. */
function directClicks(map: OlMap, signal: AbortSignal) {
  let panned = false;
  const viewport = map.getViewport()!;
  const options = { capture: true, signal };
  viewport.addEventListener('pointerdown', () => (panned = false), options);
  viewport.addEventListener(
    'click',
    event => {
      if (event.detail === 0) return;
      const mark = panned ? undefined : markMeant(event);
      if (mark === event.target) return;
      event.stopPropagation();
      mark?.click();
    },
    options
  );
  return map.on('pointerdrag', () => (panned = true));
}

export function usePointer(
  map: OlMap,
  dots: BaseLayer,
  handlers: PointerHandlers
) {
  const hoverDot = useEffectEvent(handlers.onDotHover);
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
      directClicks(map, listening.signal),
      map.on('pointermove', event => {
        if (!event.dragging && !isOnMark(event))
          hoverDot(dotAt(event, REACH_PX.mouse));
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
}
