// A client's open tasks, the earliest first.
import { useNavigation } from '@react-navigation/native';
import { formatWindow, t, type ClientDetail } from '@vanward/shared';
import { useState } from 'react';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { describeGoods } from '../../../../components/tasks/loadWords';
import { Card, ListRow, StateBadge } from '../../../../components/ui';
import { formatDay } from '../../../../helpers/words/formatDay';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useToday } from '../../../../hooks/useNow';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';

interface OpenTasksSectionProps {
  client: ClientDetail;
}

const FIRST_SHOWN = 3;

export default function OpenTasksSection({
  client: { openTasks, openTaskCount },
}: OpenTasksSectionProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const firm = useOrganisation();
  const today = useToday();
  const members = useAppSelector(selectMembersById);
  const [unfolded, setUnfolded] = useState(false);
  if (openTaskCount === 0) return null;

  const shown = unfolded ? openTasks : openTasks.slice(0, FIRST_SHOWN);
  return (
    <ScreenSection
      title={t('Open tasks')}
      note={
        unfolded && shown.length < openTaskCount
          ? t('These are the first {count, number} of {total, number}.', {
              count: shown.length,
              total: openTaskCount,
            })
          : undefined
      }
    >
      <Card rows>
        {shown.map(task => (
          <ListRow
            key={task.id}
            title={formatDay(task.date, today)}
            detail={[
              task.title,
              formatWindow(task, firm.timezone),
              describeGoods(task, firm),
              members[task.driverId ?? '']?.name,
            ]
              .filter(Boolean)
              .join(' · ')}
            aside={<StateBadge state={task.state} />}
            onPress={() => navigation.push('TaskDetail', { taskId: task.id })}
          />
        ))}
        {shown.length < openTasks.length && (
          <ListRow
            tone="info"
            title={t('Show {count, number} more', {
              count: openTasks.length - shown.length,
            })}
            trailing={null}
            onPress={() => setUnfolded(true)}
          />
        )}
      </Card>
    </ScreenSection>
  );
}
