// The tabs along the bottom of a phone.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { t } from '@vanward/shared';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { space, TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import DestinationLink, { type Destination } from './DestinationLink';
import { useOffered } from './useOffered';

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
  const current = state.routes[state.index]?.name;
  const offered = useOffered(destinations, current);
  if (useWide()) return null;
  return (
    <View
      role="tablist"
      aria-label={t('Screens')}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colours.page,
          borderColor: colours.divider,
        },
      ]}
    >
      {offered.map(({ screen, label, icon }) => (
        <DestinationLink
          key={screen}
          label={label()}
          icon={icon}
          current={screen === current}
          width={Math.min(width / offered.length, WIDEST_TAB)}
          onPress={() =>
            navigation.navigate(screen, undefined, { merge: true })
          }
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  // A long label takes the room that short ones leave.
  tab: { flexGrow: 1, flexShrink: 1, minWidth: TARGET },
});
