// Analytics: how the work went, for some days and drivers.
import {
  analyticsApi,
  analyticsFilterSchema,
  t,
  type AnalyticsFilter,
} from '@vanward/shared';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useExportItems } from '../../../components/exports/useExportItems';
import { useSenderExport } from '../../../components/exports/useSenderExport';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { MenuButton } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherTabProps } from '../../../navigation/dispatcherRoutes';
import Dashboard from './Dashboard';
import FilterControls from './filter/FilterControls';
import { formatRange, usualRange } from './filter/ranges';
import RangeSheet from './filter/RangeSheet';
import FiguresLoader from './parts/FiguresLoader';

export default function AnalyticsScreen({
  navigation,
  route,
}: DispatcherTabProps<'Analytics'>) {
  const wide = useWide();
  const exportItems = useExportItems();
  const usual = usualRange(useOrganisation(), useToday());
  const asked = analyticsFilterSchema.safeParse({ ...usual, ...route.params });
  const filter = asked.data ?? { ...usual, driverId: undefined };
  const senderExport = useSenderExport(filter);
  const [choosingDays, setChoosingDays] = useState(false);
  // Days that nobody chose stay out of the address, so that they move on overnight. A faulty address is replaced.
  const handleChange = (change: Partial<AnalyticsFilter>) =>
    navigation.setParams(asked.success ? change : { ...filter, ...change });
  const controls = (
    <FilterControls
      filter={filter}
      onChange={handleChange}
      onOtherDays={() => setChoosingDays(true)}
    />
  );

  return (
    <ScreenFrame
      title={t('Analytics')}
      subtitle={formatRange(filter)}
      actions={
        <>
          {wide && controls}
          <MenuButton
            label={t('Export', { context: 'verb' })}
            icon={Download}
            variant="secondary"
            showLabel={wide}
            items={[
              exportItems.figures(filter),
              exportItems.visits(filter),
              exportItems.tasks(filter),
              senderExport.item,
            ]}
          />
        </>
      }
      maxWidth={1440}
    >
      {!wide && controls}
      <FiguresLoader endpoint={analyticsApi.totals} input={{ query: filter }}>
        {(figures, busy) => (
          <Dashboard
            figures={figures}
            busy={busy}
            filter={filter}
            viewName={route.params?.view}
            onViewChange={view => navigation.setParams({ view })}
            onOpen={selection =>
              navigation.navigate('FigureTasks', { ...filter, ...selection })
            }
          />
        )}
      </FiguresLoader>
      {senderExport.sheet}
      {choosingDays && (
        <RangeSheet
          filter={filter}
          onChange={handleChange}
          onClose={() => setChoosingDays(false)}
        />
      )}
    </ScreenFrame>
  );
}
