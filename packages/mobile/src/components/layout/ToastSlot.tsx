// A phone has no free corner, so its toasts take room in the screen itself and cover nothing.
import { useIsFocused } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useWide } from '../../hooks/useWide';
import {
  OverlayStateContext,
  useOverlayActions,
} from '../../context/overlayContext';
import ToastList from '../ui/overlays/ToastList';

interface ToastSlotProps {
  style?: StyleProp<ViewStyle>;
}

export default function ToastSlot({ style }: ToastSlotProps) {
  const id = useId();
  const { claimToastSlot } = useOverlayActions();
  const { toastSlots, outlets } = useContext(OverlayStateContext);
  const wide = useWide();
  const offered = useIsFocused() && !wide;
  useLayoutEffect(
    () => (offered ? claimToastSlot(id) : undefined),
    [claimToastSlot, id, offered]
  );
  const underSheet = outlets.length > 1;
  // Where one layout holds another, the inner slot is claimed first.
  return toastSlots[0] === id && !underSheet && <ToastList style={style} />;
}
