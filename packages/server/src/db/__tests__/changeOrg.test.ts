// A change commits whole or not at all, jobs included.
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../test/support/eachFirm';
import { makeFirm } from '../../../../../test/support/firm';
import { poll } from '../../../../../test/support/work';
import { changeOrg } from '../changeOrg';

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
