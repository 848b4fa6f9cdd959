// A closed task keeps its client's details as they were. Its next try catches up with any edits since.
import { isDeepStrictEqual } from 'node:util';
import { toIso, withClientDetails, type TaskFields } from '@vanward/shared';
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
export async function missedClientEdits(db: Queryable, row: TaskRow) {
  const { orgId, clientId } = row;
  const client = (await loadClients(db, orgId, [clientId])).get(clientId);
  const fields: Partial<TaskFields> = {};
  if (!client) return fields;
  const task = showTask(row);
  for (const { until, details } of client.formerDetails)
    if (until >= task.createdAt)
      Object.assign(fields, followedChanges(task, details, detailsOf(client)));
  return fields;
}
