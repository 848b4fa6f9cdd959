// Importing a sheet of clients: first what it would do, then the saving.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { addressKey, fold } from '@vanward/region';
import {
  dateIn,
  inLocale,
  t,
  type ClientDraft,
  type ClientSheetChoices,
  type ClientSheetPreview,
  type ImportedClient,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { changeOrg } from '../../../db/changeOrg';
import { inSlices } from '../../../slices';
import type { Actor } from '../../actor';
import { createClients, updateClients } from '../../clients/saveClients';
import { invalidField } from '../../errors';
import { withProgress } from '../../progress';
import { loadClients } from '../../rows/clientRows';
import { quote } from '../cells/text';
import {
  clientFinder,
  isAt,
  isCalled,
  type ClientFinder,
} from '../importing/clientFinder';
import { driverReader, loadDrivers } from '../importing/drivers';
import { placePins } from '../importing/pins';
import { readClientsOnThread } from '../reading/readOnThread';
import { complain, readCell, setField } from '../rows/sheetRow';
import type { ReadClient } from './readClientSheet';
import { nameOf, showClientRow, type MatchedClient } from './showClientRow';

/** So few that neither the event loop nor the firm's lock is held for long. */
const CLIENTS_AT_ONCE = 200;

/** By number, or else by name and address. A number whose client has another name and address is someone else's. */
function matchClient(read: ReadClient, find: ClientFinder): MatchedClient {
  const row = { ...read, matches: [] };
  const [name, { address }] = [nameOf(row), row.fields];
  const numbered = find.numbered(row.cells.clientNumber);
  if (
    numbered &&
    (!name || isCalled(numbered, name) || isAt(numbered, address))
  )
    return { ...row, stored: numbered, isByNumber: true };
  if (numbered)
    complain(
      row,
      'clientNumber',
      t('The number {number} belongs to {client}.', {
        number: quote(numbered.number),
        client: quote(numbered.name),
      })
    );
  const [stored, namesake] = find
    .named(name)
    .filter(client => !address || isAt(client, address));
  if (!name) complain(row, 'clientName', t('This row has no name.'));
  return { ...row, stored: address || !namesake ? stored : undefined };
}

function holdRepeats(rows: MatchedClient[]) {
  const firstRows = new Map<string, number>();
  for (const row of rows) {
    const { stored, cells, fields } = row;
    const key =
      stored?.id ??
      (cells.clientNumber?.toLowerCase() ||
        `${fold(nameOf(row) ?? '')} ${addressKey(fields.address ?? '')} ${fields.lat}`);
    const first = firstRows.get(key);
    if (first)
      complain(
        row,
        'clientName',
        t('Row {row} is for the same client.', { row: first })
      );
    else firstRows.set(key, row.number);
  }
}

export const previewClients = (
  context: ServerContext,
  { orgId, timezone, locale }: Actor,
  source: Uint8Array,
  choices: ClientSheetChoices,
  signal: AbortSignal
) =>
  withProgress(
    context,
    { orgId, id: choices.progressId },
    async (report): Promise<ClientSheetPreview> => {
      const { db, clock, log, turns } = context;
      const today = dateIn(clock.now(), timezone);
      const calendar = { timezone, today, defaultDate: today };
      const { rows: read, ...sheet } = await readClientsOnThread(
        { locale, source, choices, calendar },
        log,
        signal
      );
      const drivers = await loadDrivers(db, orgId);
      const readDriver = driverReader(drivers);
      const find = await clientFinder(
        db,
        orgId,
        read.flatMap(row => [row.cells.clientNumber, nameOf(row)])
      );

      const rows: MatchedClient[] = [];
      for (const slice of inSlices(read, CLIENTS_AT_ONCE)) {
        inLocale(locale, () => {
          for (const row of slice) {
            setField(
              row,
              'driverId',
              readCell(row, 'driver', readDriver),
              'driver'
            );
            rows.push(matchClient(row, find));
          }
        });
        await yieldToOthers();
      }
      inLocale(locale, () => holdRepeats(rows));
      await placePins(context, { orgId, locale }, rows, {
        signal,
        giveWay: () => turns.giveWay(orgId),
        onProgress: share =>
          report(
            inLocale(locale, () => t('Finding addresses')),
            share
          ),
      });
      return {
        ...sheet,
        rows: inLocale(locale, () =>
          rows.map(row => showClientRow(row, drivers))
        ),
      };
    }
  );

const isWhole = (client: ImportedClient): client is ClientDraft =>
  [client.name, client.address, client.lat, client.lng].every(
    value => value !== undefined
  );

export async function saveClientImport(
  context: ServerContext,
  actor: Actor,
  given: ImportedClient[]
) {
  const counts = { created: 0, updated: 0 };
  // Those with numbers go first, so that none of theirs is given to a client without one.
  const clients = [
    ...new Map(given.map(client => [client.id, client])).values(),
  ].sort((a, b) => Number(!a.number) - Number(!b.number));
  for (const slice of inSlices(clients, CLIENTS_AT_ONCE)) {
    await changeOrg(context, actor.orgId, async change => {
      const stored = await loadClients(
        change.tx,
        actor.orgId,
        slice.map(client => client.id)
      );
      const drafts = slice.filter(({ id }) => !stored.has(id));
      if (!drafts.every(isWhole))
        throw invalidField('clients', () =>
          t(
            'A new client needs a name, an address and a pin. Preview the sheet again.'
          )
        );
      const updates = slice.flatMap(({ id, ...fields }) =>
        stored.has(id) ? { before: stored.get(id)!, fields } : []
      );
      const updated = await updateClients(change, actor, updates);
      await createClients(change, drafts);
      counts.created += drafts.length;
      counts.updated += updated.filter(
        client => client !== stored.get(client.id)
      ).length;
    });
    await context.turns.giveWay(actor.orgId);
  }
  return counts;
}
