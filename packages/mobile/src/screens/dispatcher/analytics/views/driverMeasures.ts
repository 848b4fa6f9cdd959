// What drivers are compared by.
import {
  formatCount,
  formatDistance,
  formatDuration,
  type DistanceUnit,
  type DriverFigures,
  type VisitSelection,
} from '@vanward/shared';
import {
  formatDelay,
  formatShare,
  formatTenths,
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

export const COMPLETED: DriverMeasure = {
  key: 'completed',
  title: 'Completed',
  only: 'completed',
  of: driver => driver.completed,
  format: count => formatCount(count ?? 0),
};

export const driverMeasures = (unit: DistanceUnit): DriverMeasure[] => [
  COMPLETED,
  {
    key: 'perDay',
    title: 'Stops a day',
    only: 'completed',
    of: ({ completed, days }) => completed / days,
    format: formatTenths,
  },
  {
    key: 'onTime',
    title: 'On time',
    only: 'timed',
    of: ({ onTime, late }) => shareOf(onTime, onTime + late),
    format: formatShare,
  },
  {
    key: 'failed',
    title: 'Failed',
    only: 'failed',
    of: ({ completed, failed }) => shareOf(failed, completed + failed),
    format: formatShare,
  },
  {
    key: 'stars',
    title: 'Rating',
    only: 'rated',
    of: driver => driver.meanStars,
    format: formatTenths,
  },
  {
    key: 'delay',
    title: 'Against plan',
    only: 'planned',
    of: driver => driver.meanDelaySeconds,
    format: formatDelay,
  },
  {
    key: 'drive',
    title: 'Each drive',
    only: 'driven',
    of: driver => driver.meanDriveSeconds,
    format: formatDuration,
  },
  {
    key: 'door',
    title: 'Each door',
    only: 'at_door',
    of: driver => driver.meanDoorSeconds,
    format: formatDuration,
  },
  {
    key: 'distance',
    title: 'Distance',
    only: 'tracked',
    of: driver => driver.distanceM,
    format: metres => formatDistance(metres, unit),
  },
];
