// Webhooks and their log.
import { webhookApi } from '@vanward/shared';
import { serve, serveChange } from '../../middleware/serve';
import { sendAgain, sendTest } from '../../services/webhooks/sendByHand';
import {
  createWebhook,
  listDeliveries,
  listWebhooks,
  removeWebhook,
  updateWebhook,
} from '../../services/webhooks/webhooks';

export const webhookRoutes = [
  serve(webhookApi.list, async ({ context, actor }) => ({
    webhooks: await listWebhooks(context, actor),
  })),
  serveChange(webhookApi.create, ({ context, actor, body }) =>
    createWebhook(context, actor, body)
  ),
  serveChange(webhookApi.update, ({ context, actor, params, body }) =>
    updateWebhook(context, actor, params.id, body)
  ),
  serveChange(webhookApi.remove, ({ context, actor, params }) =>
    removeWebhook(context, actor, params.id)
  ),
  serve(webhookApi.test, ({ context, actor, params }) =>
    sendTest(context, actor, params.id)
  ),
  serve(webhookApi.listDeliveries, ({ context, actor, params, query }) =>
    listDeliveries(context, actor, params.id, query)
  ),
  serve(webhookApi.sendAgain, ({ context, actor, params }) =>
    sendAgain(context, actor, params)
  ),
];
