// A new role or a lost session closes the driver's screens, so neither takes effect while work is in hand.
import type { Middleware } from '@reduxjs/toolkit';
import { changesReceived, sessionEnded } from '../events';
import { reloadRequested } from '../live/polling';
import { accountReceived, selectMember } from '../session/sessionSlice';
import type { RootState } from '../types';
import { selectAnyInHand } from './inHandSlice';

function endsDriving(action: unknown, state: RootState) {
  if (sessionEnded.match(action)) return action.payload.byServer;
  if (accountReceived.match(action))
    return action.payload.member?.role !== 'driver';
  return (
    changesReceived.match(action) &&
    action.payload.members.some(
      ({ id, role }) => id === selectMember(state)?.id && role !== 'driver'
    )
  );
}

/** Drops such news, and the polls that follow it. Once the work is saved, a fresh poll brings it again. */
export const keepSessionWhileInHand: Middleware<object, RootState> = ({
  dispatch,
  getState,
}) => {
  let postponed = false;
  return next => action => {
    const waits =
      selectAnyInHand(getState()) &&
      (endsDriving(action, getState()) ||
        (postponed && changesReceived.match(action)));
    if (waits) {
      postponed = true;
      return action;
    }
    const result = next(action);
    if (postponed && !selectAnyInHand(getState())) {
      postponed = false;
      dispatch(reloadRequested());
    }
    return result;
  };
};
