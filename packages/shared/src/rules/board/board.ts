// The tasks, routes and drivers that a dispatcher's change is made to.
import type { Member } from '../../api/people/team';
import type { Route } from '../../api/work/routes';
import type { Task } from '../../api/work/tasks';
import { routeKey } from '../routeSteps';

export type BoardRoute = Pick<
  Route,
  | 'driverId'
  | 'date'
  | 'version'
  | 'steps'
  | 'legs'
  | 'returnLegs'
  | 'departedAt'
>;

/** It need hold only the routes that a change touches, with all their tasks and the other half of each pair. */
export interface Board {
  tasks: Record<string, Task>;
  /** By `routeKey`. */
  routes: Record<string, BoardRoute>;
  drivers: Record<string, Member>;
}

/** A driver who has had no task that day has an empty route, at version 0. */
export const routeOn = (
  { routes }: Pick<Board, 'routes'>,
  { driverId, date }: Pick<Route, 'driverId' | 'date'>
): BoardRoute =>
  routes[routeKey({ driverId, date })] ?? {
    driverId,
    date,
    version: 0,
    steps: [],
    legs: [],
    returnLegs: [],
    departedAt: null,
  };
