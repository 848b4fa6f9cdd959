// Finding things on the Dispatch board, and dragging with a real mouse or finger.
import { expect, type Locator, type Page } from '@playwright/test';
import { press } from './checks';

export const taskRow = (page: Page, title: string) =>
  page
    .getByRole('listitem')
    .filter({ has: page.getByText(title, { exact: true }) });

/** The header of a driver's group, or of "Unassigned". */
export const groupHeader = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

export const selectionCard = (page: Page) =>
  page.getByRole('region', { name: 'Selection' });

export async function choose(page: Page, menu: string, item: string) {
  await press(page, menu);
  await page.getByRole('menuitem', { name: item }).click();
}

export const ghost = (page: Page) =>
  page.getByRole('status', { name: 'Dragging' });

/** Waits until the group lists exactly those titles, in that order. */
export const expectStops = (page: Page, name: string, titles: string[]) =>
  expect(
    page.getByRole('list', { name, exact: true }).getByRole('listitem')
  ).toHaveText(titles.map(title => new RegExp(`^\\d*${title}`)));

/** `down` is how far down the element, from 0 to 1. */
async function spotOn(element: Locator, down = 0.5) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width * 0.4, y: y + height * down };
}

export async function pickUp(element: Locator) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y } = await spotOn(element);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + 12, y, { steps: 2 });
}

export async function carryTo(target: Locator, down?: number) {
  const { x, y } = await spotOn(target, down);
  await target.page().mouse.move(x, y, { steps: 3 });
}

export async function dragOnto(
  element: Locator,
  target: Locator,
  down?: number
) {
  await pickUp(element);
  await expect(ghost(element.page())).toBeVisible();
  await carryTo(target, down);
  await element.page().mouse.up();
}

/** Puts a finger on the element, and gives the means to move and lift it. */
export async function touch(element: Locator) {
  const page = element.page();
  const session = await page.context().newCDPSession(page);
  let at = await spotOn(element);
  const send = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: (typeof at)[]
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function moveBy(x: number, y: number) {
    for (let step = 0; step < 4; step++) {
      at = { x: at.x + x / 4, y: at.y + y / 4 };
      await send('touchMove', at);
    }
  }
  await send('touchStart', at);
  return {
    moveBy,
    moveTo: (target: Locator, down?: number) =>
      spotOn(target, down).then(({ x, y }) => moveBy(x - at.x, y - at.y)),
    lift: () => send('touchEnd'),
  };
}

/** A driver's row of the timeline. */
export const lane = (page: Page, name: string) =>
  page.getByRole('group', { name: `${name}’s day`, exact: true });
