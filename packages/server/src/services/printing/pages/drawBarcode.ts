// A barcode as vectors, which stay sharp on any printer.
import bwip from '@bwip-js/node';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Anything longer would need bars too thin for a label printer, and becomes a QR code. */
const FITS_CODE_128 = /^[ -~]{1,24}$/;
/** The clear space that Code 128 needs on each side, in its thinnest bars. */
const QUIET_MODULES = 10;
const WIDEST_MODULE = 1.8;

function drawBars(pdf: PDFKit.PDFDocument, widths: number[], box: Box) {
  const modules = widths.reduce((sum, width) => sum + width, 0);
  const unit = Math.min(
    WIDEST_MODULE,
    box.width / (modules + 2 * QUIET_MODULES)
  );
  let x = box.x + (box.width - modules * unit) / 2;
  for (const [index, width] of widths.entries()) {
    if (index % 2 === 0) pdf.rect(x, box.y, width * unit, box.height);
    x += width * unit;
  }
}

function drawSquares(
  pdf: PDFKit.PDFDocument,
  cells: number[],
  side: number,
  box: Box
) {
  const unit = box.height / side;
  const left = box.x + (box.width - box.height) / 2;
  for (const [index, dark] of cells.entries())
    if (dark)
      pdf.rect(
        left + (index % side) * unit,
        box.y + Math.floor(index / side) * unit,
        unit,
        unit
      );
}

export function drawBarcode(pdf: PDFKit.PDFDocument, code: string, box: Box) {
  for (const symbol of bwip.raw(
    FITS_CODE_128.test(code) ? 'code128' : 'qrcode',
    code,
    ''
  )) {
    if ('sbs' in symbol) drawBars(pdf, symbol.sbs, box);
    else drawSquares(pdf, symbol.pixs, symbol.pixx, box);
  }
  pdf.fill('black');
}
