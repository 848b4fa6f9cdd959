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

/** Takes PDF's own rectangles, in modules. One write for all of them is much quicker than a call for each. */
function fillModules(
  pdf: PDFKit.PDFDocument,
  rectangles: string[],
  module: Box
) {
  pdf
    .save()
    .transform(module.width, 0, 0, module.height, module.x, module.y)
    .addContent(rectangles.join(' '))
    .fill('black')
    .restore();
}

function drawBars(pdf: PDFKit.PDFDocument, widths: number[], box: Box) {
  const bars = [];
  let modules = 0;
  for (const [index, width] of widths.entries()) {
    if (index % 2 === 0) bars.push(`${modules} 0 ${width} 1 re`);
    modules += width;
  }
  const width = Math.min(
    WIDEST_MODULE,
    box.width / (modules + 2 * QUIET_MODULES)
  );
  fillModules(pdf, bars, {
    ...box,
    width,
    x: box.x + (box.width - modules * width) / 2,
  });
}

function drawSquares(
  pdf: PDFKit.PDFDocument,
  cells: number[],
  side: number,
  box: Box
) {
  const squares = cells.flatMap((dark, index) =>
    dark ? `${index % side} ${Math.floor(index / side)} 1 1 re` : []
  );
  const unit = box.height / side;
  fillModules(pdf, squares, {
    x: box.x + (box.width - box.height) / 2,
    y: box.y,
    width: unit,
    height: unit,
  });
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
}
