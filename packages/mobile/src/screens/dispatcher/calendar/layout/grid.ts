// Lays out the calendar: a column for each driver, crossed by a band for each day.
import { isOpen, type Member } from '@vanward/shared';
import { clamp } from '../../../../helpers/clamp';
import {
  heightAt,
  hoursAround,
  OFFICE_HOURS,
  WHOLE_DAY,
  type Band,
} from './bands';
import {
  hidesStops,
  layOutBlocks,
  listBlocks,
  rowsAnHour,
  type FilledBlock,
} from './blocks';
import type { DriverDay, Stop } from './driverDays';

export interface Cell extends Pick<DriverDay, 'stops' | 'off' | 'hours'> {
  band: Band;
  blocks: FilledBlock[];
}

export interface Column {
  driver: Member;
  cells: Cell[];
  left: number;
  width: number;
}

export interface Grid {
  bands: Band[];
  columns: Column[];
  rowHeight: number;
  width: number;
  height: number;
}

/** Heights, in rows of one stop. */
const ROWS = {
  hour: 2,
  busiestHour: 15,
  quietDay: 2.4,
  busyDay: 6,
  namedStop: 1.4,
  aboveStop: 2,
  belowList: 0.25,
};
/** A week makes room to draw up to this many of a driver's stops at their times. */
const MOST_TIMED_STOPS = 12;
const QUIET_DAY_STOPS = 2;
/** Columns narrow to this share of their width, if that brings every driver into view. */
const TIGHTEST_FIT = 0.85;
/** With one lane each they narrow further, so that eight fit a desk 1440 wide. */
const TIGHTEST_SINGLE_FIT = 0.7;

/** Widths, in rows too, so that they grow with the text. */
const WIDTH = { lane: 3.3, leastColumn: 4 };
const MOST_LANES = 3;

const spansOf = ({ driver, stops }: DriverDay) =>
  driver ? stops.flatMap(stop => stop.span ?? stop.time ?? []) : [];

function bandsOf(driverDays: readonly DriverDay[], rowHeight: number) {
  const dates = new Set(driverDays.map(driverDay => driverDay.date));
  const oneDay = dates.size === 1;
  const atWork = driverDays.filter(({ driver, off }) => driver && !off);
  const hours = hoursAround([
    oneDay ? WHOLE_DAY : (atWork[0]?.hours ?? OFFICE_HOURS),
    ...driverDays.flatMap(spansOf),
    ...atWork.map(driverDay => driverDay.hours ?? OFFICE_HOURS),
  ]);

  /** A day grows taller where its stops follow closely. Null if it must list them. */
  function rowsOn(date: string) {
    const most = (count: (driverDay: DriverDay) => number) =>
      Math.max(...driverDays.filter(day => day.date === date).map(count));
    if (oneDay) {
      const perHour = clamp(
        most(({ driver, stops }) => (driver ? rowsAnHour(stops) : 0)),
        ROWS.hour,
        ROWS.busiestHour
      );
      return (perHour * (hours.to - hours.from)) / 60;
    }
    const stops = most(day => spansOf(day).length);
    if (stops <= QUIET_DAY_STOPS) return ROWS.quietDay;
    return stops > MOST_TIMED_STOPS
      ? null
      : Math.max(ROWS.busyDay, stops * ROWS.namedStop);
  }

  return [...dates].map((date): Band => {
    const rows = rowsOn(date);
    const height = Math.round((rows ?? 0) * rowHeight);
    return { date, ...hours, top: 0, height, listed: rows === null };
  });
}

/** Puts the days one below another. In a week, one whose hours would hide any stop lists them all instead. */
function stackDays(days: Band[], columns: Column[], rowHeight: number) {
  let height = 0;
  const rows = days.map((day, index) => {
    const timed = columns.map(({ cells }) => cells[index]!);
    const listed =
      day.listed ||
      (days.length > 1 && timed.some(cell => cell.blocks.some(hidesStops)));
    const cells = columns.map(({ width }, across) => {
      const cell = timed[across]!;
      const lanes = Math.max(1, Math.floor(width / (WIDTH.lane * rowHeight)));
      return listed
        ? { ...cell, blocks: listBlocks(cell.stops, rowHeight, lanes) }
        : cell;
    });
    const top = height;
    height += listed
      ? Math.max(...cells.map(({ blocks }) => blocks.at(-1)?.bottom ?? 0)) +
        Math.round(ROWS.belowList * rowHeight)
      : day.height;
    return { cells, band: { ...day, listed, top, height: height - top } };
  });
  return {
    height,
    bands: rows.map(row => row.band),
    columns: columns.map((column, across) => ({
      ...column,
      cells: rows.map(({ cells, band }) => ({ ...cells[across]!, band })),
    })),
  };
}

const sumOf = (values: number[]) => values.reduce((a, b) => a + b, 0);

const rowsIn = ({ cells }: Pick<Column, 'cells'>) =>
  cells.flatMap(cell => cell.blocks.flatMap(block => block.rows));

/** Overlapping windows stand side by side while the whole fleet fits the view. A larger one takes as few lanes as it can. */
export function layOutGrid(
  driverDays: readonly DriverDay[],
  rowHeight: number,
  viewWidth: number
): Grid {
  const bands = bandsOf(driverDays, rowHeight);
  const drivers = new Set(
    driverDays.flatMap(driverDay => driverDay.driver ?? [])
  );

  const lanesInView = clamp(
    Math.floor(viewWidth / (WIDTH.lane * rowHeight)),
    1,
    MOST_LANES
  );

  function columnFor(driver: Member, mostLanes: number) {
    const own = driverDays.filter(driverDay => driverDay.driver === driver);
    const cells = bands.map(band => {
      const day = own.find(driverDay => driverDay.date === band.date);
      const stops = day?.stops ?? [];
      return {
        ...day,
        band,
        stops,
        blocks: band.listed
          ? []
          : layOutBlocks(stops, band, rowHeight, mostLanes),
      };
    });
    const widths = cells.flatMap(cell =>
      cell.blocks.map(block => block.lanes * WIDTH.lane)
    );
    return {
      driver,
      cells,
      width: Math.max(WIDTH.leastColumn, ...widths) * rowHeight,
    };
  }

  /** A day gives up only the lanes that show no more stops. A week lists those that it would hide. */
  function narrowed(column: ReturnType<typeof columnFor>) {
    for (let lanes = 1; lanes < lanesInView; lanes++) {
      const narrow = columnFor(column.driver, lanes);
      if (bands.length > 1 || rowsIn(narrow).length >= rowsIn(column).length)
        return narrow;
    }
    return column;
  }

  const fitOf = (columns: { width: number }[]) =>
    viewWidth / sumOf(columns.map(column => column.width));
  const withLanes = (lanes: number) =>
    [...drivers].map(driver => columnFor(driver, lanes));

  function fitted() {
    const roomy = withLanes(lanesInView);
    const needs = fitOf(roomy) >= TIGHTEST_FIT ? roomy : roomy.map(narrowed);
    if (fitOf(needs) >= TIGHTEST_FIT) return { needs, stretch: fitOf(needs) };
    const single = withLanes(1);
    return fitOf(single) >= TIGHTEST_SINGLE_FIT
      ? { needs: single, stretch: fitOf(single) }
      : { needs, stretch: 1 };
  }

  const { needs, stretch } = fitted();
  let width = 0;
  const columns = needs.map(need => {
    const left = width;
    width += Math.floor(Math.min(need.width * stretch, viewWidth || Infinity));
    return { ...need, left, width: width - left };
  });
  return { ...stackDays(bands, columns, rowHeight), rowHeight, width };
}

/** How far down the grid opens: at today in a week, and in a day a little above the first work still to do, of the drivers in view if they have any. */
export function openingHeight(
  { bands, columns, rowHeight }: Grid,
  today: string,
  inView: (column: Column) => boolean
) {
  const [day] = bands;
  if (!day || bands.length > 1)
    return bands.find(band => band.date === today)?.top ?? 0;

  const blocksIn = (some: Column[]) =>
    some.flatMap(({ cells }) => cells[0]?.blocks ?? []);
  const seen = blocksIn(columns.filter(inView));
  const blocks = seen.length > 0 ? seen : blocksIn(columns);
  // A tall window may open a whole screen above its first stop.
  const topsOf = (counts: (stop: Stop) => boolean) =>
    blocks
      .filter(({ stops }) => stops.some(counts))
      .map(({ top, rows }) =>
        Math.max(
          top,
          (rows.find(counts)?.top ?? 0) - ROWS.aboveStop * rowHeight
        )
      );
  // What a past day left undone lies after all of its work.
  const toDo = topsOf(({ task }) => day.date >= today && isOpen(task.state));
  const tops = toDo.length > 0 ? toDo : topsOf(() => true);
  const first =
    tops.length > 0 ? Math.min(...tops) : heightAt(day, OFFICE_HOURS.from);
  return first - 1.5 * rowHeight;
}
