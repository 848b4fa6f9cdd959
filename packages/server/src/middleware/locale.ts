// The locale in which a request is answered.
import { DEFAULT_LOCALE, matchLocale, type Locale } from '@vanward/shared';
import type { Request } from 'express';
import { LRUCache } from 'lru-cache';

/** Thousands of polls carry the same few headers. */
const matches = new LRUCache<string, { locale: Locale | null }, Request>({
  max: 200,
  memoMethod: (_header, _stale, { context: request }) => ({
    locale: matchLocale(request.acceptsLanguages()),
  }),
});

/** By Accept-Language. Null if that names nothing that we speak. */
export function askedLocale(request: Request) {
  const header = request.headers['accept-language'];
  return header ? matches.memo(header, { context: request }).locale : null;
}

const localsOf = (request: Request) =>
  request.res!.locals as { locale?: Locale };

/** For when the caller is known, so that even a refusal is in their locale. */
export function answerIn(request: Request, locale: Locale) {
  localsOf(request).locale = locale;
}

export const localeOf = (request: Request) =>
  localsOf(request).locale ?? askedLocale(request) ?? DEFAULT_LOCALE;
