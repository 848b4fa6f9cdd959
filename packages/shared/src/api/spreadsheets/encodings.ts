// The encodings in which spreadsheets save text files, by the names that people know them by.
export const encodingLabels = () =>
  ({
    'utf-8': 'Unicode (UTF-8)',
    'utf-16-le': 'Unicode (UTF-16)',
    'windows-1252': 'Western European (Windows)',
    macroman: 'Western European (Mac)',
    cp850: 'Western European (DOS)',
    'windows-1250': 'Central European (Windows)',
    ibm852: 'Central European (DOS)',
    'windows-1257': 'Baltic',
    'windows-1251': 'Cyrillic (Windows)',
    ibm866: 'Cyrillic (DOS)',
    'koi8-r': 'Cyrillic (KOI8-R)',
    'windows-1253': 'Greek',
    'windows-1254': 'Turkish',
    'windows-1255': 'Hebrew',
    'windows-1256': 'Arabic',
    'windows-1258': 'Vietnamese',
    cp874: 'Thai',
    cp932: 'Japanese (Shift JIS)',
    'euc-jp': 'Japanese (EUC)',
    cp949: 'Korean',
    gb18030: 'Chinese (simplified)',
    big5: 'Chinese (traditional)',
  }) as const;

export type TextEncoding = keyof ReturnType<typeof encodingLabels>;
export const TEXT_ENCODINGS = Object.keys(encodingLabels()) as TextEncoding[];
