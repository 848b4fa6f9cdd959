// From a file's bytes, or pasted text, to the one sheet that holds the tasks.
import {
  t,
  TEXT_ENCODINGS,
  type ImportChoices,
  type TextEncoding,
} from '@vanward/shared';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { encodingOf } from '../../textEncoding';
import { findHeadings } from '../columns/findTable';
import { readDelimited } from './delimited';
import {
  LAST_ROW,
  notASpreadsheet,
  SheetRefusal,
  tooMany,
  type Grid,
} from './grid';
import { readWorkbook } from './workbook';

const LINE_FEED = 10;
const WORKBOOKS = ['xlsx', 'xlsm', 'xltx', 'ods', 'cfb', 'zip'];
/** Only kinds whose first bytes no text shares: "BMW orders" begins like a bitmap. */
const OTHER_FILES = ['pdf', 'docx', 'odt', 'rtf', 'png', 'jpg', 'heic', 'gz'];

const wordsBeyondAscii = (text: string) =>
  [...new Set(text.match(/\w{0,20}\P{ASCII}[\w\P{ASCII}]{0,20}/gu))].slice(
    0,
    3
  );

async function readGrids(
  source: Uint8Array | string,
  chosen?: TextEncoding
): Promise<Grid[]> {
  if (typeof source === 'string') return [readDelimited(source)];
  const type = await fileTypeFromBuffer(source);
  if (type && WORKBOOKS.includes(type.ext)) return readWorkbook(source);
  if (type && OTHER_FILES.includes(type.ext)) throw notASpreadsheet();
  // Counting lines takes far less time than finding the encoding.
  if (
    source.reduce((lines, byte) => lines + Number(byte === LINE_FEED), 0) >
    LAST_ROW
  )
    throw tooMany('rows');
  const encoding = chosen ?? encodingOf(source) ?? '';
  if (!iconv.encodingExists(encoding)) throw notASpreadsheet();
  const text = iconv.decode(source, encoding);
  const grid = readDelimited(text);
  if (chosen || /^(utf|ascii)/.test(encoding))
    return [{ ...grid, encoding: chosen }];
  return [
    {
      ...grid,
      encoding: TEXT_ENCODINGS.find(name => name === encoding),
      guessedWords: wordsBeyondAscii(text),
    },
  ];
}

/** Without a name, the first sheet that has headings known to us. */
export async function openSheet(
  source: Uint8Array | string,
  { sheet: name, encoding }: ImportChoices
) {
  const grids = (await readGrids(source, encoding)).filter(
    grid => grid.rows.length > 0
  );
  if (grids.length === 0) throw new SheetRefusal(t('This file is empty.'));
  const grid = name
    ? grids.find(sheet => sheet.name === name)
    : (grids.find(
        sheet => sheet.rows.length > 1 && findHeadings(sheet).namesPlace
      ) ?? grids[0]);
  if (!grid)
    throw new SheetRefusal(
      t('This file has no sheet named “{name}”.', { name: name! })
    );
  return { grid, sheets: grids.flatMap(sheet => sheet.name ?? []) };
}
