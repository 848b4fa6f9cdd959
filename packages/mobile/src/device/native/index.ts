// The device that the phone app runs on.
import type { Device } from '../types';
import { readCatalogues } from './catalogues';
import { connectivity } from './connectivity';
import { files } from './files';
import { readInfo } from './info';
import { languages } from './languages';
import { links } from './links';
import { location } from './location';
import GoogleMap from './map/GoogleMap';
import SketchMap from './map/SketchMap';
import { notices } from './notices';
import { pickers } from './pickers';
import { loadFormats } from './polyfills/loadFormats';
import { secrets, storage } from './storage';
import { uncaughtErrors } from './uncaughtErrors';
import CameraScanner from './views/CameraScanner';
import CodeBoxes from './views/CodeBoxes';
import { DateButton, TimeButton } from './views/DateTimeButtons';
import PdfDocument from './views/PdfDocument';
import SignatureWebView from './views/SignatureWebView';

/** What MainActivity and AppDelegate pass to the root component. */
export interface BuildSettings {
  hasGoogleMapsKey?: boolean;
}

export function createNativeDevice({
  hasGoogleMapsKey,
}: BuildSettings): Device {
  return {
    serverUrl: null,
    languages,
    loadFormats,
    MapView: hasGoogleMapsKey ? GoogleMap : SketchMap,
    PdfView: PdfDocument,
    SignaturePad: SignatureWebView,
    Scanner: CameraScanner,
    DatePicker: DateButton,
    TimePicker: TimeButton,
    CodeInput: CodeBoxes,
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
