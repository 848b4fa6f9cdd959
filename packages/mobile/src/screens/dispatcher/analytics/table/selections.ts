// What the tasks behind each figure are called, how they are first sorted, and what is shown of them.
import type { TaskOrder, VisitSelection } from '@vanward/shared';
import { DELAY_LABELS, formatStars } from '../figureWords';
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

const KINDS: Record<NonNullable<VisitSelection['only']>, Presentation> = {
  completed: { title: 'Completed tasks', columns: USUAL },
  failed: { title: 'Failed tasks', columns: ['onTime', 'failReason'] },
  timed: {
    title: 'Timed arrivals',
    order: { sort: 'onTime', direction: 'ascending' },
    columns: USUAL,
  },
  driven: {
    title: 'Driving time',
    order: { sort: 'driveSeconds' },
    columns: USUAL,
  },
  loaded: {
    title: 'Loading and unloading time',
    order: { sort: 'loadSeconds' },
    columns: USUAL,
  },
  tracked: {
    title: 'Distance on task',
    order: { sort: 'distanceM' },
    columns: USUAL,
  },
  at_door: {
    title: 'Time at the door',
    order: { sort: 'doorSeconds' },
    columns: TIMES,
  },
  planned: {
    title: 'Planned against actual',
    order: { sort: 'delaySeconds' },
    columns: ['delaySeconds', 'driveAndPlan', 'doorAndPlan'],
  },
  rated: { title: 'Ratings', columns: ['rating'] },
};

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
    ? KINDS[only]
    : ofClient
      ? { title: 'Visits to this client', columns: TIMES }
      : { title: 'Tasks', columns: USUAL };
  const title =
    reason ||
    clientName ||
    (delay && DELAY_LABELS[delay]) ||
    (stars && formatStars(stars));
  return title ? { ...usual, title } : usual;
}
