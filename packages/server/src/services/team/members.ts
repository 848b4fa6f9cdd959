// The team as its dispatchers see it and its admins change it.
import {
  ACTIVE_STATES,
  driverProfileSchema,
  hasJoined,
  inLocale,
  MAX_APP_ERRORS,
  OPEN_STATES,
  type DiagnosticsReport,
  type Locale,
  type ParsedInput,
  type teamApi,
  type TeamMember,
} from '@vanward/shared';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  apiKeys,
  diagnostics,
  members,
  sessions,
  tasks,
} from '../../db/schema';
import type { Actor } from '../actor';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { invalidField, notFound } from '../errors';
import { listInvites } from './invites';
import {
  readMember,
  saveMember,
  selectMembers,
  type MemberChanges,
} from '../rows/memberRows';
import { changeMembership } from './membership';

export async function listTeam(
  context: ServerContext,
  actor: Actor
): Promise<TeamMember[]> {
  const { db } = context;
  const { orgId } = actor;
  const [team, pending, keys, reports, workloads] = await Promise.all([
    selectMembers(db, eq(members.orgId, orgId)),
    listInvites(context, actor),
    db
      .select({ memberId: apiKeys.memberId })
      .from(apiKeys)
      .where(eq(apiKeys.orgId, orgId)),
    db
      .select()
      .from(diagnostics)
      .where(
        inArray(
          diagnostics.memberId,
          db
            .select({ id: members.id })
            .from(members)
            .where(eq(members.orgId, orgId))
        )
      ),
    db
      .select({
        driverId: tasks.driverId,
        open: count(),
        underWay: sql<boolean>`bool_or(${inArray(tasks.state, [...ACTIVE_STATES])})`,
      })
      .from(tasks)
      .where(
        and(eq(tasks.orgId, orgId), inArray(tasks.state, [...OPEN_STATES]))
      )
      .groupBy(tasks.driverId),
  ]);
  const reportOf = new Map(
    reports.map(row => [
      row.memberId,
      { ...row.report, reportedAt: row.reportedAt.toISOString() },
    ])
  );
  const workloadOf = new Map(workloads.map(row => [row.driverId, row]));
  const inviteOf = new Map(pending.map(invite => [invite.email, invite]));

  const listed = team.filter(member => member.active || hasJoined(member));
  return listed.map(member => {
    const report = reportOf.get(member.id) ?? null;
    const invite = inviteOf.get(member.email);
    const workload = workloadOf.get(member.id);
    return {
      ...member,
      inviteExpiresAt: invite?.expiresAt ?? null,
      inviteMailStatus: invite?.mailStatus ?? null,
      apiKeyCount: keys.filter(key => key.memberId === member.id).length,
      diagnostics: report,
      openTaskCount: workload?.open ?? 0,
      mayHoldUnsentWork: Boolean(
        report?.unsentCount || member.onShift || workload?.underWay
      ),
    };
  });
}

type MemberUpdate = ParsedInput<typeof teamApi.update>['body'] &
  Pick<MemberChanges, 'welcomeFrom'>;

const hoursSchema = driverProfileSchema
  .pick({ workHours: true, workBreak: true })
  .partial();

/** Hours or a break that are given in part keep their other parts. */
async function withWholeHours(
  { tx, orgId }: OrgChange,
  memberId: string,
  { workHours, workBreak, ...rest }: MemberUpdate,
  locale: Locale
): Promise<MemberChanges> {
  const [stored] = await selectMembers(
    tx,
    and(eq(members.orgId, orgId), eq(members.id, memberId))
  );
  if (!stored) throw notFound('member');
  const hours = {
    ...(workHours !== undefined && {
      workHours: workHours && { ...stored.workHours, ...workHours },
    }),
    ...(workBreak !== undefined && {
      workBreak: workBreak && { ...stored.workBreak, ...workBreak },
    }),
  };
  const { data, fault } = inLocale(locale, () => {
    const { data, error } = hoursSchema.safeParse(hours);
    return { data, fault: error?.issues[0] };
  });
  if (fault) throw invalidField(fault.path.join('.'), () => fault.message);
  return { ...rest, ...data };
}

export const updateMember = (
  context: ServerContext,
  actor: Actor,
  memberId: string,
  changes: MemberUpdate
) =>
  changeOrg(context, actor.orgId, async change => {
    const before = await changeMembership(
      change,
      actor.memberId,
      memberId,
      await withWholeHours(change, memberId, changes, actor.locale)
    );
    if (before.active && changes.active === false && before.authUserId) {
      await change.tx
        .delete(sessions)
        .where(eq(sessions.userId, before.authUserId));
    }
    return readMember(change.tx, memberId);
  });

const isPaused = (report?: DiagnosticsReport) =>
  report?.locationState === 'paused';

export async function saveDiagnostics(
  context: ServerContext,
  { orgId, memberId }: Actor,
  report: DiagnosticsReport
) {
  const { db, clock } = context;
  const [last] = await db
    .select()
    .from(diagnostics)
    .where(eq(diagnostics.memberId, memberId));
  // A report whose answer was lost comes again with the same errors.
  const distinct = new Map(
    [...(last?.report.errors ?? []), ...report.errors].map(error => [
      error.at + error.message,
      error,
    ])
  );
  const row = {
    report: {
      ...report,
      errors: [...distinct.values()].slice(-MAX_APP_ERRORS),
    },
    reportedAt: clock.now(),
  };
  await db
    .insert(diagnostics)
    .values({ memberId, ...row })
    .onConflictDoUpdate({ target: diagnostics.memberId, set: row });
  // The board shows a pause, so polls must report the member again.
  if (isPaused(report) !== isPaused(last?.report))
    await changeOrg(context, orgId, change => saveMember(change, memberId, {}));
}
