// One thing that a row changes on its task, old and new.
import { labelled, t, type ImportChange } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui';

interface ChangeLineProps {
  change: ImportChange;
}

export default function ChangeLine({
  change: { label, from, to, replacesEdit },
}: ChangeLineProps) {
  const empty = t('none', { context: 'empty field' });
  return (
    <View>
      <AppText variant="detail">
        <AppText variant="detail" weight={600}>
          {labelled(label)}
        </AppText>
        <AppText variant="detail" tone="neutral" style={!!from && styles.old}>
          {from ?? empty}
        </AppText>
        {` → ${to ?? empty}`}
      </AppText>
      {replacesEdit && (
        <AppText variant="detail" tone="progress">
          {t('This replaces a change made in Vanward.')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  old: { textDecorationLine: 'line-through' },
});
