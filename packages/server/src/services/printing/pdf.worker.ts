// Draws PDFs on a thread, away from the event loop.
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { drawProof, type PrintedProof } from './pages/drawProof';
import { drawRunSheet, type RunSheet } from './pages/drawRunSheet';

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

export const proof = (content: PrintedProof) =>
  makePdf(content.title, pdf => drawProof(pdf, content));

export const runSheets = (sheets: RunSheet[]) =>
  makePdf('Run sheets', pdf => {
    for (const sheet of sheets) drawRunSheet(pdf, sheet);
  });
