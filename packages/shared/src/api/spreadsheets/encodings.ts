// The encodings in which spreadsheets save text files, by the names that people know them by.
import { t } from '../../i18n/translate';

export const encodingLabels = () => ({
  'utf-8': t('Unicode (UTF-8)'),
  'utf-16-le': t('Unicode (UTF-16)'),
  'windows-1252': t('Western European (Windows)'),
  macroman: t('Western European (Mac)'),
  cp850: t('Western European (DOS)'),
  'windows-1250': t('Central European (Windows)'),
  ibm852: t('Central European (DOS)'),
  'windows-1257': t('Baltic'),
  'windows-1251': t('Cyrillic (Windows)'),
  ibm866: t('Cyrillic (DOS)'),
  'koi8-r': t('Cyrillic (KOI8-R)'),
  'windows-1253': t('Greek'),
  'windows-1254': t('Turkish'),
  'windows-1255': t('Hebrew'),
  'windows-1256': t('Arabic'),
  'windows-1258': t('Vietnamese'),
  cp874: t('Thai'),
  cp932: t('Japanese (Shift JIS)'),
  'euc-jp': t('Japanese (EUC)'),
  cp949: t('Korean'),
  gb18030: t('Chinese (simplified)'),
  big5: t('Chinese (traditional)'),
});

export type TextEncoding = keyof ReturnType<typeof encodingLabels>;
export const TEXT_ENCODINGS = Object.keys(encodingLabels()) as TextEncoding[];
