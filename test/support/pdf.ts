// Reads a PDF as a viewer would.
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const openPdf = (bytes: Buffer) =>
  getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;

interface CanvasFactory {
  create(
    width: number,
    height: number
  ): { canvas: { toBuffer(mime: string): Buffer } };
}

const LABEL_PRINTER_DPI = 203;

/** One page as a PNG, as coarse as a label printer makes it. */
export async function printPage(bytes: Buffer, number: number) {
  const pdf = await openPdf(bytes);
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: LABEL_PRINTER_DPI / 72 });
  const { canvas } = (pdf.canvasFactory as CanvasFactory).create(
    viewport.width,
    viewport.height
  );
  await page.render({ canvas: canvas as never, viewport }).promise;
  return canvas.toBuffer('image/png');
}

export async function readPdf(bytes: Buffer) {
  const pdf = await openPdf(bytes);
  const pages: string[] = [];
  let imageCount = 0;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    pages.push(items.map(item => ('str' in item ? item.str : '')).join(''));
    const { fnArray } = await page.getOperatorList();
    imageCount += fnArray.filter(
      operator => operator === OPS.paintImageXObject
    ).length;
  }
  return { pages, text: pages.join('\n'), imageCount };
}
