// What drivers are compared by.
import {
  formatCount,
  formatDistance,
  formatDuration,
  t,
  type DistanceUnit,
  type DriverFigures,
  type VisitSelection,
} from '@vanward/shared';
import {
  formatDelay,
  formatShare,
  formatAverage,
  shareOf,
} from '../figureWords';

export interface DriverMeasure {
  key: string;
  title: string;
  /** The visits behind it. */
  only: VisitSelection['only'];
  of: (driver: DriverFigures) => number | null;
  format: (value: number | null) => string;
}

export const completedMeasure = (): DriverMeasure => ({
  key: 'completed',
  title: t('Completed', { context: 'count' }),
  only: 'completed',
  of: driver => driver.completed,
  format: count => formatCount(count ?? 0),
});

export const driverMeasures = (unit: DistanceUnit): DriverMeasure[] => [
  completedMeasure(),
  {
    key: 'perDay',
    title: t('Stops a day'),
    only: 'completed',
    of: ({ completed, days }) => completed / days,
    format: formatAverage,
  },
  {
    key: 'onTime',
    title: t('On time'),
    only: 'timed',
    of: ({ onTime, late }) => shareOf(onTime, onTime + late),
    format: formatShare,
  },
  {
    key: 'failed',
    title: t('Failed', { context: 'count' }),
    only: 'failed',
    of: ({ completed, failed }) => shareOf(failed, completed + failed),
    format: formatShare,
  },
  {
    key: 'stars',
    title: t('Rating'),
    only: 'rated',
    of: driver => driver.meanStars,
    format: formatAverage,
  },
  {
    key: 'delay',
    title: t('Against plan'),
    only: 'planned',
    of: driver => driver.meanDelaySeconds,
    format: formatDelay,
  },
  {
    key: 'drive',
    title: t('Each drive'),
    only: 'driven',
    of: driver => driver.meanDriveSeconds,
    format: formatDuration,
  },
  {
    key: 'door',
    title: t('Each door'),
    only: 'at_door',
    of: driver => driver.meanDoorSeconds,
    format: formatDuration,
  },
  {
    key: 'distance',
    title: t('Distance'),
    only: 'tracked',
    of: driver => driver.distanceM,
    format: metres => formatDistance(metres, unit),
  },
];
