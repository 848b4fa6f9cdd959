// Reads an address file in the OpenAddresses CSV layout as if its rows were points on the map.
import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { Duplex, pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ExtractError, type AddressFeature } from '@vanward/region';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { encodingOf } from '../textEncoding';

const REQUIRED = ['LON', 'LAT', 'NUMBER', 'STREET'];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 20;
const OPENING_BYTES = 1_000_000;
const ROWS_PER_BATCH = 5_000;

interface Layout {
  encoding: string;
  delimiter: string;
}

function readRows(
  file: string,
  { encoding, delimiter }: Layout
): AsyncIterable<string[]> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: 64_000,
  });
  // A failure at any stage comes out of the parser as it is read.
  return pipeline(
    createReadStream(file),
    Duplex.fromWeb(iconv.decodeWebStream(encoding), { encoding: 'utf8' }),
    parser,
    () => undefined
  );
}

async function findHeader(file: string, layout: Layout) {
  let row = 0;
  for await (const cells of readRows(file, layout)) {
    const names = cells.map(cell =>
      cell.replaceAll('"', '').trim().toUpperCase()
    );
    if (++row > MAX_LINES_ABOVE_HEADER) break;
    if (REQUIRED.every(name => names.includes(name)))
      return { ...layout, names, row };
  }
  return undefined;
}

async function openFile(file: string) {
  const opening = await buffer(createReadStream(file, { end: OPENING_BYTES }));
  const encoding = encodingOf(opening) ?? 'UTF-8';
  for (const delimiter of DELIMITERS) {
    const header = await findHeader(file, {
      encoding: encoding === 'ascii' ? 'UTF-8' : encoding,
      delimiter,
    });
    if (header) return header;
  }
  throw new Error(
    `it needs a header row with the columns ${REQUIRED.join(', ')}.`
  );
}

function toFeature(
  cell: (name: string) => string | undefined,
  row: number
): AddressFeature | undefined {
  // Published files have many rows for plots without an address or a position.
  if (!REQUIRED.every(cell)) return undefined;
  // Files that were joined together repeat their header.
  if (cell('LON')?.toUpperCase() === 'LON') return undefined;
  const degrees = (name: string, limit: number) => {
    const value = Number(cell(name)?.replace(',', '.').replace('−', '-'));
    if (Math.abs(value) <= limit) return value;
    throw new Error(
      `${name} in row ${row} is "${cell(name) ?? ''}". Use degrees from -${limit} to ${limit}.`
    );
  };
  return {
    geometry: {
      kind: 'point',
      position: [degrees('LON', 180), degrees('LAT', 90)],
    },
    tags: {
      'addr:housenumber': cell('NUMBER'),
      'addr:street': cell('STREET'),
      'addr:city': cell('CITY'),
      'addr:county': cell('DISTRICT'),
      'addr:province': cell('REGION'),
      'addr:postcode': cell('POSTCODE'),
    },
  };
}

export async function* readOpenAddresses(
  file: string
): AsyncGenerator<AddressFeature[]> {
  try {
    const header = await openFile(file);
    const batch: AddressFeature[] = [];
    let row = 0;
    for await (const cells of readRows(file, header)) {
      if (++row <= header.row) continue;
      if (cells.slice(header.names.length).some(cell => cell.trim()))
        throw new Error(`row ${row} has more cells than the header.`);
      const feature = toFeature(
        name => cells[header.names.indexOf(name)]?.trim() || undefined,
        row
      );
      if (!feature) continue;
      if (batch.length === ROWS_PER_BATCH) yield batch.splice(0);
      batch.push(feature);
    }
    if (batch.length === 0)
      throw new Error('no row has a number, a street and a position.');
    yield batch;
  } catch (cause) {
    throw new ExtractError(
      `${basename(file)} cannot be read as an address file: ${(cause as Error).message}`,
      { cause }
    );
  }
}
