// The toasts that are showing, oldest first.
import { useContext } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../../../theme/tokens';
import { OverlayStateContext } from '../../../context/overlayContext';
import ToastCard from './ToastCard';

interface ToastListProps {
  style?: StyleProp<ViewStyle>;
}

export default function ToastList({ style }: ToastListProps) {
  const { toasts } = useContext(OverlayStateContext);
  if (toasts.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {toasts.map(toast => (
        <ToastCard key={toast.message} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignItems: 'center', gap: space.s, pointerEvents: 'box-none' },
});
