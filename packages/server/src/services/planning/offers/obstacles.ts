// Why a job does not fit a driver, or any driver, in a dispatcher's words.
import type { Insertion } from '@vanward/planner';
import {
  describeLimit,
  describeNobody,
  formatDuration,
  t,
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

export const goodsElsewhere = (): Obstacle => ({
  obstacleCode: 'goods_elsewhere',
  obstacle: t('Another driver has the goods'),
});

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
    const obstacle = t('Adds {duration} past the end of the working day', {
      duration: formatDuration(insertion.addedOvertime),
    });
    return { obstacleCode: 'overtime', obstacle };
  }
  const lateS = limit ? Math.max(addedLateS, 1) : insertion.addedLateness;
  return lateS > 0
    ? {
        obstacleCode: 'late',
        obstacle: t('Adds {duration} of lateness', {
          duration: formatDuration(lateS),
        }),
      }
    : { obstacleCode: null, obstacle: null };
}

/** By what stands in the way of the best offer. */
export function whyNobody([best]: DriverOffer[]): DriverRanking['nobody'] {
  const code = best ? best.obstacleCode : 'no_drivers';
  return code && { code, reason: describeNobody(code) };
}
