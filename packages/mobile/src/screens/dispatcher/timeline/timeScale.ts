// Which hours the timeline covers, where each block lies on its row, and what a point on a row means.
import {
  DAY_MS,
  HOUR_MS,
  instantAt,
  toMillis,
  type Task,
} from '@vanward/shared';
import type { RoutePlace } from '../../../components/tasks/dragging/taskDrag';
import { clamp } from '../../../helpers/clamp';
import type { Block, Lane, Span } from './lanes';

export interface TimeScale extends Span {
  width: number;
}

const LEAST_HOURS = 3;
const LEAST_BAR = 3;
const THUMB_WIDTH = 44;
/** Room for the first and last hour's words. */
const MARGIN = 22;

/** Whole hours around all the work and working hours, up to the end of a night shift that begins on the date. */
export function hoursAround(
  lanes: readonly Lane[],
  date: string,
  timezone: string
): Span {
  const midnightMs = toMillis(instantAt(date, '00:00', timezone));
  const hours = lanes
    .flatMap(lane => [lane.hours ?? [], lane.blocks, lane.drives].flat())
    .flatMap(({ fromMs, toMs }) => [fromMs - midnightMs, toMs - midnightMs])
    .filter(ms => ms >= 0 && ms <= 2 * DAY_MS)
    .map(ms => ms / HOUR_MS);
  const first = Math.floor(
    hours.reduce((a, b) => Math.min(a, b), hours[0] ?? 8)
  );
  const last = Math.ceil(
    hours.reduce((a, b) => Math.max(a, b), first + LEAST_HOURS)
  );
  return {
    fromMs: midnightMs + first * HOUR_MS,
    toMs: midnightMs + last * HOUR_MS,
  };
}

export const hourWidth = ({ fromMs, toMs, width }: TimeScale) =>
  ((width - 2 * MARGIN) * HOUR_MS) / (toMs - fromMs);

export const xAt = (scale: TimeScale, ms: number) =>
  clamp(
    MARGIN + ((ms - scale.fromMs) / HOUR_MS) * hourWidth(scale),
    0,
    scale.width
  );

export function boxOf(scale: TimeScale, { fromMs, toMs }: Span) {
  const left = xAt(scale, fromMs);
  return { left, width: xAt(scale, toMs) - left };
}

const TICK_HOURS = [0.25, 0.5, 1, 2, 3, 6];

/** The times that the axis names, at least `gap` points apart. */
export function ticksOf(scale: TimeScale, gap: number) {
  const hours = TICK_HOURS.find(step => step * hourWidth(scale) >= gap) ?? 12;
  const stepMs = hours * HOUR_MS;
  return Array.from(
    { length: Math.floor((scale.toMs - scale.fromMs) / stepMs) + 1 },
    (_, index) => scale.fromMs + index * stepMs
  );
}

export interface PlacedBlock {
  block: Block;
  left: number;
  width: number;
  /** What can be pressed, which reaches halfway to the next block. */
  reach: { left: number; width: number };
  /** There is room for its number or sign. */
  labelled: boolean;
}

const centreOf = ({ left, width }: PlacedBlock['reach']) => left + width / 2;

export const isTrouble = (block: Block) =>
  block.kind === 'task' && (block.lateS > 0 || block.task.state === 'failed');

export function placeBlocks(
  { blocks }: Lane,
  scale: TimeScale,
  labelWidth: number
): PlacedBlock[] {
  const bars = blocks.map(block => {
    const { left, width } = boxOf(scale, block);
    return { block, left, width: Math.max(LEAST_BAR, width - 1) };
  });
  const labelled = new Set<(typeof bars)[number]>();
  const taken: number[] = [];
  const notable = bars.filter(({ block }) => !block.task || isTrouble(block));
  for (const bar of [...notable, ...bars]) {
    const centre = centreOf(bar);
    if (taken.some(other => Math.abs(other - centre) < labelWidth)) continue;
    taken.push(centre);
    labelled.add(bar);
  }
  const borderAfter = (index: number) => {
    const [bar, next] = [bars[index], bars[index + 1]];
    return bar && next && (bar.left + bar.width + next.left) / 2;
  };
  return bars.map((bar, index) => {
    const spare = Math.max(0, THUMB_WIDTH - bar.width) / 2;
    const left = Math.max(bar.left - spare, borderAfter(index - 1) ?? 0);
    const right = Math.min(
      bar.left + bar.width + spare,
      borderAfter(index) ?? scale.width
    );
    const reach = { left, width: Math.max(0, right - left) };
    return { ...bar, reach, labelled: labelled.has(bar) };
  });
}

export const taskAt = (placed: readonly PlacedBlock[], x: number) =>
  placed.findLast(
    ({ reach }) => x >= reach.left && x <= reach.left + reach.width
  )?.block.task;

/** Nothing can go in front of a stop that is begun, or a reload that is made. */
const isWaiting = ({ block }: PlacedBlock) =>
  block.task
    ? block.task.state === 'assigned'
    : block.kind === 'reload' && !block.past;

/** Where in the route the held tasks would go, if dropped there. */
export function placeAt(
  placed: readonly PlacedBlock[],
  x: number,
  held: readonly Task[]
): RoutePlace {
  const heldIds = new Set<unknown>(held.map(task => task.id));
  const behind = placed
    .filter(bar => isWaiting(bar) && centreOf(bar) > x)
    .map(({ block }) => block.task)
    .filter(task => !heldIds.has(task?.id));
  return {
    beforeTaskId: behind.find(Boolean)?.id ?? null,
    ...(behind.length > 0 && !behind[0] && { beforeReload: true }),
  };
}

/** The middle of the gap that a place stands for. */
export function xOfPlace(
  placed: readonly PlacedBlock[],
  { beforeTaskId, beforeReload }: RoutePlace
) {
  const stops = placed.filter(
    ({ block }) => block.task || block.kind === 'reload'
  );
  const found = stops.findIndex(({ block }) => block.task?.id === beforeTaskId);
  let index = found < 0 ? stops.length : found;
  if (beforeReload)
    index = stops.findLastIndex(({ block }, at) => at < index && !block.task);
  const after = stops[index];
  const before = after ? placed[placed.indexOf(after) - 1] : stops.at(-1);
  const end = before && before.left + before.width;
  if (end === undefined) return after ? after.left - 2 * LEAST_BAR : MARGIN;
  return after ? (end + after.left) / 2 : end + 2 * LEAST_BAR;
}
