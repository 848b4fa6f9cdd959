// Creates a form's one record, though an answer may be lost and the form edited before the next try.
import { changedFields } from '../helpers/differences';
import { ApiError } from './ApiError';

/**
 * The server answers a known id with what it first stored. So an unanswered creation
 * is repeated exactly, and the caller sends the later `edits` as a change.
 */
export function createOnce<Values extends object>(
  onMayExistChange?: (mayExist: boolean) => void
) {
  let sent: Values | undefined;
  return async <Created>(
    values: Values,
    send: (values: Values) => Promise<Created>
  ) => {
    const first = (sent ??= values);
    onMayExistChange?.(true);
    try {
      return {
        created: await send(first),
        edits: changedFields(first, values),
      };
    } catch (error) {
      if (error instanceof ApiError && !error.retryable) {
        sent = undefined;
        onMayExistChange?.(false);
      }
      throw error;
    }
  };
}
