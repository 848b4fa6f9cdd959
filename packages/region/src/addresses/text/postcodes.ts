// Postcodes of any country, recognised by their shape.

/** British, Canadian and Irish. */
const LETTERED = String.raw`[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}|[a-z]\d[a-z] ?\d[a-z]\d|[a-z]\d[\dw] ?[a-z][a-z\d]{3}`;
const NUMBERED = String.raw`(?:[a-z]{1,3}-)?(?:\d{5}-\d{4}|\d{2,5}-\d{3}|\d{3}-\d{4}|\d{3} \d{2}|\d{4} ?[a-z]{2}|\d{4,9})`;
const DISTRICT = String.raw`[a-z]{1,2}\d[a-z\d]?`;

const standingAlone = (pattern: string) =>
  new RegExp(String.raw`(?<![\p{L}\d#])(?:${pattern})(?![\p{L}\d])`, 'giu');

/** These cannot be mistaken for house numbers. */
export const LETTERED_POSTCODE = standingAlone(LETTERED);
export const POSTCODE = standingAlone(`${LETTERED}|${NUMBERED}`);
/** Also "SW1", which is a postcode only where the map knows it. */
export const POSSIBLE_POSTCODE = standingAlone(
  `${LETTERED}|${NUMBERED}|${DISTRICT}`
);

/** The part that names a district: "21201" of "21201-4321", "sw1a" of "SW1A 1AA". */
export function postcodeKey(postcode: string): string {
  const code = postcode.toLowerCase().replace(/^[a-z]{1,3}-|\s/g, '');
  const district =
    /^(\d{4,5})(?:-\d+|[a-z]{2})$/.exec(code) ??
    /^(\d{5})\d{3,4}$/.exec(code) ??
    /^([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}$/.exec(code) ??
    /^([a-z]\d\w)\w{3,4}$/.exec(code);
  // Spreadsheets drop leading zeros.
  return (district?.[1] ?? code.replaceAll('-', '')).replace(/^0+/, '');
}

/** What a postcode shares with those around it: "69###" or "sw". */
export function postcodeStem(key: string): string {
  return /^[a-z]+/.exec(key)?.[0] ?? key.slice(0, 2).padEnd(key.length, '#');
}
