// Completions that were mistakes, and outcomes that the office records for a dead phone.
import { randomUUID } from 'node:crypto';
import { replacementIdOf } from '@vanward/shared';
import { describe, expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import {
  act,
  readTask,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';
import { receiveActions } from '../receive';
import { item, paymentsOn, totalsOn, visit } from './door';

const test = testWithFirm();

const mistake = task => tap(task, 'mistake', { reason: 'Wrong stop' });
const replacementOf = task => ({ id: replacementIdOf(task.id), version: 1 });

describe('a mistake', () => {
  test('gives a task that can be worked, if its sender became a driver again while the batch waited', async ({
    server,
    firm,
    ana,
  }) => {
    const task = await firm.addTask({ driverId: ana.id });
    await act(ana, ...visit(task, {}));
    const { id: orgId, timezone } = firm.organisation;
    const { results } = await receiveActions(
      server.context,
      {
        memberId: ana.id,
        orgId,
        timezone,
        locale: 'en-GB',
        role: 'dispatcher',
      },
      [mistake(task), tap(replacementOf(task), 'start')]
    );
    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'applied', message: undefined },
    ]);
  });

  test('stays completed, stops counting, keeps its money and is replaced once', async ({
    firm,
    admin,
    ana,
  }) => {
    const task = await firm.addTask({
      driverId: ana.id,
      amountDue: 900,
      reference: 'A-1',
    });
    const { body: link } = await admin.post(`/tasks/${task.id}/tracking-link`);
    const marking = mistake(task);
    await act(ana, ...visit(task, { amountCollected: 900 }), marking);
    expect(await act(ana, marking, mistake(task))).toEqual([
      'applied',
      'recorded',
    ]);

    const marked = await readTask(admin, task);
    expect(marked).toMatchObject({
      state: 'completed',
      flags: ['mistake'],
      reviewed: false,
      retriedAsId: replacementIdOf(task.id),
      visits: [{ state: 'completed', mistakeReason: 'Wrong stop' }],
    });
    expect(
      marked.events.filter(event => event.toState === 'completed')
    ).toHaveLength(1);
    expect(await readTask(ana, replacementOf(task))).toMatchObject({
      state: 'assigned',
      retryOfId: task.id,
      amountDue: null,
    });
    expect((await totalsOn(admin, task.date)).completed).toBe(0);
    expect(await paymentsOn(admin, task.date)).toMatchObject([
      { amount: 900, mistake: true },
    ]);
    const page = await admin
      .get(`/tracking/${link.url.split('/').at(-1)}`)
      .expect(200);
    expect(page.body.state).toBe('assigned');
  });

  test.for(['only the driver', 'the office too'])(
    'can be put right offline when %s marked it',
    async (who, { firm, admin, ana }) => {
      const task = await firm.addTask({ driverId: ana.id });
      await act(ana, ...visit(task));
      if (who === 'the office too')
        expect(await act(admin, mistake(await readTask(admin, task)))).toEqual([
          'applied',
        ]);
      const [, ...redone] = await act(
        ana,
        mistake(task),
        ...visit(replacementOf(task))
      );
      expect(redone).toEqual(['applied', 'applied', 'applied']);
      expect(await totalsOn(admin, task.date)).toMatchObject({
        tasks: 2,
        completed: 1,
      });
    }
  );

  test('needs a reason, a completion, and its own driver', async ({
    firm,
    ana,
    ben,
  }) => {
    const task = await firm.addTask({ driverId: ana.id });
    expect(await act(ana, mistake(task))).toEqual(['refused']);
    await act(ana, ...visit(task));
    expect(await act(ana, tap(task, 'mistake'))).toEqual(['refused']);
    expect(await act(ben, mistake(task))).toEqual(['refused']);
  });

  test('calls off a rest that is still waiting, as the whole order goes again', async ({
    firm,
    admin,
    ana,
  }) => {
    const chairs = item('Chair', 4);
    const task = await firm.addTask({ driverId: ana.id, items: [chairs] });
    await act(ana, ...visit(task, { items: [{ id: chairs.id, quantity: 3 }] }));
    const rest = { id: randomUUID(), date: task.date };
    await admin.post(`/tasks/${task.id}/retry`, rest).expect(201);
    await act(ana, mistake(task));
    expect((await readTask(admin, rest)).state).toBe('cancelled');
    expect((await readTask(admin, replacementOf(task))).items).toMatchObject([
      { quantity: 4 },
    ]);
  });

  test.for([[], ['start']])(
    'of a pickup gives its drop the new pickup, after %j',
    async (steps, { firm, admin, ana }) => {
      const pickup = await firm.addTask({ driverId: ana.id, type: 'pickup' });
      const drop = await firm.addTask({
        driverId: ana.id,
        type: 'delivery',
        pickupId: pickup.id,
      });
      await act(
        ana,
        ...visit(pickup),
        ...steps.map(type => tap(drop, type)),
        mistake(pickup)
      );
      expect((await readTask(admin, drop)).pickupId).toBe(
        replacementIdOf(pickup.id)
      );
    }
  );
});

describe('an outcome recorded by the office', () => {
  const record = async (admin, task, type, outcome = {}) =>
    act(
      admin,
      tap(await readTask(admin, task), type, {
        reason: 'Phone is dead',
        outcome,
      })
    );

  test('needs a reason and a driver, is marked, and invents no figures', async ({
    firm,
    admin,
    ana,
    ago,
  }) => {
    expect(
      await record(admin, await firm.addTask({ driverId: null }), 'complete')
    ).toEqual(['refused']);
    const task = await firm.addTask({
      driverId: ana.id,
      amountDue: 700,
      signatureRequired: true,
    });
    expect(await act(admin, tap(task, 'complete'))).toEqual(['refused']);
    await act(ana, tap(task, 'start', { at: ago(90) }));
    expect(
      await record(admin, task, 'complete', { amountCollected: 700 })
    ).toEqual(['applied']);
    expect(await readTask(admin, task)).toMatchObject({
      state: 'completed',
      driverId: ana.id,
      flags: ['signature_missing'],
      outcome: { officeReason: 'Phone is dead' },
      visits: [{ byOffice: true, driverId: ana.id, onTime: null }],
      metrics: { driveSeconds: null, loadSeconds: null, distanceM: null },
    });
    expect(await paymentsOn(admin, task.date)).toMatchObject([
      { driverId: ana.id, amount: 700 },
    ]);
  });

  const endings = ['complete', 'fail'];
  const cases = endings.flatMap(office =>
    endings.flatMap(driver =>
      [0, 1, 3].map(heard => ({ office, driver, heard }))
    )
  );
  test.for(cases)(
    '$office gives way to the driver’s $driver, with $heard steps heard before',
    async ({ office, driver, heard }, { firm, admin, ana, ago }) => {
      const task = await firm.addTask({ driverId: ana.id });
      const steps = wholeStop(task, ago).with(
        3,
        tap(task, driver, {
          at: ago(14),
          reason: 'Closed',
          outcome: { amountCollected: 200 },
        })
      );
      await act(ana, ...steps.slice(0, heard));
      await record(admin, task, office, { amountCollected: 700 });
      expect((await act(ana, ...steps)).at(-1)).toBe('applied');

      const completed = Number(driver === 'complete');
      expect(await readTask(admin, task)).toMatchObject({
        state: completed ? 'completed' : 'failed',
        stateAt: ago(14),
        outcome: { officeReason: null, amountCollected: 200 },
        metrics: { driveSeconds: 600, loadSeconds: 300 },
      });
      expect(await totalsOn(admin, task.date)).toMatchObject({
        completed,
        failed: 1 - completed,
      });
      expect(await paymentsOn(admin, task.date)).toMatchObject([
        { amount: 200 },
      ]);
    }
  );
});
