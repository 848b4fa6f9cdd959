// What remedies change: a line for each change, with the drivers or tasks that get it.
import {
  describeAdjustment,
  formatList,
  subjectOf,
  t,
  type Adjustment,
} from '@vanward/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectMembersById,
  selectTasksById,
} from '../../../../store/live/liveSelectors';

interface AdjustmentListProps {
  adjustments: Adjustment[];
}

const FIRST_SHOWN = 5;

export default function AdjustmentList({ adjustments }: AdjustmentListProps) {
  const firm = useOrganisation();
  const members = useAppSelector(selectMembersById);
  const tasks = useAppSelector(selectTasksById);
  const [unfolded, setUnfolded] = useState(false);

  const namesByChange = new Map<string, string[]>();
  for (const adjustment of adjustments) {
    const [id, change] = [
      subjectOf(adjustment),
      describeAdjustment(adjustment, firm),
    ];
    const name = members[id]?.name ?? tasks[id]?.title;
    if (name)
      namesByChange.set(change, [...(namesByChange.get(change) ?? []), name]);
  }
  const lines = [...namesByChange];
  const shown = unfolded ? lines : lines.slice(0, FIRST_SHOWN);
  return (
    <View style={styles.list}>
      {shown.map(([change, names]) => (
        <AppText key={change} variant="detail">
          {t('{names}, with {change}', { names: formatList(names), change })}
        </AppText>
      ))}
      {shown.length < lines.length && (
        <ListRow
          flush
          tone="info"
          title={t('Show all {count, number} changes', { count: lines.length })}
          trailing={null}
          onPress={() => setUnfolded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 2 } });
