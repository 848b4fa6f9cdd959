// One measure's total above its chart.
import type { DayTotals, Totals } from '@vanward/shared';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/ui';
import { usePanelWidth } from '../../../../theme/textScale';
import FigureHeading from '../FigureHeading';
import DayChart from './DayChart';
import type { Measure } from './measures';

interface MeasureCardProps {
  measure: Measure;
  totals: Totals;
  days: readonly DayTotals[];
}

/** More days than this need the screen's whole width. */
const MOST_DAYS_ABREAST = 62;

export default function MeasureCard({
  measure: { key, label, icon, format, axisFor },
  totals,
  days,
}: MeasureCardProps) {
  const flexBasis = usePanelWidth(320);
  const total = totals[key];
  const measured = days.flatMap(day => day[key] ?? []);
  const { unit, factor } = axisFor(Math.max(...measured));
  const values = days.map(({ date, [key]: value }) => ({
    date,
    value: value && value * factor,
    text: format(value),
  }));

  return (
    <Card
      role="group"
      aria-label={label}
      style={
        days.length > MOST_DAYS_ABREAST
          ? styles.alone
          : [styles.abreast, { flexBasis }]
      }
    >
      <FigureHeading
        label={label}
        icon={icon}
        tone="neutral"
        value={format(total)}
        detail={
          total === null
            ? 'Nothing measured on these days'
            : `${format(total / measured.length)} on an average working day`
        }
      />
      <DayChart label={`${label} by day`} unit={unit} days={values} />
    </Card>
  );
}

const styles = StyleSheet.create({
  abreast: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
  alone: { width: '100%' },
});
