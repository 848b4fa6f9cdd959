// Where each group and row lies in the list, and where a task dropped at some height would go.
import type { Task } from '@vanward/shared';
import {
  onDriver,
  type DropTarget,
  type RoutePlace,
} from '../../../../components/tasks/dragging/taskDrag';
import { isMadeReload, isStop } from '../../../../helpers/routeRows';
import type { ListedGroup } from '../day/folding';
import { limitLines } from '../day/limitLines';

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

/** The height of each part's lines of text, which grows with them, and of the room around them, which does not. */
const HEIGHTS = {
  row: { text: 37, room: 17 },
  crampedRow: { text: 57, room: 17 },
  unassigned: { text: 20, room: 32 },
  driver: { text: 54, room: 22 },
  limit: { text: 17, room: 0 },
  fold: { text: 18, room: 26 },
};

interface ListShape {
  textScale: number;
  /** A row's times go below its address. */
  cramped?: boolean;
  /** The height of what scrolls above the first group. */
  start?: number;
}

/** How many of a group's rows lie above a place. */
export function gapAt(
  rows: ListedGroup['rows'],
  { beforeTaskId, beforeReload }: RoutePlace
) {
  const found = rows.findIndex(
    row => isStop(row) && row.task.id === beforeTaskId
  );
  const above = found < 0 ? rows : rows.slice(0, found);
  const reload = above.findLastIndex(
    row => !isStop(row) && row.kind === 'reload'
  );
  return beforeReload && reload >= 0 ? reload : above.length;
}

export function layOut(
  groups: readonly ListedGroup[],
  { textScale, cramped, start = 0 }: ListShape
): ListLayout {
  const heightOf = (part: keyof typeof HEIGHTS) =>
    Math.round(HEIGHTS[part].text * textScale) + HEIGHTS[part].room;
  const rowHeight = heightOf(cramped ? 'crampedRow' : 'row');
  let bottom = start;
  const sections = groups.map(listed => {
    const { group, rows, fold } = listed;
    const top = bottom;
    const headerHeight =
      heightOf(group.driver ? 'driver' : 'unassigned') +
      limitLines(group).length * heightOf('limit');
    const foldHeight = fold ? heightOf('fold') : 0;
    const rowsTop = top + headerHeight + foldHeight;
    bottom = rowsTop + rows.length * rowHeight;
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
    rows,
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
  const aimed =
    rows.slice(aimedGap).find(isStop)?.number ??
    (stops.at(-1)?.number ?? 0) + 1;
  // Nothing can go in front of a stop that is begun or closed.
  const behind = tasks
    .slice(aimed - 1)
    .filter(task => task.state === 'assigned');
  const place = behind[0] ? tasks.indexOf(behind[0]) : tasks.length;
  const heldIds = new Set(held.map(task => task.id));
  const beforeTaskId = behind.find(task => !heldIds.has(task.id))?.id ?? null;
  const firstFree =
    rows.findLastIndex(row =>
      isStop(row) ? (row.number ?? 0) <= place : isMadeReload(row)
    ) + 1;
  const gap = Math.min(rows.length, Math.max(aimedGap, firstFree));
  const below = rows
    .slice(gap)
    .find(row =>
      isStop(row) ? row.task.id === beforeTaskId : row.kind === 'reload'
    );
  return {
    driverId,
    beforeTaskId,
    gap,
    ...(below && !isStop(below) && { beforeReload: true }),
  };
}
