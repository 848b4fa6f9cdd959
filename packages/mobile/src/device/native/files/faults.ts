// Turns the native libraries' errors, which carry only text, into typed ones.
import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';
import { FileError } from '../../FileError';

const DISK_FULL =
  /ENOSPC|no space|enough space|out of space|disk is full|SQLITE_FULL/i;

export function toFileError(cause: unknown, otherwise: FileError['code']) {
  if (cause instanceof FileError) return cause;
  return new FileError(
    DISK_FULL.test(String(cause)) ? 'disk-full' : otherwise,
    { cause }
  );
}

export function failStorage(cause: unknown): never {
  throw toFileError(cause, 'storage');
}

/** The document picker rejects when the user backs out. */
export const isCancellation = (error: unknown) =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
