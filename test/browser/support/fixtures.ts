// What browser tests start from: a real server, a fresh firm and signed-in pages.
import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { Router } from 'express';
import { sampleTown } from '../../../dev/town';
import { areas } from '../../../packages/server/src/db/schema';
import { serveWebApp } from '../../../packages/server/src/middleware/webApp';
import { makeFirm, type Firm } from '../../support/firm';
import { startTestServer, type TestServer } from '../../support/server';
import { buildFolder, ensureBuilt, type AppEntry } from './appBuilds';
import { openProfiles, type Loan, type Profiles } from './profiles';
import { signInByLink } from './signIn';

export { expect };
export * from './checks';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

/** With `firstVisit`, the window has none of the app cached, and no later test gets it. */
type WindowOptions = BrowserContextOptions & { firstVisit?: true };

/** Any other option, such as a permission or a service worker, needs a new profile. */
const setsOnlyTheScreen = (options: WindowOptions) =>
  Object.keys(options).every(option => option in PHONE);

interface Fixtures {
  /** Choose `dev` with `test.use` for the stand-ins, such as the push channel. */
  entry: AppEntry;
  /** An admin and one driver, "Van 1". */
  firm: Firm;
  /** The sample town. A test that does not ask for it has no map area. */
  town: ReturnType<typeof sampleTown>;
  /** Opens a window of its own, signed in by the mailed link. */
  openAs: (person: { email: string }, options?: WindowOptions) => Promise<Page>;
  dispatcherPage: Page;
  driverPage: Page;
  /** The same on a first visit, for a test that goes offline or sets the phone's clock. */
  newDriverPage: Page;
}

interface SharedFixtures {
  server: TestServer;
  profiles: Profiles;
}

/** One server serves both entries, and a cookie says which a window gets. */
const bothEntries = () => [
  Router().use(
    (request, _, next) =>
      next(
        request.headers.cookie?.includes('entry=dev') ? undefined : 'router'
      ),
    serveWebApp(buildFolder('dev'))
  ),
  ...serveWebApp(buildFolder('shipped')),
];

const showTown = ({ context }: TestServer, current: boolean) =>
  context.db.update(areas).set({ current });

export const test = base.extend<Fixtures, SharedFixtures>({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startTestServer({ town: true, site: bothEntries() });
      await showTown(server, false);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  profiles: [
    ({ browser, server }, provide) =>
      provide(openProfiles(browser, server.url)),
    { scope: 'worker' },
  ],
  town: async ({ server }, provide) => {
    await showTown(server, true);
    await provide(sampleTown());
    await showTown(server, false);
  },
  baseURL: async ({ server }, provide) => {
    await provide(server.url);
    server.clock.set(Date.now());
  },
  entry: ['shipped', { option: true }],
  firm: async ({ server }, provide) => provide(await makeFirm(server)),

  openAs: [
    async (
      {
        profiles,
        server,
        entry,
        locale,
        viewport,
        hasTouch,
        isMobile,
        serviceWorkers,
      },
      provide
    ) => {
      await ensureBuilt(entry);
      const loans: Loan[] = [];
      const uncaught: Error[] = [];
      await provide(async ({ email }, options = {}) => {
        // A file's `test.use` must not reach another file through a profile.
        const asUsed = { locale, viewport, hasTouch, isMobile };
        const loan = await (setsOnlyTheScreen(options) &&
        serviceWorkers === 'block'
          ? profiles.borrow({ ...asUsed, ...options })
          : profiles.borrowNew(options));
        loans.push(loan);
        const { context } = loan;
        context
          .removeAllListeners('weberror')
          .on('weberror', failure => uncaught.push(failure.error()));
        await context.addCookies([
          { name: 'entry', value: entry, url: server.url },
        ]);
        const page = await context.newPage();
        await signInByLink(page, server, email);
        return page;
      });
      await Promise.all(loans.map(loan => loan.end()));
      expect(uncaught, 'uncaught errors in the page').toEqual([]);
    },
    // Time of its own, so that a build takes none of the test's.
    { timeout: 120_000 },
  ],
  dispatcherPage: async ({ openAs, firm }, provide) =>
    provide(await openAs(firm.admin)),
  driverPage: async ({ openAs, firm }, provide) =>
    provide(await openAs(firm.drivers[0]!, PHONE)),
  newDriverPage: async ({ openAs, firm }, provide) =>
    provide(await openAs(firm.drivers[0]!, { ...PHONE, firstVisit: true })),
});
