// A driver and a dispatcher at work on a bad network, with a record of all that the phone confirmed.
import { setTimeout as pause } from 'node:timers/promises';
import {
  addDays,
  DAY_MS,
  isActive,
  isOpen,
  type ActionType,
  type Task,
  type TaskState,
} from '@vanward/shared';
import { sendingRequested } from '../../../packages/mobile/src/store/driver/driverEvents';
import { selectOnShift } from '../../../packages/mobile/src/store/driver/driverSelectors';
import { selectRefusedWork } from '../../../packages/mobile/src/store/outbox/outboxSelectors';
import { TapError } from '../../../packages/mobile/src/store/outbox/TapError';
import {
  addPhoto,
  discardRefused,
  takeStep,
} from '../../../packages/mobile/src/store/outbox/taps';
import { selectSampling } from '../../../packages/mobile/src/store/shift/sampling';
import { setShift } from '../../../packages/mobile/src/store/shift/shiftThunks';
import {
  below,
  fraction,
  seededRandom,
} from '../../../packages/planner/src/search/random';
import { readTask, tap } from '../../support/work';
import type { Phone } from './eachPhone';
import { MISHAPS } from './network';
import { launchApp } from './phone';
import { asPicked, drawPicture } from '../../support/pictures';

const LIKELY_STEPS: Partial<Record<TaskState, ActionType[]>> = {
  assigned: [...Array(12).fill('start'), 'fail'],
  en_route: [...Array(8).fill('arrive'), 'put_back', 'fail'],
  arrived: ['load', 'load', 'load', 'complete', 'complete', 'fail'],
  loading: [...Array(8).fill('complete'), 'fail'],
};

export async function simulateWork(
  { firm, driver, network, hardware, time }: Phone,
  { seed, stepCount }: { seed: number; stepCount: number }
) {
  const colleague = await firm.addMember('driver');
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
    }[],
    photos: [] as { id: string; taskId: string; at: number }[],
    pointTimes: [] as number[],
    refusals: new Map<string, string>(),
    events: {} as Record<string, number>,
  };

  const flaky = () =>
    network.behave(() =>
      fraction(networkRandom) < 0.35 ? pick(MISHAPS, networkRandom) : null
    );

  async function readRefusals() {
    for (const entry of selectRefusedWork(app.getState())) {
      record.refusals.set(entry.id, entry.refusal!);
      await app.dispatch(discardRefused(entry));
    }
  }

  async function assign() {
    const fields = {
      title: `Parcel ${record.taskIds.length}`,
      driverId: driver.id,
      signatureRequired: fraction(random) < 0.4,
    };
    record.taskIds.push((await firm.addTask(fields)).id);
  }

  async function step() {
    const open = app.tasks().filter(({ state }) => isOpen(state));
    const task: Task | undefined =
      open.find(({ state }) => isActive(state)) ?? open[0];
    if (!task) {
      for (let count = 0; count < 6; count++) await assign();
      network.mend();
      return app.poll();
    }
    const type = pick(LIKELY_STEPS[task.state]!);
    const serial =
      type === 'complete' && task.signatureRequired
        ? record.steps.length
        : undefined;
    const signature =
      serial === undefined
        ? undefined
        : {
            signerName: `Client ${serial}`,
            pngBase64: (await drawPicture(serial)).toString('base64'),
          };
    const id = await app.dispatch(
      takeStep({
        taskId: task.id,
        type,
        signature,
        reason: type === 'fail' ? 'Nobody there' : undefined,
      })
    );
    record.steps.push({
      id,
      taskId: task.id,
      type,
      at: time.now(),
      signature: serial,
    });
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
    if (!hardware.diskFull) record.pointTimes.push(time.now());
  }

  /** Aims at the tasks that the driver is about to work, where it does most harm. */
  async function meddle() {
    const target = pick(
      app
        .tasks()
        .filter(({ state }) => isOpen(state))
        .slice(0, 2)
    );
    if (!target) return;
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
      () => close(pick(['cancel', 'cancel', 'fail'])),
    ])();
  }

  async function restart() {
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
    await app.poll();
  }

  const happenings = {
    step: [40, step],
    drive: [20, drive],
    poll: [12, () => app.poll()],
    wait: [10, () => pause(5, app.dispatch(sendingRequested()))],
    meddle: [5, meddle],
    signal: [
      6,
      () => pick([flaky, flaky, network.cut, network.cut, network.mend])(),
    ],
    photo: [3, photo],
    restart: [3, restart],
    disk: [4, () => (hardware.diskFull = fraction(random) < 0.1)],
    shift: [2, () => app.dispatch(setShift(!selectOnShift(app.getState())))],
    wrongClock: [1, wrongClock],
  } as const;
  const lots = Object.entries(happenings).flatMap(([name, [weight, run]]) =>
    Array.from({ length: weight }, () => ({ name, run }))
  );

  while (record.steps.length < stepCount) {
    time.pass(1000 + below(random, 120_000));
    const { name, run } = pick(lots);
    record.events[name] = (record.events[name] ?? 0) + 1;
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
  await readRefusals();
  await app.poll();
  const shown = app.tasks();
  app.crash();
  return { ...record, shown };
}
