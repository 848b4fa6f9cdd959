// The next stop, outlined, with its step right there.
import { isActive } from '@vanward/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import {
  AppIcon,
  AppText,
  Badge,
  PressArea,
  StateBadge,
  useToast,
} from '../../../components/ui';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import NavigateButton from '../parts/NavigateButton';
import StepButtons from '../parts/StepButtons';
import TaskFacts from '../parts/TaskFacts';
import { useTakeStep } from '../parts/useTakeStep';
import StopNumber from './StopNumber';
import type { Stop } from './useDay';

interface NextStopCardProps {
  stop: Stop;
  onOpen: (taskId: string) => void;
}

export default function NextStopCard({ stop, onOpen }: NextStopCardProps) {
  const { task } = stop;
  const { colours } = useTheme();
  const toast = useToast();
  const stepper = useTakeStep(({ id, title }) =>
    toast({
      message: 'Task completed',
      detail: title,
      action: { label: 'Add photo', onPress: () => onOpen(id) },
    })
  );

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
          <AppText variant="title" numberOfLines={2} style={styles.title}>
            {task.title}
          </AppText>
          {isActive(task.state) ? (
            <StateBadge state={task.state} />
          ) : (
            <Badge tone="info" label="Next" />
          )}
          <AppIcon icon={ChevronRight} size={18} colour={colours.icon} />
        </View>
        <AppText variant="lead" weight={400} numberOfLines={2}>
          {task.address}
        </AppText>
        <TaskFacts task={task} />
        {!!task.notes && (
          <AppText tone="neutral" numberOfLines={2}>
            {task.notes}
          </AppText>
        )}
      </PressArea>
      <StepButtons
        task={task}
        stepper={stepper}
        onTheWay={<NavigateButton to={task} />}
      />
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
  title: { flex: 1 },
});
