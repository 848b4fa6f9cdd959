// Reads a spreadsheet on a thread of its own, so that a large one holds up no other request.
import { setLocale, type ImportChoices, type Locale } from '@vanward/shared';
import { addCatalogues } from '../../../catalogues';
import {
  readClientSheet,
  type ClientSheetJob,
} from '../clients/readClientSheet';
import { guessClientNumber } from '../columns/clientNumbers';
import { findTable } from '../columns/findTable';
import { settleColumns, type RememberedLayout } from '../columns/settleColumns';
import { NOTICES, unusedColumnNotices } from '../notices';
import { readRows } from '../rows/readRows';
import type { Calendar } from '../rows/readSchedules';
import { SheetRefusal } from './grid';
import { openSheet } from './openSheet';

addCatalogues();

export interface SheetJob {
  /** Of what is said about the sheet. It is read alike in all. */
  locale: Locale;
  source: Uint8Array | string;
  choices: ImportChoices;
  calendar: Calendar;
  /** Without a client list, a client's number means nothing. */
  hasClients?: boolean;
  /** The organisation's earlier choices of columns, by layout key. */
  layouts: Map<string | null, RememberedLayout>;
  weightUnit: string;
  currency: string;
}

async function read({
  source,
  choices,
  calendar,
  layouts,
  hasClients = false,
  ...units
}: SheetJob) {
  const { grid, sheets } = await openSheet(source, choices);
  const table = findTable(grid, choices.hiddenRows === 'include');
  const {
    layoutKey,
    name: sheet = null,
    encoding = null,
    hiddenRows,
    guessedWords,
  } = table;
  const remembered = layouts.get(layoutKey);
  const columns = settleColumns(
    table,
    calendar.today,
    choices.columns,
    remembered
  );
  if (!choices.columns && !remembered) guessClientNumber(columns, hasClients);
  const reading = readRows(
    table,
    columns,
    choices.fixes ?? [],
    calendar,
    units
  );

  const { notices } = reading;
  if (guessedWords?.length) notices.unshift(NOTICES.checkLetters(guessedWords));
  if (hiddenRows > 0 && choices.hiddenRows !== 'include')
    notices.push(NOTICES.hiddenRows(hiddenRows));
  if (!choices.columns && !remembered?.confirmed)
    notices.push(...unusedColumnNotices(columns));
  return {
    ...reading,
    columns,
    sheets,
    sheet,
    layoutKey,
    layoutKnown: !!remembered?.confirmed,
    encoding,
    hiddenRows,
  };
}

async function orRefusal<Reading>(
  locale: Locale,
  work: () => Promise<Reading>
) {
  // A thread takes one job at a time.
  setLocale(locale);
  try {
    return { reading: await work() };
  } catch (error) {
    if (!(error instanceof SheetRefusal)) throw error;
    // An error would lose its class on the way to the main thread.
    return { refusal: { code: error.code, message: error.message } };
  }
}

export const readClients = (job: ClientSheetJob) =>
  orRefusal(job.locale, () => readClientSheet(job));

export default function readSheet(job: SheetJob) {
  return orRefusal(job.locale, () => read(job));
}
