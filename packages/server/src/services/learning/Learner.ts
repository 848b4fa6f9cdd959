// Learns from each timed visit just after its commit, so that no driver's step waits for it.
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { learn } from './learn';

const FIRMS_AT_ONCE = 2;
/** A busy firm rests between rounds for this many times as long as its last one took. */
const REST_FACTOR = 10;
const LONGEST_REST_MS = 5000;

export class Learner {
  /** For each firm, the end of the earliest visit that awaits a round. */
  private readonly sinceMs = new Map<string, number>();
  private readonly running = new Set<string>();
  private readonly limit = pLimit(FIRMS_AT_ONCE);
  private readonly rounds = new Set<Promise<unknown>>();
  private closed = false;

  constructor(private readonly context: ServerContext) {
    context.changes.on('timed', ({ orgId, endedAt }) => {
      const known = this.sinceMs.get(orgId) ?? Infinity;
      this.sinceMs.set(orgId, Math.min(known, endedAt.getTime()));
      if (!this.running.has(orgId)) void this.keepUp(orgId);
    });
  }

  async close() {
    this.closed = true;
    await Promise.all(this.rounds);
  }

  private async keepUp(orgId: string) {
    this.running.add(orgId);
    while (this.sinceMs.has(orgId) && !this.closed) {
      const round = this.limit(() => this.learnOnce(orgId));
      this.rounds.add(round);
      const restMs = Math.min(LONGEST_REST_MS, (await round) * REST_FACTOR);
      this.rounds.delete(round);
      await sleep(restMs, null, { ref: false });
    }
    this.running.delete(orgId);
  }

  /** Gives the milliseconds that it took. The hourly sweep makes up for a round that fails. */
  private async learnOnce(orgId: string) {
    if (this.closed) return 0;
    const startedAt = performance.now();
    const sinceMs = this.sinceMs.get(orgId);
    this.sinceMs.delete(orgId);
    await learn(this.context, orgId, sinceMs).catch((err: unknown) =>
      this.context.log.warn({ err, orgId }, 'Times could not be learnt')
    );
    return performance.now() - startedAt;
  }
}
