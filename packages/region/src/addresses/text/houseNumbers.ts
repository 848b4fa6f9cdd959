// House numbers as they are mapped and typed: "12", "12 a", "12-14", "36;38".
import { distinct } from '../lists';
import { fold } from './tokens';

const MAX_RANGE = 20;

export const numberKey = (number: string) =>
  number
    .split(/[-–/;,+&]/)
    .map(fold)
    .join('-')
    .replace(/(?<=\d)-(?=\p{L})|^0+(?=\d)/gu, '');

export const numberValue = (number: string) =>
  Number(/\d{1,8}/.exec(number)?.[0] ?? 0);

/** "12" for "12 1/2" or "12½", which is the door beside it. */
export const wholeOfHalf = (number: string) =>
  /^(\d+)(?:[ -]1\/2| ?½)$/.exec(number)?.[1];

/** The single numbers in "12-14", "3/12" or "39A/B". */
export function numberParts(number: string): string[] {
  const parts = distinct(number.split(/\s*[-–/;,+&]\s*/));
  return parts.map(part =>
    /\d/.test(part) ? part : numberValue(number) + part
  );
}

/** Every door that a mapped number stands for: "3-7" is also 3, 5 and 7. */
export function doorsOf(number: string): string[] {
  if (wholeOfHalf(number)) return [];
  const [low = 0, high = 0] =
    /^(\d+)\s*[-–]\s*(\d+)$/.exec(number)?.slice(1).map(Number) ?? [];
  if (high <= low || high - low > MAX_RANGE) {
    const parts = numberParts(number);
    // In "12-2" and "12/2", the smaller number is a floor or a rear house.
    return /[;,]/.test(number)
      ? parts
      : parts.filter(
          part => numberValue(part) >= Math.min(numberValue(number), 10)
        );
  }
  const step = (high - low) % 2 === 0 ? 2 : 1;
  return Array.from({ length: (high - low) / step + 1 }, (_, index) =>
    String(low + index * step)
  );
}
