// One driver's row of the timeline: what has happened at its true times, and then the forecast.
import {
  driverOn,
  isActive,
  loadsOf,
  reloadsIn,
  splitStops,
  stopsIn,
  toMillis,
  workingDay,
  type ForecastStep,
  type Load,
  type Member,
  type Moment,
  type RouteStep,
  type Task,
  type VisitTimes,
} from '@vanward/shared';

export interface Span {
  fromMs: number;
  toMs: number;
}

export type Block = Span & { past: boolean } & (
    | { kind: 'task'; task: Task; number: number; lateS: number }
    | { kind: 'break' | 'reload' | 'end'; task?: undefined }
  );

export interface Lane {
  driver: ReturnType<typeof driverOn>;
  tasks: readonly Task[];
  /** Null without set hours. */
  hours: Span | null;
  /** In order of time. */
  blocks: Block[];
  drives: (Span & { past: boolean })[];
  waits: Span[];
  /** How full the van is from here on. Above 1, it is overloaded. */
  loads: (Span & { share: number })[];
  peakLoad: Load;
  overloaded: boolean;
}

export interface LaneRoute {
  driver: Member;
  /** In route order, closed ones too. */
  tasks: readonly Task[];
  steps: readonly RouteStep[];
  ahead: readonly ForecastStep[];
}

const between = (from: string | number, to: string | number): Span => ({
  fromMs: toMillis(from),
  toMs: toMillis(to),
});
const lasts = ({ fromMs, toMs }: Span) => toMs > fromMs;
const arrivalOf = (step: ForecastStep) => step.startMs - step.waitMs;
const departureOf = (step: ForecastStep) => arrivalOf(step) - step.driveMs;

function blocksOf(
  { tasks, steps, ahead }: LaneRoute,
  latest: Map<string, VisitTimes>
) {
  const expected = new Map(
    ahead.flatMap(step => (step.kind === 'task' ? [[step.taskId, step]] : []))
  );
  const stops = tasks.flatMap((task, index): Block[] => {
    const { arrivedAt, endedAt } = latest.get(task.id) ?? {};
    const step = expected.get(task.id);
    const stop = { kind: 'task', task, number: index + 1 } as const;
    if (step) {
      const start = (isActive(task.state) && arrivedAt) || step.startMs;
      const span = between(start, step.endMs);
      return [{ ...stop, ...span, lateS: step.lateS, past: false }];
    }
    if (task.state !== 'completed' && task.state !== 'failed') return [];
    const end = endedAt ?? task.stateAt;
    return [
      { ...stop, ...between(arrivedAt ?? end, end), lateS: 0, past: true },
    ];
  });
  const madeReloads = reloadsIn(steps).flatMap(({ kind, doneAt }): Block[] =>
    doneAt ? [{ kind, ...between(doneAt, doneAt), past: true }] : []
  );
  const others = ahead.flatMap(({ kind, startMs, endMs }): Block[] =>
    kind === 'task' ? [] : [{ kind, ...between(startMs, endMs), past: false }]
  );
  return [...stops, ...madeReloads, ...others].sort(
    (a, b) => a.fromMs - b.fromMs || a.toMs - b.toMs
  );
}

/** Without a limit, the fullest moment of the day counts as a full van. */
function loadsAhead(
  { tasks, steps, ahead }: LaneRoute,
  { capacity, maxWeight }: Lane['driver']
) {
  const progress = splitStops(stopsIn(steps, tasks));
  const { peakLoad, ahead: aboard } = loadsOf(progress, tasks);
  const shareOf = ({ load, weight }: Load) =>
    Math.max(
      load && load / (capacity ?? peakLoad.load),
      weight && weight / (maxWeight ?? peakLoad.weight)
    );
  const loads = ahead.map((step, index) => {
    const before = ahead[index - 1];
    return {
      ...between(before?.endMs ?? departureOf(step), step.endMs),
      share: shareOf(before?.aboard ?? aboard[0]!),
    };
  });
  return {
    peakLoad,
    overloaded: shareOf(peakLoad) > 1,
    loads: loads.filter(({ share }) => share > 0),
  };
}

/** `visits` are the driver's own on that date. */
export function buildLane(
  { date, timezone, nowMs }: Moment & { date: string },
  route: LaneRoute,
  visits: readonly VisitTimes[]
): Lane {
  const { tasks, ahead } = route;
  const driver = driverOn(route.driver, date);
  const { startMs, endMs } = workingDay(route.driver, date, timezone);
  const latest = new Map(
    [...visits]
      .sort((a, b) => a.number - b.number)
      .map(visit => [visit.taskId, visit])
  );
  const underWay = latest.get(
    tasks.find(task => task.state === 'en_route')?.id ?? ''
  );
  const driven = visits.flatMap(visit => {
    const { startedAt, arrivedAt, endedAt } = visit;
    const until = arrivedAt ?? endedAt ?? (visit === underWay && nowMs);
    return startedAt && until
      ? { ...between(startedAt, until), past: true }
      : [];
  });
  const toDrive = ahead.map(step => ({
    ...between(
      underWay ? Math.max(nowMs, departureOf(step)) : departureOf(step),
      arrivalOf(step)
    ),
    past: false,
  }));
  return {
    driver,
    tasks,
    hours: endMs === null || driver.off ? null : between(startMs, endMs),
    blocks: blocksOf(route, latest),
    drives: [...driven, ...toDrive].filter(lasts),
    waits: ahead
      .map(step => between(arrivalOf(step), step.startMs))
      .filter(lasts),
    ...loadsAhead(route, driver),
  };
}
