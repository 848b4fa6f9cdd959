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
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapInsets } from '../../../device/types';
import { clamp } from '../../../helpers/clamp';
import { useWide } from '../../../hooks/useWide';
import { shadows, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import ActionBar from '../ActionBar';
import ToastSlot from '../ToastSlot';
import SheetBackground from './SheetBackground';
import { InSheet } from './sheetContext';
import SheetHandle from './SheetHandle';
import {
  LOW_SHARE,
  SHEET_STOPS,
  shareBelowFirstRow,
  sheetShares,
  type SheetStop,
} from './sheetStops';
import SheetWindow from './SheetWindow';
import { useListWidth } from './useListWidth';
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
  /** The sheet stops below the whole overlay, not only its first row. */
  overlayInView?: boolean;
  /** The overlay has a slot for a phone's toasts, which otherwise go above the card. */
  toastsInOverlay?: boolean;
  /** Stays in view below the list, however low the sheet is. */
  footer?: ReactNode;
  /** Comes and goes at the foot of the list, without moving the sheet or the map. */
  card?: ReactNode;
  /** Lies under the map, beside the list. */
  belowMap?: ReactNode;
  /** The sheet moves only by its handle, and holds a plain list that scrolls at any height. */
  locked?: boolean;
  /** Puts the list beside the map on a phone too. */
  sideways?: boolean;
  /** Anything fixed, then a `MapScrollView` or `MapList`. */
  children: ReactNode;
}

const HALF = SHEET_STOPS.indexOf('half');
/** Framed into less, a route shrinks to a heap of pins. */
const LEAST_MAP_HEIGHT = 170;

export default function MapLayout({
  ref,
  renderMap,
  overlay,
  overlayInView,
  toastsInOverlay,
  footer,
  card,
  belowMap,
  locked,
  sideways,
  children,
}: MapLayoutProps) {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const beside = useWide() || sideways;
  const sheet = useRef<BottomSheet>(null);
  const resting = useSheetStop(sheet, HALF);
  const [height, setHeight] = useState(0);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const [footHeight, setFootHeight] = useState(0);
  const listWidth = useListWidth(sideways);

  useImperativeHandle(ref, () => ({
    moveSheet: to => sheet.current?.snapToIndex(SHEET_STOPS.indexOf(to)),
  }));

  const high =
    overlayInView && height > 0 && overlayHeight > 0
      ? Math.max(LOW_SHARE, 1 - overlayHeight / height)
      : shareBelowFirstRow(height, top);
  const shares = useMemo(() => sheetShares(high), [high]);
  // A raised sheet leaves too little map to fit anything into.
  const share = resting.index < HALF ? shares.low : shares.half;
  const covered = beside ? 0 : share;
  const inView = (1 - covered) * height;
  const clearFrom = clamp(inView - LEAST_MAP_HEIGHT, 0, overlayHeight);
  const insets = useMemo(
    () => ({ top: clearFrom, bottom: covered * height }),
    [clearFrom, covered, height]
  );
  const snapPoints = useMemo(
    () => SHEET_STOPS.map(name => `${shares[name] * 100}%`),
    [shares]
  );
  const overlayRoom = overlayInView ? (1 - LOW_SHARE) * height : inView;
  const actionBar = footer && <ActionBar>{footer}</ActionBar>;
  const listFoot = (
    <ScrollView
      onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
      style={[
        styles.foot,
        !!card && shadows.sheet,
        !beside && styles.overSheet,
      ]}
    >
      {!toastsInOverlay && (
        <ToastSlot style={[styles.toasts, { backgroundColor: colours.page }]} />
      )}
      {card && <ActionBar>{card}</ActionBar>}
    </ScrollView>
  );

  // An unlocked list scrolls only when raised, and neither a wheel nor a keyboard can drag it there.
  const raise = () => locked || sheet.current?.expand();
  // To show what lies below the screen, a browser would push the sheet over the map.
  const handleScroll: ViewProps['onScroll'] = ({ currentTarget }) => {
    (currentTarget as unknown as Element).scrollTop = 0;
    raise();
  };

  return (
    <View
      style={[
        styles.fill,
        beside && styles.beside,
        { backgroundColor: colours.page },
      ]}
    >
      {beside && (
        <View
          style={[
            styles.panel,
            { width: listWidth, borderColor: colours.divider },
          ]}
        >
          <View style={styles.fill}>{children}</View>
          {listFoot}
          {actionBar}
        </View>
      )}
      <View style={styles.fill}>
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
              {
                paddingTop: top + space.m,
                maxHeight: overlayRoom || undefined,
              },
            ]}
            onLayout={({ nativeEvent }) =>
              setOverlayHeight(nativeEvent.layout.height || overlayHeight)
            }
          >
            {overlay}
          </View>
          {!beside && (
            <View
              onScroll={handleScroll}
              style={[StyleSheet.absoluteFill, styles.sheetFrame]}
            >
              <BottomSheet
                ref={sheet}
                {...resting}
                snapPoints={snapPoints}
                // Leaves the clipping to the view around it.
                detached
                enableOverDrag={false}
                enableDynamicSizing={false}
                enableContentPanningGesture={!locked}
                animateOnMount={false}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
              >
                {locked ? (
                  <SheetWindow bottom={height - footHeight}>
                    {children}
                  </SheetWindow>
                ) : (
                  <View
                    style={styles.fill}
                    onWheel={({ deltaY }) => deltaY > 0 && raise()}
                    onKeyDown={({ key }) => key === 'Tab' && raise()}
                  >
                    <InSheet value>{children}</InSheet>
                  </View>
                )}
              </BottomSheet>
            </View>
          )}
          {!beside && listFoot}
        </View>
        {belowMap}
      </View>
      {!beside && actionBar}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  panel: {
    zIndex: 1,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  map: { flex: 1, overflow: 'hidden' },
  sheetFrame: { overflow: 'hidden', pointerEvents: 'box-none' },
  foot: { flexGrow: 0, maxHeight: '50%' },
  toasts: { padding: space.s },
  overSheet: { position: 'absolute', bottom: 0, left: 0, right: 0 },
  overlay: {
    position: 'absolute',
    top: 0,
    left: space.m,
    right: space.m,
    gap: space.s,
    pointerEvents: 'box-none',
  },
});
