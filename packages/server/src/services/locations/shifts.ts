// Starting and ending shifts, in whatever order the changes arrive.
import { believableTime, isUnset } from '@vanward/shared';
import { desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { rowWriter } from '../../db/bulk';
import { onlyRow, type Queryable } from '../../db/database';
import { shiftChanges } from '../../db/schema';
import type { Actor } from '../actor';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { readMember, saveMember } from '../rows/memberRows';
import { reviseTrail } from './revise';
import { settleTrail } from '../rows/trailRows';
import { queueUnplaced } from '../tasks/queueDispatch';

const writeShiftChanges = rowWriter(shiftChanges, [
  shiftChanges.memberId,
  shiftChanges.at,
]);

const latestChange = (db: Queryable, memberId: string) =>
  db
    .select()
    .from(shiftChanges)
    .where(eq(shiftChanges.memberId, memberId))
    .orderBy(desc(shiftChanges.at))
    .limit(1);

/** Whoever stops being a driver has their shift ended, so each has a change on record. */
export const hasBeenDriver = async (db: Queryable, memberId: string) =>
  (await latestChange(db, memberId)).length > 0;

export async function recordShiftChange(
  change: OrgChange,
  memberId: string,
  onShift: boolean,
  at: Date
) {
  const { tx, now } = change;
  await settleTrail(tx, memberId, onShift ? at : now);
  await writeShiftChanges(tx, [{ memberId, at, onShift }]);
  const latest = onlyRow(await latestChange(tx, memberId));
  await saveMember(change, memberId, { onShift: latest.onShift });
  if (!onShift) await reviseTrail(change, memberId, at, now);
  else if (latest.onShift) await queueUnplaced(change, memberId);
}

interface ShiftChange {
  onShift: boolean;
  at: string;
}

/** By a clock that has lost the time, a shift starts just after the change before it, and ends on receipt. */
async function timeOf(
  { tx, now }: OrgChange,
  memberId: string,
  { onShift, at }: ShiftChange
) {
  if (!isUnset(at)) return believableTime(at, now);
  if (!onShift) return now;
  const [latest] = await latestChange(tx, memberId);
  return believableTime(at, now, latest && latest.at.getTime() + 1);
}

export const setShift = (
  context: ServerContext,
  { orgId, memberId, role }: Actor,
  sent: ShiftChange
) =>
  changeOrg(context, orgId, async change => {
    const at = await timeOf(change, memberId, sent);
    // A former driver's changes count only up to the one that ended their last shift.
    const [last] =
      role === 'driver' ? [] : await latestChange(change.tx, memberId);
    if (!last || at < last.at)
      await recordShiftChange(change, memberId, sent.onShift, at);
    return readMember(change.tx, memberId);
  });
