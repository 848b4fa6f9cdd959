// Calls that work for the routes of accounts, the organisation and its team.
import { uniqueEmail } from '../../../support/firm';
import { askForCode } from '../../../support/mail';
import { drawPicture } from '../../../support/pictures';
import type { Scene } from '../scene';
import { byId, made, place, type ValidCalls } from './common';

const organisation = {
  name: 'Couriers',
  timezone: 'Europe/London',
  distanceUnit: 'km',
};
const newInvite = async (scene: Scene) =>
  byId(
    await made(scene, '/invites', {
      email: uniqueEmail('private'),
      role: 'admin',
    })
  );

export const PEOPLE_CALLS: ValidCalls = {
  'POST /auth/codes': () => ({ body: { email: uniqueEmail() } }),
  async 'POST /auth/sessions'({ server }) {
    const email = uniqueEmail();
    return { body: { email, code: (await askForCode(server, email)).code } };
  },
  'POST /auth/sign-outs': () => ({ body: { sessionId: 'ended-long-ago' } }),
  'DELETE /organisation': () => ({ query: { name: 'Private Couriers' } }),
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
  'POST /organisation/logo': async () => ({
    file: { name: 'logo.png', bytes: await drawPicture(0) },
  }),
};
