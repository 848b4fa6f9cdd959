// The time at the door of each type of task.
import {
  formatCount,
  formatDuration,
  TASK_TYPES,
  VISITS_TO_LEARN,
  type TaskType,
  type UsualDuration,
} from '@vanward/shared';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { describeGrounds } from '../../../../components/learning/useUsualDuration';
import { Card, ListRow } from '../../../../components/ui';
import { typeLabels } from '../../../../helpers/words/taskTypes';

interface DurationsSectionProps {
  durations: Record<TaskType, UsualDuration>;
}

const describe = (usual: UsualDuration) =>
  usual.source === 'default' && usual.visits > 0
    ? `The standard time, with ${formatCount(usual.visits)} of ${VISITS_TO_LEARN} visits so far`
    : describeGrounds(usual);

export default function DurationsSection({ durations }: DurationsSectionProps) {
  return (
    <ScreenSection
      title="Time at the door"
      note={`A client in your list gets a time of their own after ${VISITS_TO_LEARN} visits. A duration that someone typed is never replaced.`}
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
