// Sheets of clients in and out, and order sheets that name a client in place of an address.
import { expect } from 'vitest';
import {
  addClient,
  CAFE,
  comingTasks,
} from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { readWeekHours } from '../clients/readHours';

const test = testWithFirm();

const previewClients = async (person, csv: string) =>
  (
    await person
      .post('/client-imports/preview')
      .attach('file', Buffer.from(csv), 'clients.csv')
      .expect(200)
  ).body;
const previewOrders = async (person, text: string) =>
  (await person.post('/imports/preview-pasted', { text }).expect(200)).body
    .rows;
const isGood = row => row.problems.length === 0;

test.each([
  [
    'Mon-Fri 8-12, 14-18; Sat 9am-1pm',
    '08:00 14:00|08:00 14:00|08:00 14:00|08:00 14:00|08:00 14:00|09:00|',
  ],
  ['Mo, Mi 7.30–16 Uhr, Sa geschlossen', '07:30||07:30||||'],
  ['9-5 Sat-Mon', '09:00|||||09:00|09:00'],
  ['Daily 18:00-02:00, Tue closed', '18:00||18:00|18:00|18:00|18:00|18:00'],
])('the hours %s are read', (text, starts) => {
  const week = Object.values(readWeekHours(text, '2027-01-01'));
  expect(
    week.map(spans => spans.map(span => span.start).join(' ')).join('|')
  ).toBe(starts);
});

test("a firm's own list is imported, exported and imported again", async ({
  firm,
  admin,
  ana,
}) => {
  await addClient(firm, { number: '9' });
  const { rows } = await previewClients(
    admin,
    `Account no;Company;Contact;Street;Town;Lat;Lng;Tel;Gate code;Usual driver;Opening hours
007;Hotel Alpina;Jo Weiß;Auweg 1;Schaan;52.1;-1.1;0123 4567;=4711;Ana;Mon-Fri 6-10
8;;Mrs Patel;2 Mill Lane;Upton;52.2;-1.1;;;;
9;Somebody Else;;3 Mill Lane;Upton;52.1;-1.2;;;;
10;Night Bar;;4 Mill Lane;Upton;52.1;-1.1;;;;late
8;;Mrs Patel;2 Mill Lane;Upton;52.2;-1.1;;;;`
  );
  expect(rows.map(row => row.problems.length)).toEqual([0, 0, 1, 1, 1]);
  expect(rows[0].client).toMatchObject({
    number: '007',
    name: 'Hotel Alpina',
    address: 'Auweg 1, Schaan',
    notes: 'Contact: Jo Weiß\n=4711',
    usualDriverId: ana.id,
    openingHours: { 5: [{ start: '06:00', end: '10:00' }] },
  });
  const clients = rows.filter(isGood).map(row => row.client);
  expect((await admin.post('/client-imports', { clients })).body).toEqual({
    created: 2,
    updated: 0,
  });
  expect((await admin.post('/client-imports', { clients })).body).toEqual({
    created: 0,
    updated: 0,
  });

  const { text } = await admin.get('/exports/clients').expect(200);
  const again = await previewClients(
    admin,
    text.replace('0123 4567', '0999 4567')
  );
  expect(again.rows.map(row => row.action)).toEqual([
    'unchanged',
    'update',
    'unchanged',
  ]);
  expect(again.rows[1].changes).toEqual([
    { label: 'Phone', from: '0123 4567', to: '0999 4567' },
  ]);

  const dispatcher = await firm.addMember('dispatcher');
  expect(
    (await dispatcher.get('/exports/clients').expect(200)).text
  ).not.toMatch(/(123|999)\W?4567/);
});

test('an order sheet names clients by name or number, and is safe to import twice', async ({
  firm,
  admin,
}) => {
  const cafe = await addClient(firm, {
    number: 'K7',
    phone: '0123',
    durationMin: 12,
  });
  for (const address of ['1 Quay', '2 Quay'])
    await addClient(firm, { name: 'Spar', address });
  const sheet =
    'Customer,Customer no,Phone,Crates\ncafe muller,,,3\n,k7,,4\nSpar,,,5\nSpar,2,,6\n,99,,7\nNobody,K7,,8';
  const rows = await previewOrders(admin, sheet);
  expect(rows.map(isGood)).toEqual([true, true, false, true, false, false]);
  expect(rows[2].matches).toHaveLength(2);

  await admin.post('/imports', { rows: rows.filter(isGood) }).expect(200);
  const atCafe = {
    clientId: cafe.id,
    title: CAFE.name,
    address: CAFE.address,
    lat: CAFE.lat,
    clientPhone: '0123',
    durationMin: 12,
  };
  expect(await comingTasks(firm)).toMatchObject([
    atCafe,
    atCafe,
    { address: '2 Quay', load: 6 },
  ]);
  expect(
    (await previewOrders(admin, sheet)).filter(isGood).map(row => row.action)
  ).toEqual(['unchanged', 'unchanged', 'unchanged']);
});

test("a row's own address stands, and another system's number alone links nobody", async ({
  firm,
  admin,
}) => {
  const cafe = await addClient(firm, { number: '77' });
  const rows = await previewOrders(
    admin,
    `Name,Customer ID,Address,Lat,Lng\nSam Stranger,77,9 Far Road,52,-1\n${CAFE.name},77,Their stall,52,-1\n${CAFE.name},,4 market street,,`
  );
  expect(
    rows.map(({ task }) => [task.clientId, task.address, task.lat])
  ).toEqual([
    [undefined, '9 Far Road', 52],
    [cafe.id, 'Their stall', 52],
    [cafe.id, CAFE.address, CAFE.lat],
  ]);
});
