// Lists the tasks that a pause, an end or a closed day would cancel or move, and asks.
import {
  formatCount,
  formatDate,
  plural,
  type AffectedTasks,
} from '@vanward/shared';
import { useAppSelector } from '../../store/hooks';
import { selectMembersById } from '../../store/live/liveSelectors';
import { driverName } from '../tasks/driverOptions';
import { Badge, Card, ListRow, useConfirm } from '../ui';

const describeCancelled = (count: number) =>
  plural(count, {
    one: '1 task will be cancelled.',
    other: tasks => `${tasks} tasks will be cancelled.`,
  });

const describeMoved = (count: number) =>
  plural(count, {
    one: '1 task will move, and wait under Unassigned.',
    other: tasks => `${tasks} tasks will move, and wait under Unassigned.`,
  });

export function useConfirmAffected() {
  const confirm = useConfirm();
  const members = useAppSelector(selectMembersById);

  return async ({ cancelled, moved, tasks }: AffectedTasks) => {
    const total = cancelled + moved;
    const details = (
      <Card rows tabIndex={0}>
        {tasks.map(({ id, title, clientName, driverId, date, movesTo }) => (
          <ListRow
            key={id}
            title={[...new Set([clientName ?? title, title])].join(' · ')}
            detail={`${formatDate(date)} · ${driverName(members[driverId ?? ''])}`}
            aside={
              movesTo ? (
                <Badge tone="info" label={`To ${formatDate(movesTo)}`} />
              ) : (
                <Badge tone="trouble" label="Cancelled" />
              )
            }
          />
        ))}
        {total > tasks.length && (
          <ListRow
            tone="neutral"
            title={`And ${formatCount(total - tasks.length)} more`}
          />
        )}
      </Card>
    );
    return (
      total === 0 ||
      confirm({
        title: plural(total, {
          one: 'This affects 1 task',
          other: count => `This affects ${count} tasks`,
        }),
        message: [
          cancelled > 0 && describeCancelled(cancelled),
          moved > 0 && describeMoved(moved),
        ]
          .filter(Boolean)
          .join(' '),
        details,
        confirmLabel: 'Go ahead',
        cancelLabel: 'Go back',
        destructive: cancelled > 0,
      })
    );
  };
}
