// Before a driver's device changes account: warns of unsent work, ends the shift and sends what it can.
import { useEffect, useState } from 'react';
import { startDriverSession } from '../../store/driver/startDriverSession';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsentWarning } from '../../store/outbox/outboxSelectors';
import { selectMember } from '../../store/session/sessionSlice';
import { windDown } from '../../store/shift/shiftThunks';

export function useDriverSignOut() {
  const dispatch = useAppDispatch();
  const driving = useAppSelector(selectMember)?.role === 'driver';
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    if (driving)
      void dispatch(startDriverSession()).then(() => setRestored(true));
  }, [dispatch, driving]);

  return {
    warning: useAppSelector(state =>
      restored ? selectUnsentWarning(state) : null
    ),
    windDown: async () => {
      if (!driving) return;
      await dispatch(startDriverSession());
      await dispatch(windDown());
    },
  };
}
