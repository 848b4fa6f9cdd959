// A task's title, state, day and window, and whether the driver came in time.
import {
  arrivalOf,
  formatDate,
  formatDuration,
  formatWindow,
  secondsLate,
  toMillis,
  type TaskDetail,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, StateBadge } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { space } from '../../../theme/tokens';

interface TaskHeadlineProps {
  task: TaskDetail;
}

function renderPunctuality(task: TaskDetail) {
  const arrival = arrivalOf(task.events, task.driverId);
  if (!arrival || !task.windowEnd) return null;
  const lateS = secondsLate(task, toMillis(arrival.at));
  return lateS > 0 ? (
    <Badge tone="trouble" label={`${formatDuration(lateS)} late`} />
  ) : (
    <Badge tone="success" label="On time" />
  );
}

export default function TaskHeadline({ task }: TaskHeadlineProps) {
  const window = formatWindow(task, useOrganisation().timezone) ?? 'Any time';

  return (
    <View style={styles.headline}>
      <AppText variant="display" level={2} selectable>
        {task.title}
      </AppText>
      <View style={styles.facts}>
        <StateBadge state={task.state} />
        <AppText tone="neutral" tabular>
          {formatDate(task.date, 'ccc d LLL yyyy')}
        </AppText>
        <AppText weight={500} tabular>
          {window}
        </AppText>
        {renderPunctuality(task)}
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
