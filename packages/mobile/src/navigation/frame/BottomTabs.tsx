// The tabs along the bottom of a phone.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useTheme } from '../../theme/useTheme';
import DestinationLink, { type Destination } from './DestinationLink';

interface BottomTabsProps extends BottomTabBarProps {
  destinations: readonly Destination[];
}

/** Keeps large labels from taking the screen's height. */
const WIDEST_TAB = 88;

export default function BottomTabs({
  destinations,
  state,
  navigation,
  insets,
}: BottomTabsProps) {
  const { colours } = useTheme();
  const { width } = useWindowDimensions();
  if (useWide()) return null;
  return (
    <View
      role="tablist"
      aria-label="Screens"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colours.page,
          borderColor: colours.divider,
        },
      ]}
    >
      {destinations.map(({ name, icon }) => (
        <DestinationLink
          key={name}
          name={name}
          icon={icon}
          current={name === state.routes[state.index]?.name}
          width={Math.min(width / destinations.length, WIDEST_TAB)}
          onPress={() => navigation.navigate(name, undefined, { merge: true })}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1 },
});
