// One page of a PDF. It holds its pixels only while in view, so long files fit in memory.
import { t } from '@vanward/shared';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PAPER } from '../../common/signature';

/** Sharp enough to pinch into small print. */
const PIXELS_PER_PAGE = 4_500_000;
const A4_SHAPE = 210 / 297;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  onError: () => void;
}

async function drawPage(pdf: PDFDocumentProxy, pageNumber: number) {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.sqrt(PIXELS_PER_PAGE / (width * height)),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  Object.assign(canvas.style, { display: 'block', width: '100%' });
  const [{ items }] = await Promise.all([
    page.getTextContent(),
    page.render({ canvas, viewport }).promise,
  ]);
  // Screen readers read a canvas's content.
  canvas.textContent = items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ');
  page.cleanup();
  return canvas;
}

export default function PdfPage({ pdf, pageNumber, onError }: PdfPageProps) {
  const sheetRef = useRef<HTMLDivElement>(null);
  const [inView, setInView] = useState(false);
  const [shape, setShape] = useState(A4_SHAPE);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const observer = new IntersectionObserver(entries =>
      setInView(Boolean(entries.at(-1)?.isIntersecting))
    );
    if (sheetRef.current) observer.observe(sheetRef.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const sheet = sheetRef.current;
    if (!inView || !sheet) return;
    let wanted = true;
    drawPage(pdf, pageNumber).then(
      canvas => {
        if (!wanted) return;
        setShape(canvas.width / canvas.height);
        sheet.replaceChildren(canvas);
      },
      () => wanted && handleError()
    );
    return () => {
      wanted = false;
      sheet.replaceChildren();
    };
  }, [pdf, pageNumber, inView]);

  return (
    <div
      ref={sheetRef}
      role="group"
      aria-label={t('Page {page} of {pages}', {
        page: pageNumber,
        pages: pdf.numPages,
      })}
      style={{ aspectRatio: shape, flexShrink: 0, background: PAPER }}
    />
  );
}
