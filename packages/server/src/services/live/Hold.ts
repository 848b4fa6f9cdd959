// One poll's wait for a change to what its caller watches.
import { POLL_HOLD_MS } from '@vanward/shared';
import type { ChangeFeed } from '../../db/changeFeed';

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
    { topic, seq }: { topic: string; seq: number }
  ) {
    // A commit may have fallen between reading the counter and now.
    this.changed = feed.hasPassed(topic, seq);
    this.stopWatching = feed.watch(topic, () => {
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
