// A layer over the whole app, closed by Escape, Back or a press outside.
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type ModalProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../../theme/useTheme';

interface ModalLayerProps extends Pick<ModalProps, 'visible' | 'onDismiss'> {
  label: string;
  onClose: () => void;
  /** Leaves the app behind it undimmed, as under a menu. */
  clear?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function ModalLayer({
  label,
  onClose,
  clear,
  style,
  children,
  ...rest
}: ModalLayerProps) {
  const { colours } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
      {...rest}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, style]}>{children}</View>
      </KeyboardAvoidingView>
      {/* Last, so that the focus starts in the content. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        dataSet={{ ringless: true }}
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          !clear && { backgroundColor: colours.scrim },
        ]}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  scrim: { cursor: 'auto' },
});
