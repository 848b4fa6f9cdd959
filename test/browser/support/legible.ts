// Checks that text which has been enlarged can still be read whole.
import { expect, type Page } from '@playwright/test';

/** As the browser's own font size setting does. It lasts until the page is loaded again. */
export async function doubleText(page: Page) {
  const largestType = () =>
    page
      .locator('[dir=auto]')
      .evaluateAll(texts =>
        Math.max(
          ...texts.map(text => parseFloat(getComputedStyle(text).fontSize))
        )
      );
  const usual = await largestType();
  await page.evaluate(() => {
    document.documentElement.style.fontSize = '200%';
  });
  await expect.poll(largestType).toBeGreaterThan(usual);
}

/** Runs in the page. */
function findSpoiltWords() {
  const spoilt = [];
  const range = document.createRange();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text; (text = texts.nextNode());) {
    const holder = text.parentElement!;
    if (!holder.checkVisibility() || holder.closest('[inert], .ol-viewport'))
      continue;
    const box = holder.getBoundingClientRect();
    // An e-mail address may be wider than any phone, so it is let break.
    const words = text.textContent!.replace(/\S+@\S+/g, found =>
      ' '.repeat(found.length)
    );
    for (const { 0: word, index } of words.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      const { right, top } = range.getBoundingClientRect();
      if (lines.size > 1) spoilt.push(`broken: ${word}`);
      else if (right > Math.min(box.right, innerWidth) + 1 || top >= box.bottom)
        spoilt.push(`cut: ${word}`);
    }
  }
  return spoilt;
}

/** Fails on any word that is cut off or broken across lines. */
export const expectWholeWords = (page: Page) =>
  expect.poll(() => page.evaluate(findSpoiltWords)).toEqual([]);
