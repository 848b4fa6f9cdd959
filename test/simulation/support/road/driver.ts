// What a driver does on the phone. Whatever it confirms goes into the record.
import {
  isActive,
  isDelivered,
  isOpen,
  parcelsOf,
  reloadsIn,
  replacementIdOf,
  type ActionType,
  type Task,
  type TaskState,
} from '@vanward/shared';
import { selectMyRoutes } from '../../../../packages/mobile/src/store/driver/driverSelectors';
import { selectRefusedWork } from '../../../../packages/mobile/src/store/outbox/outboxSelectors';
import {
  addPhoto,
  confirmReload,
  discardRefused,
  holdTask,
  removePhoto,
  reportVanLoad,
  takeStep,
} from '../../../../packages/mobile/src/store/outbox/taps';
import { selectMember } from '../../../../packages/mobile/src/store/session/sessionSlice';
import {
  selectSampling,
  selectSharing,
} from '../../../../packages/mobile/src/store/shift/sampling';
import { setShift } from '../../../../packages/mobile/src/store/shift/shiftThunks';
import {
  below,
  fraction,
} from '../../../../packages/planner/src/search/random';
import { asPicked, drawPicture } from '../../../support/pictures';
import type { Day } from './day';
import type { Office } from './office';

const LIKELY_STEPS: Partial<Record<TaskState, ActionType[]>> = {
  assigned: [...Array(12).fill('start'), 'fail'],
  en_route: [...Array(8).fill('arrive'), 'put_back', 'fail'],
  arrived: ['load', 'load', 'load', 'complete', 'complete', 'put_back', 'fail'],
  loading: [...Array(8).fill('complete'), 'fail'],
};

export function driverOn(day: Day, { assign, changeRole, meddle }: Office) {
  const { firm, network, hardware, time, random, record, pick, count } = day;

  async function readRefusals() {
    for (const entry of selectRefusedWork(day.app.getState())) {
      record.refusals.set(entry.id, entry);
      await day.app.dispatch(discardRefused(entry));
    }
  }

  async function step() {
    const open = day.app.tasks().filter(({ state }) => isOpen(state));
    const task: Task | undefined =
      open.find(({ state }) => isActive(state)) ??
      open.find(({ retryOfId }) => retryOfId) ??
      open[0];
    if (!task) {
      if (day.role !== 'driver') await changeRole();
      for (let made = 0; made < 6; made++) await assign();
      network.mend();
      return day.app.poll();
    }
    const type = pick(LIKELY_STEPS[task.state]!);
    if (type !== 'complete' || !task.signatureRequired)
      return take(task.id, type);
    day.pad = { taskId: task.id, close: day.app.dispatch(holdTask(task.id)) };
    if (fraction(random) < 0.5) return;
    count('changeWhileSigning');
    await pick([meddle, meddle, meddle, changeRole])();
    await day.app.poll();
  }

  async function take(taskId: string, type: ActionType, serial?: number) {
    const signature =
      serial === undefined
        ? undefined
        : {
            signerName: `Client ${serial}`,
            pngBase64: (await drawPicture(serial)).toString('base64'),
          };
    const reason = type === 'fail' ? 'Nobody there' : undefined;
    const { items } = day.app.tasks().find(task => task.id === taskId)!;
    const outcome =
      type === 'complete' && items.length > 0
        ? {
            items: items.map(({ id }) => ({ id, quantity: below(random, 5) })),
            amountCollected: 1 + below(random, 1000),
          }
        : undefined;
    const id = await day.app.dispatch(
      takeStep({ taskId, type, signature, reason, outcome })
    );
    record.steps.push({
      id,
      taskId,
      type,
      at: time.now(),
      signature: serial,
      outcome,
    });
  }

  async function markMistake() {
    const last = record.steps.findLast(({ type }) => type === 'complete');
    const task = day.app.tasks().find(({ id }) => id === last?.taskId);
    if (!task || !isDelivered(task)) return;
    await day.app.dispatch(
      takeStep({ taskId: task.id, type: 'mistake', reason: 'Wrong stop' })
    );
    record.mistakes.push(task.id);
    record.taskIds.push(replacementIdOf(task.id));
  }

  async function loadVan() {
    const date = firm.today();
    const tasks = day.app
      .tasks()
      .filter(task => task.state === 'assigned' && task.date === date)
      .map(task => ({
        taskId: task.id,
        items: parcelsOf(task).map(({ id }) => ({
          id,
          quantity: below(random, 2),
        })),
      }));
    await day.app.dispatch(reportVanLoad({ date, tasks }));
    for (const { taskId, items } of tasks) record.loads.set(taskId, items);
  }

  async function tapMainButton() {
    if (day.pad) {
      await take(day.pad.taskId, 'complete', record.steps.length);
      day.pad.close();
      day.pad = null;
    } else if (selectMember(day.app.getState())?.role === 'driver')
      await step();
    else await (day.role === 'driver' ? day.app.poll() : changeRole());
  }

  async function changeShift() {
    await day.app.dispatch(setShift(!selectSharing(day.app.getState())));
    day.shiftInDoubt = day.role !== 'driver';
  }

  async function dropPhoto() {
    const last = record.photos.at(-1);
    const task = day.app.tasks().find(({ id }) => id === last?.taskId);
    if (!last || !task) return;
    await day.app.dispatch(removePhoto(task, last.id));
    record.photos.pop();
  }

  async function photo() {
    const task = day.app
      .tasks()
      .find(({ id }) => id === record.steps.at(-1)?.taskId);
    if (task)
      record.photos.push({
        id: await day.app.dispatch(
          addPhoto(task, asPicked(await drawPicture(0)))
        ),
        taskId: task.id,
        at: time.now(),
      });
  }

  async function drive() {
    if (!selectSampling(day.app.getState())) return;
    await day.app.moveTo({
      lat: 52 + (record.events.drive! % 1000) / 1000,
      lng: -1,
    });
    const times = day.shiftInDoubt
      ? record.doubtfulPointTimes
      : record.pointTimes;
    if (!hardware.diskFull) times.push(time.now());
  }

  /** After a stop that the server holds as completed, so that the route stays theirs. */
  async function reload() {
    const { tasks } = day.app.getState().live;
    const route = selectMyRoutes(day.app.getState()).find(({ taskIds }) =>
      taskIds.some(id => tasks[id]?.state === 'completed')
    );
    if (!route) return;
    const { date, steps } = route;
    const number = reloadsIn(steps).filter(({ doneAt }) => doneAt).length + 1;
    await day.app.dispatch(confirmReload({ date, number }));
    record.reloads.push({ date, at: time.now() });
  }

  return {
    readRefusals,
    markMistake,
    loadVan,
    tapMainButton,
    changeShift,
    dropPhoto,
    photo,
    drive,
    reload,
  };
}
