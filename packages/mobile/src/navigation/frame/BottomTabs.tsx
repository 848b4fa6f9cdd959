// The tabs along the bottom of a phone.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useTheme } from '../../theme/useTheme';
import DestinationLink, { type Destination } from './DestinationLink';

interface BottomTabsProps extends BottomTabBarProps {
  destinations: readonly Destination[];
}

export default function BottomTabs({
  destinations,
  state,
  navigation,
  insets,
}: BottomTabsProps) {
  const { colours } = useTheme();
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
