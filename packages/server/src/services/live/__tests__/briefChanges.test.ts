// Changes that share a transaction behave as if each had its own.
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm } from '../../../../../../test/support/firm';
import { poll, readTask } from '../../../../../../test/support/work';
import { identifyCaller } from '../../accounts/sessions';
import { createTask, updateTask } from '../../tasks/editor';
import { newTask } from '../../tasks/edits';
import { writeTasks } from '../../tasks/save';
import { changeOrgBriefly } from '../briefChanges';
import { changeOrg } from '../changeOrg';

const test = testWithFirm();

const draft = (fields = {}) => ({
  id: randomUUID(),
  title: 'Parcel',
  type: 'delivery',
  address: '1 Test Street',
  lat: 52,
  lng: -1,
  date: '2027-03-27',
  ...fields,
});

async function twoFirms(server, firm) {
  const firms = [firm, await makeFirm(server)];
  return Promise.all(
    firms.map(async ({ admin, addMember }) => ({
      admin,
      driverId: (await addMember('driver')).id,
      actor: (await identifyCaller(server.context, admin.token)).actor,
      titles: async () =>
        (await poll(admin, { from: '2027-03-27' })).tasks.map(
          task => task.title
        ),
    }))
  );
}

test('changes that arrive together share one commit', async ({
  server,
  firm,
}) => {
  const [ours, theirs] = await twoFirms(server, firm);
  const transactions = await Promise.all(
    [ours, theirs, ours].map(({ actor }) =>
      changeOrgBriefly(
        server.context,
        actor.orgId,
        async ({ tx }) =>
          (await tx.execute(sql`select txid_current() as id`)).rows[0].id
      )
    )
  );
  expect(new Set(transactions).size).toBe(1);
});

test('each sees its own organisation, and the changes before it', async ({
  server,
  firm,
}) => {
  const { context } = server;
  const [ours, theirs] = await twoFirms(server, firm);
  const id = randomUUID();
  const create = ({ actor, driverId }, fields) =>
    createTask(context, actor, draft({ driverId, ...fields }));
  expect(
    await Promise.all([
      create(ours, { id, title: 'Ours' }),
      create(theirs, { id, title: 'Theirs' }),
      create(ours, { title: 'Next' }),
      updateTask(context, theirs.actor, { id, version: 1, notes: 'Ring' }),
      updateTask(context, ours.actor, { id, version: 1, driverId: null }),
    ])
  ).toMatchObject([
    { title: 'Ours', routeIndex: 0 },
    { title: 'Theirs', routeIndex: 0 },
    { title: 'Next', routeIndex: 1 },
    { title: 'Theirs', notes: 'Ring', version: 2 },
    { title: 'Ours', notes: '', routeIndex: null },
  ]);
  expect((await readTask(ours.admin, { id })).events).toMatchObject([
    { toState: 'assigned' },
    { toState: 'unassigned' },
  ]);
});

test('one that fails leaves nothing behind, and the others are made once', async ({
  server,
  firm,
}) => {
  const { context } = server;
  const [ours, theirs] = await twoFirms(server, firm);
  const add = ({ actor }, title, outcome = async () => title) =>
    changeOrgBriefly(context, actor.orgId, change =>
      Promise.all([
        outcome(),
        writeTasks(change.tx, [newTask(change, draft({ title }))]),
      ])
    ).then(([result]) => result, String);
  expect(
    await Promise.all([
      add(ours, 'Kept'),
      add(ours, 'Undone', () => Promise.reject('Refused')),
      add(theirs, 'Theirs'),
    ])
  ).toEqual(['Kept', 'Refused', 'Theirs']);
  expect([await ours.titles(), await theirs.titles()]).toEqual([
    ['Kept'],
    ['Theirs'],
  ]);
});

test('none is confirmed when another swallows a failed statement', async ({
  server,
  firm,
}) => {
  const { context } = server;
  const [ours] = await twoFirms(server, firm);
  const [created] = await Promise.allSettled([
    createTask(context, ours.actor, draft()),
    changeOrgBriefly(context, ours.actor.orgId, ({ tx }) =>
      tx.execute(sql`select 1 / 0`).catch(String)
    ),
  ]);
  expect(created.status).toBe('rejected');
  expect(await ours.titles()).toEqual([]);
});

test("a long change holds up only its own organisation's", async ({
  server,
  firm,
}) => {
  const { context } = server;
  const [ours, theirs] = await twoFirms(server, firm);
  const { waiting } = await changeOrg(context, ours.actor.orgId, async () => {
    const waiting = createTask(context, ours.actor, draft());
    await createTask(context, theirs.actor, draft());
    expect(await ours.titles()).toEqual([]);
    return { waiting };
  });
  await waiting;
  expect(await ours.titles()).toEqual(['Parcel']);
});
