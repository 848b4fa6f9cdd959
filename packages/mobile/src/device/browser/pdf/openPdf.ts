// Opens a PDF with pdf.js, using only files that ship with the app.
import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import dingbatsUrl from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb?url';
import symbolUrl from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb?url';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm?url';
import openJpegUrl from 'pdfjs-dist/wasm/openjpeg.wasm?url';

GlobalWorkerOptions.workerSrc = workerUrl;
// It starts with this module and stays, so a document opened later needs no network.
const worker = new PDFWorker();

/** Scanners' image formats, and the two standard fonts that no system supplies. */
const ASSET_URLS: Record<string, string> = {
  'jbig2.wasm': jbig2Url,
  'openjpeg.wasm': openJpegUrl,
  'FoxitDingbats.pfb': dingbatsUrl,
  'FoxitSymbol.pfb': symbolUrl,
};

class BundledAssets {
  async fetch({ filename }: { filename: string }) {
    const url = ASSET_URLS[filename];
    if (!url) throw new Error(`${filename} is not bundled.`);
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

export const openPdf = (data: ArrayBuffer) =>
  getDocument({
    data,
    worker,
    isEvalSupported: false,
    WasmFactory: BundledAssets,
    StandardFontDataFactory: BundledAssets,
  }).promise;
