// A driver and a dispatcher at work on a bad network, with a record of all that the phone confirmed.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import {
  addDays,
  DAY_MS,
  isActive,
  isDelivered,
  isOpen,
  parcelsOf,
  RELOAD,
  reloadsIn,
  replacementIdOf,
  type ActionType,
  type ItemCount,
  type OutcomeReport,
  type Task,
  type TaskState,
} from '@vanward/shared';
import { selectMyPayments } from '../../../packages/mobile/src/store/door/doorSelectors';
import { sendingRequested } from '../../../packages/mobile/src/store/driver/driverEvents';
import { selectMyRoutes } from '../../../packages/mobile/src/store/driver/driverSelectors';
import { serverNow } from '../../../packages/mobile/src/store/serverNow';
import type { WorkEntry } from '../../../packages/mobile/src/store/outbox/entries';
import { selectRefusedWork } from '../../../packages/mobile/src/store/outbox/outboxSelectors';
import { TapError } from '../../../packages/mobile/src/store/outbox/TapError';
import {
  addPhoto,
  confirmReload,
  discardRefused,
  holdTask,
  removePhoto,
  reportVanLoad,
  takeStep,
} from '../../../packages/mobile/src/store/outbox/taps';
import { selectMember } from '../../../packages/mobile/src/store/session/sessionSlice';
import {
  selectSampling,
  selectSharing,
} from '../../../packages/mobile/src/store/shift/sampling';
import { setShift } from '../../../packages/mobile/src/store/shift/shiftThunks';
import {
  below,
  fraction,
  seededRandom,
} from '../../../packages/planner/src/search/random';
import { poll, readTask, tap } from '../../support/work';
import type { Phone } from './eachPhone';
import { MISHAPS } from './network';
import { launchApp } from './phone';
import { asPicked, drawPicture } from '../../support/pictures';

const LIKELY_STEPS: Partial<Record<TaskState, ActionType[]>> = {
  assigned: [...Array(12).fill('start'), 'fail'],
  en_route: [...Array(8).fill('arrive'), 'put_back', 'fail'],
  arrived: ['load', 'load', 'load', 'complete', 'complete', 'put_back', 'fail'],
  loading: [...Array(8).fill('complete'), 'fail'],
};

export async function simulateWork(
  { firm, driver, network, hardware, time }: Phone,
  { seed, stepCount }: { seed: number; stepCount: number }
) {
  const colleague = await firm.addMember('driver');
  const startPlace = { address: 'Depot', lat: 52, lng: -1 };
  await firm.admin.patch(`/members/${driver.id}`, { startPlace }).expect(200);
  const [random, networkRandom] = [seededRandom(seed), seededRandom(-seed)];
  const pick = <Item>(items: readonly Item[], from = random) =>
    items[below(from, items.length)]!;

  let app = await launchApp(hardware, network.url, driver);
  const record = {
    taskIds: [] as string[],
    steps: [] as {
      id: string;
      taskId: string;
      type: ActionType;
      at: number;
      signature?: number;
      outcome?: OutcomeReport;
    }[],
    /** The tasks whose completion the driver marked as a mistake. */
    mistakes: [] as string[],
    /** The last report of loading for each task. */
    loads: new Map<string, ItemCount[]>(),
    photos: [] as { id: string; taskId: string; at: number }[],
    reloads: [] as { date: string; at: number }[],
    pointTimes: [] as number[],
    /** Taken in a shift that a change of role may have ended, unknown to the phone. */
    doubtfulPointTimes: [] as number[],
    refusals: new Map<string, WorkEntry>(),
    events: {} as Record<string, number>,
  };

  const count = (name: string) =>
    (record.events[name] = (record.events[name] ?? 0) + 1);

  let role = 'driver';
  let shiftInDoubt = false;
  let pad: { taskId: string; close: () => void } | null = null;

  /** For what only a driver's screens offer, and not from behind an open pad. */
  const onToday = (run: () => unknown) => () =>
    !pad && selectMember(app.getState())?.role === 'driver' && run();

  const flaky = () =>
    network.behave(() =>
      fraction(networkRandom) < 0.35 ? pick(MISHAPS, networkRandom) : null
    );

  async function readRefusals() {
    for (const entry of selectRefusedWork(app.getState())) {
      record.refusals.set(entry.id, entry);
      await app.dispatch(discardRefused(entry));
    }
  }

  async function assign() {
    const fields = {
      title: `Parcel ${record.taskIds.length}`,
      driverId: driver.id,
      signatureRequired: fraction(random) < 0.4,
      ...(fraction(random) < 0.5 && {
        items: [{ id: randomUUID(), name: 'Crate', quantity: 4 }],
        amountDue: 1000,
      }),
    };
    record.taskIds.push((await firm.addTask(fields)).id);
  }

  async function step() {
    const open = app.tasks().filter(({ state }) => isOpen(state));
    const task: Task | undefined =
      open.find(({ state }) => isActive(state)) ??
      open.find(({ retryOfId }) => retryOfId) ??
      open[0];
    if (!task) {
      if (role !== 'driver') await changeRole();
      for (let made = 0; made < 6; made++) await assign();
      network.mend();
      return app.poll();
    }
    const type = pick(LIKELY_STEPS[task.state]!);
    if (type !== 'complete' || !task.signatureRequired)
      return take(task.id, type);
    pad = { taskId: task.id, close: app.dispatch(holdTask(task.id)) };
    if (fraction(random) < 0.5) return;
    count('changeWhileSigning');
    await pick([meddle, meddle, meddle, changeRole])();
    await app.poll();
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
    const { items } = app.tasks().find(task => task.id === taskId)!;
    const outcome =
      type === 'complete' && items.length > 0
        ? {
            items: items.map(({ id }) => ({ id, quantity: below(random, 5) })),
            amountCollected: 1 + below(random, 1000),
          }
        : undefined;
    const id = await app.dispatch(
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
    const task = app.tasks().find(({ id }) => id === last?.taskId);
    if (!task || !isDelivered(task)) return;
    await app.dispatch(
      takeStep({ taskId: task.id, type: 'mistake', reason: 'Wrong stop' })
    );
    record.mistakes.push(task.id);
    record.taskIds.push(replacementIdOf(task.id));
  }

  async function loadVan() {
    const date = firm.today();
    const tasks = app
      .tasks()
      .filter(task => task.state === 'assigned' && task.date === date)
      .map(task => ({
        taskId: task.id,
        items: parcelsOf(task).map(({ id }) => ({
          id,
          quantity: below(random, 2),
        })),
      }));
    await app.dispatch(reportVanLoad({ date, tasks }));
    for (const { taskId, items } of tasks) record.loads.set(taskId, items);
  }

  async function tapMainButton() {
    if (pad) {
      await take(pad.taskId, 'complete', record.steps.length);
      pad.close();
      pad = null;
    } else if (selectMember(app.getState())?.role === 'driver') await step();
    else await (role === 'driver' ? app.poll() : changeRole());
  }

  async function changeRole() {
    role = role === 'driver' ? 'dispatcher' : 'driver';
    shiftInDoubt = true;
    await firm.admin.patch(`/members/${driver.id}`, { role }).expect(200);
  }

  async function changeShift() {
    await app.dispatch(setShift(!selectSharing(app.getState())));
    shiftInDoubt = role !== 'driver';
  }

  async function dropPhoto() {
    const last = record.photos.at(-1);
    const task = app.tasks().find(({ id }) => id === last?.taskId);
    if (!last || !task) return;
    await app.dispatch(removePhoto(task, last.id));
    record.photos.pop();
  }

  async function photo() {
    const task = app
      .tasks()
      .find(({ id }) => id === record.steps.at(-1)?.taskId);
    if (task)
      record.photos.push({
        id: await app.dispatch(addPhoto(task, asPicked(await drawPicture(0)))),
        taskId: task.id,
        at: time.now(),
      });
  }

  async function drive() {
    if (!selectSampling(app.getState())) return;
    await app.moveTo({
      lat: 52 + (record.events.drive! % 1000) / 1000,
      lng: -1,
    });
    const times = shiftInDoubt ? record.doubtfulPointTimes : record.pointTimes;
    if (!hardware.diskFull) times.push(time.now());
  }

  /** Aims at the tasks that the driver is about to work, where it does most harm. */
  async function meddle() {
    const target = pad
      ? { id: pad.taskId }
      : pick(
          app
            .tasks()
            .filter(({ state }) => isOpen(state))
            .slice(0, 2)
        );
    // A replacement that only the phone has is out of the office's reach.
    if (!target || !(target.id in app.getState().live.tasks)) return;
    const task = await readTask(firm.admin, target);
    const edit = (fields: object) =>
      firm.admin.patch(`/tasks/${task.id}`, {
        version: task.version,
        ...fields,
      });
    const close = (type: ActionType) =>
      firm.admin.post('/actions', {
        actions: [
          tap(task, type, {
            at: new Date(time.now()).toISOString(),
            reason: 'By phone',
          }),
        ],
      });
    await pick([
      () => edit({ notes: `Ring ${below(random, 99)} times` }),
      () => edit({ signatureRequired: true }),
      () => edit({ date: addDays(firm.today(), pick([1, 5])) }),
      () => edit({ driverId: pick([colleague.id, null]) }),
      () => edit({ driverId: driver.id }),
      () => close(pick(['cancel', 'cancel', 'fail', 'complete', 'complete'])),
    ])();
  }

  /** Dispatch plans a reload, or takes out those that it believes are still to come. */
  async function replanReloads() {
    const route = (await poll(firm.admin)).routes.find(
      ({ driverId }) => driverId === driver.id
    );
    if (!route) return;
    const steps = pick([
      [...route.steps, RELOAD],
      route.steps.filter(({ kind }) => kind !== 'reload'),
    ]);
    await firm.admin.post('/moves', { orders: [{ ...route, steps }] });
  }

  /** After a stop that the server holds as completed, so that the route stays theirs. */
  async function reload() {
    const { tasks } = app.getState().live;
    const route = selectMyRoutes(app.getState()).find(({ taskIds }) =>
      taskIds.some(id => tasks[id]?.state === 'completed')
    );
    if (!route) return;
    const { date, steps } = route;
    const number = reloadsIn(steps).filter(({ doneAt }) => doneAt).length + 1;
    await app.dispatch(confirmReload({ date, number }));
    record.reloads.push({ date, at: time.now() });
  }

  async function restart() {
    pad = null;
    app.crash();
    app = await launchApp(hardware, network.url, driver);
  }

  /** The phone hears from the server once afterwards, as it cannot otherwise know. */
  async function wrongClock() {
    hardware.diskFull = false;
    time.setPhoneAhead(
      pick([0, 90_000, -7_200_000, 3 * DAY_MS, -400 * DAY_MS])
    );
    network.mend();
    do await app.poll();
    while (serverNow(app.getState()) !== time.now());
  }

  const happenings = {
    step: [40, tapMainButton],
    drive: [20, drive],
    poll: [12, () => app.poll()],
    wait: [10, () => pause(5, app.dispatch(sendingRequested()))],
    meddle: [5, meddle],
    signal: [
      6,
      () => pick([flaky, flaky, network.cut, network.cut, network.mend])(),
    ],
    photo: [3, onToday(photo)],
    dropPhoto: [1, onToday(dropPhoto)],
    reload: [2, onToday(reload)],
    mistake: [2, onToday(markMistake)],
    loadVan: [2, onToday(loadVan)],
    replanReloads: [1, replanReloads],
    changeRole: [1, changeRole],
    restart: [3, restart],
    disk: [4, () => (hardware.diskFull = fraction(random) < 0.1)],
    shift: [4, onToday(changeShift)],
    wrongClock: [1, wrongClock],
  } as const;
  const lots = Object.entries(happenings).flatMap(([name, [weight, run]]) =>
    Array.from({ length: weight }, () => ({ name, run }))
  );

  while (record.steps.length < stepCount) {
    time.pass(1000 + below(random, 120_000));
    const { name, run } = pick(lots);
    count(name);
    try {
      await run();
    } catch (error) {
      if (!(error instanceof TapError && hardware.diskFull)) throw error;
    }
    await readRefusals();
  }

  hardware.diskFull = false;
  network.mend();
  await restart();
  await app.sendAll();
  await network.quiet();
  await readRefusals();
  await app.poll();
  const shown = app.tasks();
  const shownPayments = selectMyPayments(app.getState());
  app.crash();
  return { ...record, shown, shownPayments };
}
