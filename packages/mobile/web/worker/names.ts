// The names that the build, the page and the service worker agree on.

/** The build puts every chunk that holds any of the dispatcher's modules here. */
export const DISPATCHER_FOLDER = 'assets/dispatcher/';

/** What the page of a dispatcher, and of a driver, tells the worker. */
export const KEEP_DISPATCHER_CODE = 'keep dispatcher code';
export const DROP_DISPATCHER_CODE = 'drop dispatcher code';
