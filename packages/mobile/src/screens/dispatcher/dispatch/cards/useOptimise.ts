// Optimises a route, and holds the outcome for as long as it describes that route.
import { MESSAGES, t, type Optimisation } from '@vanward/shared';
import { useState } from 'react';
import { useBoardChanges } from '../../../../components/tasks/useBoardChanges';
import { useScreenKeys } from '../../../../hooks/useScreenKeys';
import { ApiError } from '../../../../services/ApiError';
import {
  optimiseRoute,
  type Undoable,
} from '../../../../store/board/boardThunks';
import { useAppSelector } from '../../../../store/hooks';
import { selectRoutes } from '../../../../store/live/liveSelectors';

function explain(error: unknown) {
  const refusal = error instanceof ApiError ? error : undefined;
  if (refusal?.code === 'task_count') return refusal.message;
  if (refusal?.code === 'stale_route') return MESSAGES.routeChanged();
  return t('The order stays as it was.');
}

export function useOptimise(date: string) {
  const { attempt, boardNow, withdrawUndo } = useBoardChanges();
  const [result, setResult] = useState<Undoable<Optimisation> | null>(null);
  const standing = useAppSelector(selectRoutes).some(
    route =>
      route.id === result?.route.id &&
      route.date === date &&
      route.version === result.route.version
  );

  useScreenKeys(({ key }) => key === 'Escape' && setResult(null));

  async function optimise(driverId: string) {
    setResult(null);
    const name = boardNow().drivers[driverId]?.name ?? '';
    const optimised = await attempt(
      optimiseRoute(
        { driverId, date },
        t('Optimised {driver}’s route', { driver: name })
      ),
      error => ({ message: MESSAGES.notOptimised(), detail: explain(error) })
    );
    if (!optimised) return;
    setResult(optimised);
    withdrawUndo();
  }

  return {
    optimise,
    result: standing ? result : null,
    dismiss: () => setResult(null),
  };
}
