// Refusals that reach the caller with their status and cause.
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: {
      fields?: Record<string, string>;
      retryAfterS?: number;
      cause?: unknown;
    } = {}
  ) {
    super(message, { cause: details.cause });
  }
}

/** Also for what belongs to another organisation, which must look as if it did not exist. */
export const notFound = (thing: string) =>
  new ApiError(404, 'not_found', `That ${thing} does not exist`);

export const conflict = (code: string, message: string) =>
  new ApiError(409, code, message);

/** Well-formed input that breaks a rule; forms show the message beside `field`. */
export const invalidField = (field: string, message: string) =>
  new ApiError(422, 'invalid', message, { fields: { [field]: message } });
