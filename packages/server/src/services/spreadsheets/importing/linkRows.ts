// Joins a sheet's rows to their drivers and their stored tasks.
import { groupBy } from '@vanward/region';
import {
  formatDate,
  idSchema,
  inLocale,
  t,
  type GeocodeResult,
  type ImportChoices,
  type ImportPreview,
  type TaskFields,
} from '@vanward/shared';
import { v5 as uuidFor } from 'uuid';
import type { Queryable } from '../../../db/database';
import type { RowDigests } from '../../../db/schema';
import type { Actor } from '../../actor';
import type { ClientRow } from '../../rows/clientRows';
import {
  complain,
  hasUnreadDay,
  readCell,
  setField,
  type SheetRow,
} from '../rows/sheetRow';
import { clientFinder } from './clientFinder';
import {
  canMakeTask,
  digestsOfRow,
  keysOf,
  partOf,
  type Part,
} from './digests';
import { driverReader, type Driver } from './drivers';
import type { KnownTask } from './importedRows';
import { likeliestTasks, matchTasks, referenceTaken } from './matching';
import { clientsNamedBy, clientTextsOf, readClient } from './rowClients';

export interface LinkedRow extends SheetRow, Partial<KnownTask> {
  /** For its task, if that is new. */
  id: string;
  digests: RowDigests;
  /** What the dispatcher decided in this import, which applies whatever the last one said. */
  decided: Set<Part>;
  /** Fields that the sheet gives just as it did last time, and that the task therefore keeps. */
  kept: (keyof TaskFields)[];
  /** The places that a doubtful address may mean. */
  matches: GeocodeResult[];
  /** The clients in the list that it may mean. */
  clients: ClientRow[];
  hasClientsPin?: boolean;
  otherHalf?: LinkedRow;
}

export const taskIdOf = ({ stored, id }: LinkedRow) => stored?.id ?? id;

const isPickup = ({ fields }: SheetRow) => fields.type === 'pickup';

/** It is whatever its drop is: new work, a repeat, or moved from another day. */
export const followsDrop = (row: LinkedRow) => !!row.otherHalf && isPickup(row);

/** Pairs the two stops of a row, and a pickup and a drop that have the same cell under Pair. */
function pairRows(rows: LinkedRow[]) {
  const groups = groupBy(
    rows.filter(row => row.half ?? row.cells.pair),
    row => (row.half ? row.number : row.cells.pair)
  );
  for (const group of groups.values()) {
    const [pickup, drop] = [
      group.find(isPickup),
      group.find(row => !isPickup(row)),
    ];
    if (!pickup || !drop) continue;
    [pickup.otherHalf, drop.otherHalf] = [drop, pickup];
    // Like drops from different pickups are different jobs.
    drop.digests.pickupId = pickup.digests.place;
  }
}

const fixedParts = ({ fix }: SheetRow) =>
  new Set(
    [...keysOf(fix?.cells ?? {}), ...keysOf(fix?.place ?? {})].flatMap(
      name => partOf(name) ?? []
    )
  );

/** Settles the rows whose reference is known only from another day. Gives the question that this raises. */
async function linkAcrossDays(
  db: Queryable,
  { orgId, locale }: Actor,
  rows: LinkedRow[],
  holders: Map<LinkedRow, KnownTask | undefined>,
  answer: ImportChoices['knownReferences']
) {
  const unmatched = [...holders.keys()].filter(
    row =>
      !row.stored &&
      row.fields.reference &&
      !hasUnreadDay(row) &&
      !followsDrop(row)
  );
  const elsewhere = await likeliestTasks(
    db,
    orgId,
    unmatched.map(row => row.fields.reference!)
  );
  const taken = new Set(rows.map(row => row.stored?.id));
  let question: ImportPreview['referenceQuestion'] = null;
  for (const row of unmatched) {
    const reference = row.fields.reference!;
    const known = holders.get(row) ?? elsewhere.get(reference);
    if (!known || taken.has(known.stored.id)) continue;
    if (row.otherHalf && known.stored.type === 'pickup') continue;
    const { id, date } = known.stored;
    taken.add(id);
    if (!canMakeTask(row)) {
      Object.assign(row, known);
      continue;
    }
    question ??= { count: 0, reference, date };
    question.count++;
    if (answer === 'moved') {
      Object.assign(row, known);
      row.fields.date = row.day;
      row.decided.add('date');
    } else if (!answer)
      complain(
        row,
        'reference',
        inLocale(locale, () =>
          t(
            'A task on {date} has this reference. Say whether this is new work, or that task moved.',
            { date: formatDate(date) }
          )
        ),
        'knownReferences'
      );
  }
  return question;
}

export async function linkRows(
  db: Queryable,
  actor: Actor,
  read: SheetRow[],
  sheet: Pick<ImportChoices, 'knownReferences'> & {
    idSeed: string;
    drivers: Driver[];
  }
) {
  const { orgId, timezone, locale } = actor;
  const readDriver = driverReader(sheet.drivers);
  const findClient = await clientFinder(
    db,
    orgId,
    read.flatMap(row => [row, row.unfixed ?? []].flat().flatMap(clientTextsOf))
  );
  const rows = read.map((row): LinkedRow => {
    for (const each of [row, row.unfixed ?? []].flat()) {
      inLocale(locale, () =>
        setField(
          each,
          'driverId',
          readCell(each, 'driver', readDriver),
          'driver'
        )
      );
      readClient(each, findClient);
    }
    return {
      ...row,
      id:
        (row.cells.id && idSchema.safeParse(row.cells.id).data) ||
        uuidFor(
          `${sheet.idSeed}/${row.number}/${row.half === 'pickup'}`,
          uuidFor.URL
        ),
      digests: digestsOfRow(row, timezone),
      decided: fixedParts(row),
      kept: [],
      matches: [],
      clients: clientsNamedBy(row, findClient),
    };
  });
  pairRows(rows);
  const matches = await matchTasks(
    db,
    orgId,
    rows.map(row => ({
      id: row.id,
      reference: row.fields.reference,
      day: hasUnreadDay(row) ? undefined : row.day,
      digests: row.digests,
      isPickup: isPickup(row),
      isPaired: !!row.otherHalf,
    }))
  );

  const holders = new Map<LinkedRow, KnownTask | undefined>();
  rows.forEach((row, index) => {
    const { known, repeats, holder } = matches[index]!;
    const first = rows[repeats ?? -1];
    if (first)
      complain(
        row,
        first.id === row.id ? 'id' : 'reference',
        inLocale(locale, () =>
          t(
            'Row {row} has the same one. Change or clear it to add another task.',
            { row: first.number }
          )
        )
      );
    else holders.set(Object.assign(row, known), holder);
  });
  const referenceQuestion = await linkAcrossDays(
    db,
    actor,
    rows,
    holders,
    sheet.knownReferences
  );
  for (const [row, holder] of holders)
    if (
      holder &&
      holder.stored !== row.stored &&
      (row.stored ?? sheet.knownReferences)
    )
      complain(row, 'reference', inLocale(locale, referenceTaken));
  return { rows, referenceQuestion };
}
