// A task's duration, and what it rests on if nobody typed it.
import { formatDuration, isWaiting, t, type Task } from '@vanward/shared';
import {
  describeDurationSource,
  useUsualDuration,
} from '../../../components/learning/useUsualDuration';
import { ListRow } from '../../../components/ui';

interface DurationRowProps {
  task: Task;
}

export default function DurationRow({ task }: DurationRowProps) {
  const follows =
    !task.durationTyped && (isWaiting(task) || task.state === 'unassigned');
  const usual = useUsualDuration(follows ? task : null);
  return (
    <ListRow
      title={t('Duration estimate')}
      detail={usual && describeDurationSource(usual)}
      value={formatDuration(task.durationMin * 60)}
    />
  );
}
