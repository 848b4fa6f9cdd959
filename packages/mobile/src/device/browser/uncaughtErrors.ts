// Errors that nothing in the page caught.
import type { UncaughtErrors } from '../types';

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const listening = new AbortController();
    window.addEventListener(
      'error',
      // Without an error it is only the browser's remark, such as on a busy layout.
      ({ error }) => void (error && listener(error)),
      listening
    );
    window.addEventListener(
      'unhandledrejection',
      ({ reason }) => void listener(reason),
      listening
    );
    return () => listening.abort();
  },
};
