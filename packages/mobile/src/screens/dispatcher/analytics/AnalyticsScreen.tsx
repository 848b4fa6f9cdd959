// Analytics: driving time, loading time and distance on task, for some days and drivers.
import { analyticsFilterSchema } from '@vanward/shared';
import Download from 'lucide-react-native/icons/download';
import { useExportItems } from '../../../components/exports/useExportItems';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { MenuButton } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherTabProps } from '../../../navigation/dispatcherRoutes';
import Dashboard from './Dashboard';
import FilterControls from './filter/FilterControls';
import { formatRange, usualRange } from './filter/ranges';

export default function AnalyticsScreen({
  navigation,
  route,
}: DispatcherTabProps<'Analytics'>) {
  const wide = useWide();
  const exportItems = useExportItems();
  const usual = usualRange(useOrganisation(), useToday());
  const filter = analyticsFilterSchema.safeParse({ ...usual, ...route.params })
    .data ?? { ...usual, driverId: undefined };
  const controls = (
    <FilterControls
      filter={filter}
      onChange={change => navigation.setParams({ ...filter, ...change })}
    />
  );

  return (
    <ScreenFrame
      title="Analytics"
      subtitle={formatRange(filter)}
      actions={
        <>
          {wide && controls}
          <MenuButton
            label="Export"
            icon={Download}
            variant="secondary"
            showLabel={wide}
            items={[exportItems.figures(filter), exportItems.tasks(filter)]}
          />
        </>
      }
      maxWidth={1440}
    >
      {!wide && controls}
      <Dashboard filter={filter} />
    </ScreenFrame>
  );
}
