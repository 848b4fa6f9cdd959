// Keeps the live data current with the held poll, while a member has the app in view.
import { createAction, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { changesApi, dateIn, POLL_HOLD_MS, toMillis } from '@vanward/shared';
import { ApiError } from '../../services/ApiError';
import {
  clockRead,
  connectionLost,
  selectClockOffset,
  selectForeground,
  selectOffline,
} from '../connectionSlice';
import { changesReceived, type DateRange } from '../events';
import { selectMember, selectOrganisation } from '../session/sessionSlice';
import { refreshAccount } from '../session/sessionThunks';
import type { AppDispatch, AppThunk, RootState, StoreParts } from '../types';
import { ownerChanged } from './liveSlice';

type Listener = ListenerEffectAPI<RootState, AppDispatch, StoreParts>;

/** Reads everything afresh at once, cutting short any wait. */
export const reloadRequested = createAction('live/reloadRequested');

const SLOW_AFTER_MS = POLL_HOLD_MS + 3000;
/** Lets a burst of changes arrive as one answer. */
const PAUSE_MS = 50;
const FIRST_RETRY_MS = 500;

// Spread out, so that a restarted server does not meet every device at once.
const retryDelay = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, POLL_HOLD_MS) *
  (1 - Math.random() / 4);

function selectOwner(state: RootState) {
  const member = selectMember(state);
  return member && `${member.id} ${member.role}`;
}

function rangeToPoll(state: RootState): DateRange | null {
  const organisation = selectOrganisation(state);
  if (!organisation || selectMember(state)?.role === 'driver') return null;
  const today = dateIn(
    Date.now() + selectClockOffset(state),
    organisation.timezone
  );
  return state.live.wantedRange ?? { from: today, to: today };
}

async function pollOnce(
  { dispatch, getState, extra, signal }: Listener,
  range: DateRange | null,
  cursor?: string
) {
  const slow = setTimeout(() => dispatch(connectionLost()), SLOW_AFTER_MS);
  const sentAt = Date.now();
  try {
    // An answer that is not held takes the offline notice down sooner.
    const query = {
      ...range,
      cursor,
      hold: String(!selectOffline(getState())),
    };
    const changes = await extra.http.call(
      changesApi.poll,
      { query },
      { signal }
    );
    if (signal.aborted) return cursor;
    dispatch(
      clockRead({
        serverTime: toMillis(changes.serverTime),
        sentAt,
        receivedAt: Date.now(),
      })
    );
    dispatch(changesReceived({ ...changes, range }));
    return changes.cursor;
  } finally {
    clearTimeout(slow);
  }
}

async function pollUntilCancelled(listener: Listener) {
  const { dispatch, signal, delay } = listener;
  const range = rangeToPoll(listener.getState());
  let cursor: string | undefined;
  let failures = 0;
  while (!signal.aborted) {
    try {
      cursor = await pollOnce(listener, range, cursor);
      failures = 0;
    } catch (error) {
      if (signal.aborted) return;
      failures += 1;
      dispatch(connectionLost());
      // They may have left the organisation on another device.
      if (error instanceof ApiError && error.status === 403) {
        dispatch(refreshAccount()).catch(() => undefined);
      }
    }
    await delay(failures ? retryDelay(failures) : PAUSE_MS);
  }
}

const RESTART_ON = [
  selectOwner,
  selectForeground,
  ({ live }: RootState) => live.wantedRange,
];

export const startPolling =
  (): AppThunk<() => void> =>
  (dispatch, getState, { listen }) => {
    const stop = listen({
      predicate: (action, state, before) =>
        reloadRequested.match(action) ||
        RESTART_ON.some(select => select(state) !== select(before)),
      async effect(_, listener) {
        listener.cancelActiveListeners();
        const owner = selectOwner(getState());
        if (owner !== getState().live.owner) dispatch(ownerChanged(owner));
        if (owner && selectForeground(getState()))
          await pollUntilCancelled(listener);
      },
    });
    dispatch(reloadRequested());
    return () => stop({ cancelActive: true });
  };
