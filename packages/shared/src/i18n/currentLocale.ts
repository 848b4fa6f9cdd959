// The locale in which `t` and every format speak.
import { DEFAULT_LOCALE, type Locale } from './locales';

let current = DEFAULT_LOCALE;

export const currentLocale = () => current;

/** For a thread with one reader at a time: the app, or a worker. The server's main thread uses `inLocale`. */
export function setLocale(locale: Locale) {
  current = locale;
}

type Immediate<Result> = Result extends PromiseLike<unknown> ? never : Result;

/** Words something for one reader. `work` must not await, because other readers' work would run meanwhile. */
export function inLocale<Result>(
  locale: Locale,
  work: () => Result & Immediate<Result>
): Result {
  const outer = current;
  current = locale;
  try {
    return work();
  } finally {
    current = outer;
  }
}

/** Makes something dear, such as a formatter, once for each locale, and gives the current locale's. */
export function perLocale<Made>(make: (locale: Locale) => Made) {
  const made: Partial<Record<Locale, Made>> = {};
  return (): Made => (made[current] ??= make(current));
}
