// What shows while the plan is worked out.
import { plural } from '@vanward/shared';
import { StyleSheet } from 'react-native';
import MapScrollView from '../../../components/layout/map/MapScrollView';
import { AppText, Card, ProgressBar } from '../../../components/ui';
import { useProgress } from '../../../hooks/server/useProgress';
import { GUTTER } from '../../../theme/tokens';
import type { Choices } from './choices/useChoices';

interface PlanningStateProps {
  id: string;
  choices: Choices;
}

const describeWork = (taskCount: number, driverCount: number) =>
  plural(taskCount, {
    one: plural(driverCount, {
      one: 'Planning 1 task for 1 driver',
      other: drivers => `Planning 1 task for ${drivers} drivers`,
    }),
    other: tasks =>
      plural(driverCount, {
        one: `Planning ${tasks} tasks for 1 driver`,
        other: drivers => `Planning ${tasks} tasks for ${drivers} drivers`,
      }),
  });

export default function PlanningState({
  id,
  choices: { taskCount, chosenIds },
}: PlanningStateProps) {
  const progress = useProgress(id, 'Reading the day');
  return (
    <MapScrollView tabIndex={0}>
      <Card style={styles.card}>
        <AppText variant="heading" level={2}>
          {describeWork(taskCount, chosenIds.length)}
        </AppText>
        <ProgressBar {...progress} />
        <AppText tone="neutral">
          Nothing changes until you apply the plan.
        </AppText>
      </Card>
    </MapScrollView>
  );
}

const styles = StyleSheet.create({ card: { margin: GUTTER } });
