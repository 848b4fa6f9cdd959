// One thing that a row changes on its task, old and new.
import type { ImportChange } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui';

interface ChangeLineProps {
  change: ImportChange;
}

const EMPTY = 'none';

export default function ChangeLine({
  change: { label, from, to, replacesEdit },
}: ChangeLineProps) {
  return (
    <View>
      <AppText variant="detail">
        <AppText variant="detail" weight={600}>
          {label}:{' '}
        </AppText>
        <AppText variant="detail" tone="neutral" style={!!from && styles.old}>
          {from ?? EMPTY}
        </AppText>
        {` → ${to ?? EMPTY}`}
      </AppText>
      {replacesEdit && (
        <AppText variant="detail" tone="progress">
          This replaces a change made in Vanward.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  old: { textDecorationLine: 'line-through' },
});
