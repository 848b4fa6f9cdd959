// Inter, then the faces for the scripts that it lacks, so that every name prints as it was typed.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { quickAtPlainWords } from './plainWords';

export type Weight = '400Regular' | '600SemiBold';

export interface Face {
  font: Font;
  rightToLeft: boolean;
}

const FAMILIES = [
  // eslint-disable-next-line words/untranslated -- The name of a file.
  { name: 'inter', file: 'Inter' },
  {
    name: 'ibm-plex-sans-arabic',
    file: 'IBMPlexSansArabic',
    rightToLeft: true,
  },
  { name: 'noto-sans-hebrew', file: 'NotoSansHebrew', rightToLeft: true },
  { name: 'noto-sans-devanagari', file: 'NotoSansDevanagari' },
  { name: 'noto-sans-bengali', file: 'NotoSansBengali' },
  { name: 'noto-sans-tamil', file: 'NotoSansTamil' },
  { name: 'noto-sans-georgian', file: 'NotoSansGeorgian' },
  { name: 'noto-sans-armenian', file: 'NotoSansArmenian' },
  { name: 'noto-sans-ethiopic', file: 'NotoSansEthiopic' },
  { name: 'noto-sans-thai', file: 'NotoSansThai' },
  { name: 'noto-sans-sc', file: 'NotoSansSC' },
  { name: 'noto-sans-kr', file: 'NotoSansKR' },
];

const { resolve } = createRequire(import.meta.url);

/** Some files are 10 MB, so each is read only once a character needs it. */
const opened: Record<Weight, Face[]> = { '400Regular': [], '600SemiBold': [] };

function openFace(index: number, weight: Weight): Face {
  const { name, file, rightToLeft = false } = FAMILIES[index]!;
  const path = resolve(
    `@expo-google-fonts/${name}/${weight}/${file}_${weight}.ttf`
  );
  const font = create(readFileSync(path)) as Font;
  return {
    font: name === 'inter' ? quickAtPlainWords(font) : font,
    rightToLeft,
  };
}

const faceAt = (index: number, weight: Weight) =>
  (opened[weight][index] ??= openFace(index, weight));

/** The first face that has the character, or else Inter, which draws a box. */
export function faceFor(character: string, weight: Weight) {
  const codePoint = character.codePointAt(0)!;
  const found = FAMILIES.findIndex((_, index) =>
    faceAt(index, weight).font.hasGlyphForCodePoint(codePoint)
  );
  return faceAt(Math.max(0, found), weight);
}
