// A client's history of visits, the latest first.
import { useNavigation } from '@react-navigation/native';
import {
  clientApi,
  describeFailReason,
  formatTime,
  t,
  VISITS_PAGE_SIZE,
  type ClientVisit,
} from '@vanward/shared';
import { useState } from 'react';
import ScreenSection from '../../../../components/layout/ScreenSection';
import {
  Card,
  ErrorState,
  ListRow,
  PageControls,
  StateBadge,
} from '../../../../components/ui';
import { formatDay } from '../../../../helpers/words/formatDay';
import { useFocusedQuery } from '../../../../hooks/server/useFocusedQuery';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useToday } from '../../../../hooks/useNow';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';

interface ClientVisitsProps {
  clientId: string;
}

function describeArrival({ arrivedAt, onTime }: ClientVisit, timezone: string) {
  if (!arrivedAt) return null;
  const time = formatTime(arrivedAt, timezone);
  return onTime === false
    ? t('Arrived late, at {time}', { time })
    : t('Arrived {time}', { time });
}

export default function ClientVisits({ clientId }: ClientVisitsProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const { timezone } = useOrganisation();
  const today = useToday();
  const [page, setPage] = useState(1);
  const { data, error, refetch } = useFocusedQuery(
    clientApi.visits,
    { params: { id: clientId }, query: { page } },
    { keepPrevious: true }
  );
  if (!data)
    return (
      error && (
        <ErrorState
          title={t('The visits could not be loaded')}
          error={error}
          onRetry={refetch}
        />
      )
    );

  return (
    <ScreenSection title={t('Visits')}>
      <Card rows>
        {data.total === 0 && (
          <ListRow tone="neutral" title={t('No driver has been there yet')} />
        )}
        {data.visits.map(visit => (
          <ListRow
            key={`${visit.taskId} ${visit.number}`}
            title={formatDay(visit.date, today)}
            detail={[
              visit.title,
              visit.driverName,
              describeArrival(visit, timezone),
              describeFailReason(visit.failReason),
            ]
              .filter(Boolean)
              .join(' · ')}
            aside={<StateBadge state={visit.state} />}
            onPress={() =>
              navigation.push('TaskDetail', { taskId: visit.taskId })
            }
          />
        ))}
      </Card>
      {data.total > VISITS_PAGE_SIZE && (
        <PageControls
          page={page}
          pageSize={VISITS_PAGE_SIZE}
          total={data.total}
          onChange={setPage}
        />
      )}
    </ScreenSection>
  );
}
