// Optimises a route, and holds the outcome for as long as it describes that route.
import { MESSAGES, type Optimisation } from '@vanward/shared';
import { useState } from 'react';
import { useBoardChanges } from '../../../../components/tasks/useBoardChanges';
import { useToast } from '../../../../components/ui';
import { errorMessage } from '../../../../helpers/words/errorMessage';
import { useScreenKeys } from '../../../../hooks/useScreenKeys';
import { optimiseRoute } from '../../../../store/board/boardThunks';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { selectRoutes } from '../../../../store/live/liveSelectors';

export function useOptimise(date: string) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { withdrawUndo } = useBoardChanges();
  const [result, setResult] = useState<Optimisation | null>(null);
  const standing = useAppSelector(selectRoutes).some(
    route =>
      route.id === result?.route.id &&
      route.date === date &&
      route.version === result.route.version
  );

  useScreenKeys(({ key }) => key === 'Escape' && setResult(null));

  async function optimise(driverId: string) {
    setResult(null);
    try {
      setResult(await dispatch(optimiseRoute({ driverId, date })));
      withdrawUndo();
    } catch (error) {
      const cause = errorMessage(error);
      const detail =
        cause === MESSAGES.notOptimised ? 'The order stays as it was.' : cause;
      toast({ message: MESSAGES.notOptimised, detail, tone: 'trouble' });
    }
  }

  return {
    optimise,
    result: standing ? result : null,
    dismiss: () => setResult(null),
  };
}
