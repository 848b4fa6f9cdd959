// The views of a range's figures. One that would be empty is not offered.
import {
  breakdownApi,
  t,
  type analyticsApi,
  type EndpointOutput,
} from '@vanward/shared';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { StyleSheet, View } from 'react-native';
import ScreenSection from '../../../components/layout/ScreenSection';
import { EmptyState, TabStrip } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { usePanelWidth } from '../../../theme/textScale';
import { space } from '../../../theme/tokens';
import MeasureCard from './charts/MeasureCard';
import { measuresOf } from './charts/measures';
import type { ViewProps } from './openTasks';
import FiguresLoader from './parts/FiguresLoader';
import CardRow from './parts/CardRow';
import TaskTable from './table/TaskTable';
import ClientsView from './views/ClientsView';
import DriverComparison from './views/DriverComparison';
import OutcomeCards from './views/OutcomeCards';
import PlanView from './views/PlanView';
import ServiceView from './views/ServiceView';

interface DashboardProps extends ViewProps {
  figures: EndpointOutput<typeof analyticsApi.totals>;
  busy: boolean;
  viewName?: string;
  onViewChange: (viewName?: string) => void;
}

const TAB_WIDTH = 112;

export default function Dashboard({
  figures: { totals, days, driverIds, has },
  busy,
  viewName,
  onViewChange,
  ...view
}: DashboardProps) {
  const { filter, onOpen } = view;
  const { distanceUnit } = useOrganisation();
  const tabWidth = usePanelWidth(TAB_WIDTH);
  if (totals.tasks + totals.visits === 0)
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('No tasks on these days')}
        message={t(
          'Choose other days or another driver. Figures appear as drivers work their tasks.'
        )}
      />
    );

  const measures = measuresOf(totals, distanceUnit);
  const overview = {
    value: undefined,
    label: t('Overview'),
    content: (
      <>
        <OutcomeCards totals={totals} onOpen={onOpen} />
        <CardRow>
          {measures.map(measure => (
            <MeasureCard
              key={measure.key}
              measure={measure}
              totals={totals}
              days={days}
              onOpen={onOpen}
            />
          ))}
        </CardRow>
        <ScreenSection
          title={t('Tasks')}
          note={t(
            'A task that was visited more than once has a row for each visit.'
          )}
        >
          <TaskTable
            selection={filter}
            columnNames={['state', 'onTime', ...measures.map(({ key }) => key)]}
          />
        </ScreenSection>
      </>
    ),
  };
  const views = [
    overview,
    {
      value: 'drivers',
      label: t('Drivers'),
      content: driverIds.length > 1 && totals.visits > 0 && (
        <FiguresLoader
          endpoint={breakdownApi.drivers}
          input={{ query: filter }}
        >
          {({ drivers }) => (
            <DriverComparison drivers={drivers} onOpen={onOpen} />
          )}
        </FiguresLoader>
      ),
    },
    {
      value: 'service',
      label: t('Service', { context: 'quality of service' }),
      content: (totals.onTime + totals.late + totals.failed > 0 ||
        has.ratings) && (
        <ServiceView
          totals={totals}
          days={days}
          rated={has.ratings}
          {...view}
        />
      ),
    },
    {
      value: 'plan',
      label: t('Plan'),
      content: has.plans && <PlanView {...view} />,
    },
    {
      value: 'clients',
      label: t('By client'),
      content: has.clients && <ClientsView {...view} />,
    },
  ].filter(({ content }) => content);
  const shown = views.find(({ value }) => value === viewName) ?? overview;

  return (
    <View aria-busy={busy} style={styles.parts}>
      {views.length > 1 && (
        <View style={[styles.tabs, { maxWidth: views.length * tabWidth }]}>
          <TabStrip
            label={t('Views')}
            options={views}
            value={shown.value}
            onChange={onViewChange}
          />
        </View>
      )}
      {shown.content}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.l },
  tabs: { marginTop: -space.m },
});
