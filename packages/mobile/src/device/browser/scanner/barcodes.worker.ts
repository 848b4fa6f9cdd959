// Reads the barcodes in each picture that it is sent, away from the page's own thread.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// The library would otherwise fetch its WebAssembly from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

self.addEventListener('message', ({ data }: MessageEvent<ImageData>) => {
  // Plain text is what a phone's camera and a keyboard scanner give.
  // eslint-disable-next-line words/untranslated -- The library's name for it.
  readBarcodes(data, { textMode: 'Plain' }).then(
    found => self.postMessage(found.map(({ text }) => text)),
    reportError
  );
});
