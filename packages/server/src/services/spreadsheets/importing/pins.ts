// Gives each row its pin, and holds back those that are approximate, ambiguous or far from the rest.
import { addressKey } from '@vanward/region';
import {
  haversineM,
  type GeocodeResult,
  type GeocodeVerdict,
  type Point,
  type TaskFields,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { geocodeAll } from '../../addresses/geocode';
import { middleOf } from '../../addresses/scope';
import { findCurrentArea } from '../../region/areas';
import type { TaskRow } from '../../rows/taskRows';
import { joinAddress } from '../rows/readPlace';
import { complain, hasProblemIn, type SheetRow } from '../rows/sheetRow';

export interface PinnedRow extends SheetRow {
  stored?: TaskRow;
  matches: GeocodeResult[];
}

type Watch = Parameters<typeof geocodeAll>[3];

/** A pin is far when it is past both: this distance, and this many times the reach of most others. */
const FAR_M = 30_000;
const FAR_TIMES = 6;
const MOST = 0.75;

const NOT_FOUND = 'This address was not found. Correct it, or place its pin.';
const NO_AREA =
  'This address cannot be found, as the server has no map area yet. Place its pin, or add coordinates.';

/** The same address keeps its pin. Only a pin that nobody corrected gives way to a sheet's coordinates. */
export function keepsPin(
  stored: TaskRow | undefined,
  { address, lat }: Partial<TaskFields>
) {
  if (!stored) return false;
  if (address === undefined) return lat === undefined;
  const sameAddress =
    address === stored.address ||
    addressKey(address) === addressKey(stored.address);
  return sameAddress && (lat === undefined || stored.pinSource === 'manual');
}

function takePin(
  row: PinnedRow,
  quality: GeocodeVerdict['quality'],
  result: GeocodeResult,
  alternatives: GeocodeResult[]
) {
  Object.assign(row.fields, {
    lat: result.lat,
    lng: result.lng,
    pinSource: result.precision,
  });
  if (quality === 'exact') return;
  row.matches = [result, ...alternatives];
  const doubt =
    quality === 'ambiguous'
      ? 'Several places fit this address. The likeliest is'
      : 'The pin is approximate. The nearest match is';
  complain(row, 'address', `${doubt} ${result.label}.`, 'pin');
}

type Attempt = (row: SheetRow) => string | undefined;

const asWritten: Attempt = ({ fields }) => fields.address;

/** A second line such as "Rear entrance", or a county, is often unknown to the map. */
const withoutExtras: Attempt = ({ cells }) =>
  (cells.town || cells.postcode) &&
  joinAddress(
    { ...cells, addressExtra: '', region: '' },
    { numberFirst: true }
  );

/** So is an office's own name for a town. What this finds needs checking. */
const withoutTown: Attempt = row =>
  row.cells.town &&
  withoutExtras({ ...row, cells: { ...row.cells, town: '' } });

async function lookUp(
  context: ServerContext,
  orgId: string,
  rows: PinnedRow[],
  watch: Watch
) {
  if (!(await findCurrentArea(context))) {
    for (const row of rows) complain(row, 'address', NO_AREA);
    return;
  }
  const missing = new Set(rows);
  for (const attempt of [asWritten, withoutExtras, withoutTown]) {
    const isFirst = attempt === asWritten;
    const asked = [...missing].flatMap(row => {
      const text = attempt(row);
      return text && (isFirst || text !== asWritten(row)) ? { row, text } : [];
    });
    const verdicts = await geocodeAll(
      context.db,
      orgId,
      asked.map(({ text }) => text),
      isFirst ? watch : { signal: watch?.signal }
    );
    asked.forEach(({ row }, index) => {
      const { quality, result, alternatives } = verdicts[index]!;
      const isGuess = attempt === withoutTown;
      if (!result || (isGuess && quality !== 'exact')) return;
      missing.delete(row);
      takePin(row, isGuess ? 'approximate' : quality, result, alternatives);
    });
  }
  for (const row of missing) complain(row, 'address', NOT_FOUND);
}

function doubtStrays(rows: PinnedRow[]) {
  const pinned = rows.flatMap(row => {
    const { lat, lng } = { ...row.stored, ...row.fields };
    return lat === undefined || lng === undefined ? [] : { row, lat, lng };
  });
  if (pinned.length < 3) return;
  const centre = middleOf(pinned);
  const away = (point: Point) => haversineM(centre, point);
  const distances = pinned.map(away).sort((a, b) => a - b);
  const reachOfMost = distances[Math.floor((pinned.length - 1) * MOST)]!;
  const limit = Math.max(FAR_M, FAR_TIMES * reachOfMost);
  for (const { row, lat, lng } of pinned) {
    if (
      row.pinSettled ||
      row.fields.lat === undefined ||
      away({ lat, lng }) <= limit
    )
      continue;
    const hint =
      away({ lat: lng, lng: lat }) <= limit
        ? ' Latitude and longitude may be swapped.'
        : '';
    complain(
      row,
      row.cells.lat ? 'lat' : 'address',
      `The pin is far from the other stops.${hint}`,
      'pin'
    );
  }
}

export async function placePins(
  context: ServerContext,
  orgId: string,
  rows: PinnedRow[],
  watch: Watch
) {
  const unplaced: PinnedRow[] = [];
  for (const row of rows) {
    const { fields } = row;
    if (
      row.pinSettled ||
      hasProblemIn(row, 'address', 'lat', 'lng', 'coordinates')
    )
      continue;
    if (!row.stored && fields.lat !== undefined)
      fields.address ??= `${fields.lat}, ${fields.lng}`;
    if (keepsPin(row.stored, fields)) {
      delete fields.lat;
      delete fields.lng;
    } else if (fields.lat !== undefined) {
      if (fields.lat !== row.stored?.lat || fields.lng !== row.stored.lng)
        fields.pinSource = null;
    } else if (fields.address) unplaced.push(row);
    else complain(row, 'address', 'This row has no address.');
  }
  await lookUp(context, orgId, unplaced, watch);
  doubtStrays(rows);
}
