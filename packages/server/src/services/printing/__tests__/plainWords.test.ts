import fc from 'fast-check';
import type { GlyphRun } from 'fontkit';
import { expect, test } from 'vitest';
import { faceFor } from '../type/fonts';

const drawn = ({ glyphs, positions, advanceWidth }: GlyphRun) => ({
  glyphs: glyphs.map(({ id, codePoints }) => [id, codePoints]),
  positions: positions.map(position => ({ ...position })),
  advanceWidth,
});

test.each(['400Regular', '600SemiBold'] as const)(
  "a word is set as all of Inter's rules would set it, in %s",
  weight => {
    const { font } = faceFor('a', weight);
    const word = fc.oneof(
      fc.stringMatching(/^[\dA-Za-zÀ-ÿ]{1,8}[,.]? ?$/),
      fc.stringMatching(/^[\dxXfiTVAr:,. -]{1,6}$/)
    );
    fc.assert(
      // A list of features, even an empty one, takes the long way.
      fc.property(word, text => {
        expect(drawn(font.layout(text))).toEqual(drawn(font.layout(text, [])));
      }),
      { seed: 1, numRuns: 300, examples: [['3x4'], ['10:30'], ['V0741, ']] }
    );
  }
);
