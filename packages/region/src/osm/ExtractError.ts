// A fault in the operator's map file, worded so that they can put it right.

export class ExtractError extends Error {
  override name = 'ExtractError';
}
