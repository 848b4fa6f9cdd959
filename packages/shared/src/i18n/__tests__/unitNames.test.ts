import { expect, test } from 'vitest';
import { formatAmount, inLocale, LOCALES, unitNamed, unitNames } from '../..';

const WORDS =
  `crates:crate, boxes:box, pastries:pastry, cookies:cookie, loaves:loaf, bunches:bunch, pcs:pc, kg:kg,
  sandwiches:sandwich, dollies:dolly, gas bottles:gas bottle, Christmas trees:Christmas tree, cargas:carga,
  bread trays:bread tray, boxes of eggs:box of eggs, Kisten:Kiste, Europaletten:Europalette, Pakete:Paket,
  Körbe:Korb, Brotkörbe:Brotkorb, Fässer:Fass, Säcke:Sack, Sträuße:Strauß, Kartons:Karton, Sendungen:Sendung,
  Kühlboxen:Kühlbox, Kuchen:Kuchen, Rollwagen:Rollwagen, Behälter:Behälter, cajas:caja, unidades:unidad,
  palés:palé, bidones:bidón, paquetes:paquete, estuches:estuche, cajas grandes:caja grande, caisses:caisse,
  colis:colis, plateaux-repas:plateau-repas, bacs à pains:bac à pains, boîtes d’œufs:boîte d’œufs`
    .split(/,\s+/)
    .map(pair => pair.split(':'));

test.each(LOCALES)(
  'a firm’s word is counted rightly for a reader in %s',
  locale =>
    inLocale(locale, () => {
      for (const [many, one] of WORDS) {
        expect(formatAmount(1, many)).toBe(`1 ${one}`);
        expect(formatAmount(12, many)).toBe(`12 ${many}`);
      }
    })
);

test('the reader’s language says which amounts are singular', () => {
  expect(formatAmount(1.5, 'tonnes')).toBe('1.5 tonnes');
  expect(inLocale('fr-FR', () => formatAmount(1.5, 'tonnes'))).toBe(
    '1,5 tonne'
  );
  expect(formatAmount(1, '')).toBe('1');
});

test('a singular is stored only where it cannot be worked out', () => {
  const geese = { many: 'geese', one: 'goose' };
  expect(unitNames(unitNamed(geese))).toEqual(geese);
  expect(formatAmount(1, 'geese|goose')).toBe('1 goose');
  expect(formatAmount(2, 'geese|goose')).toBe('2 geese');
  expect(unitNamed({ many: 'Kisten', one: 'Kiste' })).toBe('Kisten');
  expect(unitNamed({ many: '', one: 'goose' })).toBe('');
});
