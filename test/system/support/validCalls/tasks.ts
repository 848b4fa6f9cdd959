// Calls that work for the routes of tasks, their files and the board.
import { randomUUID } from 'node:crypto';
import { addDays } from '@vanward/shared';
import { drawPicture } from '../../../support/pictures';
import { act, poll, tap } from '../../../support/work';
import { attach, somePdf } from '../files';
import type { Scene } from '../scene';
import {
  byId,
  newTask,
  now,
  ofDelivered,
  taskFields,
  type ValidCalls,
} from './common';

const routeCopy = ({ date, driver }: Scene) => ({
  body: { from: date, to: addDays(date, 60), driverIds: [driver.id] },
});

export const TASK_CALLS: ValidCalls = {
  'POST /tasks': scene => ({ body: newTask(scene) }),
  'GET /tasks/:id': ofDelivered,
  async 'PATCH /tasks/:id'(scene) {
    const task = await scene.addTask();
    return {
      ...byId(task),
      body: { ...taskFields(scene), version: task.version },
    };
  },
  async 'PUT /tasks/:id/review'({ addTask }) {
    const task = await addTask();
    return { ...byId(task), body: { version: task.version, reviewed: true } };
  },
  async 'POST /tasks/:id/retry'({ addTask, admin, driver, date }) {
    const task = await addTask();
    await act(admin, tap(task, 'fail', { reason: 'Shut' }));
    return {
      ...byId(task),
      body: { id: randomUUID(), date, driverId: driver.id },
    };
  },
  'POST /tasks/pairs'({ date }) {
    const half = {
      title: 'Parcel',
      address: '1 Mill Lane',
      lat: 52,
      lng: -1,
      date,
    };
    const job = { weight: 1.5, skills: ['Chilled'], priority: 'urgent' };
    return {
      body: {
        pickup: { ...half, ...job, id: randomUUID() },
        drop: { ...half, id: randomUUID() },
      },
    };
  },
  'POST /route-copies/preview': routeCopy,
  'POST /route-copies': routeCopy,
  'GET /tasks': ({ delivered }) => ({
    query: { q: delivered.title, limit: '5' },
  }),
  'POST /expected-times': ({ delivered }) => ({
    body: { taskIds: [delivered.id] },
  }),
  async 'POST /moves'({ addTask, driver, date }) {
    const { id, version } = await addTask({ driverId: null });
    return {
      body: {
        moves: [
          {
            tasks: [{ id, version }],
            driverId: driver.id,
            date,
            beforeTaskId: null,
          },
        ],
        routes: [],
      },
    };
  },
  async 'GET /changes'({ admin, addTask, date }) {
    const { cursor } = await poll(admin);
    await addTask();
    return { query: { from: date, to: date, hold: false, cursor } };
  },
  'POST /tasks/:id/documents': async ({ addTask }) => ({
    ...byId(await addTask()),
    body: { id: randomUUID() },
    file: { name: 'note.pdf', bytes: somePdf() },
  }),
  'DELETE /documents/:id': async ({ admin, addTask }) =>
    byId((await attach(admin, await addTask(), somePdf())).body),
  'DELETE /tasks/:id/proofs/:photoId': async ({ addTask }) => ({
    params: { id: (await addTask()).id, photoId: randomUUID() },
  }),
  'POST /tasks/:id/proofs': async ({ addTask }) => ({
    ...byId(await addTask()),
    body: {
      id: randomUUID(),
      kind: 'signature',
      actionId: randomUUID(),
      takenAt: now(),
    },
    file: { name: 'signature.png', bytes: await drawPicture(0) },
  }),
  'GET /files/:storageKey': ({ delivered }) => ({
    params: { storageKey: delivered.signatureKey },
  }),
};
