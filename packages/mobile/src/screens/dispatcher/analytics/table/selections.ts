// What the tasks behind each figure are called, how they are first sorted, and what is shown of them.
import {
  describeFailReason,
  t,
  type TaskOrder,
  type VisitSelection,
} from '@vanward/shared';
import { delayLabels, formatStars } from '../figureWords';
import type { ColumnName } from './taskColumns';

interface Presentation {
  title: string;
  order?: Partial<TaskOrder>;
  /** After the task, its date and its driver. */
  columns: ColumnName[];
}

const USUAL: ColumnName[] = [
  'state',
  'onTime',
  'driveSeconds',
  'loadSeconds',
  'distanceM',
];
const TIMES: ColumnName[] = ['state', 'onTime', 'driveSeconds', 'doorSeconds'];

const presentations = (): Record<
  NonNullable<VisitSelection['only']>,
  Presentation
> => ({
  completed: { title: t('Completed tasks'), columns: USUAL },
  failed: { title: t('Failed tasks'), columns: ['onTime', 'failReason'] },
  timed: {
    title: t('Timed arrivals'),
    order: { sort: 'onTime', direction: 'ascending' },
    columns: USUAL,
  },
  driven: {
    title: t('Driving time'),
    order: { sort: 'driveSeconds' },
    columns: USUAL,
  },
  loaded: {
    title: t('Loading and unloading time'),
    order: { sort: 'loadSeconds' },
    columns: USUAL,
  },
  tracked: {
    title: t('Distance on task'),
    order: { sort: 'distanceM' },
    columns: USUAL,
  },
  at_door: {
    title: t('Time at the door'),
    order: { sort: 'doorSeconds' },
    columns: TIMES,
  },
  planned: {
    title: t('Planned against actual'),
    order: { sort: 'delaySeconds' },
    columns: ['delaySeconds', 'driveAndPlan', 'doorAndPlan'],
  },
  rated: { title: t('Ratings'), columns: ['rating'] },
});

export function presentationOf({
  only,
  reason,
  stars,
  delay,
  clientId,
  clientName,
}: VisitSelection): Presentation {
  const ofClient = clientId ?? clientName;
  const usual = only
    ? presentations()[only]
    : ofClient
      ? { title: t('Visits to this client'), columns: TIMES }
      : { title: t('Tasks'), columns: USUAL };
  const title =
    describeFailReason(reason) ||
    clientName ||
    (delay && delayLabels()[delay]) ||
    (stars && formatStars(stars));
  return title ? { ...usual, title } : usual;
}
