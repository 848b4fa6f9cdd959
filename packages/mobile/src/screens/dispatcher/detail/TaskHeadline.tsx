// A task's expected time, title, state, day and window, and whether the driver came in time.
import {
  closingVisit,
  formatDate,
  formatDue,
  formatWindow,
  slotOf,
  t,
  type TaskDetail,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import TaskBadge from '../../../components/door/TaskBadge';
import { describeToldSlot } from '../../../components/tasks/taskWords';
import UrgentBadge from '../../../components/ui/content/UrgentBadge';
import { AppText, Badge } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { space } from '../../../theme/tokens';
import ExpectedTime from './ExpectedTime';
import PunctualityBadge from './visits/PunctualityBadge';

interface TaskHeadlineProps {
  task: TaskDetail;
}

export default function TaskHeadline({ task }: TaskHeadlineProps) {
  const { timezone } = useOrganisation();
  const slot = slotOf(task);
  const window = formatWindow(task, timezone) ?? t('Any time');
  const visit =
    closingVisit(task.visits) ??
    task.visits.find(({ state }) => state === task.state);

  return (
    <View style={styles.headline}>
      <ExpectedTime id={task.id} />
      <AppText variant="display" level={2} selectable>
        {task.title}
      </AppText>
      <View style={styles.facts}>
        <TaskBadge task={task} />
        <UrgentBadge task={task} />
        <AppText tone="neutral" tabular>
          {formatDate(task.date, 'mediumWithYear')}
        </AppText>
        <AppText weight={500} tabular>
          {window}
        </AppText>
        {!!task.reference && (
          <AppText tone="neutral" selectable>
            {t('Reference {reference}', { reference: task.reference })}
          </AppText>
        )}
        {slot && (
          <Badge
            tone={task.toldSlot?.undelivered ? 'trouble' : 'info'}
            label={formatDue(task, timezone)!}
          />
        )}
        {task.toldSlot && !slot && (
          <Badge
            tone="progress"
            label={describeToldSlot(task.toldSlot, timezone)}
          />
        )}
        {visit && !visit.mistakeReason && <PunctualityBadge visit={visit} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.s, paddingBottom: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    rowGap: space.xs,
  },
});
