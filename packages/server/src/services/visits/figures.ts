// Works out the figures that are stored with each task.
import {
  arrivalOf,
  distanceDrivenM,
  secondsIn,
  spellsIn,
  sumOfKnown,
} from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import { rowWriter } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { drives } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';
import { loadFixes, settleTrail } from '../rows/trailRows';
import { loadHistories, type EventRow } from '../rows/eventRows';
import type { TaskRow } from '../rows/taskRows';

const writeDrives = rowWriter(drives, [
  drives.orgId,
  drives.taskId,
  drives.driverId,
  drives.id,
]);

async function measureDrive(tx: Queryable, start: EventRow, endedAt: Date) {
  const { orgId, taskId, id, memberId: driverId, at: startedAt } = start;
  const { erasedUntil } = await settleTrail(tx, driverId, endedAt);
  const drive = { orgId, taskId, id, driverId, startedAt, endedAt };
  if (erasedUntil && startedAt < erasedUntil) {
    const [kept] = await tx
      .select()
      .from(drives)
      .where(
        and(
          eq(drives.orgId, orgId),
          eq(drives.taskId, taskId),
          eq(drives.id, id)
        )
      );
    if (kept && kept.distanceM !== null)
      return { ...drive, distanceM: kept.distanceM };
  }
  const fixes = await loadFixes(
    tx,
    driverId,
    startedAt.getTime(),
    endedAt.getTime()
  );
  return { ...drive, distanceM: distanceDrivenM(fixes) };
}

async function measureDistance(tx: Queryable, history: EventRow[]) {
  const finished = [];
  for (const { start, untilMs } of spellsIn('en_route', history)) {
    if (untilMs !== null)
      finished.push(await measureDrive(tx, start, new Date(untilMs)));
  }
  await writeDrives(tx, finished);
  return sumOfKnown(finished.map(drive => drive.distanceM));
}

/** The same tasks with figures from their stored history and points, for the caller to write. */
export async function withFreshFigures(
  { tx, orgId }: OrgChange,
  rows: TaskRow[]
) {
  const figured: TaskRow[] = [];
  if (rows.length === 0) return figured;
  const histories = await loadHistories(
    tx,
    orgId,
    rows.map(row => row.id)
  );
  for (const row of rows) {
    const history = histories.get(row.id) ?? [];
    figured.push({
      ...row,
      driveSeconds: secondsIn('en_route', history),
      loadSeconds: secondsIn('loading', history),
      distanceM: await measureDistance(tx, history),
      arrivedAt: arrivalOf(history, row.driverId)?.at ?? null,
    });
  }
  return figured;
}
