// Creating an organisation and changing its settings.
import type {
  Organisation,
  organisationApi,
  ParsedInput,
} from '@vanward/shared';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  inTransaction,
  onlyRow,
  prepared,
  type Queryable,
} from '../../db/database';
import { changeCounters, organisations } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError } from '../errors';
import { changeOrg } from '../live/changeOrg';
import { joinOrganisation } from './membership';

const organisationById = prepared(db =>
  db
    .select()
    .from(organisations)
    .where(eq(organisations.id, sql.placeholder('orgId')))
    .prepare('organisation_by_id')
);

export async function readOrganisation(
  db: Queryable,
  orgId: string
): Promise<Organisation> {
  const { seq: _seq, ...row } = onlyRow(
    await organisationById(db).execute({ orgId })
  );
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** A closed server still lets its first organisation be made. */
export async function checkSignUpIsOpen({ db, settings }: ServerContext) {
  if (settings.SIGN_UP === 'open' || (await db.$count(organisations)) === 0)
    return;
  throw new ApiError(
    403,
    'invited_only',
    'This server is for invited people only. Ask your admin for an invite.'
  );
}

export async function createOrganisation(
  context: ServerContext,
  userId: string,
  draft: ParsedInput<typeof organisationApi.create>['body']
) {
  await checkSignUpIsOpen(context);
  const now = context.clock.now();
  const seq = 1;
  return inTransaction(context.db, async tx => {
    const { id: orgId } = onlyRow(
      await tx
        .insert(organisations)
        .values({ ...draft, createdAt: now, seq })
        .returning()
    );
    await tx.insert(changeCounters).values({ orgId, seq });
    await joinOrganisation({ tx, orgId, seq, now }, userId, { role: 'admin' });
    return readOrganisation(tx, orgId);
  });
}

export const updateOrganisation = (
  context: ServerContext,
  { orgId }: Actor,
  changes: ParsedInput<typeof organisationApi.update>['body']
) =>
  changeOrg(context, orgId, async ({ tx, seq }) => {
    await tx
      .update(organisations)
      .set({ ...changes, seq })
      .where(eq(organisations.id, orgId));
    return readOrganisation(tx, orgId);
  });
