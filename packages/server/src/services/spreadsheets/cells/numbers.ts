// Numbers with either decimal mark: loads, money, durations and coordinates.
import { plainMoney, t, toMinorUnits, type Point } from '@vanward/shared';
import { CellProblem, plain, quote } from './text';

export type DecimalMark = '.' | ',';

/** 1,234 and 1.234 may each be a thousand or so, or one and a bit. */
const TWO_READINGS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/;

/** The mark that a cell shows beyond doubt. */
export const decimalMarkIn = (text = '') =>
  /^-?\d+([.,])(\d{1,2}|\d{4,})$/.exec(text)?.[1] as DecimalMark | undefined;

const decimal = (digits: string) =>
  DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : NaN;

function readNumber(digits: string, mark?: DecimalMark) {
  const doubtful = TWO_READINGS.exec(digits)?.[1];
  if (doubtful && !mark)
    throw new CellProblem(
      t(
        '{cell} could be {large} or about {small}. Write it as a whole number.',
        {
          cell: quote(digits),
          large: digits.replace(doubtful, ''),
          small: Math.round(decimal(digits)),
        }
      )
    );
  const grouping =
    doubtful && doubtful === mark ? undefined : GROUPED.exec(digits)?.[1];
  return decimal(grouping ? digits.replaceAll(grouping, '') : digits);
}

function withUnit(text: string, mark?: DecimalMark) {
  const [, digits = '', unit = ''] =
    /^(.*?) ?(\p{L}*)\.?$/u.exec(plain(text)) ?? [];
  return { amount: readNumber(digits, mark), unit };
}

export function readLoad(text: string, mark?: DecimalMark) {
  // CoopCycle counts each kind of package: "crate=3 box=1".
  const counts = text.match(/(?<=\p{L} ?[=:] ?)\d+(?![.,]?\d)/gu);
  const amount = counts
    ? counts.reduce((sum, count) => sum + Number(count), 0)
    : withUnit(text, mark).amount;
  if (!(amount >= 0))
    throw new CellProblem(
      t('{cell} is not an amount. Use a number such as 3.', {
        cell: quote(text),
      })
    );
  return amount;
}

/** Gives minor units. A sign or code beside the figure must be the firm's own, since nothing is converted. */
export function moneyReader(currency: string, mark?: DecimalMark) {
  const names = (['code', 'symbol', 'narrowSymbol'] as const).map(
    currencyDisplay =>
      plain(
        (0).toLocaleString('en', {
          style: 'currency',
          currency,
          currencyDisplay,
        })
      ).replace(/[\d.\s]/g, '')
  );
  return (text: string) => {
    const [, before = '', digits = '', after = ''] =
      /^([^\d.,]*)(.*\d)(\D*)$/.exec(plain(text)) ?? [];
    const name = (before + after.replace(/^[.,][-–]/, '')).replace(
      /[.\s]/g,
      ''
    );
    const minor = toMinorUnits(readNumber(digits, mark), currency);
    if (minor === null || (name && !names.includes(name)))
      throw new CellProblem(
        t(
          '{cell} is not an amount in {currency}. Use a number such as {example}.',
          { cell: quote(text), currency, example: plainMoney(1250, currency) }
        )
      );
    return minor || null;
  };
}

const KILOS_IN: [RegExp, number][] = [
  [/^(kgs?|kilos?|kilogram\w*)$/i, 1],
  [/^(g|gr|gram\w*)$/i, 0.001],
  [/^(t|tonnes?|tonnen)$/i, 1000],
  [/^(lbs?|pounds?)$/i, 0.45359237],
  [/^(oz|ounces?)$/i, 0.028349523125],
];
const kilosIn = (unit: string) =>
  KILOS_IN.find(([pattern]) => pattern.test(unit))?.[1];

/** The unit of a column such as "Weight (lb)". */
export const weightUnitOf = (heading = '') =>
  heading.match(/[A-Z]?[a-z]+|[A-Z]+/g)?.findLast(kilosIn);

/** In the firm's unit, whichever one the cell or its column names. */
export function readWeight(
  text: string,
  units: { column?: string; firm: string },
  mark?: DecimalMark
) {
  const { amount, unit } = withUnit(text, mark);
  const given = unit || units.column || units.firm;
  const weight =
    given.toLowerCase() === units.firm.toLowerCase()
      ? amount
      : (amount * (kilosIn(given) ?? NaN)) / (kilosIn(units.firm) ?? NaN);
  if (!(weight >= 0))
    throw new CellProblem(
      t('{cell} is not a weight in {unit}. Use a number such as 12.5.', {
        cell: quote(text),
        unit: units.firm,
      })
    );
  return weight;
}

const MINUTES_IN: [RegExp, number][] = [
  [/^(m|mn|mins?|minut\w+)$/, 1],
  [/^(h|hrs?|hours?|std|stunden?|heures?|horas?)$/, 60],
  [/^(s|secs?|seconde?s?|sek|sekunden?|seg|segundos?)$/, 1 / 60],
];
const minutesIn = (unit: string) =>
  MINUTES_IN.find(([pattern]) => pattern.test(unit))?.[1];

/** The minutes in each unit of a column such as "Duration (hours)". */
export const durationUnitOf = (heading = '') =>
  heading
    .toLowerCase()
    .split(/[^a-z]+/)
    .map(minutesIn)
    .findLast(Boolean) ?? 1;

export function readMinutes(
  text: string,
  columnUnit: number,
  mark?: DecimalMark
) {
  const clock =
    /^(\d|0\d) ?(?::|h|hrs?|hours?) ?([0-5]?\d)(?::([0-5]\d)| ?m[a-z]*)?$/.exec(
      plain(text)
    );
  if (clock)
    return Math.round(
      Number(clock[1]) * 60 + Number(clock[2]) + Number(clock[3] ?? 0) / 60
    );
  const { amount, unit } = withUnit(text, mark);
  const minutes = amount * (unit ? (minutesIn(unit) ?? NaN) : columnUnit);
  if (!(minutes >= 0))
    throw new CellProblem(
      t('{cell} is not a duration. Use minutes, such as 15.', {
        cell: quote(text),
      })
    );
  return Math.round(minutes);
}

export function readDegrees(text: string) {
  const [, before, figure = '', after] =
    /^([nsew])? ?(.*?)°? ?([nsew])?$/.exec(plain(text)) ?? [];
  const parts = /^(\d+)° ?([\d.,]+)['′] ?(?:([\d.,]+)(?:"|′′|''))?$/.exec(
    figure
  );
  const degrees = parts
    ? Number(parts[1]) +
      decimal(parts[2]!) / 60 +
      decimal(parts[3] ?? '0') / 3600
    : decimal(figure);
  if (!Number.isFinite(degrees))
    throw new CellProblem(
      t('{cell} is not a coordinate. Use degrees, such as 51.5072.', {
        cell: quote(text),
      })
    );
  return /[sw]/.test(before ?? after ?? '') ? -Math.abs(degrees) : degrees;
}

export function readCoordinates(text: string): Point {
  const pair = plain(text).replace(/^[([]|[)\]]$/g, '');
  const [lat, lng] =
    [/ ?; ?/, /, /, / /, /,/]
      .map(gap => pair.split(gap))
      .find(parts => parts.length === 2) ?? [];
  if (!lat || !lng)
    throw new CellProblem(
      t('{cell} is not a latitude and a longitude, such as 51.5072, -0.1276.', {
        cell: quote(text),
      })
    );
  return { lat: readDegrees(lat), lng: readDegrees(lng) };
}
