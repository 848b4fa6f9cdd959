// A server on which no map area has been imported.
import { expect, test } from '../support/fixtures';

test('an empty board shows the world, and says how to add an area', async ({
  dispatcherPage: page,
}) => {
  await expect(page.getByText('npm run region')).toBeVisible();
});
