// A task's state, which says so when a completion was partial or a mistake.
import { isMistake, restOf, t, type Task } from '@vanward/shared';
import { Badge, StateBadge } from '../ui';

interface TaskBadgeProps {
  task: Task;
}

export default function TaskBadge({ task }: TaskBadgeProps) {
  if (isMistake(task)) return <Badge label={t('Mistake')} />;
  if (restOf(task).length > 0)
    return <Badge tone="progress" label={t('Completed in part')} />;
  return <StateBadge state={task.state} />;
}
