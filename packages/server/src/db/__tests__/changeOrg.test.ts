// A change commits whole or not at all, jobs included.
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../test/support/eachFirm';
import { makeFirm } from '../../../../../test/support/firm';
import { poll } from '../../../../../test/support/work';
import { rowsInto } from '../bulk';
import { changeOrg } from '../changeOrg';
import { actionResults } from '../schema';

const test = testWithFirm();

test('a job exists only if the change that queued it commits', async ({
  server: { context },
  firm,
}) => {
  const { orgId } = await firm.addTask();
  async function jobsLeftBy(ending) {
    const mailId = randomUUID();
    const outcome = await changeOrg(context, orgId, async change => {
      await change.enqueue('send-mail', [{ mailId }]);
      await ending(change.tx);
    }).then(
      () => 'confirmed',
      () => 'refused'
    );
    const { rowCount } = await context.db.execute(
      sql`select from pgboss.job where data->>'mailId' = ${mailId} and retry_limit > 2`
    );
    return [outcome, rowCount];
  }
  expect(await jobsLeftBy(() => {})).toEqual(['confirmed', 1]);
  expect(await jobsLeftBy(() => Promise.reject())).toEqual(['refused', 0]);
  const swallowFailure = tx => tx.execute(sql`select 1 / 0`).catch(String);
  expect(await jobsLeftBy(swallowFailure)).toEqual(['refused', 0]);
});

test('a write that nobody waits for is seen by later reads, and its failure undoes the change', async ({
  server: { context },
  firm,
}) => {
  const { orgId } = await firm.addTask();
  const { id: memberId } = await firm.addMember('driver');
  const answer = id =>
    rowsInto(actionResults)([
      { memberId, id, status: 'applied', message: null },
    ]);
  const count = async db =>
    (
      await db.execute(
        sql`select from action_results where member_id = ${memberId}`
      )
    ).rowCount;
  const taken = randomUUID();
  const seen = await changeOrg(context, orgId, change => {
    change.write(answer(taken));
    return count(change.tx);
  });
  expect(seen).toBe(1);

  for (const ending of [count, async () => {}]) {
    const told = [];
    const clash = changeOrg(context, orgId, change => {
      change.afterCommit.push(() => told.push('committed'));
      change.write(answer(randomUUID()));
      change.write(answer(taken));
      return ending(change.tx);
    });
    await expect(clash).rejects.toMatchObject({ cause: { code: '23505' } });
    expect([await count(context.db), told]).toEqual([1, []]);
  }
});

test('a change uses an index even while its table is tiny', async ({
  server: { context },
  firm,
}) => {
  const { orgId } = await firm.addTask();
  await context.db.execute(sql`analyze change_counters`);
  const planIn = async db =>
    JSON.stringify(
      (
        await db.execute(
          sql`explain select seq from change_counters where org_id = ${orgId}`
        )
      ).rows
    );
  expect(await changeOrg(context, orgId, ({ tx }) => planIn(tx))).toContain(
    'Index Scan'
  );
  expect(await planIn(context.db)).toContain('Seq Scan');
});

test("a long change holds up only its own organisation's", async ({
  server,
  firm,
  admin,
}) => {
  const { orgId } = await firm.addTask();
  const other = await makeFirm(server);
  const { waiting } = await changeOrg(server.context, orgId, async () => {
    const waiting = firm.addTask();
    await other.addTask();
    expect((await poll(admin)).tasks).toHaveLength(1);
    return { waiting };
  });
  await waiting;
  expect((await poll(admin)).tasks).toHaveLength(2);
});

test('a read that travels with the lock sees all that its last holder wrote', async ({
  server: { context },
  firm,
}) => {
  const { orgId, id } = await firm.addTask();
  const addOne = () =>
    changeOrg(
      context,
      orgId,
      ({ tx }, { rows }) =>
        tx.execute(
          sql`update tasks set load = ${rows[0].load + 1} where id = ${id} returning load`
        ),
      { read: tx => tx.execute(sql`select load from tasks where id = ${id}`) }
    );
  const results = await Promise.all(Array.from({ length: 20 }, addOne));
  expect(new Set(results.map(({ rows }) => rows[0].load)).size).toBe(20);
});
