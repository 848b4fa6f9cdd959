// Parcel labels: the stop's number, where it goes, what it is, and its barcode.
import type { LabelPaper } from '@vanward/shared';
import { breakLines, drawLines, heightOf, type TextStyle } from '../type/lines';
import { drawBarcode } from './drawBarcode';
import { STYLES } from './styles';

export interface Label {
  /** Empty until the task is on a route. */
  stop: string;
  route: string;
  name: string;
  address: string;
  contents: string;
  /** Such as "2 of 3". */
  place: string;
  code: string;
}

export interface PrintedLabels {
  paper: LabelPaper;
  labels: Label[];
}

/** An eighth of A4, in points. Other paper scales it. */
const WIDTH = 297.6;
const HEIGHT = 210.4;
const MARGIN = 18;
const STOP_WIDTH = 76;
const BARCODE = { x: MARGIN, y: 118, width: WIDTH - 2 * MARGIN, height: 60 };

const PAPERS = {
  a4: { width: 595.28, height: 841.89, columns: 2, rows: 4 },
  roll: { width: 432, height: 288, columns: 1, rows: 1 },
};

function drawLabel(pdf: PDFKit.PDFDocument, label: Label) {
  const fit = (text: string, style: TextStyle, width: number, count = 1) =>
    breakLines(pdf, text, style, width).slice(0, count);
  const column = WIDTH - 2 * MARGIN - STOP_WIDTH;
  const contents = fit(label.contents, STYLES.leading, BARCODE.width);
  drawLines(
    pdf,
    [
      ...fit(label.route, STYLES.detail, column),
      ...fit(label.name, STYLES.wordmark, column),
      ...fit(label.address, STYLES.body, column, 3),
    ],
    { x: MARGIN, y: MARGIN }
  );
  drawLines(
    pdf,
    [
      ...fit(label.stop, STYLES.stop, STOP_WIDTH),
      ...fit(label.place, STYLES.detail, STOP_WIDTH, 2),
    ],
    { x: WIDTH - MARGIN, y: label.stop ? MARGIN - 8 : MARGIN, anchor: 1 }
  );
  drawLines(pdf, contents, {
    x: MARGIN,
    y: BARCODE.y - heightOf(contents) - 9,
  });
  drawBarcode(pdf, label.code, BARCODE);
  drawLines(pdf, fit(label.code, STYLES.detail, BARCODE.width), {
    x: WIDTH / 2,
    y: BARCODE.y + BARCODE.height + 4,
    anchor: 0.5,
  });
}

export function drawLabels(
  pdf: PDFKit.PDFDocument,
  { paper, labels }: PrintedLabels,
  isStopped: () => boolean
) {
  const { width, height, columns, rows } = PAPERS[paper];
  const scale = height / rows / HEIGHT;
  const inset = (width / columns - WIDTH * scale) / 2;
  for (const [index, label] of labels.entries()) {
    const place = index % (columns * rows);
    if (place === 0) {
      if (isStopped()) return;
      pdf.flushPages();
      pdf.addPage({ size: [width, height] });
    }
    pdf
      .save()
      .translate(
        inset + ((place % columns) * width) / columns,
        (Math.floor(place / columns) * height) / rows
      )
      .scale(scale);
    drawLabel(pdf, label);
    pdf.restore();
  }
}
