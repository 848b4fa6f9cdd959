// A stop's place in the route, as on its pin.
import { isOpen } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui';
import { useMember } from '../../../../hooks/useMembership';
import { driverColour } from '../../../../theme/driverColours';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import type { Stop } from '../../parts/useMyDay';

interface StopNumberProps {
  stop: Stop;
}

export default function StopNumber({
  stop: { task, number },
}: StopNumberProps) {
  const { colours } = useTheme();
  const { colourIndex } = useMember();
  const open = isOpen(task.state);
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: open ? driverColour(colourIndex) : colours.inset },
      ]}
    >
      <AppText
        variant="label"
        weight={600}
        maxFontSizeMultiplier={1.4}
        colour={open ? colours.onPrimary : colours.secondaryText}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
