// Reads a spreadsheet on a thread of its own, so that a large one holds up no other request.
import type { ImportChoices, ImportColumns } from '@vanward/shared';
import { findTable } from '../columns/findTable';
import { guessColumns } from '../columns/guessColumns';
import { readRows } from '../rows/readRows';
import type { Calendar } from '../rows/readSchedules';
import { SheetRefusal } from './grid';
import { openSheet } from './openSheet';

export interface SheetJob {
  source: Uint8Array | string;
  choices: ImportChoices;
  calendar: Calendar;
  /** The organisation's earlier choices of columns, by layout key. */
  layouts: Map<string | null, ImportColumns>;
}

export default async function readSheet({
  source,
  choices,
  calendar,
  layouts,
}: SheetJob) {
  try {
    const { grid, sheets } = await openSheet(
      source,
      calendar.timezone,
      choices.sheet
    );
    const table = findTable(grid);
    const { layoutKey, name: sheet = null } = table;
    const columns =
      choices.columns ?? layouts.get(layoutKey) ?? guessColumns(table);
    return {
      reading: {
        sheets,
        sheet,
        layoutKey,
        ...readRows(table, columns, choices.fixes ?? [], calendar),
      },
    };
  } catch (error) {
    if (!(error instanceof SheetRefusal)) throw error;
    // An error would lose its class on the way to the main thread.
    return { refusal: { code: error.code, message: error.message } };
  }
}
