// Words for a failure that are fit to show.
import { FileError } from '../../device/FileError';
import { ApiError } from '../../services/ApiError';
import { TapError } from '../../store/outbox/TapError';

export const errorMessage = (error: unknown) =>
  error instanceof ApiError ||
  error instanceof FileError ||
  error instanceof TapError
    ? error.message
    : 'Something went wrong. Try again.';
