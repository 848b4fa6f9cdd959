// `npm run pictures`: takes the manual's pictures again, from a fresh sample firm at mid-morning.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from '../test/browser/support/chromium';
import { signInByLink } from '../test/browser/support/signIn';
import { prepareSurroundings } from '../test/support/server';
import { LOGINS } from './firm/crew';

const FOLDER = 'docs/pictures';
const PORT = '3099';
const url = `http://127.0.0.1:${PORT}`;
/** Map tiles fade in, and nothing on the page says when they have. */
const SETTLE_MS = 8000;

const { environment, mailbox, remove } = await prepareSurroundings();

function zoneWhereItIsTen() {
  const hoursBehind = ((new Date().getUTCHours() + 2) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

async function openAs(
  browser: Browser,
  email: string,
  options: BrowserContextOptions
) {
  const page = await browser.newPage({
    locale: 'en-GB',
    baseURL: url,
    ...options,
  });
  // Vite compiles each screen as it is first opened.
  page.setDefaultTimeout(120_000);
  await signInByLink(page, { url, mailbox }, email);
  return page;
}

async function shoot(page: Page) {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

const save = (name: string, image: ReturnType<typeof sharp>) =>
  image.webp({ quality: 88 }).toFile(`${FOLDER}/${name}.webp`);

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

async function photographDesk(browser: Browser) {
  const page = await openAs(browser, LOGINS.dispatcher, {
    viewport: { width: 1440, height: 900 },
    deviceScaleFactor: 1.5,
  });
  await page.getByText('OpenStreetMap').waitFor();
  await save('dispatch', sharp(await shoot(page)));
  await press(page, 'Plan day');
  await press(page, /^Plan \d+ tasks/);
  await page.getByRole('button', { name: 'Apply plan' }).waitFor();
  await save('plan', sharp(await shoot(page)));
  for (const name of ['Calendar', 'Analytics']) {
    await page.getByRole('tab', { name }).click();
    await save(name.toLowerCase(), sharp(await shoot(page)));
  }
}

async function photographPhone(browser: Browser) {
  const page = await openAs(browser, LOGINS.driver, {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    isMobile: true,
    hasTouch: true,
    permissions: ['geolocation'],
  });
  await page.getByText('OpenStreetMap').waitFor();
  const shots = [await shoot(page)];
  await press(page, 'Start');
  await page.emulateMedia({ colorScheme: 'dark' });
  shots.push(await shoot(page));
  await page.emulateMedia({ colorScheme: 'light' });
  await page.context().setOffline(true);
  await press(page, 'Arrived');
  shots.push(await shoot(page));
  await save(
    'driver',
    sharp(shots, {
      join: { across: shots.length, shim: 48, background: 'transparent' },
    })
  );
}

const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
  env: {
    ...process.env,
    ...environment,
    PORT,
    PUBLIC_URL: url,
    TZ: zoneWhereItIsTen(),
  },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const exited = once(server, 'exit');
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for await (const line of createInterface(server.stdout))
    if (line.includes(url)) break;
  await mkdir(FOLDER, { recursive: true });
  await photographDesk(browser);
  await photographPhone(browser);
} finally {
  await browser.close();
  server.kill();
  await exited;
  await remove();
}
