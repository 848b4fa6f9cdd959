// Retries of background jobs.
import { expect, onTestFinished, test } from 'vitest';
import { prepareSurroundings } from '../../../../../test/support/server';
import { readSettings, serverSettings } from '../../config/settings';
import { openParts } from '../../parts';
import { openJobQueue, type JobHandlers } from '../queue';

test('a job that fails in a slow batch is tried again only when the batch is over', async () => {
  const { environment, remove } = await prepareSurroundings();
  const { db, log } = await openParts(
    readSettings(serverSettings, environment)
  );
  const queue = await openJobQueue(db, log);
  onTestFinished(async () => {
    await queue.close();
    await db.$client.end();
    await remove();
  });
  const states = async () =>
    Object.fromEntries(
      (
        await db.$client.query({
          text: "select data->>'inviteId', state from pgboss.job where name = 'mail-invite'",
          rowMode: 'array',
        })
      ).rows
    );

  const tries: string[] = [];
  let midBatch: object | undefined;
  for (const inviteId of ['bounces', 'slow'])
    await queue.enqueue('mail-invite', { inviteId });
  await queue.work({
    async 'mail-invite'({ inviteId }) {
      const isFirstTry = !tries.includes(inviteId);
      tries.push(inviteId);
      if (inviteId === 'bounces' && isFirstTry) throw new Error('Refused');
      if (inviteId === 'bounces') return;
      // Round trips enough for a hasty failure to reach the database.
      for (let trip = 0; trip < 20; trip++) midBatch = await states();
    },
    async sweep() {},
  } as JobHandlers);

  await expect
    .poll(states, { timeout: 60_000 })
    .toEqual({ bounces: 'completed', slow: 'completed' });
  expect(midBatch).toEqual({ bounces: 'active', slow: 'active' });
  expect(tries.sort()).toEqual(['bounces', 'bounces', 'slow']);
});
