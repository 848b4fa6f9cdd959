// Starting and ending shifts, in whatever order the changes arrive.
import { desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { rowWriter } from '../../db/bulk';
import { onlyRow } from '../../db/database';
import { shiftChanges } from '../../db/schema';
import type { Actor } from '../actor';
import { believableLoneTime, believableTime } from '../deviceTime';
import { changeOrg, type OrgChange } from '../live/changeOrg';
import { readMember, saveMember } from '../team/memberRows';
import { reviseTrail } from './revise';
import { settleTrail } from './trailRows';

const writeShiftChanges = rowWriter(shiftChanges, [
  shiftChanges.memberId,
  shiftChanges.at,
]);

export async function recordShiftChange(
  change: OrgChange,
  memberId: string,
  onShift: boolean,
  at: Date
) {
  const { tx, now } = change;
  await settleTrail(tx, memberId, onShift ? at : now);
  await writeShiftChanges(tx, [{ memberId, at, onShift }]);
  const latest = onlyRow(
    await tx
      .select()
      .from(shiftChanges)
      .where(eq(shiftChanges.memberId, memberId))
      .orderBy(desc(shiftChanges.at))
      .limit(1)
  );
  await saveMember(change, memberId, { onShift: latest.onShift });
  if (!onShift) await reviseTrail(change, memberId, at, now);
}

export const setShift = (
  context: ServerContext,
  { orgId, memberId }: Actor,
  { onShift, at }: { onShift: boolean; at: string }
) =>
  changeOrg(context, orgId, async change => {
    // An end by an unset clock must not be filed before its start.
    const believe = onShift ? believableTime : believableLoneTime;
    await recordShiftChange(change, memberId, onShift, believe(at, change.now));
    return readMember(change.tx, memberId);
  });
