// What shows while the plan is worked out.
import { countOf } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ProgressBar } from '../../../components/ui';
import { useProgress } from '../../../hooks/server/useProgress';
import { GUTTER, space } from '../../../theme/tokens';
import type { Choices } from './choices/useChoices';

interface PlanningStateProps {
  id: string;
  choices: Choices;
}

export default function PlanningState({
  id,
  choices: { taskCount, request },
}: PlanningStateProps) {
  const progress = useProgress(id, 'Reading the day');
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading" level={2}>
          Planning {countOf(taskCount, 'task')} for{' '}
          {countOf(request.driverIds.length, 'driver')}
        </AppText>
        <AppText tone="neutral">
          Nothing changes until you apply the plan.
        </AppText>
      </View>
      <ProgressBar {...progress} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { margin: GUTTER, gap: space.l } });
