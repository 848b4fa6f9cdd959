// Words for a failure that are fit to show.
import { t } from '@vanward/shared';
import { FileError } from '../../device/FileError';
import { ApiError } from '../../services/ApiError';
import { TapError } from '../../store/outbox/TapError';

export const errorMessage = (error: unknown) =>
  error instanceof ApiError ||
  error instanceof FileError ||
  error instanceof TapError
    ? error.message
    : t('Something went wrong. Try again.');
