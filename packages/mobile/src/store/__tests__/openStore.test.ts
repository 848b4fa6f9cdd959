import { addDays, HOUR_MS } from '@vanward/shared';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { makeFirm, type Person } from '../../../../../test/support/firm';
import {
  startTestServer,
  type TestServer,
} from '../../../../../test/support/server';
import { clockRead } from '../connectionSlice';
import { selectTasks } from '../live/liveSelectors';
import { liveSlice, rangeWanted } from '../live/liveSlice';
import { startPolling } from '../live/polling';
import { openStore } from '../openStore';
import { preferencesSlice, themeChosen } from '../preferencesSlice';
import {
  organisationReceived,
  selectAccount,
  sessionSlice,
  signedIn,
} from '../session/sessionSlice';
import { connectTo, refreshAccount } from '../session/sessionThunks';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

// redux-persist logs the failures that these tests bring about.
vi.spyOn(console, 'error').mockReturnValue();

function memory() {
  const items = new Map<string, string>();
  return {
    text: () => [...items.values()].join(),
    getItem: vi.fn(key => Promise.resolve(items.get(key) ?? null)),
    setItem: vi.fn((key, value) => Promise.resolve(void items.set(key, value))),
  };
}
const newPhone = () => ({
  serverUrl: null,
  languages: () => ['en-GB'],
  storage: memory(),
  secrets: memory(),
});
const saved = (store, slice) =>
  store.dispatch((_dispatch, _getState, { slices }) => slices.saved(slice));
const soon = read => expect.poll(read, { timeout: 20_000 });
const titles = store => () =>
  selectTasks(store.getState()).map(({ title }) => title);

async function openAs(person: Person, phone = newPhone()) {
  const store = await openStore(phone);
  expect(await store.dispatch(connectTo(server.url))).toBe(true);
  store.dispatch(
    signedIn({ ...(await person.get('/me')).body, token: person.token })
  );
  onTestFinished(store.dispatch(startPolling()));
  return store;
}

test('the poll follows the dates that the screen wants', async () => {
  const firm = await makeFirm(server);
  const tomorrow = addDays(firm.today(), 1);
  const store = await openAs(firm.admin);
  await firm.addTask({ title: 'Next', date: tomorrow });
  await firm.addTask({ title: 'Now' });
  await soon(titles(store)).toEqual(['Now']);
  const call = store.dispatch((_dispatch, _getState, { http }) =>
    vi.spyOn(http, 'call')
  );
  for (const date of [firm.today(), tomorrow])
    store.dispatch(rangeWanted({ from: date, to: date }));
  await soon(titles(store)).toEqual(['Next']);
  const readWhole = call.mock.calls.flatMap(([, { query }]) =>
    query.cursor ? [] : query.from
  );
  expect(readWhole).toEqual([tomorrow]);
});

test('the day outlives the app, the token stays in the secret store, and a 401 clears both', async () => {
  const firm = await makeFirm(server);
  const [driver] = firm.drivers;
  const phone = newPhone();
  await firm.addTask({ title: 'Kept parcel', driverId: driver.id });
  const store = await openAs(driver, phone);
  const saveAll = () =>
    Promise.all([liveSlice, sessionSlice].map(slice => saved(store, slice)));
  await soon(titles(store)).toEqual(['Kept parcel']);
  await saveAll();
  expect(phone.secrets.text()).toContain(driver.token);
  expect(phone.storage.text()).not.toContain(driver.token);
  const reopened = await openStore(phone);
  expect(titles(reopened)()).toEqual(['Kept parcel']);
  await saved(reopened, liveSlice);

  await firm.admin.patch(`/members/${driver.id}`, { active: false });
  await soon(() => store.getState().session.expired).toBe(true);
  await saveAll();
  expect(phone.secrets.text()).not.toContain(driver.token);
  expect(phone.storage.text()).not.toContain('Kept parcel');
});

test("the offset from the server's clock is learnt, and a slow answer does not spoil it", async () => {
  const store = await openStore(newPhone());
  store.dispatch(
    clockRead({ sentAt: 0, receivedAt: 40, serverTime: HOUR_MS + 20 })
  );
  store.dispatch(
    clockRead({ sentAt: 1000, receivedAt: 25_000, serverTime: HOUR_MS + 1020 })
  );
  expect(store.getState().connection.clockOffsetMs).toBe(HOUR_MS - 20);
  store.dispatch(
    clockRead({ sentAt: 30_000, receivedAt: 30_040, serverTime: 30_020 })
  );
  expect(store.getState().connection.clockOffsetMs).toBe(-20);
});

test('what could not be read is not overwritten', async () => {
  const phone = newPhone();
  phone.storage.getItem.mockRejectedValue(new Error('Busy'));
  const store = await openStore(phone);
  store.dispatch(themeChosen('dark'));
  await expect(saved(store, preferencesSlice)).rejects.toThrow();
  expect(phone.storage.setItem).not.toHaveBeenCalledWith(
    'persist:preferences',
    expect.anything()
  );
});

test('a failed write is reported, and made good once the disk allows', async () => {
  const phone = newPhone();
  const store = await openStore(phone);
  phone.storage.setItem.mockRejectedValue(new Error('Disk full'));
  store.dispatch(themeChosen('dark'));
  await expect(saved(store, preferencesSlice)).rejects.toThrow('Disk full');
  phone.storage.setItem.mockReset();
  await saved(store, preferencesSlice);
  expect(phone.storage.text()).toContain('dark');
});

test('a language chosen on another device arrives even if the firm changes while the account is read', async () => {
  const firm = await makeFirm(server);
  const store = await openAs(firm.admin);
  await firm.admin.patch('/me', { locale: 'en-US' }).expect(200);
  const reading = store.dispatch(refreshAccount());
  store.dispatch(
    organisationReceived({ ...firm.organisation, name: 'Renamed' })
  );
  await reading;
  expect(selectAccount(store.getState()).locale).toBe('en-US');
});
