// Keeps a desk's toasts above a panel along the foot of the screen.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { createWatched, useWatched } from '../../../helpers/watched';

const floor = createWatched(0);

export const useToastFloor = () => useWatched(floor, height => height);

export function useToastsAbove(height: number) {
  useFocusEffect(
    useCallback(() => {
      floor.set(floor.get() + height);
      return () => floor.set(floor.get() - height);
    }, [height])
  );
}
