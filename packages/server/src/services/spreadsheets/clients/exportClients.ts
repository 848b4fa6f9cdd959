// The client list as CSV, under the headings that its import knows.
/* eslint-disable words/untranslated -- CSV is one format, whoever asks. */
import {
  clientColumnLabels,
  DEFAULT_LOCALE,
  formatOpenSpans,
  inLocale,
  WEEKDAYS,
} from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { clients } from '../../../db/schema';
import type { Actor } from '../../actor';
import { loadClients, type ClientRow } from '../../rows/clientRows';
import { loadDrivers } from '../importing/drivers';
import { writeCsv, type CsvColumns } from '../writing/csv';
import { inPages } from '../writing/inPages';

const HEADINGS = inLocale(DEFAULT_LOCALE, clientColumnLabels);

const HOURS_COLUMNS: CsvColumns<ClientRow> = Object.fromEntries(
  WEEKDAYS.map(day => [
    HEADINGS[`hours${day}`],
    ({ openingHours }: ClientRow) =>
      openingHours && (formatOpenSpans(openingHours[day]) || 'Closed'),
  ])
);

/** Only an admin's copy has phone numbers. */
export async function exportClients(db: Queryable, { orgId, role }: Actor) {
  const drivers = await loadDrivers(db, orgId);
  const driverNames = new Map<unknown, string>(
    drivers.map(({ id, name, email }) => [
      id,
      drivers.some(other => other.id !== id && other.name === name)
        ? email
        : name,
    ])
  );
  const listed = await db
    .select({ id: clients.id })
    .from(clients)
    .where(eq(clients.orgId, orgId))
    .orderBy(clients.nameKey, clients.id);
  return writeCsv<ClientRow>(
    {
      [HEADINGS.clientNumber]: client => client.number,
      [HEADINGS.clientName]: client => client.name,
      [HEADINGS.address]: client => client.address,
      [HEADINGS.lat]: client => client.lat,
      [HEADINGS.lng]: client => client.lng,
      ...(role === 'admin' && {
        [HEADINGS.clientPhone]: client => client.phone,
      }),
      [HEADINGS.clientEmail]: client => client.email,
      [HEADINGS.notes]: client => client.notes,
      [HEADINGS.durationMin]: client => client.durationMin,
      [HEADINGS.driver]: client => driverNames.get(client.usualDriverId),
      ...HOURS_COLUMNS,
    },
    inPages(
      listed.map(client => client.id),
      async ids => [...(await loadClients(db, orgId, ids)).values()]
    )
  );
}
