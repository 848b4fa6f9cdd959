// Creating an organisation and changing its settings.
import { randomUUID } from 'node:crypto';
import type { organisationApi, ParsedInput } from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { changeCounters, organisations } from '../../db/schema';
import type { Actor } from '../actor';
import { readOrganisation, saveOrganisation } from '../rows/organisationRows';
import { checkChecklists, noteDeletedChecklists } from '../tasks/checklists';
import {
  checkNewCurrency,
  followDepots,
  keepClockTimes,
} from './followSettings';
import { joinOrganisation } from './membership';
import { claimNewOrganisation } from './signUp';

export async function createOrganisation(
  context: ServerContext,
  userId: string,
  draft: ParsedInput<typeof organisationApi.create>['body']
) {
  const id = randomUUID();
  const createdAt = context.clock.now();
  return changeOrg(
    context,
    id,
    async change => {
      await joinOrganisation(change, userId, { role: 'admin' });
      return readOrganisation(change.tx, id);
    },
    {
      async create(tx) {
        await claimNewOrganisation(context, tx, userId);
        await tx
          .insert(organisations)
          .values({ ...draft, id, createdAt, seq: 0 });
        await tx.insert(changeCounters).values({ orgId: id, seq: 0 });
      },
    }
  );
}

export const updateOrganisation = (
  context: ServerContext,
  actor: Actor,
  changes: ParsedInput<typeof organisationApi.update>['body']
) =>
  changeOrg(context, actor.orgId, async change => {
    const before = await readOrganisation(change.tx, actor.orgId);
    const {
      timezone = before.timezone,
      currency = before.currency,
      depots,
    } = changes;
    await checkNewCurrency(change, before.currency, currency);
    const wording = { ...before.wording, ...changes.wording };
    // Stored even if unchanged, or a new zone would bring its own currency.
    await saveOrganisation(change, { ...changes, currency, wording });
    if (changes.checklists)
      await noteDeletedChecklists(
        change,
        before.checklists,
        changes.checklists
      );
    await checkChecklists(change, Object.values(changes.requirements ?? {}));
    if (timezone !== before.timezone)
      await keepClockTimes(change, actor, before.timezone, timezone);
    if (depots) await followDepots(change, before.depots, depots);
    if (changes.paces || changes.learnTimes !== undefined)
      await change.enqueue('learn', [{ orgId: actor.orgId }]);
    return readOrganisation(change.tx, actor.orgId);
  });
