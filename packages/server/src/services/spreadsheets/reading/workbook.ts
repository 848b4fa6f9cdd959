// Reads the visible sheets of an Excel or OpenDocument workbook.
import * as xlsx from '@e965/xlsx';
import { formatBytes, IMPORT_LIMITS, t, toIso } from '@vanward/shared';
import { Unzip, UnzipInflate } from 'fflate';
import { cleanCell } from '../cells/text';
import { LAST_ROW, SheetRefusal, tooMany, type Grid } from './grid';

/** Unpacks to 16 MB at the very most, so the count stops soon after the limit. */
const SLICE_BYTES = 16_384;
/** A time of day is stored as a moment in the calendar's first days. */
const FIRST_REAL_YEAR = 1905;

function checkSize(unpacked: number) {
  if (unpacked > IMPORT_LIMITS.unpackedBytes)
    throw new SheetRefusal(
      t(
        'This workbook unpacks to more than the limit of {size}. Save the one sheet as CSV.',
        { size: formatBytes(IMPORT_LIMITS.unpackedBytes) }
      ),
      'too_large'
    );
}

/** Counts what really comes out, since the sizes that a file declares may be false. */
function checkUnpackedSize(bytes: Uint8Array) {
  let unpacked = 0;
  const archive = new Unzip(entry => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    archive.push(bytes.subarray(at, at + SLICE_BYTES));
    checkSize(unpacked);
  }
}

function momentText(moment: Date) {
  const iso = toIso(Math.round(moment.getTime() / 1000) * 1000);
  const [date, time] = [iso.slice(0, 10), iso.slice(11, 16)];
  if (moment.getUTCFullYear() < FIRST_REAL_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** A format may add what a number cannot hold: a phone's leading zero, or the last digit of 9.30. */
function numberText(value: number, shown = '') {
  const padded = Number.isInteger(value) && /^[(+]?0\d|^\+\d/.test(shown);
  const exact = /^\d+\.\d\d$/.test(shown) && Number(shown) === value;
  return padded || exact ? shown : String(Number(value.toPrecision(15)));
}

function cellText(cell: xlsx.CellObject | undefined) {
  if (cell?.t === 'e') return cell.w ?? '#VALUE!';
  if (cell?.v instanceof Date) return momentText(cell.v);
  if (typeof cell?.v === 'number') return numberText(cell.v, cell.w);
  return cleanCell(String(cell?.v ?? ''));
}

function readSheet(name: string, sheet: xlsx.WorkSheet): Grid {
  const rows = new Map<number, string[]>();
  // A text is stored once however many cells show it, so the cells are counted too.
  let length = 0;
  (sheet['!data'] as xlsx.CellObject[][] | undefined)?.forEach((row, index) => {
    const cells = Array.from(row, cellText);
    if (!cells.some(Boolean)) return;
    if (cells.findLastIndex(Boolean) >= IMPORT_LIMITS.columns)
      throw tooMany('columns');
    checkSize((length += cells.join('').length));
    rows.set(index, cells);
  });
  // A cell merged down several rows, such as their date, belongs to each of them.
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    const text = rows.get(first.r)?.[first.c];
    for (
      let index = first.r + 1;
      text && index <= Math.min(last.r, LAST_ROW);
      index++
    ) {
      const cells = rows.get(index);
      if (cells) cells[first.c] = text;
    }
  }
  return {
    name,
    rows: Array.from(rows, ([index, cells]) => ({
      number: index + 1,
      hidden: sheet['!rows']?.[index]?.hidden,
      cells: Array.from(cells, cell => cell ?? ''),
    })),
  };
}

export function readWorkbook(bytes: Uint8Array) {
  try {
    checkUnpackedSize(bytes);
    const book = xlsx.read(bytes, {
      dense: true,
      cellDates: true,
      UTC: true,
      // Only with styles does the library say which rows are hidden.
      cellStyles: true,
      cellFormula: false,
      cellHTML: false,
    });
    return book.SheetNames.flatMap((name, index) => {
      const sheet = book.Sheets[name];
      return !sheet || book.Workbook?.Sheets?.[index]?.Hidden
        ? []
        : readSheet(name, sheet);
    });
  } catch (error) {
    if (error instanceof SheetRefusal) throw error;
    throw new SheetRefusal(
      t(
        'This workbook is damaged or has a password. Open it and save it again, without one.'
      )
    );
  }
}
