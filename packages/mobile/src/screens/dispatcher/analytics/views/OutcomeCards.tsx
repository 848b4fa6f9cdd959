// How the tasks turned out: completed, on time and failed.
import { formatCount, t, type Totals } from '@vanward/shared';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { StatRow, StatTile } from '../../../../components/ui';
import { useRoomFor } from '../../../../theme/textScale';
import { figureOf, rates } from '../charts/rates';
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
      label: t('Completed', { context: 'count' }),
      icon: CircleCheckBig,
      tone: 'success',
      value: formatCount(totals.completed),
      detail: t(
        '{count, plural, one {Out of # task in all} other {Out of # tasks in all}}',
        { count: totals.tasks }
      ),
      onPress: () => onOpen({ only: 'completed' }),
    },
    ...rates().map(rate => figureOf(rate, totals, onOpen)),
  ];

  return roomy ? (
    <CardRow>
      {outcomes.map((outcome, index) => (
        <FigureCard key={index} {...outcome} abreastFrom={180} />
      ))}
    </CardRow>
  ) : (
    <StatRow>
      {outcomes.map((outcome, index) => (
        <StatTile key={index} {...outcome} tone={undefined} />
      ))}
    </StatRow>
  );
}
