// Marks an urgent task while it is open.
import { isOpen, t, type Task } from '@vanward/shared';
import Zap from 'lucide-react-native/icons/zap';
import Badge from './Badge';

interface UrgentBadgeProps {
  task: Pick<Task, 'priority' | 'state'>;
}

export default function UrgentBadge({ task }: UrgentBadgeProps) {
  if (task.priority !== 'urgent' || !isOpen(task.state)) return null;
  return <Badge tone="trouble" icon={Zap} label={t('Urgent')} />;
}
