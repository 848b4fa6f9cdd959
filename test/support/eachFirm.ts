// One server for the test file, and a new firm with two drivers for each test.
import { afterAll, beforeAll, test as baseTest } from 'vitest';
import { makeFirm, type Firm, type Person } from './firm';
import { startTestServer, type TestServer } from './server';
import { minutesBefore } from './work';

interface Fixtures {
  server: TestServer;
  firm: Firm;
  admin: Person;
  ana: Person;
  ben: Person;
  /** That many minutes before the test began. */
  ago: (minutes: number) => string;
}

export function testWithFirm(...options: Parameters<typeof startTestServer>) {
  let running: TestServer;
  beforeAll(async () => {
    running = await startTestServer(...options);
  });
  afterAll(() => running.stop());
  return baseTest.extend<Fixtures>({
    async server({ task: _task }, use) {
      running.clock.set(Date.now());
      await use(running);
    },
    firm: async ({ server }, use) =>
      use(await makeFirm(server, { drivers: 0 })),
    admin: ({ firm }, use) => use(firm.admin),
    ana: async ({ firm }, use) => use(await firm.addMember('driver', 'Ana')),
    ben: async ({ firm }, use) => use(await firm.addMember('driver', 'Ben')),
    ago: ({ server }, use) => use(minutesBefore(server.clock.now())),
  });
}
