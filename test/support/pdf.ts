// Reads a PDF as a viewer would.
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

export async function readPdf(bytes: Buffer) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 })
    .promise;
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
