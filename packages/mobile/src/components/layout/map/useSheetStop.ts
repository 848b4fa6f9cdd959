// Keeps the sheet at its stop while another screen covers it, which in a browser squashes all stops into one.
import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useState, type RefObject } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** No real stop reaches the top of the screen. */
const SQUASHED = 0;

export function useSheetStop(
  sheet: RefObject<BottomSheet | null>,
  first: number
) {
  const [stop, setStop] = useState(first);
  const position = useSharedValue(-1);
  const [isSquashed, setSquashed] = useState(false);
  const follow = useCallback(
    (squashed: boolean) => {
      if (!squashed) sheet.current?.snapToIndex(stop, { duration: 0 });
      setSquashed(squashed);
    },
    [sheet, stop]
  );

  useAnimatedReaction(
    () => position.get() === SQUASHED,
    (squashed, before) => {
      if (squashed !== !!before) scheduleOnRN(follow, squashed);
    }
  );

  const onChange = (index: number, top: number) => {
    if (top !== SQUASHED) setStop(index);
  };
  return { stop, position, isSquashed, onChange };
}
