// PDFKit draws one font in one direction at a time. This cuts a line into such runs, from left to right.
import bidiFactory from 'bidi-js';
import { faceFor, type Face, type Weight } from './fonts';

export type Direction = 'ltr' | 'rtl';

export interface Run {
  text: string;
  face: Face;
}

const bidi = bidiFactory();

/** Inter has all of these, and none turns the direction. */
const LATIN = /^[ -~\u00a0·À-ÿ–’\u202f€]+$/;

/** Each with the accents and joiners that belong to it. */
export const lettersOf = (text: string) =>
  text.match(/.[\p{Mark}\p{Join_Control}]*/gsu) ?? [];

export const directionOf = (paragraph: string): Direction =>
  !LATIN.test(paragraph) &&
  bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level
    ? 'rtl'
    : 'ltr';

export function runsOf(
  line: string,
  weight: Weight,
  direction: Direction
): Run[] {
  if (direction === 'ltr' && LATIN.test(line))
    return [{ text: line, face: faceFor(line, weight) }];
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs: (Run & { start: number; level: number })[] = [];
  let start = 0;
  for (const letter of lettersOf(line)) {
    const face = faceFor(letter, weight);
    const level = embedding.levels[start]!;
    const rightToLeft = level % 2 === 1;
    const last = runs.at(-1);
    // A font orders a run by its own script, so what goes against that, as Arabic digits do, is placed letter by letter.
    if (
      last?.face === face &&
      last.level === level &&
      rightToLeft === face.rightToLeft
    ) {
      last.text += letter;
    } else {
      const text = (rightToLeft && bidi.getMirroredCharacter(letter)) || letter;
      runs.push({ text, face, start, level });
    }
    start += letter.length;
  }
  const order = bidi.getReorderedIndices(line, embedding);
  return runs.sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start));
}
