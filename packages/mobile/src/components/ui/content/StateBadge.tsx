// A task's state, in words and in its tone.
import { STATE_LABELS, type TaskState } from '@vanward/shared';
import { STATE_TONES } from '../../../theme/stateTones';
import Badge from './Badge';

interface StateBadgeProps {
  state: TaskState;
}

export default function StateBadge({ state }: StateBadgeProps) {
  return <Badge label={STATE_LABELS[state]} tone={STATE_TONES[state]} />;
}
