// Takes a client's details out of every table that holds them. Days, drivers, times and figures stay.
import { t } from '@vanward/shared';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isAmong } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import {
  documents,
  importedRows,
  imports,
  mails,
  optOuts,
  proofs,
  rememberedPins,
  taskEvents,
  tasks,
  visits,
} from '../../db/schema';
import { keyOf } from '../addresses/pins';
import { forgetMessages } from '../mail/forget';
import { ERASED_ADDRESS, rewriteTasks } from '../rows/taskRows';

/** Stored in place of what people wrote. */
export const erasedWords = () => ({
  title: t('Erased client'),
  reason: t('Reason erased'),
});
type Erased = ReturnType<typeof erasedWords>;

/** Whatever is not listed here may hold a name, so a new field is erased by default. */
const IMPERSONAL_CHANGES = [
  'type',
  'date',
  'windowStart',
  'windowEnd',
  'secondWindowStart',
  'secondWindowEnd',
  'readyAt',
  'durationMin',
  'load',
  'weight',
  'priority',
  'driverId',
  'locked',
  'amountDue',
  'reviewed',
  'retriedAsId',
];

const ofTasks = (
  table: { orgId: PgColumn; taskId: PgColumn },
  orgId: string,
  ids: string[]
) => and(eq(table.orgId, orgId), isAmong(table.taskId, ids));

const erasedReason = (reason: PgColumn | SQL, erased: Erased) =>
  sql`case when ${reason} is not null then ${erased.reason} end`;

/** What a task and a visit both have. The pin is rounded to about a kilometre. */
const withoutDetails = (
  table: typeof tasks | typeof visits,
  erased: Erased
) => ({
  title: erased.title,
  address: ERASED_ADDRESS,
  lat: sql`round(${table.lat}::numeric, 2)`,
  lng: sql`round(${table.lng}::numeric, 2)`,
  clientId: null,
  clientName: null,
  signerName: null,
  failReason: erasedReason(table.failReason, erased),
  outcome: sql`${table.outcome} || '{"note": "", "answers": [], "skipped": {}}'::jsonb || jsonb_build_object('officeReason', ${erasedReason(sql`${table.outcome} ->> 'officeReason'`, erased)})`,
});

const erasedVisit = (erased: Erased) => ({
  ...withoutDetails(visits, erased),
  mistakeReason: erasedReason(visits.mistakeReason, erased),
});

export async function scrubHistory(
  { tx, orgId }: OrgChange,
  taskIds: string[]
) {
  await tx
    .update(taskEvents)
    .set({
      changes: sql`coalesce((select jsonb_object_agg(key, value) from jsonb_each(${taskEvents.changes}) where ${isAmong(sql`key`, IMPERSONAL_CHANGES)}), '{}')`,
    })
    .where(ofTasks(taskEvents, orgId, taskIds));
  await tx.delete(importedRows).where(ofTasks(importedRows, orgId, taskIds));
  await tx
    .delete(imports)
    .where(
      and(
        eq(imports.orgId, orgId),
        sql`exists (select from jsonb_array_elements(${imports.tasks}) task where ${isAmong(sql`task ->> 'id'`, taskIds)})`
      )
    );
}

/** The halves of a pair often share a title, which may name the client. */
export async function scrubTitles(
  change: OrgChange,
  taskIds: string[],
  titles: string[],
  { title }: Erased
) {
  await rewriteTasks(
    change,
    and(isAmong(tasks.id, taskIds), isAmong(tasks.title, titles))!,
    { title }
  );
  await change.tx
    .update(visits)
    .set({ title })
    .where(
      and(ofTasks(visits, change.orgId, taskIds), isAmong(visits.title, titles))
    );
}

export const scrubVisitsTo = (
  { tx, orgId }: OrgChange,
  clientId: string,
  erased: Erased
) =>
  tx
    .update(visits)
    .set(erasedVisit(erased))
    .where(and(eq(visits.orgId, orgId), eq(visits.clientId, clientId)));

export async function forgetContact(
  { tx, orgId }: OrgChange,
  addresses: string[],
  emails: string[]
) {
  await tx
    .delete(rememberedPins)
    .where(
      and(
        eq(rememberedPins.orgId, orgId),
        isAmong(rememberedPins.key, addresses.map(keyOf))
      )
    );
  await tx
    .delete(mails)
    .where(
      and(
        eq(mails.orgId, orgId),
        isNotNull(mails.taskId),
        isAmong(mails.recipient, emails)
      )
    );
  await tx
    .delete(optOuts)
    .where(and(eq(optOuts.orgId, orgId), isAmong(optOuts.recipient, emails)));
}

/** Gives the keys of the files that the tasks had. */
export async function scrubTasks(
  change: OrgChange,
  ids: string[],
  erased: Erased
) {
  const { tx, orgId } = change;
  await rewriteTasks(change, isAmong(tasks.id, ids), {
    ...withoutDetails(tasks, erased),
    notes: '',
    clientNote: null,
    metadata: {},
    dispatchObstacle: null,
    clientPhone: null,
    clientEmail: null,
    openingHours: null,
    standingOrderId: null,
    signatureKey: null,
    blockedStart: null,
    draftDigest: null,
    version: sql`${tasks.version} + 1`,
  });

  await tx
    .update(visits)
    .set(erasedVisit(erased))
    .where(ofTasks(visits, orgId, ids));
  await tx
    .update(taskEvents)
    .set({ signerName: null, reason: null, lat: null, lng: null })
    .where(ofTasks(taskEvents, orgId, ids));
  await forgetMessages(change, ids);

  const fileKeys: string[] = [];
  for (const table of [documents, proofs]) {
    const files = await tx
      .delete(table)
      .where(ofTasks(table, orgId, ids))
      .returning({ key: table.storageKey });
    for (const { key } of files) fileKeys.push(key);
  }
  return fileKeys;
}
