// How single cells and headings are read, without a server.
import { formatWindow } from '@vanward/shared';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { cleanCell, guardText, tidyText } from '../cells/text';
import { calendar, read } from './readText';

const cell = async (heading: string, text: string) =>
  (await read(`Address\t${heading}\n1 Mill Lane\t${text}`)).rows[0]!;

describe('a cell', () => {
  test.each(
    Object.entries({
      '09:00–12:00': [
        '9-12',
        '9 – 12',
        '9:00 AM - 12:00 PM',
        '9.00-12.00',
        '9h-12h',
        '0900-1200',
        '9am to noon',
        'between 9 and 12',
        '9-12 Uhr',
        'de 9h à 12h',
        '09:00:00/12:00:00',
        '2031-03-04 09:00-12:00',
      ],
      '09:30–11:00': ['9h30-11h', '9:30-11am', '9,30-11'],
      '09:00–17:00': ['9-5', '9-5pm', '9:00-5:00', '9 a.m. - 5 p.m.'],
      '13:00–15:00': ['1-3', '1-3pm', '13-15', '1pm-3'],
      '11:00–13:00': ['11-1', '11-1pm'],
      '12:30–14:00': ['12:30-2', '12:30pm-2pm'],
      '04:00–06:00': ['04:00-06:00', '4-6am'],
      'By 12:00': ['before 12', 'by noon', 'AM', 'bis 12 Uhr', 'vormittags'],
      'From 12:00': ['PM', 'Nachmittag', 'après-midi'],
      'By 17:00': ['by 5', 'until 5pm'],
      'From 14:00': ['after 2pm', '14:00', 'from 2', '0.583333'],
    }).flatMap(([window, texts]) => texts.map(text => [text, window]))
  )('%s is the window %s', async (text, window) => {
    const { task, problems } = await cell('Window', text!);
    expect(problems).toEqual([]);
    expect(
      formatWindow(
        { windowStart: task.windowStart!, windowEnd: task.windowEnd! },
        calendar.timezone
      )
    ).toBe(window);
  });

  test.each([
    '2031-03-18',
    '2031/3/18',
    '20310318',
    '18/03/2031',
    '3/18/31',
    '18.03.31',
    '18-Mar-31',
    '18 Mar',
    '18.3.',
    'Tue 18th March 2031',
    'Tuesday, March 18, 2031',
    'Mar 18',
    '18. März 2031',
    '18 mars 2031',
    '47925',
    '2031-03-18 00:00:00',
    '2031-03-18T00:00:00.000Z',
    '3/18/2031 12:00:00 AM',
  ])('%s is 18 March, with no window', async text => {
    const { task } = await cell('Date', text);
    expect([task.date, task.windowStart]).toEqual(['2031-03-18', undefined]);
  });

  test.each([
    ['Window', '22:00-02:00', { windowEnd: '2031-03-05T02:00:00.000Z' }],
    ['Window', '18:00-24:00', { windowEnd: '2031-03-05T00:00:00.000Z' }],
    [
      'after',
      '2031-06-01T09:00:00+02:00',
      { date: '2031-06-01', windowStart: '2031-06-01T07:00:00.000Z' },
    ],
    [
      'completeBefore',
      '1938070800000',
      { date: '2031-06-01', windowEnd: '2031-06-01T09:00:00.000Z' },
    ],
    ['Date', '2031-06-01 09:00', { windowStart: '2031-06-01T08:00:00.000Z' }],
    ['Datum', '03.04.2031', { date: '2031-04-03' }],
    ['Duration', '1h30', { durationMin: 90 }],
    ['Duration', '0:15', { durationMin: 15 }],
    ['Duration', '20 mins', { durationMin: 20 }],
    ['Duration (hours)', '1,5', { durationMin: 90 }],
    ['service_time_sec', '600', { durationMin: 10 }],
    ['Load', '1.234,5 kg', { load: 1235 }],
    ['Weight', '1.234,5 kg', { weight: 1234.5 }],
    ['Weight (lb)', '10', { weight: 4.536 }],
    ['Urgent', 'x', { priority: 'urgent' }],
    ['No. of boxes（pcs）', '4', { load: 4 }],
    ['Order', 'SO 1001', { reference: 'SO 1001' }],
    ['Qty', '2e0', { load: 2 }],
    ['Qty', '１２', { load: 12 }],
    ['GPS', '52,5; −0,75', { lat: 52.5, lng: -0.75 }],
    ['GPS', `52°30'N 0°45'W`, { lat: 52.5, lng: -0.75 }],
    ['Tel.', '="07700900123"', { clientPhone: '07700900123' }],
    ['Order #', '1001.0', { reference: '1001', title: 'Order 1001' }],
    ['Job type', 'Pick-up', { type: 'pickup' }],
  ])('%s %s gives %o', async (heading, text, task) => {
    expect(await cell(heading, text)).toMatchObject({ task, problems: [] });
  });

  test.each([
    ['Date', '03/04/2031', '3 April or 4 March'],
    ['Date', '31/02/2031', 'not a day'],
    ['Date', 'Friday', 'not a date'],
    ['Window', '4-6', 'morning or afternoon'],
    ['Window', '12-Sep', 'made from a window'],
    ['Window', '14:00-09:00', 'ends before it starts'],
    ['From', '9.5', 'not a time'],
    ['From', '25:00', 'not a time'],
    ['Qty', '1,200', '1200 or about 1'],
    ['Qty', 'about 3', 'not an amount'],
    ['Duration', '2000', 'from 0 to 1,440'],
    ['Phone', '4.47701E+11', 'lost digits'],
    ['Notes', '#REF!', 'formula'],
    ['Email', 'ada at example', 'name@example.com'],
  ])('%s %s is held back', async (column, text, cause) => {
    expect((await cell(column, text)).problems).toMatchObject([
      { row: 2, column, message: expect.stringContaining(cause) },
    ]);
  });

  test('with a date is read rightly or asked about, in any spelling', async () => {
    const days = fc.date({
      min: new Date('2002-01-01'),
      max: new Date('2090-01-01'),
      noInvalidDate: true,
    });
    const formats = fc.constantFrom(
      'd/L/yyyy',
      'LL/dd/yy',
      'dd-LL-yyyy',
      'd.L.yy',
      'yyyy-L-d',
      'd LLL yy',
      'cccc, LLLL d, yyyy'
    );
    await fc.assert(
      fc.asyncProperty(days, formats, async (day, format) => {
        const date = day.toISOString().slice(0, 10);
        const { task, problems } = await cell(
          'Date',
          DateTime.fromISO(date, { locale: 'en-US' }).toFormat(format)
        );
        expect([date, 'dateOrder']).toContain(task.date ?? problems[0]?.kind);
      }),
      { seed: 7, numRuns: 200 }
    );
  });

  test('that we wrote is never a formula, and reads back the same', () => {
    const texts = fc
      .string({ unit: fc.constantFrom(...`'=+-@"01a `), maxLength: 5 })
      .map(tidyText);
    fc.assert(
      fc.property(texts, text => {
        expect(guardText(text)).not.toMatch(/^[=+\-@]/);
        expect(cleanCell(guardText(text))).toBe(text);
      }),
      { seed: 7, numRuns: 2000 }
    );
  });
});

describe('a sheet', () => {
  test.each([
    [
      'Name,Customer,Address\nSofa,Ada,1 Mill Lane',
      { title: 'Sofa', clientName: 'Ada' },
    ],
    [
      'Surname,First name,Address\nStone,Ada,1 Mill Lane',
      { clientName: 'Ada Stone' },
    ],
    [
      'Straße;Nr.;PLZ;Ort\nAuweg;5a;9490;Vaduz',
      { address: 'Auweg 5a, 9490 Vaduz' },
    ],
    [
      'Inv #,Acct Name,Ship To Addr,Apt/Ste,ST,Cell #,Del. Date,Sig. Req?,Special Instr.\n7,Bo,1 Elm St,Ste 2,MD,410 555 0100,3/18/31,Y,Ring',
      {
        reference: '7',
        clientName: 'Bo',
        address: '1 Elm St, Ste 2, MD',
        clientPhone: '410 555 0100',
        date: '2031-03-18',
        signatureRequired: true,
        notes: 'Ring',
      },
    ],
    [
      'Straße;Ort;PLZ;Kisten\nAuweg 5;Vaduz;9.490;4',
      { address: 'Auweg 5, Vaduz, 9490', load: 4 },
    ],
    [
      'Address,City\n"1 York Road, York",York',
      { address: '1 York Road, York' },
    ],
    ['Address,City\n1 York Road,York', { address: '1 York Road, York' }],
    [
      'Name,Contact,To\nAda,07700 900123,1 Mill Lane',
      {
        clientName: 'Ada',
        clientPhone: '07700 900123',
        address: '1 Mill Lane',
      },
    ],
    [
      'Stop,Job,Service,Going to\n1,Collection,20,1 Mill Lane',
      { title: '1 Mill Lane', type: 'pickup', durationMin: 20 },
    ],
    ['Address\n1 Mill Lane, York', { address: '1 Mill Lane, York' }],
    ['1 Mill Lane, York\n2 Mill Lane, York', { address: '1 Mill Lane, York' }],
    ['Address,Duration\n-,h\n1 Mill Lane,2', { durationMin: 120 }],
    [
      'Address , Notes\n"1 Mill Lane, York" , 32" screen',
      { address: '1 Mill Lane, York', notes: '32" screen' },
    ],
    ['Address\tNotes\n1 Mill Lane\t"Big" box', { notes: '"Big" box' }],
    [
      'Ref,Address,Qty,Details\nA1,1 Mill Lane,2,Bread\nA1,1 Mill Lane,3,Jam',
      { load: 5, notes: 'Bread\nJam' },
    ],
    [
      'Driver:,Ana,Date:,Friday\n\nName,Address\nAda,1 Mill Lane',
      { clientName: 'Ada' },
    ],
  ])('%j gives %o', async (source, task) => {
    expect((await read(source)).rows[0]).toMatchObject({ task, problems: [] });
  });

  test('gives no meaning to columns that only look familiar', async () => {
    const { columns } = await read(
      'ID,Customer ID,Order date,Billing address,Driver phone,Address\n1,77,2031-01-01,2 Mill Lane,0123,1 Mill Lane'
    );
    expect(columns.map(column => column.field)).toEqual([
      null,
      null,
      null,
      null,
      null,
      'address',
    ]);
  });

  test.each([
    [
      'a separator left at the end of some rows',
      'Address,Name\n"1 Mill Lane, York",Ada,\n2 Mill Lane,Bo',
      [0, 0],
    ],
    [
      'orders that were called off',
      'Address,Status\n1 Mill Lane,partially_refunded\n2 Mill Lane,wc-cancelled\n3 Mill Lane,Remboursée',
      [0, 1, 1],
    ],
    [
      'a date in another year',
      'Address,Date\n1 Mill Lane,3/25/2031\n2 Mill Lane,3/25/2030\n3 Mill Lane,3/26/2031',
      [0, 1, 0],
    ],
  ])(
    'with %s keeps each row, and holds only the doubtful',
    async (_, source, problems) => {
      expect((await read(source)).rows.map(row => row.problems.length)).toEqual(
        problems
      );
    }
  );

  test('holds back a row that an unquoted comma has shifted, by its number in the sheet', async () => {
    const { rows } = await read(
      'Orders\n\nAddress,Notes\n1 Mill Lane,"Two\nlines"\n\n2 Mill Lane, York,'
    );
    expect(rows.map(({ row, problems }) => [row, problems.length])).toEqual([
      [4, 0],
      [6, 1],
    ]);
  });
});
