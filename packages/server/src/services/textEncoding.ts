// Which encoding a text file was saved in.
import { chardet } from 'jschardet';

const UNICODE = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'];

/** A few accents cannot tell these from Windows-1252, so the firm's zone says which its Excel uses. */
const HOME_ZONES = {
  cp1250:
    /Belgrade|Bratislava|Bucharest|Budapest|Ljubljana|Prague|Sarajevo|Tirane|Warsaw|Zagreb/,
  cp1257: /Riga|Tallinn|Vilnius/,
  cp1258: /Ho_Chi_Minh|Saigon/,
};

function candidatesIn(timezone: string) {
  const home = Object.entries(HOME_ZONES).find(([, zones]) =>
    zones.test(timezone)
  );
  return home
    ? { includeEncodings: [...UNICODE, home[0]] }
    : { excludeEncodings: Object.keys(HOME_ZONES) };
}

/** Named as iconv-lite names it. Undefined for bytes that are not text. */
export const encodingOf = (bytes: Uint8Array, timezone = '') =>
  chardet
    .detect(bytes, {
      ...candidatesIn(timezone),
      encodingEra: chardet.EncodingEra.MODERN_WEB,
      maxBytes: Number.MAX_SAFE_INTEGER,
    })
    .encoding?.replace('UTF-8-SIG', 'UTF-8');
