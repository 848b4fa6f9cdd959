// Who gets which language, and that a browser fetches and keeps only its own.
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { askForCode } from '../support/mail';
import { inProject } from '../support/release';
import { readyForOffline } from './support/driving';
import { expect, openTab, PHONE, press, test } from './support/fixtures';

const CATALOGUE = /\/(de|es|fr)-[\w-]+\.json$/;

const cataloguesOf = (language: string): Record<string, string>[] =>
  ['shared', 'mobile'].map(workspace =>
    JSON.parse(
      readFileSync(
        inProject(`packages/${workspace}/locales/${language}.json`),
        'utf8'
      )
    )
  );

function wordsIn(language: string) {
  const catalogue = Object.assign({}, ...cataloguesOf(language));
  return (message: string): string => catalogue[message] || message;
}
const german = wordsIn('de');
const french = wordsIn('fr');

async function expectHeading(page: Page, locale: string, name: string) {
  await expect(page.locator('html')).toHaveAttribute('lang', locale);
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

const keptCatalogues = (page: Page) =>
  page.evaluate(async catalogue => {
    const kept = [];
    for (const name of await caches.keys())
      for (const answer of await (await caches.open(name)).matchAll())
        if (catalogue.test(answer.url)) kept.push(await answer.json());
    return kept;
  }, CATALOGUE);

/** A worker at another address installs as a new release does. What is kept becomes the last release's catalogue. */
const publishRelease = (page: Page, language: string) =>
  page.evaluate(async language => {
    const cache = await caches.open(language);
    for (const request of await cache.keys()) await cache.delete(request);
    await cache.put(`/assets/${language}-outdated.json`, new Response('{}'));
    await navigator.serviceWorker.register('/sw.js?next');
  }, language);

const texts = (catalogues: unknown[]) =>
  new Set(catalogues.map(catalogue => JSON.stringify(catalogue)));

test.use({ ...PHONE, locale: 'de-DE' });

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a German browser gets German alone, offline too, until its member chooses another, which outlasts an update', async ({
    page,
    context,
    server,
    firm,
  }) => {
    const driver = firm.drivers[0]!;
    await firm.addTask({ driverId: driver.id });
    const fetched: Promise<unknown>[] = [];
    page.on('response', answer => {
      if (CATALOGUE.test(answer.url())) fetched.push(answer.json());
    });
    const { link } = await askForCode(server, driver.email);
    await page.goto(`/sign-in?link=${link}`);
    await press(page, german('Sign in'));
    await openTab(page, german('Settings'));
    await readyForOffline(page, 'Parcel');
    const onlyGerman = texts(cataloguesOf('de'));
    page.removeAllListeners('response');
    expect(texts(await Promise.all(fetched))).toEqual(onlyGerman);
    await expect
      .poll(() => keptCatalogues(page).then(texts))
      .toEqual(onlyGerman);

    const browser = await context.newCDPSession(page);
    await browser.send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.reload();
    await expectHeading(page, 'de-DE', german('Settings'));
    await context.setOffline(false);

    await page.getByRole('button', { name: german('Language') }).click();
    await page.getByRole('option', { name: 'English (United States)' }).click();
    await expectHeading(page, 'en-US', 'Settings');
    await page.reload();
    await expectHeading(page, 'en-US', 'Settings');
    await expect(page.getByRole('button', { name: 'Language' })).toHaveText(
      /\d:\d\d\s[AP]M/
    );
    await expect.poll(() => keptCatalogues(page)).toEqual([]);

    await page.getByRole('button', { name: 'Language' }).click();
    await page.getByRole('option', { name: 'Français (France)' }).click();
    await expectHeading(page, 'fr-FR', french('Settings'));
    await expect.poll(() => keptCatalogues(page)).toHaveLength(2);
    await publishRelease(page, 'fr');
    const update = page.getByRole('button', { name: french('Update | verb') });
    await expect(update).toBeVisible();
    await browser.send('Network.clearBrowserCache');
    await context.setOffline(true);
    await Promise.all([page.waitForEvent('load'), update.click()]);
    await expectHeading(page, 'fr-FR', french('Settings'));
  });
});

test('a client gets the firm’s language once it can be fetched, and loses no half-typed note to it', async ({
  page,
  firm,
}) => {
  await firm.admin.patch('/organisation', { locale: 'fr-FR' }).expect(200);
  const task = await firm.addTask({ driverId: firm.drivers[0]!.id });
  const { body } = await firm.admin.post(`/tasks/${task.id}/tracking-link`);
  await page.route(CATALOGUE, route => route.abort());
  await page.goto(body.url);
  await press(page, 'Leave a note for the driver');
  await page.getByLabel('Your note').fill('Ring');

  const arrived = page.waitForResponse(CATALOGUE);
  await page.unroute(CATALOGUE);
  await (await arrived).finished();
  await page.getByLabel('Your note').pressSequentially(' twice');
  const asking = page.waitForRequest(
    request => request.headers()['accept-language'] === 'fr-FR'
  );
  await press(page, 'Save note');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr-FR');
  await expect(
    page.getByRole('button', { name: french('Your note for the driver') })
  ).toContainText('Ring twice');
  await asking;
});
