// The shipped browser app asks nothing of any host but its own, on any screen.
import type { Page } from '@playwright/test';
import { makeFirm } from '../support/firm';
import { attach } from '../system/support/files';
import { deliver } from '../system/support/scene';
import { expect, PHONE, test } from './support/fixtures';

test('no screen calls another host, or is stopped from trying', async ({
  server,
  town,
  openAs,
  page: visitor,
}) => {
  const firm = await makeFirm(server);
  const [driver] = firm.drivers;
  const delivered = await deliver(server, firm, driver);
  const task = await firm.addTask({
    ...town.centre,
    title: 'Tiles',
    driverId: driver.id,
  });
  const proof = await firm.admin
    .get(`/tasks/${delivered.id}/proof.pdf`)
    .responseType('blob');
  await attach(firm.admin, task, proof.body).expect(201);
  const { body: link } = await firm.admin.post(
    `/tasks/${task.id}/tracking-link`
  );

  const asked = new Set<string>();
  async function watch(page: Page) {
    page.context().on('request', request => asked.add(request.url()));
    // What the security policy blocks never becomes a request.
    await page.exposeFunction('noteBlocked', (url: string) => asked.add(url));
    await page.addInitScript(
      "addEventListener('securitypolicyviolation', event => noteBlocked(event.blockedURI))"
    );
    return page;
  }
  async function open(page: Page, path: string, words: string | RegExp) {
    await page.goto(path);
    await expect(
      page.getByText(words).filter({ visible: true }).first()
    ).toBeVisible();
  }

  await watch(visitor);
  await open(visitor, '/sign-in', /e-mail/i);
  await Promise.all([
    visitor.waitForResponse(/\/api\/tiles\//),
    open(visitor, link.url, 'Test Couriers'),
  ]);
  await visitor.close();

  const desk = await watch(await openAs(firm.admin, { firstVisit: true }));
  await Promise.all([
    desk.waitForResponse(/\/api\/tiles\//),
    open(desk, '/dispatch', 'Tiles'),
  ]);
  await open(desk, '/tasks/new', 'Title');
  await open(desk, `/tasks/${delivered.id}`, /Zoë/);
  await open(desk, '/plan', /plan/i);
  await open(desk, '/import', /spreadsheet/i);
  await open(desk, '/calendar', 'Tiles');
  await open(desk, '/analytics', delivered.title);
  await open(desk, '/team', 'Van 1');
  await open(desk, '/settings', 'API keys');
  await desk.close();

  const phone = await watch(
    await openAs(driver, { ...PHONE, firstVisit: true })
  );
  await open(phone, '/today', 'Tiles');
  await open(phone, `/stops/${task.id}`, 'Private note.pdf');
  await phone.getByText('Private note.pdf').click();
  await expect(
    phone.getByRole('dialog').locator('canvas').first()
  ).toBeVisible();

  const hosts = [...asked]
    .filter(url => /^(http|ws)/.test(url))
    .map(url => new URL(url).origin);
  expect([...new Set(hosts)]).toEqual([server.url]);
});
