// The two shares that say how well the work went, and their course over the days.
import {
  t,
  type DayTotals,
  type Totals,
  type VisitSelection,
} from '@vanward/shared';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import {
  describeFailed,
  describeOnTime,
  formatShare,
  shareOf,
} from '../figureWords';
import type { OpenTasks } from '../openTasks';
import type { FigureCardProps } from '../parts/FigureCard';

export interface Rate extends Pick<FigureCardProps, 'label' | 'icon' | 'tone'> {
  chartLabel: string;
  only: VisitSelection['only'];
  part: (totals: Totals) => number;
  whole: (totals: Totals) => number;
  describe: (part: number, whole: number) => string;
}

export const rates = (): Rate[] => [
  {
    label: t('On time'),
    chartLabel: t('On time by day'),
    icon: Clock,
    tone: 'info',
    only: 'timed',
    part: ({ onTime }) => onTime,
    whole: ({ onTime, late }) => onTime + late,
    describe: describeOnTime,
  },
  {
    label: t('Failed', { context: 'count' }),
    chartLabel: t('Failed by day'),
    icon: CircleX,
    tone: 'trouble',
    only: 'failed',
    part: ({ failed }) => failed,
    whole: ({ completed, failed }) => completed + failed,
    describe: describeFailed,
  },
];

export const figureOf = (
  { label, icon, tone, only, part, whole, describe }: Rate,
  totals: Totals,
  onOpen: OpenTasks
): FigureCardProps => ({
  label,
  icon,
  tone,
  value: formatShare(shareOf(part(totals), whole(totals))),
  detail: describe(part(totals), whole(totals)),
  onPress: () => onOpen({ only }),
});

/** In a long range, single days' ups and downs would hide the trend. */
function daysInPoint(days: number) {
  if (days > 120) return 28;
  return days > 31 ? 7 : 1;
}

/** Each point stands for the days that end on its date. */
export function trendOf({ part, whole }: Rate, days: readonly DayTotals[]) {
  const length = daysInPoint(days.length);
  return days.map(({ date }, index) => {
    const taken = days.slice(Math.max(0, index + 1 - length), index + 1);
    const sum = (count: Rate['part']) =>
      taken.reduce((total, day) => total + count(day), 0);
    const value = shareOf(sum(part), sum(whole));
    return { date, from: taken[0]?.date, value, text: formatShare(value) };
  });
}
