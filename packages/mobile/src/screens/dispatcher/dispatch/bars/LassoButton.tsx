// Switches the map between being moved and being drawn on.
import { t } from '@vanward/shared';
import LassoSelect from 'lucide-react-native/icons/lasso-select';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../../../components/ui';
import { isBareKey } from '../../../../helpers/keys/isBareKey';
import { useScreenKeys } from '../../../../hooks/useScreenKeys';
import { radius, shadows, space, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';

interface LassoButtonProps {
  drawing: boolean;
  onChange: (drawing: boolean) => void;
}

export default function LassoButton({ drawing, onChange }: LassoButtonProps) {
  const { colours } = useTheme();
  useScreenKeys(event => {
    if (isBareKey(event, 'l')) onChange(!drawing);
    if (event.key === 'Escape') onChange(false);
  });
  return (
    <View style={[styles.tool, { backgroundColor: colours.card }]}>
      <IconButton
        variant={drawing ? 'primary' : 'floating'}
        icon={drawing ? X : LassoSelect}
        label={drawing ? t('Stop drawing') : t('Draw round pins')}
        onPress={() => onChange(!drawing)}
        style={styles.button}
      />
      {drawing && (
        <AppText
          role="status"
          variant="label"
          maxFontSizeMultiplier={TIGHT_GROWTH}
          style={styles.hint}
        >
          {t('Draw round the pins to select')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tool: {
    ...shadows.floating,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
  },
  button: { borderRadius: radius.round, boxShadow: 'none' },
  hint: { flexShrink: 1, paddingLeft: space.m, paddingRight: space.l },
});
