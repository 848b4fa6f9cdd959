// The heights at which the sheet over a map rests.
export const SHEET_STOPS = ['low', 'half', 'high'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];

/** As shares of the map's height. */
export const LOW_SHARE = 0.2;
const HALF_SHARE = 0.55;
/** The sheet cannot tell two stops of the same height apart. */
const LEAST_GAP = 0.01;

const FIRST_ROW = 74;

/** The raised sheet's share of a map of that height, which leaves the overlay's first row in view. */
export const shareBelowFirstRow = (height: number, safeTop: number) =>
  Math.max(HALF_SHARE + 0.1, 1 - (safeTop + FIRST_ROW) / height);

/** Each stop's share of the map's height. The lower ones give way to a low top. */
export function sheetShares(high: number): Record<SheetStop, number> {
  const half = Math.min(HALF_SHARE, high - LEAST_GAP);
  return { low: Math.min(LOW_SHARE, half - LEAST_GAP), half, high };
}
