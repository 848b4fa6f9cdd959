// Hears of changes to the route, in the background too, and notes what they were.
import { accountApi, dateIn } from '@vanward/shared';
import type { PushChannel } from '../../device/types';
import { routeFollowed, selectForeground } from '../connectionSlice';
import { changesReceived } from '../events';
import { selectDocuments, selectSyncedAt } from '../live/liveSelectors';
import { pollNow } from '../live/polling';
import { serverNow } from '../serverNow';
import {
  changesRead,
  hasExpired,
  routeChanged,
  selectUnreadChanges,
} from '../shift/shiftSlice';
import type { RootState } from '../types';
import { shiftTicked } from './driverEvents';
import {
  selectLatestTasks,
  selectMyRoutes,
  selectZone,
} from './driverSelectors';
import type { DriverSession } from './driverSession';
import { describeReloads, describeRouteChanges } from './routeChanges';

function viewOf(state: RootState) {
  const syncedAt = selectSyncedAt(state);
  return (
    syncedAt && {
      tasks: selectLatestTasks(state),
      routes: selectMyRoutes(state),
      documents: selectDocuments(state),
      today: dateIn(syncedAt, selectZone(state)),
    }
  );
}

function registerForPush(
  push: PushChannel,
  { getState, http, signal, startRetryLoop, untilEnd }: DriverSession
) {
  let deviceId: string | null | undefined;
  startRetryLoop(async () => {
    const { serverUrl, token, account } = getState().session;
    if (!serverUrl || !token) return false;
    if (deviceId === undefined) {
      const registration = await push.register({ serverUrl, token });
      untilEnd(() => registration.unregister());
      deviceId = registration.deviceId;
    }
    if (
      deviceId &&
      deviceId !== account?.member?.pushDeviceId &&
      !signal.aborted
    ) {
      await http.call(accountApi.update, { body: { pushDeviceId: deviceId } });
    }
    return false;
  });
}

export function followRoute(session: DriverSession) {
  const {
    device: { push },
    dispatch,
    getState,
    onEvent,
    untilEnd,
  } = session;

  onEvent(changesReceived, ({ payload }, stateBefore) => {
    const before = payload.full && viewOf(stateBefore);
    const after = before && viewOf(getState());
    if (!before || !after) return;
    const changes = [
      ...describeReloads(before.routes, after.routes, after.today),
      ...describeRouteChanges(before, after, selectZone(getState())),
    ];
    if (changes.length > 0)
      dispatch(routeChanged({ changes, heardAt: serverNow(getState()) }));
  });

  // A driver who is back from days away must not be told of last week.
  onEvent(changesReceived, () => {
    const nowMs = serverNow(getState());
    const expired = selectUnreadChanges(getState()).filter(change =>
      hasExpired(change, nowMs)
    );
    if (expired.length > 0) dispatch(changesRead(expired));
  });

  dispatch(routeFollowed());

  // In the foreground, the held poll is already listening.
  const catchUp = () =>
    selectForeground(getState()) || void dispatch(pollNow());
  onEvent(shiftTicked, catchUp);
  if (push) {
    untilEnd(push.onMessage(catchUp));
    registerForPush(push, session);
  }
}
