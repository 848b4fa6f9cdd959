// Words for a failure that are fit to show.
import { t } from '@vanward/shared';
import { ReadableError } from '../ReadableError';

export const errorMessage = (error: unknown) =>
  error instanceof ReadableError
    ? error.message
    : t('Something went wrong. Try again.');
