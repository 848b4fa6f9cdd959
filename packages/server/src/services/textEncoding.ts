// Which encoding a text file was saved in.
import { chardet } from 'jschardet';

/** Left in, these would claim files in the far commoner Windows-1252 that have few accents. */
const LOOKALIKES = ['cp1250', 'cp1257', 'cp1258'];

/** Named as iconv-lite names it. Undefined for bytes that are not text. */
export const encodingOf = (bytes: Uint8Array) =>
  chardet
    .detect(bytes, {
      encodingEra: chardet.EncodingEra.MODERN_WEB,
      excludeEncodings: LOOKALIKES,
      maxBytes: Number.MAX_SAFE_INTEGER,
    })
    .encoding?.replace('UTF-8-SIG', 'UTF-8');
