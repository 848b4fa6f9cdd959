// The grid's two scroll views, the hour labels that follow them, and what is near enough to draw.
import { useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useScroller } from '../../../../components/drag';
import type { Spot } from '../../../../components/drag/geometry';
import { createWatched } from '../../../../helpers/watched';
import type { Column } from '../layout/grid';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** Columns and listed stops are drawn this far past each edge, and chosen again after a scroll of this length. */
const MARGIN = 300;

const roughly = (offset: number) => Math.round(offset / MARGIN) * MARGIN;

export function useGridScroll(view: Record<'width' | 'height', number>) {
  const across = useScroller();
  const down = useScroller();
  const [lift] = useState(() => new Animated.Value(0));
  const [scrolledX] = useState(() => createWatched(0));
  const [scrolledY] = useState(() => createWatched(0));
  const [roughX, setRoughX] = useState(0);
  const [roughY, setRoughY] = useState(0);

  return {
    lift,
    scrolledX,
    scrolledY,
    acrossProps: {
      ...across.props,
      onScroll(event: ScrollEvent) {
        across.props.onScroll(event);
        scrolledX.set(across.offset().x);
        setRoughX(roughly(across.offset().x));
      },
    },
    downProps: {
      ...down.props,
      onScroll(event: ScrollEvent) {
        down.props.onScroll(event);
        lift.setValue(-down.offset().y);
        scrolledY.set(down.offset().y);
        setRoughY(roughly(down.offset().y));
      },
    },
    inContent: (spot: Spot) => across.inContent(down.inContent(spot)),
    scrollBy: ({ x, y }: Spot) => {
      across.scrollBy({ x, y: 0 });
      down.scrollBy({ x: 0, y });
    },
    scrollDownTo: (y: number) =>
      down.scrollBy({ x: 0, y: y - down.offset().y }),
    isNear: ({ left, width }: Column) =>
      left + width > roughX - MARGIN && left < roughX + view.width + MARGIN,
    isNearHeight: (y: number) =>
      y > roughY - MARGIN && y < roughY + view.height + MARGIN,
  };
}
