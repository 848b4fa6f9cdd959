// Gives each row its pin, and holds back those that are approximate, ambiguous or far from the rest.
import { addressKey } from '@vanward/region';
import {
  haversineM,
  inLocale,
  t,
  type GeocodeResult,
  type GeocodeVerdict,
  type ImportField,
  type Point,
  type TaskFields,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { Actor } from '../../actor';
import { geocodeAll } from '../../addresses/geocode';
import { middleOf } from '../../addresses/scope';
import { findCurrentArea } from '../../region/areas';
import type { TaskRow } from '../../rows/taskRows';
import { joinAddress } from '../rows/readPlace';
import { complain, hasProblemIn, type SheetRow } from '../rows/sheetRow';
import type { LinkedRow } from './linkRows';

type PinnedPlace = Pick<TaskRow, 'address' | 'lat' | 'lng' | 'pinSource'>;

/** A row for a task or for a client. */
export interface PlacedRow
  extends SheetRow, Pick<LinkedRow, 'matches' | 'hasClientsPin'> {
  stored?: PinnedPlace;
}

type Watch = Parameters<typeof geocodeAll>[3];

/** A pin is far when it is past both: this distance, and this many times the reach of most others. */
const FAR_M = 30_000;
const FAR_TIMES = 6;
const MOST = 0.75;

const addressNotFound = () =>
  t('This address was not found. Correct it, or place its pin.');
const noMapArea = () =>
  t(
    'This address cannot be found, as the server has no map area yet. Place its pin, or add coordinates.'
  );

const DOUBTS = {
  ambiguous: (match: string) =>
    t('Several places fit this address. The likeliest is {address}.', {
      address: match,
    }),
  approximate: (match: string) =>
    t('The pin is approximate. The nearest match is {address}.', {
      address: match,
    }),
  postcode: (match: string) =>
    t(
      'The map has this address under another postcode. The nearest match is {address}.',
      { address: match }
    ),
  compass: (match: string) =>
    t(
      'The map has this street without that compass word. The nearest match is {address}.',
      { address: match }
    ),
};

const isSameAddress = (one: string, other: string) =>
  one === other || addressKey(one) === addressKey(other);

/** As when an address is typed over in an exported sheet: its coordinates are still the old one's. */
const hasOldCoordinates = ({
  stored,
  fields: { address, lat, lng },
}: PlacedRow) =>
  !!stored &&
  !!address &&
  lat === stored.lat &&
  lng === stored.lng &&
  !isSameAddress(address, stored.address);

/** The same address keeps its pin. Only a pin that nobody corrected gives way to a sheet's coordinates. */
export function keepsPin(
  stored: PinnedPlace | undefined,
  { address, lat }: Partial<TaskFields>
) {
  if (!stored) return false;
  if (address === undefined) return lat === undefined;
  return (
    isSameAddress(address, stored.address) &&
    (lat === undefined || stored.pinSource === 'manual')
  );
}

function takePin(
  row: PlacedRow,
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
    result.doubt ?? (quality === 'ambiguous' ? quality : 'approximate');
  complain(row, 'address', DOUBTS[doubt](result.label), 'pin');
}

type Attempt = (row: SheetRow) => string | false | undefined;

const asWritten: Attempt = ({ fields }) => fields.address;

const without =
  (...parts: ImportField[]): Attempt =>
  ({ cells }) =>
    (cells.town || cells.postcode) &&
    parts.some(part => cells[part]) &&
    joinAddress(
      {
        ...cells,
        addressExtra: '',
        ...Object.fromEntries(parts.map(part => [part, ''])),
      },
      { numberFirst: true }
    );

/** A second line such as "Rear entrance" is often unknown to the map. */
const withoutSecondLine = without('addressExtra');

/** So is a county, or an office's own name for a town. Either may also be right and the match elsewhere, so what these find needs checking. */
const GUESSES: Attempt[] = [
  without('region'),
  row => row.cells.postcode && without('region', 'town')(row),
];

async function lookUp(
  context: ServerContext,
  { orgId, locale }: Pick<Actor, 'orgId' | 'locale'>,
  rows: PlacedRow[],
  watch: Watch
) {
  if (!(await findCurrentArea(context))) {
    for (const row of rows)
      complain(row, 'address', inLocale(locale, noMapArea));
    return;
  }
  const missing = new Set(rows);
  for (const attempt of [asWritten, withoutSecondLine, ...GUESSES]) {
    const isFirst = attempt === asWritten;
    const asked = [...missing].flatMap(row => {
      const text = attempt(row);
      return text && (isFirst || text !== asWritten(row)) ? { row, text } : [];
    });
    const verdicts = await geocodeAll(
      context.db,
      orgId,
      asked.map(({ text }) => text),
      isFirst ? watch : { ...watch, onProgress: undefined }
    );
    asked.forEach(({ row }, index) => {
      const { quality, result, alternatives } = verdicts[index]!;
      if (!result || (GUESSES.includes(attempt) && quality !== 'exact')) return;
      // Without its second line, a shop's name alone may find another of its branches.
      const isGuess =
        GUESSES.includes(attempt) || (!isFirst && result.precision === 'place');
      missing.delete(row);
      inLocale(locale, () =>
        takePin(row, isGuess ? 'approximate' : quality, result, alternatives)
      );
    });
  }
  for (const row of missing)
    complain(row, 'address', inLocale(locale, addressNotFound));
}

function doubtStrays(rows: PlacedRow[]) {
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
      row.fix?.place ||
      row.hasClientsPin ||
      row.fields.lat === undefined ||
      away({ lat, lng }) <= limit
    )
      continue;
    const message =
      away({ lat: lng, lng: lat }) <= limit
        ? t(
            'The pin is far from the other stops. Latitude and longitude may be swapped.'
          )
        : t('The pin is far from the other stops.');
    complain(row, row.cells.lat ? 'lat' : 'address', message, 'pin');
  }
}

export async function placePins(
  context: ServerContext,
  { orgId, locale }: Pick<Actor, 'orgId' | 'locale'>,
  rows: PlacedRow[],
  watch: Watch
) {
  const unplaced: PlacedRow[] = [];
  for (const row of rows) {
    const { fields } = row;
    if (
      row.fix?.place ||
      row.hasClientsPin ||
      hasProblemIn(row, 'address', 'lat', 'lng', 'coordinates')
    )
      continue;
    if (!row.stored && fields.lat !== undefined)
      fields.address ??= `${fields.lat}, ${fields.lng}`;
    const isStale = hasOldCoordinates(row);
    if (isStale || keepsPin(row.stored, fields)) {
      delete fields.lat;
      delete fields.lng;
      if (isStale) unplaced.push(row);
    } else if (fields.lat !== undefined) {
      if (fields.lat !== row.stored?.lat || fields.lng !== row.stored.lng)
        fields.pinSource = null;
    } else if (fields.address) unplaced.push(row);
    else
      complain(
        row,
        'address',
        inLocale(locale, () => t('This row has no address.'))
      );
  }
  await lookUp(context, { orgId, locale }, unplaced, watch);
  inLocale(locale, () => doubtStrays(rows));
}
