// A day's stops, reloads and break: what is next, later and finished.
import {
  reloadsAndBreak,
  type Forecast,
  type ListedReload,
  type ReloadOrBreak,
} from '@vanward/shared';
import { isMadeReload, isStop, routeRows } from '../../../../helpers/routeRows';
import type { Day, Stop } from '../../parts/useMyDay';

export type Row = Stop | ReloadOrBreak;

export function listRows(day: Day, forecast: Forecast) {
  const { route, stops, next, finished } = day;
  const steps = reloadsAndBreak(
    route?.steps ?? [],
    stops.map(stop => stop.task),
    forecast
  );
  const rows = routeRows(stops, steps);
  const reload = steps.find(
    (step): step is ListedReload =>
      step.kind === 'reload' && step.number === day.reload?.number
  );

  const isNext = (row: Row) =>
    reload ? row === reload : isStop(row) && row.task === next?.task;
  const isFinished = (row: Row) =>
    isStop(row) ? finished.includes(row) : isMadeReload(row);
  return {
    reload,
    later: next ? rows.filter(row => !isFinished(row) && !isNext(row)) : [],
    finished: rows.filter(isFinished),
  };
}
