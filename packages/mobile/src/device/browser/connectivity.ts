// Whether the browser has a network.
import type { Connectivity } from '../types';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    const report = () => {
      if (!signal.aborted) listener(navigator.onLine);
    };
    window.addEventListener('online', report, { signal });
    window.addEventListener('offline', report, { signal });
    queueMicrotask(report);
    return () => subscription.abort();
  },
};
