// Draws PDFs on a thread, away from the event loop.
import { setLocale, t, type Locale, type Words } from '@vanward/shared';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { addCatalogues } from '../../catalogues';
import { BRAND } from '../brand';
import { drawLabels, type PrintedLabels } from './pages/drawLabels';
import { drawProof, type PrintedProof } from './pages/drawProof';
import { drawRunSheet, type RunSheet } from './pages/drawRunSheet';

addCatalogues();

interface PrintJob<Content> {
  locale: Locale;
  content: Content;
  /** Shared with the server, which sets it once nobody wants the PDF. */
  stop: Int8Array;
}

function makePdf(
  locale: Locale,
  title: Words,
  draw: (pdf: PDFKit.PDFDocument) => void
) {
  setLocale(locale);
  const pdf = new PdfDocument({
    autoFirstPage: false,
    bufferPages: true,
    lang: locale,
    info: { Title: title(), Creator: BRAND.name },
  });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export const proof = ({ locale, content }: PrintJob<PrintedProof>) =>
  makePdf(
    locale,
    () => content.title,
    pdf => drawProof(pdf, content)
  );

export const runSheets = ({ locale, content, stop }: PrintJob<RunSheet[]>) =>
  makePdf(
    locale,
    () => t('Run sheets'),
    pdf => {
      for (const sheet of content)
        if (!Atomics.load(stop, 0)) drawRunSheet(pdf, sheet);
    }
  );

export const labels = ({ locale, content, stop }: PrintJob<PrintedLabels>) =>
  makePdf(
    locale,
    () => t('Labels'),
    pdf => drawLabels(pdf, content, () => Atomics.load(stop, 0) === 1)
  );
