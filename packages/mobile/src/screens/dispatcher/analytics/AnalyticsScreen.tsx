// Analytics: driving time, loading time and distance on task, for some days and drivers.
import { analyticsFilterSchema } from '@vanward/shared';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { useToday } from '../../../hooks/useNow';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherTabProps } from '../../../navigation/dispatcherRoutes';
import Dashboard from './Dashboard';
import FilterControls from './filter/FilterControls';
import { formatRange, lastDays } from './filter/ranges';

export default function AnalyticsScreen({
  navigation,
  route,
}: DispatcherTabProps<'Analytics'>) {
  const wide = useWide();
  const usual = lastDays(30, useToday());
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
      actions={wide && controls}
      maxWidth={1440}
    >
      {!wide && controls}
      <Dashboard filter={filter} />
    </ScreenFrame>
  );
}
