// The type that most of the firm's work has, remembered for days that have too little to tell.
import { useEffect } from 'react';
import { usualType } from '../helpers/usualType';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectTasks } from '../store/live/liveSelectors';
import { selectUsualType, usualTypeSeen } from '../store/preferencesSlice';

export function useUsualType() {
  const dispatch = useAppDispatch();
  const seenType = usualType(useAppSelector(selectTasks));
  const keptType = useAppSelector(selectUsualType);
  useEffect(() => {
    if (seenType) dispatch(usualTypeSeen(seenType));
  }, [dispatch, seenType]);
  return seenType ?? keptType ?? undefined;
}
