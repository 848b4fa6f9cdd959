// Sets plain Latin words from the kerning of their pairs. Trying all of Inter's rules on each new name and code takes most of a PDF's time.
import type { Font } from 'fontkit';

/** Inter only kerns these. It draws an x between digits as ×, and fits other punctuation to its neighbours. */
const PLAIN_WORD = /^(?!.*\dx)[\dA-Za-zÀ-ÖØ-öø-ÿ]+[,.]? ?$/;

/** The same font, with the same results. */
export function quickAtPlainWords(font: Font): Font {
  const advances = new Map<string, number>();
  function advanceOfFirst(pair: string) {
    if (!advances.has(pair))
      advances.set(pair, font.layout(pair).positions[0]!.xAdvance);
    return advances.get(pair)!;
  }

  function layout(word: string, features?: string[]) {
    if (features || !PLAIN_WORD.test(word)) return font.layout(word, features);
    const glyphs = font.glyphsForString(word);
    const positions = glyphs.map((_, at) => ({
      xAdvance: advanceOfFirst(word.slice(at, at + 2)),
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
    return Object.assign(font.layout(''), { glyphs, positions });
  }
  return Object.assign(Object.create(font) as Font, { layout });
}
