// Where a held task would go, given the pointer or a key.
import { addDays, isActive, type Task } from '@vanward/shared';
import type { Spot } from '../../../../components/drag/geometry';
import type { Placement } from '../../../../components/tasks/useReschedule';
import { ARROW_STEPS } from '../../../../helpers/keys/arrowSteps';
import { clamp } from '../../../../helpers/clamp';
import { SIDEWAYS_STEPS } from '../../../../helpers/keys/sidewaysSteps';
import { DAY_MINUTES } from '../../../../helpers/taskWindow';
import { heightAt, minuteAt, type Band, type Span } from '../layout/bands';
import type { Grid } from '../layout/grid';

export interface Held {
  task: Task;
  /** The minute by which its window is moved. */
  anchor: number | null;
  span: Span | null;
  /** Where its row lay in its band. Null from the tray. */
  top: number | null;
}

const SNAP_MINUTES = 15;
const DAY_STEPS: Record<string, number> = { PageUp: -1, PageDown: 1 };

export const snappedMinuteAt = (band: Band, y: number) =>
  clamp(
    Math.round(minuteAt(band, y) / SNAP_MINUTES) * SNAP_MINUTES,
    band.from,
    band.to - SNAP_MINUTES
  );

export const driverAt = ({ columns }: Grid, x: number) =>
  columns.find(({ left, width }) => x < left + width)?.driver;

/** A window promised to a client changes only when its block is clearly moved up or down, or is dropped from the tray outside it. */
function minuteFor(held: Held, band: Band, y: number, grip: Spot) {
  const { anchor, span, top } = held;
  const aimed = snappedMinuteAt(band, y);
  if (anchor === null || !span) return aimed;
  if (top === null) return span.from <= aimed && aimed < span.to ? null : aimed;
  const anchorY = heightAt(band, anchor) + (y - grip.y - top);
  const moved = Math.abs(minuteAt(band, anchorY) - anchor) > SNAP_MINUTES / 2;
  const minute = snappedMinuteAt(band, anchorY);
  return moved && minute !== anchor ? minute : null;
}

/** A week's hours are too small to move a window by, so there a task that has one keeps it. So does work taken from a driver in its midst. */
export function placementAt(
  grid: Grid,
  { x, y }: Spot,
  held: Held,
  grip: Spot
): Placement | null {
  const driver = driverAt(grid, x);
  const band = grid.bands.find(({ top, height }) => y < top + height);
  if (!driver || !band) return null;

  const takenAway =
    isActive(held.task.state) && driver.id !== held.task.driverId;
  const keepsTime = (grid.bands.length > 1 && held.span !== null) || takenAway;
  return {
    driverId: driver.id,
    date: band.date,
    minute: keepsTime ? null : minuteFor(held, band, y, grip),
  };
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
