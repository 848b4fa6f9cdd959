// Finds the numbers in a phone field, which people also fill with second numbers and remarks.
import { t } from './i18n/translate';

interface PhoneNumber {
  /** As it was written. */
  label: string;
  /** Digits, with a leading plus and a comma before any extension. */
  dialled: string;
}

const TRUNK_PREFIX = /((?:\+|\b00)\d+\s*)\(0\)/g;
const TIME_OF_DAY = /\b(\d{1,2}-)?\d{1,2}(:\d\d|(\.\d\d)?[ap]m\b)/gi;
const NUMBER =
  /(\(?\+?\d[\d\s()./‐-–-]*)(?:,?\s*(?:ext[a-z]*\.?|x)\s*(\d+))?/gi;

const LEAST_DIGITS = 7;
const LEAST_INTERNATIONAL_DIGITS = 10;
const LEAST_INTERNAL_DIGITS = 3;
/** By E.164. */
const MOST_DIGITS = 15;

const countDigits = (text: string) => text.replace(/^\W*00|\D/g, '').length;

const isWhole = (text: string) =>
  countDigits(text) >=
  (/^\W*?(\+|00)/.test(text) ? LEAST_INTERNATIONAL_DIGITS : LEAST_DIGITS);

/** Two numbers with only a space or a dash between them are about equally long, so they part nearest the middle. */
function halve(run: string) {
  const imbalance = (at: number) =>
    Math.abs(countDigits(run.slice(0, at)) - countDigits(run.slice(at)));
  const [middle] = [...run.matchAll(/\s/g)]
    .map(({ index }) => index)
    .sort((a, b) => imbalance(a) - imbalance(b));
  return middle ? [run.slice(0, middle), run.slice(middle)] : [run];
}

/** A slash or a bracket also follows an area code, so it parts numbers only after a whole one. */
function splitRun(run: string) {
  const parts: string[] = [];
  let current = '';
  for (const piece of run.split(/(?=[/(])/)) {
    if (isWhole(current)) parts.push(current);
    current = isWhole(current) ? piece : current + piece;
  }
  return [...parts, current].flatMap(part =>
    countDigits(part) > MOST_DIGITS ? halve(part) : part
  );
}

function toNumber(written: string, extension?: string): PhoneNumber {
  const label = written.replace(/^[^\d(+]+|\D+$/g, '');
  const digits = label.replace(/[^\d+]/g, '');
  return extension
    ? {
        label: t('{phone} ext. {extension}', { phone: label, extension }),
        dialled: `${digits},${extension}`,
      }
    : { label, dialled: digits };
}

export function phoneNumbersIn(text: string): PhoneNumber[] {
  const runs = text
    .replace(TRUNK_PREFIX, '$1')
    .replace(TIME_OF_DAY, ';')
    .matchAll(NUMBER);
  const found = [...runs].flatMap(([, run = '', extension]) =>
    splitRun(run).map((written, index, all) =>
      toNumber(written, index === all.length - 1 ? extension : undefined)
    )
  );
  // Beside others, a few digits are a remark. Alone, they are an internal number.
  const least = found.length > 1 ? LEAST_DIGITS : LEAST_INTERNAL_DIGITS;
  return found.filter(({ label }) => countDigits(label) >= least);
}
