// API keys. Only a hash is stored, so a secret is shown once.
import type { ApiKey } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow } from '../../db/database';
import { apiKeys } from '../../db/schema';
import { API_KEY_PREFIX } from '../accounts/sessions';
import type { Actor } from '../actor';
import { invalidField, notFound } from '../errors';
import { hashSecret, makeSecret } from '../secrets';

const MAX_KEYS = 100;

const presentKey = ({
  id,
  name,
  hint,
  createdAt,
}: typeof apiKeys.$inferSelect): ApiKey => ({
  id,
  name,
  hint,
  createdAt: createdAt.toISOString(),
});

export async function listApiKeys({ db }: ServerContext, { orgId }: Actor) {
  const rows = await db
    .select()
    .from(apiKeys)
    .where(eq(apiKeys.orgId, orgId))
    .orderBy(apiKeys.createdAt);
  return rows.map(presentKey);
}

export async function createApiKey(
  { db, clock }: ServerContext,
  { orgId, memberId }: Actor,
  name: string
) {
  if ((await db.$count(apiKeys, eq(apiKeys.orgId, orgId))) >= MAX_KEYS) {
    throw invalidField(
      'name',
      `An organisation can have ${MAX_KEYS} keys. Revoke one first.`
    );
  }
  const secret = API_KEY_PREFIX + makeSecret();
  const rows = await db
    .insert(apiKeys)
    .values({
      orgId,
      memberId,
      name,
      secretHash: hashSecret(secret),
      hint: secret.slice(-4),
      createdAt: clock.now(),
    })
    .returning();
  return { ...presentKey(onlyRow(rows)), secret };
}

export async function revokeApiKey(
  { db }: ServerContext,
  { orgId }: Actor,
  keyId: string
) {
  const { rowCount } = await db
    .delete(apiKeys)
    .where(and(eq(apiKeys.orgId, orgId), eq(apiKeys.id, keyId)));
  if (!rowCount) throw notFound('key');
}
