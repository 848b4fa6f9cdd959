// Gives a visit what was planned for it when its van set out.
import type { RouteRow } from '../rows/routeRows';
import type { VisitRow } from '../rows/visitRows';

/** A stop that joined its route later has no plan. */
export function withPlan(
  visit: VisitRow,
  routes: readonly RouteRow[]
): VisitRow {
  const { taskId, state, arrivedAt, endedAt } = visit;
  const route = routes.find(
    ({ driverId, date }) => driverId === visit.driverId && date === visit.date
  );
  const planned = route?.plan?.[taskId];
  if (!planned || (endedAt && endedAt < route.departedAt!)) return visit;

  const { arrivalMs, waitS, driveS, doorS } = planned;
  const offS =
    arrivedAt && arrivalMs && state !== 'put_back'
      ? Math.round((arrivedAt.getTime() - arrivalMs) / 1000)
      : null;
  return {
    ...visit,
    plannedArrivalAt: arrivalMs ? new Date(arrivalMs) : null,
    plannedDriveSeconds: arrivalMs && driveS,
    plannedDoorSeconds: doorS,
    // A van that comes during a planned wait is not early.
    delaySeconds: offS && offS < 0 ? Math.min(0, offS + waitS) : offS,
  };
}
