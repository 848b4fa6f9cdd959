// A pin that is moved by hand, or by the arrow keys.
import type OlMap from 'ol/Map';
import { useState, type KeyboardEvent, type PointerEvent } from 'react';
import { PinMark } from '../../../common/mapMarks';
import type { MapMarker, MapPoint } from '../../../types';
import { toCoordinate, toMapPoint } from '../coordinates';
import MarkButton from './MarkButton';

const KEY_STEPS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [-8, 0],
  ArrowRight: [8, 0],
  ArrowUp: [0, -8],
  ArrowDown: [0, 8],
};

interface DraggablePinProps {
  map: OlMap;
  pin: MapMarker;
  onDragEnd?: (point: MapPoint) => void;
}

export default function DraggablePin({
  map,
  pin,
  onDragEnd,
}: DraggablePinProps) {
  const [drag, setDrag] = useState<{ x: number; y: number; to?: MapPoint }>();

  function movedBy(right: number, down: number) {
    const [x = 0, y = 0] = map.getPixelFromCoordinate(toCoordinate(pin));
    return toMapPoint(map.getCoordinateFromPixel([x + right, y + down]));
  }

  // Both starts are caught on the way down, before the map can take them for a pan.
  function handleGrab(event: PointerEvent) {
    event.stopPropagation();
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ x: event.clientX, y: event.clientY });
  }

  function handleKey(event: KeyboardEvent) {
    const step = KEY_STEPS[event.key];
    if (!step) return;
    event.stopPropagation();
    event.preventDefault();
    onDragEnd?.(movedBy(...step));
  }

  function handleMove({ clientX, clientY }: PointerEvent) {
    if (drag)
      setDrag({ ...drag, to: movedBy(clientX - drag.x, clientY - drag.y) });
  }

  function handleDrop({ clientX, clientY }: PointerEvent) {
    if (drag && (clientX !== drag.x || clientY !== drag.y)) {
      onDragEnd?.(movedBy(clientX - drag.x, clientY - drag.y));
    }
  }

  return (
    <MarkButton
      standing
      map={map}
      point={drag?.to ?? pin}
      level="raised"
      title={pin.title}
      tabIndex={0}
      onPointerDownCapture={handleGrab}
      onKeyDownCapture={handleKey}
      onPointerMove={handleMove}
      onPointerUp={handleDrop}
      onLostPointerCapture={() => setDrag(undefined)}
      style={{ cursor: drag ? 'grabbing' : 'grab', touchAction: 'none' }}
    >
      <PinMark colour={pin.colour} selected />
    </MarkButton>
  );
}
