// How the tasks turned out: completed, on time and failed.
import { formatCount, NO_DATA, plural, type Totals } from '@vanward/shared';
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

const percent = (part: number, whole: number) =>
  whole === 0 ? NO_DATA : `${Number(((100 * part) / whole).toFixed(1))}%`;

const describeOnTime = (onTime: number, arrivals: number) =>
  arrivals === 0
    ? 'No timed arrivals'
    : plural(arrivals, {
        one: `${onTime} of 1 timed arrival`,
        other: count => `${formatCount(onTime)} of ${count} timed arrivals`,
      });

const describeFailed = (failed: number, finished: number) =>
  finished === 0
    ? 'No finished tasks'
    : plural(finished, {
        one: `${failed} of 1 finished task`,
        other: count => `${formatCount(failed)} of ${count} finished tasks`,
      });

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
      detail: plural(tasks, {
        one: 'Out of 1 task in all',
        other: count => `Out of ${count} tasks in all`,
      }),
    },
    {
      label: 'On time',
      icon: Clock,
      tone: 'info',
      value: percent(onTime, onTime + late),
      detail: describeOnTime(onTime, onTime + late),
    },
    {
      label: 'Failed',
      icon: CircleX,
      tone: 'trouble',
      value: percent(failed, completed + failed),
      detail: describeFailed(failed, completed + failed),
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
