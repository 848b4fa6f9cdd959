// The calendar's rows: one band for each day, down which the hours run.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { DAY_MINUTES } from '@vanward/shared';
import { clamp } from '../../../../helpers/clamp';
import {
  minuteOn,
  USUAL_WINDOW_MINUTES,
  type TaskWindow,
} from '../../../../helpers/taskWindow';

/** In wall-clock minutes from the start of the day. */
export interface Span {
  from: number;
  to: number;
}

export interface Band extends Span {
  date: string;
  top: number;
  height: number;
  /** A week's day that is too busy for its hours. It has none, and lists its stops. */
  listed?: boolean;
}

export const WHOLE_DAY = { from: 0, to: DAY_MINUTES };
export const OFFICE_HOURS = { from: 8 * 60, to: 18 * 60 };

/** Night work may run on until the next noon. */
const LAST_MINUTE = 36 * 60;

/** Hour lines come no closer than this. */
const LEAST_LINE_GAP = 36;

// Zone look-ups are slow, and a week's thousands of tasks share few times.
const knownMinuteOn = weakMapMemoize(minuteOn);

export function spanOf(
  { date, windowStart, windowEnd }: TaskWindow,
  zone: string
): Span | null {
  const [from, to] = [windowStart, windowEnd].map(end =>
    end ? knownMinuteOn(date, end, zone) : undefined
  );
  if (from !== undefined)
    return { from, to: to ?? from + USUAL_WINDOW_MINUTES };
  return to === undefined ? null : { from: to - USUAL_WINDOW_MINUTES, to };
}

/** The whole hours that hold all the spans. */
export function hoursAround(spans: readonly Span[]): Span {
  const { from, to } = spans.reduce((a, b) => ({
    from: Math.min(a.from, b.from),
    to: Math.max(a.to, b.to),
  }));
  return {
    from: Math.max(0, Math.floor(from / 60) * 60),
    to: Math.min(LAST_MINUTE, Math.ceil(to / 60) * 60),
  };
}

/** From the band's top. */
export const heightAt = ({ from, to, height }: Band, minute: number) =>
  ((minute - from) * height) / (to - from);

export const minuteAt = ({ from, to, height }: Band, y: number) =>
  from + (y * (to - from)) / height;

/** Where a span is drawn: within its band, and tall enough to press. */
export function boxOf(band: Band, span: Span, leastHeight: number) {
  const top = Math.round(
    clamp(heightAt(band, span.from), 0, band.height - leastHeight)
  );
  return {
    top,
    bottom: Math.round(
      clamp(heightAt(band, span.to), top + leastHeight, band.height)
    ),
  };
}

/** The minutes inside the band at which a line is drawn. */
export function hourLines(band: Band) {
  if (band.listed) return [];
  const step = Math.ceil(LEAST_LINE_GAP / heightAt(band, band.from + 60)) * 60;
  const count = Math.ceil((band.to - band.from) / step) - 1;
  return Array.from(
    { length: count },
    (_, index) => band.from + (index + 1) * step
  );
}
