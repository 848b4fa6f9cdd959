// Says why a grid is blank, without getting in the way of a press on it.
import { t } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../../components/ui';
import { space } from '../../../../theme/tokens';

interface EmptyNoteProps {
  top: number;
}

export default function EmptyNote({ top }: EmptyNoteProps) {
  return (
    <View style={[styles.place, { top }]}>
      <Banner
        tone="neutral"
        message={t('Nothing is scheduled here')}
        detail={t('Press an hour to add a task, or drag one from Unscheduled.')}
        style={styles.note}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    padding: space.m,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  note: { width: '100%', maxWidth: 420 },
});
