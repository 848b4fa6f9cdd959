// The phone's time zone, read before the polyfill replaces the only API that knows it.
export const phoneZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
