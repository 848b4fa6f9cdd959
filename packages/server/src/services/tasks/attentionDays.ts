// The days other than today on which a client is kept waiting, and which no one may be looking at.
import { groupBy } from '@vanward/region';
import {
  addDays,
  dateIn,
  listConcerns,
  OTHER_DAY_CONCERNS,
  TIME_FIELDS,
  unworkedRoutes,
  type AttentionDay,
} from '@vanward/shared';
import {
  and,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { members, tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { selectMembers } from '../rows/memberRows';
import { showTask } from '../rows/taskRows';

const DAYS_BACK = 7;

/** All that decides whether a told slot still holds. */
const SLOT_TERMS = [
  sql`${tasks.toldSlot} - 'toldAt'`,
  ...TIME_FIELDS.map(name => tasks[name]),
  tasks.type,
  tasks.openingHours,
  tasks.outsideHours,
];

/** A day may have thousands of open tasks, so one stands for all that are alike in their route, or in their slot. */
async function sampleTasks(db: Queryable, orgId: string, today: string) {
  const oneOfEach = (likeness: SQLWrapper[], isWanted?: SQL) =>
    db
      .selectDistinctOn([tasks.date, tasks.state, tasks.reviewed, ...likeness])
      .from(tasks)
      .where(
        and(
          eq(tasks.orgId, orgId),
          gte(tasks.date, addDays(today, -DAYS_BACK)),
          ne(tasks.date, today),
          inArray(tasks.state, ['unassigned', 'assigned', 'failed']),
          isNull(tasks.retriedAsId),
          isWanted
        )
      );
  const samples = await Promise.all([
    oneOfEach(
      [tasks.driverId],
      or(lt(tasks.date, today), isNotNull(tasks.driverId))
    ),
    oneOfEach(SLOT_TERMS, isNotNull(tasks.toldSlot)),
  ]);
  return samples.flat().sort((a, b) => a.date.localeCompare(b.date));
}

export async function listAttentionDays(
  { db, clock }: ServerContext,
  { orgId, timezone }: Actor
): Promise<AttentionDay[]> {
  const nowMs = clock.now().getTime();
  const [drivers, samples] = await Promise.all([
    selectMembers(
      db,
      and(eq(members.orgId, orgId), eq(members.role, 'driver'))
    ),
    sampleTasks(db, orgId, dateIn(nowMs, timezone)),
  ]);
  return [...groupBy(samples, task => task.date)].flatMap(([date, rows]) => {
    const concerns = listConcerns({
      nowMs,
      tasks: rows.map(row => showTask(row)),
      unworked: unworkedRoutes(drivers, date, { nowMs, timezone }),
      arrivals: new Map(),
      presences: new Map(),
    });
    const kinds = OTHER_DAY_CONCERNS.filter(kind =>
      concerns.some(concern => concern.kind === kind)
    );
    return kinds.length > 0 ? { date, kinds } : [];
  });
}
