// Refusals that reach the caller with their status and cause.
import {
  inLocale,
  t,
  type ErrorBody,
  type Locale,
  type Words,
} from '@vanward/shared';

type Worded = Omit<ErrorBody['error'], 'code'>;

const mapFields = <From, To>(
  fields: Record<string, From> | undefined,
  convert: (value: From) => To
) =>
  fields &&
  Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [field, convert(value)])
  );

/** Its words wait until the answer is written, when the caller's locale is in force. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly words: Words,
    readonly details: {
      fields?: Record<string, Words>;
      retryAfterS?: number;
      cause?: unknown;
    } = {}
  ) {
    super(words(), { cause: details.cause });
  }

  wordedIn(locale: Locale): Worded {
    return inLocale(locale, () => ({
      message: this.words(),
      fields: mapFields(this.details.fields, words => words()),
    }));
  }
}

/** For a refusal that is in its caller's locale already. */
export const alreadyWorded = (
  status: number,
  code: string,
  { message, fields }: Worded
) =>
  new ApiError(status, code, () => message, {
    fields: mapFields(fields, text => () => text),
  });

const NOT_FOUND = {
  account: () => t('That account does not exist'),
  address: () => t('That address does not exist'),
  client: () => t('That client does not exist'),
  delivery: () => t('That delivery is not in the log'),
  document: () => t('That document does not exist'),
  driver: () => t('That driver does not exist'),
  file: () => t('That file does not exist'),
  import: () => t('That import does not exist'),
  invite: () => t('That invite does not exist'),
  key: () => t('That key does not exist'),
  link: () => t('This link has expired or was withdrawn'),
  member: () => t('That member does not exist'),
  pin: () => t('That pin is not remembered'),
  plan: () => t('That plan does not exist'),
  standingOrder: () => t('That standing order does not exist'),
  task: () => t('That task does not exist'),
  webhook: () => t('That webhook does not exist'),
};

/** Also for what belongs to another organisation, which must look as if it did not exist. */
export const notFound = (thing: keyof typeof NOT_FOUND) =>
  new ApiError(404, 'not_found', NOT_FOUND[thing]);

export const conflict = (code: string, words: Words) =>
  new ApiError(409, code, words);

/** Well-formed input that breaks a rule; forms show the message beside `field`. */
export const invalidField = (field: string, words: Words) =>
  new ApiError(422, 'invalid', words, { fields: { [field]: words } });
