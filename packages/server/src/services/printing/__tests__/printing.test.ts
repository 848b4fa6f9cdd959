import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { readPdf } from '../../../../../../test/support/pdf';
import { act, tap, wholeStop } from '../../../../../../test/support/work';

const test = testWithFirm();
const clientPhone = '07700 900123';

const download = async (person, path: string) =>
  readPdf((await person.get(path).responseType('blob').expect(200)).body);

async function upload(
  driver,
  task,
  fields: Record<string, string>,
  format: 'png' | 'webp'
) {
  const image = await sharp({
    create: { width: 300, height: 200, channels: 3, background: 'teal' },
  })
    .toFormat(format)
    .toBuffer();
  await driver
    .post(`/tasks/${task.id}/proofs`)
    .field(fields)
    .attach('file', image, `proof.${format}`)
    .expect(201);
}

test('a proof holds times, place, signer and pictures, with names in any script and no phone number', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const at = '2026-07-01T09:15:00Z';
  server.clock.set(at);
  const names = [
    'Łukasz Żółć',
    'Nguyễn',
    'Ελένη',
    'Дмитрий',
    '王小明',
    'さくら',
    '김민준',
    'שרה',
    'สมชาย',
  ];
  const task = await firm.addTask({
    driverId: ana.id,
    clientName: names.join(', '),
    clientPhone,
    signatureRequired: true,
  });
  await admin.get(`/tasks/${task.id}/proof.pdf`).expect(409);

  const signature = { proofId: randomUUID(), signerName: 'Şule Çağlar' };
  const completion = tap(task, 'complete', {
    at,
    signature,
    lat: 52.00012,
    lng: -1.00034,
  });
  await act(
    ana,
    tap(task, 'start', { at }),
    tap(task, 'arrive', { at }),
    completion
  );
  await upload(
    ana,
    task,
    {
      id: signature.proofId,
      kind: 'signature',
      actionId: completion.id,
      takenAt: at,
    },
    'png'
  );
  await upload(
    ana,
    task,
    { id: randomUUID(), kind: 'photo', takenAt: at },
    'webp'
  );

  const { text, imageCount } = await download(
    admin,
    `/tasks/${task.id}/proof.pdf`
  );
  for (const expected of [
    ...names,
    'Şule Çağlar',
    '1 Test Street',
    '1 Jul 2026, 10:15',
    '52.00012, -1.00034',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toContain('900123');
  expect(imageCount).toBe(2);
});

test('run sheets give each driver a page in route order, without cancelled stops or phone numbers', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const path = `/exports/run-sheets?date=${firm.today()}`;
  await admin.get(path).expect(404);
  const second = await firm.addTask({
    driverId: ana.id,
    address: 'Second Street',
    clientPhone,
    notes: 'Ring twice',
    clientName: 'محمد علي',
  });
  const first = await firm.addTask({
    driverId: ana.id,
    address: 'First Street',
    title: 'Bellini',
    clientName: 'Bellini',
    load: 4,
  });
  await act(
    admin,
    tap(
      await firm.addTask({ driverId: ana.id, address: 'Cancelled Close' }),
      'cancel'
    )
  );
  await firm.addTask({ driverId: ben.id, address: 'Other Road' });
  await admin
    .post('/moves', {
      moves: [{ tasks: [first], driverId: ana.id, beforeTaskId: second.id }],
    })
    .expect(200);

  expect(
    (await download(admin, `${path}&driverId=${ben.id}`)).pages
  ).toHaveLength(1);
  const { pages, text } = await download(admin, path);
  expect(pages).toEqual([
    expect.stringMatching(
      /^Ana.*Load 4.*First Street.*Second Street.*Ring twice/
    ),
    expect.stringMatching(/^Ben.*Other Road/),
  ]);
  expect(text).not.toMatch(/900123|Cancelled Close|Bellini.*Bellini/);
});

test("a note too long for a page runs on whole, and each driver's pages are numbered apart", async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const steps = Array.from({ length: 70 }, (_, index) => `Step ${index}.`);
  await firm.addTask({ driverId: ana.id, notes: steps.join('\n') });
  await firm.addTask({ driverId: ben.id });
  const { pages, text } = await download(
    admin,
    `/exports/run-sheets?date=${firm.today()}`
  );
  expect(text.match(/Step \d+\./g)).toEqual(steps);
  expect(pages).toEqual([
    expect.stringMatching(/^Ana.*Page 1 of 2$/),
    expect.stringMatching(/^Ana.*Page 2 of 2$/),
    expect.stringMatching(/^Ben.*Page 1 of 1$/),
  ]);
});

test("the analytics CSV is in the firm's unit, and leaves unmeasured cells empty", async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  await admin.patch('/organisation', { distanceUnit: 'mi' });
  const task = await firm.addTask({ driverId: ana.id });
  await act(ana, ...wholeStop(task, ago));
  const { text } = await admin
    .get(`/exports/analytics?from=${task.date}&to=${task.date}`)
    .expect(200);
  expect(text.trim().split('\r\n')).toEqual([
    'Date,Tasks,Completed,Failed,On time,Late,Drive time (min),Load time (min),Distance (mi)',
    `${task.date},1,1,0,0,0,10,5,`,
  ]);
});
