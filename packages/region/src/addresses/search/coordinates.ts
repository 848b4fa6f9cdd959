// Coordinates as they are pasted: decimal, in degrees and minutes, or inside a link to a map.
import type { LatLng } from '../types';

const DECIMAL = String.raw`([-+]?\d{1,3}\.\d+)`;
const DECIMAL_COMMA = String.raw`([-+]?\d{1,3},\d{3,})`;

const PAIRS = [
  String.raw`^(?:geo:|lat\w*[:= ]+)?[(\[]?${DECIMAL}°?\s*[,;/\s]\s*(?:l\w+[:= ]+)?${DECIMAL}°?[)\]]?(?:[;?].*)?$`,
  String.raw`^${DECIMAL_COMMA}\s*[,;\s]\s*${DECIMAL_COMMA}$`,
  // In a link the marker comes before the middle of the view.
  String.raw`^https?:.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`^https?:.*mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`^https?:.*?[@=/]${DECIMAL}(?:,|%2C|/)\+?${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));

const ANGLE = String.raw`(\d{1,3}(?:[.,]\d+|(?=\s?[°º])))\s?[°º]?\s?(?:(\d{1,2}(?:[.,]\d+)?)['′’]\s?)?(?:(\d{1,2}(?:[.,]\d+)?)(?:["″”]|'')\s?)?`;
const COMPASS_PAIRS = [
  `^${ANGLE}[NS][,; ]*${ANGLE}[EW]$`,
  `^[NS] ?${ANGLE}[,; ]*[EW] ?${ANGLE}$`,
].map(pattern => new RegExp(pattern, 'i'));

function numbersIn(text: string, patterns: RegExp[]): number[] | undefined {
  const found = patterns.find(pattern => pattern.test(text))?.exec(text);
  return found
    ?.slice(1)
    .map((digits = '0') => Number(digits.replace(',', '.')));
}

function byCompass(text: string): number[] | undefined {
  const numbers = numbersIn(text, COMPASS_PAIRS);
  const angle = (
    [degrees = 0, minutes = 0, seconds = 0]: number[],
    negative: RegExp
  ) =>
    (degrees + minutes / 60 + seconds / 3600) * (negative.test(text) ? -1 : 1);
  return (
    numbers && [angle(numbers.slice(0, 3), /s/i), angle(numbers.slice(3), /w/i)]
  );
}

export function parseCoordinates(typed: string): LatLng | undefined {
  const text = typed.trim().replaceAll('−', '-');
  const [lat = NaN, lng = NaN] =
    numbersIn(text, PAIRS) ?? byCompass(text) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
