import { setImmediate as settle } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FairQueue, type Shares } from '../FairQueue';
import { giveWay } from '../giveWay';

/** Jobs are named by their firm's letter and a number, and run until they are finished by name. */
function openQueue(shares: Partial<Shares>) {
  const queue = new FairQueue({
    atOnce: 2,
    atOnceForFirm: 1,
    waitingForFirm: 3,
    refusal: () => 'Too many',
    ...shares,
  });
  const started: string[] = [];
  const endings = new Map<string, () => void>();
  return {
    queue,
    started,
    add: (name: string, signal?: AbortSignal) =>
      queue.run({ orgId: name[0]!, signal }, () => {
        started.push(name);
        return new Promise<void>(end => endings.set(name, end));
      }),
    async finish(name: string) {
      await settle();
      endings.get(name)!();
      await settle();
    },
  };
}

test("one firm's backlog leaves a place for another", async () => {
  const { add, started } = openQueue({});
  for (const name of ['a1', 'a2', 'a3', 'b1']) void add(name);
  await settle();
  expect(started).toEqual(['a1', 'b1']);
});

test('firms that wait are served in rotation, each in its own order', async () => {
  const { add, finish, started } = openQueue({ atOnce: 1 });
  for (const name of ['a1', 'a2', 'a3', 'b1', 'b2', 'c1']) void add(name);
  const rotation = ['a1', 'b1', 'c1', 'a2', 'b2', 'a3'];
  for (const name of rotation) await finish(name);
  expect(started).toEqual(rotation);
});

test('a full queue refuses its own firm only, until there is room', async () => {
  const { add, finish, started } = openQueue({ waitingForFirm: 1 });
  void add('a1');
  void add('a2');
  await expect(add('a3')).rejects.toMatchObject({
    status: 429,
    code: 'busy',
    message: 'Too many',
  });
  void add('b1');
  await finish('a1');
  void add('a4');
  await finish('a2');
  expect(started).toEqual(['a1', 'b1', 'a2', 'a4']);
});

test('a caller who hangs up gives up their place, and their job never starts', async () => {
  const { add, finish, started } = openQueue({ waitingForFirm: 1 });
  const caller = new AbortController();
  void add('a1');
  const abandoned = add('a2', caller.signal);
  caller.abort();
  await expect(abandoned).rejects.toThrow('aborted');
  await expect(add('a3', caller.signal)).rejects.toThrow('aborted');
  void add('a4');
  await finish('a1');
  expect(started).toEqual(['a1', 'a4']);
});

test('a job that fails frees its place', async () => {
  const { queue } = openQueue({});
  const turn = { orgId: 'a' };
  const failing = queue.run(turn, () => Promise.reject(new Error('Broken')));
  const next = queue.run(turn, () => Promise.resolve('Done'));
  await expect(failing).rejects.toThrow('Broken');
  expect(await next).toBe('Done');
});

test('only a firm that has long been busy gives way, and only while another is at work', async () => {
  const { queue, add } = openQueue({});
  // After every ready promise, and before any timer, however slow the machine.
  const endOfTurn = () =>
    new Promise(done => queueMicrotask(() => process.nextTick(done, true)));
  const pauses = (orgId: string) =>
    Promise.race([giveWay([queue], orgId).then(() => false), endOfTurn()]);
  void add('a1');
  const clock = vi
    .spyOn(performance, 'now')
    .mockReturnValue(performance.now() + 5000);
  onTestFinished(() => clock.mockRestore());
  expect(await pauses('a')).toBe(false);
  void add('b1');
  expect([await pauses('b'), await pauses('a')]).toEqual([false, true]);
});
