// The development entry: the real server and app, with a mailbox, a sample firm and simulated drivers.
import { SetupError } from '../packages/server/src/config/settings';
import { launchServer } from '../packages/server/src/launch';
import { openParts } from '../packages/server/src/parts';
import { prepareSampleFirm } from './firm/sampleFirm';
import { simulateDriver } from './fleet/simulateDriver';
import { openMailbox } from './mailbox/mailbox';
import { mailboxPage } from './mailbox/mailboxPage';
import { ensureMapArea, prepareSettings } from './setup';
import { serveAppFromSource } from './site';

async function main(extractFile?: string) {
  const mailbox = await openMailbox();
  const settings = await prepareSettings(mailbox.url, extractFile);
  const parts = { ...(await openParts(settings)), sms: mailbox.sms };
  const app = await serveAppFromSource();
  await ensureMapArea(parts, extractFile);

  const server = await launchServer(parts, [mailboxPage(mailbox), app.handler]);
  const firm = await prepareSampleFirm(server.context);
  const stopping = new AbortController();
  const driving = firm.simulatedDrivers.map(driver =>
    simulateDriver({
      driver,
      depot: firm.depot,
      roads: parts.roads,
      port: server.port,
      signal: stopping.signal,
    })
  );

  console.log(`
  Vanward is running at ${settings.PUBLIC_URL}

  Dispatcher  ${firm.logins.dispatcher}
  Driver      ${firm.logins.driver} (use a private window)
  Password    ${firm.logins.password}

  Or sign in with any address. Codes arrive at ${settings.PUBLIC_URL}/mailbox
`);

  await new Promise(signalled =>
    process.on('SIGINT', signalled).on('SIGTERM', signalled)
  );
  stopping.abort();
  await Promise.all([...driving, app.close()]);
  await server.stop();
}

try {
  await main(process.argv[2]);
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
