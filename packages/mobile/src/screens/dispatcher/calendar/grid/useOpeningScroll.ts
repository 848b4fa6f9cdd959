// Opens the grid at its work, and keeps the reader's place when a day's hours change their height.
import { useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { heightAt } from '../layout/bands';
import { openingHeight, type Column, type Grid } from '../layout/grid';
import type { useGridScroll } from './useGridScroll';

/** Gives what to call once the grid's content has a new size. */
export function useOpeningScroll(
  grid: Grid,
  scroll: ReturnType<typeof useGridScroll>,
  measured: boolean
) {
  const { today } = useTaskActions();
  // The grid's own width is not known when it first opens.
  const screen = useWindowDimensions();
  function inView({ left, width }: Column) {
    const x = left - scroll.scrolledX.get();
    return x + width > 0 && x + width <= screen.width;
  }
  const [day, otherDay] = grid.bands;
  const hour = day && !otherDay ? Math.round(heightAt(day, day.from + 60)) : 0;
  const shown = useRef<{
    hour: number;
    date?: string;
    height: number;
    measured: boolean;
  }>(null);
  const wantedY = useRef<number>(null);

  // The place is read before a shorter grid can pull it up.
  useLayoutEffect(() => {
    const was = shown.current;
    shown.current = { hour, date: day?.date, height: grid.height, measured };
    // A week's lists get their lanes, and so their heights, once its width is known.
    const relisted = !hour && !was?.measured && was?.height !== grid.height;
    if (was?.hour === hour && !relisted) return;
    wantedY.current =
      was?.hour && was.date === day?.date && wantedY.current === null
        ? (scroll.inContent({ x: 0, y: 0 }).y * hour) / was.hour
        : openingHeight(grid, today, inView);
  });

  // A grid behind another screen has no width, and cannot be scrolled yet.
  return (width: number) => {
    if (width === 0 || wantedY.current === null) return;
    scroll.scrollDownTo(wantedY.current);
    wantedY.current = null;
  };
}
