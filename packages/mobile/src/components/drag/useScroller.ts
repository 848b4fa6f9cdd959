// Knows how far a scroll view has scrolled, and scrolls it on, as a drop zone must.
import { useMemo, useRef } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import type { Spot } from './geometry';

export function useScroller() {
  const ref = useRef<ScrollView>(null);
  const offset = useRef<Spot>({ x: 0, y: 0 });
  return useMemo(() => {
    /** Turns a spot in the view into one in its content. */
    const inContent = ({ x, y }: Spot) => ({
      x: x + offset.current.x,
      y: y + offset.current.y,
    });
    const onScroll = ({
      nativeEvent,
    }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const { x, y } = nativeEvent.contentOffset;
      offset.current = { x, y };
    };
    return {
      props: { ref, onScroll, scrollEventThrottle: 1 },
      offset: () => offset.current,
      inContent,
      scrollBy: (step: Spot) =>
        ref.current?.scrollTo({ ...inContent(step), animated: false }),
    };
  }, []);
}
