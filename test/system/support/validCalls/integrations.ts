// Calls that work for the routes of API keys and webhooks.
import { randomUUID } from 'node:crypto';
import type { Scene } from '../scene';
import { byId, made, type ValidCalls } from './common';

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

export const INTEGRATION_CALLS: ValidCalls = {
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
};
