// A tap that was left undone, with the reason in words fit to show.
import { ReadableError } from '../../helpers/ReadableError';

export class TapError extends ReadableError {
  override readonly name = 'TapError';
}
