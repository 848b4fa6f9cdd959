// Reads and writes an amount of money as it is typed in the current locale.
import {
  decimalsOf,
  moneySchema,
  plainMoney,
  t,
  toMinorUnits,
} from '@vanward/shared';
import { digitsOf, numberOf, writeTypedNumber } from './typedNumber';

/** Null for nothing, and NaN for what is no amount or has too many decimals, as "1.240" euros has in English. */
export function readTypedMoney(typed: string, currency: string) {
  if (typed.trim() === '') return null;
  const decimals = decimalsOf(currency);
  const figure = typed.replace(currency, '').replace(/\p{Sc}/gu, '');
  const digits = digitsOf(figure.trim(), decimals === 3);
  if (!digits || (digits.fraction ?? '').length > decimals) return NaN;
  const minor = toMinorUnits(numberOf(digits), currency);
  return moneySchema.safeParse(minor).data ?? NaN;
}

export const writeTypedMoney = (minor: number, currency: string) =>
  writeTypedNumber(plainMoney(minor, currency));

export const amountHint = (currency: string) =>
  t('Enter an amount such as {amount}', {
    amount: writeTypedMoney(1250, currency),
  });
