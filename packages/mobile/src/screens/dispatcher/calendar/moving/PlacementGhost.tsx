// What the ghost says: which task is held, and where it would go.
import { t, type Task } from '@vanward/shared';
import {
  useReschedule,
  type Placement,
} from '../../../../components/tasks/useReschedule';
import { AppText } from '../../../../components/ui';

interface PlacementGhostProps {
  task: Task;
  target: Placement | null;
}

export default function PlacementGhost({ task, target }: PlacementGhostProps) {
  const { describe, warningFor } = useReschedule();
  const warning = target && warningFor(task, target);

  return (
    <>
      <AppText variant="row" weight={600} numberOfLines={1}>
        {task.title}
      </AppText>
      <AppText variant="label" tone={target ? 'info' : 'neutral'} tabular>
        {target
          ? describe(task, target)
          : t('Drop on a driver, a time or a day')}
      </AppText>
      {!!warning && (
        <AppText variant="label" tone="trouble">
          {warning}
        </AppText>
      )}
    </>
  );
}
