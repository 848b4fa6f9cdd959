// API keys. Only a hash is stored, so a secret is shown once.
import { randomUUID } from 'node:crypto';
import {
  t,
  type ApiKey,
  type apiKeyApi,
  type ParsedInput,
} from '@vanward/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { onlyRow, type Queryable } from '../../db/database';
import { apiKeys, members, senders } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError, invalidField, notFound } from '../errors';
import { readMember } from '../rows/memberRows';
import { API_KEY_PREFIX, hashSecret, makeSecret } from '../secrets';

const MAX_KEYS = 100;

async function selectKeys(db: Queryable, where: SQL): Promise<ApiKey[]> {
  const { id, name, hint, senderId, createdAt } = apiKeys;
  const rows = await db
    .select({
      id,
      name,
      hint,
      senderId,
      createdAt,
      scope: senders.scope,
      madeBy: members.name,
    })
    .from(apiKeys)
    .innerJoin(senders, eq(senders.id, senderId))
    .innerJoin(members, eq(members.id, apiKeys.memberId))
    .where(where)
    .orderBy(createdAt);
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export const listApiKeys = ({ db }: ServerContext, { orgId }: Actor) =>
  selectKeys(db, eq(apiKeys.orgId, orgId));

async function requireSender(
  db: Queryable,
  orgId: string,
  id: string,
  scope: ApiKey['scope']
) {
  const isNamed = and(
    eq(senders.orgId, orgId),
    eq(senders.id, id),
    eq(senders.scope, scope)
  );
  if (!(await db.$count(senders, isNamed)))
    throw invalidField('senderId', () =>
      t('Choose a sender whose keys have this scope')
    );
}

/** Under the organisation's lock, so that neither parallel requests pass the limit nor a key outlives a demotion under way. */
export const createApiKey = (
  context: ServerContext,
  { orgId, memberId }: Actor,
  { name, scope, senderId }: ParsedInput<typeof apiKeyApi.create>['body']
) =>
  changeOrg(context, orgId, async ({ tx, now }) => {
    const { active, role } = await readMember(tx, memberId);
    if (!active || role !== 'admin')
      throw new ApiError(403, 'forbidden', () =>
        t('You are no longer an admin')
      );
    if ((await tx.$count(apiKeys, eq(apiKeys.orgId, orgId))) >= MAX_KEYS) {
      throw invalidField('name', () =>
        t('An organisation can have {max} keys. Revoke one first.', {
          max: MAX_KEYS,
        })
      );
    }
    const id = randomUUID();
    if (senderId) await requireSender(tx, orgId, senderId, scope);
    else await tx.insert(senders).values({ id, orgId, name, scope });
    const secret = API_KEY_PREFIX + makeSecret();
    await tx.insert(apiKeys).values({
      id,
      orgId,
      memberId,
      senderId: senderId ?? id,
      name,
      secretHash: hashSecret(secret),
      hint: secret.slice(-4),
      createdAt: now,
    });
    const made = await selectKeys(tx, eq(apiKeys.id, id));
    return { ...onlyRow(made), secret };
  });

/** Its webhooks go with it, so this waits for any change that is queueing their deliveries. */
export const revokeApiKey = (
  context: ServerContext,
  { orgId }: Actor,
  keyId: string
) =>
  changeOrg(context, orgId, async ({ tx }) => {
    const { rowCount } = await tx
      .delete(apiKeys)
      .where(and(eq(apiKeys.orgId, orgId), eq(apiKeys.id, keyId)));
    if (!rowCount) throw notFound('key');
  });
