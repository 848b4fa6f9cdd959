// The colour by which a driver is known on pins, lines, lists and the calendar.

/** All carry white text, and neighbours are far apart in hue. Pure red is left for trouble. */
export const DRIVER_COLOURS = [
  '#2563EB',
  '#C2500A',
  '#0B8276',
  '#9340E0',
  '#CF2A78',
  '#4D7F0F',
  '#087BA8',
  '#96690A',
  '#5B54E8',
  '#B92CC0',
  '#A35547',
  '#15843F',
] as const;

export const UNASSIGNED_COLOUR = '#6E6E74';

/** Takes a member's `colourIndex`; without one, the grey of unassigned work. */
export const driverColour = (colourIndex?: number | null): string =>
  DRIVER_COLOURS[(colourIndex ?? NaN) % DRIVER_COLOURS.length] ??
  UNASSIGNED_COLOUR;
