// The bundled engine, in child processes: a crash in one cannot take the server
// with it, and a new area never meets a graph cached from the old one.
import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { MAX_PAIRS, MAX_SPAN_M } from './config';
import type { EngineQuestion, EngineReply, RoadEngine } from './types';

const WORKER = new URL('./road-engine.worker.ts', import.meta.url);
const MAX_LANES = 8;
/** A process is stopped after so long idle, or so long over one question that it must have hung. */
const PATIENCE_MINUTES = { idle: 15, locate: 2, route: 2, matrix: 30 };

/** From source, Node needs help to read TypeScript. */
const execArgv = WORKER.pathname.endsWith('.js') ? [] : ['--import', 'tsx'];

/** An engine answers one question at a time, and each further thread would keep memory of its own. */
const env = { ...process.env, UV_THREADPOOL_SIZE: '1' };

class EngineProcess {
  private readonly child;
  private waiting?: {
    resolve(reply: EngineReply): void;
    reject(error: Error): void;
  };
  private timer?: NodeJS.Timeout;

  constructor(folder: string, onExit: (engine: EngineProcess) => void) {
    const fail = (error: Error) => {
      onExit(this);
      this.waiting?.reject(error);
    };
    this.child = fork(WORKER, [folder], {
      execArgv,
      env,
      cwd: new URL('.', WORKER),
    })
      .on('message', (reply: EngineReply) => this.waiting?.resolve(reply))
      .on('error', fail)
      .on('exit', (code, signal) =>
        fail(new Error(`The road engine stopped (${signal ?? code})`))
      );
  }

  /** Nothing short of its end stops a search. */
  async ask(question: EngineQuestion, signal?: AbortSignal) {
    this.stopAfter(PATIENCE_MINUTES[question.action]);
    const stop = () => this.stop();
    signal?.addEventListener('abort', stop);
    const reply = await new Promise<EngineReply>((resolve, reject) => {
      this.waiting = { resolve, reject };
      this.child.send(question);
    }).finally(() => signal?.removeEventListener('abort', stop));
    this.waiting = undefined;
    this.stopAfter(PATIENCE_MINUTES.idle);
    return reply;
  }

  stop() {
    clearTimeout(this.timer);
    this.child.kill('SIGKILL');
  }

  private stopAfter(minutes: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.stop(), minutes * 60_000).unref();
  }
}

export function openBundledEngine(folder: string): RoadEngine {
  const lanes = Math.min(availableParallelism(), MAX_LANES);
  const inBulkLane = pLimit(lanes);
  const inAnyLane = pLimit(lanes + 1);
  let idle: EngineProcess[] = [];
  let closed = false;

  const start = () =>
    new EngineProcess(folder, gone => {
      idle = idle.filter(engine => engine !== gone);
    });

  /** If the process dies, a fresh one gets one more try. */
  function ask(question: EngineQuestion, signal?: AbortSignal) {
    async function askOf(chooseEngine: () => EngineProcess) {
      signal?.throwIfAborted();
      const engine = chooseEngine();
      const reply = await engine.ask(question, signal);
      if (closed) engine.stop();
      else idle.push(engine);
      return reply;
    }
    return inAnyLane(() =>
      askOf(() => idle.pop() ?? start()).catch(() => askOf(start))
    );
  }

  return {
    lanes,
    maxPairs: MAX_PAIRS,
    maxSpanM: MAX_SPAN_M,
    ask: (question, { bulk, signal } = {}) =>
      bulk ? inBulkLane(ask, question, signal) : ask(question, signal),
    close() {
      closed = true;
      for (const engine of idle.splice(0)) engine.stop();
    },
  };
}
