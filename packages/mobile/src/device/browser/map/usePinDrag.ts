// Carries a pin off the map. A finger carries only a selected one, so that it can still pan among pins.
import type OlMap from 'ol/Map';
import { useEffect, useEffectEvent } from 'react';
import type { MapViewProps, PinDrag } from '../../types';

const LIFT_AFTER_PX = 6;

const spotOf = ({ clientX: x, clientY: y }: PointerEvent) => ({ x, y });

function follow(down: PointerEvent, id: string, pinDrag: PinDrag) {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  const home = spotOf(down);
  let lifted = false;

  function handleMove(event: PointerEvent) {
    if (event.pointerId !== down.pointerId) return;
    const spot = spotOf(event);
    if (!lifted) {
      if (Math.hypot(spot.x - home.x, spot.y - home.y) < LIFT_AFTER_PX) return;
      lifted = true;
      pinDrag.onLift(id, home);
    }
    pinDrag.onMove(spot);
  }
  function handleEnd(event: PointerEvent) {
    if (event.pointerId !== down.pointerId) return;
    listening.abort();
    if (!lifted) return;
    // The click that ends a drag is no press.
    addEventListener('click', click => click.stopPropagation(), {
      capture: true,
      signal: AbortSignal.timeout(0),
    });
    pinDrag.onRelease(event.type === 'pointerup' ? spotOf(event) : null);
  }
  addEventListener('pointermove', handleMove, options);
  addEventListener('pointerup', handleEnd, options);
  addEventListener('pointercancel', handleEnd, options);
}

export function usePinDrag(map: OlMap, { pinDrag, selectedIds }: MapViewProps) {
  const handleDown = useEffectEvent((down: PointerEvent) => {
    const mark = down.target as HTMLElement;
    const id = mark.dataset.pinId;
    if (!id || down.button !== 0 || !pinDrag?.canLift(id)) return;
    if (down.pointerType !== 'mouse' && !selectedIds?.includes(id)) return;
    // Caught on the way down, before the map can take it for a pan.
    down.stopPropagation();
    mark.setPointerCapture(down.pointerId);
    follow(down, id, pinDrag);
  });
  useEffect(() => {
    const listening = new AbortController();
    map.getViewport()!.addEventListener('pointerdown', handleDown, {
      capture: true,
      signal: listening.signal,
    });
    return () => listening.abort();
  }, [map]);
}
