// Draws the app into the page, on the device that an entry point hands in.
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Device } from '../src/device/types';
import BrowserFontSize from './BrowserFontSize';
import PageLanguage from './PageLanguage';
import PageTheme from './PageTheme';
import './page.css';

const FONT_WEIGHTS = [400, 500, 600, 700];
/** Without one, every alphabet's file would be fetched. */
const LATIN_LETTER = 'a';

/** Unasked, a browser lays the first screen out in another font, and only then fetches ours. */
const fetchFonts = () =>
  Promise.allSettled(
    FONT_WEIGHTS.map(weight =>
      // eslint-disable-next-line words/untranslated -- A CSS font.
      document.fonts.load(`${weight} 1em Inter`, LATIN_LETTER)
    )
  );

export function mountApp(device: Device, additions?: ReactNode) {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page needs an element with the id "root".');
  void fetchFonts();
  createRoot(root).render(
    <BrowserFontSize>
      <App device={device}>
        <PageLanguage />
        <PageTheme />
        {additions}
      </App>
    </BrowserFontSize>
  );
}
