// A task's title, state, day and window, and whether the driver came in time.
import {
  closingVisit,
  formatDate,
  formatWindow,
  type TaskDetail,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import TaskBadge from '../../../components/door/TaskBadge';
import UrgentBadge from '../../../components/ui/content/UrgentBadge';
import { AppText } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { space } from '../../../theme/tokens';
import PunctualityBadge from './visits/PunctualityBadge';

interface TaskHeadlineProps {
  task: TaskDetail;
}

export default function TaskHeadline({ task }: TaskHeadlineProps) {
  const window = formatWindow(task, useOrganisation().timezone) ?? 'Any time';
  const visit =
    closingVisit(task.visits) ??
    task.visits.find(({ state }) => state === task.state);

  return (
    <View style={styles.headline}>
      <AppText variant="display" level={2} selectable>
        {task.title}
      </AppText>
      <View style={styles.facts}>
        <TaskBadge task={task} />
        <UrgentBadge task={task} />
        <AppText tone="neutral" tabular>
          {formatDate(task.date, 'ccc d LLL yyyy')}
        </AppText>
        <AppText weight={500} tabular>
          {window}
        </AppText>
        {visit && <PunctualityBadge visit={visit} />}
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
