// Where a held task would go, given the pointer or a key.
import { addDays, DAY_MINUTES, isActive, type Task } from '@vanward/shared';
import type { Spot } from '../../../../components/drag/geometry';
import type { Placement } from '../../../../components/tasks/useReschedule';
import { ARROW_STEPS } from '../../../../helpers/keys/arrowSteps';
import { clamp } from '../../../../helpers/clamp';
import { SIDEWAYS_STEPS } from '../../../../helpers/keys/sidewaysSteps';
import { heightAt, minuteAt, type Band, type Span } from '../layout/bands';
import type { Cell, Grid } from '../layout/grid';

export interface Held {
  task: Task;
  /** The minute by which it is moved. */
  anchor: number | null;
  /** Its window, or else the time at which the grid draws it. */
  span: Span | null;
  /** Where its row lay in its band. Null from the tray. */
  top: number | null;
}

const SNAP_MINUTES = 15;
const DAY_STEPS: Record<string, number> = { PageUp: -1, PageDown: 1 };

/** A stop is given a window only once it is dragged this far up or down. */
const NEW_WINDOW_FROM = 24;

export const snapped = (minute: number) =>
  Math.round(minute / SNAP_MINUTES) * SNAP_MINUTES;

export const snappedMinuteAt = (band: Band, y: number) =>
  clamp(snapped(minuteAt(band, y)), band.from, band.to - SNAP_MINUTES);

export const columnAt = ({ columns }: Grid, x: number) =>
  columns.find(({ left, width }) => x < left + width);

const hasWindow = ({ windowStart, windowEnd }: Task) =>
  !!(windowStart ?? windowEnd);

/** The first waiting stop that is expected to be more than half done only after that height. */
const stopBelow = ({ band, stops }: Cell, y: number) =>
  stops.find(
    ({ task, time }) =>
      task.state === 'assigned' &&
      time &&
      (time.from + time.to) / 2 > minuteAt(band, y)
  );

/** In a listed day, the first waiting stop at or after that spot. `across` is a share of the column's width. */
const stopListedFrom = ({ blocks }: Cell, across: number, y: number) =>
  blocks
    .filter(
      ({ top, bottom, lane, lanes }) =>
        y < top || (y < bottom && across < (lane + 1) / lanes)
    )
    .flatMap(block => block.stops)
    .find(({ task }) => task.state === 'assigned');

/** A window promised to a client changes only when its block is clearly moved up or down, or is dropped from the tray outside it. */
function minuteFor(held: Held, band: Band, y: number, grip: Spot) {
  const { anchor, span, top } = held;
  const aimed = snappedMinuteAt(band, y);
  if (anchor === null || !span) return aimed;
  if (top === null) return span.from <= aimed && aimed < span.to ? null : aimed;
  const dragged = y - grip.y - top;
  if (!hasWindow(held.task) && Math.abs(dragged) < NEW_WINDOW_FROM) return null;
  const anchorY = heightAt(band, anchor) + dragged;
  const moved = Math.abs(minuteAt(band, anchorY) - anchor) > SNAP_MINUTES / 2;
  const minute = snappedMinuteAt(band, anchorY);
  return moved && minute !== anchor ? minute : null;
}

/**
 * A week's hours are too small to move a window by, so there a block keeps what it has. So does work
 * taken from a driver in its midst. A stop that stays without a window joins the route where it is dropped.
 */
export function placementAt(
  grid: Grid,
  { x, y }: Spot,
  held: Held,
  grip: Spot
): Placement | null {
  const column = columnAt(grid, x);
  const cell = column?.cells.find(({ band }) => y < band.top + band.height);
  if (!column || !cell) return null;

  const { driver } = column;
  const { band } = cell;
  const takenAway =
    isActive(held.task.state) && driver.id !== held.task.driverId;
  const keepsTime =
    band.listed || (grid.bands.length > 1 && held.span !== null) || takenAway;
  const minute = keepsTime ? null : minuteFor(held, band, y - band.top, grip);
  const placement = { driverId: driver.id, date: band.date, minute };
  if (minute !== null || hasWindow(held.task)) return placement;
  const next = band.listed
    ? stopListedFrom(cell, (x - column.left) / column.width, y - band.top)
    : stopBelow(cell, y - band.top - grip.y);
  return { ...placement, beforeTaskId: next?.task.id ?? null };
}

/** Arrows move a block the way that they point, and the page keys by a day. */
export function placementByKey(
  { task, anchor }: Held,
  key: string,
  driverIds: readonly string[],
  week: boolean
): Placement | null {
  const here = { driverId: task.driverId, date: task.date, minute: null };
  const across = SIDEWAYS_STEPS[key];
  const down = ARROW_STEPS[key];
  const days = DAY_STEPS[key] ?? (week && down);

  if (across) {
    const driverId = driverIds[driverIds.indexOf(task.driverId ?? '') + across];
    return { ...here, driverId: driverId ?? task.driverId };
  }
  if (days) return { ...here, date: addDays(task.date, days) };
  if (!down || anchor === null) return null;
  const minute = anchor + down * SNAP_MINUTES;
  return minute >= 0 && minute < Math.max(DAY_MINUTES, anchor)
    ? { ...here, minute }
    : here;
}
