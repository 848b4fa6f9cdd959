// Work that is already done: a route driven in the past and sent as a phone that was offline would send it.
import { randomInt } from 'node:crypto';
import {
  MINUTE_MS,
  toIso,
  type LocationPoint,
  type Point,
  type Task,
  type TaskAction,
} from '@vanward/shared';
import type { ServerContext } from '../../packages/server/src/context';
import { receiveActions } from '../../packages/server/src/services/actions/receive';
import { addProof } from '../../packages/server/src/services/files/proofs';
import { receivePoints } from '../../packages/server/src/services/locations/points';
import { setShift } from '../../packages/server/src/services/locations/shifts';
import {
  driveBetween,
  fixAt,
  lastTapOn,
  SIGNATURE_PNG,
  tapOn,
} from '../fleet/driving';
import { backIn } from './backIn';
import type { CrewMember } from './crew';

const FIX_EVERY_S = 15;

interface Round {
  driver: CrewMember;
  from: Point;
  tasks: Task[];
  startMs: number;
}

async function imagineRound(
  { roads }: ServerContext,
  { driver, from, tasks, startMs }: Round
) {
  const points: LocationPoint[] = [];
  const actions: TaskAction[] = [];
  let ms = startMs;
  for (const [index, task] of tasks.entries()) {
    actions.push(tapOn(task, 'start', (ms += MINUTE_MS)));
    const path = await driveBetween(
      roads,
      tasks[index - 1] ?? from,
      task,
      driver.member.vehicle,
      FIX_EVERY_S
    );
    for (const point of path)
      points.push(fixAt(point, (ms += FIX_EVERY_S * 1000)));
    const { lat, lng } = task;
    actions.push(
      { ...tapOn(task, 'arrive', (ms += 1000)), lat, lng },
      tapOn(task, 'load', (ms += randomInt(20_000, 60_000))),
      {
        ...lastTapOn(
          task,
          (ms += task.durationMin * randomInt(40_000, 80_000))
        ),
        lat,
        lng,
      }
    );
  }
  return { points, actions, endMs: ms + MINUTE_MS };
}

export async function recordRound(context: ServerContext, round: Round) {
  const { actor } = round.driver;
  const { points, actions, endMs } = await imagineRound(context, round);
  const then = backIn(context, endMs);

  await setShift(then, actor, { onShift: true, at: toIso(round.startMs) });
  await receivePoints(then, actor, points);
  await receiveActions(then, actor, actions);
  for (const { id: actionId, taskId, signature, at } of actions) {
    if (!signature) continue;
    await addProof(
      then,
      actor,
      taskId,
      { id: signature.proofId, kind: 'signature', actionId, takenAt: at },
      SIGNATURE_PNG
    );
  }
  await setShift(then, actor, { onShift: false, at: toIso(endMs) });
}
