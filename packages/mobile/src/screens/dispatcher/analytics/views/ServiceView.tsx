// How well clients were served: the trends, why tasks failed, and the ratings.
import { type DayTotals, type Totals } from '@vanward/shared';
import DayChart from '../charts/DayChart';
import { figureOf, rates, trendOf } from '../charts/rates';
import type { ViewProps } from '../openTasks';
import CardRow from '../parts/CardRow';
import FigureCard from '../parts/FigureCard';
import RatingsCard from './RatingsCard';
import ReasonsCard from './ReasonsCard';

interface ServiceViewProps extends ViewProps {
  totals: Totals;
  days: readonly DayTotals[];
  rated: boolean;
}

export default function ServiceView({
  totals,
  days,
  rated,
  ...view
}: ServiceViewProps) {
  const { failed } = totals;
  return (
    <>
      <CardRow>
        {rates()
          .filter(rate => rate.whole(totals) > 0)
          .map(rate => (
            <FigureCard
              key={rate.only}
              {...figureOf(rate, totals, view.onOpen)}
            >
              <DayChart
                line
                label={rate.chartLabel}
                unit="%"
                days={trendOf(rate, days)}
                onOpen={range => view.onOpen({ ...range, only: rate.only })}
              />
            </FigureCard>
          ))}
      </CardRow>
      {(failed > 0 || rated) && (
        <CardRow>
          {failed > 0 && <ReasonsCard failed={failed} {...view} />}
          {rated && <RatingsCard {...view} />}
        </CardRow>
      )}
    </>
  );
}
