// A new firm's way to its first optimised route.
import { addClient } from '../../support/clients';
import { makeFirm, signedIn, uniqueEmail } from '../../support/firm';
import { act, poll, tap } from '../../support/work';
import { dragOnto, expectStops, groupHeader, taskRow } from '../support/board';
import { expect, press, test } from '../support/fixtures';

/** On one line, outside any map area. */
const LATITUDES = { South: 10, North: 10.2, Middle: 10.1 };

test('one person is led to an optimised route, which waits for the invited driver', async ({
  server,
  openAs,
}) => {
  const firm = await makeFirm(server, { drivers: 0 });
  const page = await openAs(firm.admin);
  const email = uniqueEmail();
  await press(page, /^Invite a driver/);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Name (optional)').fill('New van');
  await press(page, 'Send invite');
  await expect(page.getByRole('dialog')).toBeHidden();

  const van = groupHeader(page, 'New van');
  const dragged: string[] = [];
  for (const [title, lat] of Object.entries(LATITUDES)) {
    await firm.addTask({ title, lat, lng: 10 });
    await dragOnto(taskRow(page, title), van);
    dragged.push(title);
    await expectStops(page, 'New van', dragged);
  }
  await expect(van).toContainText('Invited');
  await expect(van).toContainText('estimated');
  await press(van, /^Optimise/);
  await expect(page.getByText('from the first task')).toBeVisible();
  await expectStops(page, 'New van', ['South', 'Middle', 'North']);
  await expect(page.getByText('Your first route')).toBeHidden();

  const driver = await signedIn(server, email);
  const { tasks } = await poll(driver);
  expect(tasks).toHaveLength(3);
  await expect(van).toContainText('Off shift');

  await test.step('an extra is met only once the firm uses it', async () => {
    await press(van, 'Actions for New van’s route');
    const items = page.getByRole('menuitem');
    await expect(items.first()).toHaveText('Select the open tasks');
    await expect(items.getByText('Hand over')).toBeHidden();
    await items.getByText('Add a task').click();
    const extras = [
      page.getByRole('tab', { name: 'Clients' }),
      page.getByRole('button', { name: 'Find a slot', exact: true }),
      page.getByRole('switch', { name: 'Lock to this driver' }),
      page.getByLabel('Load', { exact: true }),
    ];
    await expect(page.getByLabel('Title')).toBeVisible();
    for (const extra of extras) await expect(extra).toBeHidden();

    await addClient(firm);
    await page.getByRole('radio', { name: 'Service' }).click();
    const { id } = await firm.addMember('driver');
    await firm.admin.patch(`/members/${id}`, { capacity: 40 }).expect(200);
    for (const extra of extras) await expect(extra).toBeVisible();
  });

  await test.step('the first steps do not return on another day', async () => {
    await act(driver, tap(tasks[0], 'fail', { reason: 'Shop shut' }));
    const asked = page.waitForResponse('**/api/analytics?*');
    await page.getByRole('radio', { name: 'Delivery' }).click();
    await press(page, 'Back');
    await press(page, 'Next day');
    await (await asked).finished();
    await expect(page.getByText('No tasks for this date')).toBeVisible();
    await expect(page.getByText('Your first route')).toBeHidden();
  });
});
