// Says what has changed about a task since it was taken in hand, as the screen itself does not show it.
import { t } from '@vanward/shared';
import { useState } from 'react';
import { Banner } from '../../../components/ui';
import { summariseChanges } from '../../../store/driver/routeChanges';
import { useAppSelector } from '../../../store/hooks';
import { selectUnreadChanges } from '../../../store/shift/shiftSlice';

interface InHandBannerProps {
  taskId: string;
}

export default function InHandBanner({ taskId }: InHandBannerProps) {
  const unread = useAppSelector(selectUnreadChanges);
  const [earlier] = useState(unread);
  const changes = unread.filter(
    change => change.taskId === taskId && !earlier.includes(change)
  );
  if (changes.length === 0) return null;
  return (
    <Banner
      pinned
      tone="progress"
      message={summariseChanges(changes)}
      detail={t('You can still finish this.')}
    />
  );
}
