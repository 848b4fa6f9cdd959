// Keeps the sheet at its stop while another screen covers it, when a browser measures it as nothing.
import type BottomSheet from '@gorhom/bottom-sheet';
import { INITIAL_CONTAINER_LAYOUT } from '@gorhom/bottom-sheet';
import { useCallback, useState, type RefObject } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** With no height, all stops lie here. No real one reaches the top of the screen. */
const SQUASHED = 0;

/** Gives the sheet's props. */
export function useSheetStop(
  sheet: RefObject<BottomSheet | null>,
  first: number
) {
  const [stop, setStop] = useState(first);
  const position = useSharedValue(-1);
  const container = useSharedValue({ ...INITIAL_CONTAINER_LAYOUT });

  // Measuring again takes some frames, so the sheet gets its height back while it is still covered.
  const restoreHeight = useCallback(
    (height: number) =>
      container.set(now => ({ ...now, height: now.height || height })),
    [container]
  );
  useAnimatedReaction(
    () => container.get().height,
    (height, before) => {
      if (height === 0 && before) scheduleOnRN(restoreHeight, before);
    }
  );

  const restoreStop = useCallback(
    () => sheet.current?.snapToIndex(stop, { duration: 0 }),
    [sheet, stop]
  );
  useAnimatedReaction(
    () => position.get() === SQUASHED,
    (squashed, before) => {
      if (before && !squashed) scheduleOnRN(restoreStop);
    }
  );

  return {
    index: stop,
    animatedPosition: position,
    containerLayoutState: container,
    onChange(index: number, top: number) {
      if (top !== SQUASHED) setStop(index);
    },
  };
}
