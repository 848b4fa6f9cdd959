// A shop that sends a firm work with a key of its own.
import { randomUUID } from 'node:crypto';
import type { ApiKey, Task } from '@vanward/shared';
import { apiClient } from './apiClient';
import type { Firm } from './firm';

export async function addShop(
  { url }: { url: string },
  firm: Firm,
  fields: Partial<ApiKey> = {}
) {
  const draft = { name: 'Florist', scope: 'own_tasks', ...fields };
  const key = (await firm.admin.post('/api-keys', draft).expect(201))
    .body as ApiKey & { secret: string };
  const client = apiClient(url, key.secret);
  const order = (task: object = {}) => ({
    id: randomUUID(),
    title: 'Bouquet',
    type: 'delivery',
    address: '1 Test Street',
    lat: 52,
    lng: -1,
    date: firm.today(),
    ...task,
  });
  return {
    ...client,
    key,
    order,
    addTask: async (task?: object) =>
      (await client.post('/tasks', order(task)).expect(201)).body as Task,
  };
}
