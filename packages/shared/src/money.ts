// Money is whole minor units of the firm's currency, by ISO 4217.
import { data } from 'currency-codes';
import { currentLocale, perLocale } from './i18n/currentLocale';

/** From the standard's own table, since JavaScript engines disagree about some currencies. */
const DECIMALS = new Map(data.map(({ code, digits }) => [code, digits]));

export const CURRENCIES = data.map(({ code, currency }) => ({
  code,
  name: currency,
}));

export const isCurrency = (code: string) => DECIMALS.has(code);

export const decimalsOf = (currency: string) => DECIMALS.get(currency) ?? 2;

export const toMajorUnits = (minor: number, currency: string) =>
  minor / 10 ** decimalsOf(currency);

/** Null for an amount with more decimals than the currency has. */
export function toMinorUnits(major: number, currency: string) {
  const minor = Math.round(major * 10 ** decimalsOf(currency));
  return Math.abs(toMajorUnits(minor, currency) - major) < 1e-7 ? minor : null;
}

/** "240.50", for a field or a spreadsheet. */
export const plainMoney = (minor: number, currency: string) =>
  toMajorUnits(minor, currency).toFixed(decimalsOf(currency));

const moneyFormats = perLocale((): Record<string, Intl.NumberFormat> => ({}));

/** "€240.50". */
export function formatMoney(minor: number, currency: string) {
  const formats = moneyFormats();
  formats[currency] ??= new Intl.NumberFormat(currentLocale(), {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalsOf(currency),
    maximumFractionDigits: decimalsOf(currency),
  });
  return formats[currency].format(toMajorUnits(minor, currency));
}
