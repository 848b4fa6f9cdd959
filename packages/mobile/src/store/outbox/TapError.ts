// A tap that was left undone, with the reason in words fit to show.
export class TapError extends Error {
  override readonly name = 'TapError';
}
