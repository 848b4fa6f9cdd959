// One toast, which leaves by itself unless the pointer or the focus rests on it.
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { usePanelWidth } from '../../../theme/textScale';
import { darkTheme } from '../../../theme/themes';
import { shadows, space } from '../../../theme/tokens';
import { CurrentTheme, useTheme } from '../../../theme/useTheme';
import Banner from '../feedback/Banner';
import { useOverlayActions, type Toast } from '../../../context/overlayContext';
import RisingView from './RisingView';

interface ToastCardProps {
  toast: Toast;
}

const BRIEF_MS = 4000;
const LONG_MS = 10_000;

export default function ToastCard({ toast }: ToastCardProps) {
  const { message, detail, tone = 'success', action } = toast;
  const { dismissToast } = useOverlayActions();
  const [held, setHeld] = useState(false);
  const fill = darkTheme.colours[useTheme().dark ? 'inset' : 'page'];
  const maxWidth = usePanelWidth(460);
  const stay = action || tone !== 'success' ? LONG_MS : BRIEF_MS;

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message]
  );
  useEffect(() => {
    if (held || toast.lasting) return;
    const timer = setTimeout(() => dismissToast(toast), stay);
    return () => clearTimeout(timer);
  }, [dismissToast, held, stay, toast]);

  const handleAction = () => {
    dismissToast(toast);
    action?.onPress();
  };
  return (
    <RisingView
      style={[styles.place, { maxWidth }]}
      onFocus={() => setHeld(true)}
      onBlur={() => setHeld(false)}
      onPointerEnter={() => setHeld(true)}
      onPointerLeave={() => setHeld(false)}
    >
      <CurrentTheme value={darkTheme}>
        <Banner
          pinned
          message={message}
          detail={detail}
          tone={tone}
          action={action && { ...action, onPress: handleAction }}
          onDismiss={() => dismissToast(toast)}
          fill={fill}
          style={styles.toast}
        />
      </CurrentTheme>
    </RisingView>
  );
}

const styles = StyleSheet.create({
  place: { width: '100%' },
  toast: {
    ...shadows.overlay,
    padding: space.xs,
    paddingLeft: space.l,
    borderWidth: 1,
    borderColor: darkTheme.colours.divider,
  },
});
