// A test and Send again, which an admin waits for. Both also work while the webhook is paused.
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { webhookDeliveries as deliveries } from '../../db/schema';
import type { Actor } from '../actor';
import { notFound } from '../errors';
import { noteHealth } from './health';
import { showDelivery } from './log';
import { postDelivery, type DeliveryRow, type WebhookRow } from './post';
import { insertDeliveries, newDelivery } from './queueWebhooks';
import { afterTry, saveTries } from './tries';
import { requireWebhook } from './webhooks';

async function sendNow(
  context: ServerContext,
  webhook: WebhookRow,
  delivery: DeliveryRow
) {
  const { db, clock, settings } = context;
  const result = await postDelivery(webhook, delivery, settings.WEBHOOK_ALLOW);
  const tried = afterTry(delivery, result, clock.now());
  await saveTries(db, webhook.id, [tried]);
  if (!result.fault) await noteHealth(context, webhook, [tried]);
  return showDelivery(tried);
}

export async function sendTest(
  context: ServerContext,
  actor: Actor,
  id: string
) {
  const webhook = await requireWebhook(context.db, actor, id);
  const now = context.clock.now();
  const test: DeliveryRow = {
    ...newDelivery(
      id,
      { taskId: null, type: 'webhook.test', timestamp: now, data: {} },
      now
    ),
    dueAt: null,
  };
  await insertDeliveries(context.db, [test]);
  return sendNow(context, webhook, test);
}

export async function sendAgain(
  context: ServerContext,
  actor: Actor,
  { id, deliveryId }: { id: string; deliveryId: string }
) {
  const webhook = await requireWebhook(context.db, actor, id);
  const [delivery] = await context.db
    .select()
    .from(deliveries)
    .where(and(eq(deliveries.webhookId, id), eq(deliveries.id, deliveryId)));
  if (!delivery) throw notFound('delivery');
  return sendNow(context, webhook, delivery);
}
