// Keeps the timeline's rows current. A change to one route builds and redraws no other.
import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useOrganisation } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import { selectVisits } from '../../../store/live/liveSelectors';
import { buildLane, type LaneRoute } from './lanes';

function createLaneBuilder(): typeof buildLane {
  const builders: Record<string, typeof buildLane> = {};
  return (moment, route, visits) =>
    (builders[route.driver.id] ??= lruMemoize(buildLane, shallowEqual))(
      moment,
      route,
      visits
    );
}

/** A driver who is off and has no work gets none. */
export function useLanes(
  routes: readonly LaneRoute[],
  date: string,
  nowMs: number
) {
  const { timezone } = useOrganisation();
  const visits = useAppSelector(selectVisits);
  const [build] = useState(createLaneBuilder);
  return useMemo(() => {
    const ofDay = visits.filter(visit => visit.date === date);
    return routes
      .map(route =>
        build(
          { date, timezone, nowMs },
          route,
          ofDay.filter(visit => visit.driverId === route.driver.id)
        )
      )
      .filter(
        ({ driver, tasks, drives }) =>
          !driver.off || tasks.length + drives.length > 0
      );
  }, [build, date, nowMs, routes, timezone, visits]);
}
