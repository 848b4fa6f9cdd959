// How far the hours are stretched, and which of them are in view.
import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, type ScrollViewProps } from 'react-native';
import { useScroller } from '../../../components/drag';
import { clamp } from '../../../helpers/clamp';
import { useStableHandler } from '../../../hooks/useStableHandler';
import { useWide } from '../../../hooks/useWide';
import type { Span } from './lanes';
import { hourWidth, xAt } from './timeScale';

/** In points. A desk begins with the whole day, and a phone with hours about this wide. */
const PHONE_HOUR = 130;
const WIDEST_HOUR = 900;

/** Each level doubles the width. The view first centres on `centreMs`. */
export function useTimeScroll(
  { fromMs, toMs }: Span,
  viewWidth: number,
  centreMs: number
) {
  const wide = useWide();
  const scroller = useScroller();
  const [shift] = useState(() => new Animated.Value(0));
  const [chosen, setChosen] = useState<number>();
  const levelFor = (points: number) => {
    const fitted = Math.max(1, hourWidth({ fromMs, toMs, width: viewWidth }));
    return Math.max(0, Math.round(Math.log2(points / fitted)));
  };
  const top = levelFor(WIDEST_HOUR);
  const level = Math.min(top, chosen ?? (wide ? 0 : levelFor(PHONE_HOUR)));
  const width = viewWidth * 2 ** level;
  const scale = useMemo(() => ({ fromMs, toMs, width }), [fromMs, toMs, width]);

  const middle = useStableHandler(() => scroller.offset().x + viewWidth / 2);
  const centreOn = (x: number) =>
    scroller.scrollBy({
      x: clamp(x, viewWidth / 2, width - viewWidth / 2) - middle(),
      y: 0,
    });
  /** The share of the day that lay left of the middle when the level last changed. */
  const kept = useRef<number>(undefined);
  const recentre = useStableHandler(() =>
    centreOn(
      kept.current === undefined ? xAt(scale, centreMs) : kept.current * width
    )
  );
  // A phone lays the wider rows out a frame later.
  useEffect(() => {
    const frame = requestAnimationFrame(recentre);
    return () => cancelAnimationFrame(frame);
  }, [recentre, width]);

  const onScroll: ScrollViewProps['onScroll'] = event => {
    scroller.props.onScroll(event);
    shift.setValue(-scroller.offset().x);
  };
  const zoomTo = (next: number) => () => {
    kept.current = level > 0 ? middle() / width : undefined;
    setChosen(next);
  };
  return {
    ...scroller,
    props: { ...scroller.props, onScroll },
    scale,
    /** Moves the hours' names with the rows. */
    shift,
    middle,
    zoomIn: level < top ? zoomTo(level + 1) : undefined,
    zoomOut: level > 0 ? zoomTo(level - 1) : undefined,
    page: (pages: number) => centreOn(middle() + pages * 0.8 * viewWidth),
    reveal(ms: number) {
      const x = xAt(scale, ms);
      if (Math.abs(x - middle()) > viewWidth / 2) centreOn(x);
    },
  };
}

export type TimeScroll = ReturnType<typeof useTimeScroll>;
