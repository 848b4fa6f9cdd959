import { randomUUID } from 'node:crypto';
import { inLocale, MAX_MOVED_TASKS, t, type Locale } from '@vanward/shared';
import { expect } from 'vitest';
import { apiClient } from '../../../../../test/support/apiClient';
import { testWithFirm } from '../../../../../test/support/eachFirm';
import { signedIn } from '../../../../../test/support/firm';
import { addShop } from '../../../../../test/support/shop';

const test = testWithFirm();

/** Its number is written differently in each of the locales below. */
const tooLong = (locale: Locale) =>
  inLocale(locale, () =>
    t('Send at most {max} at a time', {
      max: MAX_MOVED_TASKS.toLocaleString(locale),
    })
  );

async function refusalOf(caller, languages = '') {
  const tasks = Array(MAX_MOVED_TASKS + 1).fill({
    id: randomUUID(),
    version: 1,
  });
  const { body } = await caller
    .post('/moves', { moves: [{ tasks }] })
    .set('Accept-Language', languages)
    .expect(400);
  return body.error.fields['moves.0.tasks'];
}

test('a tag is stored as the nearest locale, with or without a firm, and an unspoken one is refused', async ({
  server,
}) => {
  const person = await signedIn(server);
  const choose = (locale: string | null) => person.patch('/me', { locale });
  expect((await choose('fr-BE').expect(200)).body.locale).toBe('fr-FR');
  const { body } = await choose('ja').expect(400);
  expect(Object.keys(body.error.fields)).toEqual(['locale']);
  await person
    .post('/organisations', {
      name: 'Korn',
      timezone: 'Europe/Berlin',
      distanceUnit: 'km',
      locale: 'de',
    })
    .expect(201);
  await person.patch('/organisation', { name: 'Brot' }).expect(200);
  expect((await choose(null).expect(200)).body).toMatchObject({
    locale: null,
    organisation: { locale: 'de-DE' },
  });
});

test('callers at the same moment each get their own choice, else their request’s, else their firm’s', async ({
  server,
  firm,
  admin,
}) => {
  const chooser = await firm.addMember('dispatcher');
  const key = await addShop(server, firm, { scope: 'all' });
  expect(await refusalOf(admin)).toBe(tooLong('en-GB'));
  await chooser.patch('/me', { locale: 'de-CH' }).expect(200);
  await admin.patch('/organisation', { locale: 'de' }).expect(200);

  const calls = [
    [chooser, 'fr', 'de-CH'],
    [admin, 'ja, en;q=0.2, fr;q=0.5', 'fr-FR'],
    [admin, 'ja, *', 'de-DE'],
    [admin, '', 'de-DE'],
    [key, 'fr', 'fr-FR'],
    [key, '', 'en-GB'],
  ] as const;
  const rush = [...calls, ...calls, ...calls];
  expect(
    await Promise.all(
      rush.map(([caller, languages]) => refusalOf(caller, languages))
    )
  ).toEqual(rush.map(([, , locale]) => tooLong(locale)));
});

test('a refusal is worded for its caller before sign-in, for the wrong role and when it is repeated', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const stranger = await apiClient(server.url)
    .get('/me')
    .set('Accept-Language', 'es')
    .expect(401);
  expect(stranger.body.error.message).toBe(
    inLocale('es-ES', () => t('Sign in to continue'))
  );

  await ana.patch('/me', { locale: 'de' }).expect(200);
  const driver = await ana.patch('/organisation', {}).expect(403);
  expect(driver.body.error.message).toBe(
    inLocale('de-DE', () => t('Only an admin can do that'))
  );

  const { id, version } = await firm.addTask();
  const assign = () =>
    admin
      .patch(`/tasks/${id}`, { version, driverId: admin.id })
      .set({ 'Accept-Language': 'fr', 'Idempotency-Key': 'twice' })
      .expect(422);
  const message = inLocale('fr-FR', () =>
    t('Choose an active driver from your team')
  );
  for (const { body } of [await assign(), await assign()])
    expect(body.error).toEqual({
      code: 'invalid',
      message,
      fields: { driverId: message },
    });
});

test('a client’s page is told the firm’s locale', async ({
  server,
  firm,
  admin,
}) => {
  const task = await firm.addTask();
  const { token } = (await admin.post(`/tasks/${task.id}/tracking-link`)).body;
  const read = async () =>
    (await apiClient(server.url).get(`/tracking/${token}`)).body.locale;
  expect(await read()).toBeNull();
  await admin.patch('/organisation', { locale: 'es-MX' }).expect(200);
  expect(await read()).toBe('es-MX');
});
