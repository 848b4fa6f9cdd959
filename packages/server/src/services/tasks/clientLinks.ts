// What a task takes from the client that it names.
import { isDeepStrictEqual } from 'node:util';
import {
  t,
  withClientDetails,
  type TaskDraft,
  type TaskFields,
  type TaskRequest,
} from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import { invalidField } from '../errors';
import { loadClients, type ClientRow } from '../rows/clientRows';
import type { TaskEdit, TaskRow } from '../rows/taskRows';

type Firm = Pick<OrgChange, 'tx' | 'orgId'>;

async function loadNamedClients(
  { tx, orgId }: Firm,
  naming: { clientId?: string | null }[]
) {
  const ids = naming.map(({ clientId }) => clientId);
  const clients = await loadClients(tx, orgId, ids);
  if (ids.some(id => id && !clients.has(id)))
    throw invalidField('clientId', () => t('That client is not in your list'));
  return clients;
}

/** Fields that name a client get that client's details wherever they say nothing. */
export async function fillFromClients<Fields extends Partial<TaskFields>>(
  firm: Firm,
  given: Fields[]
) {
  const clients = await loadNamedClients(firm, given);
  return given.map(fields => {
    const client = clients.get(fields.clientId);
    return client ? withClientDetails(fields, client) : fields;
  });
}

export function requirePlace(request: TaskRequest) {
  if (request.address === undefined)
    throw invalidField('address', () => t('Give an address, or a clientId'));
  if (request.lat === undefined || request.lng === undefined)
    throw invalidField('lat', () => t('Give the lat and lng of that address'));
  return request as TaskDraft;
}

/** The same row if it already has those hours. */
export function withHoursOf(
  row: TaskRow,
  client: ClientRow | undefined,
  timezone: string
): TaskRow {
  const week = client?.openingHours;
  const openingHours = week ? { week, timezone } : null;
  return isDeepStrictEqual(openingHours, row.openingHours)
    ? row
    : { ...row, openingHours };
}

/** A new task, or one that is given another client, takes that client's opening hours. */
export async function withOpeningHours(
  firm: Firm,
  timezone: string,
  edits: TaskEdit[]
) {
  const isRelinked = ({ before, after }: TaskEdit) =>
    before?.clientId !== after.clientId;
  const clients = await loadNamedClients(
    firm,
    edits.filter(isRelinked).map(edit => edit.after)
  );
  return edits.map(edit => {
    const { before, after } = edit;
    const client = clients.get(after.clientId);
    return isRelinked(edit)
      ? { before, after: withHoursOf(after, client, timezone) }
      : edit;
  });
}
