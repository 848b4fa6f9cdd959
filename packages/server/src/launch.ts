// Starts a server from its parts, and stops it without dropping a request.
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { buildApp } from './app';
import { addCatalogues } from './catalogues';
import { SetupError } from './config/settings';
import type { ServerContext, ServerParts } from './context';
import { jobHandlers } from './jobs/handlers';
import { openJobQueue } from './jobs/queue';
import { openLimits } from './services/limits';
import { ChangeFeed } from './db/changeFeed';
import { Learner } from './services/learning/Learner';
import { RouteMeasurer } from './services/planning/measuring/RouteMeasurer';
import { queueEarlierTasks } from './services/search/earlierTasks';
import { queueStandingOrders } from './services/standingOrders/dailyRun';
import { openTurns } from './services/turns/turns';
import { WebhookSender } from './services/webhooks/WebhookSender';

const DRAIN_MS = 10_000;
// Longer than a proxy keeps an idle connection, or it would reuse one as we close it.
const KEEP_ALIVE_MS = 125_000;

async function drain(server: Server) {
  const closeFinished = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(closeFinished);
  clearTimeout(deadline);
}

/** `site` answers whatever is not below /api. */
export async function launchServer(
  parts: ServerParts,
  site: RequestHandler[] = []
) {
  const { db, log, settings } = parts;
  addCatalogues();
  const changes = new ChangeFeed(db, log);
  const jobs = await openJobQueue(db, log);
  const context: ServerContext = {
    ...parts,
    changes,
    jobs,
    limits: openLimits(db, settings),
    turns: openTurns(),
  };
  await changes.listen();
  await jobs.work(jobHandlers(context));
  await queueStandingOrders(context);
  await queueEarlierTasks(context);
  const measurer = new RouteMeasurer(context);
  const learner = new Learner(context);
  const webhookSender = new WebhookSender(context);

  const app = buildApp(context, site);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  server.listen({ port: settings.PORT, host: settings.HOST, backlog: 4096 });
  await once(server, 'listening').catch((error: Error) => {
    throw new SetupError(
      `PORT ${settings.PORT} cannot be used: ${error.message}`
    );
  });

  return {
    context,
    port: (server.address() as AddressInfo).port,
    async stop() {
      // Closing the feed answers the held polls.
      await Promise.all([drain(server), changes.close()]);
      await Promise.all([
        jobs.close(),
        measurer.close(),
        learner.close(),
        webhookSender.close(),
        context.solver.close(),
      ]);
      parts.roads.close();
      await db.$client.end();
    },
  };
}
