// The planner's threads. Whole-day plans have their own, so that a long one never holds up a quick question.
import { availableParallelism } from 'node:os';
import { MessageChannel } from 'node:worker_threads';
import type { Plan } from '@vanward/planner';
import pLimit from 'p-limit';
import type { Piscina } from 'piscina';
import type { Log } from '../../../config/log';
import { openThreads } from '../../threads';
import type * as worker from './planner.worker';

type Questions = Omit<typeof worker, 'plan'>;

const WORKER = new URL('./planner.worker.ts', import.meta.url);
const PLANS_AT_ONCE = Math.max(2, Math.floor(availableParallelism() / 2));

export class Solver {
  private readonly quick: Piscina;
  private readonly long: Piscina;
  /** A plan takes its turn before it builds its matrices, which bounds the memory of many. */
  readonly inTurn = pLimit(PLANS_AT_ONCE);

  constructor(log: Log) {
    this.quick = openThreads(WORKER, log, {
      minThreads: 1,
      maxThreads: 2,
      idleTimeout: 60_000,
    });
    this.long = openThreads(WORKER, log, {
      minThreads: 0,
      maxThreads: PLANS_AT_ONCE,
      idleTimeout: 10_000,
    });
  }

  ask<Name extends keyof Questions>(
    name: Name,
    question: Parameters<Questions[Name]>[0]
  ) {
    return this.quick.run(question, { name }) as Promise<
      ReturnType<Questions[Name]>
    >;
  }

  /** The matrices move to the thread, and are empty here afterwards. Aborting ends the thread at once. */
  async plan(
    question: worker.FleetQuestion,
    watch: { signal: AbortSignal; onProgress?: (share: number) => void }
  ) {
    const { port1: reports, port2: progress } = new MessageChannel();
    reports.on('message', (share: number) => watch.onProgress?.(share));
    const matrices = question.problem.profiles
      .flatMap(({ durations, distances }) => [durations, distances])
      .map(matrix => matrix.buffer as ArrayBuffer);
    try {
      return (await this.long.run(
        { ...question, progress },
        {
          name: 'plan',
          signal: watch.signal,
          transferList: [progress, ...matrices],
        }
      )) as Plan;
    } finally {
      reports.close();
    }
  }

  async close() {
    await Promise.all([this.quick.destroy(), this.long.destroy()]);
  }
}
