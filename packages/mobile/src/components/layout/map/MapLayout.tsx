// A list beside the map on a desk, and in a sheet over the map on a phone.
import BottomSheet from '@gorhom/bottom-sheet';
import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapInsets } from '../../../device/types';
import { clamp } from '../../../helpers/clamp';
import { useWide } from '../../../hooks/useWide';
import { space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import ActionBar from '../ActionBar';
import SheetBackground from './SheetBackground';
import { InSheet } from './sheetContext';
import SheetHandle from './SheetHandle';
import { SHEET_SHARES, SHEET_STOPS, type SheetStop } from './sheetStops';
import { useSheetStop } from './useSheetStop';

export interface MapLayoutHandle {
  /** Does nothing on a desk. */
  moveSheet(stop: SheetStop): void;
}

interface MapLayoutProps {
  ref?: Ref<MapLayoutHandle>;
  /** Gets the edges that the overlay and the sheet cover. */
  renderMap: (insets: MapInsets) => ReactNode;
  /** Floats along the top of the map. */
  overlay?: ReactNode;
  /** Stays in view below the list, however low the sheet is. */
  footer?: ReactNode;
  /** Holds the sheet still, as while a row is dragged. */
  locked?: boolean;
  /** Puts the list beside the map on a phone too. */
  sideways?: boolean;
  /** Anything fixed, then a `MapScrollView` or `MapList`. */
  children: ReactNode;
}

const SNAP_POINTS = SHEET_SHARES.map(share => `${Math.round(share * 100)}%`);
const HALF = SHEET_STOPS.indexOf('half');
/** Framed into less, a route shrinks to a heap of pins. */
const LEAST_MAP_HEIGHT = 170;

export default function MapLayout({
  ref,
  renderMap,
  overlay,
  footer,
  locked,
  sideways,
  children,
}: MapLayoutProps) {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const beside = useWide() || sideways;
  const sheet = useRef<BottomSheet>(null);
  const { stop, position, onChange } = useSheetStop(sheet, HALF);
  const [height, setHeight] = useState(0);
  const [overlayHeight, setOverlayHeight] = useState(0);

  useImperativeHandle(ref, () => ({
    moveSheet: to => sheet.current?.snapToIndex(SHEET_STOPS.indexOf(to)),
  }));

  // A raised sheet leaves too little map to fit anything into.
  const covered = beside ? 0 : (SHEET_SHARES[Math.min(stop, HALF)] ?? 0);
  const inView = (1 - covered) * height;
  const clearFrom = clamp(inView - LEAST_MAP_HEIGHT, 0, overlayHeight);
  const insets = useMemo(
    () => ({ top: clearFrom, bottom: covered * height }),
    [clearFrom, covered, height]
  );
  const actionBar = footer && <ActionBar>{footer}</ActionBar>;

  return (
    <View
      style={[
        styles.fill,
        beside && styles.beside,
        { backgroundColor: colours.page },
      ]}
    >
      {beside && (
        <View style={[styles.panel, { borderColor: colours.divider }]}>
          <View style={styles.fill}>{children}</View>
          {actionBar}
        </View>
      )}
      <View
        style={styles.map}
        // A screen that is covered by another measures as nothing.
        onLayout={({ nativeEvent }) =>
          setHeight(nativeEvent.layout.height || height)
        }
      >
        {height > 0 && renderMap(insets)}
        <View
          style={[
            styles.overlay,
            { paddingTop: top + space.m, maxHeight: inView || undefined },
          ]}
          onLayout={({ nativeEvent }) =>
            setOverlayHeight(nativeEvent.layout.height || overlayHeight)
          }
        >
          {overlay}
        </View>
        {!beside && (
          <BottomSheet
            ref={sheet}
            index={HALF}
            snapPoints={SNAP_POINTS}
            enableDynamicSizing={false}
            enableContentPanningGesture={!locked}
            animateOnMount={false}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            animatedPosition={position}
            onChange={onChange}
          >
            {/* Its list scrolls only when raised, and neither a wheel nor a keyboard can drag it. */}
            <View
              style={styles.fill}
              onWheel={({ deltaY }) => deltaY > 0 && sheet.current?.expand()}
              onKeyDown={({ key }) => key === 'Tab' && sheet.current?.expand()}
            >
              <InSheet value>{children}</InSheet>
            </View>
          </BottomSheet>
        )}
      </View>
      {!beside && actionBar}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  panel: {
    width: 400,
    maxWidth: '52%',
    zIndex: 1,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  map: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    top: 0,
    left: space.m,
    right: space.m,
    gap: space.s,
    pointerEvents: 'box-none',
  },
});
