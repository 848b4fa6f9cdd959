// Which encoding a text file was saved in.
import { chardet } from 'jschardet';

const UNICODE = 'ascii utf-8 utf-8-sig utf-16 utf-16-le utf-16-be utf-32';

/** Excel's Windows, Macintosh and DOS files, and those that are not easily taken for them. */
const ANYWHERE =
  'cp1252 mac-roman cp850 cp1251 cp1254 cp1256 cp932 cp949 gb18030';

/** A few letters cannot tell these from the above, so the firm's zone says which its Excel uses. */
const HOME_ZONES = Object.entries({
  'cp1250 cp852':
    /Belgrade|Bratislava|Bucharest|Budapest|Ljubljana|Prague|Sarajevo|Tirane|Warsaw|Zagreb/,
  cp1257: /Riga|Tallinn|Vilnius/,
  cp1258: /Ho_Chi_Minh|Saigon/,
  'cp1251 cp866 koi8-r cp1252': /Kiev|Kyiv|Minsk|Moscow/,
  'cp1253 cp1251 cp1252': /Athens|Nicosia/,
  'cp1255 cp1256 cp1251 cp1252': /Jerusalem/,
  'cp874 cp1252': /Bangkok/,
  'cp932 euc-jis-2004 cp1252': /Tokyo/,
  'big5hkscs gb18030 cp1252': /Hong_Kong|Macau|Taipei/,
});

/** Named as iconv-lite names it. Undefined for bytes that are not text. */
export function encodingOf(bytes: Uint8Array, timezone = '') {
  const [local = ANYWHERE] =
    HOME_ZONES.find(([, zones]) => zones.test(timezone)) ?? [];
  return chardet
    .detect(bytes, {
      includeEncodings: `${UNICODE} ${local}`.split(' '),
      maxBytes: Number.MAX_SAFE_INTEGER,
    })
    .encoding?.replace('UTF-8-SIG', 'UTF-8');
}
