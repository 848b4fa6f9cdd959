// Errors that nothing in the app caught.
import type { UncaughtErrors } from '../types';

const LAST_WORDS_MS = 1000;

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const usualHandler = ErrorUtils.getGlobalHandler();
    // The usual handler ends the app, so the listener first gets a moment to save.
    ErrorUtils.setGlobalHandler((error, fatal) => {
      void Promise.race([
        Promise.allSettled([listener(error)]),
        new Promise<void>(resolve => setTimeout(resolve, LAST_WORDS_MS)),
      ]).then(() => usualHandler(error, fatal));
    });
    return () => ErrorUtils.setGlobalHandler(usualHandler);
  },
};
