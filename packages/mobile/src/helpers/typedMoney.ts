// Reads an amount of money as it is typed.
import {
  decimalsOf,
  moneySchema,
  plainMoney,
  toMinorUnits,
} from '@vanward/shared';

/** Null for nothing, and NaN for what is no amount or has too many decimals, as "1.240" has in euros. */
export function readTypedMoney(typed: string, currency: string) {
  if (typed.trim() === '') return null;
  const decimals = decimalsOf(currency);
  const whole = String.raw`\d*|[1-9]\d{0,2}(?:,\d{3})+?`;
  const match = new RegExp(
    String.raw`^(${whole})(?:[.,](\d{0,${decimals}}))?$`
  ).exec(typed.replace(/[\s'’\p{Sc}]/gu, ''));
  if (!match) return NaN;
  const major = Number(`${match[1]?.replaceAll(',', '')}.${match[2] ?? ''}`);
  return moneySchema.safeParse(toMinorUnits(major, currency)).data ?? NaN;
}

export const amountHint = (currency: string) =>
  `Enter an amount such as ${plainMoney(1250, currency)}`;
