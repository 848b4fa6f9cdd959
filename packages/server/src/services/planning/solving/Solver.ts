// The planner's threads. Whole-day plans have their own, so that a long one never holds up a quick question.
import { MessageChannel } from 'node:worker_threads';
import type { Plan } from '@vanward/planner';
import type { Log } from '../../../config/log';
import { Threads } from '../../threads';
import { HEAVY_JOBS_AT_ONCE } from '../../turns/turns';
import type * as worker from './planner.worker';

type Questions = Omit<typeof worker, 'plan'>;

const WORKER = new URL('./planner.worker.ts', import.meta.url);

export class Solver {
  private readonly quick: Threads;
  private readonly long: Threads;

  constructor(log: Log) {
    this.quick = new Threads(WORKER, log, {
      minThreads: 0,
      maxThreads: 2,
      // A new thread's first search takes ten times as long, while Node compiles it.
      idleTimeout: Infinity,
    });
    this.long = new Threads(WORKER, log, {
      minThreads: 0,
      maxThreads: HEAVY_JOBS_AT_ONCE,
      idleTimeout: 10_000,
    });
  }

  ask<Name extends keyof Questions>(
    name: Name,
    question: Parameters<Questions[Name]>[0]
  ) {
    return this.quick.run<ReturnType<Questions[Name]>>(question, { name });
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
      return await this.long.run<Plan>(
        { ...question, progress },
        {
          name: 'plan',
          signal: watch.signal,
          transferList: [progress, ...matrices],
        }
      );
    } finally {
      reports.close();
    }
  }

  async close() {
    await Promise.all([this.quick.close(), this.long.close()]);
  }
}
