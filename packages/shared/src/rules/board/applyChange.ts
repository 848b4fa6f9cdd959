// What a dispatcher's change does to the board. The app shows this at once, and the server stores it.
import type { BoardChange, Move } from '../../api/work/routes';
import type { Task } from '../../api/work/tasks';
import { t, type Words } from '../../i18n/translate';
import { MESSAGES } from '../../messages';
import type { Moment } from '../forecast/situation';
import { isTask, isWaiting, type RouteStop } from '../routeSteps';
import { isOpen } from '../taskStates';
import type { Board } from './board';
import { BoardDraft } from './BoardDraft';
import { ChangeRefusal, invalid, staleRoute } from './ChangeRefusal';
import { editTask } from './editTask';
import { keepPairs } from './pairs';

const CANNOT_MOVE: Partial<Record<Task['state'], Words>> = {
  completed: () => t('A completed task cannot be moved'),
  failed: () => t('A failed task cannot be moved'),
  cancelled: () => t('A cancelled task cannot be moved'),
};

/** Each task that the change names, with the version that it expects. */
export const tasksNamedIn = ({
  edits = [],
  moves = [],
}: BoardChange): Pick<Task, 'id' | 'version'>[] => [
  ...edits,
  ...moves.flatMap(move => move.tasks),
];

/** The same order, except that a pickup comes up in front of its drop. */
function pickupsFirst(tasks: Task[]) {
  const byId = new Map(tasks.map(task => [task.id, task]));
  return [
    ...new Set(
      tasks.flatMap(task => [byId.get(task.pickupId ?? '') ?? task, task])
    ),
  ];
}

/** If a move that names no place takes the rest of one route to another that can reload: those tasks, with the reloads among them. */
function tripsMovedWhole(draft: BoardDraft, tasks: Task[], move: Move) {
  const [first, second] = tasks;
  if (!first || !second || move.beforeTaskId !== undefined) return undefined;
  const { driverId, date = first.date } = move;
  const [from, to] = [draft.route(first), draft.route({ driverId, date })];
  if (!from || from === to || !to?.canReload) return undefined;
  const ids = new Set(tasks.map(task => task.id));
  const isMoved = (stop: RouteStop) => !isTask(stop) || ids.has(stop.id);
  const ahead = from.stopsAhead;
  const stops = ahead.filter(isMoved);
  const isTheRest =
    stops.filter(isTask).length === ids.size &&
    ahead.filter(isWaiting).every(isMoved);
  return isTheRest && !stops.every(isTask) ? { stops, to } : undefined;
}

function moveTrips(
  draft: BoardDraft,
  { stops, to }: NonNullable<ReturnType<typeof tripsMovedWhole>>,
  { driverId, date }: Move
) {
  for (const stop of stops) {
    if (!isTask(stop)) {
      to.appendReload();
      continue;
    }
    const moved = editTask(stop, { driverId, date }, draft.moment);
    const dropIsThere = draft.dropsOf(stop).some(drop => to.has(drop.id));
    draft.save(stop, moved, dropIsThere ? {} : { beforeTaskId: null });
  }
}

function makeMove(draft: BoardDraft, move: Move) {
  const { driverId, date, beforeTaskId } = move;
  const tasks = pickupsFirst(move.tasks.map(({ id }) => draft.task(id)!));
  const trips = tripsMovedWhole(draft, tasks, move);
  if (trips) return moveTrips(draft, trips, move);

  // Several tasks that stay in their route are being put in that order.
  const isReorder =
    tasks.length > 1 &&
    tasks.every(
      task => task.driverId === driverId && task.date === (date ?? task.date)
    );
  const place = isReorder
    ? { ...move, beforeTaskId: beforeTaskId ?? null }
    : move;
  let placeExists = !beforeTaskId || !driverId;
  for (const task of tasks) {
    if (!isOpen(task.state))
      throw new ChangeRefusal('task_closed', CANNOT_MOVE[task.state]!);
    if (task.id === beforeTaskId)
      throw invalid('beforeTaskId', () =>
        t('A task cannot go in front of itself')
      );
    const moved = editTask(task, { driverId, date }, draft.moment);
    // Tasks of several days go to several routes, of which only one has the place.
    const hasPlace = !beforeTaskId || !!draft.route(moved)?.has(beforeTaskId);
    draft.save(task, moved, hasPlace ? place : {});
    placeExists ||= hasPlace;
  }
  if (!placeExists) throw staleRoute();
}

/** Throws a `ChangeRefusal` if any part cannot be made. Versions are those from before the change. */
export function applyChange(board: Board, change: BoardChange, moment: Moment) {
  const { edits = [], moves = [], orders = [] } = change;
  const isStale = tasksNamedIn(change).some(
    ({ id, version }) => board.tasks[id]?.version !== version
  );
  if (isStale) throw new ChangeRefusal('stale', MESSAGES.taskChanged);

  const draft = new BoardDraft(board, moment);
  for (const { id, fields } of edits) {
    const task = draft.task(id)!;
    draft.save(task, editTask(task, fields, moment));
  }
  for (const move of moves) makeMove(draft, move);
  keepPairs(draft, new Set(tasksNamedIn({ moves }).map(task => task.id)));
  for (const order of orders) {
    const route = draft.route(order)!;
    for (const task of route.reorder(order.steps))
      route.place(task, { otherHalf: draft.otherHalfOf(task) });
  }
  return draft.finish();
}

/** The same for tasks that are new, or already edited. */
export function placeTasks(board: Board, tasks: Task[], moment: Moment) {
  const draft = new BoardDraft(board, moment);
  for (const task of tasks) draft.note(task);
  for (const task of pickupsFirst(tasks))
    draft.save(board.tasks[task.id], task);
  keepPairs(draft, new Set());
  return draft.finish();
}
