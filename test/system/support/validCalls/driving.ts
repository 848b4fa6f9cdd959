// Calls that work for the routes of a driver's steps, shift and location.
import { randomUUID } from 'node:crypto';
import { poll, tap } from '../../../support/work';
import { now, point, type ValidCalls } from './common';

export const DRIVING_CALLS: ValidCalls = {
  async 'POST /actions'({ addTask, driver }) {
    const task = await addTask();
    const signature = { proofId: randomUUID(), signerName: 'Client' };
    const { cursor } = await poll(driver);
    return {
      body: {
        actions: [
          tap(task, 'start', { ...point, cursor }),
          tap(task, 'fail', { reason: 'Shut', signature }),
        ],
      },
    };
  },
  'POST /reloads': ({ date }) => ({ body: { date, number: 1, at: now() } }),
  'POST /van-loads': ({ date, delivered }) => ({
    body: {
      date,
      at: now(),
      tasks: [
        { taskId: delivered.id, items: [{ id: delivered.id, quantity: 1 }] },
      ],
    },
  }),
  'PUT /shift': () => ({ body: { onShift: true, at: now() } }),
  async 'POST /locations'({ driver }) {
    await driver.put('/shift', { onShift: true, at: now() });
    return {
      body: {
        points: [
          { id: randomUUID(), ...point, accuracyM: 5, speedMps: 3, at: now() },
        ],
      },
    };
  },
  'GET /me/trail': ({ date }) => ({ query: { date } }),
  'PUT /diagnostics': () => ({
    body: {
      appVersion: '1.0.0',
      device: 'Phone',
      locationPermission: 'granted',
      batteryLevel: 0.5,
      unsentCount: 0,
      errors: [{ at: now(), message: 'Oops' }],
    },
  }),
};
