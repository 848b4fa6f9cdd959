import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { addDays, DAY_MS, MAX_PHOTOS, type Task } from '@vanward/shared';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm, type Person } from '../../../../../../test/support/firm';
import { act, poll, readTask, tap } from '../../../../../../test/support/work';
import { sweepOrphanedFiles } from '../sweep';

const test = testWithFirm();

const pdf = (size = 100) => Buffer.concat([Buffer.from('%PDF-1.4\n')], size);
const picture = () =>
  sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } });

function attach(
  person: Person,
  task: Task,
  bytes: Buffer = pdf(),
  { filename = 'note.pdf', ...fields }: Record<string, string> = {}
) {
  return person
    .post(`/tasks/${task.id}/documents`)
    .field(fields)
    .attach('file', bytes, filename);
}

const prove = (driver: Person, task: Task, bytes: Buffer, fields = {}) =>
  driver
    .post(`/tasks/${task.id}/proofs`)
    .field({
      id: randomUUID(),
      kind: 'photo',
      takenAt: new Date().toISOString(),
      ...fields,
    })
    .attach('file', bytes, 'proof');

describe('documents', () => {
  test('may have 10,485,760 bytes and no more', async ({ firm, admin }) => {
    const task = await firm.addTask();
    await attach(admin, task, pdf(10_485_760)).expect(201);
    const { body } = await attach(admin, task, pdf(10_485_761)).expect(413);
    expect(body.error.message).toMatch(/10\sMB/);
  });

  test('take their type from their bytes', async ({ firm, admin }) => {
    const task = await firm.addTask();
    for (const text of ['<html></html>', ''])
      await attach(admin, task, Buffer.from(text)).expect(415);
    const { body } = await attach(
      admin,
      task,
      await picture().webp().toBuffer(),
      { filename: 'plan.html' }
    );
    expect(body).toMatchObject({
      mime: 'image/webp',
      fileName: 'plan.html.webp',
    });
  });

  test('stop at ten under parallel uploads, and a repeat gets its first answer', async ({
    firm,
    admin,
  }) => {
    const task = await firm.addTask();
    const id = randomUUID();
    const [first, twin] = await Promise.all(
      [1, 2].map(() => attach(admin, task, pdf(), { id }))
    );
    expect(twin!.body).toEqual(first!.body);
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => attach(admin, task))
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([
      ...Array(9).fill(201),
      422,
      422,
      422,
    ]);
    await attach(admin, task, pdf(), { id }).expect(201, first!.body);
    await attach(admin, await firm.addTask(), pdf(), { id }).expect(409);
    expect(await readTask(admin, task)).toMatchObject({
      version: 1,
      documents: Array(10).fill({}),
    });
  });

  test('reach the driver with their name, as a harmless download', async ({
    firm,
    admin,
    ana,
  }) => {
    const task = await firm.addTask({ driverId: ana.id });
    const { cursor } = await poll(ana);
    const { body } = await attach(admin, task, pdf(), {
      filename: 'Müller 納品書.pdf',
    });
    expect((await poll(ana, { cursor })).documents).toEqual([
      { ...body, fileName: 'Müller 納品書.pdf' },
    ]);
    const download = await ana.get(`/files/${body.storageKey}`).expect(200);
    expect(download.body).toEqual(pdf());
    expect(download.headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/^attachment;.*%E7%B4%8D/),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('are hidden from whoever may not read their task', async ({
    server,
    firm,
    admin,
    ana,
    ben,
  }) => {
    const task = await firm.addTask({
      driverId: ana.id,
      date: addDays(firm.today(), 2),
    });
    const { body } = await attach(admin, task);
    const stranger = (await makeFirm(server, { drivers: 0 })).admin;
    for (const person of [ana, ben, stranger])
      await person.get(`/files/${body.storageKey}`).expect(404);
    await attach(stranger, task).expect(404);
    await stranger.delete(`/documents/${body.id}`).expect(404);
  });

  test('come along to a second try, and are swept once nothing names them', async ({
    server,
    firm,
    admin,
  }) => {
    const task = await firm.addTask();
    const { body } = await attach(admin, task);
    await act(admin, tap(task, 'fail', { reason: 'Shut' }));
    const retry = await admin.post(`/tasks/${task.id}/retry`, {
      id: randomUUID(),
      date: task.date,
    });
    const [copy] = (await readTask(admin, retry.body)).documents;
    server.clock.advance(2 * DAY_MS);
    async function isKeptWithout(id: string) {
      await admin.delete(`/documents/${id}`).expect(204);
      await sweepOrphanedFiles(server.context);
      return existsSync(server.context.files.pathOf(body.storageKey));
    }
    expect([
      await isKeptWithout(body.id),
      await isKeptWithout(copy!.id),
    ]).toEqual([true, false]);
  });
});

describe('proof', () => {
  test('photos lose their EXIF and stay upright', async ({
    firm,
    admin,
    ana,
  }) => {
    const sideways = await picture()
      .withExif({ IFD0: { Make: 'Phone' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { body } = await prove(
      ana,
      await firm.addTask({ driverId: ana.id }),
      sideways
    ).expect(201);
    const { width, height, exif } = await sharp(
      (await admin.get(`/files/${body.storageKey}`)).body
    ).metadata();
    expect({ width, height, exif }).toEqual({
      width: 20,
      height: 40,
      exif: undefined,
    });
  });

  test('photos have a limit of their own, and must be whole images', async ({
    firm,
    admin,
    ana,
  }) => {
    const task = await firm.addTask({ driverId: ana.id });
    const photo = await picture().jpeg().toBuffer();
    for (const bytes of [pdf(), photo.subarray(0, 60)])
      await prove(ana, task, bytes).expect(415);
    await Promise.all(
      Array.from({ length: MAX_PHOTOS }, () =>
        prove(ana, task, photo).expect(201)
      )
    );
    await prove(ana, task, photo).expect(422);
    await attach(admin, task).expect(201);
  });

  test.for(['before', 'after'])(
    'a signature that comes %s its action is tied to it',
    async (order, { firm, admin, ana }) => {
      const task = await firm.addTask({
        driverId: ana.id,
        signatureRequired: true,
      });
      const png = await picture().png().toBuffer();
      const id = randomUUID();
      const complete = tap(task, 'complete', {
        signature: { proofId: id, signerName: 'Zoë' },
      });
      const finish = () =>
        act(ana, tap(task, 'start'), tap(task, 'arrive'), complete);
      if (order === 'after') await finish();
      await prove(ana, task, png, {
        kind: 'signature',
        actionId: randomUUID(),
      }).expect(201);
      const { body } = await prove(ana, task, png, {
        id,
        kind: 'signature',
        actionId: complete.id,
      }).expect(201);
      if (order === 'before') await finish();
      expect(await readTask(admin, task)).toMatchObject({
        state: 'completed',
        signerName: 'Zoë',
        signatureKey: body.storageKey,
      });
    }
  );

  test('is taken from a former driver, but not from one who never held the task', async ({
    firm,
    admin,
    ana,
    ben,
  }) => {
    const task = await firm.addTask({ driverId: ana.id });
    await admin.patch(`/tasks/${task.id}`, {
      version: 1,
      driverId: null,
      date: addDays(task.date, 5),
    });
    const photo = await picture().jpeg().toBuffer();
    await prove(ana, task, photo).expect(201);
    await prove(ben, task, photo).expect(404);
  });
});
