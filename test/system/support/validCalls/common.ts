// What the calls of several subjects are made from.
import { randomUUID } from 'node:crypto';
import type { Call } from '../calls';
import { CLIENT_PHONE, type Scene } from '../scene';

export type ValidCalls = Record<string, (scene: Scene) => Call | Promise<Call>>;

export const now = () => new Date().toISOString();
export const point = { lat: 52, lng: -1 };
export const place = { ...point, address: '2 Mill Lane' };
export const taskFields = ({ date, driver }: Scene) => ({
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
export const newTask = (scene: Scene) => ({
  id: randomUUID(),
  ...taskFields(scene),
});
export const byId = ({ id }: { id: string }) => ({ params: { id } });
export const ofDelivered = ({ delivered }: Scene) => byId(delivered);
export const made = async ({ admin }: Scene, path: string, body?: object) =>
  (await admin.post(path, body)).body;

let daysUsed = 0;

/** Two tasks on a day that no other call has touched. */
export async function smallDay({ addTask, driver }: Scene, fields = {}) {
  const date = new Date(Date.UTC(2090, 0, ++daysUsed))
    .toISOString()
    .slice(0, 10);
  const tasks = [
    await addTask({ date, ...fields }),
    await addTask({ date, lat: 52.01, ...fields }),
  ];
  return { date, driverId: driver.id, taskIds: tasks.map(task => task.id) };
}
