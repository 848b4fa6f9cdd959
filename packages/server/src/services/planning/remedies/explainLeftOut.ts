// A plan's left-out stops as the API gives them: one by one, and by cause with the remedy for each cause.
import {
  inLocale,
  subjectOf,
  type Adjustment,
  type LeftOutGroup,
  type Proposal,
  type Task,
  type UnplannedStop,
} from '@vanward/shared';
import { idsOf } from '../driverDays';
import type { PlanJob } from '../plans/job';
import type { Ground } from '../plans/poseWorkload';
import { layoutOf } from '../plans/rearrange';
import type { Solved } from '../plans/solveFleet';
import { findRemedy } from './findRemedy';
import type { LeftOutJob } from './leftOut';
import { describeRemedy, reasonFor, titleFor } from './words';

const BEYOND_REMEDY: LeftOutGroup['cause'][] = [
  'no_road',
  'no_goods',
  'route_full',
];

function newLimits(adjustments: Adjustment[], task: Task) {
  const limits: Pick<
    UnplannedStop['remedy'],
    'windowEnd' | 'hoursEnd' | 'capacity'
  > = {
    windowEnd: null,
    hoursEnd: null,
    capacity: null,
  };
  for (const found of adjustments) {
    if (found.kind === 'window' && found.taskId === task.id)
      limits.windowEnd = found.at;
    if (found.kind === 'hours') limits.hoursEnd = found.at;
    if (found.kind === 'capacity') limits.capacity = found.amount;
  }
  return limits;
}

async function explainCause(
  job: PlanJob,
  ground: Ground,
  solved: Solved,
  members: LeftOutJob[]
) {
  const { cause } = members[0]!;
  const setting = { ...ground, ...job.moment };
  const jobs = members.map(({ tasks }) => tasks);
  const hasRemedy = !BEYOND_REMEDY.includes(cause);
  const found = hasRemedy
    ? await findRemedy(job, ground, layoutOf(solved.days), jobs)
    : undefined;
  const stopCount = [...(found?.placed.keys() ?? [])].flat().length;
  const group: LeftOutGroup = {
    cause,
    title: inLocale(job.locale, () => titleFor(cause, jobs, setting)),
    taskIds: idsOf(jobs.flat()),
    remedy:
      found && stopCount > 0
        ? { stopCount, adjustments: found.adjustments }
        : null,
  };

  /** A job that was set aside before the search has its part of the group's remedy. */
  function withRemedy(member: LeftOutJob): LeftOutJob {
    const driver = found?.placed.get(member.tasks)?.driver;
    if (member.remedy || !driver) return member;
    const own = [driver.id, ...idsOf(member.tasks)];
    const adjustments = found!.adjustments.filter(adjustment =>
      own.includes(subjectOf(adjustment))
    );
    return { ...member, remedy: { driver, adjustments } };
  }
  const stops = members.map(withRemedy).flatMap(member =>
    member.tasks.map((task): UnplannedStop => ({
      taskId: task.id,
      cause,
      reason: inLocale(job.locale, () => reasonFor(member, setting)),
      remedy: {
        message: inLocale(job.locale, () => describeRemedy(member, setting)),
        driverId: member.remedy?.driver.id ?? null,
        ...newLimits(member.remedy?.adjustments ?? [], task),
      },
    }))
  );
  return { group, stops };
}

/** The commonest cause comes first. */
export async function explainLeftOut(
  job: PlanJob,
  ground: Ground,
  solved: Solved
): Promise<Pick<Proposal, 'unplanned' | 'leftOut'>> {
  const causes = [...new Set(solved.leftOut.map(({ cause }) => cause))]
    .map(cause => solved.leftOut.filter(member => member.cause === cause))
    .sort((a, b) => b.length - a.length);
  const explained = [];
  for (const members of causes)
    explained.push(await explainCause(job, ground, solved, members));
  return {
    unplanned: explained.flatMap(({ stops }) => stops),
    leftOut: explained.map(({ group }) => group),
  };
}
