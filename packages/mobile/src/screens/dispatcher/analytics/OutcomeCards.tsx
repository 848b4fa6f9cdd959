// How the tasks turned out: completed, on time and failed.
import { countOf, formatCount, NO_DATA, type Totals } from '@vanward/shared';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { Card, StatRow, StatTile } from '../../../components/ui';
import { useRoomFor } from '../../../theme/textScale';
import { space } from '../../../theme/tokens';
import FigureHeading, { type FigureHeadingProps } from './FigureHeading';

interface OutcomeCardsProps {
  totals: Totals;
}

const rate = (part: number, whole: number, noun: string) =>
  whole === 0
    ? { value: NO_DATA, detail: `No ${noun}s` }
    : {
        value: `${Number(((100 * part) / whole).toFixed(1))}%`,
        detail: `${formatCount(part)} of ${countOf(whole, noun)}`,
      };

export default function OutcomeCards({
  totals: { tasks, completed, failed, onTime, late },
}: OutcomeCardsProps) {
  const roomy = useRoomFor(700);
  const outcomes: FigureHeadingProps[] = [
    {
      label: 'Completed',
      icon: CircleCheckBig,
      tone: 'success',
      value: formatCount(completed),
      detail: `Out of ${countOf(tasks, 'task')} in all`,
    },
    {
      label: 'On time',
      icon: Clock,
      tone: 'info',
      ...rate(onTime, onTime + late, 'timed arrival'),
    },
    {
      label: 'Failed',
      icon: CircleX,
      tone: 'trouble',
      ...rate(failed, completed + failed, 'finished task'),
    },
  ];

  return (
    <StatRow style={roomy && styles.spaced}>
      {outcomes.map(outcome =>
        roomy ? (
          <Card
            key={outcome.label}
            role="group"
            aria-label={outcome.label}
            style={styles.share}
          >
            <FigureHeading {...outcome} />
          </Card>
        ) : (
          <StatTile key={outcome.label} {...outcome} tone={undefined} />
        )
      )}
    </StatRow>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.l },
  share: { flex: 1 },
});
