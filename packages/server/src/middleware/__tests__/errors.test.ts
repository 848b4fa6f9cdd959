import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import pg from 'pg';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { openLog } from '../../config/log';
import { answerError } from '../errors';

test('a stopped database, whose socket is gone, gives 503', async () => {
  const host = await mkdtemp(join(tmpdir(), 'vanward-'));
  onTestFinished(() => rm(host, { recursive: true }));
  const app = express()
    .get('/', () => new pg.Client({ host }).connect())
    .use(answerError(openLog('silent')));
  const { body } = await supertest(app)
    .get('/')
    .expect(503)
    .expect('Retry-After', '2');
  expect(body.error.code).toBe('unavailable');
});
