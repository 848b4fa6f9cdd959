// What every map draws of its pins and vans once they crowd, and what pressing a pin does.
import { t } from '@vanward/shared';
import { useMemo, useState } from 'react';
import { useStableHandler } from '../../hooks/useStableHandler';
import type { MapPin, MapViewProps } from '../types';
import {
  ALWAYS_IN_FULL,
  stackPins,
  stacksInFull,
  thinVans,
  topPin,
  type MapScene,
} from './pinStacks';

export interface ShownPin extends MapPin {
  spot: string;
  /** How many other stops lie beneath this one. */
  others: number;
  selected: boolean;
}

const NO_PINS: readonly MapPin[] = [];

/** `pointedId` is the dot under the mouse. */
export function useCrowd(
  { pins = NO_PINS, drivers = [], selectedIds = [], ...props }: MapViewProps,
  scene: MapScene,
  pointedId?: string
) {
  const stacks = useMemo(() => stackPins(pins), [pins]);
  const [openSpot, setOpenSpot] = useState<string>();
  const closeStack = () => setOpenSpot(undefined);
  function choose(id: string) {
    closeStack();
    props.onPinPress?.(id);
  }
  const press = useStableHandler((id: string) => {
    const stack = stacks.find(each => each.pins.some(pin => pin.id === id));
    if (stack && stack.pins.length > 1) setOpenSpot(stack.spot);
    else choose(id);
  });

  const raisedIds = new Set([...selectedIds, props.hoveredId, pointedId]);
  const inFull = stacksInFull(stacks, {
    ...scene,
    height: scene.height - (props.insets?.bottom ?? 0),
    raisedIds,
    featuredIds: new Set(props.featuredIds),
  });
  const open = stacks.find(
    stack => stack.spot === openSpot && stack.pins.length > 1
  );
  return {
    pins: inFull.map((stack): ShownPin => {
      const pin = topPin(stack, raisedIds);
      const others = stack.pins.length - 1;
      return {
        ...pin,
        spot: stack.spot,
        others,
        selected: raisedIds.has(pin.id),
        title:
          others > 0
            ? t('{task}, and {count, number} more here', {
                task: pin.title,
                count: others,
              })
            : pin.title,
      };
    }),
    /** In a crowd every pin has a dot, also beneath those that are drawn in full. */
    dots: stacks.length > ALWAYS_IN_FULL ? pins : NO_PINS,
    vans: thinVans(drivers, scene.pixelOf),
    stackCard: open && {
      pins: open.pins,
      onChoose: choose,
      onClose: closeStack,
    },
    press,
    closeStack,
  };
}
