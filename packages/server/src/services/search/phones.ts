// The spellings of one phone number: with its country code, its trunk zero, or neither.
import { phoneNumbersIn } from '@vanward/shared';
import { withoutLeadingZeros } from './words';

/** Fewer digits are more likely a house number than the end of a phone's. */
export const LEAST_PHONE_END = 4;
/** From here on, a number may begin with a country code even without its plus. */
const LONG_NUMBER = 10;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];

/** Each number's digits, after a plus if it has a country code, and without its extension. */
export const phonesIn = (text: string) =>
  phoneNumbersIn(text).map(({ dialled }) =>
    dialled.replace(/,.*/, '').replace(/^00(?=\d{7})/, '+')
  );

/** What may be left without the country code or trunk zero, and what a stored number may have in their place. An underscore is any digit. */
export function nationalForms(phone: string, digits: string) {
  const significant = withoutLeadingZeros(digits);
  const mayHaveCountry =
    /^(\+|00)/.test(phone) ||
    (significant === digits && digits.length >= LONG_NUMBER);
  return [
    ...(phone.startsWith('0')
      ? [{ rest: significant, leads: ['', '_', '__', '___'] }]
      : []),
    ...(mayHaveCountry ? COUNTRY_CODE_LENGTHS : []).map(length => ({
      rest: withoutLeadingZeros(significant.slice(length)),
      leads: ['', '0', significant.slice(0, length)],
    })),
  ].filter(({ rest }) => rest.length >= LEAST_PHONE_END);
}

function mayBeWrittenAs(phone: string, other: string) {
  const [digits, written] = [phone.replace('+', ''), other.replace('+', '')];
  return (
    digits === written ||
    nationalForms(phone, digits).some(({ rest, leads }) =>
      new RegExp(`^(${leads.join('|').replaceAll('_', '.')})${rest}$`).test(
        written
      )
    )
  );
}

export function isSamePhone(one: string, other: string) {
  const [[a], [b]] = [phonesIn(one), phonesIn(other)];
  return !!a && !!b && (mayBeWrittenAs(a, b) || mayBeWrittenAs(b, a));
}
