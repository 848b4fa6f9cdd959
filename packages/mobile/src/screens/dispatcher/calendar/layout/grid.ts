// Lays out the calendar: a column for each driver, crossed by a band for each day.
import { isOpen, type Member } from '@vanward/shared';
import { clamp } from '../../../../helpers/clamp';
import {
  byEntry,
  stopsOf,
  unassignedOn,
  type Board,
} from '../../../../store/board/changes';
import {
  heightAt,
  hoursAround,
  OFFICE_HOURS,
  spanOf,
  WHOLE_DAY,
  type Band,
} from './bands';
import { layOutBlocks, type FilledBlock, type Stop } from './blocks';

/** One driver's stops on one day, or that day's unassigned tasks. */
export interface DriverDay {
  driver: Member | null;
  date: string;
  stops: Stop[];
}

export interface Cell {
  band: Band;
  stops: Stop[];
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
const ROWS = { hour: 2, quietDay: 2.4, busyDay: 6 };
const QUIET_DAY_STOPS = 2;
/** Columns narrow to this share of their width, if that brings every driver into view. */
const TIGHTEST_FIT = 0.85;

/** Widths, in rows too, so that they grow with the text. */
const WIDTH = { lane: 3.3, leastColumn: 4 };
const MOST_LANES = 3;

/** Day by day, with Unassigned first. */
export function driverDaysOf(
  board: Board,
  drivers: readonly Member[],
  dates: readonly string[],
  zone: string
): DriverDay[] {
  return dates.flatMap(date =>
    [null, ...drivers].map(driver => {
      const tasks = driver
        ? stopsOf(board, { driverId: driver.id, date })
        : unassignedOn(board, date).sort(byEntry);
      const stops = tasks.map((task, index) => ({
        task,
        number: driver && index + 1,
        span: spanOf(task, zone),
      }));
      return { driver, date, stops };
    })
  );
}

const spansOf = ({ driver, stops }: DriverDay) =>
  driver ? stops.flatMap(stop => stop.span ?? []) : [];

function bandsOf(driverDays: readonly DriverDay[], rowHeight: number) {
  const dates = new Set(driverDays.map(driverDay => driverDay.date));
  const oneDay = dates.size === 1;
  const hours = hoursAround([
    oneDay ? WHOLE_DAY : OFFICE_HOURS,
    ...driverDays.flatMap(spansOf),
  ]);

  function rowsOn(date: string) {
    if (oneDay) return (ROWS.hour * (hours.to - hours.from)) / 60;
    const busy = driverDays.some(
      driverDay =>
        driverDay.date === date && spansOf(driverDay).length > QUIET_DAY_STOPS
    );
    return busy ? ROWS.busyDay : ROWS.quietDay;
  }

  let height = 0;
  const bands = [...dates].map((date): Band => {
    const top = height;
    height += Math.round(rowsOn(date) * rowHeight);
    return { date, ...hours, top, height: height - top };
  });
  return { bands, height };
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
  const { bands, height } = bandsOf(driverDays, rowHeight);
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
      const stops =
        own.find(driverDay => driverDay.date === band.date)?.stops ?? [];
      return {
        band,
        stops,
        blocks: layOutBlocks(stops, band, rowHeight, mostLanes),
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

  /** A day gives up only the lanes that show no more stops. A week cannot show them all anyway. */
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
  const roomy = [...drivers].map(driver => columnFor(driver, lanesInView));
  const needs = fitOf(roomy) >= TIGHTEST_FIT ? roomy : roomy.map(narrowed);
  const fit = fitOf(needs);
  const stretch = fit >= TIGHTEST_FIT ? fit : 1;
  let width = 0;
  const columns = needs.map(need => {
    const left = width;
    width += Math.floor(Math.min(need.width * stretch, viewWidth || Infinity));
    return { ...need, left, width: width - left };
  });
  return { bands, columns, rowHeight, width, height };
}

/** How far down the grid opens: at today in a week, and in a day a little above the first work still to do. */
export function openingHeight(
  { bands, columns, rowHeight }: Grid,
  today: string
) {
  const [day] = bands;
  if (!day || bands.length > 1)
    return bands.find(band => band.date === today)?.top ?? 0;

  const blocks = columns
    .flatMap(({ cells }) => cells[0]?.blocks ?? [])
    .sort((a, b) => a.top - b.top);
  const first =
    blocks.find(({ stops }) => stops.some(({ task }) => isOpen(task.state))) ??
    blocks[0];
  return (first?.top ?? heightAt(day, OFFICE_HOURS.from)) - 1.5 * rowHeight;
}
