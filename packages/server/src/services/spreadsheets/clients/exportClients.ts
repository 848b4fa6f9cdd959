// The client list as CSV, under the headings that its import knows.
import {
  CLIENT_COLUMN_LABELS as LABELS,
  formatOpenSpans,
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

const HOURS_COLUMNS: CsvColumns<ClientRow> = Object.fromEntries(
  WEEKDAYS.map(day => [
    LABELS[`hours${day}`],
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
      [LABELS.clientNumber]: client => client.number,
      [LABELS.clientName]: client => client.name,
      [LABELS.address]: client => client.address,
      [LABELS.lat]: client => client.lat,
      [LABELS.lng]: client => client.lng,
      ...(role === 'admin' && { [LABELS.clientPhone]: client => client.phone }),
      [LABELS.clientEmail]: client => client.email,
      [LABELS.notes]: client => client.notes,
      [LABELS.durationMin]: client => client.durationMin,
      [LABELS.driver]: client => driverNames.get(client.usualDriverId),
      ...HOURS_COLUMNS,
    },
    inPages(
      listed.map(client => client.id),
      async ids => [...(await loadClients(db, orgId, ids)).values()]
    )
  );
}
