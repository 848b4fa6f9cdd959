// Why a file could not be stored, read or transferred, in words fit to show.

const MESSAGES = {
  'disk-full': 'This device is out of storage. Free some space and try again.',
  storage: 'The file could not be saved on this device. Try again.',
  missing: 'The file is no longer on this device.',
  network: 'The server could not be reached. Check your connection.',
  refused: 'The server did not send the file.',
  incomplete: 'The download was cut short. Try again.',
  cancelled: 'The transfer was cancelled.',
};

export class FileError extends Error {
  override readonly name = 'FileError';
  readonly code: keyof typeof MESSAGES;
  /** The HTTP status of a `refused` download. */
  readonly status?: number;

  constructor(
    code: FileError['code'],
    details: { cause?: unknown; status?: number } = {}
  ) {
    super(MESSAGES[code], { cause: details.cause });
    this.code = code;
    this.status = details.status;
  }
}
