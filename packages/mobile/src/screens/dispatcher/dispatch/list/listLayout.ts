// Where each group and row lies in the list, and where a task dropped at some height would go.
import type { Task } from '@vanward/shared';
import type { ShownGroup } from '../day/filters';

export interface Section extends ShownGroup {
  top: number;
  rowsTop: number;
  bottom: number;
  collapsed: boolean;
}

export interface ListLayout {
  sections: Section[];
  rowHeight: number;
}

export interface DropTarget {
  driverId: string | null;
  beforeTaskId: string | null;
  /** How many of the group's shown rows lie above the drop line. Null on the driver as a whole. */
  gap: number | null;
}

const ROW_HEIGHT = 54;
const UNASSIGNED_HEIGHT = 52;
const DRIVER_HEIGHT = 76;

export const onDriver = (driverId: string | null): DropTarget => ({
  driverId,
  beforeTaskId: null,
  gap: null,
});

export function layOut(
  groups: readonly ShownGroup[],
  collapsedIds: ReadonlySet<string | null>,
  fontScale: number
): ListLayout {
  const scaled = (height: number) =>
    Math.round(height * Math.max(1, fontScale));
  const rowHeight = scaled(ROW_HEIGHT);
  let bottom = 0;
  const sections = groups.map(({ group, stops }) => {
    const collapsed = collapsedIds.has(group.driverId);
    const shown = collapsed ? [] : stops;
    const top = bottom;
    const rowsTop =
      top + scaled(group.driver ? DRIVER_HEIGHT : UNASSIGNED_HEIGHT);
    bottom = rowsTop + shown.length * rowHeight;
    return { group, stops: shown, top, rowsTop, bottom, collapsed };
  });
  return { sections, rowHeight };
}

/** `y` is from the top of the list's view, which has scrolled by `scrolled`. */
export function dropTargetAt(
  { sections, rowHeight }: ListLayout,
  y: number,
  scrolled: number,
  held: readonly Task[]
): DropTarget | null {
  const section = sections.find(({ bottom }) => y + scrolled < bottom);
  if (!section) return null;
  const {
    group: { driverId, tasks },
    stops,
    top,
    rowsTop,
  } = section;
  // A group's header sticks to the top of the view.
  const onHeader = y + scrolled < rowsTop || y < rowsTop - top;
  if (onHeader || !driverId) return onDriver(driverId);

  const aimedGap = Math.round((y + scrolled - rowsTop) / rowHeight);
  const aimed = stops[aimedGap]?.number ?? (stops.at(-1)?.number ?? 0) + 1;
  // Nothing can go in front of a stop that is begun or closed.
  const behind = tasks
    .slice(aimed - 1)
    .filter(task => task.state === 'assigned');
  const place = behind[0] ? tasks.indexOf(behind[0]) : tasks.length;
  const heldIds = new Set(held.map(task => task.id));
  return {
    driverId,
    beforeTaskId: behind.find(task => !heldIds.has(task.id))?.id ?? null,
    gap: stops.filter(({ number }) => (number ?? 0) <= place).length,
  };
}
