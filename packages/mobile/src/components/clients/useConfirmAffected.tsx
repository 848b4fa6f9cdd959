// Lists the tasks that a pause, an end or a closed day would cancel or move, and asks.
import { formatDate, t, type AffectedTasks } from '@vanward/shared';
import { driverName } from '../../helpers/words/driverName';
import { useAppSelector } from '../../store/hooks';
import { selectMembersById } from '../../store/live/liveSelectors';
import { Badge, Card, ListRow, useConfirm } from '../ui';

const describeCancelled = (count: number) =>
  t(
    '{count, plural, one {# task will be cancelled.} other {# tasks will be cancelled.}}',
    { count }
  );

const describeMoved = (count: number) =>
  t(
    '{count, plural, one {# task will move, and wait under Unassigned.} other {# tasks will move, and wait under Unassigned.}}',
    { count }
  );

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
            detail={[
              formatDate(date),
              driverId && driverName(members[driverId]),
            ]
              .filter(Boolean)
              .join(' · ')}
            aside={
              movesTo ? (
                <Badge
                  tone="info"
                  label={t('To {date}', {
                    date: formatDate(movesTo),
                    context: 'a task moves there',
                  })}
                />
              ) : (
                <Badge tone="trouble" label={t('Cancelled')} />
              )
            }
          />
        ))}
        {total > tasks.length && (
          <ListRow
            tone="neutral"
            title={t('And {count, number} more', {
              count: total - tasks.length,
            })}
          />
        )}
      </Card>
    );
    return (
      total === 0 ||
      confirm({
        title: t(
          '{count, plural, one {This affects # task} other {This affects # tasks}}',
          { count: total }
        ),
        message: [
          cancelled > 0 && describeCancelled(cancelled),
          moved > 0 && describeMoved(moved),
        ]
          .filter(Boolean)
          .join(' '),
        details,
        confirmLabel: t('Go ahead'),
        cancelLabel: t('Go back'),
        destructive: cancelled > 0,
      })
    );
  };
}
