// A form brings a fault into view by focusing its text box. A fault with no box may lie out of sight, or have no field at all.
import type { FieldError, FieldErrors } from 'react-hook-form';

// A field may itself be named `message`.
const isFault = (node: object): node is FieldError =>
  'message' in node && typeof node.message === 'string';

function faultsIn(node: unknown): FieldError[] {
  if (!node || typeof node !== 'object') return [];
  return isFault(node) ? [node] : Object.values(node).flatMap(faultsIn);
}

/** The first fault's words, unless some fault's field can take the focus. */
export function unfocusedFault(errors: FieldErrors) {
  const faults = faultsIn(errors);
  return faults.some(({ ref }) => ref?.focus) ? undefined : faults[0]?.message;
}
