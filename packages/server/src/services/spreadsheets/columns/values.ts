// What a cell looks like, by which a column is judged beside its heading.
import { readDay, readSpan, readTime, windowsIn } from '../cells/moments';
import { readCoordinates, readDegrees, readMinutes } from '../cells/numbers';
import { CellProblem } from '../cells/text';

export type ValueTest = (value: string) => unknown;

/** Any leap year will do, since only the shape of a date matters here. */
const SOME_DAY = '2024-01-01';
/** Longer than this, "09:00" is more likely a time of day. */
const LONGEST_CLOCK_DURATION_MIN = 300;

export const mostly = (values: string[], test: ValueTest) =>
  values.filter(test).length > values.length / 2;

const reads =
  (read: ValueTest): ValueTest =>
  value => {
    try {
      return read(value);
    } catch (error) {
      if (error instanceof CellProblem) return false;
      throw error;
    }
  };

export const hasLetters = (value: string) => /\p{L}/u.test(value);
export const hasDigits = (value: string) => /\d/.test(value);
export const hasCents = (value: string) =>
  /\d[.,]\d\d?(?![\d.,])|\p{Sc}/u.test(value);
const isNumber = (value: string) => /^-?\d+([.,]\d+)?$/.test(value);

/** As a spreadsheet's count of days, 39600 is in 2008, so it is more likely something else. */
export const isDate = reads(
  value => !/^(3\d|4[0-3])\d{3}$/.test(value) && readDay(value, SOME_DAY)
);
/** A bare number may be a spreadsheet's count of days, but nothing in it says so. */
export const looksLikeDate = (value: string) =>
  !isNumber(value) && isDate(value);

/** 540 and 39600 may be minutes or seconds since midnight, or a duration. */
export const isTime = reads(
  value => !/^(\d{3}|\d{5})$/.test(value) && readTime(value, SOME_DAY)
);
/** A lone 10:31:22 is when something happened. */
export const isWindow = reads(
  value =>
    !/^(\d{1,3}|\d{5}|\d+:\d\d:(?!00)\d\d)$/.test(value) &&
    readSpan(windowsIn(value)[0]!, SOME_DAY)
);
export const looksLikeTime = (value: string) =>
  /\d(:\d\d|h| ?[ap]m| uhr)/i.test(value) && isWindow(value);

export const isDuration = reads(
  value =>
    readMinutes(value, 1) <= LONGEST_CLOCK_DURATION_MIN || !value.includes(':')
);

/** Route planners count in seconds, and few stops take 300 minutes. */
export const areSeconds = (values: string[]) =>
  values.every(value => value !== '60' && Number(value) % 60 === 0) &&
  values.some(value => Number(value) >= 300);

export const isDegrees = reads(value => Math.abs(readDegrees(value)) <= 180);
export const isCoordinates = reads(readCoordinates);

export const looksLikeAddress = (value: string) =>
  hasDigits(value) &&
  /\p{L}{3}[.,]? /u.test(value) &&
  !/\d:\d\d|@|^\d+ ?x /i.test(value) &&
  !isDate(value);

/** Surer than `looksLikeAddress`: a number, and a word for a street. */
export const namesHouse = (value: string) =>
  hasDigits(value) &&
  /\p{L} (st|street|rd|road|ave|avenue|ln|lane|blvd|drive)\b|(str|stra(ss|ß)e|weg|gasse)\.? \d|\b(rue|calle|avenida|boulevard) \p{L}/iu.test(
    value
  );

export const hasHouseNumber = (value: string) =>
  /^\d+\p{L}?(?!\p{L})|\d\p{L}?(,|$)/u.test(value);
export const isHouseNumber = (value: string) =>
  /^\p{L}?\d{1,5}(\D.{0,12})?$/u.test(value) &&
  !/^0|^\d{3}\D\d{3}\D/.test(value);

export const isPhone = (value: string) => /^[+(]?\d[\d ()./-]{6,}$/.test(value);
export const isEmail = (value: string) => /^\S+@\S+$/.test(value);
export const isName = (value: string) =>
  hasLetters(value) && !isEmail(value) && !namesHouse(value);
export const isCode = (value: string) =>
  hasDigits(value) && !/\s\p{L}/u.test(value);

/** Rows numbered 1, 2, 3 say nothing about their orders. */
export const countsRows = (values: string[]) =>
  values.every((value, index) => value === String(index + 1));
