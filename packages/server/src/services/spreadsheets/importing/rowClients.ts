// An order's row may name a client from the list in place of an address.
import { t, withClientDetails } from '@vanward/shared';
import type { ClientRow } from '../../rows/clientRows';
import { quote } from '../cells/text';
import { complain, hasProblemIn, type SheetRow } from '../rows/sheetRow';
import { isAt, isCalled, type ClientFinder } from './clientFinder';
import type { LinkedRow } from './linkRows';

const nameIn = ({ fields }: SheetRow) => fields.clientName ?? fields.title;

export const clientTextsOf = (row: SheetRow) => [
  row.cells.clientNumber,
  nameIn(row),
];

const hasOwnPlace = (row: SheetRow) =>
  row.fields.address !== undefined ||
  row.fields.lat !== undefined ||
  hasProblemIn(row, 'address', 'lat', 'lng', 'coordinates');

/** Another system's numbers may collide with ours, so beside a name or an address a number must agree with one of them. */
export function clientsNamedBy(row: SheetRow, find: ClientFinder): ClientRow[] {
  const { address } = row.fields;
  const { clientNumber } = row.cells;
  const name = nameIn(row);
  const numbered = find.numbered(clientNumber);
  if (hasOwnPlace(row))
    return numbered && (isAt(numbered, address) || isCalled(numbered, name))
      ? [numbered]
      : find.named(name).filter(client => isAt(client, address));
  if (numbered && (!row.fields.clientName || isCalled(numbered, name)))
    return [numbered];
  const named = find.named(name);
  return named.length > 0
    ? named
    : [find.numbered(row.fields.clientName) ?? []].flat();
}

/** Only a client who stands in for an address is part of what the row says. */
export function readClient(row: SheetRow, find: ClientFinder) {
  const [client, namesake] = clientsNamedBy(row, find);
  if (client && !namesake && !hasOwnPlace(row)) row.fields.clientId = client.id;
}

function complainOfClient(row: LinkedRow) {
  const { clientNumber } = row.cells;
  const name = nameIn(row);
  if (row.clients.length > 1) {
    row.matches = row.clients.map(({ address, lat, lng }) => ({
      label: address,
      lat,
      lng,
      precision: 'house',
    }));
    complain(
      row,
      'address',
      t(
        'Several clients are called {name}. Choose the address, or give the client number.',
        { name: quote(name!) }
      )
    );
  } else if (clientNumber)
    complain(
      row,
      'address',
      row.fields.clientName
        ? t(
            'This row has no address, and no client called {name} has the number {number}.',
            { name: quote(name!), number: quote(clientNumber) }
          )
        : t('This row has no address, and no client has the number {number}.', {
            number: quote(clientNumber),
          })
    );
}

/** Gives a new task, or one whose row now names another client, that client's details wherever the row has none. */
export function takeClientDetails(row: LinkedRow) {
  const { stored, fields } = row;
  const [client, namesake] = row.clients;
  if (stored && !stored.clientId) delete fields.clientId;
  else if (!client || namesake) {
    const isTheirs = row.clients.some(({ id }) => id === stored?.clientId);
    if (!hasOwnPlace(row) && !row.kept.includes('address') && !isTheirs)
      complainOfClient(row);
  } else if (!stored || (fields.clientId && client.id !== stored.clientId)) {
    if (fields.clientId) delete fields.clientName;
    for (const name of ['clientName', 'clientPhone', 'clientEmail'] as const)
      if (!fields[name]) delete fields[name];
    if (isAt(client, fields.address)) fields.address = client.address;
    const { durationMin, ...details } = withClientDetails(fields, client);
    row.hasClientsPin = fields.lat === undefined && details.lat !== undefined;
    Object.assign(
      fields,
      details,
      { clientId: client.id },
      durationMin !== undefined && { durationMin }
    );
  }
}
