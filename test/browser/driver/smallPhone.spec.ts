// Dispatch changes things under a driver's thumb, on the smallest phone that is supported.
import { MESSAGES } from '@vanward/shared';
import { act, readTask, tap } from '../../support/work';
import {
  chooseFile,
  openStop,
  shownText,
  signPad,
  tapButtons,
} from '../support/driving';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  test,
} from '../support/fixtures';
import { expectUncovered } from '../support/uncovered';

const SMALL = { ...PHONE, viewport: { width: 320, height: 568 } };

/** As in a private tab of Safari after a trip to Maps: no Blob is stored, and every open connection is dead. */
function behaveAsSafari() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value, key) {
    if (value instanceof Blob) throw new DOMException('', 'DataCloneError');
    return put.call(this, value, key);
  };
  const alive = new WeakSet();
  const { open } = IDBFactory.prototype;
  IDBFactory.prototype.open = function (name) {
    const request = open.call(this, name);
    request.addEventListener('success', () => alive.add(request.result));
    return request;
  };
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...given) {
    if (!alive.has(this)) this.close();
    return transaction.apply(this, given);
  };
}

/** Runs in the page: whether it can be seen and pressed at the moment that its screen comes back. */
const seenOnReturn = (element: Element) => ({
  answer: new Promise(resolve =>
    new MutationObserver(() => {
      if (!element.checkVisibility()) return;
      const { x, y, width, height } = element.getBoundingClientRect();
      const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
      resolve(
        element.checkVisibility({ opacityProperty: true }) &&
          element.contains(onTop) &&
          y > 2 * height
      );
    }).observe(document.body, { attributes: true, subtree: true })
  ),
});

test('nothing in hand is lost, and no notice is hidden or erased unseen', async ({
  firm,
  openAs,
}) => {
  const driver = firm.drivers[0]!;
  const add = (title: string, signatureRequired = false) =>
    firm.addTask({ driverId: driver.id, title, signatureRequired });
  const edit = async (task: { id: string }, fields: object) =>
    firm.admin.patch(`/tasks/${task.id}`, {
      version: (await readTask(firm.admin, task)).version,
      ...fields,
    });
  const cancel = async (task: { id: string }) =>
    act(firm.admin, tap(await readTask(firm.admin, task), 'cancel'));
  const [salt, flour, oil] = [
    await add('Salt'),
    await add('Flour', true),
    await add('Oil'),
  ];
  const page = await openAs(driver, { ...SMALL, firstVisit: true });

  await test.step('notices stay in view above a raised list', async () => {
    await expect(page.getByText('Stop 1: Salt')).toBeVisible();
    await tapButtons(page, 'Resize the list');
    await cancel(salt);
    await expect(page.getByText('Stop 2: Flour')).toBeVisible();
    await page.context().setOffline(true);
    await tapButtons(page, 'Start');
    for (const words of [
      'Go on shift to record this drive',
      MESSAGES.offline(),
      'Cancelled: Salt',
    ])
      await expectUncovered(page.getByText(words));
    await page.context().setOffline(false);
  });

  await test.step('a reassignment while the client signs', async () => {
    const pad = page.getByRole('img', { name: 'Signature pad' });
    const confirm = page.getByRole('button', { name: 'Confirm' });
    await tapButtons(page, 'Arrived', 'Complete');
    await page.getByLabel('Client name').fill('Ada Park');
    await pad.tap();
    await expect(page.getByText('A dot is not enough')).toBeVisible();
    await expect(confirm).toBeDisabled();
    await signPad(page);
    const signedOn = await pad.boundingBox();
    await edit(flour, { driverId: null });
    await expect(shownText(page, 'Taken off your route: Flour')).toBeVisible();
    expect(await pad.boundingBox()).toEqual(signedOn);
    await expectUncovered(page.getByLabel('Client name'));
    await expectAccessible(page);

    await page.evaluate(behaveAsSafari);
    const { x, y, width, height } = (await confirm.boundingBox())!;
    const point = [x + width / 2, y + height / 2] as const;
    // Read as soon as Confirm has gone, which is when a second tap would land.
    const underThumb = confirm.evaluate(
      (button, [left, top]) =>
        new Promise(resolve =>
          new MutationObserver(() => {
            if (!button.isConnected)
              resolve(
                document.elementFromPoint(left, top)!.closest('[role=tab]')
              );
          }).observe(document.body, { childList: true, subtree: true })
        ),
      point
    );
    await confirm.tap();
    expect(await underThumb).toBeNull();
    await expect
      .poll(() => readTask(firm.admin, flour))
      .toMatchObject({
        state: 'completed',
        driverId: driver.id,
        signatureKey: expect.any(String),
      });
    await tapButtons(page, /^Your route changed.*completion stands/);
    await expect(page.getByRole('dialog')).toContainText('Cancelled: Salt');
    await tapButtons(page, 'Got it');
  });

  await test.step('a cancellation while the reason is typed', async () => {
    const reason = page.getByRole('textbox', { name: 'Reason' });
    await openStop(page, 'Oil');
    await tapButtons(page, /^Fail task/);
    await reason.fill('Rang twice');
    await cancel(oil);
    await expect(page.getByRole('dialog')).toContainText('Cancelled: Oil');
    await page.getByRole('radio', { name: 'No access' }).tap();
    await page.getByRole('radio', { name: 'Nobody there' }).tap();
    await tapButtons(page, 'Mark as failed');
    await expect
      .poll(async () => (await readTask(firm.admin, oil)).events.at(-1))
      .toMatchObject({ recorded: true, reason: 'Nobody there. Rang twice' });
    await expect(shownText(page, 'Oil had been cancelled')).toBeVisible();
  });

  await test.step('a toast ends with the session', async () => {
    await chooseFile(page, 'Take photo', {
      name: 'door.png',
      mimeType: 'image/png',
      buffer: Buffer.from('Not a picture'),
    });
    const toast = page.getByText('That file could not be opened');
    await expect(toast).toBeVisible();
    const list = await page
      .getByRole('tablist', { name: 'Day', includeHidden: true })
      .evaluateHandle(seenOnReturn);
    await tapButtons(page, 'Back');
    expect(await list.evaluate(({ answer }) => answer), 'the sheet').toBe(true);
    await openTab(page, 'Settings');
    await tapButtons(page, 'Sign out');
    await expect(page).toHaveURL(/sign-in/);
    expect(await toast.count()).toBe(0);
  });
});
