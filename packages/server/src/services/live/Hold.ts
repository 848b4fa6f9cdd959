// One poll's wait for changes of its organisation.
import { POLL_HOLD_MS } from '@vanward/shared';
import type { Actor } from '../actor';
import type { ChangeFeed } from './changeFeed';

/** Holds end on this beat, so that their last checks of access share a query. */
const BEAT_MS = 50;

export class Hold {
  private readonly timer = setTimeout(
    () => this.end(),
    POLL_HOLD_MS - (Date.now() % BEAT_MS)
  );
  private readonly stopWatching: () => void;
  private changed: boolean;
  private ended = false;
  private wake?: () => void;

  constructor(
    private readonly feed: ChangeFeed,
    { orgId, seq }: Actor
  ) {
    // A commit may have fallen between reading the counter and now.
    this.changed = feed.hasPassed(orgId, seq);
    this.stopWatching = feed.watch(orgId, () => {
      this.changed = true;
      this.wake?.();
    });
  }

  get isOver() {
    return this.ended || this.feed.closed;
  }

  /** True once there is a change that it has not yet told of; false once the hold is over. */
  async nextChange() {
    if (!this.changed && !this.isOver)
      await new Promise<void>(resolve => (this.wake = resolve));
    this.changed = false;
    return !this.isOver;
  }

  end() {
    this.ended = true;
    clearTimeout(this.timer);
    this.stopWatching();
    this.wake?.();
  }
}
