// How a made-up driver moves and what they leave behind.
import { randomInt, randomUUID } from 'node:crypto';
import {
  labelCodeOf,
  parcelsToScan,
  toIso,
  type ActionType,
  type Point,
  type Task,
  type TaskAction,
  type Vehicle,
} from '@vanward/shared';
import sharp from 'sharp';
import type { Roads } from '../../packages/server/src/services/roads/types';
import { ANSWERS, CHECKLIST } from '../firm/checklist';
import { anyOf } from '../firm/orders';
import { cornersOf, driveAlong } from './way';

/** Where the vehicle is after each `stepS` seconds on the road, ending at `to`. */
export async function driveBetween(
  roads: Roads,
  from: Point,
  to: Point,
  vehicle: Vehicle,
  stepS: number
) {
  const route = await roads.route([from, to], vehicle);
  const strideM = Math.max(1, route.distanceM / (route.durationS || 1)) * stepS;
  const way = [...cornersOf(route.polyline), to];
  const points = [from];
  while (way.length > 0) points.push(driveAlong(way, points.at(-1)!, strideM));
  return points;
}

export const fixAt = ({ lat, lng }: Point, ms: number) => ({
  id: randomUUID(),
  lat,
  lng,
  accuracyM: 8,
  at: toIso(ms),
});

export const tapOn = (
  task: Task,
  type: ActionType,
  ms: number
): TaskAction => ({
  id: randomUUID(),
  taskId: task.id,
  version: task.version,
  type,
  at: toIso(ms),
});

/** One stop in twenty-five fails. */
export function lastTapOn(task: Task, ms: number): TaskAction {
  if (randomInt(25) === 0) {
    return {
      ...tapOn(task, 'fail', ms),
      reason: anyOf(['Nobody there', 'Refused by client', 'No access']),
    };
  }
  const signature = { proofId: randomUUID(), signerName: 'Sample Signer' };
  return {
    ...tapOn(task, 'complete', ms),
    ...(task.signatureRequired && { signature }),
    ...((task.items.length > 0 || task.checklistId) && {
      outcome: {
        scans: parcelsToScan(task).map(parcel => labelCodeOf(task, parcel)),
        amountCollected: task.amountDue,
        answers: task.checklistId === CHECKLIST.id ? ANSWERS : [],
      },
    }),
  };
}

const SCRIBBLE = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="180">
  <path d="M40 130C90 10 130 20 100 100S60 160 140 95s10 70 70 10 20 50 70-5 10 45 60 5 50 10 100-20" fill="none" stroke="black" stroke-width="4" stroke-linecap="round"/>
</svg>`;

export const SIGNATURE_PNG = await sharp(Buffer.from(SCRIBBLE))
  .flatten({ background: 'white' })
  .png()
  .toBuffer();
