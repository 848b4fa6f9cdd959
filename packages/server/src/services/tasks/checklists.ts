// A checklist that the firm never had is refused. One that it has deleted asks nothing, so copies of older tasks can still be made.
import { t, type Checklist } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { OrgChange } from '../../db/changeOrg';
import { onlyRow } from '../../db/database';
import { organisations } from '../../db/schema';
import { invalidField } from '../errors';
import { saveOrganisation } from '../rows/organisationRows';

type Firm = Pick<OrgChange, 'tx' | 'orgId'>;

const { checklists, deletedChecklistIds } = organisations;

const readChecklists = async ({ tx, orgId }: Firm) =>
  onlyRow(
    await tx
      .select({ checklists, deletedChecklistIds })
      .from(organisations)
      .where(eq(organisations.id, orgId))
  );

/** The firm's checklists, if any of the tasks has one. */
export const loadChecklistsFor = async (
  firm: Firm,
  tasks: { checklistId: string | null }[]
) =>
  tasks.some(task => task.checklistId)
    ? (await readChecklists(firm)).checklists
    : [];

export async function checkChecklists(
  { tx, orgId }: Firm,
  naming: ({ checklistId?: string | null } | null)[]
) {
  const ids = naming.flatMap(each => each?.checklistId ?? []);
  if (ids.length === 0) return;
  const firm = await readChecklists({ tx, orgId });
  const known = new Set([
    ...firm.checklists.map(({ id }) => id),
    ...firm.deletedChecklistIds,
  ]);
  if (ids.some(id => !known.has(id)))
    throw invalidField('checklistId', () =>
      t('Your organisation has no such checklist')
    );
}

export async function noteDeletedChecklists(
  change: OrgChange,
  before: Checklist[],
  after: Checklist[]
) {
  const ids = before
    .map(({ id }) => id)
    .filter(id => !after.some(kept => kept.id === id));
  const earlier = (await readChecklists(change)).deletedChecklistIds;
  await saveOrganisation(change, { deletedChecklistIds: [...earlier, ...ids] });
}
