// Slows the long work of a firm that keeps the server busy, but only while other firms need it too.
import { setTimeout as sleep } from 'node:timers/promises';
import type { FairQueue } from './FairQueue';

/** Opening the largest board takes less, and so goes at full speed. */
const FULL_SPEED_FOR_MS = 3000;
const SLICE_EVERY_MS = 75;

const lastSliceAt = new WeakMap<object, number>();

export async function giveWay(queues: FairQueue[], orgId: string) {
  const now = performance.now();
  const backlog = queues
    .map(queue => queue.backlogOf(orgId))
    .find(found => found && now - found.busySince > FULL_SPEED_FOR_MS);
  if (!backlog || !queues.some(queue => queue.isUsedBesides(orgId))) return;
  const sliceAt = Math.max(now, lastSliceAt.get(backlog) ?? 0) + SLICE_EVERY_MS;
  lastSliceAt.set(backlog, sliceAt);
  await sleep(sliceAt - now);
}
