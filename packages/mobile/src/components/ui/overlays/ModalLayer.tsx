// A layer over the whole app, closed by Escape, Back or a press outside.
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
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
import { findOpeners, returnFocus } from '../../../helpers/keys/returnFocus';
import { useLocaleHold } from '../../../hooks/useLocaleHold';
import { useTheme } from '../../../theme/useTheme';
import { useBrowserBack } from './useBrowserBack';

interface ModalLayerProps extends Pick<ModalProps, 'visible' | 'onDismiss'> {
  label: string;
  onClose: () => void;
  /** Leaves the app behind it undimmed, as under a menu. */
  clear?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Tells the layer beneath that another lies over it, so that screen readers skip it. */
const CoverContext = createContext<((covered: boolean) => void) | null>(null);

const SUGGESTING = 'input[role=combobox][aria-expanded=true]';

export default function ModalLayer({
  label,
  onClose,
  clear,
  style,
  children,
  ...rest
}: ModalLayerProps) {
  const { colours } = useTheme();
  const [covered, setCovered] = useState(false);
  const coverParent = useContext(CoverContext);
  useLayoutEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);
  useBrowserBack(!covered, onClose);
  useLocaleHold(rest.visible !== false);

  // Read while first drawing, before a field inside can take the focus.
  const [openers] = useState(findOpeners);
  useEffect(() => () => returnFocus(...openers), [openers]);

  // A field closes its suggestions as Escape goes down, and the layer hears of it as it comes up.
  const keyForField = useRef(false);
  const handleKeyDown = ({ key, target, repeat }: KeyboardEvent) => {
    if (key === 'Escape' && !repeat)
      keyForField.current = (target as Element).matches(SUGGESTING);
  };
  const handleRequestClose = () => {
    if (!keyForField.current) onClose();
    keyForField.current = false;
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={handleRequestClose}
      {...rest}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View onKeyDownCapture={handleKeyDown} style={[styles.layer, style]}>
          <CoverContext value={setCovered}>{children}</CoverContext>
        </View>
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
