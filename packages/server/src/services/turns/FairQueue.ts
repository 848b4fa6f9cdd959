// A queue in which firms take turns, so that a firm with a backlog delays only itself.
import type { Words } from '@vanward/shared';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../errors';

export interface Shares {
  /** Jobs that run at once, for all firms together. */
  atOnce: number;
  /** Below `atOnce`, so that one firm always leaves a place free. */
  atOnceForFirm: number;
  waitingForFirm: number;
  /** Said to a firm whose part of the queue is full. */
  refusal: Words;
}

export interface Turn {
  orgId: string;
  /** Aborting leaves the queue. Work that has begun must watch the signal itself. */
  signal?: AbortSignal;
}

interface Firm {
  orgId: string;
  /** Since when it has had a job here without a pause. */
  busySince: number;
  running: number;
  waiting: Set<() => void>;
}

const RETRY_AFTER_S = 5;

export class FairQueue {
  private readonly firms = new Map<string, Firm>();
  /** Firms that could start a job, in the order in which they will. */
  private readonly ready = new Set<Firm>();
  private readonly latestFirms = new LRUCache<string, true>({
    max: 2,
    ttl: 1000,
  });
  private running = 0;

  constructor(private readonly shares: Shares) {}

  async run<Result>({ orgId, signal }: Turn, work: () => Promise<Result>) {
    signal?.throwIfAborted();
    const firm = this.firms.get(orgId) ?? {
      orgId,
      busySince: performance.now(),
      running: 0,
      waiting: new Set(),
    };
    if (firm.waiting.size >= this.shares.waitingForFirm)
      throw new ApiError(429, 'busy', this.shares.refusal, {
        retryAfterS: RETRY_AFTER_S,
      });
    this.firms.set(orgId, firm);
    this.latestFirms.set(orgId, true);
    await this.waitForTurn(firm, signal);
    try {
      return await work();
    } finally {
      this.running--;
      firm.running--;
      this.place(firm);
      this.startJobs();
    }
  }

  backlogOf(orgId: string): Pick<Firm, 'busySince'> | undefined {
    return this.firms.get(orgId);
  }

  /** Whether another firm has joined it within the last second. */
  isUsedBesides(orgId: string) {
    return [...this.latestFirms.keys()].some(id => id !== orgId);
  }

  private waitForTurn(firm: Firm, signal?: AbortSignal) {
    return new Promise<void>((resolve, reject) => {
      const start = () => {
        signal?.removeEventListener('abort', leave);
        resolve();
      };
      const leave = () => {
        firm.waiting.delete(start);
        this.place(firm);
        reject(signal?.reason as Error);
      };
      signal?.addEventListener('abort', leave);
      firm.waiting.add(start);
      this.place(firm);
      this.startJobs();
    });
  }

  /** Puts a firm in line or takes it out, and forgets one with nothing left. */
  private place(firm: Firm) {
    const { orgId, running, waiting } = firm;
    if (waiting.size > 0 && running < this.shares.atOnceForFirm)
      this.ready.add(firm);
    else this.ready.delete(firm);
    if (running + waiting.size === 0) this.firms.delete(orgId);
  }

  private startJobs() {
    // A firm that is put back in line is reached again by this same loop.
    for (const firm of this.ready) {
      if (this.running >= this.shares.atOnce) return;
      const [start] = firm.waiting;
      firm.waiting.delete(start!);
      this.running++;
      firm.running++;
      this.ready.delete(firm);
      this.place(firm);
      start!();
    }
  }
}
