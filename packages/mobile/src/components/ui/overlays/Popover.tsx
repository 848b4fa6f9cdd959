// A small surface beside the control that opened it, kept inside the window.
import type { KeyboardEvent, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ModalProps,
} from 'react-native';
import { ARROW_STEPS } from '../../../helpers/keys/arrowSteps';
import { radius, shadows, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import ModalLayer from './ModalLayer';

interface PopoverProps extends Pick<ModalProps, 'visible' | 'onDismiss'> {
  label: string;
  anchor: LayoutRectangle;
  width: number;
  onClose: () => void;
  children: ReactNode;
}

const MAX_HEIGHT = 440;
const ARROW_STOPS =
  'input, :is([role=menuitem], [role=option]):not([aria-disabled])';

// Only a browser sends key events.
function handleArrowKeys(event: KeyboardEvent) {
  const step = ARROW_STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const stops = [
    ...event.currentTarget.querySelectorAll<HTMLElement>(ARROW_STOPS),
  ];
  const index = stops.findIndex(stop => stop === event.target);
  stops.at((index + step) % stops.length)?.focus();
}

export default function Popover({
  anchor,
  width,
  children,
  ...rest
}: PopoverProps) {
  const { colours } = useTheme();
  const window = useWindowDimensions();
  const below = window.height - anchor.y - anchor.height;
  const downwards = below >= Math.min(MAX_HEIGHT, anchor.y);
  const fitsRight = anchor.x + width <= window.width - space.s;
  const place = {
    width,
    left: Math.max(
      space.s,
      fitsRight ? anchor.x : anchor.x + anchor.width - width
    ),
    maxHeight: Math.min(MAX_HEIGHT, (downwards ? below : anchor.y) - space.xl),
    ...(downwards
      ? { top: anchor.y + anchor.height + space.xs }
      : { bottom: window.height - anchor.y + space.xs }),
  };
  return (
    <ModalLayer clear {...rest}>
      <View
        onKeyDownCapture={handleArrowKeys}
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
