// The pages that every PDF is printed on: a title and the product's mark above, the firm and page number below.
import { t } from '@vanward/shared';
import { BRAND } from '../../brand';
import { breakLines, drawLines, heightOf, type Line } from '../type/lines';
import { STYLES } from './styles';

export interface Heading {
  title: string;
  subtitle: string;
  organisationName: string;
}

/** The edges of the content on A4, in points. */
export const LEFT = 44;
export const RIGHT = 551;
const TOP = 40;
const BOTTOM = 786;
const FOOTER_TOP = 800;

const MARK_SIDE = 20;
const MARK_LEFT = RIGHT - 78;
/** A taller row may run over the end of a page. */
const MAX_UNBROKEN_HEIGHT = 120;

export class Letterhead {
  /** Where the next content goes. */
  y = TOP;
  private readonly headingLines: Line[];

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    private readonly heading: Heading
  ) {
    this.headingLines = [
      ...breakLines(pdf, heading.title, STYLES.title, MARK_LEFT - LEFT - 16),
      ...breakLines(pdf, heading.subtitle, STYLES.subtitle, RIGHT - LEFT),
    ];
    this.turnPage();
  }

  makeRoom(height: number) {
    if (this.y + height > BOTTOM) this.turnPage();
  }

  /** Lines at `x` above a hairline. `drawBeside` adds what stands beside the first of them. */
  addRow(
    lines: Line[],
    { x, minHeight = 0 }: { x: number; minHeight?: number },
    drawBeside: (top: number) => void
  ) {
    const padding = 7;
    const spare = Math.max(0, minHeight - heightOf(lines));
    this.makeRoom(
      padding + Math.min(heightOf(lines) + spare, MAX_UNBROKEN_HEIGHT)
    );
    this.y += padding;
    drawBeside(this.y);
    for (const line of lines) {
      this.makeRoom(line.height);
      drawLines(this.pdf, [line], { x, y: this.y });
      this.y += line.height;
    }
    this.y += spare + padding;
    this.rule(0.75, BRAND.divider);
  }

  /** Numbers the pages, now that their count is known. */
  finish() {
    const { pdf, heading } = this;
    const small = (text: string) =>
      breakLines(pdf, text, STYLES.caption, MARK_LEFT - LEFT);
    const { start, count } = pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      pdf.switchToPage(start + page);
      drawLines(pdf, small(heading.organisationName), {
        x: LEFT,
        y: FOOTER_TOP,
      });
      drawLines(
        pdf,
        small(t('Page {page} of {count}', { page: page + 1, count })),
        {
          x: RIGHT,
          y: FOOTER_TOP,
          anchor: 1,
        }
      );
    }
    pdf.flushPages();
  }

  private turnPage() {
    this.pdf.addPage({ size: 'A4' });
    drawLines(this.pdf, this.headingLines, { x: LEFT, y: TOP });
    this.drawMark();
    this.y = TOP + heightOf(this.headingLines) + 12;
    this.rule(1.5, BRAND.blue);
    this.y += 4;
  }

  private drawMark() {
    const { pdf } = this;
    pdf
      .save()
      .translate(MARK_LEFT, TOP + 4)
      .scale(MARK_SIDE / 64)
      .roundedRect(0, 0, 64, 64, 15)
      .fill(BRAND.blue)
      .path(BRAND.mark)
      .lineWidth(6.5)
      .lineCap('round')
      .lineJoin('round')
      .stroke(BRAND.paper)
      .restore();
    drawLines(pdf, breakLines(pdf, BRAND.name, STYLES.wordmark), {
      x: RIGHT,
      y: TOP + 5.5,
      anchor: 1,
    });
  }

  private rule(thickness: number, colour: string) {
    this.pdf.rect(LEFT, this.y, RIGHT - LEFT, thickness).fill(colour);
  }
}
