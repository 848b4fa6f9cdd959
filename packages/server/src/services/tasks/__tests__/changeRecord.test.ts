// Every change to a task says who made it, what it changed and when.
import { addDays, taskFieldsSchema } from '@vanward/shared';
import fc from 'fast-check';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import {
  act,
  editTask,
  readTask,
  wholeStop,
} from '../../../../../../test/support/work';

const test = testWithFirm();

test('the history names who created, edited, moved and finished a task', async ({
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const dee = await firm.addMember('dispatcher', 'Dee');
  const task = await firm.addTask({ driverId: ana.id });
  await editTask(dee, task, { notes: 'Gate code 12', windowEnd: ago(0) });
  const { version } = await editTask(dee, task, { notes: 'Gate code 12' });
  await admin
    .post('/moves', {
      moves: [{ tasks: [{ id: task.id, version }], driverId: ben.id }],
    })
    .expect(200);
  const { body: document } = await dee
    .post(`/tasks/${task.id}/documents`)
    .attach('file', Buffer.from('%PDF-1.4\n'), 'note.pdf');
  await admin.delete(`/documents/${document.id}`).expect(204);
  await admin.patch(`/members/${ben.id}`, { active: false }).expect(200);
  await act(ana, wholeStop(task, ago)[3]);

  const { history, events } = await readTask(admin, task);
  const changed = (field, from, to) => ({ [field]: { from, to } });
  expect(history.map(entry => [entry.memberName, entry.changes])).toEqual([
    ['Admin', changed('driverId', null, ana.id)],
    [
      'Dee',
      {
        ...changed('notes', '', 'Gate code 12'),
        ...changed('windowEnd', null, ago(0)),
      },
    ],
    ['Admin', changed('driverId', ana.id, ben.id)],
    ['Dee', changed('document', null, 'note.pdf')],
    ['Admin', changed('document', 'note.pdf', null)],
    ['Admin', changed('driverId', ben.id, null)],
    ['Ana', changed('driverId', null, ana.id)],
  ]);
  expect(history[0]).toMatchObject({ created: true, at: task.createdAt });
  expect(events.map(event => event.toState)).toEqual([
    'assigned',
    'unassigned',
    'completed',
  ]);
  expect(await readTask(ana, task)).toMatchObject({ events, history: [] });
});

test('undoing the recorded changes in turn gives the task as it was created', async ({
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const edit = fc.record(
    {
      title: fc.constantFrom('Parcel', 'Crate'),
      type: fc.constantFrom('delivery', 'service'),
      lat: fc.constantFrom(52, 52.5),
      date: fc.constantFrom(firm.today(), addDays(firm.today(), 3)),
      windowEnd: fc.constantFrom(null, ago(5)),
      load: fc.nat(3),
      clientPhone: fc.constantFrom(null, '', '07700 900123'),
      driverId: fc.constantFrom(null, ana.id, ben.id),
      signatureRequired: fc.boolean(),
    },
    { requiredKeys: [] }
  );
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 4 }), async edits => {
      const created = await firm.addTask();
      for (const fields of edits) await editTask(admin, created, fields);
      const task = await readTask(admin, created);
      for (const { changes } of task.history.toReversed())
        for (const [field, { from, to }] of Object.entries(changes)) {
          expect(task[field]).toEqual(to);
          task[field] = from;
        }
      expect(taskFieldsSchema.parse(task)).toEqual(
        taskFieldsSchema.parse(created)
      );
    }),
    { seed: 3, numRuns: 8 }
  );
});
