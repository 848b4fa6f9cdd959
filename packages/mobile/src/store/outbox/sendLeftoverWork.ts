// Sends what someone left in the outbox as a driver, now that they have another role.
import { selectMember } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { selectOutboxOwner } from './outboxDisk';

/** Loads the driver's code only if there is something to send. */
export const sendLeftoverWork =
  (): AppThunk =>
  async (dispatch, getState, { device }) => {
    const owner = selectOutboxOwner(getState());
    if (!owner || selectMember(getState())?.role === 'driver') return;
    if ((await device.storage.keys(owner)).length === 0) return;
    const { startDriverSession } = await import('../driver/startDriverSession');
    await dispatch(startDriverSession());
  };
