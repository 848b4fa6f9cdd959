// Deleting an organisation: every way in is shut at once, and then its rows and files go.
import { setTimeout as sleep } from 'node:timers/promises';
import { isNameOf, MESSAGES } from '@vanward/shared';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { inLongTransaction, readPages } from '../../db/longWork';
import {
  changeCounters,
  invites,
  mails,
  members,
  sessions,
  trackingLinks,
  users,
  webhooks,
} from '../../db/schema';
import type { Actor } from '../actor';
import { invalidField } from '../errors';
import { saveMember } from '../rows/memberRows';
import { readOrganisation } from '../rows/organisationRows';
import { filesOf, tablesOf, type StoredFile } from './tables';

/** A large organisation is answered after this long, and its job finishes the work. */
const PATIENCE_MS = 10_000;

/** API keys stop with the members in whose names they act. */
async function shutEveryoneOut(change: OrgChange, adminId: string) {
  const { tx, orgId } = change;
  const isOfOrg = eq(members.orgId, orgId);
  const accountsOf = (which: ReturnType<typeof and>) =>
    tx.select({ id: members.authUserId }).from(members).where(which);
  const others = and(
    isOfOrg,
    eq(members.active, true),
    ne(members.id, adminId)
  );
  await tx.delete(sessions).where(inArray(sessions.userId, accountsOf(others)));
  await tx
    .update(users)
    .set({ mayReplaceOrganisation: true })
    .where(inArray(users.id, accountsOf(eq(members.id, adminId))));
  for (const { id } of await tx.select().from(members).where(isOfOrg))
    await saveMember(change, id, { active: false, authUserId: null });
  for (const table of [mails, invites, trackingLinks, webhooks])
    await tx.delete(table).where(eq(table.orgId, orgId));
}

/** Safe to run twice, or again after a crash: the files go first, while rows still name them. */
export const purgeOrganisation = (context: ServerContext, orgId: string) =>
  inLongTransaction(context, async tx => {
    await tx
      .select()
      .from(changeCounters)
      .where(eq(changeCounters.orgId, orgId))
      .for('update');
    for await (const page of readPages<StoredFile>(tx, filesOf(orgId)))
      for (const { key } of page) await context.files.remove(key);
    // Foreign keys are checked at the end of a statement, so in one the tables need no order.
    const deletions = tablesOf(orgId).map(
      ({ table, where }, index) =>
        sql`${sql.identifier(`deletion_${index}`)} as (delete from ${table} where ${where})`
    );
    await tx.execute(sql`with ${sql.join(deletions, sql`, `)} select`);
  });

export async function eraseOrganisation(
  context: ServerContext,
  { orgId, memberId }: Actor,
  typedName: string
) {
  await changeOrg(context, orgId, async change => {
    if (!isNameOf(await readOrganisation(change.tx, orgId), typedName))
      throw invalidField('name', MESSAGES.typeNameToDelete);
    await shutEveryoneOut(change, memberId);
    await change.enqueue('purge-organisation', [{ orgId }]);
  });
  await Promise.race([
    purgeOrganisation(context, orgId).catch((err: unknown) =>
      context.log.warn({ err }, 'Deleting an organisation will be retried')
    ),
    sleep(PATIENCE_MS, undefined, { ref: false }),
  ]);
}
