// A stop's number, as on its pin: in its driver's colour while it is open, and quiet once it is closed.
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../theme/textScale';
import { radius, TIGHT_GROWTH } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui';

interface StopDiscProps {
  number: number;
  colour: string;
  open: boolean;
  size: number;
}

export default function StopDisc({
  number,
  colour,
  open,
  size,
}: StopDiscProps) {
  const { colours } = useTheme();
  const across = size * Math.min(useTextScale(), TIGHT_GROWTH);
  const backgroundColor = open ? colour : colours.inset;
  return (
    <View
      style={[
        styles.disc,
        { minWidth: across, height: across, backgroundColor },
      ]}
    >
      <AppText
        variant="caption"
        colour={open ? colours.onPrimary : colours.secondaryText}
        maxFontSizeMultiplier={TIGHT_GROWTH}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
