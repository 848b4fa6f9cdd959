// The grid's two scroll views, the hour labels that follow them, and the columns near enough to draw.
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

/** Columns are drawn this far past each edge, and chosen again after a scroll of this length. */
const MARGIN = 300;

export function useGridScroll(viewWidth: number) {
  const across = useScroller();
  const down = useScroller();
  const [lift] = useState(() => new Animated.Value(0));
  const [scrolledX] = useState(() => createWatched(0));
  const [roughX, setRoughX] = useState(0);

  return {
    lift,
    scrolledX,
    acrossProps: {
      ...across.props,
      onScroll(event: ScrollEvent) {
        across.props.onScroll(event);
        scrolledX.set(across.offset().x);
        setRoughX(Math.round(across.offset().x / MARGIN) * MARGIN);
      },
    },
    downProps: {
      ...down.props,
      onScroll(event: ScrollEvent) {
        down.props.onScroll(event);
        lift.setValue(-down.offset().y);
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
      left + width > roughX - MARGIN && left < roughX + viewWidth + MARGIN,
  };
}
