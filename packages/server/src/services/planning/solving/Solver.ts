// The planner's threads. Whole-day plans have their own, so that a long one never holds up a quick question.
import { availableParallelism } from 'node:os';
import { MessageChannel } from 'node:worker_threads';
import type { Matrix, Plan, Problem } from '@vanward/planner';
import type { Log } from '../../../config/log';
import { Threads } from '../../threads';
import { HEAVY_JOBS_AT_ONCE } from '../../turns/turns';
import type * as worker from './planner.worker';

type Questions = Omit<
  typeof worker,
  'plan' | 'remedy' | 'warmUp' | 'warmUpOneRoute'
>;

const WORKER = new URL('./planner.worker.ts', import.meta.url);

/** The best of more searches than this is hardly better. */
const CORES = Math.min(availableParallelism(), 4);
/** While one plan has every core, each other that may run still finds a thread. */
const PLAN_THREADS = CORES + HEAVY_JOBS_AT_ONCE - 1;
const QUICK_THREADS = 2;

const SMALL_PLAN = 30;
const LARGE_PLAN = 1000;

/** One search solves a small plan, and each search of a large one holds much memory. */
function searchesFor({ stops }: Problem) {
  if (stops.length <= SMALL_PLAN) return 1;
  return stops.length <= LARGE_PLAN ? CORES : 2;
}

function inSharedMemory(matrix: Matrix) {
  if (matrix.buffer instanceof SharedArrayBuffer) return matrix;
  const copy = new Float32Array(
    new SharedArrayBuffer(matrix.length * Float32Array.BYTES_PER_ELEMENT)
  );
  copy.set(matrix);
  return copy;
}

const withSharedMatrices = (problem: Problem): Problem => ({
  ...problem,
  profiles: problem.profiles.map(({ durations, distances }) => ({
    durations: inSharedMemory(durations),
    distances: inSharedMemory(distances),
  })),
});

export class Solver {
  private readonly quick: Threads;
  private readonly long: Threads;
  private readonly large: Threads;
  private searching = 0;

  constructor(log: Log) {
    // A new thread searches several times more slowly while Node compiles the engine, so none expires.
    const kept = { minThreads: 0, idleTimeout: Infinity };
    this.quick = new Threads(WORKER, log, {
      ...kept,
      maxThreads: QUICK_THREADS,
    });
    this.long = new Threads(WORKER, log, {
      ...kept,
      maxThreads: PLAN_THREADS,
      // An idle thread keeps all the room that it has taken for new objects.
      resourceLimits: { maxYoungGenerationSizeMb: 6 },
    });
    // An idle thread collects no garbage, so those that have held large matrices end with their search.
    this.large = new Threads(WORKER, log, {
      minThreads: 0,
      maxThreads: PLAN_THREADS,
      idleTimeout: 0,
    });
  }

  private threadsFor({ stops }: Problem) {
    return stops.length <= LARGE_PLAN ? this.long : this.large;
  }

  ask<Name extends keyof Questions>(
    name: Name,
    question: Parameters<Questions[Name]>[0]
  ) {
    return this.quick.run<ReturnType<Questions[Name]>>(question, { name });
  }

  /** Searches on each free core with another seed, and gives the best plan. */
  async plan(
    question: worker.FleetQuestion,
    watch: { signal: AbortSignal; onProgress?: (share: number) => void }
  ) {
    const { signal, onProgress } = watch;
    signal.throwIfAborted();
    const problem = withSharedMatrices(question.problem);
    const count = Math.max(
      1,
      Math.min(searchesFor(problem), CORES - this.searching)
    );
    const { port1: reports, port2: progress } = new MessageChannel();
    reports.on('message', (share: number) => onProgress?.(share));
    // Ending a thread would lose its compiled code, so the searches are asked to stop instead.
    const stop = new Int32Array(new SharedArrayBuffer(4));
    const stopSearches = () => Atomics.store(stop, 0, 1);
    signal.addEventListener('abort', stopSearches);

    const search = (seed: number) => {
      const ports = seed === 0 ? [progress] : [];
      const budget = { ...question.budget, seed };
      return this.threadsFor(problem).run<Plan>(
        { ...question, problem, budget, stop, progress: ports[0] },
        { name: 'plan', transferList: ports }
      );
    };
    this.searching += count;
    try {
      const plans = await Promise.all(
        Array.from({ length: count }, (_, seed) => search(seed))
      );
      signal.throwIfAborted();
      return plans.reduce((best, plan) =>
        plan.price < best.price ? plan : best
      );
    } finally {
      this.searching -= count;
      stopSearches();
      reports.close();
    }
  }

  insertJobs(question: worker.RemedyQuestion) {
    return this.threadsFor(question.problem).run<
      ReturnType<typeof worker.remedy>
    >(question, {
      name: 'remedy',
    });
  }

  /** Starts every kept thread, and has each compile the engine. */
  async warmUp() {
    const each = (threads: Threads, length: number, name: string) =>
      Promise.all(Array.from({ length }, () => threads.run(null, { name })));
    // These come first, for an Optimise that is asked for at once.
    await each(this.quick, QUICK_THREADS, 'warmUpOneRoute');
    await each(this.long, PLAN_THREADS, 'warmUp');
  }

  async close() {
    await Promise.all(
      [this.quick, this.long, this.large].map(threads => threads.close())
    );
  }
}
