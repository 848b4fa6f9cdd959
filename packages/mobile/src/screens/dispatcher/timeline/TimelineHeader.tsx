// The timeline's buttons and hours: side by side on a desk, and one above the other where room is short.
import { t } from '@vanward/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui';
import { usePanelWidth } from '../../../theme/textScale';
import { space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { HourNames } from './HourMarks';
import type { TimeScroll } from './useTimeScroll';

interface TimelineHeaderProps {
  time: TimeScroll;
  nowMs: number;
  namesWidth: number;
  stacked: boolean;
  tools: ReactNode;
}

export const HOURS_HEIGHT = 22;

export default function TimelineHeader({
  time: { scale, shift, zoomIn, zoomOut, page },
  nowMs,
  namesWidth,
  stacked,
  tools,
}: TimelineHeaderProps) {
  const { colours } = useTheme();
  const hoursBelow = {
    marginLeft: namesWidth,
    height: usePanelWidth(HOURS_HEIGHT),
  };
  const ground = { backgroundColor: colours.page };
  return (
    <View
      style={[
        styles.header,
        !stacked && styles.line,
        { borderColor: colours.divider },
      ]}
    >
      <View
        style={[styles.line, stacked ? styles.above : { width: namesWidth }]}
      >
        <View style={[styles.line, styles.fill]}>{tools}</View>
        <IconButton
          icon={ZoomOut}
          label={t('Show more hours')}
          disabled={!zoomOut}
          onPress={() => zoomOut?.()}
        />
        <IconButton
          icon={ZoomIn}
          label={t('Show fewer hours')}
          disabled={!zoomIn}
          onPress={() => zoomIn?.()}
        />
      </View>
      <View style={[styles.hours, stacked ? hoursBelow : styles.fill]}>
        <Animated.View
          aria-hidden
          style={[
            styles.names,
            { width: scale.width, transform: [{ translateX: shift }] },
          ]}
        >
          <HourNames scale={scale} nowMs={nowMs} />
        </Animated.View>
        {zoomOut && !stacked && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('Earlier hours')}
              onPress={() => page(-1)}
              style={ground}
            />
            <IconButton
              icon={ChevronRight}
              label={t('Later hours')}
              onPress={() => page(1)}
              style={ground}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { flexDirection: 'row' },
  above: { paddingRight: space.xs },
  fill: { flex: 1 },
  hours: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  names: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
