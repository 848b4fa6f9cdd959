// A task's items, each of which can be counted down with a reason.
import { MAX_QUANTITY, t, type Item, type ShortReason } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import type { DraftProps } from '../../helpers/outcomeDraft';
import { space } from '../../theme/tokens';
import { Card, Counter, ListRow, PillGroup, type Option } from '../ui';

const reasonOptions = (): Option<ShortReason>[] => [
  { value: 'short', label: t('Short', { context: 'goods' }) },
  { value: 'refused', label: t('Refused', { context: 'goods' }) },
  { value: 'damaged', label: t('Damaged', { context: 'goods' }) },
];

export default function ItemCounts({
  task,
  draft: { counts },
  onChange,
}: DraftProps) {
  function renderItem({ id, name, quantity: ordered }: Item) {
    const count = counts[id] ?? { quantity: ordered, reason: 'short' };
    const change = (changes: Partial<typeof count>) =>
      onChange({ counts: { ...counts, [id]: { ...count, ...changes } } });
    return (
      <View key={id}>
        <ListRow
          title={name}
          detail={
            count.quantity === ordered
              ? null
              : t('{count, plural, one {# ordered} other {# ordered}}', {
                  count: ordered,
                })
          }
          detailTone="progress"
          aside={
            <Counter
              name={name}
              value={count.quantity}
              max={MAX_QUANTITY}
              onChange={quantity => change({ quantity })}
            />
          }
          style={styles.row}
        />
        {count.quantity < ordered && (
          <View style={styles.reasons}>
            <PillGroup
              label={t('Why fewer: {item}', { item: name })}
              options={reasonOptions()}
              value={count.reason}
              onChange={reason => change({ reason })}
            />
          </View>
        )}
      </View>
    );
  }
  return (
    task.items.length > 0 && <Card rows>{task.items.map(renderItem)}</Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s, paddingRight: space.s },
  reasons: { paddingHorizontal: space.l, paddingBottom: space.s },
});
