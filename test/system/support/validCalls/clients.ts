// Calls that work for the routes of clients, standing orders and closed days.
import { randomUUID } from 'node:crypto';
import { CLIENT_PHONE, type Scene } from '../scene';
import type { ValidCalls } from './common';

/** So far ahead that it makes no tasks. */
const RECURRENCE = {
  weekdays: [1, 4],
  rhythm: { kind: 'weeks', every: 2 },
  from: '2095-01-01',
  until: '2096-01-01',
};

const clientFields = ({ driver }: Scene) => ({
  name: 'Private client',
  number: randomUUID(),
  address: '2 Mill Lane',
  lat: 52,
  lng: -1,
  phone: CLIENT_PHONE,
  email: 'client@example.com',
  notes: 'Private gate code',
  openingHours: { 1: [{ start: '08:00', end: '17:00' }] },
  durationMin: 10,
  usualDriverId: driver.id,
});
const clientDraft = (scene: Scene) => ({
  id: randomUUID(),
  ...clientFields(scene),
});

async function ofClient(scene: Scene) {
  const draft = clientDraft(scene);
  await scene.admin.post('/clients', draft);
  return { params: { id: draft.id } };
}

const aboutClient = async (scene: Scene) => ({
  query: { clientId: (await ofClient(scene)).params.id },
});

const orderDraft = async (scene: Scene) => ({
  ...RECURRENCE,
  id: randomUUID(),
  clientId: (await ofClient(scene)).params.id,
  title: 'Private bread',
  type: 'delivery',
  windowStart: '06:00',
  pauses: [{ from: '2095-02-01', to: '2095-02-07' }],
  byWeekday: { 4: { load: 3 } },
});

async function ofOrder(scene: Scene) {
  const draft = await orderDraft(scene);
  await scene.admin.post('/standing-orders', draft);
  return { params: { id: draft.id } };
}

const ofTask = async ({ addTask }: Scene) => ({
  params: { id: (await addTask()).id },
});

const closedDays = async ({ admin }: Scene) => ({
  body: {
    version: (await admin.get('/closed-days')).body.version,
    weekdays: [7],
    weekdayOrders: 'after',
    closures: [
      {
        from: '2095-12-25',
        to: '2095-12-26',
        name: 'Christmas',
        orders: 'before',
      },
    ],
  },
});

export const CLIENT_CALLS: ValidCalls = {
  'GET /clients': () => ({ query: { q: 'client', show: 'all', page: 1 } }),
  'GET /client-suggestions': () => ({ query: { q: 'client' } }),
  'POST /clients': scene => ({ body: clientDraft(scene) }),
  'POST /tasks/:id/client': ofTask,
  'GET /clients/:id': ofClient,
  'GET /learnt/durations': aboutClient,
  'GET /better-pins': aboutClient,
  'GET /clients/:id/visits': async scene => ({
    ...(await ofClient(scene)),
    query: { page: 1 },
  }),
  'PATCH /clients/:id': async scene => ({
    ...(await ofClient(scene)),
    body: clientFields(scene),
  }),
  'POST /clients/:id/merge': async scene => ({
    ...(await ofClient(scene)),
    body: { duplicateId: (await ofClient(scene)).params.id },
  }),
  'DELETE /clients/:id': ofClient,
  'POST /client-imports/preview': () => ({
    body: { columns: JSON.stringify(['clientName', 'coordinates', 'hours']) },
    file: {
      name: 'clients.csv',
      bytes: Buffer.from('Name,Coordinates,Hours\nMill,"52, -1",Mon-Fri 9-5'),
    },
  }),
  'POST /client-imports': scene => ({
    body: { clients: [clientDraft(scene)] },
  }),
  'POST /standing-orders': async scene => ({ body: await orderDraft(scene) }),
  'GET /standing-orders/:id': ofOrder,
  'POST /standing-orders/:id/preview': async scene => ({
    ...(await ofOrder(scene)),
    body: RECURRENCE,
  }),
  'PATCH /standing-orders/:id': async scene => ({
    ...(await ofOrder(scene)),
    body: { ...RECURRENCE, load: 2, version: 1 },
  }),
  'POST /tasks/:id/repeat': async scene => ({
    ...(await ofTask(scene)),
    body: { ...RECURRENCE, id: randomUUID() },
  }),
  async 'POST /tasks/:id/from-now-on'(scene) {
    const { params } = await ofTask(scene);
    await scene.admin.post(`/tasks/${params.id}/repeat`, {
      ...RECURRENCE,
      id: randomUUID(),
    });
    return { params, body: { fields: ['load'] } };
  },
  'POST /closed-days/preview': closedDays,
  'PUT /closed-days': closedDays,
};
