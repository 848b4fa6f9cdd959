// Find a slot, from the editor to the board.
import { addDays, instantAt } from '@vanward/shared';
import { addClient, CAFE } from '../../support/clients';
import { poll } from '../../support/work';
import { expect, expectAccessible, press, test } from '../support/fixtures';

test('the slot pressed last is booked, though an answer was lost, and one that has gone is not', async ({
  firm,
  dispatcherPage: page,
}) => {
  const { name: _name, ...place } = CAFE;
  const driverId = firm.drivers[0]!.id;
  const date = addDays(firm.today(), 3);
  await firm.admin
    .patch(`/members/${driverId}`, {
      startPlace: { address: 'The Depot', lat: 52.1, lng: -1 },
    })
    .expect(200);
  await firm.addTask({ ...place, driverId, date });
  const client = await addClient(firm);

  await page.goto(`/tasks/new?clientId=${client.id}`);
  await expect(page.getByLabel('Duration')).toHaveAttribute('placeholder', '5');
  await press(page, /^Planning/);
  await press(page, 'Find a slot');
  const cheapest = page
    .getByRole('button', { name: /08:00–10:00, \+0 min/ })
    .first();
  await expect(cheapest).toBeEnabled();
  await expectAccessible(page);

  await firm.addTask({ ...place, driverId, date });
  await cheapest.click();
  await expect(page.getByText('so nothing was booked')).toBeVisible();
  expect((await poll(firm.admin, { from: date })).tasks).toHaveLength(2);

  await page.route('**/api/bookings', async route => {
    await route.fetch();
    await route.abort();
  });
  await cheapest.click();
  await expect(page.getByText('so nothing was booked')).toBeHidden();
  await expect(cheapest).toBeEnabled();
  await page.unroute('**/api/bookings');
  expect((await poll(firm.admin, { from: date })).tasks).toHaveLength(3);

  await page
    .getByRole('button', { name: /10:00–12:00, \+0 min/ })
    .first()
    .click();
  await expect(page.getByText(`Booked “${CAFE.name}”`).first()).toBeVisible();
  const { tasks } = await poll(firm.admin, { from: date });
  expect(tasks.filter(task => task.windowStart)).toMatchObject([
    {
      clientId: client.id,
      driverId,
      durationTyped: false,
      windowStart: instantAt(date, '10:00', firm.organisation.timezone),
    },
  ]);

  await press(page, 'New task');
  await expect(
    page.getByRole('button', { name: 'Find a slot', exact: true })
  ).toBeVisible();
});
