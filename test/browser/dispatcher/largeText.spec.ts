// The dispatcher's forms and reports on a small phone, with text at twice its size.
import { act, minutesBefore, wholeStop } from '../../support/work';
import { expect, openTab, PHONE, press, test } from '../support/fixtures';
import { doubleText, expectWholeWords } from '../support/legible';

test('with doubled text on a small phone, no word is cut or broken', async ({
  server,
  firm,
  openAs,
}) => {
  const driver = await firm.addMember('driver', 'Maximiliana Bergerdorff');
  const task = await firm.addTask({
    title: 'Refrigerated prescriptions',
    clientName: 'Bartholomew Clinic',
    driverId: driver.id,
  });
  await act(driver, ...wholeStop(task, minutesBefore(server.clock.now())));
  await firm.admin
    .post('/api-keys', { name: 'Northern warehouse' })
    .expect(201);
  const page = await openAs(firm.admin, {
    ...PHONE,
    viewport: { width: 360, height: 740 },
  });
  async function expectWholeWith(text: string) {
    await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
    await expectWholeWords(page);
  }

  await doubleText(page);
  await openTab(page, 'Settings');
  await expect(page.getByText('Northern warehouse')).toHaveCSS(
    'font-size',
    '28px'
  );
  await expectWholeWords(page);
  await openTab(page, 'Team');
  await press(page, /^Maximiliana/);
  await press(page, /^Vehicle and hours/);
  await expectWholeWith('Capacity');
  await press(page.getByRole('dialog', { name: 'Vehicle and hours' }), 'Close');
  await press(page, 'Close');
  await openTab(page, 'Analytics');
  await expectWholeWith('1–1 of 1');
  await press(page, /^Refrigerated/);
  await expectWholeWith('History');
  await press(page, 'Edit');
  await expectWholeWith('Schedule');
});
