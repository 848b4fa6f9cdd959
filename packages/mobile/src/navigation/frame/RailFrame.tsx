// The navigation rail beside every screen on a desk.
import { t } from '@vanward/shared';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenSearch } from '../../components/search/searchContext';
import { BrandMark } from '../../components/ui';
import { moveFocus } from '../../helpers/keys/moveFocus';
import { useLocaleHold } from '../../hooks/useLocaleHold';
import { useWide } from '../../hooks/useWide';
import { usePanelWidth } from '../../theme/textScale';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import DestinationLink, { type Destination } from './DestinationLink';
import { useOffered } from './useOffered';

interface RailFrameProps {
  destinations: readonly Destination[];
  current?: string;
  /** A screen lies over the tabs, such as a plan or a signature. */
  covered: boolean;
  onChoose: (screen: string) => void;
  children: ReactNode;
}

const LINK_WIDTH = 68;
const PADDING = 6;

export default function RailFrame({
  destinations,
  current,
  covered,
  onChoose,
  children,
}: RailFrameProps) {
  const { colours } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wide = useWide();
  const linkWidth = usePanelWidth(LINK_WIDTH);
  const openSearch = useOpenSearch();
  const offered = useOffered(destinations, current);
  useLocaleHold(covered);
  return (
    <GestureHandlerRootView
      style={[styles.frame, { paddingLeft: left, paddingRight: right }]}
    >
      {wide && (
        <View
          role="navigation"
          onKeyDownCapture={event => moveFocus(event, '[role=tab]')}
          style={[
            styles.rail,
            {
              minWidth: linkWidth + 2 * PADDING,
              paddingTop: top,
              paddingBottom: bottom,
              borderColor: colours.divider,
            },
          ]}
        >
          <View style={styles.mark}>
            <BrandMark size={36} />
          </View>
          {openSearch && (
            <DestinationLink
              label={t('Search', { context: 'verb' })}
              icon={Search}
              width={linkWidth}
              onPress={() => openSearch()}
              style={styles.search}
            />
          )}
          <ScrollView
            role="tablist"
            aria-label={t('Screens')}
            contentContainerStyle={styles.links}
          >
            {offered.map(({ screen, label, icon }, index) => (
              <DestinationLink
                key={screen}
                label={label()}
                icon={icon}
                current={screen === current}
                width={linkWidth}
                onPress={() => onChoose(screen)}
                style={index === offered.length - 1 && styles.last}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <View role="main" style={styles.screen}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  rail: { borderRightWidth: StyleSheet.hairlineWidth },
  mark: { alignItems: 'center', paddingVertical: space.l },
  search: { marginHorizontal: PADDING, marginBottom: space.s - PADDING },
  links: {
    flexGrow: 1,
    gap: space.s,
    padding: PADDING,
    paddingBottom: space.m,
  },
  last: { marginTop: 'auto' },
  screen: { flex: 1 },
});
