// Keeps the live data current with the held poll, while a member has the app in view.
import { createAction, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { changesApi, dateIn, POLL_HOLD_MS, toMillis } from '@vanward/shared';
import { shallowEqual } from 'react-redux';
import { backoffMs } from '../../helpers/backoff';
import { ApiError } from '../../services/ApiError';
import {
  clockRead,
  connectionLost,
  pollRefused,
  routeFollowed,
  selectForeground,
  selectOffline,
} from '../connectionSlice';
import { changesReceived, type DateRange } from '../events';
import { serverNow } from '../serverNow';
import { selectMember, selectOrganisation } from '../session/sessionSlice';
import { refreshAccount } from '../session/sessionThunks';
import type { AppDispatch, AppThunk, RootState, StoreParts } from '../types';
import { selectSyncedAt } from './liveSelectors';
import { ownerChanged } from './liveSlice';

type Listener = ListenerEffectAPI<RootState, AppDispatch, StoreParts>;

/** Reads everything afresh at once, cutting short any wait. */
export const reloadRequested = createAction('live/reloadRequested');

const SLOW_AFTER_MS = POLL_HOLD_MS + 3000;
/** Lets a burst of changes arrive as one answer. */
const PAUSE_MS = 50;

function selectOwner(state: RootState) {
  const member = selectMember(state);
  return member && `${member.id} ${member.role}`;
}

function rangeToPoll(state: RootState): DateRange | null {
  const organisation = selectOrganisation(state);
  if (!organisation || selectMember(state)?.role === 'driver') return null;
  const today = dateIn(serverNow(state), organisation.timezone);
  return state.live.wantedRange ?? { from: today, to: today };
}

/** Reads the changes since a cursor, and gives the next. Without one, it reads everything at once. */
const pollOnce =
  (
    range: DateRange | null,
    cursor: string | undefined,
    hold: boolean,
    signal?: AbortSignal
  ): AppThunk<Promise<string>> =>
  async (dispatch, getState, { http }) => {
    const owner = selectOwner(getState());
    const slow = setTimeout(() => dispatch(connectionLost()), SLOW_AFTER_MS);
    const query = { ...range, cursor, hold: String(hold) };
    const sentAt = Date.now();
    const changes = await http
      .call(changesApi.poll, { query }, { signal })
      .finally(() => clearTimeout(slow));
    if (!signal?.aborted && owner === selectOwner(getState())) {
      dispatch(
        clockRead({
          serverTime: toMillis(changes.serverTime),
          sentAt,
          receivedAt: Date.now(),
        })
      );
      dispatch(changesReceived({ ...changes, range }));
    }
    return changes.cursor;
  };

/** One unheld poll, for while the app is out of view. It never rejects. */
export const pollNow = (): AppThunk => async (dispatch, getState) => {
  const { range, cursor } = getState().live;
  await dispatch(pollOnce(range, cursor ?? undefined, false)).catch(() =>
    dispatch(connectionLost())
  );
};

async function pollUntilCancelled(listener: Listener, range: DateRange | null) {
  const { dispatch, signal, delay } = listener;
  let cursor: string | undefined;
  let failures = 0;
  while (!signal.aborted) {
    try {
      // An answer that is not held takes the offline notice down sooner.
      const hold = !selectOffline(listener.getState());
      cursor = await dispatch(pollOnce(range, cursor, hold, signal));
      failures = 0;
    } catch (error) {
      if (signal.aborted) return;
      failures += 1;
      dispatch(connectionLost());
      if (error instanceof ApiError && error.status === 422)
        dispatch(pollRefused(error.message));
      // They may have left the organisation on another device.
      if (error instanceof ApiError && error.status === 403) {
        dispatch(refreshAccount()).catch(() => undefined);
      }
    }
    await delay(failures ? backoffMs(failures, POLL_HOLD_MS) : PAUSE_MS);
  }
}

/** An earlier answer would replace a driver's stored route with no word of what changed while the app was closed. */
const selectTooEarly = (state: RootState) =>
  selectMember(state)?.role === 'driver' &&
  selectSyncedAt(state) !== null &&
  !state.connection.followsRoute;

const RESTART_ON = [selectOwner, selectForeground];

export const startPolling =
  (): AppThunk<() => void> =>
  (dispatch, getState, { listen }) => {
    let range: DateRange | null = null;
    let tooEarly = false;
    // Today is already being read when the first screen asks for it.
    const wantsOtherDays = ({ live }: RootState, before: RootState) =>
      live.wantedRange !== before.live.wantedRange &&
      !shallowEqual(live.wantedRange, range);
    const stop = listen({
      predicate: (action, state, before) =>
        reloadRequested.match(action) ||
        (tooEarly && routeFollowed.match(action)) ||
        wantsOtherDays(state, before) ||
        RESTART_ON.some(select => select(state) !== select(before)),
      async effect(_, listener) {
        listener.cancelActiveListeners();
        const owner = selectOwner(getState());
        if (owner !== getState().live.owner) dispatch(ownerChanged(owner));
        range = rangeToPoll(getState());
        tooEarly = selectTooEarly(getState());
        if (owner && !tooEarly && selectForeground(getState()))
          await pollUntilCancelled(listener, range);
      },
    });
    dispatch(reloadRequested());
    return () => stop({ cancelActive: true });
  };
