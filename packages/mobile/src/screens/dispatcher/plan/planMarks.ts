// The pins and lines of some routes, and of the tasks that are in none.
import type { Member, Route, Task } from '@vanward/shared';
import type { MapLine } from '../../../device/types';
import { pathPoints } from '../../../helpers/pathPoints';
import { taskPin } from '../../../helpers/taskPin';
import { driverColour } from '../../../theme/driverColours';

type Drawn = Pick<Route, 'driverId' | 'taskIds' | 'polyline' | 'estimated'>;

export const routeLines = (routes: Drawn[], members: Record<string, Member>) =>
  routes.map(({ driverId, polyline, estimated }): MapLine => ({
    id: driverId,
    kind: 'route',
    colour: driverColour(members[driverId]?.colourIndex),
    estimated,
    points: pathPoints(polyline),
  }));

export const routePins = (
  routes: Drawn[],
  members: Record<string, Member>,
  tasks: Record<string, Task>
) =>
  routes.flatMap(({ driverId, taskIds }) => {
    const driver = members[driverId];
    return taskIds.flatMap((id, index) => {
      const task = tasks[id];
      if (!driver || !task || task.state === 'cancelled') return [];
      return {
        ...taskPin(task, index + 1, driverColour(driver.colourIndex)),
        title: `${index + 1}. ${task.title}, ${driver.name}`,
      };
    });
  });

export const unassignedPins = (tasks: Task[]) =>
  tasks.map(task =>
    taskPin({ ...task, state: 'unassigned' }, null, driverColour(undefined))
  );
