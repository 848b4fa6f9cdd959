// A stop in the day's list.
import { formatWindow, isOpen, type Arrival } from '@vanward/shared';
import { ListRow, StateBadge } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import { isForTask } from '../../../store/outbox/entries';
import { selectUnsentWork } from '../../../store/outbox/outboxSelectors';
import ArrivalLabel from './ArrivalLabel';
import StopNumber from './StopNumber';
import type { Stop } from './useDay';

interface StopRowProps {
  stop: Stop;
  arrival?: Arrival;
  onOpen: (taskId: string) => void;
}

export default function StopRow({ stop, arrival, onOpen }: StopRowProps) {
  const { task } = stop;
  const { timezone } = useOrganisation();
  const unsent = useAppSelector(state =>
    selectUnsentWork(state).some(isForTask(task.id))
  );
  const open = isOpen(task.state);
  const details = [
    unsent && 'Not sent yet',
    open && formatWindow(task, timezone),
    task.address,
  ];
  return (
    <ListRow
      leading={<StopNumber stop={stop} />}
      title={task.title}
      detail={details.filter(Boolean).join(' · ')}
      trailing={
        open ? (
          arrival && <ArrivalLabel arrival={arrival} />
        ) : (
          <StateBadge state={task.state} />
        )
      }
      onPress={() => onOpen(task.id)}
    />
  );
}
