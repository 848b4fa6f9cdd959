// Puts a day's reloads and break among the stops of its list.
import {
  reloadsAndBreak,
  type Forecast,
  type ListedReload,
  type ReloadOrBreak,
} from '@vanward/shared';
import type { Day, Stop } from '../../parts/useDay';

export type Row = Stop | ReloadOrBreak;

export const isStop = (row: Row) => 'task' in row;

export function listRows(day: Day, forecast: Forecast) {
  const { route, stops, next, finished } = day;
  const steps = reloadsAndBreak(
    route?.steps ?? [],
    stops.map(stop => stop.task),
    forecast
  );
  const before = (taskId: string | null) =>
    steps.filter(step => step.beforeTaskId === taskId);
  const rows = [
    ...stops.flatMap((stop): Row[] => [...before(stop.task.id), stop]),
    ...before(null),
  ];
  const reload = steps.find(
    (step): step is ListedReload =>
      step.kind === 'reload' && step.number === day.reload?.number
  );

  const isNext = (row: Row) =>
    reload ? row === reload : isStop(row) && row.task === next?.task;
  const isFinished = (row: Row) =>
    isStop(row)
      ? finished.includes(row)
      : row.kind === 'reload' && !!row.doneAt;
  return {
    reload,
    later: next ? rows.filter(row => !isFinished(row) && !isNext(row)) : [],
    finished: rows.filter(isFinished),
  };
}
