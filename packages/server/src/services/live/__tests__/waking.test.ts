// Which held polls a change wakes.
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { measuredRoutes } from '../../../../../../test/support/planning';
import { act, tap } from '../../../../../../test/support/work';
import { members } from '../../../db/schema';
import { identifyCaller } from '../../accounts/sessions';
import { Hold } from '../Hold';

const test = testWithFirm();

const actorOf = async (server, person) =>
  (await identifyCaller(server.context, person.token)).actor;

test('a change wakes the drivers whom it concerns, and no others', async ({
  server,
  firm,
  admin,
  ana,
  ben,
}) => {
  async function wokenBy(change) {
    await measuredRoutes(admin, firm.today());
    const readSeqs = () =>
      Promise.all(
        [ana, ben].map(async ({ id }) => {
          const [member] = await server.context.db
            .select()
            .from(members)
            .where(eq(members.id, id));
          return member.listSeq;
        })
      );
    const before = await readSeqs();
    await change();
    const raised = (await readSeqs()).map((seq, index) => seq > before[index]);
    expect(
      [ana, ben].map(({ id }, index) =>
        server.context.changes.hasPassed(id, before[index])
      )
    ).toEqual(raised);
    return raised;
  }
  let task = await firm.addTask();
  const edit = fields => async () => {
    task = (
      await admin
        .patch(`/tasks/${task.id}`, { version: task.version, ...fields })
        .expect(200)
    ).body;
  };
  const attach = () =>
    admin
      .post(`/tasks/${task.id}/documents`)
      .attach('file', Buffer.from('%PDF-1.4\n'), 'note.pdf')
      .expect(201);

  expect(await wokenBy(edit({ title: 'Crate' }))).toEqual([false, false]);
  expect(await wokenBy(edit({ driverId: ana.id }))).toEqual([true, false]);
  expect(await wokenBy(edit({ title: 'Box' }))).toEqual([true, false]);
  expect(await wokenBy(attach)).toEqual([true, false]);
  expect(await wokenBy(edit({ driverId: ben.id }))).toEqual([true, true]);
  expect(await wokenBy(() => act(admin, tap(task, 'cancel')))).toEqual([
    false,
    true,
  ]);
  expect(
    await wokenBy(() =>
      admin.patch('/organisation', { distanceUnit: 'mi' }).expect(200)
    )
  ).toEqual([true, true]);
  expect(
    await wokenBy(() => admin.patch(`/members/${ana.id}`, { active: false }))
  ).toEqual([true, false]);
});

test('a change between reading the counter and holding is not slept through', async ({
  server,
  firm,
  admin,
}) => {
  const { orgId, seq } = await actorOf(server, admin);
  await firm.addTask();
  const hold = new Hold(server.context.changes, { topic: orgId, seq });
  expect(await hold.nextChange()).toBe(true);
  const another = hold.nextChange();
  hold.end();
  expect(await another).toBe(false);
});

test('callers who are looked up together each get their own identity', async ({
  server,
  admin,
  ana,
}) => {
  const callers = await Promise.all(
    [ana.token, 'unknown', admin.token, ana.token].map(token =>
      identifyCaller(server.context, token)
    )
  );
  expect(callers.map(caller => caller?.actor.memberId)).toEqual([
    ana.id,
    undefined,
    admin.id,
    ana.id,
  ]);
});
