// The columns of the task table. Their keys are what the server sorts by.
import {
  clockTimeIn,
  formatDate,
  formatDistance,
  formatDuration,
  NO_DATA,
  type Organisation,
  type TaskFigures,
} from '@vanward/shared';
import StarRow from '../../../../components/ratings/StarRow';
import {
  AppText,
  StateBadge,
  type TableColumn,
} from '../../../../components/ui';
import { formatDelay, formatStars } from '../figureWords';

export interface TaskColumn extends TableColumn<TaskFigures> {
  /** Names the order by it. Without this, it does not sort. */
  sortLabel?: string;
  /** What a phone's row says in its place, if there is anything to say. */
  describe?: (task: TaskFigures) => string | false | null;
}

/** A task has a row for each of its visits. */
export const rowKey = ({ id, visitNumber }: TaskFigures) =>
  `${id} ${visitNumber}`;

const renderNote = (note: string, lines = 1) => (
  <AppText variant="detail" tone="neutral" numberOfLines={lines}>
    {note}
  </AppText>
);

const renderTask = ({ title, address }: TaskFigures) => (
  <>
    <AppText variant="row" numberOfLines={1}>
      {title}
    </AppText>
    {renderNote(address)}
  </>
);

const renderState = ({ state, recorded }: TaskFigures) => (
  <>
    <StateBadge state={state} />
    {recorded && renderNote('Not counted')}
  </>
);

function describeArrival({ arrivedAt, onTime }: TaskFigures, zone: string) {
  if (!arrivedAt) return NO_DATA;
  const time = clockTimeIn(arrivedAt, zone);
  if (onTime === null) return time;
  return onTime ? `${time}, on time` : `${time}, late`;
}

const renderAgainst = (actual: string, planned: string) => (
  <>
    <AppText tabular>{actual}</AppText>
    {renderNote(planned)}
  </>
);

const renderTimes = (actual: number | null, planned: number | null) =>
  renderAgainst(formatDuration(actual), `${formatDuration(planned)} planned`);

const renderRating = ({ rating }: TaskFigures) =>
  rating && (
    <>
      <StarRow stars={rating.stars} />
      {!!rating.comment && renderNote(`“${rating.comment}”`, 3)}
    </>
  );

const FIGURE = { width: 104, numeric: true };
const DRIVE = {
  ...FIGURE,
  key: 'driveSeconds',
  title: 'Driving',
  sortLabel: 'By driving time',
};
const DOOR = {
  ...FIGURE,
  key: 'doorSeconds',
  title: 'At the door',
  sortLabel: 'By time at the door',
};

const columnsFor = ({ timezone, distanceUnit }: Organisation) =>
  ({
    title: {
      key: 'title',
      title: 'Task',
      sortLabel: 'By task',
      flex: 2,
      render: renderTask,
    },
    date: {
      key: 'date',
      title: 'Date',
      sortLabel: 'By date',
      width: 108,
      render: task => formatDate(task.date, 'shortWithYear'),
    },
    driverName: {
      key: 'driverName',
      title: 'Driver',
      sortLabel: 'By driver',
      render: task => task.driverName ?? NO_DATA,
    },
    state: {
      key: 'state',
      title: 'State',
      sortLabel: 'By state',
      width: 112,
      render: renderState,
    },
    onTime: {
      key: 'onTime',
      title: 'Arrival',
      sortLabel: 'By arrival',
      width: 128,
      render: task => (
        <AppText tabular tone={task.onTime === false ? 'trouble' : undefined}>
          {describeArrival(task, timezone)}
        </AppText>
      ),
    },
    driveSeconds: {
      ...DRIVE,
      render: task => formatDuration(task.driveSeconds),
      describe: ({ driveSeconds }) =>
        driveSeconds !== null && `Driving ${formatDuration(driveSeconds)}`,
    },
    loadSeconds: {
      ...FIGURE,
      key: 'loadSeconds',
      title: 'Loading',
      sortLabel: 'By loading time',
      render: task => formatDuration(task.loadSeconds),
      describe: ({ loadSeconds }) =>
        loadSeconds !== null && `Loading ${formatDuration(loadSeconds)}`,
    },
    distanceM: {
      ...FIGURE,
      key: 'distanceM',
      title: 'Distance',
      sortLabel: 'By distance',
      render: task => formatDistance(task.distanceM, distanceUnit),
      describe: ({ distanceM }) =>
        distanceM !== null &&
        `Distance ${formatDistance(distanceM, distanceUnit)}`,
    },
    doorSeconds: {
      ...DOOR,
      render: task => formatDuration(task.doorSeconds),
      describe: ({ doorSeconds }) =>
        doorSeconds !== null && `At the door ${formatDuration(doorSeconds)}`,
    },
    delaySeconds: {
      ...FIGURE,
      key: 'delaySeconds',
      title: 'Arrival',
      sortLabel: 'By delay',
      width: 200,
      render({ delaySeconds, arrivedAt, plannedArrivalAt }) {
        const [actual, planned] = [arrivedAt, plannedArrivalAt].map(at =>
          at ? clockTimeIn(at, timezone) : NO_DATA
        );
        return renderAgainst(
          formatDelay(delaySeconds),
          `${actual}, planned for ${planned}`
        );
      },
      describe: task => formatDelay(task.delaySeconds),
    },
    driveAndPlan: {
      ...DRIVE,
      width: 140,
      render: task => renderTimes(task.driveSeconds, task.plannedDriveSeconds),
      describe: ({ driveSeconds, plannedDriveSeconds }) =>
        driveSeconds !== null &&
        `Driving ${formatDuration(driveSeconds)}, planned ${formatDuration(plannedDriveSeconds)}`,
    },
    doorAndPlan: {
      ...DOOR,
      width: 140,
      render: task => renderTimes(task.doorSeconds, task.plannedDoorSeconds),
      describe: ({ doorSeconds, plannedDoorSeconds }) =>
        doorSeconds !== null &&
        `At the door ${formatDuration(doorSeconds)}, planned ${formatDuration(plannedDoorSeconds)}`,
    },
    failReason: {
      key: 'failReason',
      title: 'Reason',
      flex: 2,
      render: task => task.failReason ?? NO_DATA,
      describe: ({ failReason }) => failReason && `“${failReason}”`,
    },
    rating: {
      key: 'rating',
      title: 'Rating',
      flex: 2,
      render: renderRating,
      describe: ({ rating }) =>
        rating &&
        [formatStars(rating.stars), rating.comment && `“${rating.comment}”`]
          .filter(Boolean)
          .join(' · '),
    },
  }) satisfies Record<string, TaskColumn>;

export type ColumnName = keyof ReturnType<typeof columnsFor>;

/** The task, its date and its driver, and then those named. */
export function taskColumns(organisation: Organisation, names: ColumnName[]) {
  const all: Record<ColumnName, TaskColumn> = columnsFor(organisation);
  return [
    all.title,
    all.date,
    all.driverName,
    ...names.map(name => all[name]),
  ].map(column => ({
    ...column,
    sortable: !!column.sortLabel,
  }));
}
