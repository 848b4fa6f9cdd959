import { pino } from 'pino';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../test/support/eachFirm';
import { act, tap } from '../../../../../test/support/work';

const lines = [];
const log = pino({}, { write: line => lines.push(JSON.parse(line)) });
const test = testWithFirm({ parts: () => ({ log }) });

test("the log has a dispatcher's steps, and not a driver's", async ({
  firm,
  admin,
  ana,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await act(ana, tap(task, 'start'));
  await act(admin, tap({ ...task, version: 2 }, 'cancel'));
  await expect
    .poll(() => lines.filter(line => line.path === '/actions'))
    .toMatchObject([{ memberId: admin.id }]);
});
