// Numbers as the current locale writes them.
import { perLocale } from './currentLocale';

const formatter = (options?: Intl.NumberFormatOptions) =>
  perLocale(locale => new Intl.NumberFormat(locale, options));

const grouped = formatter();
const tenths = formatter({
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});
const exact = formatter({ useGrouping: false, maximumSignificantDigits: 15 });
const percent = formatter({ style: 'percent' });

/** "1,200" or "12.5". */
export const formatCount = (count: number) => grouped().format(count);

/** With every digit and no grouping, as a meter reading needs: "10432.125". */
export const formatExact = (value: number) => exact().format(value);

/** Always one decimal: "4.0". */
export const formatTenths = (value: number) => tenths().format(value);

/** Takes a share of 1: 0.25 is "25%". */
export const formatPercent = (share: number) => percent().format(share);
