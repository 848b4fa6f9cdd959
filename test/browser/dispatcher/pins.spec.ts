// Pins placed by hand in the editor: dropped with their address, and remembered only on request.
import { poll } from '../../support/work';
import { expect, expectAccessible, press, test } from '../support/fixtures';

test('a pin is remembered on request, never follows a changed address, and can be forgotten', async ({
  town: _,
  firm,
  dispatcherPage: page,
}) => {
  const address = page.getByRole('combobox', { name: 'Address' });
  await press(page, 'New task');
  await page.getByLabel('Title', { exact: true }).fill('Hay');
  await address.fill('Zzyzx Farm');
  await page.getByRole('region', { name: 'Map for placing the pin' }).click();
  await press(page, 'Remember');
  await expect(page.getByText('This pin is remembered')).toBeVisible();

  await address.fill('7 Manor Street, Sampleford');
  await press(page, 'Save');
  await expect
    .poll(async () => (await poll(firm.admin)).tasks)
    .toMatchObject([{ pinSource: 'house', lat: expect.closeTo(52.6156, 3) }]);

  await expect(page).toHaveURL(/dispatch/);
  await page.goto('/settings');
  await press(page, /^Remembered pins/);
  await expectAccessible(page);
  await press(page, 'Forget the pin of Zzyzx Farm');
  await press(page, 'Forget');
  await expect(page.getByText('No pins are remembered')).toBeVisible();
});
