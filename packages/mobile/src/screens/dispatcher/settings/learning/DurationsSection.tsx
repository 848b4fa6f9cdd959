// The time at the door of each type of task.
import {
  formatDuration,
  t,
  TASK_TYPES,
  VISITS_TO_LEARN,
  type TaskType,
  type UsualDuration,
} from '@vanward/shared';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { describeDurationSource } from '../../../../components/learning/useUsualDuration';
import { Card, ListRow } from '../../../../components/ui';
import { typeLabels } from '../../../../helpers/words/taskTypes';

interface DurationsSectionProps {
  durations: Record<TaskType, UsualDuration>;
}

const describe = (usual: UsualDuration) =>
  usual.source === 'default' && usual.visits > 0
    ? t(
        'The standard time, with {count, number} of {needed, number} visits so far',
        { count: usual.visits, needed: VISITS_TO_LEARN }
      )
    : describeDurationSource(usual);

export default function DurationsSection({ durations }: DurationsSectionProps) {
  return (
    <ScreenSection
      title={t('Time at the door')}
      note={t(
        'A client in your list gets a time of their own after {needed, number} visits. A duration that someone typed is never replaced.',
        { needed: VISITS_TO_LEARN }
      )}
    >
      <Card rows>
        {TASK_TYPES.map(type => (
          <ListRow
            key={type}
            title={typeLabels()[type]}
            detail={describe(durations[type])}
            value={formatDuration(durations[type].durationMin * 60)}
          />
        ))}
      </Card>
    </ScreenSection>
  );
}
