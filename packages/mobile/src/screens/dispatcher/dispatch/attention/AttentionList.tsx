// Everything that is going wrong or about to, in one list.
import { t, type Concern, type Task } from '@vanward/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyState } from '../../../../components/ui';
import { bySubject, subjectOf } from '../day/filters';
import ConcernRow from './ConcernRow';

interface AttentionListProps {
  concerns: Concern[];
  selected: readonly Task[];
  date: string;
  nowMs: number;
}

const PAGE = 50;

export default function AttentionList({
  concerns,
  selected,
  date,
  nowMs,
}: AttentionListProps) {
  const [shown, setShown] = useState(PAGE);
  const rows = bySubject(concerns);
  return (
    <View role="region" aria-label={t('Needs attention')}>
      {concerns.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('All is well')}
          message={t(
            'Late or failed tasks and drivers out of contact will show here.'
          )}
        />
      )}
      {rows.slice(0, shown).map(row => (
        <ConcernRow
          key={subjectOf(row[0])}
          concerns={row}
          selected={'task' in row[0] && selected.includes(row[0].task)}
          date={date}
          nowMs={nowMs}
        />
      ))}
      {rows.length > shown && (
        <Button
          variant="plain"
          label={t('Show more of the other {count, number}', {
            count: rows.length - shown,
          })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </View>
  );
}
