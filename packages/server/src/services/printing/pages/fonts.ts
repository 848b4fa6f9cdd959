// Inter, then the faces for the scripts that it lacks, so that every name prints as it was typed.
import { createRequire } from 'node:module';
import { Font } from '@react-pdf/renderer';

const FACES = {
  inter: 'Inter',
  // Noto's Arabic draws dots as separate marks, which the renderer misplaces.
  'ibm-plex-sans-arabic': 'IBMPlexSansArabic',
  'noto-sans-hebrew': 'NotoSansHebrew',
  'noto-sans-devanagari': 'NotoSansDevanagari',
  'noto-sans-bengali': 'NotoSansBengali',
  'noto-sans-tamil': 'NotoSansTamil',
  'noto-sans-georgian': 'NotoSansGeorgian',
  'noto-sans-armenian': 'NotoSansArmenian',
  'noto-sans-ethiopic': 'NotoSansEthiopic',
  'noto-sans-thai': 'NotoSansThai',
  'noto-sans-sc': 'NotoSansSC',
  'noto-sans-kr': 'NotoSansKR',
};

const { resolve } = createRequire(import.meta.url);

for (const [name, family] of Object.entries(FACES)) {
  const fileOf = (cut: string) =>
    resolve(`@expo-google-fonts/${name}/${cut}/${family}_${cut}.ttf`);
  const fonts = [{ src: fileOf('400Regular'), fontWeight: 400 }];
  if (family === 'Inter')
    fonts.push({ src: fileOf('600SemiBold'), fontWeight: 600 });
  Font.register({ family, fonts });
}

// Names are not hyphenated as English words; only a run too long for any column is broken.
Font.registerHyphenationCallback(word => word.match(/.{1,24}/gsu) ?? [word]);

export const FONT_FAMILIES = Object.values(FACES);
