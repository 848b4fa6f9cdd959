// The API as a firm's own software meets it: the OpenAPI document and the manual's examples.
import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, onTestFinished } from 'vitest';
import { testWithFirm } from '../support/eachFirm';
import { readPdf } from '../support/pdf';
import { inProject, runCommand } from '../support/release';
import { addShop } from '../support/shop';
import { poll, readTask } from '../support/work';
import { ENDPOINTS } from './support/calls';
import { somePdf } from './support/files';
import { commandsIn } from './support/manual';
import { completeWithProof } from './support/scene';

const test = testWithFirm({ town: true });
const testWithCurl = test.skipIf(spawnSync('curl', ['--version']).error);

const manualFollower =
  (server, setUp: string, settings: object) =>
  (heading: string, more = {}) =>
    runCommand(
      'bash',
      ['-euc', commandsIn('api', setUp) + commandsIn('api', heading)],
      {
        cwd: server.environment.DATA_DIR,
        env: {
          PATH: process.env.PATH,
          TZ: 'Europe/London',
          SERVER: server.url,
          ...settings,
          ...more,
        },
      }
    );

test('the OpenAPI document is valid, and lists every route', async ({
  server,
}) => {
  const { body: document } = await server.nobody
    .get('/openapi.json')
    .expect(200);
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  const listed = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replaceAll(/{(\w+)}/g, ':$1')}`
    )
  );
  expect(listed.sort()).toEqual(Object.keys(ENDPOINTS).sort());
  const { schema } =
    document.paths['/tasks'].post.requestBody.content['application/json'];
  expect(schema.required.sort()).toEqual(['date', 'id', 'title', 'type']);
});

testWithCurl(
  "the manual's example goes from a new task to its proof",
  async ({ server, admin, ana }) => {
    const folder = server.environment.DATA_DIR;
    const { body: key } = await admin.post('/api-keys', { name: 'Shop' });
    const follow = manualFollower(server, 'Set up', {
      KEY: key.secret,
      DRIVER: ana.id,
    });
    await writeFile(join(folder, 'delivery-note.pdf'), somePdf());
    expect((await follow('Send the work')).stdout).toContain(
      `${server.url}/track/`
    );

    const { tasks, documents } = await poll(ana);
    expect(documents).toMatchObject([{ fileName: 'delivery-note.pdf' }]);
    await completeWithProof(server, ana, tasks[0]);

    expect((await follow('Fetch the proof')).stdout).toContain(
      '"state":"completed"'
    );
    const proof = await readPdf(await readFile(join(folder, 'proof.pdf')));
    expect(proof).toMatchObject({
      text: expect.stringContaining('Zoë Private'),
      imageCount: 2,
    });
  }
);

testWithCurl(
  "the manual's shop sends an order, hears of it, and calls it off too late",
  async ({ server, firm, admin, ana }) => {
    server.clock.set(`${firm.today()}T10:00:00Z`);
    await admin.patch('/organisation', { autoDispatch: true });
    await ana.put('/shift', { onShift: true, at: server.clock.now() });
    const { key } = await addShop(server, firm);
    const { body: webhook } = await admin.post('/webhooks', {
      url: server.url,
      keyId: key.id,
    });
    const receiver = spawn(
      process.execPath,
      [
        '--input-type=module',
        '-e',
        commandsIn('api', 'Hear what happens', 'js'),
      ],
      {
        cwd: inProject('.'),
        env: { SECRET: webhook.secret, PORT: '0' },
      }
    );
    onTestFinished(() => void receiver.kill());
    let printed = '';
    receiver.stdout.on('data', part => (printed += part));
    const expectPrinted = (text: string) =>
      expect.poll(() => printed).toContain(text);
    await expectPrinted('Listening on');
    await admin
      .patch(`/webhooks/${webhook.id}`, {
        url: `http://127.0.0.1:${/\d+/.exec(printed)[0]}`,
      })
      .expect(200);
    const follow = manualFollower(server, 'Connect', { KEY: key.secret });

    const { drop } = JSON.parse((await follow('Send an order')).stdout);
    await expectPrinted('Order 1042: task.created\nOrder 1042: task.assigned');
    expect((await follow('Tell the client when')).stdout).toMatch(
      /"expectedAt":"20.*\/track\//s
    );

    const onPhone = await readTask(ana, drop);
    await follow('Call it off', {
      VERSION: onPhone.version,
      ACTION: randomUUID(),
    });
    await expectPrinted('Order 1042: task.cancelled');
    await completeWithProof(server, ana, onPhone);
    await expectPrinted('Order 1042: task.completed');
    expect((await follow('Fetch the proof')).stdout).toContain(
      '"state":"completed"'
    );
  }
);
