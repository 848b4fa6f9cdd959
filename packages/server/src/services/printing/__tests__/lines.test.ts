import fc from 'fast-check';
import PdfDocument from 'pdfkit';
import { expect, test } from 'vitest';
import { STYLES } from '../pages/styles';
import { breakLines } from '../type/lines';

const pdf = new PdfDocument();
const runsIn = (lines: ReturnType<typeof breakLines>) =>
  lines.map(({ runs }) => runs.map(run => run.text));

test.each([
  ['12 Mill Lane', '12 Mill Lane'],
  ['רחוב הרצל 12', '12| |הרצל| |רחוב'],
  ['For שרה כהן today', 'For |כהן| |שרה| today'],
  ['שרה (קומה)', '(|קומה|)| |שרה'],
  ['شارع ١٢', '١|٢| |شارع'],
])('%s is drawn in reading order', (text, leftToRight) => {
  expect(runsIn(breakLines(pdf, text, STYLES.body))).toEqual([
    leftToRight.split('|'),
  ]);
});

test('a line ends between words where it can', () => {
  expect(
    runsIn(breakLines(pdf, 'Ring the side bell', STYLES.body, 50))
  ).toEqual([['Ring the'], ['side bell']]);
});

test('any mix of scripts keeps within its column and loses no letter', () => {
  const lettersIn = (text: string) => (text.match(/\p{Letter}/gu) ?? []).sort();
  const unit = fc.constantFrom(
    ...'Wil 7(-\n\tễЖ王さ김שר١حرრԱአ👍',
    ...'مُ श्री कृ বী ন্দ্র கோ น้ำ ที่'.split(' ')
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 60, size: 'max' }),
      fc.constantFrom(STYLES.body, STYLES.leading),
      (text, style) => {
        const lines = breakLines(pdf, text, style, 100);
        // Kerning may add part of a point to a word that was measured letter by letter.
        for (const { width } of lines) expect(width).toBeLessThan(101);
        expect(lettersIn(runsIn(lines).join())).toEqual(
          lettersIn(text.normalize())
        );
      }
    ),
    { seed: 1, numRuns: 200 }
  );
});
