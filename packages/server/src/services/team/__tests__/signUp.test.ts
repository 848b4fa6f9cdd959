import { DAY_MS } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { codeIn } from '../../../../../../dev/mailbox/mailbox';
import { signedIn, uniqueEmail } from '../../../../../../test/support/firm';
import { askForCode } from '../../../../../../test/support/mail';
import { startTestServer } from '../../../../../../test/support/server';
import { users } from '../../../db/schema';

const draft = { name: 'Firm', timezone: 'UTC', distanceUnit: 'km' };

test('by default a server closes with its first firm, and stays closed when that is deleted', async () => {
  const server = await startTestServer({ settings: { SIGN_UP: '' } });
  onTestFinished(server.stop);
  const { nobody, mailbox } = server;
  const codesTo = (email: string) =>
    mailbox.mails.filter(mail => mail.to === email && codeIn(mail));
  const ask = (email: string) =>
    nobody
      .post('/auth/codes', { email })
      .expect(202, { delayed: false, invitedOnly: true });
  async function expectOnlyMailed(known: string) {
    const stranger = uniqueEmail();
    await ask(stranger);
    await ask(known);
    await expect.poll(() => codesTo(known)).toHaveLength(1);
    expect(codesTo(stranger)).toEqual([]);
    return nobody
      .post('/auth/sessions', { email: known, code: codeIn(codesTo(known)[0]) })
      .expect(200);
  }

  const late = uniqueEmail();
  const { link } = await askForCode(server, late);
  const rivals = [await signedIn(server), await signedIn(server)];
  const answers = await Promise.all(
    rivals.map(rival => rival.post('/organisations', draft))
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 403]);
  const [admin, loser] = answers[0].ok ? rivals : rivals.reverse();
  await nobody.post('/auth/sessions', { link }).expect(403);
  expect(await server.context.db.$count(users, eq(users.email, late))).toBe(0);

  const invited = uniqueEmail();
  await admin.post('/invites', { email: invited, role: 'driver' }).expect(201);
  server.clock.advance(15 * DAY_MS);
  expect((await expectOnlyMailed(invited)).body).toMatchObject({
    member: null,
    mayCreateOrganisation: false,
    shutOut: { reason: 'invite_expired', organisationName: 'Firm' },
  });

  await admin.delete('/organisation?name=Firm').expect(204);
  await loser.post('/organisations', draft).expect(403);
  expect((await expectOnlyMailed(admin.email)).body).toMatchObject({
    mayCreateOrganisation: true,
  });
  await admin.post('/organisations', draft).expect(201);
});
