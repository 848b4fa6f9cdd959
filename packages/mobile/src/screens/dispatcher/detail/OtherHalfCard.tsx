// The pickup of a drop, or the drop of a pickup, and who holds the goods if that is someone else.
import {
  formatDate,
  formatWindow,
  isOpen,
  t,
  type TaskDetail,
} from '@vanward/shared';
import Link from 'lucide-react-native/icons/link';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { describeOtherHalf } from '../../../components/tasks/taskWords';
import { Card, ListRow, StateBadge } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useTaskActions } from '../../../components/tasks/taskActions';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';

interface OtherHalfCardProps {
  task: TaskDetail;
}

export default function OtherHalfCard({ task }: OtherHalfCardProps) {
  const { open } = useTaskActions();
  const { timezone } = useOrganisation();
  const holder = useAppSelector(selectMembersById)[task.goodsWithId ?? ''];
  const { otherHalf } = task;
  if (!otherHalf) return null;

  const facts = [
    otherHalf.clientName,
    formatDate(otherHalf.date),
    formatWindow(otherHalf, timezone),
  ];
  return (
    <Card rows>
      <ListRow
        icon={Link}
        title={describeOtherHalf(otherHalf)}
        detail={facts.filter(Boolean).join(' · ')}
        aside={<StateBadge state={otherHalf.state} />}
        onPress={() => open(otherHalf.id)}
      />
      {holder && isOpen(task.state) && (
        <ListRow
          icon={PackageSearch}
          tone="progress"
          title={t('{driver} holds the goods', { driver: holder.name })}
        />
      )}
    </Card>
  );
}
