// The heights at which the sheet over a map rests.
export const SHEET_STOPS = ['low', 'half', 'high'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];

/** As shares of the map's height. */
export const LOW_SHARE = 0.2;
export const HALF_SHARE = 0.55;

/** The raised sheet leaves the overlay's first row in view. */
const FIRST_ROW = 74;

/** In the order of `SHEET_STOPS`, for a map of that height below that safe edge. */
export function snapPointsFor(height: number, safeTop: number) {
  const high = Math.max(HALF_SHARE + 0.1, 1 - (safeTop + FIRST_ROW) / height);
  return [LOW_SHARE, HALF_SHARE, high].map(share => `${share * 100}%`);
}
