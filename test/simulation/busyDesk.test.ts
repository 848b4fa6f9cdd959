// Three dispatchers' real stores against the real server, over a bad network. SIMULATION_STEPS and SIMULATION_SEED vary it.
import { routeKey, taskIdsOf } from '@vanward/shared';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/server';
import { poll, readTask } from '../support/work';
import { findFaults, startAudit } from './support/desk/audit';
import { simulateDay } from './support/desk/busyDay';
import type { Desk } from './support/desk/dispatcher';

const stepCount = Number(process.env.SIMULATION_STEPS ?? 300);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const STEPS_IN_A_DAY = 500;

function contentOf({ tasks, routes }, { from, to }) {
  const shown = rows =>
    Object.values(rows).filter(({ date }) => from <= date && date <= to);
  return Object.fromEntries([
    ...shown(tasks).map(task => [task.id, { ...task, routeIndex: null }]),
    ...shown(routes).map(route => [
      routeKey(route),
      [route.version, ...taskIdsOf(route.steps)],
    ]),
  ]);
}

async function expectCurrent({ person, range, board, ...desk }: Desk) {
  await desk.poll();
  expect(contentOf(board(), range)).toEqual(
    contentOf(await poll(person, range), range)
  );
}

test(
  'no confirmed change is replaced unseen, the boards agree, and no visit changes',
  { timeout: 60_000 + stepCount * 300 },
  async ({ annotate }) => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    await startAudit(server);
    const counts = {};

    for (let done = 0; done < stepCount; done += STEPS_IN_A_DAY) {
      const { firm, desks, confirmed, visits, refusals, errors } =
        await simulateDay(server, {
          seed: seed + done,
          stepCount: Math.min(STEPS_IN_A_DAY, stepCount - done),
        });
      try {
        expect(errors).toEqual([]);
        expect(await findFaults(server, confirmed)).toEqual([]);
        for (const desk of desks) await expectCurrent(desk);
        for (const { taskId, visit } of visits) {
          expect(
            (await readTask(firm.admin, { id: taskId })).visits
          ).toContainEqual(expect.objectContaining(visit));
        }
      } finally {
        for (const desk of desks) desk.close();
      }
      for (const name of [...confirmed.map(write => write.kind), ...refusals])
        counts[name] = (counts[name] ?? 0) + 1;
    }

    await annotate(JSON.stringify(counts));
    expect(counts.drag).toBeGreaterThan(stepCount / 50);
  }
);
