// A board while a change is made to it. The board itself is left as it was.
import type { Move } from '../../api/work/routes';
import type { Task } from '../../api/work/tasks';
import { toIso } from '../../time';
import type { Moment } from '../forecast/situation';
import { isWaiting, routeKey, type RouteDay } from '../routeSteps';
import { isOpen } from '../taskStates';
import { WINDOW_FIELDS } from '../windows';
import { routeOn, type Board } from './board';
import { placeFinder } from './findPlace';
import { RouteDraft } from './RouteDraft';

/** How a task comes to be placed: by a move, which may name the place, or behind its other half. */
type Cause = Pick<Move, 'beforeTaskId' | 'beforeReload'> & {
  follows?: boolean;
};

const PLACING_FIELDS = [...WINDOW_FIELDS, 'pickupId'] as const;

export class BoardDraft {
  readonly changed = new Map<string, Task>();
  private readonly routes = new Map<string, RouteDraft>();
  private readonly findPlace = placeFinder();
  private dropIds?: Map<string, Set<string>>;

  constructor(
    readonly board: Board,
    readonly moment: Moment
  ) {}

  task(id: string) {
    return this.changed.get(id) ?? this.board.tasks[id];
  }

  /** Unassigned has no route. */
  route({ driverId, date }: RouteDay) {
    if (!driverId) return undefined;
    const key = routeKey({ driverId, date });
    if (!this.routes.has(key)) {
      const route = routeOn(this.board, { driverId, date });
      this.routes.set(
        key,
        new RouteDraft(route, this.board, this.moment, this.findPlace)
      );
    }
    return this.routes.get(key);
  }

  private noteLink({ id, pickupId }: Task) {
    if (pickupId && this.dropIds)
      this.dropIds.set(pickupId, new Set(this.dropIds.get(pickupId)).add(id));
  }

  /** The open drops that name this pickup. A valid board has one at most. */
  dropsOf(pickup: Task) {
    if (!this.dropIds) {
      this.dropIds = new Map();
      for (const task of Object.values(this.board.tasks)) this.noteLink(task);
      for (const task of this.changed.values()) this.noteLink(task);
    }
    return [...(this.dropIds.get(pickup.id) ?? [])]
      .map(id => this.task(id)!)
      .filter(drop => drop.pickupId === pickup.id && isOpen(drop.state));
  }

  otherHalfOf(task: Task) {
    if (task.pickupId) return this.task(task.pickupId);
    return task.type === 'pickup' ? this.dropsOf(task)[0] : undefined;
  }

  /** Makes the task known, without placing it. */
  note(task: Task) {
    if (task === this.task(task.id)) return;
    this.changed.set(task.id, task);
    this.noteLink(task);
  }

  /** Puts a task in its route. Without a cause, one that stays there keeps its place for as long as that suits it. */
  save(before: Task | undefined, task: Task, cause?: Cause) {
    const [from, to] = [before && this.route(before), this.route(task)];
    this.note(task);
    const half = this.otherHalfOf(task);
    const otherHalf = half?.date === task.date ? half : undefined;
    if (before && from === to && !cause) {
      const retimed = PLACING_FIELDS.some(name => task[name] !== before[name]);
      if (retimed && isWaiting(task)) to?.review(task, otherHalf);
      else to?.replace(task);
      return;
    }

    const isInOtherVan = from?.hasLoaded(task.id);
    from?.remove(task.id);
    if (cause?.beforeTaskId !== undefined) return to?.insertAt(task, cause);
    const isFromDepot = task.type !== 'pickup' && !otherHalf;
    to?.place(task, {
      otherHalf,
      follows: cause?.follows,
      // Goods that are out in another van are handed over on the road.
      needsLoading:
        isFromDepot && (task.load > 0 || task.weight > 0) && !isInOtherVan,
    });
  }

  /** Each changed task and route is one version on. */
  finish(): Board {
    const { board } = this;
    const routes = { ...board.routes };
    for (const [key, draft] of this.routes) {
      const route = draft.finish();
      if (route.version > 0) routes[key] = route;
    }
    const tasks = { ...board.tasks };
    const updatedAt = toIso(this.moment.nowMs);
    for (const [id, task] of this.changed) {
      const version = (board.tasks[id]?.version ?? 0) + 1;
      tasks[id] = { ...task, version, updatedAt };
    }
    return { ...board, tasks, routes };
  }
}
