// The rules for reading typed text.
import { hash } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addressKey } from '../search/addressKey';
import { parseCoordinates } from '../search/coordinates';
import { FLAT } from '../search/reading/remainder';
import { doorsOf } from '../text/houseNumbers';
import { postcodeKey } from '../text/postcodes';
import { typoHashes, withinOneTypo } from '../text/typos';
import { KNOWN } from '../text/vocabulary';

test('any single slip is recognised, and shares a hash with the word', () => {
  const word = fc.stringMatching(/^[a-z]{4,30}$/);
  fc.assert(
    fc.property(
      word,
      fc.nat(),
      fc.stringMatching(/^[a-z]$/),
      (term, place, letter) => {
        const at = place % (term.length - 1);
        const [a, b] = term.slice(at);
        for (const slip of [
          a,
          b,
          b + a,
          letter + b,
          a + letter,
          a + letter + b,
        ]) {
          const typed = term.slice(0, at) + slip + term.slice(at + 2);
          expect(withinOneTypo(typed, term)).toBe(true);
          expect(
            typoHashes(typed).some(hash => typoHashes(term).includes(hash))
          ).toBe(true);
        }
      }
    ),
    { seed: 5 }
  );
});

test.each([
  ['mill', 'hall'],
  ['route12', 'route13'],
  ['route12', 'route21'],
  ['route1', 'route12'],
])('%s is no typo of %s', (a, b) => {
  expect(withinOneTypo(a, b)).toBe(false);
});

test.each([
  '47.25, -9.5',
  '(47.25 -9.5)',
  '47,250; -9,500',
  'geo:47.25,-9.5?z=3',
  `47°15'00.0"N 9°30'00.0"W`,
  '47.25° N, 9.5° W',
  'https://maps.example/place/Depot/@47.1,-9.1,17z/data=!3d47.25!4d-9.5',
  'https://maps.example/#map=17/47.25/-9.5',
])('%s is a point', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 47.25, lng: -9.5 });
});

test.each(['12, 14', '12 N 5 W', '95.1, 10.2'])('%s is not a point', text => {
  expect(parseCoordinates(text)).toBeUndefined();
});

test.each([
  ['SW1A 1AA', 'sw1a'],
  ['e16an', 'e1'],
  ['K1A 0B1', 'k1a'],
  ['21201-4321', '21201'],
  ['FL-9490', '9490'],
  ['1012 AB', '1012'],
  ['114 55', '11455'],
])('the postcode %s lies in %s', (postcode, key) => {
  expect(postcodeKey(postcode)).toBe(key);
});

test.each([
  ['3-7', '3 5 7'],
  ['36;38', '36 38'],
  ['39A/B', '39A 39B'],
  ['12/2', '12'],
])('%s stands for %s', (number, doors) => {
  expect(doorsOf(number).join(' ')).toBe(doors);
});

test('an address key ignores spelling and order, but not which number is which', () => {
  expect(addressKey('Hauptstr. 5, 98765 Mühlau')).toBe(
    addressKey('MUHLAU 98765, 5 Hauptstraße')
  );
  expect(addressKey('5/12 High Street')).not.toBe(
    addressKey('12/5 High Street')
  );
  expect(addressKey('Flat 2, High Street 5')).not.toBe(
    addressKey('2 High Street, Flat 5')
  );
});

describe('the keys that remembered pins are stored under', () => {
  test('stay as they were released', () => {
    expect(
      [
        'Flat 2, 12 High Street, Aldham ZZ1 1AA',
        'Schloßstr. 5a, 2. OG links, 98765 Mühlau',
        'Herreng. 3/12',
        '1200 N.E. Fifth Avenue Apt 4B',
        "12 bis Rue de l'Église, Saint-Aubin",
        'ul. Łąkowa 7; 99-100 Łódź',
        'улица Липа 3',
      ].map(addressKey)
    ).toMatchInlineSnapshot(`
      [
        "1aa aldham flat2 high st zz1 12",
        "2oglinks 98765 muhlau schloss str 5a",
        "g herren 3 12",
        "1200 apt4b ave ne 5",
        "aubin bis de eglise l r st 12",
        "lakowa lodz ul 7 99 100",
        "липа ул 3",
      ]
    `);
  });

  test('rest on the same words, since a new one would orphan the pins that hold it', () => {
    const keys = [...KNOWN.keys()]
      .sort()
      .map(word => `${word} ${addressKey(`${word} linden${word}.`)}`);
    expect(hash('sha1', [FLAT.source, ...keys].join())).toMatchInlineSnapshot(
      `"29327b0c218a1de6f2f714826c68c1a83a33bf14"`
    );
  });
});
