// One run of the driver's app without its screens: the real store, outbox and tracking.
import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import type { Account, Point } from '@vanward/shared';
import { sendingRequested } from '../../../packages/mobile/src/store/driver/driverEvents';
import { selectMyTasks } from '../../../packages/mobile/src/store/driver/driverSelectors';
import { startDriverSession } from '../../../packages/mobile/src/store/driver/startDriverSession';
import { sessionEnded } from '../../../packages/mobile/src/store/events';
import { pollNow } from '../../../packages/mobile/src/store/live/polling';
import { openStore } from '../../../packages/mobile/src/store/openStore';
import {
  selectUnsentPointCount,
  selectUnsentWork,
} from '../../../packages/mobile/src/store/outbox/outboxSelectors';
import { signedIn } from '../../../packages/mobile/src/store/session/sessionSlice';
import type { Person } from '../../support/firm';
import { bootDevice, type Hardware } from './memoryDevice';

export async function launchApp(
  hardware: Hardware,
  serverUrl: string,
  person: Person
) {
  const { device, giveFix, giveFault, tick, cutPower } = bootDevice(
    hardware,
    serverUrl
  );
  const { dispatch, getState } = await openStore(device);
  if (getState().session.token !== person.token) {
    dispatch(
      signedIn({
        ...((await person.get('/me')).body as Account),
        token: person.token,
      })
    );
  }
  await dispatch(startDriverSession());
  await nextTurn();

  const unsentCount = () =>
    selectUnsentWork(getState()).length + selectUnsentPointCount(getState());

  return {
    dispatch,
    getState,
    tick,
    giveFault,
    unsentCount,
    tasks: () => selectMyTasks(getState()),

    /** Also waits out the moment that the answer takes to reach the disk. */
    async poll() {
      await dispatch(pollNow());
      await dispatch((_, __, { slices }) =>
        Promise.allSettled(
          ['session', 'connection', 'live'].map(reducerPath =>
            slices.saved({ reducerPath })
          )
        )
      );
    },

    async moveTo(point: Point) {
      giveFix({ ...point, accuracyM: 8, speedMps: null, takenAt: Date.now() });
      await nextTurn();
    },

    /** Asks again and again, so that no test waits out a backoff. */
    async sendAll() {
      while (unsentCount() > 0) {
        dispatch(sendingRequested());
        await pause(2);
      }
    },

    /** Nothing more reaches the disk, and requests under way go unanswered. */
    crash() {
      cutPower();
      dispatch(sessionEnded({ byServer: false }));
    },
  };
}
