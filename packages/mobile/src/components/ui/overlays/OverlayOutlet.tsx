// Draws toasts and questions. Only the topmost sheet's outlet does, as iOS shows nothing from behind a modal.
import { useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../../../hooks/useWide';
import { space } from '../../../theme/tokens';
import ConfirmDialog from './ConfirmDialog';
import { OverlayStateContext, useOverlayActions } from './overlayContext';
import ToastCard from './ToastCard';

interface OverlayOutletProps {
  /** For a sheet that needs to know its place among the outlets. */
  id?: string;
}

/** Clears a phone's header; the bottom belongs to the main action. */
const BELOW_HEADER = 68;

export default function OverlayOutlet(props: OverlayOutletProps) {
  const ownId = useId();
  const id = props.id ?? ownId;
  const { claimOutlet } = useOverlayActions();
  const { toasts, question, outlets } = useContext(OverlayStateContext);
  const { top } = useSafeAreaInsets();
  const wide = useWide();
  useEffect(() => claimOutlet(id), [claimOutlet, id]);

  if (outlets.at(-1) !== id) return null;
  return (
    <>
      <View
        style={[styles.toasts, wide ? styles.low : { top: top + BELOW_HEADER }]}
      >
        {toasts.map(toast => (
          <ToastCard key={toast.message} toast={toast} />
        ))}
      </View>
      {question && <ConfirmDialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    alignItems: 'center',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  low: { bottom: space.xl },
});
