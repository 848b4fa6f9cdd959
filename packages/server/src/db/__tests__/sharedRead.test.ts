import { expect, test, vi } from 'vitest';
import { sharedRead } from '../sharedRead';

test('those who ask together share a read, by group and by database', async () => {
  const ask = sharedRead(
    async (_db, words) => words,
    word => word[0]
  );
  const [db, other] = [{}, {}];
  expect(
    await Promise.all([
      ask(db, 'ant'),
      ask(db, 'bee'),
      ask(db, 'asp'),
      ask(other, 'ape'),
    ])
  ).toEqual([['ant', 'asp'], ['bee'], ['ant', 'asp'], ['ape']]);
});

test('nobody is given a read that began before they asked', async () => {
  const db = {};
  const finishes = [];
  const ask = sharedRead(() => new Promise(finish => finishes.push(finish)));
  const early = ask(db, 'same');
  await expect.poll(() => finishes).toHaveLength(1);
  const late = ask(db, 'same');
  await expect.poll(() => finishes).toHaveLength(2);
  finishes[0]('old');
  finishes[1]('new');
  expect([await early, await late]).toEqual(['old', 'new']);
});

test('a failed read fails only those who shared it', async () => {
  const db = {};
  const ask = sharedRead(
    vi.fn().mockRejectedValueOnce(new Error('Cut')).mockResolvedValue('rows')
  );
  const shared = await Promise.allSettled([ask(db, 1), ask(db, 2)]);
  expect(shared.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await ask(db, 1)).toBe('rows');
});
