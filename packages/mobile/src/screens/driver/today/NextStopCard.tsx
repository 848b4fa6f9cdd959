// The next stop, outlined, with its step right there.
import { isActive, type Arrival } from '@vanward/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppIcon,
  AppText,
  Badge,
  PressArea,
  StateBadge,
} from '../../../components/ui';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import TaskFacts from '../parts/TaskFacts';
import StopNumber from './StopNumber';
import type { Stop } from './useDay';

interface NextStopCardProps {
  stop: Stop;
  arrival?: Arrival;
  onOpen: (taskId: string) => void;
  children: ReactNode;
}

export default function NextStopCard({
  stop,
  arrival,
  onOpen,
  children,
}: NextStopCardProps) {
  const { task } = stop;
  const { colours } = useTheme();

  return (
    <View
      role="region"
      aria-label="Next stop"
      style={[
        styles.card,
        { borderColor: colours.link, backgroundColor: colours.card },
      ]}
    >
      <PressArea
        fill="transparent"
        onPress={() => onOpen(task.id)}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <StopNumber stop={stop} />
          <View style={styles.titles}>
            <AppText variant="title" numberOfLines={2} style={styles.title}>
              {task.title}
            </AppText>
            {isActive(task.state) ? (
              <StateBadge state={task.state} />
            ) : (
              <Badge tone="info" label="Next" />
            )}
          </View>
          <AppIcon icon={ChevronRight} size={18} colour={colours.icon} />
        </View>
        <AppText variant="lead" weight={400} numberOfLines={2}>
          {task.address}
        </AppText>
        <TaskFacts task={task} arrival={arrival} />
        {!!task.notes && (
          <AppText tone="neutral" numberOfLines={2}>
            {task.notes}
          </AppText>
        )}
      </PressArea>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.m,
    padding: space.l - 2,
    borderWidth: 2,
    borderRadius: radius.card + 2,
  },
  summary: { gap: space.s - 2, borderRadius: radius.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  // A long title keeps the whole width, and the badge drops below it.
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: space.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
