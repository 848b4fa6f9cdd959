// Where a chart's bars, lines and date labels go, from one day to a year.
import { formatDate, startOfWeek } from '@vanward/shared';
import { scaleLinear } from 'd3-scale';

export interface DayValue {
  date: string;
  /** The first day, where the value is that of several up to `date`. */
  from?: string;
  /** In the axis's unit. Null where nothing was measured. */
  value: number | null;
  /** The value in words. */
  text: string;
}

const WIDEST_BAR = 44;
const LEAST_LABEL_GAP = 48;
const LEAST_LINE_RANGE = 10;

const everyNth = (dates: string[], gap: number) =>
  dates.filter((_, index) => index % Math.ceil(LEAST_LABEL_GAP / gap) === 0);

/** Days, or the first days of weeks or months, as many as have room. */
function dateLabels(dates: string[], step: number) {
  if (dates.length <= 14)
    return { shown: everyNth(dates, step), format: 'weekdayAndDay' as const };
  if (dates.length <= 70)
    return {
      shown: everyNth(
        dates.filter(date => date === startOfWeek(date)),
        step * 7
      ),
      format: 'short' as const,
    };
  return {
    shown: everyNth(
      dates.filter(date => date.endsWith('-01')),
      step * 28
    ),
    format: 'month' as const,
  };
}

export function chartShape(
  days: readonly DayValue[],
  width: number,
  height: number,
  line = false
) {
  const values = days.flatMap(day => day.value ?? []);
  const most = Math.max(1, ...values);
  // A bar's length is its value. A line shows change, so its axis may begin higher up.
  const least = line
    ? Math.max(0, Math.min(most - LEAST_LINE_RANGE, ...values))
    : 0;
  const y = scaleLinear([least, most], [height, 0]).nice(3);
  const step = width / days.length;
  const centreOf = (index: number) => (index + 0.5) * step;
  // Gaps thinner than a pixel would only make the bars shimmer.
  const barWidth = step < 2 ? step : Math.min(WIDEST_BAR, step * 0.7);

  function barPath(index: number) {
    const value = days[index]?.value;
    if (!value) return '';
    const top = Math.min(y(value), height - 1);
    const r = Math.min(4, barWidth / 3, height - top);
    return `M${centreOf(index) - barWidth / 2} ${height}V${top + r}q0 ${-r} ${r} ${-r}h${barWidth - 2 * r}q${r} 0 ${r} ${r}V${height}z`;
  }

  const pointAt = (index: number) => {
    const value = days[index]?.value ?? null;
    return value === null ? [] : [{ x: centreOf(index), y: y(value) }];
  };

  const dates = days.map(day => day.date);
  const { shown, format } = dateLabels(dates, step);
  return {
    centreOf,
    barPath,
    pointAt,
    points: days.flatMap((_, index) => pointAt(index)),
    bars: days.map((_, index) => barPath(index)).join(''),
    levels: y.ticks(3).map(value => ({ value, y: y(value) })),
    labels: shown.map(date => ({
      date,
      text: formatDate(date, format),
      x: centreOf(dates.indexOf(date)),
    })),
  };
}

export type ChartShape = ReturnType<typeof chartShape>;
