// A route on paper, with room to note the time and take a signature.
import { BRAND } from '../../brand';
import { breakLines, drawLines, heightOf } from '../type/lines';
import { LEFT, Letterhead, RIGHT, type Heading } from './Letterhead';
import { STYLES } from './styles';

export interface PrintedStop {
  number: number;
  address: string;
  details: string;
  /** Urgency, its other half, when its goods are ready, and skills. */
  needs: string;
  notes: string;
  expected: string;
  window: string;
  work: string;
  load: string;
  signOff: string;
  needsSignature: boolean;
}

/** Leaving, the break, a reload or the end. */
export interface PrintedEvent {
  title: string;
  time: string;
}

export interface RunSheet extends Heading {
  rows: (PrintedStop | PrintedEvent)[];
}

const PIN_RADIUS = 11;
const BOX = { width: 124, height: 40 };
const PLACE_LEFT = LEFT + 32;
const BOX_LEFT = RIGHT - BOX.width;
/** Holds "10:30 AM–12:30 PM" on one line. */
const TIMING_WIDTH = 108;
const TIMING_LEFT = BOX_LEFT - TIMING_WIDTH - 8;
const PLACE_WIDTH = TIMING_LEFT - PLACE_LEFT - 12;

function drawStop(pages: Letterhead, stop: PrintedStop) {
  const { pdf } = pages;
  const number = breakLines(pdf, String(stop.number), STYLES.pin);
  const place = [
    ...breakLines(pdf, stop.address, STYLES.leading, PLACE_WIDTH),
    ...breakLines(pdf, stop.details, STYLES.aside, PLACE_WIDTH),
    ...breakLines(pdf, stop.needs, STYLES.detail, PLACE_WIDTH),
    ...breakLines(pdf, stop.notes, STYLES.detail, PLACE_WIDTH),
  ];
  const timing = [
    ...breakLines(pdf, stop.window, STYLES.leading, TIMING_WIDTH),
    ...breakLines(pdf, stop.expected, STYLES.detail, TIMING_WIDTH),
    ...breakLines(pdf, stop.work, STYLES.aside, TIMING_WIDTH),
    ...breakLines(pdf, stop.load, STYLES.detail, TIMING_WIDTH),
  ];
  const minHeight = Math.max(BOX.height, heightOf(timing));
  const signOff = breakLines(
    pdf,
    stop.signOff,
    stop.needsSignature ? STYLES.demand : STYLES.caption,
    BOX.width - 12
  );

  pages.addRow(place, { x: PLACE_LEFT, minHeight }, y => {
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

function drawEvent(pages: Letterhead, event: PrintedEvent) {
  const { pdf } = pages;
  const title = breakLines(pdf, event.title, STYLES.detail, PLACE_WIDTH);
  const time = breakLines(pdf, event.time, STYLES.detail);
  pages.addRow(title, { x: PLACE_LEFT }, y =>
    drawLines(pdf, time, { x: TIMING_LEFT, y })
  );
}

export function drawRunSheet(pdf: PDFKit.PDFDocument, sheet: RunSheet) {
  const pages = new Letterhead(pdf, sheet);
  for (const row of sheet.rows) {
    if ('number' in row) drawStop(pages, row);
    else drawEvent(pages, row);
  }
  pages.finish();
}
