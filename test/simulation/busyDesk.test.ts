// Three dispatchers' real stores against the real server, over a bad network. SIMULATION_STEPS and SIMULATION_SEED vary it.
import { routeKey } from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../support/eachFirm';
import { poll, readTask } from '../support/work';
import { findFaults, orderIn, startAudit } from './support/desk/audit';
import { simulateDay } from './support/desk/busyDay';
import type { Desk } from './support/desk/dispatcher';

const test = testWithFirm();
const stepCount = Number(process.env.SIMULATION_STEPS ?? 150);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const STEPS_IN_A_DAY = 500;

function contentOf({ tasks, routes }, { from, to }) {
  const shown = rows =>
    Object.values(rows).filter(({ date }) => from <= date && date <= to);
  return Object.fromEntries([
    ...shown(tasks).map(task => [task.id, { ...task, routeIndex: null }]),
    ...shown(routes).map(route => [
      routeKey(route),
      [route.version, ...orderIn(route.steps)],
    ]),
  ]);
}

async function expectCurrent({ person, range, board, ...desk }: Desk) {
  let stored;
  // Measuring and learning go on after the last step, so both must be read at one moment.
  do {
    await desk.poll();
    stored = await poll(person, range);
  } while (stored.cursor !== desk.getState().live.cursor);
  expect(contentOf(board(), range)).toEqual(contentOf(stored, range));
}

const withShortIds = (faults: object[]) =>
  JSON.parse(JSON.stringify(faults).replace(/(-[\da-f]{4}){4}[\da-f]{8}/g, ''));

test(
  'no confirmed change is replaced unseen, the boards agree, and no visit changes',
  { timeout: 120_000 + stepCount * 1000 },
  async ({ server, annotate }) => {
    await startAudit(server);
    const counts = {};

    for (let done = 0; done < stepCount; done += STEPS_IN_A_DAY) {
      const { firm, desks, confirmed, visits, refusals, errors } =
        await simulateDay(server, {
          seed: seed + done,
          stepCount: Math.min(STEPS_IN_A_DAY, stepCount - done),
        });
      try {
        const faults = [...errors, ...(await findFaults(server, confirmed))];
        expect.soft(withShortIds(faults), `Seed ${seed + done}`).toEqual([]);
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
