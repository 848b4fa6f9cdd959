// Work that is already done: a route driven in the past and sent as a phone that was offline would send it.
import { randomInt } from 'node:crypto';
import {
  MINUTE_MS,
  toIso,
  toMillis,
  type LocationPoint,
  type Point,
  type Rating,
  type Task,
  type TaskAction,
} from '@vanward/shared';
import type { ServerContext } from '../../packages/server/src/context';
import { receiveActions } from '../../packages/server/src/services/actions/receive';
import { addProof } from '../../packages/server/src/services/files/proofs';
import { receivePoints } from '../../packages/server/src/services/locations/points';
import { setShift } from '../../packages/server/src/services/locations/shifts';
import { createTrackingLink } from '../../packages/server/src/services/tracking/links';
import { rateVisit } from '../../packages/server/src/services/tracking/ratings';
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

interface DrivenRound {
  driver: CrewMember;
  from: Point;
  tasks: Task[];
  startMs: number;
  /** It starts as much later as leaves no gap before the driver's next step. */
  endsNow?: boolean;
  /** From the client of its first completed stop. */
  rating?: Omit<Rating, 'ratedAt'>;
}

async function imagineRound(
  { roads }: ServerContext,
  { driver, from, tasks, startMs, endsNow }: DrivenRound
) {
  const points: LocationPoint[] = [];
  const actions: TaskAction[] = [];
  let ms = startMs;
  for (const [index, task] of tasks.entries()) {
    actions.push(tapOn(task, 'start', (ms += 5000)));
    const path = await driveBetween(
      roads,
      tasks[index - 1] ?? from,
      task,
      driver.member.vehicle,
      FIX_EVERY_S
    );
    for (const point of path.slice(1))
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
  const endMs = ms + MINUTE_MS;
  const delayMs = endsNow ? Math.max(0, Date.now() - endMs) : 0;
  const delayed = <Timed extends { at: string }>(timed: Timed) => ({
    ...timed,
    at: toIso(toMillis(timed.at) + delayMs),
  });
  return {
    points: points.map(delayed),
    actions: actions.map(delayed),
    startMs: startMs + delayMs,
    endMs: endMs + delayMs,
  };
}

export async function recordRound(context: ServerContext, round: DrivenRound) {
  const { actor } = round.driver;
  const { points, actions, startMs, endMs } = await imagineRound(
    context,
    round
  );
  const then = backIn(context, endMs);

  await setShift(then, actor, { onShift: true, at: toIso(startMs) });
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

  const completion = actions.find(({ type }) => type === 'complete');
  if (!round.rating || !completion) return;
  const link = await createTrackingLink(then, actor.orgId, completion.taskId);
  await rateVisit(then, link.token, round.rating);
}
