// A server on which no map area has been imported.
import { expect, test as withAnyServer } from '../support/fixtures';

// A worker fixture of its own gets this file a new worker, whose server has never seen the sample town.
const test = withAnyServer.extend({
  ownServer: [true, { scope: 'worker', auto: true }],
});

test('an empty board shows the world, and says how to add an area', async ({
  dispatcherPage: page,
}) => {
  await expect(page.getByText('npm run region')).toBeVisible();
});
