// Shows at all times whether any work is still on this device, and opens the list of it.
import { StyleSheet } from 'react-native';
import { AppIcon, AppText, PressArea } from '../../../components/ui';
import { radius, shadows, space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useSendingStatus } from './useSendingStatus';

interface UnsentButtonProps {
  onPress: () => void;
}

export default function UnsentButton({ onPress }: UnsentButtonProps) {
  const { colours } = useTheme();
  const { icon, tone, label } = useSendingStatus();
  return (
    <PressArea
      fill={colours.card}
      aria-haspopup="dialog"
      onPress={onPress}
      style={[styles.button, { borderColor: colours.divider }]}
    >
      <AppIcon icon={icon} tone={tone} />
      <AppText
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={TIGHT_GROWTH}
      >
        {label}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s - 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.card,
    ...shadows.floating,
  },
});
