// What shows while the plan is worked out.
import { t } from '@vanward/shared';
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

export default function PlanningState({
  id,
  choices: { taskCount, chosenIds },
}: PlanningStateProps) {
  const progress = useProgress(id, t('Reading the day'));
  return (
    <MapScrollView tabIndex={0}>
      <Card style={styles.card}>
        <AppText variant="heading" level={2}>
          {t(
            'Planning {tasks, plural, one {# task} other {# tasks}} for {drivers, plural, one {# driver} other {# drivers}}',
            { tasks: taskCount, drivers: chosenIds.length }
          )}
        </AppText>
        <ProgressBar {...progress} />
        <AppText tone="neutral">
          {t('Nothing changes until you apply the plan.')}
        </AppText>
      </Card>
    </MapScrollView>
  );
}

const styles = StyleSheet.create({ card: { margin: GUTTER } });
