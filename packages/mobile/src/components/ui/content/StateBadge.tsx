// The state of a task or visit, in words and in its tone.
import { visitLabels, type TaskState, type VisitState } from '@vanward/shared';
import { STATE_TONES } from '../../../theme/stateTones';
import Badge from './Badge';

interface StateBadgeProps {
  state: TaskState | VisitState;
}

export default function StateBadge({ state }: StateBadgeProps) {
  return <Badge label={visitLabels()[state]} tone={STATE_TONES[state]} />;
}
