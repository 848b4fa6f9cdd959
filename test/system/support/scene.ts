// A firm with one of everything, and every kind of caller. Whatever is the firm's own says "Private".
import { randomUUID } from 'node:crypto';
import type { Task } from '@vanward/shared';
import { drawPicture } from '../../support/pictures';
import { makeFirm, signedIn, type Firm, type Person } from '../../support/firm';
import type { TestServer } from '../../support/server';
import { act, minutesBefore, readTask, wholeStop } from '../../support/work';
import { attach, somePdf } from './files';

export const CLIENT_PHONE = '07700900123';

export async function completeWithProof(
  server: TestServer,
  driver: Person,
  task: Task
) {
  const steps = wholeStop(task, minutesBefore(server.clock.now()));
  const completion = steps.at(-1)!;
  completion.signature = { proofId: randomUUID(), signerName: 'Zoë Private' };
  await act(driver, ...steps);
  const proofs = [
    {
      kind: 'signature',
      id: completion.signature.proofId,
      actionId: completion.id,
    },
    { kind: 'photo', id: randomUUID() },
  ];
  for (const [serial, fields] of proofs.entries()) {
    await driver
      .post(`/tasks/${task.id}/proofs`)
      .field({ ...fields, takenAt: completion.at })
      .attach('file', await drawPicture(serial), 'proof.png')
      .expect(201);
  }
}

/** A completed task with a document, a signature and a photo. */
export async function deliver(server: TestServer, firm: Firm, driver: Person) {
  const task = await firm.addTask({
    title: 'Private delivery',
    driverId: driver.id,
    clientPhone: CLIENT_PHONE,
    signatureRequired: true,
  });
  await attach(firm.admin, task, somePdf()).expect(201);
  await completeWithProof(server, driver, task);
  return readTask(firm.admin, task);
}

export async function setScene(server: TestServer) {
  const firm = await makeFirm(server, { drivers: 0, name: 'Private Couriers' });
  const { admin } = firm;
  // Learning writes in the background, which a test of what a call changed would take for that call's doing.
  await admin.patch('/organisation', { learnTimes: false }).expect(200);
  const [dispatcher, driver, colleague, deactivated] = await Promise.all(
    (['dispatcher', 'driver', 'driver', 'admin', 'admin'] as const).map(role =>
      firm.addMember(role, `Private ${role}`)
    )
  );
  await admin
    .patch(`/members/${deactivated.id}`, { active: false })
    .expect(200);
  const { body: key } = await admin
    .post('/api-keys', { name: 'Private key' })
    .expect(201);
  const { body: shopKey } = await admin
    .post('/api-keys', { name: 'Florist', scope: 'own_tasks' })
    .expect(201);
  return {
    server,
    shopKeyId: shopKey.id as string,
    firm,
    admin,
    driver,
    date: firm.today(),
    delivered: await deliver(server, firm, driver),
    addTask: (fields = {}) =>
      firm.addTask({
        title: 'Private parcel',
        driverId: driver.id,
        clientPhone: CLIENT_PHONE,
        ...fields,
      }),
    tokens: {
      admin: admin.token,
      dispatcher: dispatcher.token,
      key: key.secret as string,
      shop: shopKey.secret as string,
      driver: driver.token,
      colleague: colleague.token,
      deactivated: (await signedIn(server, deactivated.email)).token,
      oldToken: deactivated.token,
      nobody: undefined,
    },
  };
}
export type Scene = Awaited<ReturnType<typeof setScene>>;
