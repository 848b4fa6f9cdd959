// The one error that any call to the server can end in.
import { errorSchema, t } from '@vanward/shared';
import { ReadableError } from '../helpers/ReadableError';

export class ApiError extends ReadableError {
  override name = 'ApiError';
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  /** A message for each field at fault, by its dotted path. */
  readonly fields: Record<string, string>;

  /** Takes the server's answer, which a proxy may have replaced with anything. */
  constructor(status: number, body?: unknown) {
    const error = errorSchema.safeParse(body).data?.error;
    super(
      error?.message ??
        (status === 0
          ? t(
              'The server could not be reached. Check your connection and try again.'
            )
          : t('The server could not answer. Try again in a moment.'))
    );
    this.status = status;
    this.code = error?.code ?? 'unreachable';
    this.fields = error?.fields ?? {};
  }

  /** The same call may well succeed later. */
  get retryable() {
    return (
      this.code === 'unreachable' || this.status === 429 || this.status >= 500
    );
  }
}

/** A write that went unanswered however often it was sent, so nobody knows whether it was made. */
export class UnconfirmedError extends ApiError {
  constructor() {
    super(0);
    this.message = t(
      'The server could not be reached, so this is not confirmed. Check your connection and try again; it will not be done twice.'
    );
  }
}
