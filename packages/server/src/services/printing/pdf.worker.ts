// Draws PDFs on a thread, away from the event loop.
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { drawLabels, type PrintedLabels } from './pages/drawLabels';
import { drawProof, type PrintedProof } from './pages/drawProof';
import { drawRunSheet, type RunSheet } from './pages/drawRunSheet';

interface PrintJob<Content> {
  content: Content;
  /** Shared with the server, which sets it once nobody wants the PDF. */
  stop: Int8Array;
}

function makePdf(title: string, draw: (pdf: PDFKit.PDFDocument) => void) {
  const pdf = new PdfDocument({
    autoFirstPage: false,
    bufferPages: true,
    info: { Title: title, Creator: 'Vanward' },
  });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export const proof = ({ content }: PrintJob<PrintedProof>) =>
  makePdf(content.title, pdf => drawProof(pdf, content));

export const runSheets = ({ content, stop }: PrintJob<RunSheet[]>) =>
  makePdf('Run sheets', pdf => {
    for (const sheet of content)
      if (!Atomics.load(stop, 0)) drawRunSheet(pdf, sheet);
  });

export const labels = ({ content, stop }: PrintJob<PrintedLabels>) =>
  makePdf('Labels', pdf =>
    drawLabels(pdf, content, () => Atomics.load(stop, 0) === 1)
  );
