// Checks that nothing floats over an element, without scrolling to it.
import { expect, type Locator } from '@playwright/test';

/** Waits until the element's middle is on screen with nothing over it. */
export const expectUncovered = (element: Locator) =>
  expect
    .poll(() =>
      element.evaluate(node => {
        const { x, y, width, height } = node.getBoundingClientRect();
        return node.contains(
          document.elementFromPoint(x + width / 2, y + height / 2)
        );
      })
    )
    .toBe(true);
