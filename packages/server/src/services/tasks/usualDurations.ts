// Gives a duration to each task that is left without a typed one.
import { isOpen } from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import { loadUsualDurations } from '../learning/durations';
import type { TaskEdit } from '../rows/taskRows';

const needsDuration = ({ before, after }: TaskEdit) =>
  !after.durationTyped &&
  isOpen(after.state) &&
  (!before ||
    before.durationTyped ||
    before.type !== after.type ||
    before.clientId !== after.clientId);

export async function withUsualDurations(
  {
    tx,
    orgId,
    uses,
  }: Pick<OrgChange, 'tx' | 'orgId'> & { uses: { learnTimes: boolean } },
  edits: TaskEdit[]
) {
  const stops = edits.filter(needsDuration).map(edit => edit.after);
  if (stops.length === 0) return edits;
  const firm = { orgId, learnTimes: uses.learnTimes };
  const usualFor = await loadUsualDurations(tx, firm, stops);
  return edits.map(edit => {
    if (!needsDuration(edit)) return edit;
    const { durationMin, source } = usualFor(edit.after);
    const durationTyped = source === 'typed';
    if (!durationTyped && durationMin === edit.after.durationMin) return edit;
    return { ...edit, after: { ...edit.after, durationMin, durationTyped } };
  });
}
