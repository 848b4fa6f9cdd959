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
import {
  pinnedAddressSchema,
  placeFieldsOf,
  type AddressValue,
} from '../../../../components/address/addressValue';
import { ownProblems } from '../session/rowStanding';

/** The address box and the map stand in for all of these. */
export const isAboutPlace = (field: ImportField) =>
  PLACE_FIELDS.includes(field);

/** A row that names a client may leave its address empty. */
export const rowFormSchema = z
  .object({ place: z.custom<AddressValue>(), cells: z.custom<ImportCells>() })
  .transform(({ place, cells }) => ({
    cells,
    place:
      !place.text.trim() && (cells.clientName || cells.clientNumber)
        ? null
        : place,
  }))
  .pipe(
    z.object({
      place: pinnedAddressSchema.nullable(),
      cells: z.custom<ImportCells>(),
    })
  );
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
  { place, cells }: CheckedRow
): ImportFix => ({
  row: row.row,
  half: row.half,
  cells: Object.fromEntries(
    IMPORT_FIELDS.flatMap(field =>
      cells[field] === row.cells[field] ? [] : [[field, cells[field]]]
    )
  ),
  place: place ? placeFieldsOf(place) : undefined,
});
