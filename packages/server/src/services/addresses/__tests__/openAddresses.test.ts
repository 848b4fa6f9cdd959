// Address files as they are published, and as a spreadsheet saves them again.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readOpenAddresses } from '../openAddresses';

const folder = mkdtempSync(join(tmpdir(), 'vanward-'));
afterAll(() => rmSync(folder, { recursive: true }));

const CLEAN = `LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH
10.001,50.501,5,Schloßstraße,,Mühlau,,,01234,,a1
10.002,50.502,,Schloßstraße,,Mühlau,,,01234,,b2
`;

async function read(content: string | Buffer) {
  const file = join(folder, 'addresses.csv');
  writeFileSync(file, content);
  const features = [];
  for await (const batch of readOpenAddresses(file)) features.push(...batch);
  return features;
}

test.each([
  ['as published', CLEAN],
  [
    'with semicolons and decimal commas',
    CLEAN.replaceAll(',', ';').replaceAll('.', ','),
  ],
  [
    'with a title and empty rows',
    `Addresses\n\n${CLEAN}\n,,,\n`.replaceAll('\n', '\r\n'),
  ],
  ['in Windows-1252', Buffer.from(CLEAN, 'latin1')],
  [
    'in UTF-16 with tabs',
    Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  ],
])('a file %s gives the rows that have a number', async (_, content) => {
  expect(await read(content)).toEqual([
    {
      geometry: { kind: 'point', position: [10.001, 50.501] },
      tags: {
        'addr:housenumber': '5',
        'addr:street': 'Schloßstraße',
        'addr:city': 'Mühlau',
        'addr:postcode': '01234',
      },
    },
  ]);
});

test.each([
  ['', /header row with the columns LON, LAT, NUMBER, STREET/],
  [CLEAN.replace('STREET', 'ROAD'), /header row/],
  [CLEAN.replace('50.501', '5594000'), /LAT in row 2 is "5594000"/],
  [CLEAN.replaceAll('.', ','), /row 2 has more cells than the header/],
])('a wrong file is refused with its cause (%#)', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test('a missing file is named', async () => {
  await expect(
    readOpenAddresses(join(folder, 'gone.csv')).next()
  ).rejects.toThrow(/gone\.csv cannot be read/);
});
