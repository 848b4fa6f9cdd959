// The columns of the task table. Their keys are what the server sorts by.
import {
  clockTimeIn,
  formatDate,
  NO_DATA,
  type Organisation,
  type TaskFigures,
} from '@vanward/shared';
import {
  AppText,
  StateBadge,
  type TableColumn,
} from '../../../../components/ui';
import { measuresIn } from '../charts/measures';

/** A task has a row for each of its visits. */
export const rowKey = ({ id, visitNumber }: TaskFigures) =>
  `${id} ${visitNumber}`;

const renderTask = ({ title, address }: TaskFigures) => (
  <>
    <AppText variant="row" numberOfLines={1}>
      {title}
    </AppText>
    <AppText variant="detail" tone="neutral" numberOfLines={1}>
      {address}
    </AppText>
  </>
);

const renderState = ({ state, recorded }: TaskFigures) => (
  <>
    <StateBadge state={state} />
    {recorded && (
      <AppText variant="detail" tone="neutral">
        Not counted
      </AppText>
    )}
  </>
);

const renderArrival = ({ arrivedAt, onTime }: TaskFigures, zone: string) => (
  <AppText tabular tone={onTime === false ? 'trouble' : undefined}>
    {arrivedAt ? clockTimeIn(arrivedAt, zone) : NO_DATA}
    {onTime !== null && (onTime ? ', on time' : ', late')}
  </AppText>
);

export function taskColumns({ timezone, distanceUnit }: Organisation) {
  const columns: TableColumn<TaskFigures>[] = [
    { key: 'title', title: 'Task', flex: 2, render: renderTask },
    {
      key: 'date',
      title: 'Date',
      width: 108,
      render: task => formatDate(task.date, 'd LLL yyyy'),
    },
    {
      key: 'driverName',
      title: 'Driver',
      render: task => task.driverName ?? NO_DATA,
    },
    {
      key: 'state',
      title: 'State',
      width: 112,
      render: renderState,
    },
    {
      key: 'onTime',
      title: 'Arrival',
      width: 128,
      render: task => renderArrival(task, timezone),
    },
    ...measuresIn(distanceUnit).map(({ key, shortLabel, format }) => ({
      key,
      title: shortLabel,
      width: 96,
      numeric: true,
      render: (task: TaskFigures) => format(task[key]),
    })),
  ];
  return columns.map(column => ({ ...column, sortable: true }));
}
