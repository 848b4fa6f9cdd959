// A proposal as the board and the timeline take a day.
import {
  adjustDriver,
  routeKey,
  routeOn,
  toMillis,
  type Board,
  type ForecastStep,
  type PlannedStep,
  type Proposal,
} from '@vanward/shared';
import { stopsOf } from '../../../../store/board/changes';
import type { LaneRoute } from '../../timeline/lanes';

const forecastStepOf = ({
  kind,
  taskId,
  ...step
}: PlannedStep): ForecastStep => ({
  driveMs: step.driveS * 1000,
  waitMs: step.waitS * 1000,
  startMs: toMillis(step.startAt),
  endMs: toMillis(step.endAt),
  lateS: step.lateS,
  aboard: step.aboard,
  ...(kind === 'task' ? { kind, taskId: taskId! } : { kind }),
});

export function plannedDay(live: Board, proposal: Proposal, timezone: string) {
  const { date, adjustments } = proposal;
  const board: Board = { tasks: {}, routes: {}, drivers: {} };
  const routes: LaneRoute[] = [];
  for (const { driverId, taskIds, schedule, ...planned } of proposal.routes) {
    const member = live.drivers[driverId];
    if (!member) continue;
    const driver = adjustDriver(member, date, adjustments, timezone);
    const route = { ...routeOn(live, { driverId, date }), ...planned };
    board.drivers[driverId] = driver;
    board.routes[routeKey(route)] = route;
    for (const task of taskIds.flatMap(id => live.tasks[id] ?? [])) {
      const state = task.state === 'unassigned' ? 'assigned' : task.state;
      board.tasks[task.id] = { ...task, driverId, state };
    }
    routes.push({
      driver,
      tasks: stopsOf(board, route),
      steps: route.steps,
      ahead: schedule.map(forecastStepOf),
    });
  }
  return { id: proposal.id, board, routes };
}
