// Browser profiles that are wiped after a test and lent again, with the app's code still cached and compiled.
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
} from '@playwright/test';

export interface Loan {
  context: BrowserContext;
  end(): Promise<void>;
}

/** Runs in the page. With no graphics card, a turning spinner takes the time that its screen needs to load. */
function stillSpinners() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('[role=progressbar] * { animation: none !important }');
  document.adoptedStyleSheets.push(sheet);
}

export function openProfiles(browser: Browser, origin: string) {
  const spares = new Map<string, BrowserContext[]>();

  async function create(options: BrowserContextOptions) {
    const context = await browser.newContext(options);
    await context.addInitScript(stillSpinners);
    // This tab stays open, so that the site's renderer process outlives each test.
    await (await context.newPage()).goto(`${origin}/favicon.svg`);
    return context;
  }

  async function wipe(context: BrowserContext) {
    const [keeper, ...used] = context.pages();
    await Promise.all(used.map(page => page.close()));
    await context.setOffline(false);
    const session = await context.newCDPSession(keeper);
    await session.send('Storage.clearDataForOrigin', {
      origin,
      storageTypes: 'cookies,indexeddb,local_storage,cache_storage',
    });
    await session.detach();
  }

  return {
    async borrow(options: BrowserContextOptions): Promise<Loan> {
      const kind = JSON.stringify(options);
      const spare = spares.get(kind) ?? [];
      spares.set(kind, spare);
      const context = spare.pop() ?? (await create(options));
      return {
        context,
        async end() {
          await wipe(context);
          spare.push(context);
        },
      };
    },
    async borrowNew(options: BrowserContextOptions): Promise<Loan> {
      const context = await browser.newContext(options);
      return { context, end: () => context.close() };
    },
  };
}
export type Profiles = ReturnType<typeof openProfiles>;
