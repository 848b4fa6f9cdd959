// The columns of the task table. Their keys are what the server sorts by.
import {
  describeFailReason,
  formatDate,
  formatDistance,
  formatDuration,
  formatTime,
  NO_DATA,
  t,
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
    {recorded && renderNote(t('Not counted'))}
  </>
);

function describeArrival({ arrivedAt, onTime }: TaskFigures, zone: string) {
  if (!arrivedAt) return NO_DATA;
  const time = formatTime(arrivedAt, zone);
  if (onTime === null) return time;
  return onTime ? t('{time}, on time', { time }) : t('{time}, late', { time });
}

const renderAgainst = (actual: string, planned: string) => (
  <>
    <AppText tabular>{actual}</AppText>
    {renderNote(planned)}
  </>
);

const renderTimes = (actual: number | null, planned: number | null) =>
  renderAgainst(
    formatDuration(actual),
    t('{duration} planned', { duration: formatDuration(planned) })
  );

const renderRating = ({ rating }: TaskFigures) =>
  rating && (
    <>
      <StarRow stars={rating.stars} />
      {!!rating.comment &&
        renderNote(t('“{text}”', { text: rating.comment }), 3)}
    </>
  );

const FIGURE = { width: 104, numeric: true };
const driveColumn = () => ({
  ...FIGURE,
  key: 'driveSeconds',
  title: t('Driving'),
  sortLabel: t('By driving time'),
});
const doorColumn = () => ({
  ...FIGURE,
  key: 'doorSeconds',
  title: t('At the door'),
  sortLabel: t('By time at the door'),
});

const columnsFor = ({ timezone, distanceUnit }: Organisation) =>
  ({
    title: {
      key: 'title',
      title: t('Task'),
      sortLabel: t('By task'),
      flex: 2,
      render: renderTask,
    },
    date: {
      key: 'date',
      title: t('Date'),
      sortLabel: t('By date'),
      width: 128,
      render: task => formatDate(task.date, 'shortWithYear'),
    },
    driverName: {
      key: 'driverName',
      title: t('Driver'),
      sortLabel: t('By driver'),
      render: task => task.driverName ?? NO_DATA,
    },
    state: {
      key: 'state',
      title: t('State'),
      sortLabel: t('By state'),
      width: 128,
      render: renderState,
    },
    onTime: {
      key: 'onTime',
      title: t('Arrival'),
      sortLabel: t('By arrival'),
      width: 156,
      render: task => (
        <AppText tabular tone={task.onTime === false ? 'trouble' : undefined}>
          {describeArrival(task, timezone)}
        </AppText>
      ),
    },
    driveSeconds: {
      ...driveColumn(),
      render: task => formatDuration(task.driveSeconds),
      describe: ({ driveSeconds }) =>
        driveSeconds !== null &&
        t('Driving {duration}', { duration: formatDuration(driveSeconds) }),
    },
    loadSeconds: {
      ...FIGURE,
      key: 'loadSeconds',
      title: t('Loading', { context: 'time spent on goods' }),
      sortLabel: t('By loading time'),
      render: task => formatDuration(task.loadSeconds),
      describe: ({ loadSeconds }) =>
        loadSeconds !== null &&
        t('Loading {duration}', { duration: formatDuration(loadSeconds) }),
    },
    distanceM: {
      ...FIGURE,
      key: 'distanceM',
      title: t('Distance'),
      sortLabel: t('By distance'),
      render: task => formatDistance(task.distanceM, distanceUnit),
      describe: ({ distanceM }) =>
        distanceM !== null &&
        t('Distance {distance}', {
          distance: formatDistance(distanceM, distanceUnit),
        }),
    },
    doorSeconds: {
      ...doorColumn(),
      render: task => formatDuration(task.doorSeconds),
      describe: ({ doorSeconds }) =>
        doorSeconds !== null &&
        t('At the door {duration}', { duration: formatDuration(doorSeconds) }),
    },
    delaySeconds: {
      ...FIGURE,
      key: 'delaySeconds',
      title: t('Arrival'),
      sortLabel: t('By delay'),
      width: 200,
      render({ delaySeconds, arrivedAt, plannedArrivalAt }) {
        const timeOf = (at: string | null) =>
          at ? formatTime(at, timezone) : NO_DATA;
        return renderAgainst(
          formatDelay(delaySeconds),
          t('{time}, planned for {plannedTime}', {
            time: timeOf(arrivedAt),
            plannedTime: timeOf(plannedArrivalAt),
          })
        );
      },
      describe: task => formatDelay(task.delaySeconds),
    },
    driveAndPlan: {
      ...driveColumn(),
      width: 140,
      render: task => renderTimes(task.driveSeconds, task.plannedDriveSeconds),
      describe: ({ driveSeconds, plannedDriveSeconds }) =>
        driveSeconds !== null &&
        t('Driving {duration}, planned {planned}', {
          duration: formatDuration(driveSeconds),
          planned: formatDuration(plannedDriveSeconds),
        }),
    },
    doorAndPlan: {
      ...doorColumn(),
      width: 140,
      render: task => renderTimes(task.doorSeconds, task.plannedDoorSeconds),
      describe: ({ doorSeconds, plannedDoorSeconds }) =>
        doorSeconds !== null &&
        t('At the door {duration}, planned {planned}', {
          duration: formatDuration(doorSeconds),
          planned: formatDuration(plannedDoorSeconds),
        }),
    },
    failReason: {
      key: 'failReason',
      title: t('Reason'),
      flex: 2,
      render: task => describeFailReason(task.failReason) || NO_DATA,
      describe: ({ failReason }) =>
        failReason && t('“{text}”', { text: describeFailReason(failReason) }),
    },
    rating: {
      key: 'rating',
      title: t('Rating'),
      flex: 2,
      render: renderRating,
      describe: ({ rating }) =>
        rating &&
        [
          formatStars(rating.stars),
          rating.comment && t('“{text}”', { text: rating.comment }),
        ]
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
