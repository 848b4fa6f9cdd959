// Says what dispatch has changed, until the driver has read it.
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { Banner, Card, FormSheet, ListRow } from '../../../components/ui';
import { NEWS_TITLE, summariseNews } from '../../../store/driver/routeNews';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { newsRead, selectNews } from '../../../store/shift/shiftSlice';
import { shadows } from '../../../theme/tokens';

const LINES_THAT_FIT = 3;

export default function RouteNewsBanner() {
  const dispatch = useAppDispatch();
  const news = useAppSelector(selectNews);
  const [showingAll, setShowingAll] = useState(false);
  if (news.length === 0) return null;

  const fits = news.length <= LINES_THAT_FIT;
  const handleRead = () => {
    setShowingAll(false);
    dispatch(newsRead());
  };

  return (
    <>
      <Banner
        icon={Route}
        message={NEWS_TITLE}
        detail={fits ? news.join('\n') : summariseNews(news)}
        action={
          fits
            ? undefined
            : { label: 'See all', onPress: () => setShowingAll(true) }
        }
        onDismiss={handleRead}
        style={shadows.floating}
      />
      {showingAll && (
        <FormSheet
          title={NEWS_TITLE}
          action={{ label: 'Got it', onPress: handleRead }}
          onClose={() => setShowingAll(false)}
        >
          <Card rows>
            {news.map(line => (
              <ListRow key={line} title={line} />
            ))}
          </Card>
        </FormSheet>
      )}
    </>
  );
}
