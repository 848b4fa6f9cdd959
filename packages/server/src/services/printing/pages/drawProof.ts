// The proof of one visit: its facts, then signatures and photos.
import { BRAND } from '../../brand';
import { breakLines, drawLines, heightOf } from '../type/lines';
import { LEFT, Letterhead, RIGHT, type Heading } from './Letterhead';
import { STYLES } from './styles';

interface Picture {
  jpeg: Uint8Array;
  caption: string;
}

export interface PrintedProof extends Heading {
  facts: { label: string; value: string }[];
  pictures: Picture[];
}

const VALUE_LEFT = LEFT + 140;
const GAP = 16;
const FRAME = { width: (RIGHT - LEFT - GAP) / 2, height: 180, padding: 6 };
const PICTURE_ROW_HEIGHT = GAP + FRAME.height + 14;

function drawPicture(
  pdf: PDFKit.PDFDocument,
  { jpeg, caption }: Picture,
  x: number,
  y: number
) {
  const { width, height, padding } = FRAME;
  pdf
    .roundedRect(x, y, width, height, 8)
    .lineWidth(0.75)
    .stroke(BRAND.divider)
    .image(Buffer.from(jpeg), x + padding, y + padding, {
      fit: [width - 2 * padding, height - 2 * padding],
      align: 'center',
      valign: 'center',
    });
  drawLines(pdf, breakLines(pdf, caption, STYLES.caption), {
    x,
    y: y + height + 4,
  });
}

export function drawProof(pdf: PDFKit.PDFDocument, proof: PrintedProof) {
  const pages = new Letterhead(pdf, proof);
  for (const { label, value } of proof.facts) {
    const labelLines = breakLines(
      pdf,
      label,
      STYLES.label,
      VALUE_LEFT - LEFT - 8
    );
    pages.addRow(
      breakLines(pdf, value, STYLES.body, RIGHT - VALUE_LEFT),
      { x: VALUE_LEFT, minHeight: heightOf(labelLines) },
      y => drawLines(pdf, labelLines, { x: LEFT, y })
    );
  }
  for (const [index, picture] of proof.pictures.entries()) {
    const column = index % 2;
    pages.makeRoom(PICTURE_ROW_HEIGHT);
    drawPicture(
      pdf,
      picture,
      LEFT + column * (FRAME.width + GAP),
      pages.y + GAP
    );
    if (column === 1) pages.y += PICTURE_ROW_HEIGHT;
  }
  pages.finish();
}
