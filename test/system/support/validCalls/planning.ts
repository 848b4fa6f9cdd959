// Calls that work for the routes of plans, prices and bookings.
import { randomUUID } from 'node:crypto';
import type { Scene } from '../scene';
import { byId, made, smallDay, type ValidCalls } from './common';

async function planRequest(scene: Scene) {
  const { date, driverId } = await smallDay(scene, { driverId: null });
  return {
    id: randomUUID(),
    date,
    driverIds: [driverId],
    scope: 'open',
    goal: 'least_driving',
  };
}
const newPlan = async (scene: Scene) =>
  made(scene, '/plans', await planRequest(scene));

export const PLANNING_CALLS: ValidCalls = {
  async 'POST /bookings/offers'({ addTask }) {
    const { id, version } = await addTask();
    return {
      body: { edit: { id, version }, from: '2094-01-01', slotMin: 240 },
    };
  },
  async 'POST /bookings'({ admin, addTask }) {
    const { id, version } = await addTask();
    const edit = { id, version };
    const found = await admin.post('/bookings/offers', {
      edit,
      from: '2094-01-01',
    });
    const { date, windowStart, windowEnd, driverId, routeVersion } =
      found.body.offers[0];
    return {
      body: {
        edit,
        offer: { date, windowStart, windowEnd, driverId, routeVersion },
      },
    };
  },
  'POST /routes/optimise': async scene => ({ body: await smallDay(scene) }),
  'POST /routes/prices': async scene => ({ body: await smallDay(scene) }),
  'GET /tasks/:id/best-drivers': async scene =>
    byId({ id: (await smallDay(scene)).taskIds[0] }),
  'POST /plans': async scene => ({ body: await planRequest(scene) }),
  async 'POST /plans/:id/moves'(scene) {
    const request = await planRequest(scene);
    const [driverId] = request.driverIds;
    const { id } = await scene.addTask({ date: request.date, driverId });
    return {
      ...byId(await made(scene, '/plans', request)),
      body: { taskIds: [id], driverId, beforeTaskId: null },
    };
  },
  async 'POST /plans/:id/remedy'(scene) {
    const request = await planRequest(scene);
    const { id } = await scene.addTask({
      date: request.date,
      driverId: null,
      skills: ['gas'],
    });
    return {
      ...byId(await made(scene, '/plans', request)),
      body: { taskIds: [id] },
    };
  },
  'POST /plans/:id/apply': async scene => ({
    ...byId(await newPlan(scene)),
    body: { routes: [] },
  }),
  async 'POST /plans/:id/undo'(scene) {
    const plan = await newPlan(scene);
    await made(scene, `/plans/${plan.id}/apply`);
    return { ...byId(plan), body: { routes: [] } };
  },
  'GET /progress/:id': () => byId({ id: randomUUID() }),
};
