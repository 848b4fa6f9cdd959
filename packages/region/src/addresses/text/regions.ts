// Countries and states, which people add to an address and an extract rarely names.
import { iso1A2Code, iso1A2Codes } from '@rapideditor/country-coder';
import { iso31661, iso31662 } from 'iso-3166';
import { cornersAround } from '../plane';
import type { LatLng } from '../types';
import { fold } from './tokens';

const LANGUAGES =
  'en de fr es it pt nl pl cs sk sl hr hu ro sv da nb fi is et lv lt tr el ru uk bg ca id'.split(
    ' '
  );
const EVERYDAY_NAMES = {
  GB: [
    'UK',
    'Great Britain',
    'England',
    'Scotland',
    'Wales',
    'Northern Ireland',
  ],
  NL: ['Holland', 'The Netherlands'],
  CZ: ['Czech Republic', 'Česká republika'],
  TR: ['Turkey'],
};
const COUNTRIES_WITH_STATES = ['US', 'CA', 'AU'];
/** The borders that we have are rough. */
const BORDER_M = 1_000;

let countries: Map<string, string> | undefined;

function listCountries(): Map<string, string> {
  const languages = LANGUAGES.map(
    language => new Intl.DisplayNames(language, { type: 'region' })
  );
  const official = iso31661.map(
    ({ alpha2, alpha3, name }): [string, string[]] => [
      alpha2,
      [
        alpha2,
        alpha3,
        name,
        ...languages.map(language => language.of(alpha2) ?? name),
      ],
    ]
  );
  return new Map(
    [...official, ...Object.entries(EVERYDAY_NAMES)].flatMap(([code, names]) =>
      names.map(name => [fold(name), code] as const)
    )
  );
}

const states = new Map(
  iso31662
    .filter(({ parent }) => COUNTRIES_WITH_STATES.includes(parent))
    .flatMap(({ code, name, parent }) =>
      [name, code.slice(3)].map(
        text => [`${parent} ${fold(text)}`, code] as [string, string]
      )
    )
);

export function countryNamed(text: string): string | undefined {
  countries ??= listCountries();
  return countries.get(fold(text));
}

export const countryAt = ({ lat, lng }: LatLng) => iso1A2Code([lng, lat]);

export const liesIn = (country: string, point: LatLng) =>
  [point, ...cornersAround(point, BORDER_M)].some(({ lat, lng }) =>
    iso1A2Codes([lng, lat]).includes(country)
  );

/** Among the states of the country that `point` is in. */
export const stateNamed = (text: string, point: LatLng) =>
  states.get(`${countryAt(point)} ${fold(text)}`);
