// Why a dispatcher's change cannot be made.
import { MESSAGES } from '../../messages';

type RefusalCode =
  | 'stale'
  | 'stale_route'
  | 'task_closed'
  | 'invalid'
  | 'pair_split'
  | 'drop_before_pickup'
  | 'no_start_place';

export class ChangeRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    /** The input at fault. Without one, the change was made on a board that is out of date. */
    readonly field?: string
  ) {
    super(message);
  }
}

export const invalid = (field: string, message: string) =>
  new ChangeRefusal('invalid', message, field);

export const staleRoute = () =>
  new ChangeRefusal('stale_route', MESSAGES.routeChanged());
