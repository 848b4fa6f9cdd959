// An admin's webhooks: adding, pausing, resuming and deleting them.
import { randomBytes } from 'node:crypto';
import {
  t,
  type ParsedInput,
  type Webhook,
  type webhookApi,
} from '@vanward/shared';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow, type Queryable } from '../../db/database';
import {
  apiKeys,
  senders,
  webhookDeliveries as deliveries,
  webhooks,
} from '../../db/schema';
import type { Actor } from '../actor';
import { invalidField, notFound } from '../errors';
import { ForbiddenAddress, guardAddress } from './addressGuard';
import { isUndelivered, readLog } from './log';

type Api = typeof webhookApi;

/** For all of the firm's tasks, and again for each shop's. */
const MAX_WEBHOOKS = 20;

const isOwn = ({ orgId }: Actor, id: string) =>
  and(eq(webhooks.orgId, orgId), eq(webhooks.id, id));

export async function requireWebhook(db: Queryable, actor: Actor, id: string) {
  const [webhook] = await db.select().from(webhooks).where(isOwn(actor, id));
  if (!webhook) throw notFound('webhook');
  return webhook;
}

async function selectWebhooks(db: Queryable, where?: SQL): Promise<Webhook[]> {
  const { id, url, keyId, failingSince, pausedAt, createdAt } = webhooks;
  const rows = await db
    .select({
      ...{ id, url, keyId, failingSince, pausedAt, createdAt },
      keyName: apiKeys.name,
      undelivered: db.$count(
        deliveries,
        and(eq(deliveries.webhookId, id), isUndelivered)
      ),
    })
    .from(webhooks)
    .leftJoin(apiKeys, eq(apiKeys.id, keyId))
    .where(where)
    .orderBy(createdAt);
  return rows.map(row => ({
    ...row,
    failingSince: row.failingSince?.toISOString() ?? null,
    pausedAt: row.pausedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
}

export const listWebhooks = ({ db }: ServerContext, { orgId }: Actor) =>
  selectWebhooks(db, eq(webhooks.orgId, orgId));

/** A host that does not resolve yet is taken, since every try is guarded again. */
async function checkUrl({ settings }: ServerContext, url: string) {
  await guardAddress(url, settings.WEBHOOK_ALLOW).catch((error: unknown) => {
    if (error instanceof ForbiddenAddress)
      throw invalidField('url', error.words);
  });
}

async function shopOfKey({ tx, orgId }: OrgChange, keyId: string) {
  const [sender] = await tx
    .select({ id: senders.id, scope: senders.scope })
    .from(apiKeys)
    .innerJoin(senders, eq(senders.id, apiKeys.senderId))
    .where(and(eq(apiKeys.orgId, orgId), eq(apiKeys.id, keyId)));
  if (!sender) throw invalidField('keyId', () => t('That key does not exist'));
  return sender.scope === 'own_tasks' ? sender.id : null;
}

export async function createWebhook(
  context: ServerContext,
  { orgId }: Actor,
  { url, keyId }: ParsedInput<Api['create']>['body']
) {
  await checkUrl(context, url);
  return changeOrg(context, orgId, async change => {
    const { tx, now } = change;
    const shopId = keyId ? await shopOfKey(change, keyId) : null;
    const forSameTasks = and(
      eq(webhooks.orgId, orgId),
      shopId ? eq(webhooks.shopId, shopId) : isNull(webhooks.shopId)
    );
    if ((await tx.$count(webhooks, forSameTasks)) >= MAX_WEBHOOKS) {
      throw invalidField('url', () =>
        t('{max} webhooks already carry these tasks. Delete one first.', {
          max: MAX_WEBHOOKS,
        })
      );
    }
    const secret = `whsec_${randomBytes(32).toString('base64')}`;
    const { id } = onlyRow(
      await tx
        .insert(webhooks)
        .values({ orgId, keyId, shopId, url, secret, createdAt: now })
        .returning()
    );
    return {
      ...onlyRow(await selectWebhooks(tx, eq(webhooks.id, id))),
      secret,
    };
  });
}

export async function updateWebhook(
  context: ServerContext,
  actor: Actor,
  id: string,
  { url, paused }: ParsedInput<Api['update']>['body']
) {
  if (url) await checkUrl(context, url);
  return changeOrg(
    context,
    actor.orgId,
    async ({ tx, orgId, now, afterCommit }) => {
      const { pausedAt } = await requireWebhook(tx, actor, id);
      const save = (fields: Partial<typeof webhooks.$inferInsert>) =>
        tx.update(webhooks).set(fields).where(isOwn(actor, id));
      if (paused ?? pausedAt) await save({ url, pausedAt: pausedAt ?? now });
      else {
        await save({ url, pausedAt: null, failingSince: null });
        await tx
          .update(deliveries)
          .set({ dueAt: now, failures: 0 })
          .where(and(eq(deliveries.webhookId, id), isUndelivered));
        afterCommit.push(changes => changes.emit('deliveries', { id, orgId }));
      }
      return onlyRow(await selectWebhooks(tx, isOwn(actor, id)));
    }
  );
}

/** Under the firm's lock, so that no change is queueing a delivery for it. */
export const removeWebhook = (
  context: ServerContext,
  actor: Actor,
  id: string
) =>
  changeOrg(context, actor.orgId, async ({ tx }) => {
    const { rowCount } = await tx.delete(webhooks).where(isOwn(actor, id));
    if (!rowCount) throw notFound('webhook');
  });

export async function listDeliveries(
  { db }: ServerContext,
  actor: Actor,
  id: string,
  query: ParsedInput<Api['listDeliveries']>['query']
) {
  await requireWebhook(db, actor, id);
  return readLog(db, id, query);
}
