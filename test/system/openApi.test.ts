// The API as a firm's own software meets it: the OpenAPI document and the manual's example.
import { spawnSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect } from 'vitest';
import { testWithFirm } from '../support/eachFirm';
import { readPdf } from '../support/pdf';
import { runCommand } from '../support/release';
import { poll } from '../support/work';
import { ENDPOINTS } from './support/calls';
import { somePdf } from './support/files';
import { commandsIn } from './support/manual';
import { completeWithProof } from './support/scene';

const test = testWithFirm();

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

test.skipIf(spawnSync('curl', ['--version']).error)(
  "the manual's example goes from a new task to its proof",
  async ({ server, admin, ana }) => {
    const folder = server.environment.DATA_DIR;
    const { body: key } = await admin.post('/api-keys', { name: 'Shop' });
    const follow = (heading: string) =>
      runCommand(
        'bash',
        ['-euc', commandsIn('api', 'Set up') + commandsIn('api', heading)],
        {
          cwd: folder,
          env: {
            PATH: process.env.PATH,
            TZ: 'Europe/London',
            SERVER: server.url,
            KEY: key.secret,
            DRIVER: ana.id,
          },
        }
      );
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
