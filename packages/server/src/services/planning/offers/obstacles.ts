// Why a job does not fit a driver, or any driver, in a dispatcher's words.
import type { Insertion } from '@vanward/planner';
import {
  describeLimit,
  formatDuration,
  type BrokenLimit,
  type DriverOffer,
  type DriverRanking,
  type Organisation,
} from '@vanward/shared';

export type Obstacle = Pick<DriverOffer, 'obstacle' | 'obstacleCode'>;

/** Those that more time or room would not mend, the gravest last. */
const GRAVE: Obstacle['obstacleCode'][] = [
  'goods_elsewhere',
  'skills_missing',
  'day_off',
];

export const gravityOf = ({ obstacleCode }: Obstacle) =>
  obstacleCode ? GRAVE.indexOf(obstacleCode) + 2 : 0;

export const GOODS_ELSEWHERE: Obstacle = {
  obstacleCode: 'goods_elsewhere',
  obstacle: 'Another driver has the goods',
};

/** The planner also knows what is no limit on the board: an ordinary day's length, and a task's terms. */
export function obstacleOf(
  {
    brokenLimits,
    addedLateS,
    insertion,
  }: { brokenLimits: BrokenLimit[]; addedLateS: number; insertion: Insertion },
  firm: Organisation
): Obstacle {
  const limit =
    brokenLimits.find(({ code }) => GRAVE.includes(code)) ?? brokenLimits[0];
  if (limit && limit.code !== 'late')
    return { obstacleCode: limit.code, obstacle: describeLimit(limit, firm) };
  if (!limit && insertion.addedOvertime > 0) {
    const obstacle = `Adds ${formatDuration(insertion.addedOvertime)} past the end of the working day`;
    return { obstacleCode: 'overtime', obstacle };
  }
  const lateS = limit ? Math.max(addedLateS, 1) : insertion.addedLateness;
  return lateS > 0
    ? {
        obstacleCode: 'late',
        obstacle: `Adds ${formatDuration(lateS)} of lateness`,
      }
    : { obstacleCode: null, obstacle: null };
}

const NOBODY: Record<NonNullable<DriverRanking['nobody']>['code'], string> = {
  no_drivers: 'There is no driver to give it to',
  day_off: 'Every driver has this day off',
  skills_missing: 'No driver at work has the skills that it needs',
  goods_elsewhere: 'The driver who has its goods cannot take it',
  over_capacity: 'No van has room for its load',
  over_weight: 'No van can take its weight',
  no_reloads: 'No driver can go back for its goods',
  not_ready: 'The vans left before its goods were ready',
  client_closed: 'The client is closed then',
  late: 'No driver can fit it in without being late',
  overtime: 'No driver has hours left for it',
  day_too_long: 'It would make every driver’s day too long',
};

/** By what stands in the way of the best offer. */
export function whyNobody([best]: DriverOffer[]): DriverRanking['nobody'] {
  const code = best ? best.obstacleCode : 'no_drivers';
  return code && { code, reason: NOBODY[code] };
}
