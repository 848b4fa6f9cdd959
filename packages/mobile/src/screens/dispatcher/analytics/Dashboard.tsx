// The totals, charts and tasks that a filter takes in.
import { analyticsApi, type AnalyticsFilter } from '@vanward/shared';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, LoadingState } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { space } from '../../../theme/tokens';
import MeasureCard from './charts/MeasureCard';
import { measuresIn } from './charts/measures';
import OutcomeCards from './OutcomeCards';
import TasksSection from './table/TasksSection';
import { useFreshQuery } from './useFreshQuery';

interface DashboardProps {
  filter: AnalyticsFilter;
}

export default function Dashboard({ filter }: DashboardProps) {
  const { distanceUnit } = useOrganisation();
  const { data, error, fetching, refetch } = useFreshQuery(
    analyticsApi.totals,
    { query: filter }
  );

  if (error)
    return (
      <ErrorState
        title="The figures could not be loaded"
        error={error}
        onRetry={refetch}
      />
    );
  if (!data) return <LoadingState />;
  if (data.totals.tasks + data.totals.visits === 0)
    return (
      <EmptyState
        icon={ChartColumn}
        title="No tasks on these days"
        message="Choose other days or another driver. Figures appear as drivers work their tasks."
      />
    );

  return (
    <>
      <View aria-busy={fetching} style={styles.cards}>
        <OutcomeCards totals={data.totals} />
        <View style={[styles.cards, styles.charts]}>
          {measuresIn(distanceUnit).map(measure => (
            <MeasureCard key={measure.key} measure={measure} {...data} />
          ))}
        </View>
      </View>
      <TasksSection filter={filter} />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.l },
  charts: { flexDirection: 'row', flexWrap: 'wrap' },
});
