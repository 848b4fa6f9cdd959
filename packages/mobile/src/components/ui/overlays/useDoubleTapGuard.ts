// Raises the tap shield when a button goes away because it was pressed.
import { useContext, useLayoutEffect, useRef } from 'react';
import { OverlayActionsContext } from '../../../context/overlayContext';

export const DOUBLE_TAP_MS = 400;
/** Long enough for a tap to be saved on a slow phone. */
const GOES_WITHIN_MS = 1500;

/** Gives a function to call at each press. */
export function useDoubleTapGuard() {
  const overlays = useContext(OverlayActionsContext);
  const pressedAt = useRef(-Infinity);
  useLayoutEffect(
    () => () => {
      if (performance.now() - pressedAt.current < GOES_WITHIN_MS)
        overlays?.shieldTaps();
    },
    [overlays]
  );
  return () => void (pressedAt.current = performance.now());
}
