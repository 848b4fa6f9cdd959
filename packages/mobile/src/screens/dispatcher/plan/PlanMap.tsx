// The chosen drivers' routes as they are, or as the plan would have them.
import { t, type PlanRequest, type Proposal } from '@vanward/shared';
import { useMemo } from 'react';
import { useDevice } from '../../../device/DeviceProvider';
import type { MapInsets } from '../../../device/types';
import { useOrganisation } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import {
  selectMembersById,
  selectRoutes,
  selectTasksById,
} from '../../../store/live/liveSelectors';
import { unassignedPins, routeLines, routePins } from './planMarks';
import type { Viewpoint } from './preview/useViewpoint';

interface PlanMapProps {
  request: PlanRequest;
  proposal?: Proposal;
  viewpoint: Viewpoint;
  insets: MapInsets;
}

export default function PlanMap({
  request: { date, driverIds },
  proposal,
  viewpoint,
  insets,
}: PlanMapProps) {
  const { MapView } = useDevice();
  const { depots } = useOrganisation();
  const tasks = useAppSelector(selectTasksById);
  const members = useAppSelector(selectMembersById);
  const liveRoutes = useAppSelector(selectRoutes);
  const { side, driverId, taskId } = viewpoint;
  const planned = side === 'after' ? proposal : undefined;

  const routes = useMemo(() => {
    const shownIds = driverId ? [driverId] : driverIds;
    return (
      planned?.routes ?? liveRoutes.filter(route => route.date === date)
    ).filter(
      route => route.taskIds.length > 0 && shownIds.includes(route.driverId)
    );
  }, [planned, liveRoutes, date, driverId, driverIds]);
  const unassigned = useMemo(() => {
    if (driverId) return [];
    return planned
      ? planned.unplanned.flatMap(stop => tasks[stop.taskId] ?? [])
      : Object.values(tasks).filter(
          task => task.date === date && task.state === 'unassigned'
        );
  }, [planned, tasks, date, driverId]);

  const lines = useMemo(() => routeLines(routes, members), [routes, members]);
  const stops = useMemo(
    () => routePins(routes, members, tasks),
    [routes, members, tasks]
  );
  const pins = useMemo(
    () => [...stops, ...unassignedPins(unassigned)],
    [stops, unassigned]
  );
  const selectedIds = useMemo(() => (taskId ? [taskId] : []), [taskId]);
  // A stop that was left out for lying far away should not shrink the routes to a dot.
  const framed = planned && stops.length > 0 ? stops : pins;
  const key = `${date} ${proposal?.id} ${driverId}`;
  const fit = useMemo(() => ({ key, points: framed }), [key, framed]);

  return (
    <MapView
      accessibilityLabel={
        planned
          ? t('Map of the planned routes')
          : t('Map of the present routes')
      }
      pins={pins}
      depots={depots}
      lines={lines}
      fit={fit}
      insets={insets}
      selectedIds={selectedIds}
      focus={taskId ? tasks[taskId] : null}
      onPinPress={planned && viewpoint.showTask}
    />
  );
}
