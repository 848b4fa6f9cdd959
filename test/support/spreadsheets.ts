// Making spreadsheets, and importing them through the API.
import { readFileSync } from 'node:fs';
import * as xlsx from '@e965/xlsx';
import type { ImportOutcome, ImportPreview } from '@vanward/shared';
import type { Person } from './firm';

export const sampleSheet = (name: string) =>
  readFileSync(new URL(`../samples/${name}.csv`, import.meta.url), 'utf8');

/** A cell may be a value, or a SheetJS cell with a number format. */
export const sheetOf = (rows: unknown[][]) => xlsx.utils.aoa_to_sheet(rows);

export function workbookOf(
  sheets: Record<string, xlsx.WorkSheet>,
  bookType: xlsx.BookType = 'xlsx'
) {
  const book = { SheetNames: Object.keys(sheets), Sheets: sheets };
  return xlsx.write(book, {
    type: 'buffer',
    bookType,
    bookSST: true,
    compression: true,
  }) as Buffer;
}

export const sendSheet = (
  person: Person,
  file: string | Uint8Array,
  fields: Record<string, string> = {}
) =>
  person
    .post('/imports/preview')
    .field(fields)
    .attach('file', Buffer.from(file), 'orders');

export async function previewSheet(...call: Parameters<typeof sendSheet>) {
  return (await sendSheet(...call).expect(200)).body as ImportPreview;
}

/** Saves the rows that have no problem. */
export async function savePreview(
  person: Person,
  preview: ImportPreview,
  rest: object = {}
) {
  const rows = preview.rows
    .filter(row => row.problems.length === 0)
    .map(({ task, assumed }) => ({ task, assumed }));
  return (await person.post('/imports', { rows, ...rest }).expect(200))
    .body as ImportOutcome;
}

export const importSheet = async (...call: Parameters<typeof sendSheet>) =>
  savePreview(call[0], await previewSheet(...call));
