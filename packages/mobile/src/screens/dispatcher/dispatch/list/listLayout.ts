// Where each group and row lies in the list, and where a task dropped at some height would go.
import type { Task } from '@vanward/shared';
import type { ListedGroup } from '../day/folding';

export interface Section extends ListedGroup {
  top: number;
  headerHeight: number;
  foldHeight: number;
  rowsTop: number;
  bottom: number;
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

/** The height of each part's lines of text, which grows with them, and of the room around them, which does not. */
const HEIGHTS = {
  row: { text: 37, room: 17 },
  crampedRow: { text: 57, room: 17 },
  unassigned: { text: 20, room: 32 },
  driver: { text: 54, room: 22 },
  fold: { text: 18, room: 26 },
};

interface ListShape {
  textScale: number;
  /** A row's times go below its address. */
  cramped?: boolean;
  /** The height of what scrolls above the first group. */
  start?: number;
}

export const onDriver = (driverId: string | null): DropTarget => ({
  driverId,
  beforeTaskId: null,
  gap: null,
});

/** A drop on the driver as a whole names no place. */
export const destinationOf = ({ driverId, beforeTaskId, gap }: DropTarget) =>
  gap === null ? { driverId } : { driverId, beforeTaskId };

export function layOut(
  groups: readonly ListedGroup[],
  { textScale, cramped, start = 0 }: ListShape
): ListLayout {
  const heightOf = (part: keyof typeof HEIGHTS) =>
    Math.round(HEIGHTS[part].text * textScale) + HEIGHTS[part].room;
  const rowHeight = heightOf(cramped ? 'crampedRow' : 'row');
  let bottom = start;
  const sections = groups.map(listed => {
    const { group, stops, fold } = listed;
    const top = bottom;
    const headerHeight = heightOf(group.driver ? 'driver' : 'unassigned');
    const foldHeight = fold ? heightOf('fold') : 0;
    const rowsTop = top + headerHeight + foldHeight;
    bottom = rowsTop + stops.length * rowHeight;
    return { ...listed, top, headerHeight, foldHeight, rowsTop, bottom };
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
  if (!section || y + scrolled < section.top) return null;
  const {
    group: { driverId, tasks },
    stops,
    top,
    headerHeight,
    rowsTop,
  } = section;
  // A group's header sticks to the top of the view.
  const onHeader = Math.min(y, y + scrolled - top) < headerHeight;
  if (onHeader || !driverId) return onDriver(driverId);

  const aimedGap = Math.max(
    0,
    Math.round((y + scrolled - rowsTop) / rowHeight)
  );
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
