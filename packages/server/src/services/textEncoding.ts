// Which encoding a text file was saved in.
import { TEXT_ENCODINGS } from '@vanward/shared';
import { chardet } from 'jschardet';

const CANDIDATES = [
  'ascii',
  'utf-8-sig',
  'utf-16',
  'utf-16-be',
  'utf-32',
  ...TEXT_ENCODINGS,
];

/** In lower case, and named as iconv-lite names it. Undefined for bytes that are not text. */
export const encodingOf = (bytes: Uint8Array) =>
  chardet
    .detect(bytes, {
      includeEncodings: CANDIDATES,
      maxBytes: Number.MAX_SAFE_INTEGER,
    })
    .encoding?.toLowerCase()
    .replace('utf-8-sig', 'utf-8');
