// Everything that is going wrong or about to, in one list.
import type { Concern, Task } from '@vanward/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { FlatList } from 'react-native';
import { Divider, EmptyState } from '../../../../components/ui';
import { subjectOf } from '../day/filters';
import ConcernRow from './ConcernRow';
import { useHiddenHeight } from '../list/useHiddenHeight';

interface AttentionListProps {
  concerns: Concern[];
  selected: readonly Task[];
  date: string;
  nowMs: number;
}

const keyOf = (concern: Concern) => `${concern.kind} ${subjectOf(concern)}`;

export default function AttentionList({
  concerns,
  selected,
  date,
  nowMs,
}: AttentionListProps) {
  const paddingBottom = useHiddenHeight();
  return (
    <FlatList
      role="region"
      aria-label="Needs attention"
      data={concerns}
      keyExtractor={keyOf}
      initialNumToRender={14}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={Divider}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="All is well"
          message="Late or failed tasks and drivers out of contact will show here."
        />
      }
      renderItem={({ item }) => (
        <ConcernRow
          concern={item}
          selected={'task' in item && selected.includes(item.task)}
          date={date}
          nowMs={nowMs}
        />
      )}
    />
  );
}
