// For each route that takes input, a call that works, naming the real records of the scene's firm.
import { randomUUID } from 'node:crypto';
import { addDays } from '@vanward/shared';
import { drawPicture } from '../../support/pictures';
import { uniqueEmail } from '../../support/firm';
import { askForCode, lastMailTo, tokenIn } from '../../support/mail';
import { act, poll, tap } from '../../support/work';
import type { Call } from './calls';
import { CLIENT_CALLS } from './clientCalls';
import { attach, somePdf } from './files';
import { CLIENT_PHONE, type Scene } from './scene';

const now = () => new Date().toISOString();
const point = { lat: 52, lng: -1 };
const place = { ...point, address: '2 Mill Lane' };
const organisation = {
  name: 'Couriers',
  timezone: 'Europe/London',
  distanceUnit: 'km',
};
const SHEET = `Title,Address,Latitude,Longitude,Phone\nBox,2 Mill Lane,52,-1,${CLIENT_PHONE}`;

const taskFields = ({ date, driver }: Scene) => ({
  ...place,
  date,
  title: 'Box',
  type: 'pickup',
  pinSource: 'manual',
  windowStart: `${date}T09:00:00Z`,
  windowEnd: `${date}T17:00:00Z`,
  durationMin: 5,
  load: 1,
  notes: 'Ring twice',
  reference: randomUUID(),
  clientName: 'Client',
  clientPhone: CLIENT_PHONE,
  clientEmail: 'client@example.com',
  driverId: driver.id,
  locked: false,
  signatureRequired: false,
});
const newTask = (scene: Scene) => ({ id: randomUUID(), ...taskFields(scene) });
const routeCopy = ({ date, driver }: Scene) => ({
  body: { from: date, to: addDays(date, 60), driverIds: [driver.id] },
});
const importChoices = ({ date }: Scene) => ({
  date,
  importId: randomUUID(),
  progressId: randomUUID(),
  dateOrder: 'dayFirst',
  onlyRow: 2,
  columns: JSON.stringify(['title', 'address', 'lat', 'lng', 'clientPhone']),
  fixes: JSON.stringify([{ row: 2, cells: { title: 'Crate' } }]),
});

const byId = ({ id }: { id: string }) => ({ params: { id } });
const ofDelivered = ({ delivered }: Scene) => byId(delivered);
const ofRange = ({ date, driver }: Scene) => ({
  query: { from: date, to: date, driverId: driver.id },
});
const made = async ({ admin }: Scene, path: string, body?: object) =>
  (await admin.post(path, body)).body;

const byLink = async (
  scene: Scene,
  { id }: { id: string } = scene.delivered
) => ({
  params: { token: (await made(scene, `/tasks/${id}/tracking-link`)).token },
});

const messageTokens = new WeakMap<Scene, string>();

async function byMessage(scene: Scene) {
  if (!messageTokens.has(scene)) {
    const [clientEmail, date] = [uniqueEmail(), '2098-01-01'];
    await scene.addTask({ clientEmail, date });
    await made(scene, '/slots', { date });
    messageTokens.set(
      scene,
      tokenIn(await lastMailTo(scene.server, clientEmail))
    );
  }
  return { params: { token: messageTokens.get(scene) } };
}

let daysUsed = 0;

/** Two tasks on a day that no other call has touched. */
async function smallDay({ addTask, driver }: Scene, fields = {}) {
  const date = new Date(Date.UTC(2090, 0, ++daysUsed))
    .toISOString()
    .slice(0, 10);
  const tasks = [
    await addTask({ date, ...fields }),
    await addTask({ date, lat: 52.01, ...fields }),
  ];
  return { date, driverId: driver.id, taskIds: tasks.map(task => task.id) };
}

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
const newInvite = async (scene: Scene) =>
  byId(
    await made(scene, '/invites', {
      email: uniqueEmail('private'),
      role: 'admin',
    })
  );

/** It calls the test's own server, and carries only one shop's tasks. */
const webhookFields = ({ server, shopKeyId }: Scene) => ({
  url: `${server.url}/hook`,
  keyId: shopKeyId,
});

async function removeWebhooks({ admin }: Scene) {
  for (const { id } of (await admin.get('/webhooks')).body.webhooks)
    await admin.delete(`/webhooks/${id}`);
}

async function newWebhook(scene: Scene) {
  await removeWebhooks(scene);
  return byId(await made(scene, '/webhooks', webhookFields(scene)));
}

const VALID_CALLS: Record<string, (scene: Scene) => Call | Promise<Call>> = {
  ...CLIENT_CALLS,
  'POST /auth/codes': () => ({ body: { email: uniqueEmail() } }),
  async 'POST /auth/sessions'({ server }) {
    const email = uniqueEmail();
    return { body: { email, code: (await askForCode(server, email)).code } };
  },
  'POST /auth/sign-outs': () => ({ body: { sessionId: 'ended-long-ago' } }),
  'DELETE /organisation': () => ({ query: { name: 'Private Couriers' } }),
  'GET /tasks/:id/mails': ofDelivered,
  'PATCH /me': () => ({
    body: { name: 'Sam', pushDeviceId: 'device', welcomeFrom: null },
  }),
  'PUT /me/password': () => ({ body: { password: 'a long password' } }),
  'POST /organisations': () => ({ body: organisation }),
  'PATCH /organisation': () => ({
    body: {
      ...organisation,
      locationRetentionDays: 30,
      mailTrackingLinks: true,
    },
  }),
  'PUT /members/:id/days/:date': ({ driver }) => ({
    params: { id: driver.id, date: '2099-01-01' },
    body: { off: false, workHours: { start: '08:00', end: '12:00' } },
  }),
  'DELETE /members/:id/days/:date': ({ driver }) => ({
    params: { id: driver.id, date: '2099-01-01' },
  }),
  'PATCH /members/:id': ({ driver }) => ({
    ...byId(driver),
    body: {
      active: true,
      role: 'driver',
      name: 'Private driver',
      vehicle: 'truck',
      capacity: 500,
      workHours: { start: '08:00', end: '18:00' },
      workBreak: { earliest: '12:00', latest: '13:00', minutes: 30 },
      startPlace: place,
      endPlace: null,
    },
  }),
  'POST /invites': () => ({
    body: { email: uniqueEmail(), role: 'driver', name: 'Sam' },
  }),
  'DELETE /invites/:id': newInvite,
  'POST /invites/:id/accept': newInvite,
  'POST /api-keys': () => ({
    body: { name: 'Shop', scope: 'own_tasks', senderId: null },
  }),
  async 'POST /webhooks'(scene) {
    await removeWebhooks(scene);
    return { body: webhookFields(scene) };
  },
  'PATCH /webhooks/:id': async scene => ({
    ...(await newWebhook(scene)),
    body: { url: webhookFields(scene).url, paused: false },
  }),
  'DELETE /webhooks/:id': newWebhook,
  'POST /webhooks/:id/test': newWebhook,
  'GET /webhooks/:id/deliveries': async scene => ({
    ...(await newWebhook(scene)),
    query: { only: 'undelivered', before: randomUUID() },
  }),
  async 'POST /webhooks/:id/deliveries/:deliveryId/resend'(scene) {
    const { id } = (await newWebhook(scene)).params;
    const test = await made(scene, `/webhooks/${id}/test`);
    return { params: { id, deliveryId: test.id } };
  },
  'DELETE /api-keys/:id': async scene =>
    byId(await made(scene, '/api-keys', { name: 'Private shop' })),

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

  'POST /geocode': () => ({ body: { query: '12 High Street' } }),
  'POST /geocode/verdict': () => ({ body: { query: '12 High Street' } }),
  'GET /pins': () => ({ query: { q: 'barn' } }),
  'POST /pins': () => ({ body: { address: 'Old Barn', ...point } }),
  async 'DELETE /pins/:key'({ admin }) {
    const place = { address: `Barn ${randomUUID()}`, ...point };
    return { params: { key: (await admin.post('/pins', place)).body.key } };
  },
  'POST /geocode/reverse': () => ({ body: point }),
  'GET /tiles/:key/:z/:x/:y': async ({ admin }) => ({
    params: {
      key: (await admin.get('/region')).body.area?.key ?? randomUUID(),
      z: 14,
      x: 1,
      y: 1,
    },
  }),
  'POST /better-pins': () => ({
    body: {
      address: 'The Old Forge',
      lat: 52.2,
      lng: -1.2,
      better: { lat: 52.201, lng: -1.2 },
    },
  }),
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

  'POST /imports/preview': scene => ({
    body: importChoices(scene),
    file: { name: 'orders.csv', bytes: Buffer.from(SHEET) },
  }),
  'POST /imports/preview-pasted': scene => ({
    body: { ...importChoices(scene), text: SHEET },
  }),
  async 'POST /imports/:id/undo'(scene) {
    const importId = randomUUID();
    await scene.admin.post('/imports', {
      importId,
      rows: [{ task: newTask(scene) }],
    });
    return byId({ id: importId });
  },
  'POST /imports': scene => ({
    body: {
      rows: [{ task: newTask(scene), assumed: ['type'] }],
      layout: { key: 'layout', columns: ['title', null] },
    },
  }),
  'GET /analytics': ofRange,
  'GET /analytics/drivers': ofRange,
  'GET /analytics/failures': ofRange,
  'GET /analytics/ratings': ofRange,
  'GET /analytics/plan': ofRange,
  'GET /analytics/clients': ofRange,
  'GET /analytics/tasks': scene => ({
    query: {
      ...ofRange(scene).query,
      sort: 'title',
      direction: 'ascending',
      page: 1,
      pageSize: 10,
    },
  }),
  'GET /exports/tasks': ofRange,
  'GET /exports/visits': ofRange,
  'GET /exports/analytics': ofRange,
  'GET /exports/run-sheets': async scene => ({ query: await smallDay(scene) }),
  'GET /exports/labels': async scene => ({ query: await smallDay(scene) }),
  'GET /payments': async scene => ({ query: await smallDay(scene) }),
  'GET /tasks/:id/proof.pdf': ofDelivered,
  'POST /tasks/:id/tracking-link': ofDelivered,
  'GET /tasks/:id/tracking-link': ofDelivered,
  'DELETE /tasks/:id/tracking-link': ofDelivered,
  'GET /tracking/:token': scene => byLink(scene),
  async 'GET /tracking/:token/files/:storageKey'(scene) {
    await scene.admin.patch('/organisation', { showProofToClients: true });
    const { storageKey } = scene.delivered.proofs.find(
      ({ kind }) => kind === 'photo'
    );
    return { params: { ...(await byLink(scene)).params, storageKey } };
  },
  'PUT /tracking/:token/note': async scene => ({
    ...(await byLink(scene, await scene.addTask())),
    body: { note: 'Ring twice' },
  }),
  'PUT /tracking/:token/rating': async scene => ({
    ...(await byLink(scene)),
    body: { stars: 1, comment: 'Late' },
  }),
  'GET /messages/:token': byMessage,
  'GET /messages/:token/opt-out': byMessage,
  'POST /messages/:token/opt-out': byMessage,
  'DELETE /messages/:token/opt-out': byMessage,
  'GET /slots': ({ date }) => ({ query: { date, slotMin: 60 } }),
  'POST /slots': ({ date, delivered }) => ({
    body: { date, slots: [{ taskId: delivered.id, start: now(), end: now() }] },
  }),
  'POST /organisation/logo': async () => ({
    file: { name: 'logo.png', bytes: await drawPicture(0) },
  }),
};

export const validCall = async (scene: Scene, route: string): Promise<Call> =>
  VALID_CALLS[route]?.(scene) ?? {};
