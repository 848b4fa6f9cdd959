// Starting and ending a shift, and asking for the location that it needs.
import { toIso } from '@vanward/shared';
import { v4 as uuid } from 'uuid';
import { selectOffline } from '../connectionSlice';
import { sendingRequested } from '../driver/driverEvents';
import { selectOnShift } from '../driver/driverSelectors';
import { keepEntries, nextOrder } from '../outbox/outboxThunks';
import {
  selectUnsentPointCount,
  selectUnsentWork,
} from '../outbox/outboxSelectors';
import { serverNow } from '../serverNow';
import type { AppThunk, RootState } from '../types';
import { permissionChecked, sharingAgreed } from './shiftSlice';

const LAST_CALL_MS = 5000;

/** A start is sent even during a shift begun elsewhere, so that an end still on its way from there cannot undo it. */
export const setShift =
  (onShift: boolean): AppThunk =>
  async (dispatch, getState) => {
    const state = getState();
    await dispatch(
      keepEntries([
        {
          kind: 'shift',
          id: uuid(),
          order: nextOrder(state),
          at: toIso(serverNow(state)),
          onShift,
        },
      ])
    );
    dispatch(sharingAgreed(onShift));
  };

/** In the order that Android demands: location in use, notifications, then location in the background. */
export const askForLocation =
  ({ background }: { background: boolean }): AppThunk =>
  async (dispatch, _, { device: { location, notices } }) => {
    const permission = await location.requestForeground();
    dispatch(permissionChecked(permission));
    await notices.requestPermission();
    if (background && permission.status === 'foreground-only')
      dispatch(permissionChecked(await location.requestBackground()));
  };

const nothingMoreToSend = (state: RootState) =>
  selectOffline(state) ||
  selectUnsentWork(state).length + selectUnsentPointCount(state) === 0;

/** Before sign-out: ends the shift, and gives the outbox a moment to empty. */
export const windDown =
  (): AppThunk =>
  async (dispatch, getState, { listen }) => {
    // A full disk must not keep anyone signed in, and sampling ends with the session anyway.
    if (selectOnShift(getState()))
      await dispatch(setShift(false)).catch(() => undefined);
    await new Promise<void>(resolve => {
      listen({
        actionCreator: sendingRequested,
        async effect(_, { condition, unsubscribe }) {
          unsubscribe();
          if (!nothingMoreToSend(getState()))
            await condition(
              (_action, state) => nothingMoreToSend(state),
              LAST_CALL_MS
            );
          resolve();
        },
      });
      dispatch(sendingRequested());
    });
  };
