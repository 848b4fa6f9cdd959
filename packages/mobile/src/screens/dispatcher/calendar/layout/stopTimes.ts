// When each stop of a route is expected, or was closed.
import {
  dateIn,
  forecastRoute,
  formatDate,
  formatTime,
  forPlanning,
  isDayOver,
  stateLabels,
  t,
  toMillis,
  type RouteSituation,
  type Task,
} from '@vanward/shared';
import { minuteOn } from '../../../../helpers/taskWindow';
import { OFFICE_HOURS, type Span } from './bands';

export interface StopTime extends Span {
  words: string;
  /** It is expected after its window. */
  late?: boolean;
}

const closedInOrder = (tasks: readonly Task[]) =>
  tasks
    .filter(({ state }) => state === 'completed' || state === 'failed')
    .sort((a, b) => toMillis(a.stateAt) - toMillis(b.stateAt));

/** "Completed" is too long for a narrow column. */
const withState = (when: string, { state }: Task) =>
  [
    when,
    state === 'completed'
      ? t('Done', { context: 'state' })
      : stateLabels()[state],
  ].join(' · ');

/** By task id. A cancelled stop has none. */
export function timeStops(situation: RouteSituation) {
  const { date, timezone, driver, tasks } = situation;
  const times = new Map<string, StopTime>();
  const minuteOf = (ms: number) => minuteOn(date, ms, timezone);

  // A closed stop ends at its true time. One closed on another day goes before or after the day's work.
  let [free, workedMs] = [0, 0];
  for (const task of closedInOrder(tasks)) {
    const ms = toMillis(task.stateAt);
    const sooner = minuteOf(ms) < 0;
    if (sooner || isDayOver(driver, date, { nowMs: ms, timezone })) {
      const at = sooner ? OFFICE_HOURS.from : Math.max(free, OFFICE_HOURS.to);
      const day = formatDate(dateIn(ms, timezone), 'short');
      times.set(task.id, { from: at, to: at, words: withState(day, task) });
      continue;
    }
    const to = minuteOf(ms);
    times.set(task.id, {
      from: Math.max(free, to - task.durationMin),
      to,
      words: withState(formatTime(ms, timezone), task),
    });
    [free, workedMs] = [to, ms];
  }

  // What a past day left undone follows its last closed stop.
  const planned = forPlanning(situation);
  const { steps, arrivals } = forecastRoute({
    ...planned,
    nowMs: Math.max(planned.nowMs, workedMs),
  });
  function describe(task: Task, ms: number, late: boolean) {
    const time = formatTime(ms, timezone);
    if (planned !== situation) return t('Not done');
    if (late) return t('{time}, late', { time });
    if (task.state === 'assigned')
      return t('About {time}', { time, context: 'approximately' });
    return arrivals.has(task.id)
      ? withState(time, task)
      : stateLabels()[task.state];
  }
  const byId = new Map(tasks.map(task => [task.id, task]));
  for (const step of steps) {
    const task = step.kind === 'task' && byId.get(step.taskId);
    if (!task) continue;
    const late =
      planned === situation && task.state === 'assigned' && step.lateS > 0;
    times.set(task.id, {
      from: minuteOf(step.startMs),
      to: minuteOf(step.endMs),
      words: describe(task, step.startMs, late),
      late,
    });
  }
  return times;
}
