// What is measured on a task, and how each is written and scaled.
import {
  formatDistance,
  formatDuration,
  inUnit,
  t,
  type DistanceUnit,
  type Figures,
  type Totals,
  type VisitSelection,
} from '@vanward/shared';
import DoorOpen from 'lucide-react-native/icons/door-open';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import type { IconShape } from '../../../../components/ui';

export interface Measure {
  key: keyof Figures | 'doorSeconds';
  label: string;
  chartLabel: string;
  /** The visits behind it. */
  only: VisitSelection['only'];
  icon: IconShape;
  format: (value: number | null) => string;
  /** Chooses the axis for the largest value; `factor` turns a value into its unit. */
  axisFor: (most: number) => { unit: string; factor: number };
}

const TIME = {
  format: formatDuration,
  axisFor: (most: number) =>
    most > 2 * 3600
      ? { unit: t('h'), factor: 1 / 3600 }
      : { unit: t('min'), factor: 1 / 60 },
};

/** A firm that never loads sees its time at the door instead. */
export const measuresOf = (
  { loadSeconds, doorSeconds }: Totals,
  unit: DistanceUnit
): Measure[] => [
  {
    key: 'driveSeconds',
    label: t('Driving time'),
    chartLabel: t('Driving time by day'),
    only: 'driven',
    icon: Truck,
    ...TIME,
  },
  loadSeconds === null && doorSeconds !== null
    ? {
        key: 'doorSeconds',
        label: t('Time at the door'),
        chartLabel: t('Time at the door by day'),
        only: 'at_door',
        icon: DoorOpen,
        ...TIME,
      }
    : {
        key: 'loadSeconds',
        label: t('Loading and unloading time'),
        chartLabel: t('Loading and unloading time by day'),
        only: 'loaded',
        icon: PackageOpen,
        ...TIME,
      },
  {
    key: 'distanceM',
    label: t('Distance on task'),
    chartLabel: t('Distance on task by day'),
    only: 'tracked',
    icon: Route,
    format: metres => formatDistance(metres, unit),
    axisFor: () => ({ unit, factor: inUnit(1, unit) }),
  },
];
