// Reads a number as it is typed, or as the app itself prints it.
const GROUPED = /^-?[1-9]\d{0,2}([,\s]\d{3})+(\.\d+)?$/;

/** Null for nothing, and NaN for what is no number. Only commas or spaces between thousands are dropped, so "1,2" is refused. */
export function readTypedNumber(typed: string) {
  const text = typed.trim();
  if (text === '') return null;
  return Number(GROUPED.test(text) ? text.replace(/[,\s]/g, '') : text);
}

/** Many phones' decimal keypads have only a comma. */
export const readTypedDecimal = (typed: string) =>
  readTypedNumber(GROUPED.test(typed.trim()) ? typed : typed.replace(',', '.'));
