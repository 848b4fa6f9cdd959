// Which field each column gets, in the layouts that shops, route planners and offices export.
import {
  dropFieldOf,
  IMPORT_FIELDS,
  importFieldLabels,
  inLocale,
} from '@vanward/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addCatalogues } from '../../../catalogues';
import { RULED_FIELDS, ruleOf } from '../columns/fieldRules';
import { readHeading } from '../columns/readHeading';
import { WORDS } from '../columns/vocabulary';
import { read } from './readText';

/** "Heading=cell|Heading=cell" as a sheet of one row. */
function sheetOf(layout: string) {
  const columns = layout.split(/\s*\|\s*/).map(column => column.split(/=(.*)/));
  return [0, 1]
    .map(line => columns.map(column => column[line]).join('\t'))
    .join('\n');
}

const DAY = '2031-03-18';
const at = (time: string) => `${DAY}T${time}:00.000Z`;
const morning = { date: DAY, windowStart: at('09:00'), windowEnd: at('11:00') };

describe('a layout is read without a question', () => {
  test.each([
    ...['Due=11:00', 'Due time=11:00'].map(due => [
      due,
      `Address=1 Mill Lane|Date=${DAY}|${due}`,
      { date: DAY, windowEnd: at('11:00') },
    ]),
    [
      'a due date with a time',
      `Address=1 Mill Lane|Due date=${DAY} 11:00`,
      { date: DAY, windowEnd: at('11:00') },
    ],
    [
      'a Swiss pharmacy',
      'N° ordonnance=ORD-27-11|Patient=Zoé Hasler|Adresse=Floraweg 3|NPA=9490|Localité=Vaduz|Articles=Insuline|Montant à encaisser=24.50',
      {
        reference: 'ORD-27-11',
        address: 'Floraweg 3, 9490 Vaduz',
        items: [{ name: 'Insuline' }],
        amountDue: 2450,
      },
    ],
    [
      'a German repair firm',
      'Kunde=Ada Stein|Adresse=Lindenweg 12|Tätigkeit=Therme warten',
      { title: 'Therme warten', clientName: 'Ada Stein' },
    ],
    [
      'WooCommerce, with brackets',
      `Order Number=51|Order Status=Processing|Order Date=2031-03-01 10:00|Customer Note=Ring|First Name (Billing)=Pat|Last Name (Billing)=Payer|Company (Billing)=Payers Ltd|
       Address 1&2 (Billing)=9 Bank St|City (Billing)=Leeds|Postcode (Billing)=LS1 1AA|Email (Billing)=pat@example.com|Phone (Billing)=07700900123|
       First Name (Shipping)=Ada|Last Name (Shipping)=Stone|Address 1&2 (Shipping)=1 Mill Lane|City (Shipping)=York|Postcode (Shipping)=YO1 1AA|
       Shipping Method Title=Local|Order Total Amount=31.50|SKU=B1|Item #=1|Item Name=Bread|Quantity (- Refund)=2`,
      {
        reference: '51',
        title: 'Ada Stone',
        address: '1 Mill Lane, York, YO1 1AA',
        clientPhone: '07700900123',
        notes: 'Ring',
        load: 2,
        date: '2031-03-04',
      },
    ],
    [
      'WooCommerce, with underscores',
      `order_id=7|order_number=W7|status=wc-processing|shipping_total=4|billing_address_1=9 Bank St|billing_address_2=Floor 2|billing_city=Leeds|billing_state=WYK|
       shipping_first_name=Ada|shipping_last_name=Stone|shipping_address_1=1 Mill Lane|shipping_address_2=|shipping_city=York`,
      {
        reference: 'W7',
        clientName: 'Ada Stone',
        address: '1 Mill Lane, York',
      },
    ],
    [
      'Amazon',
      `order-id=111-22|order-item-id=333|purchase-date=2031-03-01T10:00:00+00:00|promise-date=${DAY}|buyer-name=Pat Payer|buyer-phone-number=07700900999|sku=B1|product-name=Bread|
       quantity-purchased=2|quantity-shipped=0|quantity-to-ship=2|ship-service-level=Standard|recipient-name=Ada Stone|ship-address-1=1 Mill Lane|ship-address-2=Flat 2|ship-address-3=|
       ship-city=York|ship-postal-code=YO1 1AA|ship-country=GB|ship-phone-number=07700900123|delivery-Instructions=Ring`,
      {
        reference: '111-22',
        title: 'Ada Stone',
        address: '1 Mill Lane, Flat 2, York, YO1 1AA, GB',
        clientPhone: '07700900123',
        load: 2,
        date: DAY,
        notes: 'Ring',
      },
    ],
    [
      'Etsy',
      `Sale Date=03/01/31|Order ID=9001|Buyer User ID=pat9|Full Name=Ada Stone|First Name=Ada|Last Name=Stone|Number of Items=3|Date Shipped=03/02/31|
       Street 1=1 Elm St|Street 2=|Ship City=Portville|Ship State=MD|Ship Zipcode=21999|Shipping=4.00|Status=|Buyer=Pat Payer|Order Type=online`,
      {
        reference: '9001',
        clientName: 'Ada Stone',
        address: '1 Elm St, Portville, MD, 21999',
        load: 3,
        date: '2031-03-04',
      },
    ],
    [
      'Square',
      `Order=SQ-4|Order Date=2031/03/01|Fulfillment Date=03/18/2031 9:00 AM|Fulfillment Type=Delivery|Fulfillment Status=New|Fulfillment Location=Main shop|Fulfillment Notes=Ring|
       Recipient Name=Ada Stone|Recipient Phone=+14105550100|Recipient Address=1 Elm St|Recipient Address 2=Apt 4|Recipient City=Portville|Recipient Region=MD|Item Quantity=2|Item Name=Bread`,
      {
        reference: 'SQ-4',
        title: 'Ada Stone',
        address: '1 Elm St, Apt 4, Portville, MD',
        windowStart: at('09:00'),
        load: 2,
        notes: 'Ring',
      },
    ],
    [
      'Routific',
      'Visit Name=Cafe Rio|Street=1 Elm St|Zip code=21999|From=9:00|To=11:00|Duration=10|Load=2|Types=|Notes 2=Ring',
      {
        title: 'Cafe Rio',
        address: '1 Elm St, 21999',
        windowEnd: '2031-03-04T11:00:00.000Z',
        durationMin: 10,
        load: 2,
        notes: 'Ring',
      },
    ],
    [
      'Circuit',
      `Date=${DAY}|Address Line 1=1 Elm St|Earliest Time=09:00|Latest Time=11:00|Time at Stop (minutes)=7|Recipient Email Address=ada@example.com|Package Count=4|Products=Bread`,
      { ...morning, durationMin: 7, load: 4, clientEmail: 'ada@example.com' },
    ],
    [
      'OptimoRoute',
      `Order ID=O1|Date=${DAY}|Address=1 Elm St|Location ID=L9|Location Name=Cafe Rio|Duration=15|TW from=09:00|TW to=11:00|Weight=12|Boxes=3`,
      {
        ...morning,
        reference: 'O1',
        title: 'Cafe Rio',
        durationMin: 15,
        load: 3,
      },
    ],
    [
      'an ERP',
      `Delivery number=88|Sold-to Name=Payers Ltd|Sold-to Street=9 Bank St|SHIPTONAME=Cafe Rio|Ship to Street=1 Elm St|City=Portville|Order Quantity=6|Telephone1=4105550100|
       Customer No.=10023456|Requested Deliv.date=${DAY}|Created on=2031-03-01`,
      {
        reference: '88',
        clientName: 'Cafe Rio',
        address: '1 Elm St, Portville',
        load: 6,
        clientPhone: '4105550100',
        date: DAY,
      },
    ],
    [
      'German',
      `Auftragsnr.=A7|Bestelldatum=01.03.2031|Kundennummer=10023456|Rechnungsstraße=Bankweg 9|Rechnungsort=Schaan|Empfaenger=Jo Weiß|Lieferstraße=Auweg|Liefer-Hausnr.=5|
       Liefer-PLZ=9490|Lieferort=Vaduz|Wunschliefertermin=18.03.2031|Zeitfenster von=9:00|Zeitfenster bis=11:00|Anzahl Pakete=2|Lieferhinweise=Klingeln`,
      {
        ...morning,
        reference: 'A7',
        clientName: 'Jo Weiß',
        address: 'Auweg 5, 9490 Vaduz',
        load: 2,
        notes: 'Klingeln',
      },
    ],
    [
      'German, with one street column',
      'Vorname=Jo|Name=Weiß|Straße und Hausnummer=Auweg 5|PLZ/Ort=9490 Vaduz',
      { title: 'Jo Weiß', address: 'Auweg 5, 9490 Vaduz' },
    ],
    [
      'French',
      `N° de commande=C7|Date de commande=2031-03-01|Nom=Roux|Prénom=Zoé|Adresse de facturation=9 rue Haute|Adresse de livraison=3 rue Basse|Complément d’adresse=Bât. B|
       Code postal=75011|Ville=Paris|Date de livraison souhaitée=18/03/2031|horaire début=9h|horaire fin=11h|durée visite=00:20:00|Nombre de colis=2|Tél. portable=0639980001`,
      {
        ...morning,
        reference: 'C7',
        title: 'Zoé Roux',
        address: '3 rue Basse, Bât. B, 75011 Paris',
        durationMin: 20,
        load: 2,
        clientPhone: '0639980001',
      },
    ],
    [
      'Spanish',
      `Nº de pedido=P7|Estado=Pendiente|Nombre=Inés|Apellidos=Peña Ruiz|Dirección de facturación=Calle Alta 9|Dirección de envío=Calle Baja 3|Piso=2º B|C.P.=28004|Población=Madrid|
       Fecha de entrega=18/03/2031|Franja horaria=de 9 a 11|Nº de bultos=2|Teléfono del cliente=600000001|Observaciones=Llamar`,
      {
        ...morning,
        reference: 'P7',
        title: 'Inés Peña Ruiz',
        address: 'Calle Baja 3, 2º B, 28004 Madrid',
        load: 2,
        clientPhone: '600000001',
        notes: 'Llamar',
      },
    ],
    [
      'a number beside a street',
      'NUMBER=12/1939|STREET=ELM STREET|CITY=PORTVILLE',
      { address: '12/1939 ELM STREET, PORTVILLE' },
    ],
    [
      'prefixed coordinates',
      'address=The yard|src_lat=50|src_lng=1|dst_lat=52.5|dst_lng=-1',
      { lat: 52.5, lng: -1 },
    ],
    [
      'longitude first',
      'address=The yard|Lon/Lat=-1, 52.5',
      { lat: 52.5, lng: -1 },
    ],
    [
      'CoopCycle’s packages and day',
      'address=1 Elm St|packages=crate=3 box=1|assign=van0:18/03/2031',
      { load: 4, date: DAY },
    ],
    [
      'a home and a delivery address',
      'Address=9 Bank St|City=Leeds|Delivery address=1 Mill Lane, York',
      { address: '1 Mill Lane, York' },
    ],
    [
      'collections',
      'Collection address=1 Mill Lane|Town=York|Delivery date=2031-03-20|Collection date=2031-03-18',
      { type: 'pickup', address: '1 Mill Lane, York', date: DAY },
    ],
  ])('%s', async (_, layout, task) => {
    const { rows } = await read(sheetOf(layout));
    expect(rows.filter(row => row.half !== 'pickup')).toMatchObject([
      { task, problems: [] },
    ]);
  });
});

test.each([
  'Adresse enlèvement=9 Bank St, Leeds|Adresse livraison=1 Mill Lane, York',
  'From=9 Bank St, Leeds|To=1 Mill Lane, York',
  'Abholadresse=9 Bank St|Abholort=Leeds|Adresse=1 Mill Lane|Ort=York',
  'Destino=1 Mill Lane|Ciudad=York|Origen=9 Bank St|Ciudad=Leeds',
  'Type=pickup|Sender address=9 Bank St, Leeds|Recipient address=1 Mill Lane, York',
])('a row with both addresses is a pair: %s', async layout => {
  const { rows, notices } = await read(sheetOf(layout));
  expect(rows).toMatchObject([
    { task: { type: 'pickup', address: '9 Bank St, Leeds' }, problems: [] },
    { task: { type: 'delivery', address: '1 Mill Lane, York' }, problems: [] },
  ]);
  expect(notices).toEqual([expect.stringContaining('both addresses')]);
});

test.each([
  ['Ready time=09:00|Due time=11:00', 'windowStart'],
  ['Ready=09:00|Latest=11:00', 'windowStart'],
  ['Ready at=09:00|Window=10-12', 'readyAt'],
  ['Goods ready=09:00|Latest=11:00', 'readyAt'],
  ['TW 2 from=14:00', 'secondWindowStart'],
  ['Zeitfenster 2=14-16', 'secondWindow'],
  ['Required skills=Gas', 'skills'],
  ['Priority=High', 'priority'],
  ['Priority=1', null],
])('the first of %s is %s', async (layout, field) => {
  const { columns } = await read(sheetOf(`${layout}|Address=1 Mill Lane`));
  expect(columns[0].field).toBe(field);
});

test('shipping beats billing and pickup, in any order and however the words are joined', async () => {
  const joinings = fc.constantFrom<(side: string, part: string) => string>(
    (side, part) => `${side} ${part}`,
    (side, part) => `${part} (${side})`,
    (side, part) => `${part}_${side}`.toLowerCase(),
    (side, part) => `${side}${part}`.toUpperCase()
  );
  await fc.assert(
    fc.asyncProperty(
      joinings,
      fc.constantFrom(
        'Shipping',
        'ShipTo',
        'Delivery',
        'Dropoff',
        'Livraison',
        'Envío',
        'Versand'
      ),
      fc.constantFrom(
        'Billing',
        'BillTo',
        'Invoice',
        'Pickup',
        'ShipFrom',
        'Facturation',
        'Recogida'
      ),
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      async (join, drop, other, order) => {
        const columns = [
          `${join(drop, 'Address')}=1 Mill Lane`,
          `${join(drop, 'City')}=York`,
          `${join(other, 'Address')}=9 Bank St`,
          `${join(other, 'City')}=Leeds`,
        ];
        const { rows } = await read(
          sheetOf(order.map(index => columns[index]).join('|'))
        );
        expect(rows.filter(row => row.half !== 'pickup')).toMatchObject([
          { task: { address: '1 Mill Lane, York' }, problems: [] },
        ]);
      }
    ),
    { seed: 16, numRuns: 300 }
  );
});

test.each([
  ['rival', 'Address=1 Mill Lane|Site address=9 Bank St'],
  ['rival', 'Home address=1 Mill Lane|Work address=9 Bank St'],
  ['rival', 'Address=1 Mill Lane|Date=2031-03-05|Due date=2031-03-18'],
  ['unfit', 'Address 1=1 Mill Lane|Address 2=9 Bank St'],
  ['unfit', 'Address=Ada Stone|Name=1 Mill Lane'],
  ['unfit', 'Address=1 Mill Lane|Service time=09:00'],
  ['unfit', 'Address=1 Mill Lane|time_window_start=39600'],
  ['unfit', 'Address=1 Mill Lane|Date=39600'],
  ['unfit', 'Address=1 Mill Lane|Time=10:31:22'],
  ['byCells', 'GPS=52.5, -1|Pickup=9 Bank St|Dropoff=1 Mill Lane'],
  [
    'byCells',
    'Address=1 Mill Lane|Invoice date=2031-03-01|Due date=2031-04-01',
  ],
  ['billing', 'Billing address=9 Bank St|Billing city=Leeds'],
  ['seconds', 'Address=1 Mill Lane|time=300'],
  ['byCells', 'Address=1 Mill Lane|Round=2031-03-18'],
  ['byCells', 'Address=1 Mill Lane|Branch GPS=52.5, -1'],
])(
  'a column raises the question "%s" until columns are given: %s',
  async (code, layout) => {
    const { columns, rows } = await read(sheetOf(layout));
    expect(columns.find(column => column.question)?.question?.code).toBe(code);
    expect(rows[0]!.problems).toMatchObject([{ kind: 'columns' }]);
    const answered = await read(sheetOf(layout), {
      columns: columns.map(column => column.field),
    });
    expect(answered.rows[0]!.problems).toEqual([]);
  }
);

test('seconds are offered as the times that they are', async () => {
  const { rows } = await read(
    sheetOf(
      `date=${DAY}|address=1 Elm St|service=300|tw_start=32400|tw_end=39600`
    )
  );
  expect(rows[0]!.task).toMatchObject({ ...morning, durationMin: 5 });
});

test('unused dates, times and addresses are pointed out', async () => {
  const { columns, notices } = await read(
    sheetOf(
      'Ship to=1 Mill Lane|Bill to=9 Bank St|Paid at=2031-03-01|Opening=09:00-17:00|Price=3'
    )
  );
  expect(columns.map(column => column.unused)).toEqual([
    null,
    'addresses',
    'dates',
    'times',
    null,
  ]);
  expect(notices).toContain('The addresses under “Bill to” are not used.');
});

test('the rules use only words that the vocabulary has', () => {
  const known = new Set<string>(WORDS.values());
  const used = RULED_FIELDS.map(ruleOf).flatMap(({ headings, beside }) =>
    `${headings} ${beside ?? ''}`.match(/\w+/g)!
  );
  expect(used.filter(word => !known.has(word))).toEqual([]);
});

test.each(['en-GB', 'de-DE', 'es-ES', 'fr-FR'] as const)(
  'the name that the app gives a field in %s is read as that field',
  locale => {
    addCatalogues();
    const labels = inLocale(locale, importFieldLabels);
    // Seconds are told from minutes afterwards.
    const unread = IMPORT_FIELDS.filter(
      field =>
        field !== 'durationSec' &&
        !readHeading(labels[field]).matches.has(dropFieldOf(field))
    );
    expect(unread.map(field => labels[field])).toEqual([]);
  }
);
