// Keeps a span of days live for as long as a dispatcher's screen is in view.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectOffline } from '../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { covers } from '../../store/live/dateRange';
import { rangeWanted } from '../../store/live/liveSlice';
import { reloadRequested } from '../../store/live/polling';

export function useLiveRange(from: string, to = from) {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(rangeWanted({ from, to }));
    }, [dispatch, from, to])
  );
  return {
    /** The store holds those days, if only as last heard. */
    loaded: useAppSelector(({ live }) => covers(live.range, { from, to })),
    offline: useAppSelector(selectOffline),
    reload: () => dispatch(reloadRequested()),
  };
}
