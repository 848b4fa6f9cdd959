// Creating an organisation and changing its settings.
import { randomUUID } from 'node:crypto';
import type { organisationApi, ParsedInput } from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { changeCounters, organisations } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError } from '../errors';
import { readOrganisation, saveOrganisation } from '../rows/organisationRows';
import { joinOrganisation } from './membership';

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
  const id = randomUUID();
  const createdAt = context.clock.now();
  return changeOrg(
    context,
    id,
    async change => {
      await joinOrganisation(change, userId, { role: 'admin' });
      return readOrganisation(change.tx, id);
    },
    async tx => {
      await tx
        .insert(organisations)
        .values({ ...draft, id, createdAt, seq: 0 });
      await tx.insert(changeCounters).values({ orgId: id, seq: 0 });
    }
  );
}

export const updateOrganisation = (
  context: ServerContext,
  { orgId }: Actor,
  changes: ParsedInput<typeof organisationApi.update>['body']
) =>
  changeOrg(context, orgId, async change => {
    await saveOrganisation(change, changes);
    return readOrganisation(change.tx, orgId);
  });
