import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { inTransaction } from '../../../db/database';
import { inSnapshot } from '../../../db/snapshot';
import { loadDriverDay } from '../driverDays';

const test = testWithFirm();

test('a day is read as each transaction sees it, and only changed tasks are fetched again', async ({
  server,
  firm,
  admin,
}) => {
  const { db } = server.context;
  const { id: driverId } = await firm.addMember('driver');
  const task = await firm.addTask({ driverId, title: 'Crate' });
  await firm.addTask({ driverId });
  const read = async from =>
    (await loadDriverDay(from, task.orgId, task)).tasks;
  const retitle = (tx, title) =>
    tx.$client.query('update tasks set title = $1 where id = $2', [
      title,
      task.id,
    ]);
  const [, other] = await read(db);

  await inSnapshot(db, async earlier => {
    await read(earlier);
    await admin
      .patch(`/tasks/${task.id}`, { version: task.version, title: 'Box' })
      .expect(200);
    expect((await read(db))[0].title).toBe('Box');
    expect((await read(earlier))[0].title).toBe('Crate');
  });

  const undone = inTransaction(db, async tx => {
    for (const title of ['Sack', 'Bag']) {
      await retitle(tx, title);
      expect((await read(tx))[0].title).toBe(title);
    }
    throw new Error('Rolled back');
  });
  await expect(undone).rejects.toThrow('Rolled back');
  const [edited, untouched] = await read(db);
  expect(edited.title).toBe('Box');
  expect(untouched).toBe(other);

  await db.$client.query(
    'update routes set departed_at = now() where driver_id = $1',
    [driverId]
  );
  const { route } = await loadDriverDay(db, task.orgId, task);
  expect(route.departedAt).not.toBeNull();

  await admin
    .patch(`/tasks/${task.id}`, { version: edited.version, driverId: null })
    .expect(200);
  expect(await read(db)).toMatchObject([{ id: other.id, routeIndex: 0 }]);
});
