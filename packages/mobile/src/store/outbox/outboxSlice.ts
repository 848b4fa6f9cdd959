// The signed-in driver's outbox, as it lies on disk.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { snapshot } from '../snapshot';
import type { OutboxEntry, PointEntry, WorkEntry } from './entries';

export interface OutboxState {
  owner: string | null;
  /** What was on disk is here too. Until then nothing is sent, or it might go out of order. */
  restored: boolean;
  work: WorkEntry[];
  points: PointEntry[];
  /** The last try at sending shift changes and points failed. */
  trailFailing: boolean;
}

declare module '../types' {
  interface RootState {
    outbox: OutboxState;
  }
}

/** Names its owner, because a slow write or answer can outlast their session. */
type Entries = PayloadAction<{ owner: string; entries: OutboxEntry[] }>;

const initialState: OutboxState = {
  owner: null,
  restored: false,
  work: [],
  points: [],
  trailFailing: false,
};

function without<Entry extends OutboxEntry>(held: Entry[], entries: Entry[]) {
  const ids = new Set(entries.map(({ id }) => id));
  return held.filter(({ id }) => !ids.has(id));
}

const merged = <Entry extends OutboxEntry>(held: Entry[], entries: Entry[]) =>
  [...without(held, entries), ...entries].sort((a, b) => a.order - b.order);

/** Leaves a list alone unless it is concerned, so that a tap costs the same under any backlog of points. */
function change(
  held: OutboxState,
  { payload: { owner, entries } }: Entries,
  apply: typeof without
) {
  if (owner !== held.owner) return held;
  const work = entries.filter(entry => entry.kind !== 'point');
  const points = entries.filter(entry => entry.kind === 'point');
  return {
    ...held,
    work: work.length > 0 ? apply(held.work, work) : held.work,
    points: points.length > 0 ? apply(held.points, points) : held.points,
  };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxOwnerChanged: (_, { payload }: PayloadAction<string | null>) => ({
      ...initialState,
      owner: payload,
    }),
    outboxRestored(state) {
      state.restored = true;
    },
    trailTried(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.trailFailing = payload.failed;
    },
    entriesKept: (state, action: Entries) =>
      change(snapshot(state), action, merged),
    entriesRemoved: (state, action: Entries) =>
      change(snapshot(state), action, without),
  },
});

export const {
  outboxOwnerChanged,
  outboxRestored,
  trailTried,
  entriesKept,
  entriesRemoved,
} = outboxSlice.actions;
