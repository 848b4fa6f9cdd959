// Says what dispatch has changed, until the driver has read it.
import { countOf } from '@vanward/shared';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { Card, FormSheet, ListRow } from '../../../../components/ui';
import { NEWS_TITLE } from '../../../../store/driver/routeNews';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { newsRead, selectNews } from '../../../../store/shift/shiftSlice';
import BannerRow from './BannerRow';

export default function RouteNewsBanner() {
  const dispatch = useAppDispatch();
  const news = useAppSelector(selectNews);
  const [open, setOpen] = useState(false);
  const latest = news.at(-1);
  if (!latest) return null;

  const handleRead = () => {
    setOpen(false);
    dispatch(newsRead());
  };
  return (
    <>
      <BannerRow
        icon={Route}
        tone="info"
        message={NEWS_TITLE}
        detail={
          news.length > 1
            ? `${countOf(news.length, 'change')} · ${latest}`
            : latest
        }
        onPress={() => setOpen(true)}
        onDismiss={handleRead}
      />
      {open && (
        <FormSheet
          title={NEWS_TITLE}
          action={{ label: 'Got it', onPress: handleRead }}
          onClose={() => setOpen(false)}
        >
          <Card rows tabIndex={0}>
            {news.map(line => (
              <ListRow key={line} title={line} />
            ))}
          </Card>
        </FormSheet>
      )}
    </>
  );
}
