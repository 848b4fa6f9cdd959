// Tells the app which font size is set in the browser.
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { BrowserTextScale } from '../src/theme/textScale';

const USUAL_SIZE = 16;

const readScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export default function BrowserFontSize({ children }: { children: ReactNode }) {
  const [scale, setScale] = useState(readScale);
  // No event says that the setting changed, but a box sized by it does.
  const gauge = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => setScale(readScale()));
    if (gauge.current) observer.observe(gauge.current);
    return () => observer.disconnect();
  }, []);
  return (
    <BrowserTextScale value={scale}>
      {children}
      {createPortal(
        <div ref={gauge} style={{ width: '1rem' }} />,
        document.body
      )}
    </BrowserTextScale>
  );
}
