// Why a dispatcher's change cannot be made.
import type { Words } from '../../i18n/translate';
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
    readonly words: Words,
    /** The input at fault. Without one, the change was made on a board that is out of date. */
    readonly field?: string
  ) {
    super(words());
  }
}

export const invalid = (field: string, words: Words) =>
  new ChangeRefusal('invalid', words, field);

export const staleRoute = () =>
  new ChangeRefusal('stale_route', MESSAGES.routeChanged);
