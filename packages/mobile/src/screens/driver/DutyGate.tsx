// Shows a driver's screens once their saved work is back in the store.
import { useEffect, useState, type ReactNode } from 'react';
import { LoadingState } from '../../components/ui';
import { startDuty } from '../../store/driver/startDuty';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMember } from '../../store/session/sessionSlice';

interface DutyGateProps {
  children: ReactNode;
}

export default function DutyGate({ children }: DutyGateProps) {
  const dispatch = useAppDispatch();
  const memberId = useAppSelector(selectMember)?.id;
  const [readyFor, setReadyFor] = useState<string>();
  useEffect(() => {
    void dispatch(startDuty()).then(() => setReadyFor(memberId));
  }, [dispatch, memberId]);
  return memberId && readyFor === memberId ? children : <LoadingState />;
}
