// Durable local files, their transfer, and picking new ones.

/** Temporary: upload it now, or keep it with `files.savePicked`. */
export interface PickedFile {
  fileName: string;
  mime: string;
  sizeBytes: number;
  /** Displayable in an `Image`. */
  uri: string;
}

export interface StoredFile {
  /** Relative, with an extension, such as 'proof/1234.png'. */
  name: string;
  mime: string;
}

export interface Transfer {
  /** Absolute. */
  url: string;
  headers?: Record<string, string>;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface Download extends Transfer {
  name: string;
  /** When given, a file of any other size is refused as `incomplete`. */
  sizeBytes?: number;
}

export interface Export extends Transfer {
  fileName: string;
  mime: string;
}

export interface Upload extends Transfer {
  /** Sent as the part `file`, after the fields. */
  file: StoredFile | PickedFile;
  fields?: Record<string, string>;
}

export interface UploadAnswer {
  status: number;
  /** The parsed JSON, or null when the answer was not JSON. */
  body: unknown;
}

/** Every failure is a `FileError`. */
export interface Files {
  savePng(name: string, base64: string): Promise<void>;
  savePicked(name: string, file: PickedFile): Promise<void>;
  exists(name: string): Promise<boolean>;
  /** The full names of the files directly in a folder, such as 'proof'. */
  list(folder: string): Promise<string[]>;
  /** A file that is already gone is no failure. */
  remove(name: string): Promise<void>;
  /** Displayable in an `Image` until the app restarts; never store it. */
  uri(name: string): Promise<string>;
  /** The file appears under its name only if the whole of it arrived. */
  download(request: Download): Promise<void>;
  /** Resolves with any answer, 4xx and 5xx too; rejects when there was none. */
  upload(request: Upload): Promise<UploadAnswer>;
  /** Downloads a file and hands it to the user to open, save or share. */
  handOver(request: Export): Promise<void>;
}

export type PickResult =
  /** `leftOut` has a sentence for each chosen file that could not be read. */
  | {
      status: 'picked';
      files: [PickedFile, ...PickedFile[]];
      leftOut: string[];
    }
  | { status: 'cancelled' }
  /** `message` is ready to show. */
  | { status: 'denied' | 'failed'; message: string };

/** None rejects. Call them straight from a press, as browsers demand. */
export interface Pickers {
  /** One or more PDFs or images. */
  documents(): Promise<PickResult>;
  /** One or more photos from the library, scaled down for upload. */
  images(): Promise<PickResult>;
  camera(): Promise<PickResult>;
  /** One CSV or Excel file. */
  spreadsheet(): Promise<PickResult>;
  /** Where files can be dragged onto the app. Gives a function that stops watching. */
  watchDrops?(
    onHover: (hovering: boolean) => void,
    onDrop: (file: PickedFile) => void
  ): () => void;
}
