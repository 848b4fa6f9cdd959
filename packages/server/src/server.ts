// The production entry: PostgreSQL by address, SMTP, the system clock and the built browser app.
import { setTimeout as sleep } from 'node:timers/promises';
import { readSettings, serverSettings, SetupError } from './config/settings';
import { launchServer } from './launch';
import { serveWebApp } from './middleware/webApp';
import { openParts } from './parts';
import { WEB_APP_DIR } from './paths';
import { warmUp } from './services/planning/warmUp';

/** A database that has gone silent would never answer a goodbye. */
const STOP_WITHIN_MS = 15_000;
/** Calls are answered during the warm-up, but only after it, or after this long, does the process say that it is ready. */
const READY_WITHIN_MS = 5000;

async function main() {
  const parts = await openParts(readSettings(serverSettings));
  const { log, settings } = parts;
  const server = await launchServer(parts, serveWebApp(WEB_APP_DIR));
  const { context, port } = server;
  context.warmedUp = Promise.race([
    warmUp(context).catch(err =>
      log.warn({ err }, 'The road engine or the planner did not start')
    ),
    sleep(READY_WITHIN_MS),
  ]).then(() =>
    log.info({ port, url: settings.PUBLIC_URL }, 'Vanward is ready')
  );
  parts.mail
    .check()
    .catch(err =>
      log.error(
        { err },
        'Mail cannot be sent. Check SMTP_URL, and that its server offers TLS.'
      )
    );

  // A fault in background work must not cut off every driver.
  process.on('unhandledRejection', err =>
    log.error({ err }, 'Unhandled fault')
  );

  await new Promise(signalled =>
    process.on('SIGINT', signalled).on('SIGTERM', signalled)
  );
  log.info('Stopping');
  await Promise.race([server.stop(), sleep(STOP_WITHIN_MS)]);
}

try {
  await main();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
