// Why a job does not fit a driver, or any driver, in a dispatcher's words.
import {
  describeLimit,
  describeNobody,
  formatDuration,
  t,
  type DriverOffer,
  type DriverRanking,
  type Organisation,
} from '@vanward/shared';
import type { Placing } from './bestPlace';
import type { RoutePricer } from './RoutePricer';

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

/** A placing also knows what is no limit on the board: an ordinary day's length, and the roads from a live position. */
export function obstacleOf(
  route: RoutePricer,
  { trial, overtimeS, delayS }: Placing,
  firm: Organisation
): Obstacle {
  const { brokenLimits } = route.day.driver.off ? trial : trial.price;
  const limit =
    brokenLimits.find(({ code }) => GRAVE.includes(code)) ?? brokenLimits[0];
  if (limit && limit.code !== 'late')
    return { obstacleCode: limit.code, obstacle: describeLimit(limit, firm) };
  if (!limit && overtimeS > 0) {
    const obstacle = t('Adds {duration} past the end of the working day', {
      duration: formatDuration(overtimeS),
    });
    return { obstacleCode: 'overtime', obstacle };
  }
  return delayS > 0
    ? {
        obstacleCode: 'late',
        obstacle: t('Adds {duration} of lateness', {
          duration: formatDuration(delayS - overtimeS),
        }),
      }
    : { obstacleCode: null, obstacle: null };
}

/** By what stands in the way of the best offer. */
export function whyNobody([best]: DriverOffer[]): DriverRanking['nobody'] {
  const code = best ? best.obstacleCode : 'no_drivers';
  return code && { code, reason: describeNobody(code) };
}
