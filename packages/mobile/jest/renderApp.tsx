// Renders the whole app at a link, on a fake device and a canned API.
import { jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import {
  toIso,
  type Account,
  type Changes,
  type Member,
  type TaskDetail,
} from '@vanward/shared';
import axios from 'axios';
import { Linking } from 'react-native';
import App from '../App';
import type { Device } from '../src/device/types';
import { openStore } from '../src/store/openStore';
import { serverChosen, signedIn } from '../src/store/session/sessionSlice';
import { createFakeDevice } from './fakeDevice';
import { admin, driver, organisation, route, task } from './sampleDay';

const SERVER_URL = 'https://vanward.example';

interface Scene {
  /** Who is signed in: nobody if left out, and null for someone with no firm. */
  member?: Member | null;
  /** Bodies by path, such as '/members'. Any call without one fails as if offline. */
  answers?: Record<string, unknown>;
  device?: Device;
}

const accountOf = (member: Member | null): Account => ({
  email: member?.email ?? 'newcomer@example.com',
  hasPassword: false,
  locale: null,
  member,
  organisation: member && organisation,
  welcomeFrom: null,
  invites: [],
  shutOut: null,
  mayCreateOrganisation: true,
  sessionId: 'session',
});

export const changes: Changes = {
  cursor: '1',
  serverTime: toIso(Date.now()),
  full: true,
  tasks: [task],
  removedTaskIds: [],
  routes: [route],
  members: [admin, driver],
  organisation,
  documents: [],
  proofs: [],
  payments: [],
  visits: [],
  positions: [],
};

const detail: TaskDetail = {
  ...task,
  events: [],
  history: [],
  otherHalf: null,
  visits: [],
  documents: [],
  proofs: [],
  paths: [],
  rating: null,
  metrics: {
    taskId: task.id,
    driveSeconds: null,
    loadSeconds: null,
    distanceM: null,
  },
};

function answerWith(answers: Record<string, unknown>) {
  axios.defaults.adapter = config => {
    const data =
      answers[new URL(config.url ?? '').pathname.replace('/api', '')];
    return data
      ? Promise.resolve({
          status: 200,
          statusText: 'OK',
          headers: {},
          config,
          data,
        })
      : Promise.reject(new Error('Network Error'));
  };
}

/** Lets writes, lazy screens and their first calls finish, each of which can start the next. */
export async function settle() {
  for (let round = 0; round < 8; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(25));
}

/** Switches to fake timers. */
export async function renderApp(
  path: string,
  { member, answers, device = createFakeDevice() }: Scene = {}
) {
  jest.useFakeTimers();
  const account = accountOf(member ?? null);
  answerWith({
    '/me': account,
    '/changes': changes,
    [`/tasks/${task.id}`]: detail,
    ...answers,
  });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`vanward:/${path}`);

  // The session is left on the device as an earlier launch would have left it.
  const earlierLaunch = await openStore(device);
  earlierLaunch.dispatch(serverChosen(SERVER_URL));
  if (member !== undefined)
    earlierLaunch.dispatch(signedIn({ ...account, token: 'sample' }));
  await settle();

  render(<App device={device} />);
  await settle();
}
