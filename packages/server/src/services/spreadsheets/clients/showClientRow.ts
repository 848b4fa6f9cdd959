// What saving one row of a sheet of clients would do.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  clientColumnLabels,
  clientFieldsSchema,
  describeWeekHours,
  labelled,
  t,
  type ClientFields,
  type ClientSheetRow,
} from '@vanward/shared';
import type { ClientRow } from '../../rows/clientRows';
import { keysOf } from '../importing/digests';
import type { Driver } from '../importing/drivers';
import type { PlacedRow } from '../importing/pins';
import { localeThatWorded } from '../importing/showRow';
import type { ReadClient } from './readClientSheet';

export interface MatchedClient extends ReadClient, PlacedRow {
  stored?: ClientRow;
  /** Its number found the stored client, perhaps as one that was merged into them. */
  isByNumber?: boolean;
}

const someFieldsSchema = clientFieldsSchema.partial();

const COLUMNS = {
  number: 'clientNumber',
  name: 'clientName',
  address: 'address',
  lat: 'lat',
  lng: 'lng',
  phone: 'clientPhone',
  email: 'clientEmail',
  notes: 'notes',
  openingHours: 'hours',
  durationMin: 'durationMin',
  usualDriverId: 'driver',
} as const;

const labelOf = (name: keyof typeof COLUMNS) =>
  clientColumnLabels()[COLUMNS[name]];

/** A company is the client, and a person beside it their contact. */
export const nameOf = ({ fields }: ReadClient) =>
  fields.title ?? fields.clientName ?? undefined;

/** It stays in the language of whoever first imported it. */
function contactLine(name: string, stored?: ClientRow) {
  const words = () => t('Contact: {name}', { name });
  const [firstLine] = stored?.notes.split('\n') ?? [];
  return firstLine && localeThatWorded(firstLine, words) ? firstLine : words();
}

/** An empty cell says nothing, so it leaves a stored client's field as it is. */
function fieldsOf(row: MatchedClient): Partial<ClientFields> {
  const {
    title,
    clientName,
    notes,
    address,
    lat,
    lng,
    pinSource = null,
  } = row.fields;
  const contact =
    title &&
    clientName &&
    clientName !== title &&
    contactLine(clientName, row.stored);
  const said = Object.entries({
    number: row.isByNumber ? null : row.cells.clientNumber,
    name: nameOf(row),
    address,
    phone: row.fields.clientPhone,
    email: row.fields.clientEmail,
    notes: [(notes || !row.stored?.notes) && contact, notes]
      .filter(Boolean)
      .join('\n'),
    openingHours: row.openingHours,
    durationMin: row.fields.durationMin,
    usualDriverId: row.fields.driverId,
  }).filter(
    ([name, value]) =>
      (value ?? '') !== '' &&
      !isDeepStrictEqual(value, row.stored?.[name as keyof ClientFields])
  );
  const isNewPin =
    lat !== undefined && (lat !== row.stored?.lat || lng !== row.stored.lng);
  return {
    ...Object.fromEntries(said),
    ...(isNewPin && { lat, lng, pinSource }),
  };
}

function inWords(
  client: Partial<ClientFields>,
  name: keyof typeof COLUMNS,
  drivers: Driver[]
) {
  if (name === 'usualDriverId')
    return drivers.find(({ id }) => id === client.usualDriverId)?.name ?? '';
  if (name !== 'openingHours') return String(client[name] ?? '');
  return describeWeekHours(client.openingHours ?? {}).join('; ');
}

export function showClientRow(
  row: MatchedClient,
  drivers: Driver[]
): ClientSheetRow {
  const { stored } = row;
  const fields = fieldsOf(row);
  const problems = row.problems.map(problem => problem.message);
  for (const { path, message } of someFieldsSchema.safeParse(fields).error
    ?.issues ?? []) {
    const name = path[0] as keyof typeof COLUMNS;
    problems.push(labelled(labelOf(name), `${message}.`));
    delete fields[name];
  }
  const changes = keysOf(COLUMNS)
    .filter(name => stored && name in fields)
    .filter(name => !fields.address || (name !== 'lat' && name !== 'lng'))
    .map(name => ({
      label: labelOf(name),
      from: inWords(stored!, name, drivers),
      to: inWords(fields, name, drivers),
    }))
    .filter(({ from, to }) => from !== to);
  const ifStored = changes.length > 0 ? 'update' : 'unchanged';
  return {
    row: row.number,
    name: fields.name ?? stored?.name ?? '',
    address: fields.address ?? stored?.address ?? '',
    client: { ...fields, id: stored?.id ?? randomUUID() },
    action: stored ? ifStored : 'create',
    changes,
    problems,
    onlyPinInDoubt:
      problems.length > 0 &&
      problems.length ===
        row.problems.filter(({ kind }) => kind === 'pin').length,
  };
}
