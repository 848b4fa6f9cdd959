// One dispatcher's app without its screens: the real store, behind a network of its own.
import { selectBoard } from '../../../../packages/mobile/src/store/board/boardSlice';
import {
  changesReceived,
  sessionEnded,
  type DateRange,
} from '../../../../packages/mobile/src/store/events';
import { ownerChanged } from '../../../../packages/mobile/src/store/live/liveSlice';
import { pollNow } from '../../../../packages/mobile/src/store/live/polling';
import { openStore } from '../../../../packages/mobile/src/store/openStore';
import { signedIn } from '../../../../packages/mobile/src/store/session/sessionSlice';
import type { Person } from '../../../support/firm';
import type { TestServer } from '../../../support/server';
import { poll } from '../../../support/work';
import { bootDevice, createHardware } from '../memoryDevice';
import { openNetwork } from '../network';

/** It hears of others' changes only when told to poll. */
export async function openDesk(
  server: TestServer,
  person: Person,
  range: DateRange,
  hardware = createHardware()
) {
  const network = await openNetwork(server.url);
  const { device, cutPower } = bootDevice(hardware, network.url);
  const { dispatch, getState } = await openStore(device);
  const { body: account } = await person.get('/me');
  dispatch(signedIn({ ...account, token: person.token }));
  dispatch(ownerChanged(person.id));
  dispatch(changesReceived({ ...(await poll(person, range)), range }));
  const { http, listen } = dispatch((_, __, parts) => parts);
  let polling: Promise<void> | undefined;
  return {
    person,
    range,
    network,
    dispatch,
    getState,
    http,
    listen,
    board: () => selectBoard(getState()),
    /** One at a time, as in the app. */
    poll: () =>
      (polling ??= dispatch(pollNow()).finally(() => (polling = undefined))),
    close() {
      cutPower();
      dispatch(sessionEnded({ byServer: false }));
      network.close();
    },
  };
}
export type Desk = Awaited<ReturnType<typeof openDesk>>;
