// A small surface beside the control that opened it, kept inside the window.
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ModalProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '../../../theme/textScale';
import { radius, shadows, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import ModalLayer from './ModalLayer';

interface PopoverProps extends Pick<ModalProps, 'visible' | 'onDismiss'> {
  label: string;
  anchor: LayoutRectangle;
  /** At the usual text size. */
  width: number;
  /** At the usual text size. The window may allow less. */
  maxHeight?: number;
  onClose: () => void;
  children: ReactNode;
}

const USUAL_MAX_HEIGHT = 440;

export default function Popover({
  anchor,
  width: usualWidth,
  maxHeight = USUAL_MAX_HEIGHT,
  children,
  ...rest
}: PopoverProps) {
  const { colours } = useTheme();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scale = useTextScale();
  const width = Math.min(
    Math.max(usualWidth * scale, anchor.width),
    window.width - 2 * space.s
  );
  const height = maxHeight * scale;
  const above = anchor.y - insets.top;
  const below = window.height - insets.bottom - anchor.y - anchor.height;
  const downwards = below >= Math.min(height, above);
  const fitsRight = anchor.x + width <= window.width - space.s;
  const place = {
    width,
    left: Math.max(
      space.s,
      fitsRight ? anchor.x : anchor.x + anchor.width - width
    ),
    maxHeight: Math.min(height, (downwards ? below : above) - space.xl),
    ...(downwards
      ? { top: anchor.y + anchor.height + space.xs }
      : { bottom: window.height - anchor.y + space.xs }),
  };
  return (
    <ModalLayer clear {...rest}>
      <View
        style={[
          styles.popover,
          place,
          { backgroundColor: colours.card, borderColor: colours.divider },
        ]}
      >
        {children}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  popover: {
    ...shadows.overlay,
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
