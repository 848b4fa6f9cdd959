// The names that the build, the page and the service worker agree on.

/** The build puts every chunk that holds any of the dispatcher's modules here. */
export const DISPATCHER_FOLDER = 'assets/dispatcher/';

/** What a page tells the worker: which parts its member needs, of 'dispatcher' and the languages' codes. */
export interface PartsMessage {
  neededParts: string[];
}
