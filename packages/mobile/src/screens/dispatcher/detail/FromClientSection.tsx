// The note and the rating that a task's client has left on their page.
import { formatDateTime, t, type TaskDetail } from '@vanward/shared';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Star from 'lucide-react-native/icons/star';
import ScreenSection from '../../../components/layout/ScreenSection';
import StarRow from '../../../components/ratings/StarRow';
import { Card, ListRow } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';

interface FromClientSectionProps {
  task: TaskDetail;
}

export default function FromClientSection({ task }: FromClientSectionProps) {
  const { timezone } = useOrganisation();
  const { rating, clientNote } = task;
  if (!rating && !clientNote) return null;
  return (
    <ScreenSection title={t('From the client')}>
      <Card rows>
        {rating && (
          <ListRow
            icon={Star}
            title={t('Rating')}
            detail={formatDateTime(rating.ratedAt, timezone)}
            aside={<StarRow stars={rating.stars} />}
          />
        )}
        {!!rating?.comment && (
          <ListRow
            icon={MessageSquareText}
            title={rating.comment}
            detail={t('Comment on the visit')}
          />
        )}
        {!!clientNote && (
          <ListRow
            icon={MessageSquareText}
            title={clientNote}
            detail={t('Note for the driver')}
          />
        )}
      </Card>
    </ScreenSection>
  );
}
