// One task with its history, files, figures and the path driven.
import {
  distanceDrivenM,
  spellsIn,
  sumOfKnown,
  type TaskDetail,
  type TaskEvent,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { isAnyOfFew } from '../../db/bulk';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import { members } from '../../db/schema';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { notFound } from '../errors';
import { listDocuments, listProofs } from '../rows/fileRows';
import { encodePaths, loadFixes } from '../rows/trailRows';
import { loadHistories, type EventRow } from '../rows/eventRows';
import { loadTask, mayRead, showTasks } from '../rows/taskRows';

const memberNames = prepared(db =>
  db
    .select({ id: members.id, name: members.name })
    .from(members)
    .where(isAnyOfFew(members.id, 'ids'))
    .prepare('member_names')
);

async function showEvents(
  db: Queryable,
  history: EventRow[],
  mayLocate: (memberId: string) => boolean
): Promise<TaskEvent[]> {
  const named = await memberNames(db).execute({
    ids: history.map(event => event.memberId),
  });
  const names = new Map(named.map(({ id, name }) => [id, name]));
  return history.map(event => ({
    id: event.id,
    taskId: event.taskId,
    memberId: event.memberId,
    memberName: names.get(event.memberId) ?? '',
    fromState: event.fromState,
    toState: event.toState,
    at: event.at.toISOString(),
    receivedAt: event.receivedAt.toISOString(),
    recorded: event.recorded,
    reason: event.reason,
    signerName: event.signerName,
    lat: mayLocate(event.memberId) ? event.lat : null,
    lng: mayLocate(event.memberId) ? event.lng : null,
  }));
}

async function loadDrives(db: Queryable, history: EventRow[], now: Date) {
  const drives = [];
  for (const { start, fromMs, untilMs } of spellsIn('en_route', history)) {
    const fixes = await loadFixes(
      db,
      start.memberId,
      fromMs,
      untilMs ?? now.getTime()
    );
    drives.push({
      driverId: start.memberId,
      finished: untilMs !== null,
      fixes,
    });
  }
  return drives;
}

export const readTaskDetail = (
  context: ServerContext,
  actor: Actor,
  id: string
) =>
  inSnapshot(context.db, async (db): Promise<TaskDetail> => {
    const now = context.clock.now();
    const row = await loadTask(db, actor.orgId, id);
    if (!mayRead(actor, row, now)) throw notFound('task');
    // A driver does not see where the task's earlier drivers were.
    const mayLocate = (memberId: string) =>
      actor.role !== 'driver' || memberId === actor.memberId;
    const history = (await loadHistories(db, actor.orgId, [id])).get(id) ?? [];
    const drives = await loadDrives(db, history, now);
    const drivenSoFar = drives
      .filter(drive => !drive.finished)
      .map(drive => distanceDrivenM(drive.fixes));
    return {
      ...onlyRow(await showTasks(db, [row])),
      events: await showEvents(db, history, mayLocate),
      documents: await listDocuments(db, actor.orgId, [id]),
      proofs: await listProofs(db, actor.orgId, [id]),
      metrics: {
        taskId: id,
        driveSeconds: row.driveSeconds,
        loadSeconds: row.loadSeconds,
        distanceM: sumOfKnown([row.distanceM, ...drivenSoFar]),
      },
      paths: encodePaths(
        drives
          .filter(drive => mayLocate(drive.driverId))
          .map(drive => drive.fixes)
      ),
    };
  });
