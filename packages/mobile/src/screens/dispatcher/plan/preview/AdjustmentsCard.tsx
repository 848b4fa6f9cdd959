// What the remedies in a plan change, with the way to take the last one back.
import { t, type Adjustment } from '@vanward/shared';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../../../components/ui';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import AdjustmentList from './AdjustmentList';

interface AdjustmentsCardProps {
  adjustments: Adjustment[];
  onTakeBack?: () => void;
}

export default function AdjustmentsCard({
  adjustments,
  onTakeBack,
}: AdjustmentsCardProps) {
  const { colours } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colours.selected }]}>
      <View role="status" style={styles.words}>
        <AppText variant="row" weight={600}>
          {t('With this plan, for this day only')}
        </AppText>
        <AdjustmentList adjustments={adjustments} />
      </View>
      {onTakeBack && (
        <IconButton
          icon={Undo2}
          label={t('Take the last remedy back')}
          onPress={onTakeBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: space.xs, paddingVertical: space.m },
});
