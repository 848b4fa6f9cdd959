// Draws toasts and questions. Only the topmost sheet's outlet does, as iOS shows nothing from behind a modal.
import { useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../../../hooks/useWide';
import { useRoomFor } from '../../../theme/textScale';
import { space } from '../../../theme/tokens';
import ConfirmDialog from './ConfirmDialog';
import { OverlayStateContext, useOverlayActions } from './overlayContext';
import ToastCard from './ToastCard';

interface OverlayOutletProps {
  /** For a sheet that needs to know its place among the outlets. */
  id?: string;
  /** The lower corner that toasts take on a desk: the one away from the buttons beneath. */
  corner?: 'left' | 'right';
}

/** Clears a phone's header; the bottom belongs to the main action. */
const BELOW_HEADER = 68;
/** Clears the map's zoom buttons. */
const BESIDE_ZOOM = 72;
/** From this width a toast fits beside any panel's buttons. Below it, it goes above them. */
const BESIDE_PANEL_FROM = 1150;
const ABOVE_BUTTONS = 92;

export default function OverlayOutlet(props: OverlayOutletProps) {
  const ownId = useId();
  const id = props.id ?? ownId;
  const { claimOutlet } = useOverlayActions();
  const { toasts, question, outlets } = useContext(OverlayStateContext);
  const { top } = useSafeAreaInsets();
  const wide = useWide();
  const bottom = useRoomFor(BESIDE_PANEL_FROM) ? space.xxl : ABOVE_BUTTONS;
  useEffect(() => claimOutlet(id), [claimOutlet, id]);

  if (outlets.at(-1) !== id) return null;
  return (
    <>
      <View
        style={[
          styles.toasts,
          wide
            ? [styles[props.corner ?? 'right'], { bottom }]
            : { top: top + BELOW_HEADER },
        ]}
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
  left: { left: space.xxl, alignItems: 'flex-start' },
  right: { right: BESIDE_ZOOM, alignItems: 'flex-end' },
});
