// Shows what importing a spreadsheet would do, and changes nothing.
import { randomUUID } from 'node:crypto';
import {
  dateIn,
  idSchema,
  type ImportChoices,
  type ImportPreview,
} from '@vanward/shared';
import { v5 as uuidFor } from 'uuid';
import type { ServerContext } from '../../../context';
import type { Queryable } from '../../../db/database';
import type { Actor } from '../../actor';
import { withProgress } from '../../progress';
import { readOnThread } from '../reading/readOnThread';
import { complain, readCell, setField, type SheetRow } from '../rows/sheetRow';
import { driverReader } from './drivers';
import { loadLayouts } from './layouts';
import { matchTasks, REFERENCE_TAKEN } from './matching';
import { placePins } from './pins';
import { showRow } from './showRow';

/** Roughly how much of the wait is over once the file has been read. */
const READING_SHARE = 0.2;

async function linkToRecords(
  db: Queryable,
  orgId: string,
  rows: SheetRow[],
  idSeed: string
) {
  const identities = rows.map(({ cells, fields, number }) => ({
    id:
      (cells.id && idSchema.safeParse(cells.id).data) ||
      uuidFor(`${idSeed}/${number}`, uuidFor.URL),
    reference: fields.reference,
  }));
  const [matches, readDriver] = await Promise.all([
    matchTasks(db, orgId, identities),
    driverReader(db, orgId),
  ]);
  return rows.map((row, index) => {
    const { stored, repeats, referenceTaken } = matches[index]!;
    if (repeats !== undefined) {
      const same =
        identities[repeats]!.id === identities[index]!.id ? 'id' : 'reference';
      complain(
        row,
        same,
        `Row ${rows[repeats]!.number} has the same one. Change or clear it to add another task.`
      );
    } else if (referenceTaken) complain(row, 'reference', REFERENCE_TAKEN);
    setField(row, 'driverId', readCell(row, 'driver', readDriver), 'driver');
    return { ...row, id: identities[index]!.id, stored, matches: [] };
  });
}

export const previewImport = (
  context: ServerContext,
  { orgId, timezone }: Actor,
  source: Uint8Array | string,
  choices: ImportChoices,
  signal: AbortSignal
) =>
  withProgress(
    context,
    { orgId, id: choices.progressId },
    async (report): Promise<ImportPreview> => {
      const { db, clock, log } = context;
      const today = dateIn(clock.now(), timezone);
      const {
        importId = randomUUID(),
        date: defaultDate = today,
        dateOrder,
        onlyRow,
      } = choices;
      const calendar = { timezone, today, defaultDate, dateOrder };
      const layouts = await loadLayouts(db, orgId);
      const {
        rows: read,
        headingOf,
        usualType,
        ...sheet
      } = await readOnThread({ source, choices, calendar, layouts }, log);

      const linked = await linkToRecords(
        db,
        orgId,
        read,
        `${importId}/${sheet.sheet}`
      );
      const rows = linked.filter(row => row.number === (onlyRow ?? row.number));
      await placePins(context, orgId, rows, {
        signal,
        onProgress: share =>
          report(
            'Finding addresses',
            READING_SHARE + share * (1 - READING_SHARE)
          ),
      });
      const facts = { timezone, defaultDate, usualType, headingOf };
      return { rows: rows.map(row => showRow(row, facts)), ...sheet };
    }
  );
