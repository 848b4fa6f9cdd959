// Why a file could not be stored, read or transferred, in words fit to show.
import { t } from '@vanward/shared';
import { ReadableError } from '../helpers/ReadableError';

const messages = () => ({
  'disk-full': t(
    'This device is out of storage. Free some space and try again.'
  ),
  storage: t('The file could not be saved on this device. Try again.'),
  missing: t('The file is no longer on this device.'),
  network: t('The server could not be reached. Check your connection.'),
  refused: t('The server did not send the file. Try again in a moment.'),
  incomplete: t('The download was cut short. Try again.'),
  cancelled: t('The transfer was cancelled.'),
});

export class FileError extends ReadableError {
  override readonly name = 'FileError';
  readonly code: keyof ReturnType<typeof messages>;
  /** The HTTP status of a `refused` download. */
  readonly status?: number;

  constructor(
    code: FileError['code'],
    details: { cause?: unknown; status?: number } = {}
  ) {
    super(messages()[code], { cause: details.cause });
    this.code = code;
    this.status = details.status;
  }
}
