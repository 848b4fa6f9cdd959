// Gives each test of a file a new firm, and a driver's phone with a network and a clock of its own.
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { makeFirm } from '../../support/firm';
import { startTestServer, type TestServer } from '../../support/server';
import { createHardware } from './memoryDevice';
import { openNetwork } from './network';
import { launchApp } from './phone';
import { takeOverTime } from './time';

export function eachPhone() {
  let server: TestServer;
  beforeAll(async () => {
    // redux-persist logs each write that a full disk refuses.
    vi.spyOn(console, 'error').mockReturnValue();
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  return async () => {
    const time = takeOverTime(server);
    const firm = await makeFirm(server);
    const driver = firm.drivers[0]!;
    const network = await openNetwork(server.url);
    const hardware = createHardware();
    onTestFinished(() => {
      network.close();
      time.release();
    });

    async function launch(person = driver, on = hardware) {
      const app = await launchApp(on, network.url, person);
      onTestFinished(app.crash);
      await app.poll();
      return app;
    }
    return { server, firm, driver, network, hardware, time, launch };
  };
}
export type Phone = Awaited<ReturnType<ReturnType<typeof eachPhone>>>;
