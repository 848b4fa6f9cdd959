// A new organisation with signed-in members, for a test that is not about signing in.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import {
  dateIn,
  type Organisation,
  type Role,
  type Task,
  type TaskDraft,
} from '@vanward/shared';
import { openSession } from '../../packages/server/src/services/accounts/signIn';
import { apiClient } from './apiClient';
import type { TestServer } from './server';

const USUAL_ZONE = 'Europe/London';
const LONG_TEST_MS = 90_000;

export const uniqueEmail = (name = 'person') =>
  `${name}+${randomUUID().slice(0, 8)}@example.com`;

/** Skips only the mailed code. */
export async function signedIn(server: TestServer, email = uniqueEmail()) {
  const { token, member } = await openSession(server.context, email);
  return {
    ...apiClient(server.url, token),
    token,
    email,
    id: member?.id ?? '',
  };
}
export type Person = Awaited<ReturnType<typeof signedIn>>;

/** Holds back a test in the middle of which "today" would change. */
async function clearOfMidnight() {
  const dateAfter = (ms: number) => dateIn(Date.now() + ms, USUAL_ZONE);
  if (dateAfter(0) !== dateAfter(LONG_TEST_MS)) await pause(LONG_TEST_MS);
}

export async function makeFirm(
  server: TestServer,
  {
    drivers: driverCount = 1,
    ...settings
  }: { drivers?: number } & Partial<Organisation> = {}
) {
  await clearOfMidnight();
  const admin = await signedIn(server, uniqueEmail('admin'));
  const draft = {
    name: 'Test Couriers',
    timezone: USUAL_ZONE,
    distanceUnit: 'km',
    ...settings,
  };
  const organisation = (await admin.post('/organisations', draft).expect(201))
    .body as Organisation;
  admin.id = (
    (await admin.get('/me')).body as { member: { id: string } }
  ).member.id;
  const today = () => dateIn(server.clock.now(), organisation.timezone);

  async function addMember(role: Role, name?: string) {
    const email = uniqueEmail(role);
    await admin.post('/invites', { email, role, name }).expect(201);
    const person = await signedIn(server, email);
    await person.patch('/me', { welcomeFrom: null }).expect(200);
    return person;
  }

  async function addTask(fields: Partial<TaskDraft> = {}) {
    const usual = {
      id: randomUUID(),
      title: 'Parcel',
      type: 'delivery',
      address: '1 Test Street',
      lat: 52,
      lng: -1,
      date: today(),
    };
    return (await admin.post('/tasks', { ...usual, ...fields }).expect(201))
      .body as Task;
  }

  const drivers: Person[] = [];
  for (let van = 1; van <= driverCount; van++)
    drivers.push(await addMember('driver', `Van ${van}`));
  return { organisation, admin, drivers, today, addMember, addTask };
}
export type Firm = Awaited<ReturnType<typeof makeFirm>>;
