// What a dispatcher should look into on one day, the most pressing first.
import type { Member } from '../api/people/team';
import type { AttentionDay } from '../api/work/taskCalls';
import type { Task, TaskFlag } from '../api/work/tasks';
import { dateIn } from '../time';
import { otherHalves } from './board/pairs';
import { missingFromVan } from './door/parcels';
import type { Arrival } from './forecast/forecast';
import { secondsPastDue } from './forecast/itinerary';
import { isDayOver, type Moment } from './forecast/situation';
import { slotOf } from './messages/slots';
import type { Presence } from './presence';
import { isActive, isNotReached, isOpen, isUnstarted } from './taskStates';
import { driverOn } from './workingDay';

export type Concern =
  | { kind: 'no_contact' | 'invited'; driverId: string; sinceMs: number | null }
  | { kind: 'day_off'; driverId: string }
  | ({ kind: 'other_day' } & AttentionDay)
  | { kind: 'late'; task: Task; lateS: number }
  | {
      kind:
        | 'left_active'
        | 'unfinished'
        | 'drop_cancelled'
        | 'goods_elsewhere'
        | 'not_loaded'
        | 'not_dispatched'
        | 'slot_untold'
        | 'failed'
        | TaskFlag;
      task: Task;
    };

/** Why no one will work a route, by its driver. Null stands for Unassigned. */
type UnworkedRoutes = ReadonlyMap<string | null, 'off' | 'over'>;

interface AttentionInput {
  nowMs: number;
  tasks: readonly Task[];
  /** Of any day. Each keeps its driver from starting anything else. */
  leftActive?: readonly Task[];
  /** Of other days, since a rating often comes after its own is over. */
  poorlyRated?: readonly Task[];
  otherDays?: readonly AttentionDay[];
  unworked?: UnworkedRoutes;
  arrivals: ReadonlyMap<string, Arrival>;
  /** By driver. Empty for any day but today. */
  presences: ReadonlyMap<string, Presence>;
}

/** Under way on a day that is over or yet to come. */
export const isLeftActive = (
  { state, date }: Pick<Task, 'state' | 'date'>,
  driver: Member,
  moment: Moment
) =>
  isActive(state) &&
  (date > dateIn(moment.nowMs, moment.timezone) ||
    isDayOver(driver, date, moment));

/** Unassigned tasks can be taken until the last night shift ends. */
export function unworkedRoutes(
  drivers: readonly Member[],
  date: string,
  moment: Moment
): UnworkedRoutes {
  const isPast = date < dateIn(moment.nowMs, moment.timezone);
  const over = isPast
    ? drivers.filter(driver => isDayOver(driver, date, moment))
    : [];
  const routes = new Map<string | null, 'off' | 'over'>();
  for (const driver of drivers)
    if (driverOn(driver, date).off) routes.set(driver.id, 'off');
  for (const { id } of over) routes.set(id, 'over');
  if (isPast && over.length === drivers.length) routes.set(null, 'over');
  return routes;
}

export function listConcerns({
  nowMs,
  tasks,
  leftActive = [],
  poorlyRated = [],
  otherDays = [],
  unworked = new Map(),
  arrivals,
  presences,
}: AttentionInput): Concern[] {
  // A phone with no work left stops reporting by design.
  const busy = new Set(
    tasks.filter(task => isOpen(task.state)).map(task => task.driverId)
  );
  const absent = [...busy].flatMap(driverId =>
    driverId && unworked.get(driverId) === 'off'
      ? { kind: 'day_off' as const, driverId }
      : []
  );
  const silent = [...presences].flatMap(([driverId, { kind, sinceMs }]) =>
    (kind === 'no_contact' || kind === 'invited') && busy.has(driverId)
      ? { kind, driverId, sinceMs }
      : []
  );
  const unreviewed = tasks.filter(task => !task.reviewed);
  const failed = unreviewed
    .filter(task => task.state === 'failed' && !task.retriedAsId)
    .map(task => ({ kind: 'failed' as const, task }));
  const isUnfinished = ({ state, driverId }: Task) =>
    isUnstarted({ state }) && unworked.get(driverId) === 'over';
  const unfinished = unreviewed
    .filter(isUnfinished)
    .map(task => ({ kind: 'unfinished' as const, task }));
  const halves = otherHalves(tasks);
  const needless = unreviewed
    .filter(
      ({ id, pickupId, state }) =>
        !pickupId && isOpen(state) && halves.get(id)?.state === 'cancelled'
    )
    .map(task => ({ kind: 'drop_cancelled' as const, task }));
  const stuck = leftActive.map(task => ({
    kind: 'left_active' as const,
    task,
  }));
  const parted = unreviewed
    .filter(task => task.goodsWithId && isUnstarted(task))
    .map(task => ({ kind: 'goods_elsewhere' as const, task }));
  const unloaded = unreviewed
    .filter(task => isNotReached(task.state) && missingFromVan(task).length > 0)
    .map(task => ({ kind: 'not_loaded' as const, task }));
  const undispatched = unreviewed
    .filter(task => task.dispatchObstacle && task.state === 'unassigned')
    .map(task => ({ kind: 'not_dispatched' as const, task }));
  const misinformed = unreviewed
    .filter(
      task =>
        task.toldSlot &&
        isUnstarted(task) &&
        (task.toldSlot.undelivered || !slotOf(task))
    )
    .map(task => ({ kind: 'slot_untold' as const, task }));
  const displeased = poorlyRated.map(task => ({
    kind: 'poor_rating' as const,
    task,
  }));
  const flagged = unreviewed.flatMap(task =>
    task.flags
      .filter(flag => flag !== 'items_short' || !task.retriedAsId)
      .map(kind => ({ kind, task }))
  );
  const late = tasks
    .filter(task => isNotReached(task.state) && !isUnfinished(task))
    .map(task => ({
      kind: 'late' as const,
      task,
      lateS: arrivals.get(task.id)?.lateS ?? secondsPastDue(task, nowMs),
    }))
    .filter(({ lateS }) => lateS > 0)
    .sort((a, b) => b.lateS - a.lateS);
  return [
    ...stuck,
    ...absent,
    ...silent,
    ...undispatched,
    ...failed,
    ...unfinished,
    ...needless,
    ...parted,
    ...unloaded,
    ...flagged,
    ...displeased,
    ...misinformed,
    ...late,
    ...otherDays.map(day => ({ kind: 'other_day' as const, ...day })),
  ];
}
