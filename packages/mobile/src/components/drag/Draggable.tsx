// Lets its child be picked up: by a mouse at once, and on a phone after a long press.
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useStableHandler } from '../../hooks/useStableHandler';
import type { DragController } from './DragController';
import type { Spot } from './geometry';

interface DraggableProps<Item, Target> {
  drag: DragController<Item, Target>;
  /** Says what is picked up at that spot of the child, if anything. */
  onPickUp: (spot: Spot) => Item | null;
  /** A finger drags it at once. A browser has no other way by touch, as it decides on scrolling at the first contact. */
  grip?: boolean;
  /** For a child that has grips within it, each styled with `touchAction: 'none'`. */
  isGripAt?: (spot: Spot) => boolean;
  disabled?: boolean;
  /** A plain view, not a button. Unmounting it ends the drag. */
  children: ReactElement;
}

const AT_ONCE = { minDistance: 4 };
const AFTER_LONG_PRESS = { activateAfterLongPress: 250 };
const inBrowser = Platform.OS === 'web';

const spotOf = (event: { absoluteX: number; absoluteY: number }) => ({
  x: event.absoluteX,
  y: event.absoluteY,
});

export default function Draggable<Item, Target>({
  drag,
  onPickUp,
  grip,
  isGripAt,
  disabled,
  children,
}: DraggableProps<Item, Target>) {
  const contact = useRef({ absoluteX: 0, absoluteY: 0, x: 0, y: 0 });
  const holding = useRef(false);
  const handlePickUp = useStableHandler(onPickUp);
  const isGripped = useStableHandler((spot: Spot) => grip || isGripAt?.(spot));
  // Written inside `usePanGesture`, these handlers would be compiled into worklets.
  const config = useMemo<PanGestureConfig>(
    () => ({
      ...(grip || inBrowser ? AT_ONCE : AFTER_LONG_PRESS),
      enabled: !disabled,
      disableReanimated: true,
      maxPointers: 1,
      activeCursor: 'grabbing',
      onBegin: event => {
        contact.current = event;
      },
      onActivate: event => {
        const scrolling =
          inBrowser &&
          event.pointerType === PointerType.TOUCH &&
          !isGripped(contact.current);
        const item = !scrolling && handlePickUp(contact.current);
        if (!item) return;
        holding.current = true;
        drag.pickUp(item, spotOf(contact.current), contact.current);
        drag.moveTo(spotOf(event));
      },
      onUpdate: event => drag.moveTo(spotOf(event)),
      onDeactivate: event => {
        holding.current = false;
        drag.release(event.canceled ? null : spotOf(event));
      },
    }),
    [disabled, drag, grip, handlePickUp, isGripped]
  );
  const gesture = usePanGesture(config);
  // Someone else's change can take the child off the screen in mid-drag.
  useEffect(
    () => () => {
      if (holding.current) drag.release(null);
    },
    [drag]
  );
  return (
    <GestureDetector
      gesture={gesture}
      touchAction={grip ? 'none' : 'manipulation'}
    >
      {children}
    </GestureDetector>
  );
}
