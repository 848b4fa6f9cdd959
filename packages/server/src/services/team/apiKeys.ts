// API keys. Only a hash is stored, so a secret is shown once.
import type { ApiKey } from '@vanward/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { onlyRow, type Queryable } from '../../db/database';
import { apiKeys, members } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError, invalidField, notFound } from '../errors';
import { readMember } from '../rows/memberRows';
import { API_KEY_PREFIX, hashSecret, makeSecret } from '../secrets';

const MAX_KEYS = 100;

async function selectKeys(db: Queryable, where: SQL): Promise<ApiKey[]> {
  const { id, name, hint, createdAt } = apiKeys;
  const rows = await db
    .select({ id, name, hint, createdAt, madeBy: members.name })
    .from(apiKeys)
    .innerJoin(members, eq(members.id, apiKeys.memberId))
    .where(where)
    .orderBy(createdAt);
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export const listApiKeys = ({ db }: ServerContext, { orgId }: Actor) =>
  selectKeys(db, eq(apiKeys.orgId, orgId));

/** Under the organisation's lock, so that neither parallel requests pass the limit nor a key outlives a demotion under way. */
export const createApiKey = (
  context: ServerContext,
  { orgId, memberId }: Actor,
  name: string
) =>
  changeOrg(context, orgId, async ({ tx, now }) => {
    const { active, role } = await readMember(tx, memberId);
    if (!active || role !== 'admin')
      throw new ApiError(403, 'forbidden', 'You are no longer an admin');
    if ((await tx.$count(apiKeys, eq(apiKeys.orgId, orgId))) >= MAX_KEYS) {
      throw invalidField(
        'name',
        `An organisation can have ${MAX_KEYS} keys. Revoke one first.`
      );
    }
    const secret = API_KEY_PREFIX + makeSecret();
    const secretHash = hashSecret(secret);
    await tx.insert(apiKeys).values({
      orgId,
      memberId,
      name,
      secretHash,
      hint: secret.slice(-4),
      createdAt: now,
    });
    const made = await selectKeys(tx, eq(apiKeys.secretHash, secretHash));
    return { ...onlyRow(made), secret };
  });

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
