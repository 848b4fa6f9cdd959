// The client list as CSV, under the headings that its import knows.
/* eslint-disable words/untranslated -- CSV is one format, whoever asks. */
import { clientColumnLabels, formatOpenSpans, WEEKDAYS } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { clients } from '../../../db/schema';
import type { Actor } from '../../actor';
import { loadClients, type ClientRow } from '../../rows/clientRows';
import { loadDrivers } from '../importing/drivers';
import { writeCsv, type CsvColumns } from '../writing/csv';
import { inPages } from '../writing/inPages';

const HOURS_COLUMNS: CsvColumns<ClientRow> = Object.fromEntries(
  WEEKDAYS.map(day => [
    clientColumnLabels()[`hours${day}`],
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
      [clientColumnLabels().clientNumber]: client => client.number,
      [clientColumnLabels().clientName]: client => client.name,
      [clientColumnLabels().address]: client => client.address,
      [clientColumnLabels().lat]: client => client.lat,
      [clientColumnLabels().lng]: client => client.lng,
      ...(role === 'admin' && {
        [clientColumnLabels().clientPhone]: client => client.phone,
      }),
      [clientColumnLabels().clientEmail]: client => client.email,
      [clientColumnLabels().notes]: client => client.notes,
      [clientColumnLabels().durationMin]: client => client.durationMin,
      [clientColumnLabels().driver]: client =>
        driverNames.get(client.usualDriverId),
      ...HOURS_COLUMNS,
    },
    inPages(
      listed.map(client => client.id),
      async ids => [...(await loadClients(db, orgId, ids)).values()]
    )
  );
}
