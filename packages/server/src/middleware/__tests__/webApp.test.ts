import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import express from 'express';
import supertest from 'supertest';
import { onTestFinished, test } from 'vitest';
import { serveWebApp } from '../webApp';

async function openSite() {
  const folder = await mkdtemp(join(tmpdir(), 'vanward-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'assets'));
  const files = {
    'index.html': 'the page',
    'sw.js': 'the worker',
    'assets/app-1.js': 'identity copy',
    'assets/app-1.js.br': brotliCompressSync('br copy'),
    'assets/app-1.js.gz': gzipSync('gzip copy'),
  };
  for (const [name, content] of Object.entries(files))
    await writeFile(join(folder, name), content);
  return supertest(express().use(serveWebApp(folder)));
}

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip, deflate', 'gzip'],
  ['identity', 'identity'],
])(
  'a browser that accepts %s keeps the built %s copy',
  async (accepts, copy) => {
    const site = await openSite();
    await site
      .get('/assets/app-1.js')
      .set('Accept-Encoding', accepts)
      .buffer()
      .expect('Content-Type', /javascript/)
      .expect('Vary', 'Accept-Encoding')
      .expect('Cache-Control', 'public, max-age=31536000, immutable')
      .expect(200, `${copy} copy`);
  }
);

test('the page and the worker are always asked for again, and a missing file is not the page', async () => {
  const site = await openSite();
  for (const path of ['/', '/tasks/new', '/sw.js'])
    await site.get(path).expect(200).expect('Cache-Control', 'no-cache');
  await site.get('/assets/app-0.js').expect(404);
});
