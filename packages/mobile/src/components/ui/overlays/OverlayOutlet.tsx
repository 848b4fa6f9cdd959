// Draws toasts and questions. Only the topmost sheet's outlet does, as iOS shows nothing from behind a modal.
import { useContext, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../../../hooks/useWide';
import { useRoomFor } from '../../../theme/textScale';
import { space } from '../../../theme/tokens';
import ConfirmDialog from './ConfirmDialog';
import {
  OverlayStateContext,
  useOverlayActions,
} from '../../../context/overlayContext';
import { useToastFloor } from './toastFloor';
import ToastList from './ToastList';

interface OverlayOutletProps {
  /** For a sheet that needs to know its place among the outlets. */
  id?: string;
  /** The lower corner that toasts take on a desk: the one away from the buttons beneath. */
  corner?: 'left' | 'right';
  /** On a phone, toasts take room beside a sheet rather than floating. */
  inFlow?: boolean;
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
  const { question, outlets, toastSlots } = useContext(OverlayStateContext);
  const { top } = useSafeAreaInsets();
  const wide = useWide();
  const floor = useToastFloor();
  const bottom = Math.max(
    // Lifted above a panel that lies behind a dialog, they would cover the dialog's fields.
    (outlets.length > 1 ? 0 : floor) + space.xxl,
    useRoomFor(BESIDE_PANEL_FROM) ? 0 : ABOVE_BUTTONS
  );
  useEffect(() => claimOutlet(id), [claimOutlet, id]);

  if (outlets.at(-1) !== id) return null;
  const inScreen = outlets.length === 1 && toastSlots.length > 0;
  const onPhone = props.inFlow
    ? styles.inFlow
    : [styles.floating, { top: top + BELOW_HEADER }];
  const onDesk = [styles.floating, styles[props.corner ?? 'right'], { bottom }];
  return (
    <>
      {!inScreen && <ToastList style={wide ? onDesk : onPhone} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  inFlow: { alignSelf: 'stretch', margin: space.m, marginTop: 0 },
  floating: { position: 'absolute', left: space.m, right: space.m },
  left: { left: space.xxl, alignItems: 'flex-start' },
  right: { right: BESIDE_ZOOM, alignItems: 'flex-end' },
});
