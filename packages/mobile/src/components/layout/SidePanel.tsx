// On a desk, a panel at the side of the screen that opened it; on a phone, the whole screen.
import { t } from '@vanward/shared';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ScreenFrame from './ScreenFrame';
import { IconButton } from '../ui';
import { takeFocus } from '../../helpers/keys/takeFocus';
import { useScreenKeys } from '../../hooks/useScreenKeys';
import { useWide } from '../../hooks/useWide';
import { usePanelWidth } from '../../theme/textScale';
import { shadows } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface SidePanelProps {
  title: string;
  /** What a screen reader calls the panel. */
  label: string;
  actions?: ReactNode;
  /** The screen gives it a place, and stays in use. Otherwise a press outside closes it. */
  docked?: boolean;
  /** It opens without taking the keyboard's focus. */
  keepsFocusAway?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export default function SidePanel({
  title,
  label,
  actions,
  docked,
  keepsFocusAway,
  onClose,
  children,
}: SidePanelProps) {
  const { colours } = useTheme();
  const wide = useWide();
  const width = usePanelWidth(520);
  const floats = wide && !docked;
  const [takesFocus] = useState(!keepsFocusAway);
  useScreenKeys(({ key }) => key === 'Escape' && onClose());

  return (
    <View style={styles.screen}>
      {floats && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.outside}
        />
      )}
      <View
        ref={takesFocus ? takeFocus : undefined}
        tabIndex={-1}
        dataSet={{ ringless: true }}
        role="region"
        aria-label={label}
        style={[
          floats ? [shadows.overlay, { width }] : styles.whole,
          wide && [styles.edge, { borderColor: colours.divider }],
        ]}
      >
        <ScreenFrame
          title={title}
          onBack={wide ? undefined : onClose}
          actions={
            <>
              {actions}
              {wide && (
                <IconButton
                  icon={X}
                  label={t('Close', { context: 'verb' })}
                  onPress={onClose}
                />
              )}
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
  outside: { flex: 1, cursor: 'auto' },
  edge: { borderLeftWidth: StyleSheet.hairlineWidth },
  whole: { flex: 1 },
});
