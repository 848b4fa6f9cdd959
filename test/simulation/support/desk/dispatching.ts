// What a dispatcher does, each through the same store calls as its screen. Every function is one step.
import {
  addDays,
  instantAt,
  isOpen,
  planApi,
  routeKey,
  taskApi,
  tasksNamedIn,
  type Task,
} from '@vanward/shared';
import { mergeEdits } from '../../../../packages/mobile/src/screens/dispatcher/editor/form/mergeEdits';
import {
  editedFields,
  toValues,
} from '../../../../packages/mobile/src/screens/dispatcher/editor/form/taskForm';
import { boardActions } from '../../../../packages/mobile/src/store/board/boardSlice';
import {
  applyPlan,
  changeBoard,
  optimiseRoute,
  undoChange,
} from '../../../../packages/mobile/src/store/board/boardThunks';
import {
  carryTo,
  stopsOf,
  versioned,
} from '../../../../packages/mobile/src/store/board/changes';
import {
  withoutReload,
  withReloadsBefore,
} from '../../../../packages/mobile/src/store/board/reloads';
import { cancelTasks } from '../../../../packages/mobile/src/store/board/taskThunks';
import { versionsOf } from '../../../../packages/mobile/src/store/board/undo';
import { recordsReceived } from '../../../../packages/mobile/src/store/live/liveSlice';
import type { Confirmed } from './audit';
import type { Day } from './busyDay';
import type { Desk } from './dispatcher';

/** A step found no task on its board to act on. */
export class NoSuchTask extends Error {
  code = 'no_such_task';
}

/**
 * Gives the versions that the desk's last board write raised: those that it
 * named and that came back otherwise. Neither the screen nor the rest of the
 * answer can tell, as the one holds predictions and the other colleagues' work.
 */
function watchRaisedVersions({ http }: Desk) {
  const { call } = http;
  let raised: Confirmed['versions'];
  http.call = async (endpoint, input, options) => {
    const answer = await call(endpoint, input, options);
    if (!input.body?.routes) return answer;
    const named = new Map([
      ...tasksNamedIn(input.body).map(task => [task.id, task.version]),
      ...input.body.routes.map(route => [routeKey(route), route.version]),
    ]);
    const { tasks = [], routes = [answer.route] } = answer;
    raised = Object.fromEntries(
      Object.entries(versionsOf({ tasks, routes })).filter(
        ([key, version]) => named.has(key) && named.get(key) !== version
      )
    );
    return answer;
  };
  return () => raised;
}

export function dispatcherSteps(desk: Desk, { firm, pick, confirmed }: Day) {
  const { dispatch, http, board } = desk;
  const { timezone } = firm.organisation;
  const date = firm.today();
  const driverIds = firm.drivers.map(driver => driver.id);
  const lastRaised = watchRaisedVersions(desk);
  const writes = new Map<string, Confirmed>();
  let held;
  let editor;
  let preview;

  function anyTask(fits = (task: Task) => isOpen(task.state)) {
    const tasks = Object.values(board().tasks).filter(fits);
    if (tasks.length === 0) throw new NoSuchTask();
    return pick(tasks);
  }

  function confirm(write: Confirmed) {
    if (Object.keys(write.versions).length > 0)
      confirmed.push(Object.assign(write, { by: desk.person.id }));
  }
  async function record(kind: string, screen, writing) {
    const { undoId } = await writing;
    confirm(Object.assign(writes.get(undoId), { kind, screen }));
  }
  const change = (kind: string, wanted, seen = board()) =>
    record(kind, seen, dispatch(changeBoard(wanted, kind, seen)));

  desk.listen({
    actionCreator: boardActions.changeMade,
    effect: ({ payload: { id } }) => writes.set(id, { versions: lastRaised() }),
  });
  desk.listen({
    actionCreator: boardActions.undoMade,
    effect({ payload: { id } }) {
      const undoes = writes.get(id);
      confirm({ kind: `undo ${undoes.kind}`, versions: lastRaised(), undoes });
    },
  });

  const pickUp = () => ({
    seen: board(),
    tasks: [...new Set([anyTask(), ...pick([[], [], [anyTask()]])])],
  });

  function drop({ seen, tasks }) {
    const driverId = pick([tasks[0].driverId, null, ...driverIds]);
    const places = stopsOf(board(), { driverId, date })
      .filter(stop => stop.state === 'assigned')
      .map(stop => stop.id)
      .filter(id => !tasks.some(task => task.id === id));
    const beforeTaskId = pick([undefined, null, ...places]);
    const move = { tasks: tasks.map(versioned), driverId, date, beforeTaskId };
    return change('drag', { moves: [move] }, seen);
  }

  function openEditor() {
    const { id } = anyTask(pick([undefined, undefined, () => true]));
    const task = desk.getState().live.tasks[id];
    const text = `Text ${pick([...Array(1000).keys()])}`;
    const typed = {
      ...toValues(task, timezone),
      [pick(['title', 'notes'])]: text,
    };
    return { task, typed };
  }

  async function save({ task, typed }) {
    const params = { id: task.id };
    const fields = editedFields(task, typed, timezone);
    if (Object.keys(fields).length === 0) return;
    try {
      const body = { ...fields, version: task.version };
      const saved = await http.call(
        taskApi.update,
        { params, body },
        { retryForMs: Infinity }
      );
      dispatch(recordsReceived({ tasks: [saved] }));
      confirm({
        kind: 'edit',
        versions: { [saved.id]: saved.version },
        screen: { tasks: { [task.id]: task }, routes: {} },
      });
    } catch (error) {
      if (error.code !== 'stale') throw error;
      const fresh = await http.call(taskApi.get, { params });
      const [opened, theirs] = [task, fresh].map(one =>
        toValues(one, timezone)
      );
      const merged = mergeEdits(
        { opened, typed, theirs },
        !isOpen(fresh.state)
      );
      editor = { task: fresh, typed: merged.values };
    }
  }

  return {
    poll: desk.poll,
    quickDrag: () => drop(pickUp()),

    /** Picks up in one step, and drops in a later one. */
    slowDrag() {
      const dropped = held;
      held = dropped ? undefined : pickUp();
      return dropped && drop(dropped);
    },

    retime() {
      const task = anyTask();
      const hour = pick([10, 11, 13, 15]);
      const fields = {
        driverId: pick([task.driverId, ...driverIds]),
        windowStart: instantAt(task.date, `${hour}:00`, timezone),
        windowEnd: instantAt(task.date, `${hour + 2}:00`, timezone),
      };
      return change('retime', { edits: [{ ...versioned(task), fields }] });
    },

    lock() {
      const task = anyTask();
      const fields = { locked: !task.locked };
      return change('lock', { edits: [{ ...versioned(task), fields }] });
    },

    reload() {
      const { id, driverId, date } = anyTask();
      if (!driverId) return;
      const order = pick([
        withReloadsBefore(board(), { driverId, date }, [id]),
        withoutReload(board(), { driverId, date }, 1),
      ]);
      return change('reload', { orders: [order] });
    },

    carry() {
      return change('carry', carryTo(addDays(date, 1), [anyTask()]));
    },

    /** Hands over a route's open tasks, or carries them to the next day. */
    moveTheRest() {
      const rest = stopsOf(board(), { driverId: pick(driverIds), date }).filter(
        task => isOpen(task.state)
      );
      if (rest.length === 0) return;
      const moves = [{ tasks: rest.map(versioned), driverId: pick(driverIds) }];
      return change(
        'move the rest',
        pick([{ moves }, { moves }, carryTo(addDays(date, 1), rest)])
      );
    },

    /** Opens the editor and types in one step, and saves in a later one. */
    edit() {
      const typedIn = editor;
      editor = typedIn ? undefined : openEditor();
      return typedIn && save(typedIn);
    },

    async cancel() {
      const task = anyTask(({ state }) => isOpen(state) || state === 'failed');
      const refusals = await dispatch(cancelTasks([task]));
      if (refusals.length === 0)
        confirm({
          kind: 'cancel',
          versions: { [task.id]: task.version + 1 },
          screen: { tasks: { [task.id]: task }, routes: {} },
        });
    },

    optimise() {
      const day = { driverId: pick(driverIds), date };
      return record(
        'optimise',
        board(),
        dispatch(optimiseRoute(day, 'optimise'))
      );
    },

    /** Previews in one step, and applies in a later one. */
    async plan() {
      const approved = preview;
      preview = undefined;
      if (approved)
        return record('plan', board(), dispatch(applyPlan(approved, 'plan')));
      const body = { date, driverIds, scope: pick(['open', 'unassigned']) };
      const proposal = await http.call(planApi.propose, { body });
      if (pick([true, false])) return void (preview = proposal);
      await desk.poll();
      return record('plan', board(), dispatch(applyPlan(proposal, 'plan')));
    },

    undo: () => dispatch(undoChange()),
  };
}
