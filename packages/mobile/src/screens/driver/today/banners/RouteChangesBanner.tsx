// Says what dispatch has changed, until the driver has seen all of it.
import { t } from '@vanward/shared';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { Button, Card, FormSheet, ListRow } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useToday } from '../../../../hooks/useNow';
import {
  routeChangedTitle,
  summariseChanges,
} from '../../../../store/driver/routeChanges';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import {
  changesRead,
  selectUnreadChanges,
  type UnreadChange,
} from '../../../../store/shift/shiftSlice';
import { formatMoment } from '../../unsent/workWords';
import BannerRow from './BannerRow';

/** Two lines of the banner hold this much on the narrowest phone. */
const MOST_SHOWN_WHOLE = 60;

export default function RouteChangesBanner() {
  const dispatch = useAppDispatch();
  const { timezone } = useOrganisation();
  const today = useToday();
  const unread = useAppSelector(selectUnreadChanges);
  // The list stays as it was opened, and a change that arrives meanwhile waits in the banner.
  const [opened, setOpened] = useState<UnreadChange[] | null>(null);
  if (unread.length === 0) return null;

  const summary = summariseChanges(unread);
  const whole = unread.length === 1 && summary.length <= MOST_SHOWN_WHOLE;
  const handleRead = (changes: UnreadChange[]) => {
    setOpened(null);
    dispatch(changesRead(changes));
  };
  return (
    <>
      <BannerRow
        icon={Route}
        tone="info"
        message={routeChangedTitle()}
        detail={summary}
        onPress={() => setOpened([...unread].reverse())}
        onDismiss={whole ? () => handleRead(unread) : undefined}
      />
      {opened && (
        <FormSheet title={routeChangedTitle()} onClose={() => setOpened(null)}>
          <Card rows>
            {opened.map(({ key, text, heardAt }) => (
              <ListRow
                key={key}
                title={text}
                detail={formatMoment(heardAt, today, timezone)}
              />
            ))}
          </Card>
          {/* Below the list, so that it is reached only past every line. */}
          <Button
            large
            label={t('Got it')}
            onPress={() => handleRead(opened)}
          />
        </FormSheet>
      )}
    </>
  );
}
