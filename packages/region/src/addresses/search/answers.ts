// Joins readings to houses, ranks them and words them.
import { metresBetween } from '../plane';
import {
  numberKey,
  numberParts,
  numberValue,
  wholeOfHalf,
} from '../text/houseNumbers';
import { nameKey } from '../text/phrases';
import { postcodeKey } from '../text/postcodes';
import type { House, LatLng, Match } from '../types';
import type { SearchScope } from './candidates';
import {
  COST,
  HALF_DISTANCE_COST_M,
  MAX_DISTANCE_COST,
  REMEMBERED_BONUS,
} from './reading/costs';
import { estimatePosition } from './estimate';
import { labelOf, onlyPostcode } from './labels';
import type { Reading } from './reading/readings';
import type { AddressStore } from './store';

export interface Answer {
  reading: Reading;
  house?: House;
  cost: number;
}

/** The number as typed, then the part of "3/12", "12-14" or "12½" that is most likely the house. */
function numbersToTry({ entry, number, numberFirst }: Reading): string[] {
  if (entry.kind !== 'street' || !number) return [];
  const whole = wholeOfHalf(number);
  if (whole) return [number, `${whole} 1/2`, `${whole}½`, whole];
  const parts = numberParts(number);
  if (parts.length < 2) return [number];
  const [first = 0, second = 0] = parts.map(numberValue);
  const flatFirst =
    numberFirst && (number.includes('/') || second - first > 20);
  return [number, parts.at(flatFirst ? -1 : 0)!];
}

/** The typed postcode is not the house's own or, where the map gives the house none, any of its street's. */
function hasOtherPostcode({ postcode, entry }: Reading, house?: House) {
  const mapped = house?.postcode ? [house.postcode] : entry.postcodes;
  return (
    !!postcode &&
    mapped.length > 0 &&
    !mapped.some(own => postcodeKey(own) === postcodeKey(postcode))
  );
}

function answersFor(reading: Reading, houses: House[]): Answer[] {
  const numbers = numbersToTry(reading);
  for (const number of numbers) {
    const found = houses.filter(
      house =>
        house.streetId === reading.entry.id &&
        numberKey(house.number) === numberKey(number)
    );
    if (found.length === 0) continue;
    return found.map(house => {
      const otherPostcode =
        reading.doubt !== 'postcode' && hasOtherPostcode(reading, house);
      const extra =
        (number === reading.number ? 0 : COST.partOfNumber) +
        (otherPostcode ? COST.otherPostcode : 0);
      return { reading, house, cost: reading.cost + extra };
    });
  }
  if (reading.onlyIfMapped) return [];
  return [
    {
      reading,
      cost: reading.cost + (numbers.length > 0 ? COST.unmappedNumber : 0),
    },
  ];
}

function rankOf({ reading, house, cost }: Answer, near: LatLng): number {
  const metres = metresBetween(near, house ?? reading.entry);
  // Once a town is named, nearness only breaks ties.
  const weight = reading.placed ? COST.wording / 2 : MAX_DISTANCE_COST;
  return cost + (weight * metres) / (metres + HALF_DISTANCE_COST_M);
}

/** Best first. */
export async function rankAnswers(
  readings: Reading[],
  { store, near }: SearchScope
): Promise<Answer[]> {
  const houses = await store.houses(
    readings.flatMap(reading =>
      numbersToTry(reading).map(number => ({
        streetId: reading.entry.id,
        value: numberValue(number),
      }))
    )
  );

  return readings
    .flatMap(reading => answersFor(reading, houses))
    .sort((a, b) => rankOf(a, near) - rankOf(b, near));
}

async function positionOf(
  { reading, house }: Answer,
  store: AddressStore
): Promise<LatLng> {
  const number = numbersToTry(reading).at(-1);
  if (house || !number) return house ?? reading.entry;
  const probe = { streetId: reading.entry.id, value: numberValue(number) };
  const houses = await store.housesAround([probe]);
  const lines = houses.length > 0 ? await store.lines([probe.streetId]) : [];
  return estimatePosition(probe.value, houses, lines) ?? reading.entry;
}

/**
 * A mapped number rules out the rest of its street in that town, but not another town's, nor a street of another name:
 * maps lack many houses, so "615 Mill St" may be on South Mill Street though only North Mill Street shows a 615.
 */
function costBeside({ reading, cost }: Answer, best: Answer): number {
  const sameTown = reading.entry.towns.some(
    town => town === best.reading.entry.towns[0]
  );
  const isRival =
    reading.cost >= COST.directionLeftOut &&
    nameKey(reading.entry.names[0]!) !== nameKey(best.reading.entry.names[0]!);
  return (reading.placed || sameTown) && !isRival ? cost : reading.cost;
}

export async function toMatch(
  answer: Answer,
  best: Answer,
  { store, near }: SearchScope
): Promise<Match> {
  const { reading, house } = answer;
  const { entry, extras, span } = reading;
  const asMapped =
    house && numberKey(house.number) === numberKey(reading.number ?? '');
  const number = asMapped ? house.number : (entry.number ?? reading.number);
  const postcode =
    house?.postcode ??
    reading.postcode?.toUpperCase() ??
    (house || !reading.number ? onlyPostcode(entry) : undefined);
  const before = extras
    .filter(({ start }) => start < span.start)
    .map(({ text }) => text);
  const after = extras
    .filter(({ start }) => start > span.start)
    .map(({ text }) => text);
  const { lat, lng } = await positionOf(answer, store);
  const doubt = hasOtherPostcode(reading, house) ? 'postcode' : reading.doubt;
  return {
    label: [...before, labelOf(entry, { number, postcode, flats: after })].join(
      ', '
    ),
    identity: [...before, labelOf(entry, { number, flats: after })].join(', '),
    building: labelOf(entry, { number }),
    lat,
    lng,
    precision: house ? 'house' : entry.kind === 'street' ? 'street' : 'place',
    understood: reading.understood && !doubt,
    doubt,
    pinpointed: Boolean(house) || entry.kind === 'place',
    cost: costBeside(answer, best),
    rank: rankOf(answer, near),
  };
}

/** The match as it would have been, had the map shown its door at this point. */
export function withKnownDoor(match: Match, { lat, lng }: LatLng): Match {
  const saved =
    (match.precision === 'street' ? COST.unmappedNumber : 0) + REMEMBERED_BONUS;
  return {
    ...match,
    lat,
    lng,
    precision: 'house',
    pinpointed: true,
    cost: match.cost - saved,
    rank: match.rank - saved,
  };
}
