// On a desk, a panel over the screen that opened it; on a phone, the whole screen.
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { IconButton } from '../../../components/ui';
import { takeFocus } from '../../../helpers/keys/takeFocus';
import { useScreenKeys } from '../../../hooks/useScreenKeys';
import { useWide } from '../../../hooks/useWide';
import { usePanelWidth } from '../../../theme/textScale';
import { shadows } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

interface SidePanelProps {
  title: string;
  /** What a screen reader calls the panel. */
  label?: string;
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export default function SidePanel({
  title,
  label = 'Task detail',
  actions,
  onClose,
  children,
}: SidePanelProps) {
  const { colours } = useTheme();
  const wide = useWide();
  const width = usePanelWidth(520);
  useScreenKeys(({ key }) => key === 'Escape' && onClose());

  return (
    <View style={styles.screen}>
      {wide && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.scrim, { backgroundColor: colours.scrim }]}
        />
      )}
      <View
        ref={takeFocus}
        tabIndex={-1}
        dataSet={{ ringless: true }}
        role="region"
        aria-label={label}
        style={wide ? [shadows.overlay, { width }] : styles.whole}
      >
        <ScreenFrame
          title={title}
          onBack={wide ? undefined : onClose}
          actions={
            <>
              {actions}
              {wide && <IconButton icon={X} label="Close" onPress={onClose} />}
            </>
          }
        >
          {children}
        </ScreenFrame>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  scrim: { flex: 1, opacity: 0.5, cursor: 'auto' },
  whole: { flex: 1 },
});
