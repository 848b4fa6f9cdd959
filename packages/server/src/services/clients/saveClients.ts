// Creating and changing clients: one for a request, or any number inside a change.
import { isDeepStrictEqual } from 'node:util';
import {
  MAX_CLIENTS,
  t,
  type ClientDraft,
  type ClientFields,
  type Place,
} from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow } from '../../db/database';
import { clients } from '../../db/schema';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import {
  loadClient,
  loadClients,
  showClient,
  writeClients,
  type ClientRow,
} from '../rows/clientRows';
import { saveOrganisation } from '../rows/organisationRows';
import { checkDrivers } from '../tasks/checks';
import { withPin } from '../tasks/findPin';
import { formerDetailsAfter } from '../tasks/formerDetails';
import { followClients } from './followClients';
import { keysOf } from './keys';
import { checkNumbers, withNumbers } from './numbers';

export interface ClientUpdate {
  before: ClientRow;
  fields: Partial<ClientFields & Pick<ClientRow, 'formerNumbers'>>;
}

const UNSET = {
  pinSource: null,
  phone: null,
  email: null,
  notes: '',
  openingHours: null,
  durationMin: null,
  usualDriverId: null,
  formerNumbers: [],
  formerDetails: [],
};

const completeRow = (client: Parameters<typeof keysOf>[0]): ClientRow => ({
  ...client,
  ...keysOf(client),
  phone: client.phone || null,
});

const checkUsualDrivers = (change: OrgChange, given: Partial<ClientFields>[]) =>
  checkDrivers(
    change,
    given.flatMap(client => client.usualDriverId ?? []),
    'usualDriverId'
  );

/** Ids must be distinct. A client that already exists is given as it is. */
export async function createClients(change: OrgChange, drafts: ClientDraft[]) {
  const { tx, orgId, now } = change;
  const byId = await loadClients(
    tx,
    orgId,
    drafts.map(draft => draft.id)
  );
  const added = drafts.filter(draft => !byId.has(draft.id));
  const listed = await tx.$count(clients, eq(clients.orgId, orgId));
  if (listed + added.length > MAX_CLIENTS)
    throw conflict('too_many_clients', () =>
      t('A firm can have at most {max, number} clients', { max: MAX_CLIENTS })
    );
  await checkUsualDrivers(change, added);
  const rows = (await withNumbers(change, added)).map(draft =>
    completeRow({ ...UNSET, ...draft, orgId, version: 1, createdAt: now })
  );
  await checkNumbers(change, rows);
  await writeClients(tx, rows);
  if (listed === 0) await saveOrganisation(change);
  for (const row of rows) byId.set(row.id, row);
  return drafts.map(draft => byId.get(draft.id)!);
}

/** Their unstarted tasks follow. Gives each client as it now is. */
export async function updateClients(
  change: OrgChange,
  actor: Actor,
  updates: ClientUpdate[]
) {
  const all = updates.map(({ before, fields }) => {
    const after = completeRow({ ...before, ...fields });
    return isDeepStrictEqual(after, before)
      ? { before, after: before }
      : {
          before,
          after: {
            ...after,
            version: before.version + 1,
            formerDetails: formerDetailsAfter(before, after, change.now),
          },
        };
  });
  const edits = all.filter(({ before, after }) => after !== before);
  const givenNew = (field: 'number' | 'usualDriverId') =>
    edits.flatMap(({ before, after }) =>
      after[field]?.toLowerCase() === before[field]?.toLowerCase() ? [] : after
    );
  await checkUsualDrivers(change, givenNew('usualDriverId'));
  await checkNumbers(change, await withNumbers(change, givenNew('number')));
  await writeClients(
    change.tx,
    edits.map(edit => edit.after)
  );
  await followClients(change, actor, edits);
  return all.map(edit => edit.after);
}

export const createClient = (
  context: ServerContext,
  { orgId }: Actor,
  draft: ClientDraft
) =>
  changeOrg(context, orgId, async change =>
    showClient(onlyRow(await createClients(change, [draft])))
  );

/** A new address without its pin is looked up, and refused unless it is certain. */
export async function updateClient(
  context: ServerContext,
  actor: Actor,
  id: string,
  { version, ...given }: Partial<ClientFields> & { version?: number }
) {
  const { orgId } = actor;
  const { address } = await loadClient(context.db, orgId, id);
  const fields =
    given.address === address
      ? given
      : await withPin(context.db, orgId, given as Partial<Place>);
  return changeOrg(context, orgId, async change => {
    const before = await loadClient(change.tx, orgId, id);
    if (version !== undefined && version !== before.version)
      throw conflict('stale', () => t('This client changed; review and retry'));
    return showClient(
      onlyRow(await updateClients(change, actor, [{ before, fields }]))
    );
  });
}
