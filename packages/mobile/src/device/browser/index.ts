// The device that the browser app runs on.
import type { Device } from '../types';
import { readCatalogues } from './catalogues';
import { connectivity } from './connectivity';
import { files } from './files';
import { readInfo } from './info';
import { links } from './links';
import { location } from './location';
import { notices } from './notices';
import PdfPages from './pdf/PdfPages';
import { pickers } from './pickers';
import VideoScanner from './scanner/VideoScanner';
import { secrets, storage } from './storage';
import { uncaughtErrors } from './uncaughtErrors';
import CodeCells from './views/CodeCells';
import DateInput from './views/DateInput';
import LazyMap from './views/LazyMap';
import SignatureCanvas from './views/SignatureCanvas';
import TimeInput from './views/TimeInput';

export function createBrowserDevice(): Device {
  // Read once, as a page that is closing may be told other ones.
  const languages = [...navigator.languages];
  return {
    serverUrl: window.location.origin,
    languages: () => languages,
    MapView: LazyMap,
    PdfView: PdfPages,
    loadPdfView: () => import('./pdf/openPdf'),
    SignaturePad: SignatureCanvas,
    Scanner: VideoScanner,
    DatePicker: DateInput,
    TimePicker: TimeInput,
    CodeInput: CodeCells,
    location,
    files,
    pickers,
    connectivity,
    notices,
    links,
    storage,
    secrets,
    uncaughtErrors,
    readInfo,
    readCatalogues,
  };
}
