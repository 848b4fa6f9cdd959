// Notes on each task what its driver found of it when loading the van.
import { isDeepStrictEqual } from 'node:util';
import {
  believableLoneTime,
  loadedCounts,
  missingFromVan,
  type VanLoad,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { loadTasks } from '../rows/taskRows';
import { saveTasks } from '../tasks/saveTasks';

/** Versions stay as they are, so that loading makes no open editor, plan or Undo stale. */
export const receiveVanLoad = (
  context: ServerContext,
  { orgId, memberId }: Actor,
  report: VanLoad
) =>
  changeOrg(context, orgId, async change => {
    const { tx, now } = change;
    const at = believableLoneTime(report.at, now).toISOString();
    const counts = new Map(
      report.tasks.map(({ taskId, items }) => [taskId, items])
    );
    const stored = await loadTasks(tx, orgId, [...counts.keys()]);
    const edits = [...counts].flatMap(([taskId, items]) => {
      const before = stored.get(taskId);
      if (before?.driverId !== memberId || before.date !== report.date)
        return [];
      const isOutdated =
        before.loaded?.driverId === memberId && before.loaded.at > at;
      if (isOutdated || isDeepStrictEqual(loadedCounts(before), items))
        return [];
      const loaded = { driverId: memberId, date: report.date, at, items };
      const after = { ...before, loaded, updatedAt: now };
      if (missingFromVan(after).length > 0) after.reviewed = false;
      return { before, after };
    });
    await saveTasks(change, memberId, edits);
  });
