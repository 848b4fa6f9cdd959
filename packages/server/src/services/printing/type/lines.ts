// Breaks text of any script into the lines of a column, and draws them.
import { LineBreaker } from 'linebreak';
import type { Weight } from './fonts';
import { directionOf, lettersOf, runsOf, type Run } from './runs';

export interface TextStyle {
  size: number;
  weight: Weight;
  colour: string;
}

export interface Line {
  runs: (Run & { width: number })[];
  style: TextStyle;
  width: number;
  height: number;
}

const LEADING = 1.4;
/** How far down a line its baseline lies. */
const BASELINE = 0.76;

/** PDFKit takes an open font, though its types do not say so. */
const withFace = (pdf: PDFKit.PDFDocument, { face }: Run, size: number) =>
  pdf.font(face.font as never, size);

function breakParagraph(
  pdf: PDFKit.PDFDocument,
  paragraph: string,
  style: TextStyle,
  columnWidth: number
) {
  const direction = directionOf(paragraph);
  function setLine(text: string): Line {
    const runs = runsOf(text, style.weight, direction).map(run => ({
      ...run,
      width: withFace(pdf, run, style.size).widthOfString(run.text),
    }));
    const width = runs.reduce((sum, run) => sum + run.width, 0);
    return { runs, style, width, height: style.size * LEADING };
  }
  const whole = setLine(paragraph);
  if (whole.width <= columnWidth) return [whole];

  const pieces = [...new LineBreaker(paragraph)].flatMap(({ substring }) =>
    setLine(substring).width > columnWidth ? lettersOf(substring) : substring
  );
  const texts: string[] = [];
  let room = -Infinity;
  for (const piece of pieces) {
    const { width } = setLine(piece);
    if (width > room) {
      texts.push('');
      room = columnWidth;
    }
    texts[texts.length - 1] += piece;
    room -= width;
  }
  return texts.map(text => setLine(text.trim()));
}

export const breakLines = (
  pdf: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  columnWidth = Infinity
) =>
  (text.normalize().match(/.+/g) ?? []).flatMap(paragraph =>
    breakParagraph(
      pdf,
      paragraph.replaceAll(/\p{Control}/gu, ' '),
      style,
      columnWidth
    )
  );

export const heightOf = (lines: Line[]) =>
  lines.reduce((sum, line) => sum + line.height, 0);

/** `anchor` is the share of each line that lies left of `x`: a half centres it. */
export function drawLines(
  pdf: PDFKit.PDFDocument,
  lines: Line[],
  { x, y, anchor = 0 }: { x: number; y: number; anchor?: number }
) {
  let top = y;
  for (const { runs, style, width, height } of lines) {
    let left = x - width * anchor;
    pdf.fillColor(style.colour);
    for (const run of runs) {
      withFace(pdf, run, style.size).text(
        run.text,
        left,
        top + height * BASELINE,
        { lineBreak: false, baseline: 'alphabetic' }
      );
      left += run.width;
    }
    top += height;
  }
}
