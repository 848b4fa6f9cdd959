// Who changed what in a task, and when.
import { t, type TaskDetail } from '@vanward/shared';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { Card, Timeline } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import { historyItems } from './historyItems';

interface HistorySectionProps {
  task: TaskDetail;
}

export default function HistorySection({ task }: HistorySectionProps) {
  const members = useAppSelector(selectMembersById);
  const items = historyItems(
    task,
    useOrganisation(),
    id => members[String(id)]?.name
  );

  return (
    <ScreenSection title={t('History')}>
      <Card>
        <Timeline items={items} />
      </Card>
    </ScreenSection>
  );
}
