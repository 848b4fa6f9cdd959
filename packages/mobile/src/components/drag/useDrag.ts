// Gives a screen its drag, and makes views into places to drop.
import { useCallback, useEffect, useState } from 'react';
import type { View } from 'react-native';
import { useScreenKeys } from '../../hooks/useScreenKeys';
import { useStableHandler } from '../../hooks/useStableHandler';
import {
  DragController,
  type DropHandler,
  type DropZone,
} from './DragController';
import type { Spot } from './geometry';

/** Targets are compared field by field, so keep them flat. */
export function useDrag<Item, Target>(
  onDrop: DropHandler<Item, Target>,
  onInterrupt?: (item: Item) => void
) {
  const handleDrop = useStableHandler(onDrop);
  const handleInterrupt = useStableHandler((item: Item) => onInterrupt?.(item));
  const [drag] = useState(
    () => new DragController(handleDrop, handleInterrupt)
  );
  useScreenKeys(({ key }) => key === 'Escape' && drag.cancel());
  useEffect(() => () => drag.cancel(), [drag]);
  return drag;
}

/** Gives the props for a view that does not itself scroll: put it around the scroll view. */
export function useDropZone<Item, Target>(
  drag: DragController<Item, Target>,
  zone: DropZone<Item, Target>
) {
  const targetAt = useStableHandler(zone.targetAt);
  const scrollBy = useStableHandler((step: Spot) => zone.scrollBy?.(step));
  const { edge } = zone;
  const ref = useCallback(
    (view: View | null) =>
      drag.setZone(targetAt, view && { view, targetAt, scrollBy, edge }),
    [drag, targetAt, scrollBy, edge]
  );
  return { ref, collapsable: false, onLayout: drag.measureAll };
}
