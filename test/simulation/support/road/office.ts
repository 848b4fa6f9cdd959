// The office changes a driver's work while they are at it.
import { randomUUID } from 'node:crypto';
import { addDays, isOpen, RELOAD, type ActionType } from '@vanward/shared';
import {
  below,
  fraction,
} from '../../../../packages/planner/src/search/random';
import { poll, readTask, tap } from '../../../support/work';
import type { Day } from './day';

export function officeOn(day: Day) {
  const { firm, driver, colleague, time, random, record, pick } = day;

  async function assign() {
    const fields = {
      title: `Parcel ${record.taskIds.length}`,
      driverId: driver.id,
      signatureRequired: fraction(random) < 0.4,
      ...(fraction(random) < 0.5 && {
        items: [{ id: randomUUID(), name: 'Crate', quantity: 4 }],
        amountDue: 1000,
      }),
    };
    record.taskIds.push((await firm.addTask(fields)).id);
  }

  async function changeRole() {
    day.role = day.role === 'driver' ? 'dispatcher' : 'driver';
    day.shiftInDoubt = true;
    await firm.admin
      .patch(`/members/${driver.id}`, { role: day.role })
      .expect(200);
  }

  /** Aims at the tasks that the driver is about to work, where it does most harm. */
  async function meddle() {
    const target = day.pad
      ? { id: day.pad.taskId }
      : pick(
          day.app
            .tasks()
            .filter(({ state }) => isOpen(state))
            .slice(0, 2)
        );
    // A replacement that only the phone has is out of the office's reach.
    if (!target || !(target.id in day.app.getState().live.tasks)) return;
    const task = await readTask(firm.admin, target);
    const edit = (fields: object) =>
      firm.admin.patch(`/tasks/${task.id}`, {
        version: task.version,
        ...fields,
      });
    const close = (type: ActionType) =>
      firm.admin.post('/actions', {
        actions: [
          tap(task, type, {
            at: new Date(time.now()).toISOString(),
            reason: 'By phone',
          }),
        ],
      });
    await pick([
      () => edit({ notes: `Ring ${below(random, 99)} times` }),
      () => edit({ signatureRequired: true }),
      () => edit({ date: addDays(firm.today(), pick([1, 5])) }),
      () => edit({ driverId: pick([colleague.id, null]) }),
      () => edit({ driverId: driver.id }),
      () => close(pick(['cancel', 'cancel', 'fail', 'complete', 'complete'])),
    ])();
  }

  /** Dispatch plans a reload, or takes out those that it believes are still to come. */
  async function replanReloads() {
    const route = (await poll(firm.admin)).routes.find(
      ({ driverId }) => driverId === driver.id
    );
    if (!route) return;
    const steps = pick([
      [...route.steps, RELOAD],
      route.steps.filter(({ kind }) => kind !== 'reload'),
    ]);
    await firm.admin.post('/moves', { orders: [{ ...route, steps }] });
  }

  return { assign, changeRole, meddle, replanReloads };
}
export type Office = ReturnType<typeof officeOn>;
