// A member's initials on their colour.
import { StyleSheet, View } from 'react-native';
import { initials } from '../../../helpers/words/initials';
import { driverColour } from '../../../theme/driverColours';
import { radius } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from './AppText';

interface AvatarProps {
  member: { name: string; colourIndex?: number };
  size?: number;
}

export default function Avatar({ member, size = 36 }: AvatarProps) {
  const { colours } = useTheme();
  const backgroundColor = driverColour(member.colourIndex);
  const letters = initials(member.name);
  const fontSize = size * (letters.length > 2 ? 0.33 : 0.38);
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor }]}
    >
      <AppText
        weight={600}
        colour={colours.onPrimary}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {letters}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: radius.round },
});
