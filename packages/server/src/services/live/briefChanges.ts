// Small changes that arrive together share one transaction, and with it their statements and their commit.
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isAnyOfFew } from '../../db/bulk';
import { inTransaction, prepared } from '../../db/database';
import { changeCounters } from '../../db/schema';
import { acrossRequests } from '../../db/together';
import { changeOrg, raiseCounters, type OrgChange } from './changeOrg';

interface BriefChange {
  orgId: string;
  work(change: OrgChange): Promise<unknown>;
}

/** Waiting for one organisation's lock would hold up all the others. */
const raiseFreeCounters = prepared(db => {
  const { orgId } = changeCounters;
  const free = db
    .select({ orgId })
    .from(changeCounters)
    .where(isAnyOfFew(orgId, 'orgIds'))
    .for('no key update', { skipLocked: true });
  return raiseCounters(db, sql`${orgId} = any(array${free})`).prepare(
    'raise_free_change_counters'
  );
});

class OneFailed extends Error {}

/** Gives nothing for a change that was not made. */
async function commitTogether(
  { db, clock, changes }: ServerContext,
  asks: readonly BriefChange[]
) {
  if (asks.length === 1) return [undefined];
  const made = new Map<BriefChange, { result: unknown }>();
  async function makeInTurn(change: OrgChange) {
    for (const ask of asks.filter(({ orgId }) => orgId === change.orgId))
      made.set(ask, { result: await ask.work(change) });
  }
  try {
    const raised = await inTransaction(db, async tx => {
      const counters = await raiseFreeCounters(tx).execute({
        orgIds: asks.map(ask => ask.orgId),
      });
      const now = clock.now();
      const outcomes = await Promise.allSettled(
        counters.map(({ orgId, seq }) => makeInTurn({ tx, orgId, seq, now }))
      );
      if (outcomes.some(({ status }) => status === 'rejected'))
        throw new OneFailed();
      return counters;
    });
    for (const { orgId, seq } of raised) changes.publish(orgId, seq);
  } catch (error) {
    if (!(error instanceof OneFailed)) throw error;
    made.clear();
  }
  return asks.map(ask => made.get(ask));
}

const tryTogether = acrossRequests(commitTogether, { longestWaitMs: 50 });

/**
 * `changeOrg` for a few statements on a busy path. If one change fails, all
 * that shared its transaction are undone and made alone, so `work` may run twice.
 */
export async function changeOrgBriefly<Result>(
  context: ServerContext,
  orgId: string,
  work: (change: OrgChange) => Promise<Result>
) {
  const made = await tryTogether(context, { orgId, work });
  return made ? (made.result as Result) : changeOrg(context, orgId, work);
}
