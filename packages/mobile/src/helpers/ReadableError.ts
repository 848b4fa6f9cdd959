// A failure whose message is fit to show.
export class ReadableError extends Error {}
