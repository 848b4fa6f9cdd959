// A previewed row as a form, and the form as a fix to send.
import {
  IMPORT_FIELDS,
  isPickupField,
  PLACE_FIELDS,
  type ImportCells,
  type ImportField,
  type ImportFix,
  type ImportRow,
} from '@vanward/shared';
import { z } from 'zod';
import { pinnedAddressSchema } from '../../../../components/address/addressValue';
import { ownProblems } from '../session/rowStanding';

/** The address box and the map stand in for all of these. */
export const isAboutPlace = (field: ImportField) =>
  PLACE_FIELDS.includes(field);

export const rowFormSchema = z.object({
  place: pinnedAddressSchema,
  cells: z.custom<ImportCells>(),
});
export type RowForm = z.input<typeof rowFormSchema>;
export type CheckedRow = z.output<typeof rowFormSchema>;

/** Those with a problem come first. */
export function editableFields(row: ImportRow) {
  const present = IMPORT_FIELDS.filter(
    field => field in row.cells && field !== 'id' && !isPickupField(field)
  );
  return [
    ...new Set([...ownProblems(row).map(problem => problem.field), ...present]),
  ].filter(field => !isAboutPlace(field));
}

export function formOf({ task, cells }: ImportRow): RowForm {
  const { address = '', lat, lng, pinSource = null } = task;
  const pin =
    lat === undefined || lng === undefined
      ? null
      : { lat, lng, source: pinSource };
  return { place: { text: address, pin }, cells };
}

export const fixOf = (
  row: ImportRow,
  { place: { text, pin }, cells }: CheckedRow
): ImportFix => ({
  row: row.row,
  half: row.half,
  cells: Object.fromEntries(
    IMPORT_FIELDS.flatMap(field =>
      cells[field] === row.cells[field] ? [] : [[field, cells[field]]]
    )
  ),
  place: { address: text, lat: pin.lat, lng: pin.lng, pinSource: pin.source },
});
