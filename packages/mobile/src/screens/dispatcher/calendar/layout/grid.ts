// Lays out the calendar: a column for each driver, crossed by a band for each day.
import { isOpen, type Member } from '@vanward/shared';
import { stopsOf, type Board } from '../../../../store/board/changes';
import {
  heightAt,
  hoursAround,
  OFFICE_HOURS,
  spanOf,
  WHOLE_DAY,
  type Band,
} from './bands';
import { layOutBlocks, type Block, type Stop } from './blocks';

/** One driver's stops on one day, or that day's unassigned tasks. */
export interface Round {
  driver: Member | null;
  date: string;
  stops: Stop[];
}

export interface Cell {
  band: Band;
  stops: Stop[];
  blocks: Block[];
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

const widthFor = (lanes: number) => 80 + lanes * 88;

/** Day by day, with Unassigned first. */
export function roundsOf(
  board: Board,
  drivers: readonly Member[],
  dates: readonly string[],
  zone: string
): Round[] {
  const unassigned = Object.values(board.tasks)
    .filter(task => !task.driverId)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));

  return dates.flatMap(date =>
    [null, ...drivers].map(driver => {
      const tasks = driver
        ? stopsOf(board, { driverId: driver.id, date })
        : unassigned.filter(task => task.date === date);
      const stops = tasks.map((task, index) => ({
        task,
        number: driver && index + 1,
        span: spanOf(task, zone),
      }));
      return { driver, date, stops };
    })
  );
}

const spansOf = ({ driver, stops }: Round) =>
  driver ? stops.flatMap(stop => stop.span ?? []) : [];

function bandsOf(rounds: readonly Round[], rowHeight: number) {
  const dates = new Set(rounds.map(round => round.date));
  const oneDay = dates.size === 1;
  const hours = hoursAround([
    oneDay ? WHOLE_DAY : OFFICE_HOURS,
    ...rounds.flatMap(spansOf),
  ]);

  function rowsOn(date: string) {
    if (oneDay) return (ROWS.hour * (hours.to - hours.from)) / 60;
    const busy = rounds.some(
      round => round.date === date && spansOf(round).length > QUIET_DAY_STOPS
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

/** Each column is as wide as its overlaps need, and together they fill `viewWidth`. */
export function layOutGrid(
  rounds: readonly Round[],
  rowHeight: number,
  viewWidth: number
): Grid {
  const { bands, height } = bandsOf(rounds, rowHeight);
  const drivers = new Set(rounds.flatMap(round => round.driver ?? []));

  const needs = [...drivers].map(driver => {
    const own = rounds.filter(round => round.driver === driver);
    const cells = bands.map(band => {
      const stops = own.find(round => round.date === band.date)?.stops ?? [];
      return { band, stops, blocks: layOutBlocks(stops, band, rowHeight) };
    });
    const lanes = cells.flatMap(cell => cell.blocks.map(block => block.lanes));
    return { driver, cells, width: widthFor(Math.max(1, ...lanes)) };
  });

  const fit = viewWidth / needs.reduce((sum, need) => sum + need.width, 0);
  const stretch = fit >= TIGHTEST_FIT ? fit : 1;
  let width = 0;
  const columns = needs.map(need => {
    const left = width;
    width += Math.floor(need.width * stretch);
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
