// Which locale a store with no screen puts in force, and when.
import { currentLocale, DEFAULT_LOCALE, setLocale } from '@vanward/shared';
import { setImmediate as settled } from 'node:timers/promises';
import { afterEach, expect, test } from 'vitest';
import { readCatalogues } from '../../../device/native/catalogues';
import { taskHeld, taskReleased } from '../../driver/inHandSlice';
import { openStore } from '../../openStore';
import {
  accountReceived,
  sessionSlice,
  signedIn,
} from '../../session/sessionSlice';
import { clientPageLeft, clientPageRead } from '../localeSlice';

afterEach(() => setLocale(DEFAULT_LOCALE));

function phoneIn(...languages: string[]) {
  const items = new Map();
  const storage = {
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
  };
  return {
    languages: () => languages,
    readCatalogues,
    storage,
    secrets: storage,
  };
}

const driverWith = (own, firms) => ({
  locale: own,
  member: { role: 'driver' },
  organisation: { locale: firms },
});

async function signInOn(phone, account) {
  const { dispatch } = await openStore(phone);
  dispatch(signedIn({ ...account, token: 'token' }));
  await dispatch((_, __, { slices }) => slices.saved(sessionSlice));
  await settled();
  return async (...actions) => {
    actions.forEach(action => dispatch(action));
    await settled();
    return currentLocale();
  };
}

test.for([
  ['fr-CA', ['de-DE'], 'es-MX', 'fr-CA'],
  [null, ['pl', 'de-AT'], 'es-MX', 'de-AT'],
  [null, ['pl'], 'es-MX', 'es-MX'],
  [undefined, ['pl'], undefined, 'en-GB'],
])(
  'a choice of %s on a phone in %j, in a firm in %s, restarts in %s',
  async ([own, languages, firms, expected]) => {
    const phone = phoneIn(...languages);
    await signInOn(phone, driverWith(own, firms));
    setLocale('en-IN');
    await openStore(phone);
    expect(currentLocale()).toBe(expected);
  }
);

test('a choice made elsewhere waits for the work in hand', async () => {
  const localeAfter = await signInOn(phoneIn('de'), driverWith(null, null));
  const chosen = accountReceived(driverWith('fr-FR', null));
  expect(await localeAfter(taskHeld({ task: { id: 'a' } }), chosen)).toBe(
    'de-DE'
  );
  expect(await localeAfter(taskReleased('a'))).toBe('fr-FR');
});

test('a client’s page takes the firm’s locale or the device’s, and never the member’s', async () => {
  const localeAfter = await signInOn(phoneIn('de'), driverWith('fr-FR', null));
  expect(await localeAfter(clientPageRead('es-ES'))).toBe('es-ES');
  expect(await localeAfter(clientPageRead(null))).toBe('de-DE');
  expect(await localeAfter(clientPageLeft())).toBe('fr-FR');
});
