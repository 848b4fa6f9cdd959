// What the tests of outcomes and mistakes share.
import { randomUUID } from 'node:crypto';
import { drawPicture } from '../../../../../../test/support/pictures';
import { tap } from '../../../../../../test/support/work';

export const item = (name, quantity = 1, barcode?) => ({
  id: randomUUID(),
  name,
  quantity,
  barcode,
});

export const visit = (task, outcome?) => [
  tap(task, 'start'),
  tap(task, 'arrive'),
  tap(task, 'complete', { outcome }),
];

export async function addPhoto(driver, task, id = randomUUID()) {
  await driver
    .post(`/tasks/${task.id}/proofs`)
    .field({ id, kind: 'photo', takenAt: new Date().toISOString() })
    .attach('file', await drawPicture(1), 'photo.png')
    .expect(201);
  return id;
}

export const paymentsOn = async (admin, date) =>
  (await admin.get('/payments').query({ date }).expect(200)).body.payments;

export const totalsOn = async (admin, date) =>
  (await admin.get('/analytics').query({ from: date, to: date }).expect(200))
    .body.totals;
