// A closed task keeps its client's details as they were. Its next try, or a copy, catches up with any edits since.
import { isDeepStrictEqual } from 'node:util';
import {
  isUnstarted,
  toIso,
  withClientDetails,
  type ClientEdits,
} from '@vanward/shared';
import type { Queryable } from '../../db/database';
import { loadClients, type ClientRow } from '../rows/clientRows';
import { showTask, type TaskRow } from '../rows/taskRows';
import { followedChanges, pickFields } from './followedChanges';

const EDITS_KEPT = 5;

const detailsOf = (client: ClientRow) =>
  pickFields(withClientDetails({}, client), [
    'address',
    'lat',
    'lng',
    'pinSource',
    'clientName',
    'clientPhone',
    'clientEmail',
  ]);

export function formerDetailsAfter(
  before: ClientRow,
  after: ClientRow,
  now: Date
) {
  const details = detailsOf(before);
  return isDeepStrictEqual(details, detailsOf(after))
    ? before.formerDetails
    : [...before.formerDetails, { until: toIso(now), details }].slice(
        -EDITS_KEPT
      );
}

/** The client's present details, wherever the task still has ones that it took from them. */
function missedEdits(row: TaskRow, client: ClientRow) {
  const fields: ClientEdits = {};
  const task = showTask(row);
  for (const { until, details } of client.formerDetails)
    if (until >= task.createdAt)
      Object.assign(fields, followedChanges(task, details, detailsOf(client)));
  return fields;
}

/** By task id, for those that missed any. An unstarted task follows its client already. */
export async function missedClientEdits(
  db: Queryable,
  orgId: string,
  rows: TaskRow[]
) {
  const begun = rows.filter(row => !isUnstarted(row));
  const clients = await loadClients(
    db,
    orgId,
    begun.map(row => row.clientId)
  );
  const missed: Record<string, ClientEdits> = {};
  for (const row of begun) {
    const client = clients.get(row.clientId);
    const fields = client ? missedEdits(row, client) : {};
    if (Object.keys(fields).length > 0) missed[row.id] = fields;
  }
  return missed;
}
