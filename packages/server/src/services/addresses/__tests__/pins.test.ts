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
import {
  ALDHAM,
  BRINTON,
  FLEET_AND_WOLFE,
  house,
  SMALL_AREA,
} from './smallArea';

const GATE = { lat: 52.2021, lng: -1.1985 };
const YARD = { lat: 52.2031, lng: -1.1975 };

let server: TestServer;
let firm: Firm;
const first = async (query: string) => (await suggest(firm.admin, query))[0];
const placePin = (address: string, point: Point) =>
  firm.admin.post('/pins', { address, ...point }).expect(200);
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
      pinKey: expect.any(String),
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

test('a pin placed by hand is not remembered unless someone asks', async () => {
  const address = '12 High Street, Aldham';
  await firm.addTask({ address, ...GATE, pinSource: 'manual' });
  expect(await first(address)).not.toMatchObject(GATE);
});

test('a pin is listed once however it was typed, and forgetting it brings back the map’s', async () => {
  const mapped = await first('12 High Street, Aldham');
  await placePin('12 High Street, Aldham ZZ1 1AA', GATE);
  await placePin('High St 12, Aldham', YARD);
  await placePin('Windy Ridge Farm', GATE);
  const { body } = await firm.admin.get('/pins?q=high').expect(200);
  expect(body).toMatchObject({ total: 1, pins: [YARD] });
  await firm.admin.delete(`/pins/${body.pins[0].key}`).expect(204);
  expect(await first('12 High Street, Aldham ZZ1 1AA')).toEqual(mapped);
});

test.each([
  ['615 Wolfe St, Portville', 'ambiguous', undefined],
  ['615 N Wolfe St, Portville 21998', 'approximate', 'postcode'],
  ['12 High Street, Aldham ZZ2 1AA', 'approximate', 'postcode'],
  ['19 E Fleet St, Portville', 'approximate', 'compass'],
  ['19 Fleet St NW, Portville', 'approximate', 'compass'],
])('%s is not taken as certain', async (address, quality, doubt) => {
  const [verdict] = await geocode([address]);
  expect([verdict.quality, verdict.result.doubt]).toEqual([quality, doubt]);
  expect(verdict.result.precision).toBe('house');
});

test('a postcode chooses between the halves of a street, though only the other has the number', async () => {
  expect(
    await geocode([
      '615 Wolfe St, Portville 21998',
      '615 Wolfe St, Portville 21999',
    ])
  ).toMatchObject([
    {
      quality: 'ambiguous',
      result: { label: '615 South Wolfe Street, Portville 21998' },
    },
    {
      quality: 'exact',
      result: { label: '615 North Wolfe Street, Portville 21999' },
    },
  ]);
});

test.each([
  'Fleet St & S Wolfe St, Portville',
  'Wolfe St and Fleet St',
  'Corner of Fleet Street / South Wolfe Street, Portville, MD',
])('%s is where the streets meet', async address => {
  expect(await geocode([address])).toMatchObject([
    { quality: 'exact', result: FLEET_AND_WOLFE },
  ]);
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
    'High Street & Hill Lane, Aldham': 'none',
    'c/o Mr Brinton, 12 High Street, Aldham': 'exact',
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

test('an address that is changed without coordinates never keeps the pin of another', async () => {
  const task = await firm.addTask({
    ...GATE,
    address: 'Zzyzx Farm Road',
    pinSource: 'manual',
  });
  const edit = (version: number, address: string) =>
    firm.admin.patch(`/tasks/${task.id}`, { version, address });

  expect(
    (await edit(1, 'Flat 2, zzyzx farm rd').expect(200)).body
  ).toMatchObject(GATE);
  await edit(2, '99 Nowhere Lane').expect(422);
  await edit(1, '99 Nowhere Lane').expect(409);
  const edits = [
    { id: task.id, version: 2, fields: { address: 'High Street' } },
  ];
  await firm.admin.post('/moves', { edits }).expect(422);

  const address = '12 High Street, Aldham';
  const { lat, lng } = await first(address);
  expect((await edit(2, address).expect(200)).body).toMatchObject({
    address,
    lat,
    lng,
    pinSource: 'house',
  });
});
