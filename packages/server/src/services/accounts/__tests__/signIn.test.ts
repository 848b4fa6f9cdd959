import { DAY_MS, MINUTE_MS } from '@vanward/shared';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiClient } from '../../../../../../test/support/apiClient';
import { signedIn, uniqueEmail } from '../../../../../../test/support/firm';
import { askForCode } from '../../../../../../test/support/mail';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const signIn = (credentials: object) =>
  server.nobody.post('/auth/sessions', credentials);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const statusesOf = async (count: number, credentials: object) =>
  (await Promise.all(Array.from({ length: count }, () => signIn(credentials))))
    .map(({ status }) => status)
    .sort();

describe('a mailed code', () => {
  test('signs in a new person, whatever the case of their address', async () => {
    const email = uniqueEmail();
    const { code } = await askForCode(server, email.toUpperCase());
    const { body } = await signIn({ email: ` ${email} `, code }).expect(200);
    expect(body.member).toBeNull();
    expect(
      (await apiClient(server.url, body.token).get('/me')).body.email
    ).toBe(email);
  });

  test('works once, even when sent in parallel, and takes its link with it', async () => {
    const email = uniqueEmail();
    const { code, link } = await askForCode(server, email);
    expect(await statusesOf(4, { email, code })).toEqual([200, 401, 401, 401]);
    await signIn({ link }).expect(401);
  });

  test("lets 50 drivers on one depot's network in, each after a slip", async () => {
    for (const email of Array.from({ length: 50 }, () => uniqueEmail())) {
      await signIn({ email, code: '000000' }).expect(401);
      const { link } = await askForCode(server, email);
      await signIn({ link }).expect(200);
    }
  });

  test('does not open another address', async () => {
    const { code } = await askForCode(server, uniqueEmail());
    await signIn({ email: uniqueEmail(), code }).expect(401);
  });

  test.each([
    [9, 200],
    [11, 401],
  ])('after %i minutes answers %i', async (minutes, status) => {
    const email = uniqueEmail();
    const { code } = await askForCode(server, email);
    server.clock.advance(minutes * MINUTE_MS);
    await signIn({ email, code }).expect(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i parallel wrong tries answers %i', async (tries, status) => {
    const email = uniqueEmail();
    const { code } = await askForCode(server, email);
    await statusesOf(tries, { email, code: otherThan(code) });
    await signIn({ email, code }).expect(status);
  });

  test('asking again does not refill the hourly tries, but the link still works', async () => {
    const email = uniqueEmail();
    for (let round = 0; round < 4; round++) {
      const { code } = await askForCode(server, email);
      await statusesOf(5, { email, code: otherThan(code) });
    }
    const { code, link } = await askForCode(server, email);
    const refused = await signIn({ email, code }).expect(429);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    await signIn({ link }).expect(200);
    await signIn({ link }).expect(401);
  });

  test("someone else's asking again does not spoil an earlier link", async () => {
    const email = uniqueEmail();
    const { link } = await askForCode(server, email);
    await askForCode(server, email);
    await signIn({ link }).expect(200);
  });
});

describe('a password', () => {
  const password = 'a long enough phrase';

  test('signs in once set, and setting it ends the other sessions', async () => {
    const phone = await signedIn(server);
    const desk = await signedIn(server, phone.email);
    await desk.put('/me/password', { password }).expect(200);
    await phone.get('/me').expect(401);
    await desk.get('/me').expect(200);
    await signIn({ email: desk.email, password }).expect(200);
  });

  test('is refused alike with no account, no password or a wrong one', async () => {
    const [without, withOne] = [await signedIn(server), await signedIn(server)];
    await withOne.put('/me/password', { password });
    const answers = [];
    for (const email of [uniqueEmail(), without.email, withOne.email]) {
      answers.push(
        (await signIn({ email, password: 'a wrong guess' }).expect(401)).text
      );
    }
    expect(new Set(answers).size).toBe(1);
  });

  test('is stored hashed, like codes, links and tokens', async () => {
    const person = await signedIn(server);
    await person.put('/me/password', { password });
    const { code, link } = await askForCode(server, person.email);
    const { rows } = await server.context.db.execute(
      sql`select password_hash, token_hash, code_hash, link_hash from users join sessions on user_id = users.id join sign_in_codes using (email) where email = ${person.email}`
    );
    expect(rows).toHaveLength(1);
    for (const secret of [password, person.token, code, link])
      expect(JSON.stringify(rows)).not.toContain(secret);
  });
});

describe('a session', () => {
  test('ends at sign-out', async () => {
    const person = await signedIn(server);
    await person.delete('/auth/sessions/current').expect(204);
    await person.get('/me').expect(401);
  });

  test('ends by its id, which is no token', async () => {
    const phone = await signedIn(server);
    const desk = await signedIn(server, phone.email);
    const { sessionId } = (await phone.get('/me')).body;
    await apiClient(server.url, sessionId).get('/me').expect(401);
    await server.nobody.post('/auth/sign-outs', { sessionId }).expect(204);
    await phone.get('/me').expect(401);
    await desk.get('/me').expect(200);
  });

  test('lasts while it is used, and ends after 90 idle days', async () => {
    const [busy, idle] = [await signedIn(server), await signedIn(server)];
    server.clock.advance(60 * DAY_MS);
    await busy.get('/me').expect(200);
    server.clock.advance(60 * DAY_MS);
    await busy.get('/me').expect(200);
    await idle.get('/me').expect(401);
  });
});
