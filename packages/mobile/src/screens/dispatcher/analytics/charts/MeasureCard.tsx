// One measure's total above its chart.
import { t, type DayTotals, type Totals } from '@vanward/shared';
import type { OpenTasks } from '../openTasks';
import FigureCard from '../parts/FigureCard';
import DayChart from './DayChart';
import type { Measure } from './measures';

interface MeasureCardProps {
  measure: Measure;
  totals: Totals;
  days: readonly DayTotals[];
  onOpen: OpenTasks;
}

/** More days than this need the screen's whole width. */
const MOST_DAYS_ABREAST = 62;

export default function MeasureCard({
  measure: { key, label, chartLabel, only, icon, format, axisFor },
  totals,
  days,
  onOpen,
}: MeasureCardProps) {
  const total = totals[key];
  const measured = days.flatMap(day => day[key] ?? []);
  const { unit, factor } = axisFor(Math.max(...measured));
  const values = days.map(({ date, [key]: value }) => ({
    date,
    value: value && value * factor,
    text: format(value),
  }));

  return (
    <FigureCard
      label={label}
      icon={icon}
      value={format(total)}
      detail={
        total === null
          ? t('Nothing measured on these days')
          : t('{amount} on an average working day', {
              amount: format(total / measured.length),
            })
      }
      abreastFrom={days.length > MOST_DAYS_ABREAST ? null : undefined}
      onPress={() => onOpen({ only })}
    >
      <DayChart
        label={chartLabel}
        unit={unit}
        days={values}
        onOpen={range => onOpen({ ...range, only })}
      />
    </FigureCard>
  );
}
