// How the tasks turned out: completed, on time and failed.
import { formatCount, plural, type Totals } from '@vanward/shared';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { StatRow, StatTile } from '../../../../components/ui';
import { useRoomFor } from '../../../../theme/textScale';
import { figureOf, RATES } from '../charts/rates';
import type { OpenTasks } from '../openTasks';
import CardRow from '../parts/CardRow';
import FigureCard, { type FigureCardProps } from '../parts/FigureCard';

interface OutcomeCardsProps {
  totals: Totals;
  onOpen: OpenTasks;
}

export default function OutcomeCards({ totals, onOpen }: OutcomeCardsProps) {
  const roomy = useRoomFor(700);
  const outcomes: FigureCardProps[] = [
    {
      label: 'Completed',
      icon: CircleCheckBig,
      tone: 'success',
      value: formatCount(totals.completed),
      detail: plural(totals.tasks, {
        one: 'Out of 1 task in all',
        other: count => `Out of ${count} tasks in all`,
      }),
      onPress: () => onOpen({ only: 'completed' }),
    },
    ...RATES.map(rate => figureOf(rate, totals, onOpen)),
  ];

  return roomy ? (
    <CardRow>
      {outcomes.map(outcome => (
        <FigureCard key={outcome.label} {...outcome} abreastFrom={180} />
      ))}
    </CardRow>
  ) : (
    <StatRow>
      {outcomes.map(outcome => (
        <StatTile key={outcome.label} {...outcome} tone={undefined} />
      ))}
    </StatRow>
  );
}
