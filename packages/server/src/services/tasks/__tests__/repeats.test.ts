import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { act, readTask, tap } from '../../../../../../test/support/work';

const test = testWithFirm();

test('a creation sent again later gets its first answer and undoes nothing', async ({
  firm,
  admin,
  ana,
}) => {
  const fields = { id: randomUUID(), title: 'First', driverId: ana.id };
  const first = await firm.addTask(fields);
  await admin
    .patch(`/tasks/${first.id}`, { version: 1, title: 'Edited' })
    .expect(200);
  await act(ana, tap(first, 'start'));

  expect(await firm.addTask(fields)).toEqual(first);
  const present = { title: 'Edited', state: 'en_route' };
  expect(await firm.addTask({ ...fields, title: 'No repeat' })).toMatchObject(
    present
  );
  expect(await readTask(admin, first)).toMatchObject(present);
});
