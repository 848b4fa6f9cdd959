// Whole files through the preview: other systems' exports, every way of saving one, and the limits.
import { TEXT_ENCODINGS } from '@vanward/shared';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makeFirm, type Firm } from '../../../../../../test/support/firm';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import {
  previewSheet,
  sampleSheet,
  sendSheet,
  sheetOf,
  workbookOf,
} from '../../../../../../test/support/spreadsheets';

let server: TestServer;
let firm: Firm;
beforeAll(async () => {
  server = await startTestServer({ town: true });
  firm = await makeFirm(server);
});
afterAll(() => server.stop());

const importId = crypto.randomUUID();
async function tasksIn(file: string | Uint8Array) {
  const { rows } = await previewSheet(firm.admin, file, { importId });
  expect(rows.flatMap(row => row.problems)).toEqual([]);
  return rows.map(({ task }) => ({ ...task, id: undefined }));
}
const at = (time: string) => `2031-03-18T${time}:00.000Z`;

test('reads an Onfleet sheet, whose 03/18 shows that 03/04 is in March', async () => {
  expect(await tasksIn(sampleSheet('onfleet'))).toMatchObject([
    {
      title: 'Ada Stone',
      type: 'delivery',
      address: '18 Albert Avenue, Flat 2, Sampleford, ZZ6 2DA',
      lat: expect.closeTo(52.6163, 3),
      clientPhone: '07700900201',
      notes: 'Two crates\nDog in the yard',
      windowStart: at('09:00'),
      windowEnd: at('13:30'),
      load: 2,
      durationMin: 10,
      driverId: firm.drivers[0]!.id,
    },
    { type: 'pickup', date: '2031-03-04', lat: expect.closeTo(52.6219, 3) },
  ]);
});

test('reads a Fleetbase sheet as pairs', async () => {
  expect(await tasksIn(sampleSheet('fleetbase'))).toMatchObject([
    { reference: 'FB-1', type: 'pickup', clientName: 'Depot', lat: 52.621499 },
    {
      reference: 'FB-1',
      clientName: 'Cy Marsh',
      lat: expect.closeTo(52.6309, 3),
      windowStart: at('09:00'),
      durationMin: 12,
      load: 2,
      weight: 12.5,
    },
    { reference: 'FB-2', type: 'pickup' },
    { address: '1 Rectory Lane, Sampleford, ZZ8 2XH', clientPhone: null },
  ]);
});

test('reads a CoopCycle sheet', async () => {
  expect(await tasksIn(sampleSheet('coopcycle'))).toMatchObject([
    {
      type: 'pickup',
      title: 'Boulangerie',
      clientName: 'Hélène',
      lat: 52.621499,
      windowStart: at('09:30'),
      windowEnd: at('11:00'),
    },
    {
      type: 'delivery',
      date: '2031-03-18',
      windowStart: at('14:00'),
      windowEnd: at('15:30'),
    },
  ]);
});

test('reads a Shopify export as one task for each order, today, at its shipping address', async () => {
  expect(await tasksIn(sampleSheet('shopify'))).toMatchObject([
    {
      reference: '#1001',
      clientName: 'Eve Park',
      clientPhone: '07700900401',
      load: 5,
      date: firm.today(),
      lat: expect.closeTo(52.6163, 3),
    },
    { reference: '#1002', clientPhone: '+447700900402', load: 1 },
  ]);
});

const plain = sampleSheet('plain');
const cells: string[][] = parse(plain);
const semicolons = stringify(cells, { delimiter: ';' });

test.each(
  Object.entries({
    'UTF-8 with a byte-order mark': `\ufeff${plain}`,
    'Windows-1252': iconv.encode(
      plain.replaceAll('\n', '\r\n'),
      'windows-1252'
    ),
    'UTF-16 with tabs': iconv.encode(
      stringify(cells, { delimiter: '\t' }),
      'utf-16le',
      { addBOM: true }
    ),
    'separate accents and old Mac line ends': plain
      .normalize('NFD')
      .replaceAll('\n', '\r'),
    'semicolons and decimal commas': `sep=;\n${semicolons.replace(/(\d)\.(\d)/g, '$1,$2').replace('1200', '1.200')}`,
    'a title, empty rows and a total': `Orders, week 12\n\n${plain.replaceAll('\n', '\n,,,\n')}Total,,,,,,,,30,1204,,`,
    'day-first dates': plain.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1'),
    'reversed columns in capitals': stringify(
      cells.map((row, index) =>
        row.map(cell => (index ? cell : cell.toUpperCase())).reverse()
      )
    ),
    'the second sheet of a workbook': workbookOf({
      Cover: sheetOf([['Week 12'], ['Draft']]),
      Orders: sheetOf(cells),
    }),
    'an old Excel workbook': workbookOf({ Orders: sheetOf(cells) }, 'xls'),
    'an OpenDocument workbook': workbookOf({ Orders: sheetOf(cells) }, 'ods'),
  })
)('gives the same tasks for %s', async (_, file) => {
  const tasks = await tasksIn(file);
  expect(tasks[0]).toMatchObject({
    title: 'Café Müller',
    load: 1200,
    lng: -0.852777,
  });
  expect(tasks).toEqual(await tasksIn(plain));
});

test.each(['José', 'O’Brien', '£5', 'Søren'])(
  'reads a lone %s in Windows-1252',
  async name => {
    const file = iconv.encode(
      `Name,Lat,Lng\r\n${name},52.6,-0.8`,
      'windows-1252'
    );
    expect(await tasksIn(file)).toMatchObject([{ clientName: name }]);
  }
);

test.each([
  ['windows-1250', ['Łukasz Wiśniewski', 'Małgorzata Dąbrowska']],
  ['windows-1257', ['Jānis Bērziņš', 'Līga Kalniņa']],
  ['windows-1252', ['Hauptstraße', 'Björn Schäfer', 'Köln']],
  ['cp850', ['Jürgen Müller', 'Björn Schäfer', 'Özlem Weiß']],
  ['macintosh', ['René Lefèvre', 'François', 'Hélène']],
  ['windows-1251', ['Иван Петров', 'Ольга Смирнова']],
  ['windows-1253', ['Νίκος Παππάς']],
  ['windows-1255', ['דוד כהן']],
  ['windows-1256', ['محمد خالد']],
  ['windows-1251', ['Иван Петров']],
  ['koi8-r', ['Иван Петров']],
  ['cp866', ['Иван Петров']],
  ['gbk', ['张伟', '北京市朝阳区']],
  ['euc-jp', ['山田太郎', 'たなか']],
  ['cp874', ['สมชาย ใจดี']],
  ['shift_jis', ['高橋']],
  ['big5', ['陳怡君']],
])('reads plain CSV from Excel saved as %s', async (encoding, names) => {
  const rows = ['Name,Lat,Lng', ...names.map(name => `${name},52.6,-0.8`)];
  const preview = await previewSheet(
    firm.admin,
    iconv.encode(rows.join('\r\n'), encoding)
  );
  expect(preview.rows.map(row => row.task.clientName)).toEqual(names);
  expect(TEXT_ENCODINGS).toContain(preview.encoding);
});

test('reads a file in the encoding that is chosen, and knows every one that it offers', async () => {
  const file = iconv.encode('Name,Lat,Lng\nJiří Dvořák,52.6,-0.8', 'ibm852');
  expect(
    await previewSheet(firm.admin, file, { encoding: 'IBM852' })
  ).toMatchObject({
    encoding: 'ibm852',
    rows: [{ task: { clientName: 'Jiří Dvořák' } }],
  });
  expect(TEXT_ENCODINGS.filter(name => !iconv.encodingExists(name))).toEqual(
    []
  );
  await sendSheet(firm.admin, file, { encoding: 'runes' }).expect(400);
});

test('leaves out rows that a workbook hides, and says so', async () => {
  const orders = sheetOf(cells);
  orders['!rows'] = [{}, {}, { hidden: true }];
  const file = workbookOf({ orders });
  expect(await previewSheet(firm.admin, file)).toMatchObject({
    rows: [{ row: 2 }, { row: 4 }],
    notices: ['1 row is hidden in the spreadsheet, and was left out.'],
  });
  expect(
    (await previewSheet(firm.admin, file, { hiddenRows: 'include' })).rows
  ).toHaveLength(3);
});

test('asks for a look at the letters only where their encoding was guessed', async () => {
  const noticesFor = async (name: string, encoding: string) => {
    const file = iconv.encode(`Name,Lat,Lng\n${name},52.6,-0.8`, encoding);
    return (await previewSheet(firm.admin, file)).notices;
  };
  expect(await noticesFor('Ana Peña', 'windows-1252')).toEqual([
    'Check the letters in “Peña”. If they are wrong, choose another encoding.',
  ]);
  expect(await noticesFor('Ana Peña', 'utf-8')).toEqual([]);
  expect(await noticesFor('Ann', 'windows-1252')).toEqual([]);
});

test.each(['utf-8', 'windows-1252'])(
  'reads one accent at the end of much English in %s',
  async encoding => {
    const rows = [...Array(60).fill('Ann'), 'Peña'].map(
      name => `${name},52.6,-0.8,leave it at the side of the gate and ring`
    );
    const file = iconv.encode(
      ['Name,Lat,Lng,Notes', ...rows].join('\n'),
      encoding
    );
    expect((await tasksIn(file)).at(-1).clientName).toBe('Peña');
  }
);

test("reads a workbook's dates, times, padded numbers and merged cells", async () => {
  const formatted = (v: number, z: string) => ({ t: 'n', v, z });
  const orders = sheetOf([
    ['Date', 'From', 'To', 'Phone', 'Duration', 'Lat', 'Lng'],
    [
      formatted(47925, 'm/d/yy'),
      formatted(0.375, 'h:mm'),
      formatted(11.3, '0.00'),
      formatted(7700900123, '00000000000'),
      formatted(1 / 96, '[h]:mm'),
      formatted(52.616342, '0.00'),
      -0.85,
    ],
    [null, 9, formatted(47925.5, 'm/d/yy h:mm'), null, 5, 52.6, -0.85],
  ]);
  orders['!merges'] = [{ s: { r: 1, c: 0 }, e: { r: 2, c: 0 } }];
  expect(await tasksIn(workbookOf({ orders }))).toMatchObject([
    {
      windowStart: at('09:00'),
      windowEnd: at('11:30'),
      clientPhone: '07700900123',
      durationMin: 15,
      lat: 52.616342,
    },
    { date: '2031-03-18', windowStart: at('09:00'), windowEnd: at('12:00') },
  ]);
});

test('asks whether day or month comes first, and takes the answer', async () => {
  const file = 'Address,Date\n1 York Avenue,03/04/2031';
  const asked = await previewSheet(firm.admin, file);
  expect(asked.dateQuestion).toEqual({
    text: '03/04/2031',
    dayFirst: '2031-04-03',
    monthFirst: '2031-03-04',
  });
  expect(asked.rows[0]!.task.date).toBeUndefined();
  const { rows } = await previewSheet(firm.admin, file, {
    dateOrder: 'monthFirst',
  });
  expect(rows).toMatchObject([{ task: { date: '2031-03-04' }, problems: [] }]);
});

test('offers the house that a postcode finds under an unknown town, and none for another country', async () => {
  const { rows } = await previewSheet(
    firm.admin,
    'Address,Town,Postcode,Country\n7 Manor Street,Sford,ZZ6 2SF,\n7 Manor Street,Sford,,\n7 Manor Street,Sampleford,,Australia'
  );
  expect(rows.map(({ problems }) => problems[0]?.message)).toEqual([
    expect.stringMatching(/approximate.*7 Manor Street, Sampleford/),
    expect.stringContaining('not found'),
    expect.stringContaining('not found'),
  ]);
});

test('holds back doubtful pins, and lets a fixed row through', async () => {
  const file =
    'Address,Lat,Lng,Qty\n1 York Avenue\n7 Manor Street\n999 York Avenue\n1 Nowhere Close,,,two\nThe mill,-0.85,52.61';
  const { rows } = await previewSheet(firm.admin, file);
  expect(
    rows.map(row => row.problems.map(problem => problem.message).join())
  ).toEqual([
    '',
    '',
    expect.stringContaining('approximate'),
    expect.stringMatching(/not an amount.*not found/),
    expect.stringMatching(/far from.*swapped/),
  ]);
  const place = {
    address: 'The barn',
    lat: 52.6,
    lng: -0.8,
    pinSource: 'manual',
  };
  const fixes = JSON.stringify([{ row: 5, cells: { load: '2' }, place }]);
  const fixed = await previewSheet(firm.admin, file, { fixes, onlyRow: '5' });
  expect(fixed.rows).toMatchObject([
    { row: 5, task: { ...place, load: 2 }, problems: [] },
  ]);
});

const workbook = workbookOf({ Orders: sheetOf(cells) });

test.each([
  ['empty', 422, () => ''],
  ['no rows below', 422, () => 'Address,Notes\n'],
  [
    'Row 3 has a quotation mark',
    422,
    () => 'Address,Notes\n1 York Avenue,\n7 Manor Street,"Ring\n1 East Quay,',
  ],
  ['not a spreadsheet', 422, () => '%PDF-1.7\n1 0 obj'],
  ['not a spreadsheet', 422, () => workbook.subarray(100)],
  ['damaged', 422, () => workbook.subarray(0, 2000)],
  ['10,000 rows', 413, () => `Address\n${'1 York Avenue\n'.repeat(10_001)}`],
  ['200 columns', 413, () => `Address${',x'.repeat(200)}\n1 York Avenue`],
  ['limit of 10 MB', 413, () => Buffer.alloc(11_000_000, 'a')],
  [
    'unpacks to more',
    413,
    () =>
      zipSync(
        {
          ...unzipSync(workbook),
          'xl/sharedStrings.xml': Buffer.alloc(54_000_000, ' '),
        },
        { level: 1 }
      ),
  ],
])('refuses a file, saying "%s"', async (cause, status, file) => {
  const { body } = await sendSheet(firm.admin, file()).expect(status);
  expect(body.error.message).toContain(cause);
});

test('is closed to drivers, and names a malformed choice', async () => {
  await sendSheet(firm.drivers[0]!, plain).expect(403);
  const { body } = await sendSheet(firm.admin, plain, { columns: '[' }).expect(
    400
  );
  expect(body.error.fields).toEqual({ columns: 'Send this field as JSON' });
});
