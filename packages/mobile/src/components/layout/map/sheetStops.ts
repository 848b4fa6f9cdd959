// The heights at which the sheet over a map rests.
export const SHEET_STOPS = ['low', 'half', 'high'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];

/** As a share of the screen, in the order of `SHEET_STOPS`. */
export const SHEET_SHARES = [0.2, 0.55, 0.9];
