// Which of a route's stops the list tucks away, so that the work ahead comes first.
import type { ReloadOrBreak, Task } from '@vanward/shared';
import { routeRows } from '../../../../helpers/routeRows';
import type { Day, Group } from './buildDay';
import type { ShownGroup, Stop } from './filters';

export type GroupId = Group['driverId'];

export interface Folds {
  collapsedIds: ReadonlySet<GroupId>;
  /** The groups whose earlier stops the dispatcher has asked to see. */
  unfoldedIds: ReadonlySet<GroupId>;
  earlierIds: ReadonlySet<string>;
}

export interface ListedGroup extends ShownGroup {
  /** Its stops, with the reloads and the break among them unless a filter hides any stop. */
  rows: (Stop | ReloadOrBreak)[];
  collapsed: boolean;
  /** The line that stands for the earlier stops. */
  fold: { count: number; open: boolean } | null;
}

const CROWDED_FROM_STOPS = 100;

/** Its routes would push one another far down the list. */
export function isCrowded({ groups }: Day) {
  const routes = groups.filter(
    ({ driver, tasks }) => driver && tasks.length > 0
  );
  return (
    routes.length > 1 &&
    routes.flatMap(route => route.tasks).length >= CROWDED_FROM_STOPS
  );
}

const isSettled = ({ state }: Task) =>
  state === 'completed' || state === 'cancelled';

/** The settled stops before the last completed one. Failures stay in view, and one stop alone saves no room. */
export function earlierStopIds({ tasks }: Pick<Group, 'tasks'>) {
  const latest = tasks.map(task => task.state).lastIndexOf('completed');
  const earlier = tasks.slice(0, Math.max(0, latest)).filter(isSettled);
  return earlier.length > 1 ? earlier.map(task => task.id) : [];
}

export function applyFolds(
  { group, stops }: ShownGroup,
  { collapsedIds, unfoldedIds, earlierIds }: Folds
): ListedGroup {
  if (collapsedIds.has(group.driverId))
    return { group, stops: [], rows: [], collapsed: true, fold: null };
  const later = stops.filter(({ task }) => !earlierIds.has(task.id));
  const count = stops.length - later.length;
  const open = unfoldedIds.has(group.driverId);
  const listed = open ? stops : later;
  const isWhole = stops.length === group.tasks.length;
  return {
    group,
    stops: listed,
    rows: routeRows(listed, isWhole ? group.reloadsAndBreak : []),
    collapsed: false,
    fold: count > 0 ? { count, open } : null,
  };
}
