// A route on paper, with room to note the time and take a signature.
import { BRAND } from '../../brand';
import { breakLines, drawLines } from '../type/lines';
import { LEFT, Letterhead, RIGHT, type Heading } from './Letterhead';
import { STYLES } from './styles';

export interface PrintedStop {
  number: number;
  address: string;
  details: string;
  notes: string;
  window: string;
  work: string;
  load: string;
  signOff: string;
  needsSignature: boolean;
}

export interface RunSheet extends Heading {
  stops: PrintedStop[];
}

const PIN_RADIUS = 11;
const BOX = { width: 124, height: 40 };
const PLACE_LEFT = LEFT + 32;
const BOX_LEFT = RIGHT - BOX.width;
const TIMING_LEFT = BOX_LEFT - 92;
const PLACE_WIDTH = TIMING_LEFT - PLACE_LEFT - 12;

function drawStop(pages: Letterhead, stop: PrintedStop) {
  const { pdf } = pages;
  const number = breakLines(pdf, String(stop.number), STYLES.pin);
  const place = [
    ...breakLines(pdf, stop.address, STYLES.leading, PLACE_WIDTH),
    ...breakLines(pdf, stop.details, STYLES.aside, PLACE_WIDTH),
    ...breakLines(pdf, stop.notes, STYLES.detail, PLACE_WIDTH),
  ];
  const timing = [
    ...breakLines(pdf, stop.window, STYLES.leading),
    ...breakLines(pdf, stop.work, STYLES.aside),
    ...breakLines(pdf, stop.load, STYLES.detail),
  ];
  const signOff = breakLines(
    pdf,
    stop.signOff,
    stop.needsSignature ? STYLES.demand : STYLES.caption
  );

  pages.addRow(place, { x: PLACE_LEFT, minHeight: BOX.height }, y => {
    pdf.circle(LEFT + PIN_RADIUS, y + PIN_RADIUS, PIN_RADIUS).fill(BRAND.blue);
    drawLines(pdf, number, { x: LEFT + PIN_RADIUS, y: y + 4.7, anchor: 0.5 });
    drawLines(pdf, timing, { x: TIMING_LEFT, y });
    pdf
      .roundedRect(BOX_LEFT, y, BOX.width, BOX.height, 6)
      .lineWidth(0.5)
      .stroke(stop.needsSignature ? BRAND.blue : BRAND.secondary);
    drawLines(pdf, signOff, { x: BOX_LEFT + 6, y: y + 3 });
  });
}

export function drawRunSheet(pdf: PDFKit.PDFDocument, sheet: RunSheet) {
  const pages = new Letterhead(pdf, sheet);
  for (const stop of sheet.stops) drawStop(pages, stop);
  pages.finish();
}
