// Shows a driver's screens once their saved work is back in the store.
import { useEffect, useState, type ReactNode } from 'react';
import { LoadingState } from '../../components/ui';
import { startDriverSession } from '../../store/driver/startDriverSession';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMember } from '../../store/session/sessionSlice';

interface DriverSessionGateProps {
  children: ReactNode;
}

export default function DriverSessionGate({
  children,
}: DriverSessionGateProps) {
  const dispatch = useAppDispatch();
  const memberId = useAppSelector(selectMember)?.id;
  const [readyFor, setReadyFor] = useState<string>();
  useEffect(() => {
    void dispatch(startDriverSession()).then(() => setReadyFor(memberId));
  }, [dispatch, memberId]);
  return memberId && readyFor === memberId ? children : <LoadingState />;
}
