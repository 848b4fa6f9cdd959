// What clients made of their visits.
import { breakdownApi, MOST_STARS, t } from '@vanward/shared';
import Star from 'lucide-react-native/icons/star';
import { formatStars, formatAverage } from '../figureWords';
import type { ViewProps } from '../openTasks';
import FiguresLoader from '../parts/FiguresLoader';
import BarList, { partOf } from '../parts/BarList';
import FigureCard from '../parts/FigureCard';

export default function RatingsCard({ filter, onOpen }: ViewProps) {
  return (
    <FiguresLoader endpoint={breakdownApi.ratings} input={{ query: filter }}>
      {({ ratings }) => {
        const all = ratings.reduce((sum, { visits }) => sum + visits, 0);
        const given = ratings.reduce(
          (sum, { stars, visits }) => sum + stars * visits,
          0
        );
        return (
          <FigureCard
            label={t('Ratings')}
            icon={Star}
            value={formatAverage(all ? given / all : null)}
            detail={t(
              '{count, plural, one {Out of {most}, from # rating} other {Out of {most}, from # ratings}}',
              { count: all, most: MOST_STARS }
            )}
            onPress={() => onOpen({ only: 'rated' })}
          >
            <BarList
              bars={ratings.map(({ stars, visits }) => ({
                label: formatStars(stars),
                ...partOf(visits, all),
                onPress: () => onOpen({ only: 'rated', stars }),
              }))}
            />
          </FigureCard>
        );
      }}
    </FiguresLoader>
  );
}
