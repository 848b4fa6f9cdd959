// Reads a row's address from one column or several, and its coordinates if it has any.
import { t, type ImportCells } from '@vanward/shared';
import { readCoordinates, readDegrees } from '../cells/numbers';
import {
  complain,
  hasProblemIn,
  readCell,
  setField,
  type SheetRow,
} from './sheetRow';

const BARE_COORDINATES = /^-?\d{1,2}\.\d+, ?-?\d{1,3}\.\d+$/;

/** The order of a sheet's columns is how its country writes an address. */
interface PartOrder {
  numberFirst: boolean;
  postcodeFirst?: boolean;
  /** As under the heading "Lon, Lat". */
  longitudeFirst?: boolean;
}

/** A part that the first line already holds, as a full address beside its town does, is not repeated. */
export function joinAddress(
  cells: ImportCells,
  { numberFirst, postcodeFirst }: PartOrder
) {
  const {
    address,
    houseNumber,
    addressExtra,
    town,
    region,
    postcode,
    country,
  } = cells;
  const street = (numberFirst ? [houseNumber, address] : [address, houseNumber])
    .filter(Boolean)
    .join(' ');
  const [, ...laterParts] = street.toLowerCase().split(/[,\n]/);
  const isNew = (part = '') =>
    !laterParts.some(later => ` ${later} `.includes(` ${part.toLowerCase()} `));
  const locality =
    postcodeFirst && /\d{3}/.test(postcode ?? '')
      ? [[postcode, town].filter(isNew).join(' '), region]
      : [town, region, postcode];
  return [street, ...[addressExtra, ...locality, country].filter(isNew)]
    .flatMap(part => part?.split('\n') ?? [])
    .map(line => line.replaceAll('\t', ' ').trim().replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');
}

function readPoint(row: SheetRow, { longitudeFirst }: PartOrder) {
  const { cells } = row;
  const column =
    BARE_COORDINATES.test(cells.address ?? '') && !cells.coordinates
      ? 'address'
      : 'coordinates';
  const given =
    cells.lat || cells.lng ? undefined : readCell(row, column, readCoordinates);
  const pair =
    given && longitudeFirst ? { lat: given.lng, lng: given.lat } : given;
  const lat = pair?.lat ?? readCell(row, 'lat', readDegrees);
  const lng = pair?.lng ?? readCell(row, 'lng', readDegrees);
  // Systems write 0, 0 for a place that they could not find.
  if ((!lat && !lng) || hasProblemIn(row, 'lat', 'lng')) return;
  if (lat === undefined || lng === undefined)
    return complain(
      row,
      lat === undefined ? 'lat' : 'lng',
      t('Give both latitude and longitude, or neither.')
    );
  setField(row, 'lat', lat, pair ? column : 'lat');
  setField(row, 'lng', lng, pair ? column : 'lng');
}

export function readPlace(row: SheetRow, order: PartOrder) {
  readPoint(row, order);
  setField(
    row,
    'address',
    joinAddress(row.cells, order) || undefined,
    'address'
  );
}
