// A screen: its header, a centred column that scrolls clear of the keyboard, and its main action.
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePanelWidth } from '../../theme/textScale';
import { GUTTER, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import ActionBar from './ActionBar';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';
import ToastSlot from './ToastSlot';

interface ScreenFrameProps extends ScreenHeaderProps {
  maxWidth?: number;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** The content fills the screen, and scrolls and pads itself. */
  bare?: boolean;
  children?: ReactNode;
}

export default function ScreenFrame({
  maxWidth: usualWidth = 680,
  footer,
  bare,
  children,
  ...header
}: ScreenFrameProps) {
  const { colours } = useTheme();
  const maxWidth = usePanelWidth(usualWidth);
  const bottomInset = useBottomInset();
  const paddingBottom = bottomInset + space.xxl;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colours.page }]}
    >
      <ScreenHeader {...header} />
      {bare ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, { maxWidth, paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
      <ToastSlot
        style={[styles.toasts, !footer && { paddingBottom: bottomInset }]}
      />
      {footer && (
        <ActionBar maxWidth={bare ? undefined : maxWidth}>{footer}</ActionBar>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toasts: { marginHorizontal: space.m, marginVertical: space.s },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    gap: space.xl,
    padding: GUTTER,
  },
});
