// Address search through the API, on a small made-up area.
import { haversineM } from '@vanward/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { suggest } from '../../../../../../test/support/addresses/accuracy';
import { loadAddresses } from '../../../../../../test/support/addresses/area';
import { makeFirm, type Firm } from '../../../../../../test/support/firm';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import {
  ALDHAM,
  BRINTON,
  east,
  north,
  onHighStreet,
  SMALL_AREA,
} from './smallArea';

let server: TestServer;
let firm: Firm;
const search = (query: string) => suggest(firm.admin, query);

beforeAll(async () => {
  server = await startTestServer();
  firm = await makeFirm(server);
  await loadAddresses(server.context.db, [SMALL_AREA], ALDHAM);
});
afterAll(() => server.stop());

const WAYS_TO_TYPE = {
  '12 High Street, Aldham ZZ1 1AA': [
    '12 High Street',
    'HIGH ST 12 ALDHAM',
    'Aldham, 12, High St.',
    '12 Hihg Street, Aldham',
    '12 High Stret',
    '12 Highstreet',
    '12 High Street, Adlham',
    '12 High Street\nAldham\nLoamshire\nzz11aa\nUnited Kingdom',
    '12 High Street, England',
    '12 Hig',
    '12 High Street, Ald',
    '12 High Street in Aldham',
  ],
  '12 High Street, Brinton': ['12 High Street, Brinton', '12 high st br'],
  'Flat 2, 12 High Street, Aldham ZZ1 1AA': [
    'Flat 2, 12 High Street',
    'Flat 2 12 High St Aldham',
  ],
  '3/12 High Street, Aldham ZZ1 1AA': ['3/12 High Street'],
  'Rose Cottage, 12 High Street, Aldham ZZ1 1AA': [
    'Rose Cottage, 12 High Street, Aldham',
  ],
  '5 Old Mill Road, Aldham': ['5 Old Mill Rd'],
  '8 Church Walk, Cotwell': [
    '8 Church Walk, Cotwell, Aldham',
    '8 Church Walk, Cotwell-Denby',
  ],
  "2 O'Donnell Street, Cotwell": [
    '2 ODonnell St',
    '2 odonnel st',
    "2 O'Donnell Street, Denby",
  ],
  "1 St John's Close, Aldham": ['1 Saint Johns Cl', '1 St. John’s Close'],
  'Schloßstraße 5, 98765 Mühlau': [
    'Schlossstr. 5',
    'schloss strasse 5, muhlau',
    'Schloßstr.5, D-98765 Muehlau, Deutschland',
    '98765 Mühlau 5 Schlossstrasse',
    'Schloßstrae 5',
    'Schloßstrßae 5',
    'Schlossstrsase 5',
  ],
  'Schloßstraße 5a, 98765 Mühlau': [
    'Schloßstraße 5 A',
    'Schloßstraße 5A 98765',
  ],
  'Schloßstraße 5, 2. OG links, 98765 Mühlau': [
    'Schloßstraße 5, 2. OG links, Mühlau',
  ],
  'Käthe-Müller-Straße 8, Mühlau': [
    'Kaethe Mueller Str 8, Mühlau',
    'K.-Müller-Str. 8',
    'kathe mullerstrasse 8',
  ],
  '1200 East Pratt Street, Portville 21999': [
    '1200 E Pratt St, Portville, MD 21999-1234, USA',
    '1200 Pratt St',
    '1200 Pratt St E, Maryland',
    '21999 E. Pratt St. 1200',
  ],
  '1200 East Pratt Street, Apt 4B, Portville 21999': ['1200 E Pratt St Apt 4B'],
  '21999 North 5th Avenue, Portville 21999': [
    '21999 N Fifth Ave',
    '21999 N 5th Av, 21999',
  ],
  '500 45th Street, Portville': [
    '500 Forty-Fifth Street',
    '500 forty fifth st, Portville',
  ],
  '7 Thirteenth Street, Portville': ['7 13th St'],
  '19 Fleet Street, 3B, Portville': [
    '19 Fleet St 3B, Portville',
    '19 Fleet St 3B',
  ],
  'Unit 2, 19 Fleet Street, Portville': ['Unit 2/19 Fleet Street, Portville'],
  '19 1/2 Fleet Street, Portville': ['19 1/2 Fleet St, Portville'],
  '19½ Fleet Street, Portville': ['19½ Fleet St'],
  'c/o Ann Wolfe, 19 Fleet Street, Portville': [
    'c/o Ann Wolfe 19 Fleet St',
    '19 Fleet St c/o Ann Wolfe, Portville',
  ],
  'z. Hd. Frau Weiß, Schloßstraße 5, 98765 Mühlau': [
    'z. Hd. Frau Weiß\nSchloßstraße 5',
  ],
  'Via Giuseppe Garibaldi 4, Borgone': [
    'Via Garibaldi, 4',
    'via G. Garibaldi n. 4, Borgone (PG), Italia',
  ],
  "12 bis Rue de l'Église, Saint-Aubin": [
    '12bis r. de l eglise, St Aubin',
    '12 bis, rue Eglise',
  ],
  'Adama Mickiewicza 7, 99-100 Łąkowo': [
    'ul. Mickiewicza 7, 99-100 Lakowo',
    'Mickiewicza 7',
  ],
  'Rue Verte - Groenstraat 6': [
    'Rue Verte - Groenstraat 6',
    '6 rue Verte',
    'Groenstr. 6',
  ],
  '3 Rue du 8 Mai 1945, Saint-Aubin': [
    '3 rue du 8 mai 1945',
    'Rue du 8 Mia 1945 3 - Saint-Aubin',
  ],
  '2e Dwarsweg 4bsA, Oudewijk': ['2e Dwarsweg 4-BSA', '4bsA 2e Dwarsweg'],
  '9 Palm Drive, Sunhaven 33999': [
    '9 Palm Dr, Sunhaven, FL 33999',
    '9 Palm Dr, Sunhaven 43999',
  ],
  'Kerkstraat 10, 3999 AB Oudewijk': ['Kerkstr 10 3999AB Oudewijk'],
  'улица Липа 3, Горово': ['ул. липа 3, горово'],
};

describe.each(Object.entries(WAYS_TO_TYPE))('%s', (label, queries) => {
  test.each(queries)('is found by %j', async query => {
    expect((await search(query))[0]).toMatchObject({
      label,
      precision: 'house',
    });
  });
});

test.each([
  '',
  '12 High Street, Wolverhampton',
  'Wolverhampton, 12 High Street',
  '12 High Street, New Aldham',
  '12 High Street, Mühlau',
  '12 High Street, EH1 2NG',
  '12 High Street, Aldham, Australia',
  '12 High Road',
  '12 Upper High Street, Aldham',
  '5 Mill Road, Aldham',
  '9 Unknown Street, Aldham',
  "2 O'Donnell, Denby",
  '9 Aldham Street, Wolverhampton',
  'Schloßstraße 5, 8001',
  'Schloßstraße 5, 98765 Zürich',
  'Schloßweg 5',
  '1200 West Pratt Street',
  '1200 E Pratt Ct',
  '1200 E Pratt St, Portville, OH',
  '21999 North 6th Avenue',
  '91.5, 10.5',
])('%j gives nothing rather than a lookalike', async query => {
  expect(await search(query)).toEqual([]);
});

test('an unmapped number is put on the road between its neighbours, and keeps its flat', async () => {
  const [found] = await search('Flat 1, 32b High Street, Aldham');
  expect(found).toMatchObject({
    label: 'Flat 1, 32b High Street, Aldham',
    precision: 'street',
  });
  expect(haversineM(found, east(ALDHAM, 0.003))).toBeLessThan(2);
});

test('the town and street that were named beat a matching number elsewhere', async () => {
  expect(await search('92 High Street, Brinton')).toMatchObject([
    { label: '92 High Street, Brinton', precision: 'street' },
  ]);
  expect((await search('5 Hill Lane'))[0]).toMatchObject({
    label: '5 Hill Lane, Aldham',
    precision: 'street',
  });
});

test.each([
  ['a county of the same name', '8 Church Walk, Aldham'],
  ['the next village', '8 Church Walk, Denby'],
])('the town named beats a matching number in %s', async (_, label) => {
  expect((await search(label))[0]).toMatchObject({
    label,
    precision: 'street',
  });
});

test('a town’s initials pass beside its postcode', async () => {
  expect(await search('Schloßstraße 5, 98765 MLU')).toMatchObject([
    { precision: 'house' },
  ]);
});

test('a place named after its town beats a street, however far off the organisation works', async () => {
  const other = await makeFirm(server, { drivers: 0 });
  await other.addTask({ lat: 40, lng: -40 });
  expect((await suggest(other.admin, 'Aldham Castle'))[0].label).toBe(
    'Aldham Castle, Aldham'
  );
});

test.each([
  ['queen mary hosp', 'Queen Mary Hospital, Aldham'],
  ['Hospital, Aldham', 'Queen Mary Hospital, Aldham'],
  ['Brinton', 'Brinton'],
  ['52.25, -1.21', '52.25000, -1.21000'],
])('%j is a place', async (query, label) => {
  expect((await search(query))[0]).toMatchObject({ label, precision: 'place' });
});

test('suggestions never vanish while an address is typed out', async () => {
  for (const label of [
    '12 High Street, Aldham, ZZ1 1AA',
    'Schloßstraße 5, 98765 Mühlau',
    '1200 East Pratt Street, Portville, MD 21999',
  ]) {
    for (let length = 7; length <= label.length; length++) {
      expect
        .soft(await search(label.slice(0, length)), label.slice(0, length))
        .not.toEqual([]);
    }
  }
});

test('without a town, the street nearest to the organisation’s work comes first', async () => {
  const other = await makeFirm(server, { drivers: 0 });
  await other.addTask(BRINTON);
  expect((await suggest(other.admin, '12 High Street'))[0].label).toContain(
    'Brinton'
  );
  expect(
    (await suggest(other.admin, '12 High Street, Aldham'))[0].label
  ).toContain('Aldham');
});

test('a pin suggests the nearest house, else the street, else nothing', async () => {
  const at = async (point: object) =>
    (await firm.admin.post('/geocode/reverse', point).expect(200)).body.result;
  expect(await at(east(ALDHAM, 0.0012))).toMatchObject({
    label: '12 High Street, Aldham ZZ1 1AA',
    precision: 'house',
  });
  expect(await at(onHighStreet(ALDHAM, 0.005))).toMatchObject({
    label: 'High Street, Aldham',
    precision: 'street',
  });
  expect(await at(north(ALDHAM, 0.05))).toBeNull();
  expect(await at({ lat: 90, lng: 1e-9 })).toBeNull();
});

test('any text gets an answer', async () => {
  const parts = fc.oneof(
    fc.constantFrom(
      '12',
      'High',
      'Street',
      'Aldham',
      ',',
      '%',
      '\\',
      '"',
      '99999999999999',
      'Flat'
    ),
    fc.string({ unit: 'grapheme', maxLength: 6 })
  );
  await fc.assert(
    fc.asyncProperty(fc.array(parts, { maxLength: 12 }), async words => {
      expect((await search(words.join(' '))).length).toBeLessThanOrEqual(8);
    }),
    { seed: 5, numRuns: 80 }
  );
});

test('drivers may not search', async () => {
  await firm.drivers[0].post('/geocode', { query: 'High Street' }).expect(403);
});
