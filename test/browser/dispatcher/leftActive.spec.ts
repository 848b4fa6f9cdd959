// A task that was left under way blocks its driver, so Attention shows it on any day, and points to other leftovers.
import { addDays } from '@vanward/shared';
import { act, readTask, tap } from '../../support/work';
import { expectStops } from '../support/board';
import { expect, expectAccessible, press, test } from '../support/fixtures';

test("yesterday's unfinished drive shows on an empty day, and moves to today", async ({
  firm,
  openAs,
}) => {
  const [driver] = firm.drivers;
  const date = addDays(firm.today(), -1);
  const task = await firm.addTask({
    title: 'Boiler',
    driverId: driver.id,
    date,
  });
  await firm.addTask({ title: 'Tap', driverId: driver.id, date });
  await act(driver, tap(task, 'start'));

  const page = await openAs(firm.admin);
  const concerns = page.getByRole('region', { name: 'Needs attention' });
  await expect(concerns).toContainText(/Boiler.*Left under way on/);
  await expectAccessible(page);
  await press(concerns, 'Move to today');
  await press(page, 'Move');
  await expectStops(page, 'Van 1', ['Boiler']);
  await expect
    .poll(async () => (await readTask(firm.admin, task)).state)
    .toBe('assigned');

  await press(page, /Attention/);
  await press(concerns, /Yesterday.*Work was left unfinished/);
  await press(concerns, 'Carry to today');
  await firm.admin
    .put(`/members/${driver.id}/days/${firm.today()}`, { off: true })
    .expect(200);
  await expect(page.getByText('Carried “Tap” to today')).toBeVisible();
  await press(page, 'Next day');
  await expect(concerns).toHaveText(
    /^Van 1Day off2 open tasksCarry to tomorrow$/
  );
  await firm.addMember('driver');
  await expect(concerns).toContainText('Hand over');
});
