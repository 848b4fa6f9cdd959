// A real server for one test file, with its own database, data folder and SMTP mailbox.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RequestHandler } from 'express';
import { dropDatabase, ensureDatabase } from '../../dev/localDatabase';
import { openMailbox } from '../../dev/mailbox/mailbox';
import {
  readSettings,
  serverSettings,
} from '../../packages/server/src/config/settings';
import type { ServerParts } from '../../packages/server/src/context';
import { ChangeFeed } from '../../packages/server/src/db/changeFeed';
import { launchServer } from '../../packages/server/src/launch';
import { openParts } from '../../packages/server/src/parts';
import { openTurns } from '../../packages/server/src/services/turns/turns';
import { apiClient } from './apiClient';
import { steadySolver } from './steadySolver';
import { copyTemplate, type Template } from './templates';
import { inRunFolder, isTestRun, runDatabase } from './testRun';

/** Runs with real time, from wherever a test puts it. */
function movableClock() {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    set(instant: string | number) {
      aheadMs = new Date(instant).getTime() - Date.now();
    },
    advance(ms: number) {
      aheadMs += ms;
    },
  };
}

/** Everything that a server needs around it, as the settings that name it. With no template, the database is blank. */
export async function prepareSurroundings(template?: Template) {
  const id = randomUUID().slice(0, 8);
  const [databaseName, parent] = isTestRun()
    ? [runDatabase(id), inRunFolder()]
    : [`vanward_test_${id}`, tmpdir()];
  const dataFolder = await mkdtemp(join(parent, 'vanward-'));
  const databaseUrl = template
    ? await copyTemplate(template, databaseName, dataFolder)
    : await ensureDatabase(databaseName);
  const mailbox = await openMailbox();
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    DATA_DIR: dataFolder,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://vanward.test',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'dispatch@vanward.test',
    // Each test makes a firm of its own.
    SIGN_UP: 'open',
    MAILS_PER_DAY: '10000',
    WEBHOOK_ALLOW: '127.0.0.1',
    LOG_LEVEL: 'error',
  };
  return {
    mailbox,
    environment,
    async remove() {
      await mailbox.close();
      await dropDatabase(databaseName);
      await rm(environment.DATA_DIR, { recursive: true, force: true });
    },
  };
}

interface TestServerOptions {
  settings?: Record<string, string>;
  /** Replaces some of the real parts. */
  parts?(real: ServerParts): Partial<ServerParts>;
  site?: RequestHandler[];
  /** Hands in a channel for texts, which go to the mailbox too. */
  texts?: boolean;
  /** Begins with the sample town as its map area. */
  town?: boolean;
}

export async function startTestServer(options: TestServerOptions = {}) {
  const template = options.town ? 'town' : 'tables';
  const surroundings = await prepareSurroundings(
    isTestRun() ? template : undefined
  );
  const environment = { ...surroundings.environment, ...options.settings };
  const clock = movableClock();
  const real = await openParts(readSettings(serverSettings, environment));
  const server = await launchServer(
    {
      ...real,
      clock,
      solver: isTestRun() ? steadySolver() : real.solver,
      sms: options.texts ? surroundings.mailbox.sms : undefined,
      ...options.parts?.(real),
    },
    options.site
  );
  // Jobs that go by the wall clock would strike a test at random, so tests call them instead.
  if (isTestRun()) await real.db.$client.query('delete from pgboss.schedule');
  const url = `http://127.0.0.1:${server.port}`;
  // Mailed links must lead here, and the port is known only now.
  real.settings.PUBLIC_URL = options.settings?.PUBLIC_URL ?? url;
  return {
    url,
    clock,
    environment,
    context: server.context,
    mailbox: surroundings.mailbox,
    /** A client with no token. */
    nobody: apiClient(url),
    async stop() {
      await server.stop();
      await surroundings.remove();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** For a server in another process. The `context` signs people in and queries the database, but runs no jobs. */
export async function lookInto(
  url: string,
  environment: Record<string, string>,
  mailbox: TestServer['mailbox']
) {
  const parts = await openParts(
    readSettings(serverSettings, {
      ...environment,
      DATABASE_POOL_SIZE: '2',
      LOG_LEVEL: 'silent',
    })
  );
  const context = {
    ...parts,
    changes: new ChangeFeed(parts.db, parts.log),
    turns: openTurns(),
  };
  return {
    url,
    context,
    environment,
    mailbox,
    clock: parts.clock,
    nobody: apiClient(url),
  } as TestServer;
}
