// Retries of background jobs.
import { expect, onTestFinished, test } from 'vitest';
import { prepareSurroundings } from '../../../../../test/support/server';
import { readSettings, serverSettings } from '../../config/settings';
import { openParts } from '../../parts';
import { openJobQueue, type JobHandlers } from '../queue';

test('a job that fails in a slow batch is tried again only when the batch is over', async () => {
  const { environment, remove } = await prepareSurroundings('tables');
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
          text: "select data->>'mailId', state from pgboss.job where name = 'send-mail'",
          rowMode: 'array',
        })
      ).rows
    );

  const tries: string[] = [];
  let midBatch: object | undefined;
  for (const mailId of ['bounces', 'slow'])
    await queue.enqueue('send-mail', { mailId });
  await queue.work({
    async 'send-mail'({ mailId }) {
      const isFirstTry = !tries.includes(mailId);
      tries.push(mailId);
      if (mailId === 'bounces' && isFirstTry) throw new Error('Refused');
      if (mailId === 'bounces') return;
      // Round trips enough for a hasty failure to reach the database.
      for (let trip = 0; trip < 20; trip++) midBatch = await states();
    },
    async sweep() {},
    async 'warn-late-clients'() {},
  } as JobHandlers);

  await expect
    .poll(states, { timeout: 60_000 })
    .toEqual({ bounces: 'completed', slow: 'completed' });
  expect(midBatch).toEqual({ bounces: 'active', slow: 'active' });
  expect(tries.sort()).toEqual(['bounces', 'bounces', 'slow']);
});
