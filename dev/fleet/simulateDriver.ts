// A driver who works today's route in real time, through the same API as a phone.
import { setTimeout as pause } from 'node:timers/promises';
import {
  dateIn,
  isActive,
  MINUTE_MS,
  reloadsAndBreak,
  toIso,
  toMillis,
  type Changes,
  type MadeReload,
  type Point,
  type Task,
  type TaskAction,
} from '@vanward/shared';
import type { Roads } from '../../packages/server/src/services/roads/types';
import type { CrewMember } from '../firm/crew';
import {
  driveBetween,
  fixAt,
  lastTapOn,
  SIGNATURE_PNG,
  tapOn,
} from './driving';

const TICK_S = 4;

interface Simulation {
  driver: CrewMember;
  depot: Point;
  roads: Roads;
  port: number;
  signal: AbortSignal;
}

function connect({ driver, port }: Simulation) {
  async function call(method: string, path: string, body?: object) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(`http://127.0.0.1:${port}/api${path}`, {
      method,
      headers: {
        authorization: `Bearer ${driver.token}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    if (!response.ok) throw new Error(await response.text());
    return response;
  }
  return {
    read: async () => (await (await call('GET', '/changes')).json()) as Changes,
    setShift: (onShift: boolean) =>
      call('PUT', '/shift', { onShift, at: toIso(Date.now()) }),
    report: (point: Point) =>
      call('POST', '/locations', { points: [fixAt(point, Date.now())] }),
    confirmReload: (reload: MadeReload) => call('POST', '/reloads', reload),
    async send(action: TaskAction) {
      await call('POST', '/actions', { actions: [action] });
      if (!action.signature) return;
      const form = new FormData();
      const fields = {
        id: action.signature.proofId,
        kind: 'signature',
        actionId: action.id,
        takenAt: action.at,
      };
      for (const [name, value] of Object.entries(fields)) form.set(name, value);
      form.set(
        'file',
        new Blob([new Uint8Array(SIGNATURE_PNG)]),
        'signature.png'
      );
      await call('POST', `/tasks/${action.taskId}/proofs`, form);
    },
  };
}

export async function simulateDriver(simulation: Simulation) {
  const { driver, depot, roads, signal } = simulation;
  const { member, actor } = driver;
  const phone = connect(simulation);
  let here = depot;
  let drive: { toId: string; ahead: Point[] } | undefined;

  /** Drives on for one tick. */
  async function hasReached(toId: string, to: Point) {
    if (drive?.toId !== toId) {
      drive = {
        toId,
        ahead: await driveBetween(roads, here, to, member.vehicle, TICK_S),
      };
    }
    const next = drive.ahead.shift();
    here = next ?? here;
    return !next;
  }

  async function driveOn(task: Task) {
    if (await hasReached(task.id, task))
      await phone.send(tapOn(task, 'arrive', Date.now()));
  }

  async function workOn(task: Task) {
    const now = Date.now();
    if (task.state === 'assigned') await phone.send(tapOn(task, 'start', now));
    else if (task.state === 'en_route') await driveOn(task);
    else if (task.state === 'arrived')
      await phone.send(tapOn(task, 'load', now));
    else if (now - toMillis(task.stateAt) > task.durationMin * MINUTE_MS)
      await phone.send(lastTapOn(task, now));
  }

  async function tick() {
    // Tasks come in route order, so a dispatcher's changes are followed.
    const { tasks, routes, members } = await phone.read();
    const today = dateIn(Date.now(), actor.timezone);
    const task =
      tasks.find(({ state }) => isActive(state)) ??
      tasks.find(({ state, date }) => state === 'assigned' && date === today);
    const { onShift, lastLat, lastLng } = members[0] ?? member;
    here = { lat: lastLat ?? depot.lat, lng: lastLng ?? depot.lng };
    if (onShift !== Boolean(task)) await phone.setShift(Boolean(task));
    if (!task) return;
    const steps = routes.find(({ date }) => date === task.date)?.steps ?? [];
    const reload = reloadsAndBreak(steps, tasks).find(
      ({ beforeTaskId }) => beforeTaskId === task.id
    );
    if (reload?.kind !== 'reload' || reload.doneAt) await workOn(task);
    else if (
      await hasReached(
        `reload ${reload.number}`,
        members[0]?.startPlace ?? depot
      )
    )
      await phone.confirmReload({
        date: task.date,
        number: reload.number,
        at: toIso(Date.now()),
      });
    await phone.report(here);
  }

  // A refusal or a fault may pass, so it is told once and the driver tries on.
  let stuck = false;
  while (!signal.aborted) {
    try {
      await tick();
      stuck = false;
    } catch (error) {
      if (!stuck) console.warn(`${member.name} is held up: ${String(error)}`);
      stuck = true;
    }
    await pause(TICK_S * 1000, undefined, { signal }).catch(() => undefined);
  }
}
