// Corrected pins, whole lists of addresses, and a change of area.
import { haversineM, type Point } from '@vanward/shared';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { suggest } from '../../../../../../test/support/addresses/accuracy';
import { loadAddresses } from '../../../../../../test/support/addresses/area';
import { makeFirm, type Firm } from '../../../../../../test/support/firm';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import { areas } from '../../../db/schema';
import { geocodeAll } from '../geocode';
import { storeAddresses } from '../indexAddresses';
import { ALDHAM, BRINTON, house, SMALL_AREA } from './smallArea';

const GATE = { lat: 52.2021, lng: -1.1985 };
const YARD = { lat: 52.2031, lng: -1.1975 };

let server: TestServer;
let firm: Firm;
const first = async (query: string) => (await suggest(firm.admin, query))[0];
const placePin = (address: string, point: Point) =>
  firm.addTask({ address, ...point, pinSource: 'manual' });
const geocode = (addresses: string[], options = {}) =>
  geocodeAll(server.context.db, firm.organisation.id, addresses, options);

beforeAll(async () => {
  server = await startTestServer();
  await loadAddresses(server.context.db, [SMALL_AREA], ALDHAM);
});
beforeEach(async () => {
  firm = await makeFirm(server, { drivers: 0 });
});
afterAll(() => server.stop());

test('a corrected pin wins however the address is typed, for that organisation alone', async () => {
  await placePin('12 High Street, Aldham ZZ1 1AA', GATE);
  for (const query of [
    '12 High Street, Aldham ZZ1 1AA',
    'high st 12',
    '12 Hig',
    '12 Hihg Street, Aldham',
  ]) {
    expect(await first(query)).toEqual({
      label: '12 High Street, Aldham ZZ1 1AA',
      ...GATE,
      precision: 'house',
    });
  }
  expect(await first('Flat 3, 12 High St, Aldham')).toMatchObject({
    label: 'Flat 3, 12 High Street, Aldham ZZ1 1AA',
    ...GATE,
  });
  expect(
    haversineM(await first('12 High Street, Brinton'), BRINTON)
  ).toBeLessThan(100);
  expect(await first('92 High Street, Aldham')).not.toMatchObject(GATE);

  firm = await makeFirm(server, { drivers: 0 });
  expect(await first('12 High Street, Aldham')).not.toMatchObject(GATE);
});

test('the latest correction stands', async () => {
  await placePin('12 High Street, Aldham ZZ1 1AA', GATE);
  await placePin('High St 12, Aldham', YARD);
  expect(
    await suggest(firm.admin, '12 High Street, Aldham ZZ1 1AA')
  ).toMatchObject([YARD]);
});

test('two units at one address keep their own pins', async () => {
  await placePin('Unit 1, 12 High Street, Aldham', GATE);
  await placePin('Unit 9, 12 High Street, Aldham', YARD);
  expect(await first('12 High St, Unit 1')).toMatchObject(GATE);
  expect(await first('Unit 9, 12 High Street, Aldham')).toMatchObject(YARD);
});

test('a pin for a house with only a name does not move its street', async () => {
  await placePin('High Street, The Old Forge, Aldham', GATE);
  expect(await first('High Street, The Old Forge, Aldham')).toMatchObject(GATE);
  expect(await first('High Street, Aldham')).toMatchObject({
    precision: 'street',
  });
});

test('a pin makes an unmapped address exact, and is offered while it is typed', async () => {
  await placePin('Windy Ridge Farm, Far Lane', GATE);
  await placePin('40 High Street, Aldham', YARD);
  expect(await first('windy ri')).toMatchObject({
    label: 'Windy Ridge Farm, Far Lane',
    ...GATE,
  });
  expect(
    await geocode(['WINDY RIDGE FARM FAR LN', 'High St 40, Aldham, UK'])
  ).toMatchObject([
    { quality: 'exact', result: GATE },
    { quality: 'exact', result: YARD },
  ]);
});

test('each address of a list gets its verdict, in order', async () => {
  const qualities = {
    '12 High Street, Aldham': 'exact',
    '52.25, -1.21': 'exact',
    '40 High Street, Aldham': 'approximate',
    '12 Hihg Street, Aldham': 'approximate',
    Brinton: 'approximate',
    '12 High Street': 'ambiguous',
    '92 High Street': 'ambiguous',
    '5 Mill Lane': 'exact',
    '8 Church Walk, Cotwell, Denby': 'exact',
    '12 High Street, Wolverhampton': 'none',
    '12 Hi': 'none',
    '': 'none',
  };
  const verdicts = await geocode(Object.keys(qualities));
  expect(verdicts.map(({ quality }) => quality)).toEqual(
    Object.values(qualities)
  );
  expect(verdicts[5].alternatives).toMatchObject([
    { label: '12 High Street, Brinton' },
  ]);
});

test('a long list reports progress and can be called off', async () => {
  const addresses = Array.from(
    { length: 300 },
    (_, index) => `${index + 1} High Street, Brinton`
  );
  const shares: number[] = [];
  const verdicts = await geocode(addresses, {
    onProgress: (share: number) => shares.push(share),
  });
  expect(verdicts.map(({ result }) => result?.label)).toEqual(addresses);
  expect(shares.length).toBeGreaterThan(2);
  expect(shares.at(-1)).toBe(1);

  const controller = new AbortController();
  await expect(
    geocode(addresses, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })
  ).rejects.toThrow(/abort/);
});

test('only the current area is searched, and pins outlast it', async () => {
  const { db } = server.context;
  onTestFinished(() => loadAddresses(db, [SMALL_AREA], ALDHAM));
  const newer = [[house(ALDHAM, 'New Walk', '1', 'Aldham')]];
  await placePin('Windy Ridge Farm', GATE);
  await storeAddresses(db, 9_999, newer);
  expect(await first('1 New Walk')).toBeUndefined();

  await loadAddresses(db, newer, ALDHAM);
  expect(await first('1 New Walk')).toMatchObject(ALDHAM);
  expect(await first('12 High Street')).toBeUndefined();
  expect(await first('Windy Ridge Farm')).toMatchObject(GATE);

  await db.update(areas).set({ current: false });
  expect(await first('1 New Walk')).toBeUndefined();
});
