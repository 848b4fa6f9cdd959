// Calls that work for the routes of clients' messages and their tracking page.
import { uniqueEmail } from '../../../support/firm';
import { lastMailTo, tokenIn } from '../../../support/mail';
import type { Scene } from '../scene';
import { made, now, ofDelivered, type ValidCalls } from './common';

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

export const TRACKING_CALLS: ValidCalls = {
  'GET /tasks/:id/mails': ofDelivered,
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
};
