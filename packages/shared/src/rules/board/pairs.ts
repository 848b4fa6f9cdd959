// A linked pickup and drop: on one day they have one driver, and they move together.
import { distinctSkills } from '../../api/fields';
import type { Task } from '../../api/work/tasks';
import { t } from '../../i18n/translate';
import { routeKey } from '../routeSteps';
import { isMissed, isOpen } from '../taskStates';
import type { BoardDraft } from './BoardDraft';
import { ChangeRefusal, invalid } from './ChangeRefusal';
import { editTask, isSameValue } from './editTask';

interface Pair {
  pickup: Task;
  drop: Task;
}

/** What belongs to the job as a whole, and so is the same on both halves. */
export const JOB_FIELDS = [
  'load',
  'weight',
  'skills',
  'priority',
  'items',
] as const;
type Job = Pick<Task, (typeof JOB_FIELDS)[number]>;

/** The open drops whose pair the change has touched. */
function touchedDrops(draft: BoardDraft) {
  const ids = [...draft.changed.values()].flatMap(task => {
    const types = [task.type, draft.board.tasks[task.id]?.type];
    const drops = types.includes('pickup') ? draft.dropsOf(task) : [];
    const isDrop = task.pickupId && isOpen(task.state);
    return [...(isDrop ? [task] : []), ...drops].map(drop => drop.id);
  });
  return new Set(ids);
}

function checkLink(draft: BoardDraft, { pickup, drop }: Pair) {
  if (pickup.type !== 'pickup' || drop.type === 'pickup') {
    const wasLinked = draft.board.tasks[drop.id]?.pickupId === pickup.id;
    throw invalid(wasLinked ? 'type' : 'pickupId', () =>
      t('A pair links one pickup to one delivery or service')
    );
  }
  if (draft.dropsOf(pickup).length > 1)
    throw invalid('pickupId', () => t('That pickup already has a drop'));
}

function checkTogether({ pickup, drop }: Pair) {
  if (drop.date < pickup.date) {
    throw new ChangeRefusal(
      'drop_before_pickup',
      () =>
        t('“{task}” cannot be on a day before its pickup', {
          task: drop.title,
        }),
      'date'
    );
  }
  if (drop.date === pickup.date && drop.driverId !== pickup.driverId) {
    throw new ChangeRefusal(
      'pair_split',
      () =>
        t('“{task}” must have the same driver as its pickup', {
          task: drop.title,
        }),
      'driverId'
    );
  }
}

const greaterNeed = ({ pickup, drop }: Pair): Job => ({
  load: Math.max(pickup.load, drop.load),
  weight: Math.max(pickup.weight, drop.weight),
  skills: distinctSkills([...pickup.skills, ...drop.skills]),
  priority: pickup.priority === 'urgent' ? 'urgent' : drop.priority,
  items: drop.items.length > 0 ? drop.items : pickup.items,
});

/** What is changed on one half goes to the other. Where both give a value, as two that are newly linked do, the greater need counts. */
function shareJob(draft: BoardDraft, pair: Pair) {
  const { tasks } = draft.board;
  const halves = [pair.pickup, pair.drop];
  const job: Partial<Job> = greaterNeed(pair);
  if (tasks[pair.drop.id]?.pickupId === pair.pickup.id) {
    for (const name of JOB_FIELDS) {
      const [edited, alsoEdited] = halves.filter(
        half => !isSameValue(half[name], tasks[half.id]?.[name])
      );
      if (edited && !alsoEdited) Object.assign(job, { [name]: edited[name] });
    }
  }
  // Halves that each had a list of their own keep it.
  const [one = [], other = []] = halves.map(
    half => (tasks[half.id] ?? half).items
  );
  if (one.length > 0 && other.length > 0 && !isSameValue(one, other))
    delete job.items;
  for (const half of halves) {
    const shared = editTask(half, job, draft.moment);
    if (shared !== half) draft.save(half, shared);
  }
}

/** The half that the change moved, then the half that it left alone. Of a new pair, the half with a driver leads. */
function leaderFirst(draft: BoardDraft, pair: Pair, movedIds: Set<string>) {
  const { tasks } = draft.board;
  const isNew = tasks[pair.drop.id]?.pickupId !== pair.pickup.id;
  const leads = (half: Task) =>
    isNew
      ? half.driverId !== null
      : movedIds.has(half.id) || routeKey(half) !== routeKey(tasks[half.id]!);
  const halves = [pair.pickup, pair.drop];
  return [halves.find(leads), halves.find(half => !leads(half))];
}

/** A move takes both halves to its day. An edit may put the pickup on an earlier day than the drop. */
function follow(draft: BoardDraft, pair: Pair, movedIds: Set<string>) {
  const [leader, follower] = leaderFirst(draft, pair, movedIds);
  if (!leader || !follower || routeKey(leader) === routeKey(follower)) return;
  const { driverId, date } = leader;
  const sharedDay = draft.board.tasks[leader.id]?.date === follower.date;
  const takesDay = movedIds.has(leader.id) || pair.drop.date < pair.pickup.date;
  if (date !== follower.date && !(sharedDay && takesDay)) return;
  const moved = editTask(follower, { driverId, date }, draft.moment);
  draft.save(follower, moved, { follows: true });
}

/** Once the pickup is made the drop may move, and then names the driver who holds its goods. */
function trackGoods(draft: BoardDraft, { pickup, drop }: Pair) {
  const before = draft.board.tasks[drop.id];
  const isWithGoods = (task?: Task) =>
    !!task && routeKey(task) === routeKey(pickup);
  if (isWithGoods(before) === isWithGoods(drop)) return;
  const goodsWithId = isWithGoods(drop) ? null : pickup.driverId;
  draft.save(drop, { ...drop, goodsWithId, reviewed: false });
}

/** A drop that is linked anew, or unlinked, no longer says what became of its former pickup. */
function followNewLinks(draft: BoardDraft) {
  for (const drop of [...draft.changed.values()]) {
    const formerId = draft.board.tasks[drop.id]?.pickupId ?? null;
    if (drop.pickupId === formerId || !isOpen(drop.state)) continue;
    const pickup = draft.task(drop.pickupId ?? '');
    const { flags, goodsWithId } = afterPickup(drop, pickup);
    // A second try already names the driver who was left with its goods.
    const knowsHolder = !formerId && pickup?.state === 'completed';
    draft.save(drop, {
      ...drop,
      flags,
      goodsWithId: (knowsHolder && drop.goodsWithId) || goodsWithId,
      reviewed: false,
    });
  }
}

/** Brings the other half of each touched pair along, or refuses the change. `movedIds` are the tasks that its moves name. */
export function keepPairs(draft: BoardDraft, movedIds: Set<string>) {
  followNewLinks(draft);
  for (const id of touchedDrops(draft)) {
    const drop = draft.task(id)!;
    const pickup = draft.task(drop.pickupId!);
    if (!pickup) {
      // The board may not reach back to the day of a pickup that was linked before.
      if (draft.board.tasks[id]?.pickupId === drop.pickupId) continue;
      throw invalid('pickupId', () => t('That pickup does not exist'));
    }
    const pair = () => ({
      pickup: draft.task(pickup.id)!,
      drop: draft.task(id)!,
    });
    checkLink(draft, pair());
    // The rest of a drop carries less than its pickup did.
    if (isOpen(pickup.state) || !drop.retryOfId) shareJob(draft, pair());
    if (pickup.state === 'completed') trackGoods(draft, pair());
    if (!isOpen(pickup.state)) continue;
    follow(draft, pair(), movedIds);
    checkTogether(pair());
  }
}

/** Each linked task's other half, by id. Of a pickup's several drops, the one that is open or made counts. */
export function otherHalves<
  Linked extends Pick<Task, 'id' | 'pickupId' | 'state'>,
>(tasks: readonly Linked[]) {
  const byId = new Map(tasks.map(task => [task.id, task]));
  const halves = new Map<string, Linked>();
  for (const drop of tasks) {
    const pickup = byId.get(drop.pickupId ?? '');
    if (!pickup) continue;
    halves.set(drop.id, pickup);
    if (!halves.has(pickup.id) || !isMissed(drop)) halves.set(pickup.id, drop);
  }
  return halves;
}

type Half = Pick<Task, 'state' | 'driverId' | 'date' | 'flags' | 'goodsWithId'>;

/** What an open drop says of its pickup. A completion can arrive late, from a driver who no longer has the pair. */
export function afterPickup(drop: Half, pickup?: Half) {
  const isParted =
    pickup?.state === 'completed' &&
    drop.date === pickup.date &&
    drop.driverId !== pickup.driverId;
  const flags: Half['flags'] = drop.flags.filter(
    flag => flag !== 'pickup_missed'
  );
  if (pickup && isMissed(pickup)) flags.push('pickup_missed');
  return { flags, goodsWithId: isParted ? pickup.driverId : null };
}

/** Names a half of a pair in a route's list, where the other half may have a stop number. */
export function pairLabel({ pickupId }: Task, otherNumber?: number) {
  if (!otherNumber) return pickupId ? t('Drop') : t('Pickup');
  return pickupId
    ? t('Drop from stop {number}', { number: otherNumber })
    : t('Pickup for stop {number}', { number: otherNumber });
}
